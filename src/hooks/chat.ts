import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  answerMessageRequest,
  fetchConversation,
  fetchConversations,
  fetchUnreadSummary,
  openConversation,
  type RequestAnswer,
} from '@/api/chat';
import {
  CONVERSATION_LISTS_KEY,
  findListedConversation,
  getConversationKey,
  UNREAD_SUMMARY_KEY,
} from '@/hooks/chatCache';
import { useClosePage } from '@/hooks/useClosePage';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  usePagedQuery,
  type PagedData,
  type PagedQuery,
} from '@/hooks/usePagedQuery';
import type {
  Conversation,
  ConversationQuery,
  UnreadSummary,
} from '@contract/chat';
import { normalizeSearchText } from '@contract/searchText';

export function useConversations(
  filters: Pick<ConversationQuery, 'q' | 'ownerId'>,
): PagedQuery<Conversation> {
  const query = usePagedQuery<Conversation>({
    queryKey: [...CONVERSATION_LISTS_KEY, filters],
    fetchPage: (cursor, signal) =>
      fetchConversations({ ...filters, cursor }, signal),
    placeholderData: keepPreviousData,
    meta: { isTransient: Boolean(filters.q) },
  });
  // A frame updates a conversation in whichever page holds it.
  const items = useMemo(
    () =>
      [...query.items].sort(
        (first, second) =>
          Date.parse(second.activeAt) - Date.parse(first.activeAt),
      ),
    [query.items],
  );
  return { ...query, items };
}

/** The inbox, narrowed to the people whose name matches. Offline, it searches the cached inbox. */
export function useConversationSearch(name: string): PagedQuery<Conversation> {
  const isOnline = useIsOnline();
  const debouncedName = useDebouncedValue(name);
  const query = useConversations({
    q: (isOnline && debouncedName) || undefined,
  });
  if (isOnline) {
    return query;
  }
  const items = query.items.filter(({ other }) =>
    normalizeSearchText(other.displayName).includes(normalizeSearchText(name)),
  );
  return { ...query, items };
}

/** Starts from the copy in a cached list, so that a thread opens at once and offline. */
export function useConversation(
  conversationId: string,
): UseQueryResult<Conversation> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getConversationKey(conversationId),
    queryFn: ({ signal }) => fetchConversation(conversationId, signal),
    initialData: () =>
      queryClient
        .getQueriesData<PagedData<Conversation>>({
          queryKey: CONVERSATION_LISTS_KEY,
        })
        .map(([, list]) => findListedConversation(list, conversationId))
        .find(Boolean),
    staleTime: 0,
  });
}

export function useUnreadSummary(): UseQueryResult<UnreadSummary> {
  return useQuery({
    queryKey: UNREAD_SUMMARY_KEY,
    queryFn: ({ signal }) => fetchUnreadSummary(signal),
  });
}

/** The number of conversations that have an unread message or request, those of children and linked teens included. */
export function useUnreadMessageCount(): number {
  const { data } = useUnreadSummary();
  return Object.values(data?.countsByTeenId ?? {}).reduce(
    (total, count) => total + count,
    data?.conversationCount ?? 0,
  );
}

function useStoreConversation(): (conversation: Conversation) => void {
  const queryClient = useQueryClient();
  return conversation => {
    queryClient.setQueryData(getConversationKey(conversation.id), conversation);
    queryClient.invalidateQueries({ queryKey: CONVERSATION_LISTS_KEY });
    queryClient.invalidateQueries({ queryKey: UNREAD_SUMMARY_KEY });
  };
}

/** Takes a user id and opens the Thread page. For a minor outside whose circle the user is, it sends a request. */
export function useOpenConversation(): UseMutationResult<
  Conversation,
  Error,
  string
> {
  const navigation = useNavigation();
  const storeConversation = useStoreConversation();
  return useGuardedMutation({
    mutationFn: openConversation,
    onSuccess(conversation) {
      storeConversation(conversation);
      navigation.navigate('Thread', { conversationId: conversation.id });
    },
  });
}

export function useAnswerMessageRequest(
  conversationId: string,
): UseMutationResult<Conversation, Error, RequestAnswer> {
  const closePage = useClosePage();
  const storeConversation = useStoreConversation();
  return useGuardedMutation({
    mutationFn: (answer: RequestAnswer) =>
      answerMessageRequest(conversationId, answer),
    onSuccess(conversation, answer) {
      storeConversation(conversation);
      if (answer === 'decline') {
        closePage();
      }
    },
  });
}
