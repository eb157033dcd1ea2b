import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createCalendarFeed,
  createResumeLink,
  fetchCalendarFeedUrl,
  fetchResumeLink,
  revokeCalendarFeed,
  revokeResumeLink,
  updateResumeLink,
} from '@/api/sharing';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import type { ResumeLink, ResumeLinkPatch } from '@contract/sharing';

const CALENDAR_FEED_KEY = ['calendarFeed'];

type LinkMutation<Variables = void> = UseMutationResult<
  unknown,
  Error,
  Variables
>;

function getResumeLinkKey(ownerId: string): string[] {
  return ['resumeLink', ownerId];
}

/** Runs the writes to one link in order, and caches each result. No result means no link. */
function useLinkMutation<Variables = void>(
  queryKey: string[],
  mutationFn: (variables: Variables) => Promise<unknown>,
): LinkMutation<Variables> {
  const queryClient = useQueryClient();
  return useGuardedMutation({
    mutationFn,
    scope: { id: queryKey.join() },
    async onSuccess(link) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, link ?? null);
    },
  });
}

export function useResumeLink(
  ownerId: string,
): UseQueryResult<ResumeLink | null> {
  return useQuery({
    queryKey: getResumeLinkKey(ownerId),
    queryFn: ({ signal }) => fetchResumeLink(ownerId, signal),
  });
}

export function useCreateResumeLink(ownerId: string): LinkMutation {
  return useLinkMutation(getResumeLinkKey(ownerId), createResumeLink);
}

export function useUpdateResumeLink(
  ownerId: string,
): LinkMutation<ResumeLinkPatch> {
  return useLinkMutation(getResumeLinkKey(ownerId), patch =>
    updateResumeLink(ownerId, patch),
  );
}

export function useRevokeResumeLink(ownerId: string): LinkMutation {
  return useLinkMutation(getResumeLinkKey(ownerId), () =>
    revokeResumeLink(ownerId),
  );
}

export function useCalendarFeedUrl(): UseQueryResult<string | null> {
  return useQuery({
    queryKey: CALENDAR_FEED_KEY,
    queryFn: ({ signal }) => fetchCalendarFeedUrl(signal),
  });
}

export function useCreateCalendarFeed(): LinkMutation {
  return useLinkMutation(CALENDAR_FEED_KEY, createCalendarFeed);
}

export function useRevokeCalendarFeed(): LinkMutation {
  return useLinkMutation(CALENDAR_FEED_KEY, revokeCalendarFeed);
}
