import { t } from 'i18next';

import { getDaysFromToday } from '@/utils/dates';
import { formatAges } from '@/utils/format';
import { MAX_AGE, MIN_AGE } from '@contract/age';
import { type AgeRange, isFrozen } from '@contract/eventRules';
import {
  ACTIVE_ATTENDANCE_STATUSES,
  type ActiveAttendanceStatus,
  type EventStatus,
  type SportEvent,
} from '@contract/events';

const EVENING_START = '17:00';
const MAX_SHORT_FEE_NOTE_LENGTH = 20;
const MAX_SHORT_FEE_WORD_LENGTH = 10;

export type EventStampKind =
  | ActiveAttendanceStatus
  | 'responded'
  | 'accepted'
  | 'cancelled'
  | 'past'
  | 'full'
  | 'filled';

/** Returns null for an open event that nobody in the viewer's family attends. */
export function getStampKind(
  event: SportEvent,
  status: EventStatus,
): EventStampKind | null {
  if (isFrozen(status)) {
    return status;
  }
  if (event.familyAttendances.some(attendance => attendance.isAccepted)) {
    return 'accepted';
  }
  const attendanceStatus = ACTIVE_ATTENDANCE_STATUSES.find(candidate =>
    event.familyAttendances.some(attendance => attendance.status === candidate),
  );
  if (attendanceStatus) {
    return event.type === 'sub_available' ? 'responded' : attendanceStatus;
  }
  if (status === 'full') {
    return event.isFilled ? 'filled' : 'full';
  }
  return null;
}

/** "Today", "Tonight" or "Tomorrow" for an open sub request that is due soon; otherwise null. */
export function getUrgencyLabel(
  event: SportEvent,
  status: EventStatus,
): string | null {
  if (event.type !== 'sub_needed' || status !== 'open') {
    return null;
  }
  const dayOffset = getDaysFromToday(event.startLocal);
  if (dayOffset === 0) {
    const [, startTime] = event.startLocal.split('T');
    return startTime >= EVENING_START
      ? t('events.card.tonight')
      : t('common.today');
  }
  return dayOffset === 1 ? t('common.tomorrow') : null;
}

export function isForAllAges({ ageMin, ageMax }: AgeRange): boolean {
  return ageMin === MIN_AGE && ageMax === MAX_AGE;
}

export function formatEventAges(range: AgeRange): string {
  return isForAllAges(range)
    ? t('events.form.allAges')
    : formatAges(range.ageMin, range.ageMax);
}

/** Whether `feeNote` fits on a sticky note. */
export function isShortFeeNote(feeNote: string): boolean {
  return (
    feeNote.length <= MAX_SHORT_FEE_NOTE_LENGTH &&
    feeNote.split(' ').every(word => word.length <= MAX_SHORT_FEE_WORD_LENGTH)
  );
}
