import { sql, type RawBuilder } from 'kysely';

import type { Page } from '@contract/common';
import type { Report, ReportQuery } from '@contract/safety';
import { selectHouseholdIds } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { buildPage, decodeCursor, timeSortKeySchema } from '../http/cursor';
import { signMediaUrl } from '../media/signedUrls';

/** A report about a moderator's own account is left to the other moderators. */
export function isReviewableBy(moderator: Actor): RawBuilder<boolean> {
  return sql<boolean>`coalesce(reports.author_id <> all(array${selectHouseholdIds(moderator.userId)}), true)`;
}

function selectActions(): RawBuilder<Report['actions']> {
  return sql<Report['actions']>`(
    select coalesce(json_agg(json_build_object(
      'action', taken.action, 'birthYear', taken.birth_year,
      'moderatorName', moderator.display_name, 'createdAt', taken.created_at) order by taken.id), '[]')
    from moderation_actions as taken left join users as moderator on moderator.id = taken.moderator_id
    where taken.report_id = reports.id)`;
}

/** Newest first. */
export async function listReports(
  context: Context,
  moderator: Actor,
  { status, cursor, limit }: ReportQuery,
): Promise<Page<Report>> {
  const sortKey = decodeCursor(cursor, timeSortKeySchema);
  const rows = await context.db
    .selectFrom('reports')
    .leftJoin('users as reporter', 'reporter.id', 'reports.reporterId')
    .leftJoin('users as author', 'author.id', 'reports.authorId')
    .selectAll('reports')
    .select([
      'reporter.displayName as reporterName',
      'author.birthYear',
      'author.suspendedAt',
      selectActions().as('actions'),
    ])
    .where('isResolved', '=', status === 'resolved')
    .where(isReviewableBy(moderator))
    .where(
      sortKey
        ? sql<boolean>`(reports.created_at, reports.id) < (${sql.join(sortKey)})`
        : sql.lit(true),
    )
    .orderBy('reports.createdAt', 'desc')
    .orderBy('reports.id', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(
    rows,
    limit,
    row => [row.createdAt.getTime(), row.id],
    (row): Report => ({
      id: row.id,
      targetKind: row.targetKind,
      targetId: row.targetId,
      source: row.source,
      reason: row.reason,
      details: row.details,
      reporterName: row.reporterName,
      snapshot: {
        authorName: row.authorName,
        text: row.text,
        imageUrl: row.imageKey && signMediaUrl(context, row.imageKey),
        videoUrl: row.videoKey && signMediaUrl(context, row.videoKey),
      },
      author: row.authorId
        ? {
            id: row.authorId,
            birthYear: row.birthYear,
            isSuspended: row.suspendedAt !== null,
          }
        : null,
      actions: row.actions.map(action => ({
        ...action,
        createdAt: new Date(action.createdAt).toISOString(),
      })),
      createdAt: row.createdAt.toISOString(),
    }),
  );
}
