import type { Database } from '../db/database';

/** The account's own profile and those that it runs. Empty before onboarding. */
export async function listAccountProfileIds(
  db: Database,
  accountId: string,
): Promise<string[]> {
  const ownProfile = db
    .selectFrom('users')
    .select('id')
    .where('accountId', '=', accountId);
  const managedProfiles = db
    .selectFrom('users')
    .select('id')
    .where('managerId', '=', ownProfile);
  const profiles = await ownProfile.unionAll(managedProfiles).execute();
  return profiles.map(profile => profile.id);
}
