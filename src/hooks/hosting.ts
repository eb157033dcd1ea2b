import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  acceptResponse,
  approveAttendee,
  createAnnouncement,
  fetchAnnouncements,
  fetchAttendees,
  fetchCandidates,
  fetchInvitableEvents,
  fetchInvitations,
  fetchRosterFile,
  inviteUser,
  removeAttendee,
  setCheckedIn,
} from '@/api/hosting';
import { EVENTS_KEY, getEventKey } from '@/hooks/events';
import { useDevice } from '@/hooks/useDevice';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import {
  type PagedData,
  type PagedQuery,
  usePagedQuery,
} from '@/hooks/usePagedQuery';
import { getLocalDate } from '@/utils/dates';
import { getErrorMessage } from '@/utils/requestError';
import { showToast } from '@/utils/toast';
import type { EventScope } from '@contract/eventRequests';
import type { ActiveAttendanceStatus, SportEvent } from '@contract/events';
import type {
  Announcement,
  AnnouncementInput,
  Attendee,
  Candidate,
  InvitableEvent,
  Invitation,
} from '@contract/hosting';
import { LIMITS } from '@contract/limits';

const ANNOUNCEMENT_PAGE_SIZE = 3;

type Mutation<Variables = void> = UseMutationResult<void, Error, Variables>;

function getAttendeesKey(eventId: string): string[] {
  return [...EVENTS_KEY, 'attendees', eventId];
}

/** Stays pending until the event queries show its result. */
function useEventMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<void>,
  { hasInlineError = false }: { hasInlineError?: boolean } = {},
): Mutation<Variables> {
  const queryClient = useQueryClient();
  return useGuardedMutation({
    mutationFn,
    hasInlineError,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: EVENTS_KEY }),
  });
}

/** Pages are as large as possible, so that a roster is in the cache at a field without signal. */
export function useAttendees(
  eventId: string,
  status: ActiveAttendanceStatus,
  searchText: string,
): PagedQuery<Attendee> {
  return usePagedQuery({
    queryKey: [...getAttendeesKey(eventId), status, { searchText }],
    fetchPage: (cursor, signal) =>
      fetchAttendees(
        eventId,
        { status, q: searchText, cursor, limit: LIMITS.pageSize },
        signal,
      ),
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey.includes(status) ? previousData : undefined,
    refetchOnMount: 'always',
    meta: { isTransient: searchText !== '' },
  });
}

/** Shows the change at once, and reverts it if the request fails. */
export function useCheckIn(eventId: string, userId: string): Mutation<boolean> {
  const queryClient = useQueryClient();
  const storeCheckIn = (isCheckedIn: boolean) =>
    queryClient.setQueriesData<PagedData<Attendee>>(
      { queryKey: getAttendeesKey(eventId) },
      data =>
        data && {
          ...data,
          pages: data.pages.map(page => ({
            ...page,
            items: page.items.map(item =>
              item.userId === userId ? { ...item, isCheckedIn } : item,
            ),
          })),
        },
    );
  return useGuardedMutation({
    mutationFn: (isCheckedIn: boolean) =>
      setCheckedIn(eventId, userId, isCheckedIn),
    onMutate: storeCheckIn,
    onError: (_error, isCheckedIn) => storeCheckIn(!isCheckedIn),
    onSuccess(_data, isCheckedIn) {
      // A fetch that overlapped the request may hold the previous value.
      storeCheckIn(isCheckedIn);
      queryClient.invalidateQueries({
        queryKey: getAttendeesKey(eventId),
        fetchStatus: 'fetching',
      });
      queryClient.invalidateQueries({ queryKey: getEventKey(eventId) });
    },
  });
}

/** Covers every remaining date that the person asked for. */
export function useApproveAttendee(
  eventId: string,
  { userId, displayName }: Attendee,
): Mutation {
  const { t } = useTranslation();
  return useEventMutation(async () => {
    await approveAttendee(eventId, userId, 'series');
    showToast(t('hosting.attendees.approved', { name: displayName }));
  });
}

export function useAcceptResponse(
  eventId: string,
  { userId, displayName }: Attendee,
): Mutation<EventScope> {
  const { t } = useTranslation();
  return useEventMutation(async scope => {
    await acceptResponse(eventId, userId, scope);
    showToast(t('hosting.responses.acceptDone', { name: displayName }));
  });
}

export function useRemoveAttendee(
  eventId: string,
): Mutation<{ userId: string; scope: EventScope }> {
  return useEventMutation(({ userId, scope }) =>
    removeAttendee(eventId, userId, scope),
  );
}

export function useExportRoster(event: SportEvent): Mutation {
  const { sharing } = useDevice();
  return useMutation({
    mutationFn: async () =>
      sharing.shareTextFile({
        name: `full-nine-roster-${getLocalDate(event.startLocal)}.csv`,
        contentType: 'text/csv',
        text: await fetchRosterFile(event.id),
      }),
    onError: error => showToast(getErrorMessage(error), 'error'),
  });
}

export function useCandidates(eventId: string): PagedQuery<Candidate> {
  return usePagedQuery({
    queryKey: [...EVENTS_KEY, 'candidates', eventId],
    fetchPage: (cursor, signal) => fetchCandidates(eventId, cursor, signal),
    refetchOnMount: 'always',
  });
}

export function useInvitations(eventId: string): PagedQuery<Invitation> {
  return usePagedQuery({
    queryKey: [...EVENTS_KEY, 'invitations', eventId],
    fetchPage: (cursor, signal) => fetchInvitations(eventId, cursor, signal),
  });
}

export function useInvitableEvents(
  inviteeId: string,
): PagedQuery<InvitableEvent> {
  return usePagedQuery({
    queryKey: [...EVENTS_KEY, 'invitable', inviteeId],
    fetchPage: (cursor, signal) =>
      fetchInvitableEvents(inviteeId, cursor, signal),
    meta: { isTransient: true },
  });
}

export function useInviteUser(eventId: string, inviteeId: string): Mutation {
  return useEventMutation(() => inviteUser(eventId, inviteeId));
}

export function useAnnouncements(eventId: string): PagedQuery<Announcement> {
  return usePagedQuery({
    queryKey: [...EVENTS_KEY, 'announcements', eventId],
    fetchPage: (cursor, signal) =>
      fetchAnnouncements(
        eventId,
        { cursor, limit: ANNOUNCEMENT_PAGE_SIZE },
        signal,
      ),
    refetchOnMount: 'always',
  });
}

export function useCreateAnnouncement(
  eventId: string,
): Mutation<AnnouncementInput> {
  return useEventMutation(input => createAnnouncement(eventId, input), {
    hasInlineError: true,
  });
}
