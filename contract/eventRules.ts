import { MAX_AGE, MIN_AGE } from './age';
import {
  EVENT_TYPES,
  type ClassLevel,
  type EventType,
  type Role,
} from './enums';
import type {
  ActiveAttendanceStatus,
  AttendanceStatus,
  EventStatus,
  SportEvent,
} from './events';

export interface AgeRange {
  ageMin: number;
  ageMax: number;
}

export interface TimeRange {
  startAt: Date;
  endAt: Date;
}

interface Seats {
  capacity: number | null;
  attendeeCount: number;
  isFilled: boolean;
}

interface EventStatusInput extends Seats {
  endAt: Date;
  cancelledAt: Date | null;
}

/**
 * `join`, `request` (the host approves) and `respond` (an availability post)
 * enable the Join button. An active attendance status enables Leave.
 */
export type JoinState =
  | 'join'
  | 'request'
  | 'respond'
  | ActiveAttendanceStatus
  | 'host'
  | 'removed'
  | 'full'
  | 'past'
  | 'cancelled';

const AGE_RANGES_BY_NAMED_CLASS: Partial<Record<ClassLevel, AgeRange>> = {
  'High School': { ageMin: 14, ageMax: 19 },
  College: { ageMin: 18, ageMax: 24 },
  Adult: { ageMin: 18, ageMax: MAX_AGE },
  Senior: { ageMin: 50, ageMax: MAX_AGE },
  Open: { ageMin: MIN_AGE, ageMax: MAX_AGE },
};

const PRIMARY_EVENT_TYPES: Record<Role, EventType[]> = {
  player: ['sub_available'],
  parent: ['sub_available'],
  coach: ['tryout', 'sub_needed', 'scrimmage', 'roster_opening'],
  team: ['tryout', 'sub_needed', 'scrimmage', 'roster_opening'],
  instructor: ['class', 'camp'],
};

/** Returns null for an event with no limit. */
export function getSpotsLeft(seats: Seats): number | null {
  if (seats.isFilled) {
    return 0;
  }
  return seats.capacity === null ? null : seats.capacity - seats.attendeeCount;
}

/** Whether `joinCount` more people can join together. A request for approval takes no seat. */
export function hasRoomFor(
  event: Seats & Pick<SportEvent, 'requiresApproval'>,
  joinCount: number,
): boolean {
  return (
    event.requiresApproval || joinCount <= (getSpotsLeft(event) ?? Infinity)
  );
}

export function getEventStatus(
  event: EventStatusInput,
  now: Date,
): EventStatus {
  if (event.cancelledAt) {
    return 'cancelled';
  }
  if (event.endAt <= now) {
    return 'past';
  }
  return getSpotsLeft(event) === 0 ? 'full' : 'open';
}

/** Status at `now` of an event that may have ended since it was fetched. */
export function getCurrentStatus(
  event: Pick<SportEvent, 'status' | 'endAt'>,
  now: Date,
): EventStatus {
  const hasEnded = new Date(event.endAt) <= now;
  return hasEnded && event.status !== 'cancelled' ? 'past' : event.status;
}

export function isFrozen(status: EventStatus): status is 'past' | 'cancelled' {
  return status === 'past' || status === 'cancelled';
}

export function isActiveAttendance(
  status: string | null | undefined,
): status is ActiveAttendanceStatus {
  return status === 'joined' || status === 'pending' || status === 'waitlisted';
}

/** Any role may respond to an availability post for a team, since players and parents run teams too. */
export function getJoinState(
  event: Pick<SportEvent, 'type' | 'status' | 'requiresApproval' | 'isHost'>,
  attendanceStatus: AttendanceStatus | null,
): JoinState {
  if (isFrozen(event.status)) {
    return event.status;
  }
  if (event.isHost) {
    return 'host';
  }
  if (attendanceStatus !== null && attendanceStatus !== 'left') {
    return attendanceStatus;
  }
  if (event.status === 'full') {
    return 'full';
  }
  if (event.type === 'sub_available') {
    return 'respond';
  }
  return event.requiresApproval ? 'request' : 'join';
}

export function canJoin(state: JoinState): boolean {
  return state === 'join' || state === 'request' || state === 'respond';
}

/** A post that the host marked filled keeps no line. */
export function canJoinWaitlist(
  event: Pick<SportEvent, 'isFilled'>,
  state: JoinState,
): boolean {
  return state === 'full' && !event.isFilled;
}

/** 12U gives 11–13: leagues cut off in mid-year, so many 12U players turn 13 this year. */
export function getClassAgeRange(classLevel: ClassLevel): AgeRange {
  const ageLimit = Number.parseInt(classLevel, 10);
  return (
    AGE_RANGES_BY_NAMED_CLASS[classLevel] ?? {
      ageMin: ageLimit - 1,
      ageMax: ageLimit + 1,
    }
  );
}

/** An age outside the range warns, and never blocks a join. */
export function getAgeWarning(
  range: AgeRange,
  age: number | null,
): 'younger' | 'older' | null {
  if (age !== null && age < range.ageMin) {
    return 'younger';
  }
  return age !== null && age > range.ageMax ? 'older' : null;
}

/** Ranges that only touch do not overlap. */
export function isOverlapping(first: TimeRange, second: TimeRange): boolean {
  return first.startAt < second.endAt && second.startAt < first.endAt;
}

/** Whether the event looks for a player, and so lists candidates. */
export function isSeekingPlayer(type: EventType): boolean {
  return type === 'sub_needed' || type === 'roster_opening';
}

export function hasPosition(type: EventType): boolean {
  return isSeekingPlayer(type) || type === 'sub_available';
}

/** Every event type, with those that `role` posts most often first. */
export function getEventTypesForRole(role: Role): EventType[] {
  return [...new Set([...PRIMARY_EVENT_TYPES[role], ...EVENT_TYPES])];
}

export function formatVenue({
  placeName,
  address,
}: Pick<SportEvent, 'placeName' | 'address'>): string {
  return address ? `${placeName}, ${address}` : placeName;
}
