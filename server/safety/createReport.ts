import { basename } from 'node:path/posix';

import { MAX_REPORTS_PER_DAY, type NewReport } from '@contract/safety';
import { addDuration, DAY_MS } from '@contract/time';
import { getAccountHolderId, type Actor } from '../auth/actor';
import type { Context } from '../context';
import { acquireAdvisoryLock } from '../db/locks';
import { lockUsers } from '../events/locks';
import { ApiError } from '../http/errors';
import { fileReport } from './fileReport';
import { readSnapshot } from './snapshots';

/** Returns the key of a copy that outlives the original. The reports of one target share it. */
async function preserveFile(
  { mediaStore }: Context,
  targetId: string,
  key: string | null,
): Promise<string | null> {
  if (!key) {
    return null;
  }
  const copyKey = `reports/${targetId}/${basename(key)}`;
  if ((await mediaStore.getFileSize(copyKey)) === null) {
    await mediaStore.copyFile(key, copyKey);
  }
  return copyKey;
}

/** A repeat of the actor's open report returns that report. */
export async function createReport(
  context: Context,
  actor: Actor,
  request: NewReport,
): Promise<{ id: string }> {
  const snapshot = await readSnapshot(context, actor, request);
  const reporterId = getAccountHolderId(actor);
  const { targetId, reason, details } = request;
  return context.db.transaction().execute(async transaction => {
    await lockUsers(transaction, [reporterId, snapshot.authorId]);
    await acquireAdvisoryLock(transaction, `reports:${reporterId}`);
    const recentReports = await transaction
      .selectFrom('reports')
      .select(eb => [
        'id',
        eb
          .and({ targetId, reason, details, isResolved: false })
          .as('isRepeated'),
      ])
      .where('reporterId', '=', reporterId)
      .where('createdAt', '>', addDuration(context.clock.now(), -DAY_MS))
      .execute();
    const repeatedReport = recentReports.find(report => report.isRepeated);
    if (repeatedReport) {
      return { id: repeatedReport.id };
    }
    if (recentReports.length >= MAX_REPORTS_PER_DAY) {
      throw new ApiError(429, 'safety.errors.too_many_reports', {
        values: {
          limit: MAX_REPORTS_PER_DAY,
          contactEmail: context.config.contactEmail,
        },
      });
    }
    const id = await fileReport(transaction, context, {
      ...request,
      ...snapshot,
      source: 'user',
      reporterId,
      imageKey: await preserveFile(context, targetId, snapshot.imageKey),
      videoKey: await preserveFile(context, targetId, snapshot.videoKey),
    });
    return { id };
  });
}
