import type { Generated } from 'kysely';

import type { NotificationKind } from '@contract/notifications';

/** `startAt` and `endAt` are ISO 8601 instants. */
export interface EventSchedule {
  startAt: string;
  endAt: string;
  timeZone: string;
  placeName: string;
  address?: string | null;
  lat?: number;
  lng?: number;
}

export interface NotificationDetails {
  /** `updated`: the event before the edit. */
  previous?: EventSchedule;
  /** `updated`: the event after the edit. */
  current?: EventSchedule;
  /** `announcement`: the host's words. */
  text?: string;
  /** `joined`: it awaits approval. `promoted`: the host approved it. `removed`: the host declined it. */
  isRequest?: boolean;
  /** Number of dates of a series that the action covered, if more than one. */
  dateCount?: number;
}

/** Locates a notification by its primary key. */
export interface NotificationKey {
  userId: string;
  id: string;
}

export type MailKind = NotificationKind | 'message';

export interface NotificationsTables {
  notifications: {
    id: Generated<string>;
    userId: string;
    /** Copied from the user. See `isSentTo`. */
    inboxCell: number;
    kind: NotificationKind;
    targetId: string;
    actorId: string | null;
    /** Set on a guardian's copy of a linked minor's notification. */
    minorId: string | null;
    /** Shown once the event is deleted. */
    eventTitle: string | null;
    details: NotificationDetails | null;
    /** Set for a row that was read by itself. See `IS_READ`. */
    isRead: Generated<boolean>;
    createdAt: Date;
  };
  /** Marks a user's rows as read up to and including `throughId`, without rewriting thousands of them. */
  notificationReadMarks: {
    userId: string;
    throughId: string;
  };
  /** Enforces the daily cap, and stops a retried job from sending twice. */
  notificationMails: {
    userId: string;
    mailKey: string;
    kind: MailKind;
    isSent: Generated<boolean>;
    createdAt: Date;
  };
}
