export type HostingParams = {
  Attendees: { eventId: string };
  Candidates: { eventId: string };
  AnnouncementForm: { eventId: string };
};
