import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { LogoArt } from '@/assets/svg';
import EmptyState from '@/components/EmptyState';
import DayHeader from '@/components/events/DayHeader';
import EventCard from '@/components/events/EventCard';
import FilterBar from '@/components/events/FilterBar';
import FollowingHighlights from '@/components/highlights/FollowingHighlights';
import IconButton from '@/components/IconButton';
import NotificationBell from '@/components/notifications/NotificationBell';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import PagedList from '@/components/PagedList';
import TabHeader from '@/components/TabHeader';
import { useEventSearch } from '@/hooks/events';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import {
  clearEventFilters,
  countCriteria,
  toSearchParams,
  updateEventFilters,
  useEventFilters,
} from '@/stores/eventFilters';
import { spacing } from '@/style/theme';
import { formatRadius } from '@/utils/format';
import type { SportEvent } from '@contract/events';
import { MAX_RADIUS_KM } from '@contract/geo';

function Discover(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filters = useEventFilters();
  const isTextLarge = useIsTextLarge();
  const searchParams = toSearchParams(filters);
  const query = useEventSearch(searchParams);
  const { items } = query;
  useRefetchOnFocus(query);

  const renderEvent = useCallback(
    ({ item, index }: ListRenderItemInfo<SportEvent>) => (
      <>
        <DayHeader
          startLocal={item.startLocal}
          previousStartLocal={items[index - 1]?.startLocal}
        />
        <EventCard event={item} />
      </>
    ),
    [items],
  );

  return (
    <Page>
      <TabHeader
        title={t('app.tabs.Discover')}
        leading={
          !isTextLarge && (
            <View aria-hidden>
              <LogoArt width={32} height={32} />
            </View>
          )
        }
        trailing={
          <>
            <IconButton
              icon="user-round-search"
              variant="filled"
              label={t('events.discover.searchPeople')}
              onPress={() => navigation.navigate('SearchPeople')}
            />
            <NotificationBell />
          </>
        }
      />
      <FilterBar />
      <OfflineBanner />
      <PagedList
        // A new search starts at the top.
        key={JSON.stringify(searchParams)}
        query={query}
        renderItem={renderEvent}
        ListHeaderComponent={
          filters.isFollowing ? FollowingHighlights : undefined
        }
        empty={<NoEvents />}
        contentContainerStyle={styles.list}
      />
    </Page>
  );
}

/** Offers the change that is most likely to produce results. */
function NoEvents(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filters = useEventFilters();
  const message = t('events.discover.empty');

  if (countCriteria(filters) > 0) {
    return (
      <EmptyState
        message={message}
        actionLabel={t('events.filters.clear')}
        onPressAction={clearEventFilters}
      />
    );
  }
  if (filters.isFollowing) {
    return (
      <EmptyState
        message={t('events.discover.emptyFollowing')}
        actionLabel={t('events.discover.findPeople')}
        onPressAction={() => navigation.navigate('SearchPeople')}
      />
    );
  }
  if (filters.radiusKm < MAX_RADIUS_KM) {
    return (
      <EmptyState
        message={message}
        actionLabel={t('events.discover.widen', {
          radius: formatRadius(MAX_RADIUS_KM),
        })}
        onPressAction={() => updateEventFilters({ radiusKm: MAX_RADIUS_KM })}
      />
    );
  }
  return (
    <EmptyState
      message={message}
      actionLabel={t('events.postEvent')}
      onPressAction={() => navigation.navigate('EventForm')}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
});

export default Discover;
