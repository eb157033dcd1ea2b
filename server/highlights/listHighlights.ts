import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';

import type { Page, PageQuery } from '@contract/common';
import type { Highlight, HighlightQuery } from '@contract/highlights';
import { canListUser, canViewProfile, requireProfileAccess } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Tables } from '../db/tables';
import { buildPage, decodeCursor, timeSortKeySchema } from '../http/cursor';
import { createNotFoundError } from '../http/errors';
import { signMediaUrl } from '../media/signedUrls';
import {
  selectUserSummary,
  toUserSummary,
  type UserSummaryRow,
} from '../users/summary';
import type { HighlightsTable } from './tables';

type HighlightRow = Selectable<HighlightsTable> & { owner: UserSummaryRow };
type HighlightSelect = SelectQueryBuilder<
  Tables,
  'highlights' | 'users',
  HighlightRow
>;

function selectHighlights(context: Context): HighlightSelect {
  return context.db
    .selectFrom('highlights')
    .innerJoin('users', 'users.id', 'highlights.ownerId')
    .selectAll('highlights')
    .select(selectUserSummary('highlights.ownerId').as('owner'));
}

function toHighlight(
  context: Context,
  { owner, videoKey, thumbKey, createdAt, ...fields }: HighlightRow,
): Highlight {
  return {
    ...fields,
    owner: toUserSummary(context, owner),
    videoUrl: signMediaUrl(context, videoKey),
    thumbUrl: signMediaUrl(context, thumbKey),
    createdAt: createdAt.toISOString(),
  };
}

async function fetchPage(
  context: Context,
  select: HighlightSelect,
  { cursor, limit }: PageQuery,
): Promise<Page<Highlight>> {
  const sortKey = decodeCursor(cursor, timeSortKeySchema);
  const remainingRows = sortKey
    ? select.where(
        sql<boolean>`(highlights.created_at, highlights.id) < (${sql.join(sortKey)})`,
      )
    : select;
  const rows = await remainingRows
    .orderBy('highlights.createdAt', 'desc')
    .orderBy('highlights.id', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(
    rows,
    limit,
    row => [row.createdAt.getTime(), row.id],
    row => toHighlight(context, row),
  );
}

export async function getHighlight(
  context: Context,
  actor: Actor,
  highlightId: string,
): Promise<Highlight> {
  const row = await selectHighlights(context)
    .where('highlights.id', '=', highlightId)
    .where(canViewProfile(actor, 'users', context.clock.now()))
    .executeTakeFirstOrThrow(createNotFoundError);
  return toHighlight(context, row);
}

export async function listHighlights(
  context: Context,
  actor: Actor,
  { ownerId = actor.userId, ...pageQuery }: HighlightQuery,
): Promise<Page<Highlight>> {
  await requireProfileAccess(context, actor, ownerId);
  const select = selectHighlights(context).where(
    'highlights.ownerId',
    '=',
    ownerId,
  );
  return fetchPage(context, select, pageQuery);
}

export function listFollowingHighlights(
  context: Context,
  actor: Actor,
  pageQuery: PageQuery,
): Promise<Page<Highlight>> {
  const followeeIds = context.db
    .selectFrom('follows')
    .select('followeeId')
    .where('followerId', '=', actor.userId);
  const select = selectHighlights(context)
    .where('highlights.ownerId', 'in', followeeIds)
    .where(canListUser(actor, 'users', context.clock.now()));
  return fetchPage(context, select, pageQuery);
}
