import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ScopeDialog from '@/components/events/ScopeDialog';
import ListRow from '@/components/ListRow';
import SectionHeader from '@/components/SectionHeader';
import Toggle from '@/components/Toggle';
import { useCancelEvent, useUpdateEvent } from '@/hooks/events';
import { useAddToCalendar } from '@/hooks/useAddToCalendar';
import { showToast } from '@/utils/toast';
import type { EventScope } from '@contract/eventRequests';
import { isFrozen } from '@contract/eventRules';
import type { EventDetail } from '@contract/events';

/** The host's less frequent actions. The frequent ones are in the action bar. */
function HostTools({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateEvent = useUpdateEvent(event.id);
  const addToCalendar = useAddToCalendar(event);
  const isEditable = !isFrozen(event.status);

  return (
    <View>
      <SectionHeader title={t('events.host.title')} />
      {isEditable && (
        <>
          <Toggle
            hasDivider
            label={t('events.host.markFilled')}
            hint={t('events.host.markFilledHint')}
            value={event.isFilled}
            isDisabled={updateEvent.isPending}
            onChange={isFilled => updateEvent.mutate({ isFilled })}
          />
          <ListRow
            icon="calendar-plus"
            title={t('events.detail.addToCalendar')}
            hasChevron={false}
            onPress={addToCalendar.mutate}
          />
        </>
      )}
      <ListRow
        icon="copy"
        title={t('events.host.duplicate')}
        onPress={() =>
          navigation.navigate('EventForm', { duplicateOfId: event.id })
        }
      />
      {isEditable && <CancelRow event={event} />}
    </View>
  );
}

function CancelRow({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation();
  const cancelEvent = useCancelEvent(event.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const onConfirm = (scope: EventScope) => {
    cancelEvent.mutate(scope, {
      onSuccess: () => showToast(t('events.host.cancelled')),
    });
  };

  return (
    <>
      <ListRow
        icon="calendar-x"
        title={t('events.host.cancel')}
        isDestructive
        hasChevron={false}
        hasDivider={false}
        onPress={() => setIsDialogOpen(true)}
      />
      <ScopeDialog
        isDestructive
        event={event}
        title={t('events.host.cancelTitle')}
        message={t('events.host.cancelMessage')}
        confirmLabel={t('events.host.cancel')}
        cancelLabel={t('events.host.keep')}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        onConfirm={onConfirm}
      />
    </>
  );
}

export default HostTools;
