import type { Language } from '@contract/enums';
import { joinDetails } from '@contract/formatting';
import { getTranslator } from '../../i18n';
import { formatVenueTime } from '../../notifications/formatting';
import type { PublicEvent } from './publicEvent';

/** The lines that head the page and make up its link preview. */
export interface EventSummary {
  kind: string;
  title: string;
  start: string;
  place: string;
}

export function summarizeEvent(
  event: PublicEvent,
  language: Language,
): EventSummary {
  const t = getTranslator(language);
  return {
    kind: joinDetails([
      event.cancelledAt && t('sharing.event.cancelled'),
      t(`labels.eventType.${event.type}`),
      t(`labels.sport.${event.sport}`),
    ]),
    title: event.title,
    start: formatVenueTime(
      event.startAt.toISOString(),
      event.timeZone,
      language,
    ),
    place: event.placeName,
  };
}
