import * as v from 'valibot';

import { idSchema, userSummarySchema } from './common';
import {
  CLASS_LEVELS,
  COMPETITION_LEVELS,
  EVENT_TYPES,
  PERSONAL_COLORS,
  PITCH_STYLES,
  SPORTS,
} from './enums';

export const EVENT_STATUSES = ['open', 'full', 'cancelled', 'past'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

/** The statuses of someone who holds a seat or is asking for one. */
export const ACTIVE_ATTENDANCE_STATUSES = [
  'joined',
  'pending',
  'waitlisted',
] as const;
export type ActiveAttendanceStatus =
  (typeof ACTIVE_ATTENDANCE_STATUSES)[number];

export const ATTENDANCE_STATUSES = [
  ...ACTIVE_ATTENDANCE_STATUSES,
  'left',
  'removed',
] as const;
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

/** The viewer, or a minor whose guardian the viewer is. */
const familyMemberEntries = {
  userId: idSchema,
  displayName: v.string(),
  color: v.picklist(PERSONAL_COLORS),
  /** The poster of an availability post chose this person's response. */
  isAccepted: v.boolean(),
};

const familyAttendanceSchema = v.object({
  ...familyMemberEntries,
  status: v.picklist(ACTIVE_ATTENDANCE_STATUSES),
});
export type FamilyAttendance = v.InferOutput<typeof familyAttendanceSchema>;

export const eventSchema = v.object({
  id: idSchema,
  hostId: idSchema,
  host: userSummarySchema,
  type: v.picklist(EVENT_TYPES),
  sport: v.picklist(SPORTS),
  title: v.string(),
  description: v.string(),
  startAt: v.string(),
  endAt: v.string(),
  /** Wall-clock time at the venue, as `2027-07-10T09:00`. */
  startLocal: v.string(),
  endLocal: v.string(),
  timeZone: v.string(),
  zoneLabel: v.string(),
  placeName: v.string(),
  address: v.nullable(v.string()),
  lat: v.number(),
  lng: v.number(),
  /** From the search point in a search, and from the viewer's home elsewhere. */
  distanceKm: v.number(),
  ageMin: v.number(),
  ageMax: v.number(),
  classLevel: v.picklist(CLASS_LEVELS),
  level: v.nullable(v.picklist(COMPETITION_LEVELS)),
  pitchStyle: v.nullable(v.picklist(PITCH_STYLES)),
  capacity: v.nullable(v.number()),
  /** Free text. The app sends a value of `POSITIONS`. */
  position: v.nullable(v.string()),
  feeNote: v.nullable(v.string()),
  requiresApproval: v.boolean(),
  /** The host closed the post, whatever its capacity. */
  isFilled: v.boolean(),
  status: v.picklist(EVENT_STATUSES),
  attendeeCount: v.number(),
  waitlistCount: v.number(),
  /** `index` counts from 0. */
  series: v.nullable(
    v.object({ id: idSchema, index: v.number(), dateCount: v.number() }),
  ),
  isHost: v.boolean(),
  familyAttendances: v.array(familyAttendanceSchema),
  createdAt: v.string(),
});
export type SportEvent = v.InferOutput<typeof eventSchema>;

const participantSchema = v.object({
  ...familyMemberEntries,
  isSelf: v.boolean(),
  /** False for a teen with their own sign-in, whom a guardian only watches. */
  isManageable: v.boolean(),
  /** Set for players only. */
  age: v.nullable(v.number()),
  status: v.nullable(v.picklist(ATTENDANCE_STATUSES)),
  /** Counts from 1. */
  waitlistPosition: v.nullable(v.number()),
  tryoutNumber: v.nullable(v.number()),
  isInvited: v.boolean(),
  hasDeclined: v.boolean(),
  /** Title of an event at the same time that this person hosts or has joined. */
  overlappingTitle: v.nullable(v.string()),
  /** Opponent in a game on this person's schedule at the same time. */
  overlappingOpponent: v.nullable(v.string()),
});
export type Participant = v.InferOutput<typeof participantSchema>;

const seriesDateSchema = v.object({
  id: idSchema,
  startLocal: v.string(),
  status: v.picklist(EVENT_STATUSES),
  /** Null for a date with no limit. */
  spotsLeft: v.nullable(v.number()),
  /** Those in the viewer's family who hold a seat or are asking for one. */
  attendeeIds: v.array(idSchema),
});
export type SeriesDate = v.InferOutput<typeof seriesDateSchema>;

export const eventDetailSchema = v.object({
  ...eventSchema.entries,
  /** The viewer's own attendance. */
  attendanceStatus: v.nullable(v.picklist(ATTENDANCE_STATUSES)),
  /** The viewer first, then each minor whose guardian they are, attending or not. */
  participants: v.array(participantSchema),
  /** Empty unless the event is part of a series. */
  seriesDates: v.array(seriesDateSchema),
  /** Both are 0 for anyone but the host. */
  pendingCount: v.number(),
  checkedInCount: v.number(),
  /** Null for an event that has no public page. */
  shareUrl: v.nullable(v.string()),
});
export type EventDetail = v.InferOutput<typeof eventDetailSchema>;

export const scheduledEventSchema = v.object({
  ...eventSchema.entries,
  /** Overlaps another event that someone in the family hosts or has joined. */
  hasOverlap: v.boolean(),
});
export type ScheduledEvent = v.InferOutput<typeof scheduledEventSchema>;

const calendarDaySchema = v.object({
  /** Date at the venue, as `2027-07-10`. */
  date: v.string(),
  isHosting: v.boolean(),
  /** Personal colors of the family members who attend something that day. */
  attendeeColors: v.array(v.picklist(PERSONAL_COLORS)),
  hasOverlap: v.boolean(),
});
export type CalendarDay = v.InferOutput<typeof calendarDaySchema>;

export const calendarMonthSchema = v.object({
  days: v.array(calendarDaySchema),
});
export type CalendarMonth = v.InferOutput<typeof calendarMonthSchema>;
