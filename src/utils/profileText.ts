import type { TFunction } from 'i18next';

import { formatGpa, formatHeight, joinDetails } from '@contract/formatting';
import type { Person, Profile } from '@contract/people';

function describeSports(t: TFunction, { sports }: Person): string {
  return sports.length > 1
    ? t('people.bothSports')
    : t(`labels.sport.${sports[0]}`);
}

/** "Player · Pitcher · 16U", with the sport in place of a missing position. */
export function describePerson(t: TFunction, person: Person): string {
  const { role, positions, classLevel } = person;
  return joinDetails([
    t(`labels.role.${role}`),
    role === 'player' && positions.length > 0
      ? t(`labels.position.${positions[0]}`)
      : describeSports(t, person),
    classLevel && t(`labels.classLevel.${classLevel}`),
  ]);
}

/** "Player · Softball · 16U · Plano, TX" */
export function describeProfile(t: TFunction, profile: Profile): string {
  return joinDetails([
    describePerson(t, { ...profile, positions: [] }),
    profile.homePlace,
  ]);
}

/** "Shortstop · Second base" */
export function describePositions(
  t: TFunction,
  { positions }: Profile,
): string {
  return joinDetails(
    positions.map(position => t(`labels.position.${position}`)),
  );
}

/** "Bats left · Throws right" */
export function describeSides(t: TFunction, { bats, throws }: Profile): string {
  return joinDetails([
    bats && t(`labels.battingSide.${bats}`),
    throws && t(`labels.throwingSide.${throws}`),
  ]);
}

/** "Fastpitch · Level A" */
export function describeCompetition(
  t: TFunction,
  { pitchStyle, level }: Profile,
): string {
  return joinDetails([
    pitchStyle && t(`labels.pitchStyle.${pitchStyle}`),
    level && t('people.facts.level', { level: t(`labels.level.${level}`) }),
  ]);
}

/** "5′ 7″ · 140 lb" */
export function describeBuild(
  t: TFunction,
  { heightInches, weightPounds }: Profile,
): string {
  return joinDetails([
    heightInches !== null && formatHeight(heightInches),
    weightPounds !== null && t('people.facts.weight', { pounds: weightPounds }),
  ]);
}

/** "Class of 2029 · Plano East · GPA 3.8" */
export function describeSchooling(
  t: TFunction,
  { graduationYear, school, gpa }: Profile,
): string {
  return joinDetails([
    graduationYear !== null &&
      t('people.facts.graduation', { year: graduationYear }),
    school,
    gpa !== null && t('people.facts.gpa', { gpa: formatGpa(gpa) }),
  ]);
}
