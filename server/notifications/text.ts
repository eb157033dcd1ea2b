import type { Language } from '@contract/enums';
import { formatDistance, joinDetails } from '@contract/formatting';
import type { Notification } from '@contract/notifications';
import type { Context } from '../context';
import { getTranslator } from '../i18n';
import { toUserSummary } from '../users/summary';
import { formatVenueTime, getCachedText } from './formatting';
import { isMuted, type EventFacts, type NotificationRecord } from './records';
import { describeUpdate } from './updateText';

function getTitle(record: NotificationRecord, language: Language): string {
  const t = getTranslator(language);
  const { kind, event, details } = record;
  const name = record.actor?.displayName ?? t('notifications.someone');
  if (kind === 'nearby_event' && event) {
    return getCachedText(['title', event.type, language], () =>
      t('notifications.typeNearby', {
        type: t(`labels.eventType.${event.type}`),
      }),
    );
  }
  if (
    event?.type === 'sub_available' &&
    (kind === 'joined' || kind === 'left' || kind === 'removed')
  ) {
    return t(`notifications.responseTitle.${kind}`, { name });
  }
  if (
    details?.isRequest &&
    (kind === 'joined' || kind === 'promoted' || kind === 'removed')
  ) {
    return t(`notifications.requestTitle.${kind}`, { name });
  }
  return t(`notifications.title.${kind}`, { name });
}

function getBody(record: NotificationRecord, language: Language): string {
  const t = getTranslator(language);
  const title = record.event?.title ?? record.eventTitle ?? '';
  switch (record.kind) {
    case 'joined':
    case 'left':
    case 'declined':
      return t('notifications.yourEvent', { title });
    case 'followed':
    case 'message_request':
    case 'family_request':
    case 'guardian_linked':
      return t(`notifications.body.${record.kind}`);
    case 'guardian_unlinked':
      return record.actor
        ? t('notifications.unlinkedFrom', { name: record.actor.displayName })
        : t('notifications.unlinked');
    default:
      return title;
  }
}

function getEventDetail(
  record: NotificationRecord,
  event: EventFacts,
  language: Language,
): string {
  const t = getTranslator(language);
  const { startAt, timeZone, attendeeCount: count, capacity } = event;
  const time = getCachedText(['time', startAt, timeZone, language], () =>
    formatVenueTime(startAt, timeZone, language),
  );
  switch (record.kind) {
    case 'nearby_event':
      return joinDetails([
        time,
        formatDistance(event.distanceKm, record.distanceUnit),
      ]);
    case 'joined':
    case 'left':
      return joinDetails([
        time,
        event.type !== 'sub_available' &&
          (capacity === null
            ? t('notifications.going', { count })
            : t('notifications.goingOfCapacity', { count, capacity })),
      ]);
    case 'cancelled':
      return t('notifications.was', { value: time });
    default:
      return joinDetails([time, event.placeName]);
  }
}

function getText(
  record: NotificationRecord,
  language: Language,
): Pick<Notification, 'title' | 'body' | 'detail'> {
  const { previous, current, text, dateCount = 1 } = record.details ?? {};
  const update =
    previous && current && describeUpdate(previous, current, language);
  return {
    title: update?.title ?? getTitle(record, language),
    body: joinDetails([
      getBody(record, language),
      dateCount > 1 &&
        getTranslator(language)('notifications.dates', { dateCount }),
    ]),
    detail:
      update?.detail ??
      text ??
      (record.event && getEventDetail(record, record.event, language)),
  };
}

/** The list, the socket, pushes and mail all take their text from here. */
export function renderNotification(
  context: Context,
  record: NotificationRecord,
  language: Language = record.language,
): Notification {
  return {
    id: record.id,
    userId: record.userId,
    kind: record.kind,
    targetId: record.targetId,
    read: record.isRead,
    createdAt: record.createdAt.toISOString(),
    ...getText(record, language),
    eventTitle: record.event?.title ?? record.eventTitle,
    eventType: record.event?.type ?? null,
    actor: record.actor && toUserSummary(context, record.actor),
    childName: record.childName,
    silent: isMuted(record),
  };
}
