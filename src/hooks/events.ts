import {
  type QueryClient,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';

import {
  cancelEvent,
  changeAttendance,
  createEvent,
  fetchCalendarMonth,
  fetchEvent,
  fetchSchedule,
  searchEvents,
  updateEvent,
} from '@/api/events';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import {
  type PagedData,
  type PagedQuery,
  usePagedQuery,
} from '@/hooks/usePagedQuery';
import type { AttendanceChange } from '@/type/attendance';
import type {
  EventFilters,
  EventInput,
  EventPatch,
  EventScope,
  ScheduleRole,
} from '@contract/eventRequests';
import type {
  CalendarMonth,
  EventDetail,
  ScheduledEvent,
  SportEvent,
} from '@contract/events';

export const EVENTS_KEY = ['events'];
const EVENT_LISTS_KEY = [...EVENTS_KEY, 'list'];

export function getEventKey(eventId: string): string[] {
  return [...EVENTS_KEY, 'detail', eventId];
}

/** Builds a detail with no participants from a cached list that holds `eventId`. */
function findListedEvent(
  queryClient: QueryClient,
  eventId: string,
): EventDetail | undefined {
  const event = queryClient
    .getQueriesData<PagedData<SportEvent>>({
      queryKey: EVENT_LISTS_KEY,
      type: 'active',
    })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .find(item => item.id === eventId);
  return (
    event && {
      ...event,
      attendanceStatus: null,
      participants: [],
      seriesDates: [],
      pendingCount: 0,
      checkedInCount: 0,
      shareUrl: null,
    }
  );
}

function storeChangedEvent(queryClient: QueryClient, event: EventDetail): void {
  queryClient.invalidateQueries({ queryKey: EVENTS_KEY });
  queryClient.setQueryData(getEventKey(event.id), event);
}

export function useEventSearch(filters: EventFilters): PagedQuery<SportEvent> {
  return usePagedQuery({
    queryKey: [...EVENT_LISTS_KEY, 'search', filters],
    fetchPage: (cursor, signal) => searchEvents(filters, cursor, signal),
  });
}

export function useSchedule(
  role: ScheduleRole,
  date: string | null,
): PagedQuery<ScheduledEvent> {
  return usePagedQuery({
    queryKey: [...EVENT_LISTS_KEY, 'schedule', role, date],
    fetchPage: (cursor, signal) =>
      fetchSchedule({ as: role, date: date ?? undefined, cursor }, signal),
  });
}

/** Queries the month that holds `date`, which is `YYYY-MM-DD`. */
export function useCalendarMonth(date: string): UseQueryResult<CalendarMonth> {
  const month = date.slice(0, 'YYYY-MM'.length);
  return useQuery({
    queryKey: [...EVENTS_KEY, 'calendar', month],
    queryFn: ({ signal }) => fetchCalendarMonth(month, signal),
  });
}

/** With `hasPlaceholder`, the list's copy is shown until the detail arrives, and while offline. */
export function useEvent(
  eventId: string,
  { hasPlaceholder = false }: { hasPlaceholder?: boolean } = {},
): UseQueryResult<EventDetail> {
  const queryClient = useQueryClient();
  return useQuery<EventDetail>({
    queryKey: getEventKey(eventId),
    queryFn: ({ signal }) => fetchEvent(eventId, signal),
    placeholderData: () =>
      hasPlaceholder ? findListedEvent(queryClient, eventId) : undefined,
    refetchOnMount: 'always',
  });
}

/** Every attempt of one mounted form shares an idempotency key, so a retry creates no second event. */
export function useCreateEvent(): UseMutationResult<
  EventDetail,
  Error,
  EventInput
> {
  const queryClient = useQueryClient();
  const [idempotencyKey] = useState(() => nanoid());
  return useGuardedMutation({
    mutationFn: (input: EventInput) => createEvent(input, idempotencyKey),
    onSuccess: event => storeChangedEvent(queryClient, event),
    hasInlineError: true,
  });
}

export function useUpdateEvent(
  eventId: string,
  { hasInlineError = false }: { hasInlineError?: boolean } = {},
): UseMutationResult<EventDetail, Error, Partial<EventPatch>> {
  const queryClient = useQueryClient();
  return useGuardedMutation({
    mutationFn: (patch: Partial<EventPatch>) => updateEvent(eventId, patch),
    onSuccess: event => storeChangedEvent(queryClient, event),
    hasInlineError,
  });
}

export function useCancelEvent(
  eventId: string,
): UseMutationResult<EventDetail, Error, EventScope> {
  const queryClient = useQueryClient();
  return useGuardedMutation({
    mutationFn: (scope: EventScope) => cancelEvent(eventId, scope),
    onSuccess: event => storeChangedEvent(queryClient, event),
  });
}

export function useChangeAttendance(
  eventId: string,
): UseMutationResult<EventDetail, Error, AttendanceChange> {
  const queryClient = useQueryClient();
  return useGuardedMutation({
    mutationFn: (change: AttendanceChange) => changeAttendance(eventId, change),
    onSuccess: event => storeChangedEvent(queryClient, event),
    // A refusal can mean that the cached event is outdated.
    onError: () => {
      queryClient.invalidateQueries({ queryKey: EVENTS_KEY });
    },
  });
}
