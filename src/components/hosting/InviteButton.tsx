import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '@/components/Button';
import InviteControl from '@/components/hosting/InviteControl';
import ShowMoreButton from '@/components/hosting/ShowMoreButton';
import ListRow from '@/components/ListRow';
import Sheet from '@/components/Sheet';
import { useInvitableEvents } from '@/hooks/hosting';
import { formatDate, formatTime } from '@/utils/dates';
import { EVENT_TYPE_ICONS } from '@/utils/options';
import { joinDetails } from '@contract/formatting';

interface InviteButtonProps {
  userId: string;
  name: string;
}

/** Invites a person to one of the viewer's open events. Renders nothing when there is none. */
function InviteButton({
  userId,
  name,
}: InviteButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const query = useInvitableEvents(userId);
  const [isOpen, setIsOpen] = useState(false);

  if (query.items.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        variant="tint"
        icon="send"
        label={t('hosting.invitations.inviteToEvent')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={t('hosting.invitations.invitePerson', { name })}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}>
        <View>
          {query.items.map((event, index) => (
            <ListRow
              key={event.id}
              icon={EVENT_TYPE_ICONS[event.type]}
              title={event.title}
              subtitle={joinDetails([
                formatDate(event.startLocal),
                formatTime(event.startLocal),
              ])}
              hasDivider={index < query.items.length - 1}
              trailing={
                <InviteControl
                  eventId={event.id}
                  userId={userId}
                  status={event.status}
                  label={t('hosting.invitations.inviteToTitle', {
                    title: event.title,
                  })}
                />
              }
            />
          ))}
          <ShowMoreButton query={query} />
        </View>
      </Sheet>
    </>
  );
}

export default InviteButton;
