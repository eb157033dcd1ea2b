import type { TFunction } from 'i18next';

import { MAX_AGE, MIN_AGE } from '@contract/age';
import {
  CLASS_LEVELS,
  COMPETITION_LEVELS,
  COMPETITION_LEVELS_BY_SPORT,
  EVENT_TYPES,
  PITCH_STYLES,
  POSITIONS,
  ROLES,
  SPORTS,
  type ClassLevel,
  type CompetitionLevel,
  type EventType,
  type PitchStyle,
  type Position,
  type Role,
  type Sport,
} from '@contract/enums';
import type { IconName } from '@/assets/svg';
import type { Option, OptionValue } from '@/type/option';
import { formatRadius } from '@/utils/format';
import {
  BATTING_SIDES,
  THROWING_SIDES,
  type BattingSide,
  type ThrowingSide,
} from '@contract/users';

export const EVENT_TYPE_ICONS: Record<EventType, IconName> = {
  tryout: 'clipboard-list',
  sub_needed: 'megaphone',
  sub_available: 'hand',
  camp: 'tent',
  scrimmage: 'bats',
  class: 'graduation-cap',
  roster_opening: 'shirt',
};

export const RADIUS_OPTIONS: Option<number>[] = [
  5, 10, 25, 40, 60, 100, 150, 200,
].map(value => ({ value, label: formatRadius(value) }));

export const AGE_OPTIONS: Option<number>[] = Array.from(
  { length: MAX_AGE - MIN_AGE + 1 },
  (_, index) => ({ value: MIN_AGE + index, label: String(MIN_AGE + index) }),
);

/** Prepends the option that clears a filter or an optional field. */
export function addEmptyOption<Value extends OptionValue>(
  label: string,
  options: readonly Option<Value>[],
): Option<Value | null>[] {
  return [{ value: null, label }, ...options];
}

export function getSportOptions(t: TFunction): Option<Sport>[] {
  return SPORTS.map(value => ({ value, label: t(`labels.sport.${value}`) }));
}

export function getEventTypeOptions(
  t: TFunction,
  types: readonly EventType[] = EVENT_TYPES,
): Option<EventType>[] {
  return types.map(value => ({
    value,
    label: t(`labels.eventType.${value}`),
    icon: EVENT_TYPE_ICONS[value],
  }));
}

export function getClassLevelOptions(t: TFunction): Option<ClassLevel>[] {
  return CLASS_LEVELS.map(value => ({
    value,
    label: t(`labels.classLevel.${value}`),
  }));
}

export function getPositionOptions(t: TFunction): Option<Position>[] {
  return POSITIONS.map(value => ({
    value,
    label: t(`labels.position.${value}`),
  }));
}

/** The levels of `sport`, or of both sports when it is null. */
export function getLevelOptions(
  t: TFunction,
  sport: Sport | null,
): Option<CompetitionLevel>[] {
  const levels = sport
    ? COMPETITION_LEVELS_BY_SPORT[sport]
    : COMPETITION_LEVELS;
  return levels.map(value => ({ value, label: t(`labels.level.${value}`) }));
}

export function getPitchStyleOptions(t: TFunction): Option<PitchStyle>[] {
  return PITCH_STYLES.map(value => ({
    value,
    label: t(`labels.pitchStyle.${value}`),
  }));
}

export function getRoleOptions(t: TFunction): Option<Role>[] {
  return ROLES.map(value => ({ value, label: t(`labels.role.${value}`) }));
}

export function getBattingSideOptions(t: TFunction): Option<BattingSide>[] {
  return BATTING_SIDES.map(value => ({
    value,
    label: t(`labels.battingSide.${value}`),
  }));
}

export function getThrowingSideOptions(t: TFunction): Option<ThrowingSide>[] {
  return THROWING_SIDES.map(value => ({
    value,
    label: t(`labels.throwingSide.${value}`),
  }));
}
