import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import EmptyState from '@/components/EmptyState';
import CandidateCard from '@/components/hosting/CandidateCard';
import EventBanner from '@/components/hosting/EventBanner';
import InviteControl from '@/components/hosting/InviteControl';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import PagedList from '@/components/PagedList';
import PageHeader from '@/components/PageHeader';
import PersonRow from '@/components/people/PersonRow';
import QueryPage from '@/components/QueryPage';
import SegmentedControl from '@/components/SegmentedControl';
import { useEvent } from '@/hooks/events';
import { useCandidates, useInvitations } from '@/hooks/hosting';
import { spacing } from '@/style/theme';
import type { PageProps } from '@/type/navigation';
import { formatTimestamp } from '@/utils/dates';
import { getAgeWarning, getSpotsLeft } from '@contract/eventRules';
import type { EventDetail } from '@contract/events';

const SEGMENTS = ['suggested', 'invited'] as const;

interface ListProps {
  event: EventDetail;
  header: ReactElement;
}

function Candidates({ route }: PageProps<'Candidates'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryPage
      title={t('hosting.candidates.title')}
      query={useEvent(route.params.eventId)}>
      {event => <LoadedCandidates event={event} />}
    </QueryPage>
  );
}

function LoadedCandidates({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation();
  const [segment, setSegment] =
    useState<(typeof SEGMENTS)[number]>('suggested');
  const spotsLeft = getSpotsLeft(event);
  const note = {
    headline: String(spotsLeft ?? event.attendeeCount),
    text:
      spotsLeft === null
        ? t('hosting.candidates.going')
        : t('hosting.candidates.spotsLeft', { count: spotsLeft }),
  };

  const header = (
    <View style={styles.header}>
      <EventBanner event={event} note={note} />
      <SegmentedControl
        label={t('hosting.candidates.title')}
        options={SEGMENTS.map(value => ({
          value,
          label: t(`hosting.candidates.tabs.${value}`),
        }))}
        value={segment}
        onChange={setSegment}
      />
    </View>
  );

  return (
    <Page>
      <PageHeader title={t('hosting.candidates.title')} />
      <OfflineBanner />
      {segment === 'suggested' ? (
        <CandidateList event={event} header={header} />
      ) : (
        <InvitationList
          event={event}
          header={header}
          onPressSuggested={() => setSegment('suggested')}
        />
      )}
    </Page>
  );
}

function CandidateList({ event, header }: ListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useCandidates(event.id)}
      keyExtractor={candidate => candidate.userId}
      renderItem={({ item }) => (
        <CandidateCard
          eventId={event.id}
          candidate={item}
          isOverAge={getAgeWarning(event, item.age) === 'older'}
        />
      )}
      ListHeaderComponent={header}
      empty={
        <EmptyState
          icon="user-round-search"
          message={t('hosting.candidates.empty')}
          actionLabel={t('hosting.candidates.searchPeople')}
          onPressAction={() => navigation.navigate('SearchPeople')}
        />
      }
      contentContainerStyle={styles.list}
    />
  );
}

function InvitationList({
  event,
  header,
  onPressSuggested,
}: ListProps & { onPressSuggested: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useInvitations(event.id)}
      keyExtractor={invitation => invitation.userId}
      renderItem={({ item }) => (
        <PersonRow
          person={{ ...item, id: item.userId }}
          detail={t('hosting.invitations.sentAt', {
            time: formatTimestamp(item.invitedAt),
          })}
          trailing={
            <InviteControl
              eventId={event.id}
              userId={item.userId}
              status={item.status}
              label={t('hosting.invitations.invitePerson', {
                name: item.displayName,
              })}
            />
          }
        />
      )}
      ListHeaderComponent={header}
      empty={
        <EmptyState
          icon="send"
          message={t('hosting.invitations.empty')}
          actionLabel={t('hosting.invitations.seeSuggested')}
          onPressAction={onPressSuggested}
        />
      }
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  header: { gap: spacing.md, paddingVertical: spacing.md },
});

export default Candidates;
