import * as v from 'valibot';

import { getAge, isChild, MAX_MINOR_AGE, MIN_AGE } from '@contract/age';
import {
  SPORTS,
  type ClassLevel,
  type Role,
  type Sport,
} from '@contract/enums';
import { DEFAULT_RADIUS_KM } from '@contract/geo';
import type { Place } from '@contract/places';
import { displayNameSchema, onboardingSchema } from '@contract/users';

export type SportChoice = Sport | 'both';

interface PlayerValues {
  displayName: string;
  sports: SportChoice | null;
  birthYear: string;
  classLevel: ClassLevel | null;
}

/** For a parent, `parentName` is theirs and the player fields are their child's. */
export interface OnboardingValues extends PlayerValues {
  role: Role;
  parentName: string;
  home: Place | null;
  alertRadiusKm: number;
}

export const INITIAL_PLAYER_VALUES: PlayerValues = {
  displayName: '',
  sports: null,
  birthYear: '',
  classLevel: null,
};

export const INITIAL_ONBOARDING_VALUES: OnboardingValues = {
  ...INITIAL_PLAYER_VALUES,
  role: 'player',
  parentName: '',
  home: null,
  alertRadiusKm: DEFAULT_RADIUS_KM,
};

function isManageableBirthYear(birthYear: number): boolean {
  const age = getAge(birthYear, new Date());
  return age >= MIN_AGE && age <= MAX_MINOR_AGE;
}

/** With `parentName`, the other fields describe a child whose profile that parent runs. */
export const onboardingFormSchema = v.pipe(
  v.intersect([
    onboardingSchema,
    v.object({ parentName: v.optional(displayNameSchema) }),
  ]),
  // Checked here because the parent's profile is created before the server sees the child.
  v.forward(
    v.check(
      ({ parentName, birthYear }) =>
        !parentName || !birthYear || isManageableBirthYear(birthYear),
      'validation.family.childBirthYear',
    ),
    ['birthYear'],
  ),
);
export type OnboardingSubmission = v.InferOutput<typeof onboardingFormSchema>;

export function hasChildBirthYear({
  role,
  birthYear,
}: OnboardingValues): boolean {
  return role === 'player' && isChild(Number(birthYear), new Date());
}

/** A parent may leave the player fields empty. */
export function hasChildDetails({
  displayName,
  birthYear,
}: PlayerValues): boolean {
  return displayName.trim() !== '' || birthYear.trim() !== '';
}

export function toPlayerInput({
  displayName,
  sports,
  birthYear,
  classLevel,
}: PlayerValues): object {
  return {
    displayName,
    sports: sports && (sports === 'both' ? SPORTS : [sports]),
    birthYear: birthYear.trim() ? Number(birthYear) : null,
    classLevel,
  };
}

export function toOnboardingInput(values: OnboardingValues): object {
  const { role, parentName, home, alertRadiusKm } = values;
  const profile = {
    ...toPlayerInput(values),
    role,
    homeLat: home?.lat,
    homeLng: home?.lng,
    alertRadiusKm,
  };
  if (hasChildBirthYear(values)) {
    return { ...profile, parentName };
  }
  if (role !== 'parent') {
    return role === 'player' ? profile : { ...profile, birthYear: null };
  }
  return hasChildDetails(values)
    ? { ...profile, role: 'player', parentName }
    : {
        ...profile,
        displayName: parentName,
        birthYear: null,
        classLevel: null,
      };
}
