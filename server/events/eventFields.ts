import { getAge, MAX_AGE, MAX_MINOR_AGE, MIN_AGE } from '@contract/age';
import type { EventInput } from '@contract/eventRequests';
import type { AgeRange } from '@contract/eventRules';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { findNearestTown } from '../places/nearestTown';
import { findTimeZone } from '../places/timeZones';
import { flagPublicText } from '../safety/wordFilter';
import type { EventRow } from './tables';

/** The columns that a host sets, apart from the times. */
export type EventFields = Pick<
  EventRow,
  | Exclude<keyof EventInput, 'startAt' | 'endAt' | 'repeatWeeks' | 'childId'>
  | 'timeZone'
>;

type Venue = Pick<EventRow, 'placeName' | 'address' | 'lat' | 'lng'>;

/** An availability post shows a town's center, because its point may be a home. */
async function resolveVenue(
  transaction: Transaction,
  input: EventInput,
): Promise<Venue> {
  if (input.type === 'sub_available') {
    const { name, lat, lng } = await findNearestTown(transaction, input);
    return { placeName: name, address: null, lat, lng };
  }
  const { placeName, address = null, lat, lng } = input;
  return { placeName, address, lat, lng };
}

function resolveAgeRange(
  input: EventInput,
  posterBirthYear: number | null,
  now: Date,
): AgeRange {
  if (input.type === 'sub_available' && posterBirthYear !== null) {
    const age = Math.min(
      MAX_AGE,
      Math.max(MIN_AGE, getAge(posterBirthYear, now)),
    );
    return { ageMin: age, ageMax: age };
  }
  // Only the availability post of an adult without a birth year can lack ages.
  const ageMax = input.ageMax ?? MAX_AGE;
  return {
    ageMin: input.ageMin ?? Math.min(MAX_MINOR_AGE + 1, ageMax),
    ageMax,
  };
}

export async function resolveEventFields(
  transaction: Transaction,
  input: EventInput,
  posterBirthYear: number | null,
  now: Date,
): Promise<EventFields> {
  const venue = await resolveVenue(transaction, input);
  return {
    ...venue,
    ...resolveAgeRange(input, posterBirthYear, now),
    timeZone: findTimeZone(venue),
    type: input.type,
    sport: input.sport,
    title: input.title,
    description: input.description ?? '',
    classLevel: input.classLevel ?? 'Open',
    level: input.level ?? null,
    pitchStyle: input.pitchStyle ?? null,
    capacity: input.capacity ?? null,
    position: input.position ?? null,
    feeNote: input.feeNote ?? null,
    requiresApproval: input.requiresApproval ?? false,
  };
}

export async function flagEventText(
  transaction: Transaction,
  context: Context,
  event: EventFields & Pick<EventRow, 'id' | 'hostId'>,
): Promise<void> {
  await flagPublicText(transaction, context, {
    targetKind: 'event',
    targetId: event.id,
    authorId: event.hostId,
    texts: [
      event.title,
      event.description,
      event.placeName,
      event.address,
      event.feeNote,
    ],
  });
}
