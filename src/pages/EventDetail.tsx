import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import AttendanceNotices from '@/components/events/detail/AttendanceNotices';
import AttendeeCount from '@/components/events/detail/AttendeeCount';
import EventActionBar from '@/components/events/detail/EventActionBar';
import EventFacts from '@/components/events/detail/EventFacts';
import EventHeader from '@/components/events/detail/EventHeader';
import EventOverview from '@/components/events/detail/EventOverview';
import HostCard from '@/components/events/detail/HostCard';
import HostTools from '@/components/events/detail/HostTools';
import SecondaryActions from '@/components/events/detail/SecondaryActions';
import SeriesDates from '@/components/events/detail/SeriesDates';
import AnnouncementsSection from '@/components/hosting/AnnouncementsSection';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import QueryPage from '@/components/QueryPage';
import { useEvent } from '@/hooks/events';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { colors, radii, spacing } from '@/style/theme';
import type { PageProps } from '@/type/navigation';
import { getCurrentStatus, isFrozen } from '@contract/eventRules';

function EventDetail({
  route,
  navigation,
}: PageProps<'EventDetail'>): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const query = useEvent(route.params.eventId, { hasPlaceholder: true });
  const [isRefreshing, setIsRefreshing] = useState(false);

  const onRefresh = async () => {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  };

  return (
    <QueryPage title={t('events.detail.title')} query={query}>
      {fetchedEvent => {
        const event = {
          ...fetchedEvent,
          status: getCurrentStatus(fetchedEvent, new Date()),
        };
        const background = isFrozen(event.status) ? 'cancelled' : 'welcome';
        return (
          <Page key={event.id} background={background}>
            <View style={styles.overscrollBackground} />
            <EventHeader event={event} />
            <OfflineBanner />
            <ScrollView
              refreshControl={
                <RefreshControl
                  refreshing={isRefreshing && !query.isPaused}
                  onRefresh={onRefresh}
                />
              }
              style={styles.scroll}
              contentContainerStyle={[
                styles.content,
                { backgroundColor: colors[background] },
              ]}>
              <EventOverview event={event} />
              <View style={styles.body}>
                <AttendanceNotices event={event} />
                {!event.isHost && <AnnouncementsSection event={event} />}
                <EventFacts event={event} />
                {event.description !== '' && (
                  <AppText selectable>{event.description}</AppText>
                )}
                {isTextLarge && <SecondaryActions event={event} />}
                <HostCard event={event} />
                <AttendeeCount event={event} />
                <SeriesDates
                  event={event}
                  onSelectDate={eventId => navigation.setParams({ eventId })}
                />
                {event.isHost && <AnnouncementsSection event={event} />}
                {event.isHost && <HostTools event={event} />}
              </View>
            </ScrollView>
            <EventActionBar event={event}>
              {!isTextLarge && <SecondaryActions event={event} />}
            </EventActionBar>
          </Page>
        );
      }}
    </QueryPage>
  );
}

const styles = StyleSheet.create({
  // Extends behind the rounded corners of the action bar.
  scroll: { marginBottom: -radii.sheet },
  // Shows below the content when iOS bounces past its end.
  overscrollBackground: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: '35%',
    backgroundColor: colors.white,
  },
  content: { flexGrow: 1 },
  body: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingBottom: radii.sheet + spacing.lg,
    backgroundColor: colors.white,
  },
});

export default EventDetail;
