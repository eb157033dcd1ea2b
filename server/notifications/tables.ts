import type { Generated } from 'kysely';

import type { NotificationKind } from '@contract/notifications';

/** `startAt` and `endAt` are ISO 8601 instants. */
export interface EventSchedule {
  startAt: string;
  endAt: string;
  timeZone: string;
  placeName: string;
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

/** Each list has its own opt-out and daily cap. */
export type MailList = 'urgent' | 'nearby';

export interface NotificationsTables {
  notifications: {
    id: Generated<string>;
    userId: string;
    kind: NotificationKind;
    targetId: string;
    actorId: string | null;
    /** Set on a guardian's copy of a linked minor's notification. */
    minorId: string | null;
    /** Shown once the event is gone. */
    eventTitle: string | null;
    details: NotificationDetails | null;
    isRead: Generated<boolean>;
    createdAt: Date;
  };
  sentMails: { userId: string; mailKey: string; list: MailList; sentAt: Date };
}
