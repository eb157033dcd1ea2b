import { focusManager, onlineManager } from '@tanstack/react-query';

import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  monitorOutbox,
  sendMessage,
} from '@/api/outbox';
import { openSocket, PING_INTERVAL_MS, REPLY_TIMEOUT_MS } from '@/api/socket';
import { setDraft, useChatStore } from '@/stores/chat';
import { useSessionStore } from '@/stores/session';
import { getBackoffDelay } from '@/utils/backoff';
import { SOCKET_CLOSE_CODES } from '@contract/socket';

jest.mock('@/api/address', () => ({
  getApiUrl: () => 'https://fullnine.example',
}));
jest.mock('@/api/connectivity');

const MESSAGE = {
  clientId: 'first',
  conversationId: 'conversation',
  text: 'Hi',
};

let sockets: ScriptedSocket[];
let subscriptions: (() => void)[];

/** A WebSocket that answers only when the test tells it to. */
class ScriptedSocket {
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  sentFrames: { type: string }[] = [];
  close = jest.fn();

  constructor() {
    sockets.push(this);
  }

  send(text: string) {
    this.sentFrames.push(JSON.parse(text));
  }

  emitFrame(type: string, data = {}) {
    this.onmessage?.({ data: JSON.stringify({ type, data }) });
  }

  emitClose(code: number = SOCKET_CLOSE_CODES.serviceRestart) {
    this.onclose?.({ code });
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(global, { WebSocket: ScriptedSocket });
  useSessionStore.setState({ accountToken: 'token' });
  useChatStore.setState({ outbox: [] });
  sockets = [];
  subscriptions = [openSocket('token'), monitorOutbox()];
  sockets[0].emitFrame('ready');
});

afterEach(() => {
  subscriptions.forEach(unsubscribe => unsubscribe());
  jest.useRealTimers();
});

describe('the socket', () => {
  test.each([
    [0, 1000],
    [3, 8000],
    [2000, 30_000],
  ])(
    'after %i failures waits a random time of up to %i ms',
    (failureCount, maxDelayMs) => {
      const delays = Array.from({ length: 20 }, () =>
        getBackoffDelay(failureCount),
      );
      expect(Math.min(...delays)).toBeGreaterThanOrEqual(maxDelayMs / 2);
      expect(Math.max(...delays)).toBeLessThanOrEqual(maxDelayMs);
      expect(new Set(delays).size).toBeGreaterThan(1);
    },
  );

  test('is replaced when a ping gets no answer', () => {
    jest.advanceTimersByTime(PING_INTERVAL_MS + REPLY_TIMEOUT_MS + 1000);
    expect(sockets[0].close).toHaveBeenCalled();
    expect(sockets).toHaveLength(2);
  });

  test('is kept when a ping is answered', () => {
    jest.advanceTimersByTime(PING_INTERVAL_MS);
    sockets[0].emitFrame('pong');
    jest.advanceTimersByTime(REPLY_TIMEOUT_MS);
    expect(sockets[0].close).not.toHaveBeenCalled();
  });

  test('reconnects at once when the app returns to the foreground', () => {
    focusManager.setFocused(false);
    sockets[0].emitClose();
    focusManager.setFocused(true);
    expect(sockets).toHaveLength(2);
  });

  test('signs out and clears typed text when its token has ended', () => {
    setDraft('conversation', 'Private');
    sendMessage(MESSAGE);
    sockets[0].emitClose(SOCKET_CLOSE_CODES.unauthorized);
    expect(useSessionStore.getState().accountToken).toBeNull();
    expect(useChatStore.getState()).toEqual({ drafts: {}, outbox: [] });
  });
});

describe('an unacknowledged message', () => {
  test('is sent again with its clientId after a quick reconnect', () => {
    sendMessage(MESSAGE);
    sockets[0].emitClose();
    jest.advanceTimersByTime(1000);
    sockets[1].emitFrame('ready');
    expect(sockets[1].sentFrames).toEqual([
      { type: 'message.send', data: MESSAGE },
    ]);
  });

  test('is not sent by itself after the app was offline', () => {
    sendMessage(MESSAGE);
    sockets[0].emitClose();
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
    sockets[1].emitFrame('ready');
    expect(sockets[1].sentFrames).toEqual([]);
  });

  test('fails after the timeout and keeps its text', () => {
    sendMessage(MESSAGE);
    jest.advanceTimersByTime(ACKNOWLEDGEMENT_TIMEOUT_MS);
    expect(useChatStore.getState().outbox).toMatchObject([
      { ...MESSAGE, status: 'failed' },
    ]);
  });

  test('fails with the server’s refusal', () => {
    sendMessage(MESSAGE);
    sockets[0].emitFrame('error', {
      clientId: MESSAGE.clientId,
      message: 'Not allowed',
    });
    expect(useChatStore.getState().outbox).toMatchObject([
      { status: 'failed', error: 'Not allowed' },
    ]);
  });
});
