import { sql, type Expression, type RawBuilder, type Selectable } from 'kysely';

import type {
  DistanceUnit,
  EventType,
  Language,
  NotificationTopic,
} from '@contract/enums';
import { TOPICS_BY_KIND, type NotificationKind } from '@contract/notifications';
import { addDuration, DAY_MS } from '@contract/time';
import { canViewProfile, isAvailableTo } from '../access';
import type { Context } from '../context';
import { buildDistanceKm } from '../db/distance';
import { selectUserSummary, type UserSummaryRow } from '../users/summary';
import { isSentTo } from './inboxKey';
import type { NotificationKey, NotificationsTables } from './tables';

export const RETENTION_MS = 90 * DAY_MS;

/** Their readers still need these, without a name, once the actor is blocked or deleted. */
export const KINDS_KEPT_WITHOUT_ACTOR: NotificationKind[] = [
  'cancelled',
  'guardian_unlinked',
];

/** A guardian's copy shows what the minor sees, so that blocking the guardian cannot hide it. */
const NOTIFICATION_VIEWER = {
  userId: sql`coalesce(notifications.minor_id, notifications.user_id)`,
};

export interface EventFacts {
  type: EventType;
  title: string;
  startAt: string;
  timeZone: string;
  placeName: string;
  attendeeCount: number;
  capacity: number | null;
  isCancelled: boolean;
  /** From the home of the notified profile. */
  distanceKm: number;
}

/** A row with all that its text and its delivery depend on. */
export interface NotificationRecord extends Omit<
  Selectable<NotificationsTables['notifications']>,
  'inboxCell'
> {
  /** The profile of the account that reads it: the user, or the parent who runs the user. */
  readerId: string;
  language: Language;
  distanceUnit: DistanceUnit;
  /** Muted by the user or by the reader. */
  mutedTopics: NotificationTopic[];
  mailUrgent: boolean;
  mailNearby: boolean;
  childName: string | null;
  actor: UserSummaryRow | null;
  event: EventFacts | null;
}

/** The id up to which every notification of the user in `userIdColumn` was read. */
export function selectReadMark(userIdColumn: string): RawBuilder<string> {
  return sql`coalesce(
    (select through_id from notification_read_marks as mark where mark.user_id = ${sql.ref(userIdColumn)}), 0)`;
}

/** Whether a row of `notifications` was read, by itself or along with all earlier ones. */
export const IS_READ = sql<boolean>`(notifications.is_read or notifications.id <= ${selectReadMark('notifications.userId')})`;

/** Condition on `notifications` that hides expired rows, those of an ended guardian link, and those from blocked people. */
export function isListedNotification(now: Date): RawBuilder<boolean> {
  return sql<boolean>`(
    notifications.created_at > ${addDuration(now, -RETENTION_MS)}
    and (notifications.minor_id is null or exists (
      select from guardianships as link
      where link.minor_id = notifications.minor_id and link.guardian_id = notifications.user_id
        and link.linked_at <= notifications.created_at))
    and (notifications.kind = any(${KINDS_KEPT_WITHOUT_ACTOR}) or coalesce((
      select ${isAvailableTo(NOTIFICATION_VIEWER, 'source')} from users as source
      where source.id = coalesce(
        notifications.actor_id,
        (select host_id from events where events.id = notifications.target_id))), true)))`;
}

/** `rowQuery` selects whole rows of `notifications`. The result is newest first. */
export async function loadRecords(
  context: Context,
  rowQuery: Expression<unknown>,
): Promise<NotificationRecord[]> {
  const distanceKm = buildDistanceKm(
    { lat: sql.ref('owner.homeLat'), lng: sql.ref('owner.homeLng') },
    { lat: sql.ref('events.lat'), lng: sql.ref('events.lng') },
  );
  const { rows } = await sql<NotificationRecord>`
    select notifications.id, notifications.created_at, user_id, target_id, actor_id, minor_id,
      kind, event_title, details, ${IS_READ} as is_read,
      reader.id as reader_id, accounts.language, reader.distance_unit,
      reader.mail_urgent, reader.mail_nearby, owner.muted_topics || reader.muted_topics as muted_topics,
      case when owner.id <> reader.id then owner.display_name
        else (select display_name from users where users.id = notifications.minor_id) end as child_name,
      (select ${selectUserSummary('actor.id')} from users as actor
        where actor.id = notifications.actor_id and ${canViewProfile(NOTIFICATION_VIEWER, 'actor', context.clock.now())}) as actor,
      (select json_build_object(
          'type', type, 'title', title, 'startAt', start_at, 'timeZone', time_zone, 'placeName', place_name,
          'attendeeCount', attendee_count, 'capacity', capacity, 'isCancelled', cancelled_at is not null,
          'distanceKm', ${distanceKm})
        from events where events.id = notifications.target_id) as event
    from (${rowQuery}) as notifications
    join users as owner on owner.id = notifications.user_id
    join users as reader on reader.id = coalesce(owner.manager_id, owner.id)
    join accounts on accounts.id = reader.account_id
    order by notifications.id desc`.execute(context.preparedDb);
  return rows;
}

export function loadRecordsByKey(
  context: Context,
  keys: NotificationKey[],
): Promise<NotificationRecord[]> {
  return loadRecords(
    context,
    sql`select notifications.*
      from unnest(${keys.map(key => key.userId)}::uuid[], ${keys.map(key => key.id)}::bigint[]) as keys (user_id, id)
      join notifications on ${isSentTo(sql.ref('keys.userId'))} and notifications.id = keys.id
      where ${isListedNotification(context.clock.now())}`,
  );
}

export function isMuted({ kind, mutedTopics }: NotificationRecord): boolean {
  const topic = TOPICS_BY_KIND[kind];
  return topic !== null && mutedTopics.includes(topic);
}

export function getKey({ userId, id }: NotificationKey): NotificationKey {
  return { userId, id };
}
