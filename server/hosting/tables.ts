import type { Generated } from 'kysely';

export interface HostingTables {
  invitations: {
    eventId: string;
    inviteeId: string;
    /** The invitee declined or left. An active attendance overrides it. */
    isDeclined: Generated<boolean>;
    createdAt: Date;
  };
  announcements: {
    id: Generated<string>;
    eventId: string;
    text: string;
    createdAt: Date;
  };
}
