import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import SectionHeader from '@/components/SectionHeader';
import {
  formatLongDate,
  formatMonthAndDay,
  formatRelativeDay,
  formatWeekday,
  getDaysFromToday,
} from '@/utils/dates';

/** Events that began on any earlier day share one group. */
const ONGOING_DAY_OFFSET = -1;

interface DayHeaderProps {
  startLocal: string;
  /** Start of the event above, if there is one. */
  previousStartLocal: string | undefined;
}

/** Renders nothing unless `startLocal` begins a new day in the list. */
function DayHeader({
  startLocal,
  previousStartLocal,
}: DayHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  const dayOffset = getDayOffset(startLocal);

  if (previousStartLocal && getDayOffset(previousStartLocal) === dayOffset) {
    return null;
  }
  if (dayOffset === ONGOING_DAY_OFFSET) {
    return <SectionHeader title={t('events.discover.ongoing')} />;
  }
  if (dayOffset <= 1) {
    return (
      <SectionHeader
        title={formatRelativeDay(startLocal)}
        caption={formatLongDate(startLocal)}
      />
    );
  }
  return (
    <SectionHeader
      title={formatWeekday(startLocal)}
      caption={formatMonthAndDay(startLocal)}
    />
  );
}

function getDayOffset(startLocal: string): number {
  return Math.max(ONGOING_DAY_OFFSET, getDaysFromToday(startLocal));
}

export default DayHeader;
