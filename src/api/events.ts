import { apiClient } from '@/api';
import type { AttendanceChange } from '@/type/attendance';
import type { Page } from '@contract/common';
import type {
  EventFilters,
  EventInput,
  EventPatch,
  EventScope,
  ScheduleQuery,
} from '@contract/eventRequests';
import type {
  CalendarMonth,
  EventDetail,
  ScheduledEvent,
  SportEvent,
} from '@contract/events';

export async function searchEvents(
  filters: EventFilters,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<SportEvent>> {
  const { data } = await apiClient.get('/events', {
    params: { ...filters, cursor },
    signal,
  });
  return data;
}

export async function fetchSchedule(
  params: Omit<ScheduleQuery, 'limit'>,
  signal: AbortSignal,
): Promise<Page<ScheduledEvent>> {
  const { data } = await apiClient.get('/me/events', { params, signal });
  return data;
}

export async function fetchCalendarMonth(
  month: string,
  signal: AbortSignal,
): Promise<CalendarMonth> {
  const { data } = await apiClient.get('/me/events/calendar', {
    params: { month },
    signal,
  });
  return data;
}

export async function fetchEvent(
  eventId: string,
  signal: AbortSignal,
): Promise<EventDetail> {
  const { data } = await apiClient.get(
    `/events/${encodeURIComponent(eventId)}`,
    { signal },
  );
  return data;
}

export async function fetchEventCalendarFile(eventId: string): Promise<string> {
  const { data } = await apiClient.get(`/events/${eventId}/calendar.ics`, {
    responseType: 'text',
  });
  return data;
}

export async function createEvent(
  input: EventInput,
  idempotencyKey: string,
): Promise<EventDetail> {
  const { data } = await apiClient.post('/events', input, {
    headers: { 'Idempotency-Key': idempotencyKey },
  });
  return data;
}

export async function updateEvent(
  eventId: string,
  patch: Partial<EventPatch>,
): Promise<EventDetail> {
  const { data } = await apiClient.patch(`/events/${eventId}`, patch);
  return data;
}

export async function cancelEvent(
  eventId: string,
  scope: EventScope,
): Promise<EventDetail> {
  const { data } = await apiClient.post(`/events/${eventId}/cancel`, { scope });
  return data;
}

export async function changeAttendance(
  eventId: string,
  { action, scope, participants }: AttendanceChange,
): Promise<EventDetail> {
  const { data } = await apiClient.post(`/events/${eventId}/${action}`, {
    scope,
    attendeeIds: participants.map(participant => participant.userId),
  });
  return data;
}
