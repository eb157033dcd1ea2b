import type { Language } from '@contract/enums';
import { joinDetails } from '@contract/formatting';
import { getTranslator } from '../i18n';
import { formatVenueTime } from './formatting';
import type { EventSchedule } from './tables';

function formatPlace({ placeName, address }: EventSchedule): string {
  return address ? `${placeName} (${address})` : placeName;
}

/** Says what an edited event is now and what it was, naming only the parts that changed. */
export function describeUpdate(
  previous: EventSchedule,
  current: EventSchedule,
  language: Language,
): { title: string; detail: string } {
  const t = getTranslator(language);
  const hasNewStart = previous.startAt !== current.startAt;
  const hasNewEnd = previous.endAt !== current.endAt;
  const hasNewPlaceText = formatPlace(previous) !== formatPlace(current);
  const hasNewPoint =
    previous.lat !== current.lat || previous.lng !== current.lng;
  const hasNewTime = hasNewStart || hasNewEnd;

  const describeSchedule = (schedule: EventSchedule): string =>
    joinDetails([
      hasNewStart &&
        formatVenueTime(schedule.startAt, schedule.timeZone, language),
      !hasNewStart &&
        hasNewEnd &&
        t('notifications.updated.ends', {
          time: formatVenueTime(schedule.endAt, schedule.timeZone, language),
        }),
      hasNewPlaceText && formatPlace(schedule),
    ]);
  const lines: string[] = [];
  if (hasNewTime || hasNewPlaceText) {
    lines.push(
      t('notifications.now', { value: describeSchedule(current) }),
      t('notifications.was', { value: describeSchedule(previous) }),
    );
  }
  if (hasNewPoint && !hasNewPlaceText) {
    lines.push(t('notifications.updated.pinMoved'));
  }

  const detail = lines.join('\n');
  if (!hasNewTime) {
    return { title: t('notifications.updated.place'), detail };
  }
  return hasNewPlaceText || hasNewPoint
    ? { title: t('notifications.updated.timeAndPlace'), detail }
    : { title: t('notifications.updated.time'), detail };
}
