import type { Report } from '@contract/safety';
import { MODERATOR_EMAIL } from '../../../dev/server/devConfig';
import { requireSuccess } from './apiClient';
import type { TestServer } from './testServer';
import { createUser, type TestUser } from './users';

/** A server has one moderator address, so call this once for each database. */
export function createModerator(server: TestServer) {
  return createUser(server, {
    email: MODERATOR_EMAIL,
    displayName: 'Morgan Ellis',
  });
}

/** Returns the id of the report. */
export async function createReport(
  reporter: TestUser,
  targetKind: string,
  target: { id: string },
  reason = 'inappropriate',
) {
  const { id } = await requireSuccess(
    reporter.post('/reports', { targetKind, targetId: target.id, reason }),
  );
  return id as string;
}

export async function listReportsOf(
  moderator: TestUser,
  target: { id: string },
  status = 'open',
) {
  const { items } = await requireSuccess(
    moderator.get(`/reports?status=${status}&limit=100`),
  );
  return (items as Report[]).filter(report => report.targetId === target.id);
}
