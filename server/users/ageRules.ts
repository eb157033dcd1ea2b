import {
  getAgeGroup,
  getBirthYear,
  isMinor,
  MAX_AGE,
  MIN_AGE,
} from '@contract/age';
import type { Context } from '../context';
import { ApiError } from '../http/errors';
import type { UsersTable } from './tables';

export function assertValidAgeAndRole(
  {
    role,
    birthYear,
    managerId,
  }: Pick<UsersTable, 'role' | 'birthYear' | 'managerId'>,
  now: Date,
): void {
  if (role === 'player' && birthYear === null) {
    throw new ApiError(400, 'users.errors.birth_year_required', {
      field: 'birthYear',
    });
  }
  const min = getBirthYear(MAX_AGE, now);
  const max = getBirthYear(MIN_AGE, now);
  if (birthYear !== null && (birthYear < min || birthYear > max)) {
    throw new ApiError(400, 'users.errors.birth_year_out_of_range', {
      field: 'birthYear',
      values: { min, max },
    });
  }
  // A teen in any other role keeps a minor's protections, which follow `birthYear` alone.
  const isMinorParent = role === 'parent' && isMinor(birthYear, now);
  if (isMinorParent || (managerId !== null && role !== 'player')) {
    throw new ApiError(403, 'users.errors.adults_only', { field: 'role' });
  }
}

/** Only a moderator may move a profile between child, teen and adult. */
export function assertSameAgeGroup(
  context: Context,
  currentBirthYear: number | null,
  newBirthYear: number | null,
): void {
  const now = context.clock.now();
  if (getAgeGroup(currentBirthYear, now) !== getAgeGroup(newBirthYear, now)) {
    throw new ApiError(403, 'users.errors.birth_year_locked', {
      field: 'birthYear',
      values: { contactEmail: context.config.contactEmail },
    });
  }
}
