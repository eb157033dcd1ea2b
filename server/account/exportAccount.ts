import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { signMediaUrl } from '../media/signedUrls';
import { buildExportQueries } from './exportQueries';
import { listAccountProfileIds } from './profiles';

const URL_FIELDS_BY_MEDIA_COLUMN: Record<string, string> = {
  avatarKey: 'avatarUrl',
  videoKey: 'videoUrl',
  thumbKey: 'thumbUrl',
};

function replaceMediaKeysWithUrls(context: Context, row: object): object {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => {
      const urlField = URL_FIELDS_BY_MEDIA_COLUMN[column];
      return urlField
        ? [urlField, value && signMediaUrl(context, value)]
        : [column, value];
    }),
  );
}

/** Everything stored about the account and the profiles that it runs, as one array of rows for each table. */
export async function exportAccount(
  context: Context,
  actor: Actor,
): Promise<Record<string, unknown>> {
  const now = context.clock.now();
  const userIds = await listAccountProfileIds(context.db, actor.accountId);
  const queries = buildExportQueries(context.db, actor, userIds, now);
  const document: Record<string, unknown> = { exportedAt: now };
  for (const [table, query] of Object.entries(queries)) {
    const rows = await query.execute();
    document[table] = rows.map(row => replaceMediaKeysWithUrls(context, row));
  }
  return document;
}
