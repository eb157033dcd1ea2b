import { apiClient } from '@/api';
import { selectOwnProfileId, useSessionStore } from '@/stores/session';
import type { Page } from '@contract/common';
import type {
  MarkReadRequest,
  Notification,
  UnreadCount,
} from '@contract/notifications';

export async function fetchNotifications(
  cursor?: string,
  signal?: AbortSignal,
): Promise<Page<Notification>> {
  const { data } = await apiClient.get<Page<Notification>>('/notifications', {
    params: { cursor },
    signal,
  });
  return data;
}

export async function fetchUnreadCount(): Promise<UnreadCount> {
  const { data } = await apiClient.get<UnreadCount>(
    '/notifications/unread-count',
  );
  return data;
}

/** Sent as the account holder, whose list holds the rows of every profile of the account. */
export async function markNotificationsRead(
  request: MarkReadRequest,
): Promise<UnreadCount> {
  const { data } = await apiClient.post<UnreadCount>(
    '/notifications/read',
    request,
    {
      profileId: selectOwnProfileId(useSessionStore.getState()) ?? undefined,
    },
  );
  return data;
}
