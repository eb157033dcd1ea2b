import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import AcceptControl from '@/components/hosting/AcceptControl';
import AttendeeMenu, {
  type AttendeeSelection,
} from '@/components/hosting/AttendeeMenu';
import AttendeeRow from '@/components/hosting/AttendeeRow';
import EventBanner from '@/components/hosting/EventBanner';
import Notice from '@/components/Notice';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import PagedList from '@/components/PagedList';
import PageHeader from '@/components/PageHeader';
import QueryPage from '@/components/QueryPage';
import SearchField from '@/components/SearchField';
import SegmentedControl from '@/components/SegmentedControl';
import { useEvent } from '@/hooks/events';
import { useAttendees, useExportRoster } from '@/hooks/hosting';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { spacing } from '@/style/theme';
import type { PageProps } from '@/type/navigation';
import { isFrozen, isSeekingPlayer } from '@contract/eventRules';
import {
  ACTIVE_ATTENDANCE_STATUSES,
  type ActiveAttendanceStatus,
  type EventDetail,
} from '@contract/events';
import { LIMITS } from '@contract/limits';

function Attendees({ route }: PageProps<'Attendees'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryPage
      title={t('hosting.attendees.title')}
      query={useEvent(route.params.eventId)}>
      {event => <LoadedAttendees event={event} />}
    </QueryPage>
  );
}

function LoadedAttendees({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation();
  const [chosenStatus, setChosenStatus] = useState<ActiveAttendanceStatus>(
    event.pendingCount > 0 ? 'pending' : 'joined',
  );
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState<AttendeeSelection | null>(null);
  const counts = {
    joined: event.attendeeCount,
    pending: event.pendingCount,
    waitlisted: event.waitlistCount,
  };
  const statuses = ACTIVE_ATTENDANCE_STATUSES.filter(
    value => value === 'joined' || counts[value] > 0,
  );
  const status = statuses.includes(chosenStatus) ? chosenStatus : 'joined';
  const query = useAttendees(
    event.id,
    status,
    useDebouncedValue(searchText.trim()),
  );
  const exportRoster = useExportRoster(event);
  const hasNumbers = event.type === 'tryout';
  const isAvailability = event.type === 'sub_available';
  const isEditable = !isFrozen(event.status);
  const hasRoster = !isAvailability && event.attendeeCount > 0;
  const checkInNote = {
    headline: `${event.checkedInCount}/${event.attendeeCount}`,
    text: t('hosting.attendees.checkedIn'),
  };

  const header = (
    <View style={styles.header}>
      <EventBanner event={event} note={hasRoster ? checkInNote : undefined} />
      {statuses.length > 1 && (
        <SegmentedControl
          label={t('hosting.attendees.title')}
          options={statuses.map(value => ({
            value,
            label: t(`hosting.attendees.tabs.${value}`, {
              total: counts[value],
            }),
          }))}
          value={status}
          onChange={setChosenStatus}
        />
      )}
      {status === 'pending' && event.status === 'full' && (
        <Notice text={t('hosting.attendees.approvalsWait')} />
      )}
      {(counts[status] > 0 || searchText !== '') && (
        <SearchField
          label={
            hasNumbers && status === 'joined'
              ? t('hosting.attendees.searchWithNumber')
              : t('hosting.attendees.search')
          }
          value={searchText}
          onChangeText={setSearchText}
          maxLength={LIMITS.displayNameLength}
        />
      )}
    </View>
  );

  return (
    <Page>
      <PageHeader
        title={
          isAvailability
            ? t('hosting.responses.title')
            : t('hosting.attendees.title')
        }
        trailing={
          hasRoster && (
            <Button
              isCompact
              variant="link"
              icon="download"
              label={t('hosting.attendees.csv')}
              aria-label={t('hosting.attendees.export')}
              isLoading={exportRoster.isPending}
              onPress={exportRoster.mutate}
            />
          )
        }
      />
      <OfflineBanner />
      <PagedList
        query={query}
        keyExtractor={attendee => attendee.userId}
        renderItem={({ item }) => (
          <AttendeeRow
            eventId={event.id}
            attendee={item}
            hasNumber={hasNumbers}
            hasCheckIn={!isAvailability}
            isEditable={isEditable}
            onSelect={setSelection}>
            {isAvailability && isEditable && item.status === 'joined' && (
              <AcceptControl event={event} response={item} />
            )}
          </AttendeeRow>
        )}
        ListHeaderComponent={header}
        empty={
          <NoAttendees
            event={event}
            searchText={searchText}
            onClearSearch={() => setSearchText('')}
          />
        }
        contentContainerStyle={styles.list}
      />
      {selection && (
        <AttendeeMenu
          event={event}
          selection={selection}
          onChange={setSelection}
        />
      )}
    </Page>
  );
}

function NoAttendees({
  event,
  searchText,
  onClearSearch,
}: {
  event: EventDetail;
  searchText: string;
  onClearSearch: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (searchText !== '') {
    return (
      <EmptyState
        icon="search"
        message={t('hosting.attendees.noMatch')}
        actionLabel={t('hosting.attendees.showEveryone')}
        onPressAction={onClearSearch}
      />
    );
  }
  if (event.type === 'sub_available') {
    return <EmptyState icon="hand" message={t('hosting.responses.empty')} />;
  }
  if (isFrozen(event.status)) {
    return (
      <EmptyState
        icon="users-round"
        message={t('hosting.attendees.nobodyJoined')}
      />
    );
  }
  return (
    <EmptyState
      icon="users-round"
      message={t('hosting.attendees.empty')}
      actionLabel={t('hosting.candidates.title')}
      onPressAction={() =>
        isSeekingPlayer(event.type)
          ? navigation.navigate('Candidates', { eventId: event.id })
          : navigation.navigate('SearchPeople')
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  header: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});

export default Attendees;
