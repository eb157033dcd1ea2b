import {
  MEASUREMENT_KINDS,
  measurementInputSchema,
  measurementPatchSchema,
  measurementSchema,
  type Measurement,
  type MeasurementInput,
} from '@contract/resume';
import type { Database } from '../db/database';
import { ApiError } from '../http/errors';
import { parseInput } from '../http/parseInput';
import { resolveInstant } from '../places/timeZones';
import type { Section } from './section';

/** A date starts here first, so "today" is accepted wherever the user has traveled. */
const EARLIEST_TIME_ZONE = 'Etc/GMT-14';

function assertNotFutureDate(measuredOn: string, now: Date): void {
  if (
    resolveInstant(`${measuredOn}T00:00`, EARLIEST_TIME_ZONE, 'measuredOn') >
    now
  ) {
    throw new ApiError(400, 'resume.errors.future_measurement', {
      field: 'measuredOn',
    });
  }
}

/** Returns the latest measurement of each kind, in the order of `MEASUREMENT_KINDS`. */
export async function listLatestMeasurements(
  db: Database,
  ownerId: string,
): Promise<Measurement[]> {
  const measurements = await db
    .selectFrom('measurements')
    .selectAll()
    .distinctOn('kind')
    .where('ownerId', '=', ownerId)
    .orderBy('kind')
    .orderBy('measuredOn', 'desc')
    .orderBy('id')
    .execute();
  return MEASUREMENT_KINDS.flatMap(kind =>
    measurements.filter(measurement => measurement.kind === kind),
  );
}

export const measurementsSection: Section<MeasurementInput, Measurement> = {
  name: 'measurements',
  table: 'measurements',
  inputSchema: measurementInputSchema,
  patchSchema: measurementPatchSchema,
  itemSchema: measurementSchema,
  getPublicTexts: input => [input.measuredBy],

  listItems: (db, { ownerId }, { limit, offset }) =>
    db
      .selectFrom('measurements')
      .selectAll()
      .where('ownerId', '=', ownerId)
      .orderBy('measuredOn', 'desc')
      .orderBy('id')
      .limit(limit)
      .offset(offset)
      .execute(),

  insertItem({ transaction, ownerId, now }, input) {
    assertNotFutureDate(input.measuredOn, now);
    return transaction
      .insertInto('measurements')
      .values({ ...input, ownerId })
      .returningAll()
      .executeTakeFirstOrThrow();
  },

  async updateItem({ transaction, now }, id, patch) {
    const measurement = await transaction
      .updateTable('measurements')
      .set(patch)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    // The bounds of the value depend on the kind, so the whole row is checked.
    parseInput(measurementInputSchema, measurement);
    assertNotFutureDate(measurement.measuredOn, now);
    return measurement;
  },
};
