import type { TFunction } from 'i18next';

import { joinList } from '@/utils/format';
import { getAge, MAX_AGE, MIN_AGE } from '@contract/age';
import { EVENT_TYPES } from '@contract/enums';
import { formatDistance, formatRange } from '@contract/formatting';
import type { OwnUser } from '@contract/users';

/** The age that alerts match while no range is set. Null for roles other than player. */
export function getDefaultAlertAge({
  role,
  birthYear,
}: OwnUser): number | null {
  return role === 'player' && birthYear !== null
    ? getAge(birthYear, new Date())
    : null;
}

/** Null if events for any age match. */
export function getAlertAgeRange(
  user: OwnUser,
): { min: number; max: number } | null {
  if (user.alertAgeMin !== null || user.alertAgeMax !== null) {
    return {
      min: user.alertAgeMin ?? MIN_AGE,
      max: user.alertAgeMax ?? MAX_AGE,
    };
  }
  const age = getDefaultAlertAge(user);
  return age === null ? null : { min: age, max: age };
}

/** One sentence that states every alert criterion of `user`. */
export function describeAlertCriteria(t: TFunction, user: OwnUser): string {
  if (user.alertTypes.length === 0) {
    return user.role === 'parent'
      ? t('settings.alerts.summary.childrenOnly')
      : t('settings.alerts.summary.none');
  }
  const types = EVENT_TYPES.filter(type => user.alertTypes.includes(type));
  const ages = getAlertAgeRange(user);
  const clauses = [
    t('settings.alerts.summary.events', {
      types: joinList(
        types.map(type => t(`settings.alerts.summary.types.${type}`)),
      ),
      sports: joinList(
        user.sports.map(sport => t(`labels.sport.${sport}`).toLowerCase()),
      ),
      distance: formatDistance(user.alertRadiusKm, user.distanceUnit),
      place: user.homePlace,
    }),
    ages &&
      t('settings.alerts.summary.ages', {
        count: ages.max - ages.min + 1,
        range: formatRange(ages.min, ages.max),
      }),
    user.alertClass &&
      t('settings.alerts.summary.classLevel', {
        classLevel: t(`labels.classLevel.${user.alertClass}`),
      }),
  ];
  return t('settings.alerts.summary.sentence', {
    criteria: clauses.filter(Boolean).join(', '),
  });
}
