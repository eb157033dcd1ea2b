import { t } from 'i18next';

import type { AttendanceAction } from '@/type/attendance';
import { formatDate } from '@/utils/dates';
import { MAX_MINOR_AGE } from '@contract/age';
import {
  canJoin,
  canJoinWaitlist,
  getAgeWarning,
  getJoinState,
  getSpotsLeft,
  hasRoomFor,
  isActiveAttendance,
  isFrozen,
} from '@contract/eventRules';
import type { EventDetail, Participant, SeriesDate } from '@contract/events';
import { formatRange, joinDetails } from '@contract/formatting';

/** The date of `event` and the later ones of its series, without past or cancelled dates. */
export function getRemainingDates(event: EventDetail): SeriesDate[] {
  const index = event.seriesDates.findIndex(date => date.id === event.id);
  return event.seriesDates.slice(index).filter(date => !isFrozen(date.status));
}

export function countRemainingDates(event: EventDetail): number {
  return getRemainingDates(event).length;
}

function isActionAllowed(
  event: EventDetail,
  { status, isInvited, hasDeclined }: Participant,
  action: AttendanceAction,
): boolean {
  const state = getJoinState(event, status);
  switch (action) {
    case 'join':
      return canJoin(state);
    case 'waitlist':
      return canJoinWaitlist(event, state);
    case 'leave':
      return isActiveAttendance(state);
    case 'decline':
      return canJoin(state) && isInvited && !hasDeclined;
  }
}

/** True once all of the viewer's children attend a youth event. Join could then only add the parent by mistake. */
function areAllChildrenAttending(event: EventDetail): boolean {
  const children = event.participants.filter(
    ({ isSelf, isManageable }) => isManageable && !isSelf,
  );
  return (
    event.ageMax <= MAX_MINOR_AGE &&
    children.length > 0 &&
    children.every(({ status }) => isActiveAttendance(status))
  );
}

/** The family members for whom the viewer can take `action`, children first. */
export function getParticipantsForAction(
  event: EventDetail,
  action: AttendanceAction,
): Participant[] {
  if (action !== 'leave' && areAllChildrenAttending(event)) {
    return [];
  }
  return event.participants
    .filter(
      ({ isSelf, isManageable }) =>
        isSelf || (isManageable && event.type !== 'sub_available'),
    )
    .filter(participant => isActionAllowed(event, participant, action))
    .sort((first, second) => Number(first.isSelf) - Number(second.isSelf));
}

/** Selects the wording for the viewer or for a named family member. */
function getSubject({ isSelf }: Participant): 'self' | 'other' {
  return isSelf ? 'self' : 'other';
}

export function getOverlapWarning(participant: Participant): string | null {
  const {
    displayName: name,
    overlappingTitle: title,
    overlappingOpponent: opponent,
  } = participant;
  if (title !== null) {
    return t(`events.warning.${getSubject(participant)}.event`, {
      name,
      title,
    });
  }
  return opponent === null
    ? null
    : t(`events.warning.${getSubject(participant)}.game`, { name, opponent });
}

/** Warnings never block a join. */
export function getJoinWarnings(
  event: EventDetail,
  participant: Participant,
): string[] {
  const { displayName: name, age } = participant;
  const isOutsideAges =
    event.type !== 'sub_available' && getAgeWarning(event, age) !== null;
  const ageWarning = isOutsideAges
    ? t(`events.warning.${getSubject(participant)}.age`, {
        name,
        age,
        range: formatRange(event.ageMin, event.ageMax),
      })
    : null;
  return [ageWarning, getOverlapWarning(participant)].filter(
    warning => warning !== null,
  );
}

/** Null if `event` has a seat for every participant. */
export function getCapacityError(
  event: EventDetail,
  participantCount: number,
): string | null {
  return hasRoomFor(event, participantCount)
    ? null
    : t('events.join.tooFewSpots', { count: getSpotsLeft(event) ?? 0 });
}

/** Names the remaining dates of a series that lack a seat for some participant. */
export function getSeriesCapacityWarning(
  event: EventDetail,
  participantCount: number,
): string | null {
  const dates = getRemainingDates(event)
    .filter(({ spotsLeft }) => participantCount > (spotsLeft ?? Infinity))
    .map(({ startLocal }) => formatDate(startLocal));
  return !event.requiresApproval && dates.length > 0
    ? t('events.join.datesWithoutRoom', {
        count: participantCount,
        dates: joinDetails(dates),
      })
    : null;
}

/** Describes the participant's attendance or invitation, if there is one. */
export function describeAttendance(
  event: EventDetail,
  participant: Participant,
): string | null {
  const {
    displayName: name,
    status,
    waitlistPosition,
    tryoutNumber,
  } = participant;
  const subject = getSubject(participant);

  if (status === null || status === 'left') {
    const answer = participant.hasDeclined ? 'declined' : 'invited';
    return participant.isInvited
      ? t(`events.attendance.${subject}.${answer}`, { name })
      : null;
  }
  if (status === 'joined' && event.type === 'sub_available') {
    return participant.isAccepted
      ? t('events.attendance.accepted', { name: event.host.displayName })
      : t('events.attendance.responded');
  }
  if (status === 'joined' && event.type === 'tryout' && tryoutNumber !== null) {
    return t(`events.attendance.${subject}.numbered`, { name, tryoutNumber });
  }
  return t(`events.attendance.${subject}.${status}`, {
    name,
    waitlistPosition,
  });
}
