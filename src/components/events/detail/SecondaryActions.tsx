import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import FieldRow from '@/components/FieldRow';
import ShareEventButton from '@/components/sharing/ShareEventButton';
import { useAddToCalendar } from '@/hooks/useAddToCalendar';
import { isFrozen } from '@contract/eventRules';
import type { EventDetail } from '@contract/events';

/** Edit for the host or Add to calendar for a guest, and Share. */
function SecondaryActions({
  event,
}: {
  event: EventDetail;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addToCalendar = useAddToCalendar(event);

  if (isFrozen(event.status)) {
    return null;
  }
  return (
    <FieldRow isContentSized={!event.isHost}>
      {event.isHost ? (
        <Button
          variant="secondary"
          icon="pencil"
          label={t('common.edit')}
          onPress={() =>
            navigation.navigate('EventForm', { eventId: event.id })
          }
        />
      ) : (
        <Button
          variant="secondary"
          icon="calendar-plus"
          label={t('events.detail.addToCalendar')}
          isLoading={addToCalendar.isPending}
          onPress={addToCalendar.mutate}
        />
      )}
      {event.shareUrl !== null && (
        <ShareEventButton title={event.title} url={event.shareUrl} />
      )}
    </FieldRow>
  );
}

export default SecondaryActions;
