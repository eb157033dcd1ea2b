import { REPORT_RETENTION_DAYS } from '@contract/safety';
import { addDuration, DAY_MS } from '@contract/time';
import { defineJob } from '../jobs/job';
import { enqueueMediaDeletion } from '../media/deletion';
import type { ContentSnapshot } from './tables';

function collectMediaKeys(
  reports: Pick<ContentSnapshot, 'imageKey' | 'videoKey'>[],
): Set<string> {
  return new Set(
    reports
      .flatMap(report => [report.imageKey, report.videoKey])
      .filter(key => key !== null),
  );
}

/** Deletes expired reports, and the copied files that no later report shares. */
export const sweepReportsJob = defineJob({
  name: 'sweep_reports',
  queue: 'default',
  schedule: '23 * * * *',
  run: ({ db, clock }) =>
    db.transaction().execute(async transaction => {
      const expiredReports = await transaction
        .deleteFrom('reports')
        .where(
          'createdAt',
          '<',
          addDuration(clock.now(), -REPORT_RETENTION_DAYS * DAY_MS),
        )
        .returning(['targetId', 'imageKey', 'videoKey'])
        .execute();
      const laterReports = await transaction
        .selectFrom('reports')
        .select(['imageKey', 'videoKey'])
        .where(eb =>
          eb(
            'targetId',
            '=',
            eb.fn.any(eb.val(expiredReports.map(report => report.targetId))),
          ),
        )
        .execute();
      const sharedKeys = collectMediaKeys(laterReports);
      await enqueueMediaDeletion(
        transaction,
        [...collectMediaKeys(expiredReports)].filter(
          key => !sharedKeys.has(key),
        ),
      );
    }),
});
