import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import ActionBar from '@/components/ActionBar';
import Button from '@/components/Button';
import AttendanceButtons from '@/components/events/detail/AttendanceButtons';
import FieldRow from '@/components/FieldRow';
import { isFrozen, isSeekingPlayer } from '@contract/eventRules';
import type { EventDetail } from '@contract/events';

interface EventActionBarProps {
  event: EventDetail;
  /** Shown above the main actions. */
  children: ReactNode;
}

function EventActionBar({
  event,
  children,
}: EventActionBarProps): ReactElement {
  return (
    <ActionBar isRaised>
      {children}
      {event.isHost ? (
        <HostActions event={event} />
      ) : (
        <GuestActions event={event} />
      )}
    </ActionBar>
  );
}

function HostActions({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { eventId: event.id };
  const needsPlayers = isSeekingPlayer(event.type) && event.status === 'open';
  const listLabel =
    event.type === 'sub_available'
      ? t('hosting.responses.title')
      : t('events.host.attendees');

  return (
    <FieldRow isContentSized={event.pendingCount > 0}>
      <Button
        variant={needsPlayers ? 'secondary' : 'primary'}
        icon="users-round"
        label={
          event.pendingCount > 0
            ? t('events.host.attendeesWithRequests', {
                count: event.pendingCount,
              })
            : listLabel
        }
        onPress={() => navigation.navigate('Attendees', params)}
      />
      {needsPlayers && (
        <Button
          icon="user-round-search"
          label={t('events.host.findPlayers')}
          onPress={() => navigation.navigate('Candidates', params)}
        />
      )}
    </FieldRow>
  );
}

function GuestActions({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (isFrozen(event.status)) {
    return (
      <Button
        variant="secondary"
        icon="compass"
        label={t('events.findEvents')}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true })
        }
      />
    );
  }
  return <AttendanceButtons event={event} />;
}

export default EventActionBar;
