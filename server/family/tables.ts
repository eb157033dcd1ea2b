import type { Generated } from 'kysely';

import type { FamilyInvitation } from '@contract/family';

export interface FamilyInvitationsTable {
  id: Generated<string>;
  kind: FamilyInvitation['kind'];
  minorId: string;
  email: string;
  adultId: string | null;
  /** A closed row stays until it expires, because the daily limit counts it. */
  status: FamilyInvitation['status'] | 'closed';
  createdAt: Date;
}

export interface FamilyTables {
  guardianships: {
    minorId: string;
    guardianId: string;
    linkedAt: Date;
    /** Of the request that created a managed profile. */
    idempotencyKey: string | null;
  };
  familyInvitations: FamilyInvitationsTable;
}
