import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import EventCard from '@/components/events/EventCard';
import ScheduleCalendar from '@/components/events/ScheduleCalendar';
import ScheduleHeader from '@/components/events/ScheduleHeader';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import PagedList from '@/components/PagedList';
import SectionHeader from '@/components/SectionHeader';
import SegmentedControl from '@/components/SegmentedControl';
import TabHeader from '@/components/TabHeader';
import { useCalendarMonth, useSchedule } from '@/hooks/events';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useOwnUser } from '@/hooks/users';
import { spacing } from '@/style/theme';
import { formatLongDate, getToday } from '@/utils/dates';
import type { Role } from '@contract/enums';
import { SCHEDULE_ROLES, type ScheduleRole } from '@contract/eventRequests';
import type { CalendarDay, ScheduledEvent } from '@contract/events';

const INITIAL_SEGMENTS: Record<Role, ScheduleRole> = {
  player: 'attending',
  parent: 'attending',
  coach: 'hosting',
  team: 'hosting',
  instructor: 'hosting',
};

/** Hosting for anyone who only hosts this month, as a sub with an availability post does. */
function useInitialSegment(): ScheduleRole {
  const role = useOwnUser().data?.role ?? 'player';
  const days = useCalendarMonth(getToday()).data?.days ?? [];
  const isOnlyHosting =
    days.length > 0 &&
    days.every(day => day.isHosting && day.attendeeColors.length === 0);
  return isOnlyHosting ? 'hosting' : INITIAL_SEGMENTS[role];
}

function MyEvents(): ReactElement {
  const { t } = useTranslation();
  const initialSegment = useInitialSegment();
  const [chosenSegment, setChosenSegment] = useState<ScheduleRole>();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const segment = chosenSegment ?? initialSegment;
  const query = useSchedule(segment, selectedDate);
  const { items } = query;
  useRefetchOnFocus(query);

  const onSelectDate = (date: string, day: CalendarDay | undefined) => {
    setSelectedDate(date === selectedDate ? null : date);
    // Switches to the only segment that has something on that day.
    if (day && !day.isHosting) {
      setChosenSegment('attending');
    } else if (day?.attendeeColors.length === 0) {
      setChosenSegment('hosting');
    }
  };

  const renderEvent = useCallback(
    ({ item, index }: ListRenderItemInfo<ScheduledEvent>) => (
      <>
        {selectedDate === null && (
          <ScheduleHeader events={items} index={index} />
        )}
        <EventCard
          event={item}
          pageColor="field"
          hasOverlap={item.hasOverlap}
        />
      </>
    ),
    [items, selectedDate],
  );

  return (
    <Page background="field">
      <TabHeader
        title={t('app.tabs.MyEvents')}
        trailing={
          <SegmentedControl
            background="white"
            label={t('events.schedule.segments')}
            options={SCHEDULE_ROLES.map(value => ({
              value,
              label: t(`events.schedule.${value}`),
            }))}
            value={segment}
            onChange={setChosenSegment}
          />
        }
      />
      <OfflineBanner />
      <PagedList
        query={query}
        hasCompactFallback
        renderItem={renderEvent}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScheduleCalendar
              selectedDate={selectedDate}
              onSelectDate={onSelectDate}
            />
            {selectedDate !== null && (
              <SectionHeader
                title={formatLongDate(selectedDate)}
                trailing={
                  <Button
                    isCompact
                    variant="secondary"
                    icon="x"
                    label={t('events.schedule.showAll')}
                    onPress={() => setSelectedDate(null)}
                  />
                }
              />
            )}
          </View>
        }
        empty={
          <NoEvents segment={segment} hasSelectedDate={selectedDate !== null} />
        }
        contentContainerStyle={styles.list}
      />
    </Page>
  );
}

function NoEvents({
  segment,
  hasSelectedDate,
}: {
  segment: ScheduleRole;
  hasSelectedDate: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message = hasSelectedDate
    ? t('events.schedule.emptyDay')
    : t(`events.schedule.empty.${segment}`);

  if (segment === 'hosting') {
    return (
      <EmptyState
        isCompact
        message={message}
        actionLabel={t('events.postEvent')}
        onPressAction={() => navigation.navigate('EventForm')}
      />
    );
  }
  return (
    <EmptyState
      isCompact
      message={message}
      actionLabel={t('events.findEvents')}
      onPressAction={() => navigation.navigate('Tabs', { screen: 'Discover' })}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  header: { gap: spacing.sm, paddingVertical: spacing.sm },
});

export default MyEvents;
