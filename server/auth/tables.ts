import type { Generated } from 'kysely';

import type { Language } from '@contract/enums';

export interface AuthTables {
  accounts: {
    id: Generated<string>;
    email: string;
    language: Language;
    createdAt: Date;
  };
  signInCodes: {
    id: Generated<string>;
    emailHash: string;
    ipHash: string;
    codeHash: string;
    attemptCount: Generated<number>;
    isUsed: Generated<boolean>;
    createdAt: Date;
  };
  sessions: {
    id: Generated<string>;
    tokenHash: string;
    accountId: string;
    userId: string | null;
    /** Set on a child's token, which ends with the parent's token on that device. */
    parentSessionId: string | null;
    pushToken: string | null;
    createdAt: Date;
    lastUsedAt: Date;
  };
  suspendedAddresses: { emailHash: string; createdAt: Date };
}
