import * as v from 'valibot';

import {
  createTextSchema,
  idSchema,
  pageQuerySchema,
  userSummarySchema,
} from './common';
import { CLASS_LEVELS, EVENT_TYPES, POSITIONS } from './enums';
import { scopeRequestSchema } from './eventRequests';
import { ACTIVE_ATTENDANCE_STATUSES } from './events';
import { LIMITS } from './limits';

export const HOSTING_LIMITS = {
  announcementLength: 1000,
  announcementsPerEvent: 50,
  invitationsPerEvent: 200,
  /** Invitations from one host that one person has not accepted, within `invitationWindowDays`. */
  invitationsPerPair: 5,
  invitationWindowDays: 7,
  candidateRadiusKm: 80,
} as const;

const personEntries = {
  userId: idSchema,
  ...v.omit(userSummarySchema, ['id']).entries,
};

export const attendeeParamsSchema = v.object({
  id: idSchema,
  userId: idSchema,
});

export const attendeeQuerySchema = v.object({
  ...pageQuerySchema.entries,
  status: v.optional(v.picklist(ACTIVE_ATTENDANCE_STATUSES), 'joined'),
  /** Part of a name, or a tryout number. */
  q: v.optional(createTextSchema(0, LIMITS.displayNameLength)),
});
export type AttendeeQuery = v.InferOutput<typeof attendeeQuerySchema>;

export const attendeeSchema = v.object({
  /** Identifies the attendance: the same for one event and user. */
  id: v.string(),
  eventId: idSchema,
  ...personEntries,
  status: v.picklist(ACTIVE_ATTENDANCE_STATUSES),
  joinedAt: v.string(),
  age: v.nullable(v.number()),
  positions: v.array(v.picklist(POSITIONS)),
  /** Given with the first seat, in order, and never reused. */
  tryoutNumber: v.nullable(v.number()),
  isCheckedIn: v.boolean(),
  /** The chosen response to an availability post. */
  isAccepted: v.boolean(),
  /** The parent who runs the profile, and who receives its messages. */
  guardian: v.nullable(v.object({ id: idSchema, displayName: v.string() })),
});
export type Attendee = v.InferOutput<typeof attendeeSchema>;

export const checkInSchema = v.object({ isCheckedIn: v.boolean() });

const INVITATION_STATUSES = [
  'invited',
  'declined',
  ...ACTIVE_ATTENDANCE_STATUSES,
] as const;
export type InvitationStatus = (typeof INVITATION_STATUSES)[number];

export const CANDIDATE_REASONS = [
  'available',
  'open_to_sub',
  'position',
  'related_position',
  'age',
  'plays_up',
  'level',
  'pitch_style',
] as const;
export type CandidateReason = (typeof CANDIDATE_REASONS)[number];

export const candidateSchema = v.object({
  ...personEntries,
  /** The person is a parent who posted for an unnamed child, whom the other fields describe. */
  isForChild: v.boolean(),
  age: v.nullable(v.number()),
  classLevel: v.nullable(v.picklist(CLASS_LEVELS)),
  positions: v.array(v.picklist(POSITIONS)),
  /** The player's town, or that of their availability post. */
  placeName: v.string(),
  /** From the event to the center of that town. */
  distanceKm: v.number(),
  reasons: v.array(v.picklist(CANDIDATE_REASONS)),
  latestHighlightId: v.nullable(idSchema),
  status: v.nullable(v.picklist(INVITATION_STATUSES)),
});
export type Candidate = v.InferOutput<typeof candidateSchema>;

export const invitationRequestSchema = v.object({ inviteeId: idSchema });

export const invitationSchema = v.object({
  ...personEntries,
  /** Null after a removal. */
  status: v.nullable(v.picklist(INVITATION_STATUSES)),
  invitedAt: v.string(),
});
export type Invitation = v.InferOutput<typeof invitationSchema>;

export const invitableEventQuerySchema = v.object({
  ...pageQuerySchema.entries,
  inviteeId: idSchema,
});

/** One of the viewer's open events, with a given person's invitation status. */
export const invitableEventSchema = v.object({
  id: idSchema,
  type: v.picklist(EVENT_TYPES),
  title: v.string(),
  startLocal: v.string(),
  status: v.nullable(v.picklist(INVITATION_STATUSES)),
});
export type InvitableEvent = v.InferOutput<typeof invitableEventSchema>;

export const announcementInputSchema = v.object({
  ...scopeRequestSchema.entries,
  text: createTextSchema(1, HOSTING_LIMITS.announcementLength),
});
export type AnnouncementInput = v.InferOutput<typeof announcementInputSchema>;

export const announcementSchema = v.object({
  id: idSchema,
  text: v.string(),
  createdAt: v.string(),
});
export type Announcement = v.InferOutput<typeof announcementSchema>;
