export const MIN_AGE = 5;
export const MAX_AGE = 99;

/** Both safety thresholds assume that this year's birthday has not been reached. */
export const MAX_MINOR_AGE = 18;
export const MAX_CHILD_AGE = 13;

export type AgeGroup = 'child' | 'teen' | 'adult';

export function getAge(birthYear: number, now: Date): number {
  return now.getUTCFullYear() - birthYear;
}

export function getBirthYear(age: number, now: Date): number {
  return now.getUTCFullYear() - age;
}

/** A profile without `birthYear` has an adult role. */
export function getAgeGroup(birthYear: number | null, now: Date): AgeGroup {
  if (birthYear === null || getAge(birthYear, now) > MAX_MINOR_AGE) {
    return 'adult';
  }
  return getAge(birthYear, now) > MAX_CHILD_AGE ? 'teen' : 'child';
}

export function isMinor(birthYear: number | null, now: Date): boolean {
  return getAgeGroup(birthYear, now) !== 'adult';
}

export function isChild(birthYear: number | null, now: Date): boolean {
  return getAgeGroup(birthYear, now) === 'child';
}
