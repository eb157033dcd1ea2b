import { apiClient } from '@/api';
import type { Page, PageQuery } from '@contract/common';
import type { EventScope } from '@contract/eventRequests';
import type {
  Announcement,
  AnnouncementInput,
  Attendee,
  AttendeeQuery,
  Candidate,
  InvitableEvent,
  Invitation,
} from '@contract/hosting';

function getEventPath(eventId: string): string {
  return `/events/${encodeURIComponent(eventId)}`;
}

export async function fetchAttendees(
  eventId: string,
  params: AttendeeQuery,
  signal: AbortSignal,
): Promise<Page<Attendee>> {
  const { data } = await apiClient.get(`${getEventPath(eventId)}/attendees`, {
    params,
    signal,
  });
  return data;
}

export async function fetchRosterFile(eventId: string): Promise<string> {
  const { data } = await apiClient.get<string>(
    `${getEventPath(eventId)}/attendees.csv`,
    { responseType: 'text' },
  );
  // Decoding a response can drop the byte-order mark, which Excel needs to read UTF-8.
  return data.replace(/^\uFEFF?/, '\uFEFF');
}

export async function approveAttendee(
  eventId: string,
  userId: string,
  scope: EventScope,
): Promise<void> {
  await apiClient.post(`${getEventPath(eventId)}/attendees/${userId}/approve`, {
    scope,
  });
}

export async function acceptResponse(
  eventId: string,
  userId: string,
  scope: EventScope,
): Promise<void> {
  await apiClient.post(`${getEventPath(eventId)}/attendees/${userId}/accept`, {
    scope,
  });
}

export async function removeAttendee(
  eventId: string,
  userId: string,
  scope: EventScope,
): Promise<void> {
  await apiClient.delete(`${getEventPath(eventId)}/attendees/${userId}`, {
    params: { scope },
  });
}

export async function setCheckedIn(
  eventId: string,
  userId: string,
  isCheckedIn: boolean,
): Promise<void> {
  await apiClient.patch(`${getEventPath(eventId)}/attendees/${userId}`, {
    isCheckedIn,
  });
}

export async function fetchCandidates(
  eventId: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<Candidate>> {
  const { data } = await apiClient.get(`${getEventPath(eventId)}/candidates`, {
    params: { cursor },
    signal,
  });
  return data;
}

export async function fetchInvitations(
  eventId: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<Invitation>> {
  const { data } = await apiClient.get(`${getEventPath(eventId)}/invitations`, {
    params: { cursor },
    signal,
  });
  return data;
}

export async function fetchInvitableEvents(
  inviteeId: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<InvitableEvent>> {
  const { data } = await apiClient.get('/me/invitable-events', {
    params: { inviteeId, cursor },
    signal,
  });
  return data;
}

export async function inviteUser(
  eventId: string,
  inviteeId: string,
): Promise<void> {
  await apiClient.post(`${getEventPath(eventId)}/invitations`, { inviteeId });
}

export async function fetchAnnouncements(
  eventId: string,
  params: PageQuery,
  signal: AbortSignal,
): Promise<Page<Announcement>> {
  const { data } = await apiClient.get(
    `${getEventPath(eventId)}/announcements`,
    { params, signal },
  );
  return data;
}

export async function createAnnouncement(
  eventId: string,
  input: AnnouncementInput,
): Promise<void> {
  await apiClient.post(`${getEventPath(eventId)}/announcements`, input);
}
