import type { Server } from '../../server/app';
import { createDemoUsers, deleteDemoAccounts } from './accounts';
import { seedChat } from './chat';
import { seedEvents } from './events';
import { seedHighlights } from './highlights';
import { seedPeople } from './people';
import { seedSafety } from './safety';

const SEED_FUNCTIONS = [
  seedPeople,
  seedEvents,
  seedHighlights,
  seedChat,
  seedSafety,
];

/** Created last, so its absence means that the load never finished. */
const MARKER_TABLE = 'dev.demo_loaded';

export async function loadDemoData(server: Server): Promise<void> {
  const { context } = server;
  const { rows } = await context.pool.query(
    'select to_regclass($1) as marker',
    [MARKER_TABLE],
  );
  if (rows[0].marker) {
    return;
  }
  console.log('Loading demo data…');
  await deleteDemoAccounts(server);
  const users = await createDemoUsers(server);
  for (const seedDomain of SEED_FUNCTIONS) {
    await seedDomain({ context, users });
  }
  await context.pool.query(`create table ${MARKER_TABLE} ()`);
}
