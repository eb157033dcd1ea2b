import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { fetchMessages } from '@/api/chat';
import { sendMessage } from '@/api/outbox';
import { sendFrame } from '@/api/socket';
import {
  dropOlderHistoryPages,
  extendCachedHistory,
  getHistoryKey,
} from '@/hooks/chatCache';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useSocketFrame } from '@/hooks/useSocket';
import {
  findUnsentMessage,
  removeUnsentMessage,
  setDraft,
  useChatStore,
} from '@/stores/chat';
import type { ThreadRow } from '@/type/chat';
import { buildThreadRows } from '@/utils/threadRows';
import type { Conversation, Message } from '@contract/chat';
import { LIMITS } from '@contract/limits';

const HISTORY_PAGE_SIZE = 50;

/** With more missed messages than this, the history restarts from its newest page. */
const MAX_CATCH_UP_COUNT = 500;

/**
 * Fetches the messages between the history's newest and the conversation's
 * last. A reconnect, a return to the foreground and a skipped frame all leave such a gap.
 */
function useCatchUp(
  conversation: Conversation,
  history: PagedQuery<Message>,
): void {
  const queryClient = useQueryClient();
  const newestMessage = history.items.at(0);
  const missedCount =
    (conversation.lastMessage?.sequence ?? 0) - (newestMessage?.sequence ?? 0);
  useQuery({
    queryKey: [
      'chatCatchUp',
      conversation.id,
      newestMessage?.id,
      history.dataUpdatedAt,
    ],
    async queryFn({ signal }) {
      if (newestMessage && missedCount <= MAX_CATCH_UP_COUNT) {
        const { items } = await fetchMessages(
          conversation.id,
          { after: newestMessage.id, limit: LIMITS.pageSize },
          signal,
        );
        extendCachedHistory(queryClient, conversation.id, items);
      } else {
        dropOlderHistoryPages(queryClient, conversation.id);
        await history.refetch({ throwOnError: true });
      }
      return null;
    },
    enabled:
      missedCount > 0 && history.data !== undefined && !history.isFetching,
    retry: true,
    gcTime: 0,
    meta: { isTransient: true },
  });
}

/** The stored messages, newest first and without gaps. */
export function useMessageHistory(
  conversation: Conversation,
): PagedQuery<Message> {
  const queryClient = useQueryClient();
  const conversationId = conversation.id;
  const history = usePagedQuery<Message>({
    queryKey: getHistoryKey(conversationId),
    fetchPage: (cursor, signal) =>
      fetchMessages(
        conversationId,
        { cursor, limit: HISTORY_PAGE_SIZE },
        signal,
      ),
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });
  useCatchUp(conversation, history);
  useEffect(
    () => () => dropOlderHistoryPages(queryClient, conversationId),
    [queryClient, conversationId],
  );
  return history;
}

/** The rows of the unsent and the stored `messages`, newest first. */
export function useThreadRows(
  conversation: Conversation,
  messages: Message[],
): ThreadRow[] {
  const unsentMessages = useChatStore(
    useShallow(({ outbox }) =>
      outbox.filter(message => message.conversationId === conversation.id),
    ),
  );
  const storedClientIds = useMemo(
    () => new Set(messages.map(message => message.clientId)),
    [messages],
  );

  // A message whose acknowledgement was lost appears in the history.
  useEffect(() => {
    unsentMessages
      .filter(({ clientId }) => storedClientIds.has(clientId))
      .forEach(({ clientId }) => removeUnsentMessage(clientId));
  }, [unsentMessages, storedClientIds]);

  return useMemo(
    () =>
      buildThreadRows(
        conversation,
        messages,
        unsentMessages.filter(({ clientId }) => !storedClientIds.has(clientId)),
      ),
    [conversation, messages, unsentMessages, storedClientIds],
  );
}

/** Marks the conversation as read up to `messageId` while its page is on screen. */
export function useReadMarker(
  { id: conversationId, unreadCount }: Conversation,
  messageId: string | undefined,
): void {
  const isPageFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const [connectionCount, setConnectionCount] = useState(0);
  const shouldMark = isPageFocused && isAppActive && unreadCount > 0;

  useSocketFrame('ready', () => setConnectionCount(count => count + 1));
  useEffect(() => {
    if (shouldMark && messageId) {
      sendFrame({ type: 'message.read', data: { conversationId, messageId } });
    }
  }, [shouldMark, conversationId, messageId, connectionCount]);
}

/** Returns a function that sends the conversation's draft. Offline, the draft stays. */
export function useSendDraft(conversationId: string): () => void {
  return useGuardedMutation({
    async mutationFn() {
      const text = useChatStore.getState().drafts[conversationId]?.trim();
      if (text) {
        sendMessage({ clientId: nanoid(), conversationId, text });
        setDraft(conversationId, '');
      }
    },
  }).mutate;
}

export function useRetryMessage(): (clientId: string) => void {
  return useGuardedMutation({
    async mutationFn(clientId: string) {
      const message = findUnsentMessage(clientId);
      if (message) {
        sendMessage(message);
      }
    },
  }).mutate;
}
