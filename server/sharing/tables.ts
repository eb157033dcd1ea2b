import type { Generated } from 'kysely';

export interface ResumeLinksTable {
  ownerId: string;
  /** Not hashed, because the owner copies the link again later. */
  token: string;
  showSchool: Generated<boolean>;
  showSchedule: Generated<boolean>;
  showContact: Generated<boolean>;
  /** The guardian who allowed hours and places. It counts only while they are linked. */
  approvingGuardianId: string | null;
  viewCount: Generated<number>;
  createdAt: Date;
}

export interface SharingTables {
  resumeLinks: ResumeLinksTable;
  calendarFeeds: { accountId: string; token: string; createdAt: Date };
}
