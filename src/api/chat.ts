import { apiClient } from '@/api';
import type {
  Conversation,
  ConversationQuery,
  Message,
  MessageQuery,
  UnreadSummary,
} from '@contract/chat';
import type { Page } from '@contract/common';

export type RequestAnswer = 'accept' | 'decline';

export async function fetchConversations(
  params: Partial<ConversationQuery>,
  signal: AbortSignal,
): Promise<Page<Conversation>> {
  return (await apiClient.get('/conversations', { params, signal })).data;
}

export async function fetchConversation(
  conversationId: string,
  signal?: AbortSignal,
): Promise<Conversation> {
  return (
    await apiClient.get(
      `/conversations/${encodeURIComponent(conversationId)}`,
      { signal },
    )
  ).data;
}

export async function fetchUnreadSummary(
  signal: AbortSignal,
): Promise<UnreadSummary> {
  return (await apiClient.get('/conversations/unread', { signal })).data;
}

export async function fetchMessages(
  conversationId: string,
  params: MessageQuery,
  signal: AbortSignal,
): Promise<Page<Message>> {
  return (
    await apiClient.get(
      `/conversations/${encodeURIComponent(conversationId)}/messages`,
      { params, signal },
    )
  ).data;
}

export async function openConversation(
  withUserId: string,
): Promise<Conversation> {
  return (await apiClient.post('/conversations', { withUserId })).data;
}

export async function answerMessageRequest(
  conversationId: string,
  answer: RequestAnswer,
): Promise<Conversation> {
  return (await apiClient.post(`/conversations/${conversationId}/${answer}`))
    .data;
}
