import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ActionSheet, { type SheetAction } from '@/components/ActionSheet';
import ScopeDialog from '@/components/events/ScopeDialog';
import { useRemoveAttendee } from '@/hooks/hosting';
import { showToast } from '@/utils/toast';
import type { EventScope } from '@contract/eventRequests';
import { isFrozen } from '@contract/eventRules';
import type { EventDetail } from '@contract/events';
import type { Attendee } from '@contract/hosting';

export interface AttendeeSelection {
  attendee: Attendee;
  /** Null keeps the attendee's name on an overlay that is closing. */
  overlay: 'menu' | 'removal' | null;
}

interface AttendeeMenuProps {
  event: EventDetail;
  selection: AttendeeSelection;
  onChange: (selection: AttendeeSelection) => void;
}

/** The actions on one attendee, and the dialog that confirms a removal. */
function AttendeeMenu({
  event,
  selection: { attendee, overlay },
  onChange,
}: AttendeeMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removeAttendee = useRemoveAttendee(event.id);
  const { userId, displayName: name } = attendee;
  const removalKind = attendee.status === 'pending' ? 'request' : 'attendee';
  const onClose = () => onChange({ attendee, overlay: null });

  const onConfirmRemoval = (scope: EventScope) => {
    removeAttendee.mutate(
      { userId, scope },
      {
        onSuccess: () =>
          showToast(t(`hosting.removal.${removalKind}.done`, { name })),
      },
    );
  };

  const actions: SheetAction[] = [
    {
      icon: 'user-round',
      label: t('hosting.attendees.viewProfile'),
      onPress: () => navigation.navigate('UserProfile', { userId }),
    },
  ];
  if (!isFrozen(event.status)) {
    actions.push({
      icon: 'user-minus',
      label: t(`hosting.removal.${removalKind}.action`),
      isDestructive: true,
      onPress: () => onChange({ attendee, overlay: 'removal' }),
    });
  }

  return (
    <>
      <ActionSheet
        title={name}
        isOpen={overlay === 'menu'}
        onClose={onClose}
        actions={actions}
      />
      <ScopeDialog
        isDestructive
        event={event}
        title={t(`hosting.removal.${removalKind}.title`, { name })}
        message={t('hosting.removal.message')}
        confirmLabel={t(`hosting.removal.${removalKind}.action`)}
        isOpen={overlay === 'removal'}
        onClose={onClose}
        onConfirm={onConfirmRemoval}
      />
    </>
  );
}

export default AttendeeMenu;
