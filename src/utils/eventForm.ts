import { t } from 'i18next';

import {
  addToLocal,
  getMinutesBetween,
  getToday,
  toDeviceLocal,
} from '@/utils/dates';
import type { EventType, Position } from '@contract/enums';
import type { EventScope } from '@contract/eventRequests';
import {
  getClassAgeRange,
  hasPosition,
  isSeekingPlayer,
} from '@contract/eventRules';
import type { SportEvent } from '@contract/events';
import { joinDetails } from '@contract/formatting';
import type { Place } from '@contract/places';
import { findPosition } from '@contract/positions';
import type { OwnUser } from '@contract/users';

const DEFAULT_START_TIME = '18:00';
const SAME_DAY_START_TIMES = [DEFAULT_START_TIME, '19:00', '20:00', '21:00'];
const DEFAULT_DURATION_MINUTES = 120;

export interface EventFormValues extends Pick<
  SportEvent,
  | 'type'
  | 'sport'
  | 'title'
  | 'description'
  | 'ageMin'
  | 'ageMax'
  | 'classLevel'
  | 'level'
  | 'pitchStyle'
  | 'requiresApproval'
> {
  /** Wall-clock time at the venue. */
  startAt: string;
  endAt: string;
  place: Place | null;
  capacity: string;
  position: Position | null;
  feeNote: string;
  repeatWeeks: number | null;
  /** Null offers the user themselves. An empty string is unanswered, which the schema refuses. */
  childId: string | null;
  scope: EventScope;
}

/** A sub request is for tonight while a game can still start. Other events are for tomorrow. */
function getDefaultStart(type: EventType): string {
  const today = getToday();
  const tonight = SAME_DAY_START_TIMES.map(time => `${today}T${time}`).find(
    startAt => startAt > toDeviceLocal(Date.now()),
  );
  return type === 'sub_needed' && tonight
    ? tonight
    : addToLocal(`${today}T${DEFAULT_START_TIME}`, 1, 'day');
}

/** The defaults that differ between event types. */
function getTypeDefaults(
  type: EventType,
  user: OwnUser,
): Pick<
  EventFormValues,
  'capacity' | 'classLevel' | 'place' | 'position' | 'startAt'
> {
  return {
    startAt: getDefaultStart(type),
    capacity: type === 'sub_needed' ? '1' : '',
    classLevel: (hasPosition(type) && user.classLevel) || 'Open',
    position: (type === 'sub_available' && user.positions[0]) || null,
    // The server moves an availability post to its town's center.
    place:
      type === 'sub_available'
        ? { name: user.homePlace, lat: user.homeLat, lng: user.homeLng }
        : null,
  };
}

function getInitialChildId(user: OwnUser): string | null {
  return user.role === 'parent' ? '' : null;
}

export function getNewEventValues(
  type: EventType,
  user: OwnUser,
): EventFormValues {
  const typeDefaults = getTypeDefaults(type, user);
  return {
    ...typeDefaults,
    ...getClassAgeRange(typeDefaults.classLevel),
    type,
    sport: user.sports[0],
    title: '',
    description: '',
    endAt: addToLocal(typeDefaults.startAt, DEFAULT_DURATION_MINUTES, 'minute'),
    level: null,
    pitchStyle: null,
    feeNote: '',
    requiresApproval: false,
    repeatWeeks: null,
    childId: getInitialChildId(user),
    scope: 'date',
  };
}

export function getEditValues(event: SportEvent): EventFormValues {
  return {
    type: event.type,
    sport: event.sport,
    title: event.title,
    description: event.description,
    startAt: event.startLocal,
    endAt: event.endLocal,
    place: {
      name: event.placeName,
      address: event.address,
      lat: event.lat,
      lng: event.lng,
    },
    ageMin: event.ageMin,
    ageMax: event.ageMax,
    classLevel: event.classLevel,
    level: event.level,
    pitchStyle: event.pitchStyle,
    capacity: String(event.capacity ?? ''),
    position: findPosition(event.position),
    feeNote: event.feeNote ?? '',
    requiresApproval: event.requiresApproval,
    repeatWeeks: null,
    childId: null,
    scope: 'date',
  };
}

/** A copy of an event that has started moves to tomorrow at the same time. A copy of a series covers its remaining dates. */
export function getDuplicateValues(
  event: SportEvent,
  user: OwnUser,
): EventFormValues {
  const remainingDateCount = event.series
    ? event.series.dateCount - event.series.index
    : 1;
  const values = {
    ...getEditValues(event),
    childId: getInitialChildId(user),
    repeatWeeks: remainingDateCount > 1 ? remainingDateCount : null,
  };
  if (new Date(event.startAt) > new Date()) {
    return values;
  }
  const [, startTime] = event.startLocal.split('T');
  return changeStart(
    values,
    addToLocal(`${getToday()}T${startTime}`, 1, 'day'),
  );
}

/** Moves the end along with the start, keeping the duration. */
export function changeStart(
  values: EventFormValues,
  startAt: string,
): EventFormValues {
  const durationMinutes = getMinutesBetween(values.startAt, values.endAt);
  return {
    ...values,
    startAt,
    endAt: addToLocal(
      startAt,
      durationMinutes > 0 ? durationMinutes : DEFAULT_DURATION_MINUTES,
      'minute',
    ),
  };
}

/** Prefills the ages, unless they differ from those of the previous class. */
export function changeClassLevel(
  values: EventFormValues,
  classLevel: EventFormValues['classLevel'],
): EventFormValues {
  const previousRange = getClassAgeRange(values.classLevel);
  const areAgesUntouched =
    values.ageMin === previousRange.ageMin &&
    values.ageMax === previousRange.ageMax;
  return {
    ...values,
    classLevel,
    ...(areAgesUntouched && getClassAgeRange(classLevel)),
  };
}

/** Applies the defaults of `type` to the fields that still hold those of the previous type. */
export function changeType(
  values: EventFormValues,
  type: EventType,
  user: OwnUser,
): EventFormValues {
  const previousDefaults = getTypeDefaults(values.type, user);
  const defaults = getTypeDefaults(type, user);
  const classLevel =
    values.classLevel === previousDefaults.classLevel
      ? defaults.classLevel
      : values.classLevel;
  // The home point of an availability post must never carry over to a type whose place is published as given.
  const keepsPlace =
    (values.type === 'sub_available') === (type === 'sub_available');
  const areTimesUntouched =
    values.startAt === previousDefaults.startAt &&
    getMinutesBetween(values.startAt, values.endAt) ===
      DEFAULT_DURATION_MINUTES;
  return {
    ...changeClassLevel(
      areTimesUntouched ? changeStart(values, defaults.startAt) : values,
      classLevel,
    ),
    type,
    capacity:
      values.capacity === previousDefaults.capacity
        ? defaults.capacity
        : values.capacity,
    position:
      values.position === previousDefaults.position
        ? defaults.position
        : values.position,
    place: keepsPlace ? values.place : defaults.place,
  };
}

/** The title that a sub or roster post gets when the field is left empty. */
export function getSuggestedTitle({
  type,
  position,
  classLevel,
}: EventFormValues): string {
  if (!hasPosition(type)) {
    return '';
  }
  const player = position
    ? t(`events.form.playerByPosition.${position}`)
    : t('labels.role.player');
  return joinDetails([
    isSeekingPlayer(type)
      ? t('events.form.neededTitle', { player })
      : t('events.form.availableTitle', { player }),
    classLevel !== 'Open' && t(`labels.classLevel.${classLevel}`),
  ]);
}
