import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { monitorOutbox } from '@/api/outbox';
import {
  applyBeforeAndAfterFetches,
  CONVERSATION_LISTS_KEY,
  CONVERSATIONS_KEY,
  extendCachedHistory,
  findListedConversation,
  getConversationKey,
  getHistoryKey,
  UNREAD_SUMMARY_KEY,
  updateCachedConversation,
  waitForChatFetches,
} from '@/hooks/chatCache';
import type { PagedData } from '@/hooks/usePagedQuery';
import { useSocketFrame } from '@/hooks/useSocket';
import { selectActiveProfileId, useSessionStore } from '@/stores/session';
import { applyMessage, applyReadReceipt } from '@/utils/conversations';
import type { Conversation } from '@contract/chat';

/** The frames of one burst share a request instead of restarting it. */
const SHARED_REFETCH = { cancelRefetch: false };

function refetchListsWithout(
  queryClient: QueryClient,
  conversationId: string,
): void {
  queryClient.invalidateQueries(
    {
      queryKey: CONVERSATION_LISTS_KEY,
      predicate: ({ state }) =>
        !findListedConversation(
          state.data as PagedData<Conversation> | undefined,
          conversationId,
        ),
    },
    SHARED_REFETCH,
  );
}

/** Keeps the acting profile's chat queries and outbox in step with the socket. */
export function useChatSync(): void {
  const queryClient = useQueryClient();
  const profileId = useSessionStore(selectActiveProfileId);
  const refetchConversations = () =>
    queryClient.invalidateQueries({ queryKey: CONVERSATIONS_KEY });
  const refetchUnreadSummary = () =>
    queryClient.invalidateQueries(
      { queryKey: UNREAD_SUMMARY_KEY },
      SHARED_REFETCH,
    );

  useEffect(() => monitorOutbox(), [profileId]);

  useSocketFrame('message.new', async message => {
    const { conversationId } = message;
    await applyBeforeAndAfterFetches(queryClient, () => {
      extendCachedHistory(queryClient, conversationId, [message]);
      updateCachedConversation(queryClient, conversationId, conversation =>
        applyMessage(conversation, message),
      );
    });
    refetchListsWithout(queryClient, conversationId);
    if (message.senderId !== profileId) {
      refetchUnreadSummary();
    }
  });

  useSocketFrame('message.read', async receipt => {
    await applyBeforeAndAfterFetches(queryClient, () =>
      updateCachedConversation(
        queryClient,
        receipt.conversationId,
        conversation => applyReadReceipt(conversation, receipt),
      ),
    );
    refetchUnreadSummary();
  });

  useSocketFrame('message.removed', ({ conversationId }) => {
    queryClient.resetQueries({ queryKey: getHistoryKey(conversationId) });
    refetchConversations();
  });

  useSocketFrame(
    'notification.new',
    ({ kind }) => kind === 'message_request' && refetchConversations(),
  );
  // A push for an open thread means that its frame was lost, which catch-up repairs.
  useSocketFrame('push.new', ({ data }) => {
    if (data.kind === 'message') {
      queryClient.invalidateQueries({
        queryKey: getConversationKey(data.targetId),
      });
    }
  });
  useSocketFrame('conversation.changed', refetchConversations);
  // A refused message means that its conversation changed.
  useSocketFrame('error', refetchConversations);
  useSocketFrame('ready', async () => {
    await waitForChatFetches(queryClient);
    refetchConversations();
  });
}
