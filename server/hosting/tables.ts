import type { Generated } from 'kysely';

export interface HostingTables {
  invitations: { eventId: string; inviteeId: string; createdAt: Date };
  announcements: {
    id: Generated<string>;
    eventId: string;
    text: string;
    createdAt: Date;
  };
}
