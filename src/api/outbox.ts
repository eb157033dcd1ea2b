import { onlineManager } from '@tanstack/react-query';

import {
  checkSocketConnection,
  sendFrame,
  subscribeToFrames,
} from '@/api/socket';
import {
  findUnsentMessage,
  removeUnsentMessage,
  saveUnsentMessage,
  useChatStore,
} from '@/stores/chat';
import type { UnsentMessage } from '@/type/chat';
import type { Unsubscribe } from '@/type/device';
import { SECOND_MS } from '@contract/time';

export const ACKNOWLEDGEMENT_TIMEOUT_MS = 15 * SECOND_MS;

type OutgoingMessage = Pick<
  UnsentMessage,
  'clientId' | 'conversationId' | 'text'
>;

const timersByClientId = new Map<string, ReturnType<typeof setTimeout>>();

function sendMessageFrame({
  clientId,
  conversationId,
  text,
}: OutgoingMessage): void {
  sendFrame({ type: 'message.send', data: { clientId, conversationId, text } });
}

function listSendingMessages(): UnsentMessage[] {
  return useChatStore
    .getState()
    .outbox.filter(message => message.status === 'sending');
}

function clearTimer(clientId: string): void {
  clearTimeout(timersByClientId.get(clientId));
  timersByClientId.delete(clientId);
}

function failMessage(clientId: string, error?: string): void {
  clearTimer(clientId);
  const message = findUnsentMessage(clientId);
  if (message) {
    saveUnsentMessage({ ...message, status: 'failed', error });
  }
}

function failSendingMessages(): void {
  listSendingMessages().forEach(message => failMessage(message.clientId));
}

/** Keeps `message` in the outbox until the server acknowledges it. A retry passes the same `clientId`. */
export function sendMessage(message: OutgoingMessage): void {
  const { clientId } = message;
  saveUnsentMessage({
    ...message,
    sentAt: new Date().toISOString(),
    status: 'sending',
    error: undefined,
  });
  clearTimer(clientId);
  timersByClientId.set(
    clientId,
    setTimeout(() => failMessage(clientId), ACKNOWLEDGEMENT_TIMEOUT_MS),
  );
  sendMessageFrame(message);
  // Replaces a dead socket before the message times out.
  checkSocketConnection();
}

/** Settles the outbox from the server's frames. A failed message waits for the user. */
export function monitorOutbox(): Unsubscribe {
  const subscriptions = [
    subscribeToFrames('message.new', ({ clientId }) => {
      if (clientId) {
        clearTimer(clientId);
        removeUnsentMessage(clientId);
      }
    }),
    subscribeToFrames(
      'error',
      ({ clientId, message }) => clientId && failMessage(clientId, message),
    ),
    subscribeToFrames('ready', () =>
      listSendingMessages().forEach(sendMessageFrame),
    ),
    onlineManager.subscribe(isOnline => isOnline || failSendingMessages()),
  ];
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    failSendingMessages();
  };
}
