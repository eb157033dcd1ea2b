import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Note from '@/components/Note';
import SectionHeader from '@/components/SectionHeader';
import { sizes, spacing } from '@/style/theme';
import { getDaysFromToday } from '@/utils/dates';
import type { SportEvent } from '@contract/events';

interface ScheduleHeaderProps {
  /** Upcoming events, then past ones. */
  events: SportEvent[];
  index: number;
}

/** Renders "Upcoming" or "Past" above the first event of each group, and nothing above the others. */
function ScheduleHeader({
  events,
  index,
}: ScheduleHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  const isPast = hasEnded(events[index]);

  if (index > 0 && hasEnded(events[index - 1]) === isPast) {
    return null;
  }
  if (isPast) {
    return (
      <SectionHeader title={t('events.schedule.past')} style={styles.header} />
    );
  }
  const nextEvent = events.find(isConfirmed);
  return (
    <SectionHeader
      title={t('events.schedule.upcoming')}
      trailing={nextEvent && <NextEventNote event={nextEvent} />}
      style={styles.header}
    />
  );
}

function NextEventNote({ event }: { event: SportEvent }): ReactElement {
  const { t } = useTranslation();
  const dayCount = getDaysFromToday(event.startLocal);
  return (
    <Note
      isCompact
      tilt={-2}
      text={
        dayCount <= 0
          ? t('events.schedule.nextToday')
          : t('events.schedule.nextInDays', { count: dayCount })
      }
    />
  );
}

function hasEnded(event: SportEvent): boolean {
  return new Date(event.endAt) <= new Date();
}

function isConfirmed(event: SportEvent): boolean {
  const hasSeat =
    event.isHost ||
    event.familyAttendances.some(({ status }) => status === 'joined');
  return hasSeat && event.status !== 'cancelled' && !hasEnded(event);
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, marginBottom: spacing.xs },
});

export default ScheduleHeader;
