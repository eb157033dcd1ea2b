import type { SignOutRequest } from '@contract/auth';
import type { Language } from '@contract/enums';
import { addDuration, DAY_MS } from '@contract/time';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { revokeCalendarFeed } from '../sharing/calendar/feeds';
import type { Session } from './actor';
import { generateToken, hashToken } from './secrets';
import { findSessionRow } from './sessionLookup';

interface NewSession {
  accountId: string;
  userId: string | null;
  parentSessionId?: string;
}

/** Returns the token. Only its hash is stored. */
export async function createSession(
  db: Database,
  context: Context,
  session: NewSession,
): Promise<string> {
  const token = generateToken();
  const now = context.clock.now();
  await db
    .insertInto('sessions')
    .values({
      ...session,
      tokenHash: hashToken(token),
      createdAt: now,
      lastUsedAt: now,
    })
    .execute();
  return token;
}

/** The result is an `Actor` once the account has a profile: see `hasProfile`. */
export async function findSession(
  context: Context,
  token: string,
  language: Language,
): Promise<Session | undefined> {
  const row = await findSessionRow(context, hashToken(token));
  if (!row) {
    return undefined;
  }
  const { tokenHash, lastUsedAt, ...session } = row;
  const now = context.clock.now();
  if (lastUsedAt < addDuration(now, -DAY_MS)) {
    await context.db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  const isModerator =
    session.managerId === null &&
    context.config.moderatorEmails.includes(session.email);
  return { ...session, isModerator, language };
}

/** Deleting a session also deletes its children's sessions and its push token, and closes its sockets. */
export async function endSession(
  context: Context,
  session: Session,
  { allDevices }: SignOutRequest,
): Promise<void> {
  if (!allDevices) {
    await context.db
      .deleteFrom('sessions')
      .where('id', '=', session.sessionId)
      .execute();
    return;
  }
  // A lost device's calendar app would otherwise keep reading the family's schedule.
  await revokeCalendarFeed(context, session);
  await context.db
    .deleteFrom('sessions')
    .where('accountId', '=', session.accountId)
    .execute();
}
