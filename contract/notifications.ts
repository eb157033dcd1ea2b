import * as v from 'valibot';

import { idSchema, userSummarySchema } from './common';
import { EVENT_TYPES, type NotificationTopic } from './enums';
import { LIMITS } from './limits';

/** `targetId` is the event. */
const EVENT_NOTIFICATION_KINDS = [
  'nearby_event',
  'joined',
  'left',
  'cancelled',
  'updated',
  'removed',
  'promoted',
  'invited',
  'declined',
  'accepted',
  'announcement',
  'reminder',
] as const;

/** `targetId` is the minor. */
const FAMILY_NOTIFICATION_KINDS = [
  'family_request',
  'guardian_linked',
  'guardian_unlinked',
] as const;

/** `targetId` is the follower for `followed`, and the conversation for `message_request`. */
export const NOTIFICATION_KINDS = [
  ...EVENT_NOTIFICATION_KINDS,
  ...FAMILY_NOTIFICATION_KINDS,
  'followed',
  'message_request',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** The toggle that silences each kind. A kind without one is always delivered. */
export const TOPICS_BY_KIND: Record<
  NotificationKind,
  NotificationTopic | null
> = {
  nearby_event: 'nearby',
  joined: 'joins',
  left: 'joins',
  declined: 'joins',
  cancelled: 'changes',
  updated: 'changes',
  removed: 'changes',
  promoted: 'changes',
  accepted: 'changes',
  announcement: 'changes',
  invited: 'invitations',
  reminder: 'reminders',
  followed: 'followers',
  message_request: 'messages',
  family_request: null,
  guardian_linked: null,
  guardian_unlinked: null,
};

export const notificationIdSchema = v.pipe(v.string(), v.regex(/^\d{1,18}$/));

export const notificationSchema = v.object({
  id: notificationIdSchema,
  /** The profile that it is stored on: the reader, or a child whom the reader runs. */
  userId: idSchema,
  kind: v.picklist(NOTIFICATION_KINDS),
  targetId: idSchema,
  read: v.boolean(),
  createdAt: v.string(),
  /** Up to three lines of text, in the reader's language. */
  title: v.string(),
  body: v.string(),
  detail: v.nullable(v.string()),
  eventTitle: v.nullable(v.string()),
  eventType: v.nullable(v.picklist(EVENT_TYPES)),
  /** Who caused it, unless they are deleted or hidden from the reader. */
  actor: v.nullable(userSummarySchema),
  /** The minor whom it concerns, when a guardian reads it. */
  childName: v.nullable(v.string()),
  /** True if it is listed without a push or a banner. */
  silent: v.boolean(),
});
export type Notification = v.InferOutput<typeof notificationSchema>;

/** The server stops counting here. */
export const MAX_UNREAD_COUNT = 100;
export const unreadCountSchema = v.object({ count: v.number() });
export type UnreadCount = v.InferOutput<typeof unreadCountSchema>;

/** Names notifications by `ids`, or all of them up to and including `throughId`. */
export const markReadSchema = v.union([
  v.object({
    ids: v.pipe(v.array(notificationIdSchema), v.maxLength(LIMITS.pageSize)),
  }),
  v.object({ throughId: notificationIdSchema }),
]);
export type MarkReadRequest = v.InferOutput<typeof markReadSchema>;

export const pushDataSchema = v.object({
  /** The app shows each value once. */
  notificationId: v.string(),
  kind: v.picklist([...NOTIFICATION_KINDS, 'message']),
  targetId: idSchema,
  userId: idSchema,
  /** Comma-separated ids of the notifications that a tap marks read. */
  rowIds: v.string(),
});
export type PushData = v.InferOutput<typeof pushDataSchema>;

/** The text and target of a push. Open sockets receive it too, as `push.new`. */
export interface PushContent {
  title: string;
  body: string;
  /** A later push with the same key replaces an earlier one on the device. */
  collapseKey: string;
  data: PushData;
}

export function getCollapseKey(
  kind: PushData['kind'],
  targetId: string,
): string {
  return `${kind}:${targetId}`;
}

/** Puts the names of the children whom `title` concerns in front of it. */
export function prefixChildNames(
  title: string,
  childNames: (string | null)[],
): string {
  const prefix = [...new Set(childNames)].filter(Boolean).sort().join(', ');
  return prefix ? `${prefix}: ${title}` : title;
}

/** `notifications` are one family's rows for the same occurrence, and make one push. */
export function toPushContent(notifications: Notification[]): PushContent {
  const { id, kind, targetId, userId, title, body, detail } = notifications[0];
  return {
    title: prefixChildNames(
      title,
      notifications.map(({ childName }) => childName),
    ),
    body: detail ? `${body}\n${detail}` : body,
    collapseKey: getCollapseKey(kind, kind === 'announcement' ? id : targetId),
    data: {
      notificationId: id,
      kind,
      targetId,
      userId,
      rowIds: notifications.map(row => row.id).join(),
    },
  };
}
