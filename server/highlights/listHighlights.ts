import {
  sql,
  type Expression,
  type Selectable,
  type SelectQueryBuilder,
} from 'kysely';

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

/** `isVisible` is a condition on the owner's row of `users`. It is tested after the sort, until the page is full. */
async function fetchPage(
  context: Context,
  ownerIds: Expression<unknown> | string[],
  isVisible: Expression<boolean>,
  { cursor, limit }: PageQuery,
): Promise<Page<Highlight>> {
  const sortKey = decodeCursor(cursor, timeSortKeySchema);
  const isAfterCursor = sortKey
    ? sql`(created_at, id) < (${sql.join(sortKey)})`
    : sql`true`;
  const sortedKeys = sql<{ createdAt: Date; id: string }>`(
    select created_at, id from highlights
    where owner_id = any(${ownerIds}) and ${isAfterCursor}
    order by created_at desc, id desc)`;
  const rows = await selectHighlights(context)
    .innerJoin(sortedKeys.as('sorted'), 'sorted.id', 'highlights.id')
    .where(isVisible)
    .orderBy('sorted.createdAt', 'desc')
    .orderBy('sorted.id', 'desc')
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
  return fetchPage(context, [ownerId], sql.lit(true), pageQuery);
}

export function listFollowingHighlights(
  context: Context,
  actor: Actor,
  pageQuery: PageQuery,
): Promise<Page<Highlight>> {
  return fetchPage(
    context,
    sql`array(select followee_id from follows where follower_id = ${actor.userId})`,
    canListUser(actor, 'users', context.clock.now()),
    pageQuery,
  );
}
