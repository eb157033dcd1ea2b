import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { PagedData } from '@/hooks/usePagedQuery';
import { extendHistory } from '@/utils/conversations';
import type { Conversation, Message } from '@contract/chat';

const CHAT_KEY = ['chat'];
/** Covers every chat query except the message histories. */
export const CONVERSATIONS_KEY = [...CHAT_KEY, 'conversations'];
export const CONVERSATION_LISTS_KEY = [...CONVERSATIONS_KEY, 'list'];
export const UNREAD_SUMMARY_KEY = [...CONVERSATIONS_KEY, 'unread'];

export function getConversationKey(conversationId: string): QueryKey {
  return [...CONVERSATIONS_KEY, 'detail', conversationId];
}

export function getHistoryKey(conversationId: string): QueryKey {
  return [...CHAT_KEY, 'history', conversationId];
}

export function findListedConversation(
  list: PagedData<Conversation> | undefined,
  conversationId: string,
): Conversation | undefined {
  return list?.pages
    .flatMap(page => page.items)
    .find(item => item.id === conversationId);
}

/** Applies `update` to the conversation's own query and to each list that holds it. */
export function updateCachedConversation(
  queryClient: QueryClient,
  conversationId: string,
  update: (conversation: Conversation) => Conversation,
): void {
  queryClient.setQueryData<Conversation>(
    getConversationKey(conversationId),
    conversation => conversation && update(conversation),
  );
  queryClient.setQueriesData<PagedData<Conversation>>(
    { queryKey: CONVERSATION_LISTS_KEY },
    list =>
      list && findListedConversation(list, conversationId)
        ? {
            ...list,
            pages: list.pages.map(page => ({
              ...page,
              items: page.items.map(item =>
                item.id === conversationId ? update(item) : item,
              ),
            })),
          }
        : undefined,
  );
}

/** `messages` are oldest first. */
export function extendCachedHistory(
  queryClient: QueryClient,
  conversationId: string,
  messages: Message[],
): void {
  queryClient.setQueryData<PagedData<Message>>(
    getHistoryKey(conversationId),
    history => {
      if (!history) {
        return undefined;
      }
      const [newestPage, ...olderPages] = history.pages;
      const items = extendHistory(newestPage.items, messages);
      return { ...history, pages: [{ ...newestPage, items }, ...olderPages] };
    },
  );
}

export function dropOlderHistoryPages(
  queryClient: QueryClient,
  conversationId: string,
): void {
  queryClient.setQueryData<PagedData<Message>>(
    getHistoryKey(conversationId),
    history =>
      history && history.pages.length > 1
        ? {
            pages: history.pages.slice(0, 1),
            pageParams: history.pageParams.slice(0, 1),
          }
        : undefined,
  );
}

export function waitForChatFetches(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { queryKey: CHAT_KEY, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
}

/** A fetch in flight replaces the cache with what it read earlier, so `applyUpdate` runs again after it. */
export async function applyBeforeAndAfterFetches(
  queryClient: QueryClient,
  applyUpdate: () => void,
): Promise<void> {
  applyUpdate();
  if (queryClient.isFetching({ queryKey: CHAT_KEY }) > 0) {
    await waitForChatFetches(queryClient);
    applyUpdate();
  }
}
