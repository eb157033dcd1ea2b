import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';

import { addDuration, DAY_MS } from '@contract/time';
import type { Context } from '../context';
import { precompileQuery, type BindParameter } from '../db/precompiledQuery';

export const SESSION_IDLE_TIMEOUT_MS = 365 * DAY_MS;

const selectSessions = precompileQuery(
  (db, bind: BindParameter<{ tokenHashes: string[]; usedAfter: Date }>) =>
    db
      .selectFrom('sessions')
      .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
      .leftJoin('users', 'users.id', 'sessions.userId')
      .select([
        'sessions.tokenHash',
        'sessions.id as sessionId',
        'sessions.accountId',
        'sessions.userId',
        'sessions.lastUsedAt',
        'accounts.email',
        'users.role',
        'users.birthYear',
        'users.managerId',
      ])
      // The subquery hides the array's length, so that PostgreSQL keeps one plan.
      .where(
        sql<boolean>`sessions.token_hash = any(array(select unnest(${bind('tokenHashes')}::text[])))`,
      )
      .where('sessions.lastUsedAt', '>', bind('usedAfter')),
);

type SessionRow = Awaited<ReturnType<typeof selectSessions>>[number];

interface Batch {
  tokenHashes: string[];
  rows: Promise<SessionRow[]>;
}

const openBatchesByContext = new WeakMap<Context, Batch>();

/** The batch closes before its query is sent, so no caller gets a row that was read before its call. */
async function runBatch(
  context: Context,
  tokenHashes: string[],
): Promise<SessionRow[]> {
  await setImmediate();
  openBatchesByContext.delete(context);
  return selectSessions(context.preparedDb, {
    tokenHashes,
    usedAfter: addDuration(context.clock.now(), -SESSION_IDLE_TIMEOUT_MS),
  });
}

function openBatch(context: Context): Batch {
  const tokenHashes: string[] = [];
  const batch = { tokenHashes, rows: runBatch(context, tokenHashes) };
  openBatchesByContext.set(context, batch);
  return batch;
}

/** The calls of one event loop iteration share a query. */
export async function findSessionRow(
  context: Context,
  tokenHash: string,
): Promise<SessionRow | undefined> {
  const batch = openBatchesByContext.get(context) ?? openBatch(context);
  batch.tokenHashes.push(tokenHash);
  return (await batch.rows).find(row => row.tokenHash === tokenHash);
}
