import { apiClient } from '@/api';
import type {
  CalendarFeed,
  ResumeLink,
  ResumeLinkPatch,
  ResumeLinkState,
} from '@contract/sharing';

const RESUME_LINK_PATH = '/me/share-link';
const CALENDAR_FEED_PATH = '/me/calendar-feed';

export async function fetchResumeLink(
  ownerId: string,
  signal: AbortSignal,
): Promise<ResumeLink | null> {
  const { data } = await apiClient.get<ResumeLinkState>(RESUME_LINK_PATH, {
    params: { ownerId },
    signal,
  });
  return data.link;
}

export async function createResumeLink(): Promise<ResumeLink> {
  const { data } = await apiClient.post<ResumeLink>(RESUME_LINK_PATH);
  return data;
}

export async function updateResumeLink(
  ownerId: string,
  patch: ResumeLinkPatch,
): Promise<ResumeLink> {
  const { data } = await apiClient.patch<ResumeLink>(RESUME_LINK_PATH, patch, {
    params: { ownerId },
  });
  return data;
}

export async function revokeResumeLink(ownerId: string): Promise<void> {
  await apiClient.delete(RESUME_LINK_PATH, { params: { ownerId } });
}

export async function fetchCalendarFeedUrl(
  signal: AbortSignal,
): Promise<string | null> {
  const { data } = await apiClient.get<CalendarFeed>(CALENDAR_FEED_PATH, {
    signal,
  });
  return data.url;
}

export async function createCalendarFeed(): Promise<string | null> {
  const { data } = await apiClient.post<CalendarFeed>(CALENDAR_FEED_PATH);
  return data.url;
}

export async function revokeCalendarFeed(): Promise<void> {
  await apiClient.delete(CALENDAR_FEED_PATH);
}
