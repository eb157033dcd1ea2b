import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '@/components/ListRow';
import OptionSheet from '@/components/OptionSheet';
import { formatDate, formatTime } from '@/utils/dates';
import type { EventDetail } from '@contract/events';
import { joinDetails } from '@contract/formatting';

interface SeriesDatesProps {
  event: EventDetail;
  onSelectDate: (eventId: string) => void;
}

/** A row that opens the list of the series' dates. Renders nothing for a single event. */
function SeriesDates({
  event,
  onSelectDate,
}: SeriesDatesProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  if (!event.series) {
    return null;
  }
  const options = event.seriesDates.map(
    ({ id, startLocal, status, spotsLeft, attendeeIds }) => ({
      value: id,
      label: joinDetails([
        formatDate(startLocal),
        formatTime(startLocal),
        status !== 'open' && t(`events.status.${status}`),
        status === 'open' &&
          attendeeIds.length === 0 &&
          spotsLeft !== null &&
          t('events.detail.spotCount', { count: spotsLeft }),
        attendeeIds.length > 0 && t('events.detail.signedUp'),
      ]),
    }),
  );

  return (
    <>
      <ListRow
        variant="card"
        icon="repeat"
        title={t('events.detail.weeklySeries')}
        subtitle={t('events.card.seriesWeek', {
          week: event.series.index + 1,
          total: event.series.dateCount,
        })}
        onPress={options.length > 0 ? () => setIsOpen(true) : undefined}
      />
      <OptionSheet
        title={t('events.detail.allDates')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={event.id}
        onChange={onSelectDate}
      />
    </>
  );
}

export default SeriesDates;
