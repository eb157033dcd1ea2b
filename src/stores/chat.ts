import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { subscribeToSignOut } from '@/stores/session';
import type { UnsentMessage } from '@/type/chat';

interface ChatState {
  /** Keyed by conversation id. */
  drafts: Record<string, string | undefined>;
  /** Messages that the server has not acknowledged, oldest first. */
  outbox: UnsentMessage[];
}

/** Stored on the device, so that typed text survives a restart. */
export const useChatStore = create<ChatState>()(
  persist((): ChatState => ({ drafts: {}, outbox: [] }), {
    name: 'chat',
    storage: createJSONStorage(() => AsyncStorage),
    // After a restart, a message is sent again only when the user asks.
    partialize: ({ drafts, outbox }): ChatState => ({
      drafts,
      outbox: outbox.map(message => ({ ...message, status: 'failed' })),
    }),
  }),
);

subscribeToSignOut(() => {
  useChatStore.setState({ drafts: {}, outbox: [] });
  useChatStore.persist.clearStorage();
});

export function setDraft(conversationId: string, text: string): void {
  useChatStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [conversationId]: text || undefined },
  }));
}

export function findUnsentMessage(
  clientId: string | null | undefined,
): UnsentMessage | undefined {
  return useChatStore
    .getState()
    .outbox.find(message => message.clientId === clientId);
}

/** Replaces the message that has the same `clientId`, or appends `message`. */
export function saveUnsentMessage(message: UnsentMessage): void {
  const previous = findUnsentMessage(message.clientId);
  useChatStore.setState(({ outbox }) => ({
    outbox: previous
      ? outbox.map(entry => (entry === previous ? message : entry))
      : [...outbox, message],
  }));
}

export function removeUnsentMessage(clientId: string | null): void {
  const message = findUnsentMessage(clientId);
  if (message) {
    useChatStore.setState(({ outbox }) => ({
      outbox: outbox.filter(entry => entry !== message),
    }));
  }
}
