import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import MessageButton from '@/components/chat/MessageButton';
import AttendanceForm from '@/components/events/detail/AttendanceForm';
import FieldRow from '@/components/FieldRow';
import Sheet from '@/components/Sheet';
import { useChangeAttendance } from '@/hooks/events';
import { useConfirm } from '@/hooks/useConfirm';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { AttendanceAction, AttendanceChange } from '@/type/attendance';
import {
  countRemainingDates,
  getJoinWarnings,
  getParticipantsForAction,
  getRemainingDates,
} from '@/utils/attendance';
import { showToast } from '@/utils/toast';
import type { EventDetail, Participant } from '@contract/events';

/** Join, Join waitlist, Leave and Decline. A family or a series gets a sheet that asks who and which dates. */
function AttendanceButtons({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const mutation = useChangeAttendance(event.id);
  const [sheet, setSheet] = useState<{
    action: AttendanceAction;
    isOpen: boolean;
  }>({ action: 'join', isOpen: false });
  const isAvailability = event.type === 'sub_available';
  const hasFamily =
    !isAvailability &&
    event.participants.some(
      ({ isSelf, isManageable }) => isManageable && !isSelf,
    );
  const labels = getActionLabels(t, event);

  // The list's copy of the event has no participants. It is shown while the detail loads, and offline.
  if (event.participants.length === 0) {
    const isAttending = event.familyAttendances.length > 0;
    return (
      <Button
        variant={isAttending ? 'secondary' : 'primary'}
        label={isAttending ? labels.leave : labels.join}
        isLoading={isOnline}
        isDisabled={!isAttending && event.status === 'full'}
        onPress={() => showToast(t('app.errors.offline'), 'error')}
      />
    );
  }

  const closeSheet = () => setSheet(current => ({ ...current, isOpen: false }));

  const submitChange = (change: AttendanceChange) => {
    closeSheet();
    mutation.mutate(change, {
      onSuccess: changedEvent =>
        showToast(describeResult(t, change, changedEvent)),
    });
  };

  const confirmAction = async (
    action: AttendanceAction,
    participant: Participant,
  ) => {
    if (action === 'leave' && isAvailability) {
      return confirm({
        title: t('events.leave.response.title'),
        message: t('events.leave.response.message', {
          name: event.host.displayName,
        }),
        confirmLabel: labels.leave,
        isDestructive: true,
      });
    }
    if (action === 'leave') {
      return confirm({
        title: t('events.leave.title'),
        message: t('events.leave.message'),
        confirmLabel: labels.leave,
        cancelLabel: t('events.leave.stay'),
        isDestructive: true,
      });
    }
    if (action === 'decline') {
      return confirm({
        title: t('events.join.declineTitle'),
        message: t('events.join.declineMessage'),
        confirmLabel: labels.decline,
        isDestructive: true,
      });
    }
    const warnings = getJoinWarnings(event, participant);
    return (
      warnings.length === 0 ||
      confirm({
        title: t('events.join.warningTitle'),
        message: warnings.join('\n\n'),
        confirmLabel: t('events.join.anyway'),
      })
    );
  };

  const onPressAction = async (action: AttendanceAction) => {
    const participants = getParticipantsForAction(event, action);
    const hasChoices =
      action === 'decline'
        ? participants.length > 1
        : hasFamily || countRemainingDates(event) > 1;
    if (hasChoices) {
      setSheet({ action, isOpen: true });
    } else if (await confirmAction(action, participants[0])) {
      submitChange({ action, scope: 'date', participants });
    }
  };

  const isAvailable = (action: AttendanceAction) =>
    getParticipantsForAction(event, action).length > 0;

  const renderButton = (action: AttendanceAction) => (
    <Button
      variant={action === 'join' ? 'primary' : 'secondary'}
      label={labels[action]}
      isDisabled={!isAvailable(action)}
      isLoading={mutation.isPending && mutation.variables.action === action}
      onPress={() => onPressAction(action)}
    />
  );

  return (
    <>
      <FieldRow>
        {isAvailable('decline') && renderButton('decline')}
        {isAvailable('leave') && renderButton('leave')}
        {(isAvailable('join') || !isAvailable('leave')) && renderButton('join')}
        {isAvailable('waitlist') && renderButton('waitlist')}
        {isAvailability && isAvailable('leave') && (
          <MessageButton
            variant="primary"
            userId={event.host.id}
            name={event.host.displayName}
          />
        )}
      </FieldRow>
      <Sheet
        title={
          hasFamily
            ? t(`events.join.who.${sheet.action}`)
            : t('events.detail.weeklySeries')
        }
        isOpen={sheet.isOpen}
        onClose={closeSheet}>
        <AttendanceForm
          key={sheet.action}
          event={event}
          action={sheet.action}
          hasFamily={hasFamily}
          submitLabel={labels[sheet.action]}
          onSubmit={submitChange}
        />
      </Sheet>
    </>
  );
}

function getActionLabels(
  t: TFunction,
  event: EventDetail,
): Record<AttendanceAction, string> {
  const waitlist = t('events.join.waitlist');
  const decline = t('events.join.decline');
  if (event.type === 'sub_available') {
    return {
      join: t('events.join.respond'),
      waitlist,
      decline,
      leave: t('events.leave.response.action'),
    };
  }
  const joinLabel = event.requiresApproval
    ? t('events.join.request')
    : t('events.join.join');
  const statuses = new Set(event.familyAttendances.map(({ status }) => status));
  const [sharedStatus] = statuses.size === 1 ? statuses : (['joined'] as const);
  return {
    join: joinLabel,
    waitlist,
    decline,
    leave: t(`events.leave.action.${sharedStatus}`),
  };
}

function describeResult(
  t: TFunction,
  { action, scope, participants }: AttendanceChange,
  changedEvent: EventDetail,
): string {
  if (action === 'leave' || action === 'decline') {
    return t(`events.join.result.${action}`);
  }
  if (changedEvent.type === 'sub_available') {
    return t('events.join.result.responded');
  }
  const status = changedEvent.participants.find(
    ({ userId }) => userId === participants[0].userId,
  )?.status;
  if (status === 'pending' || status === 'waitlisted') {
    return t(`events.join.result.${status}`);
  }
  if (scope === 'series') {
    const dates = getRemainingDates(changedEvent);
    const joinedDates = dates.filter(date =>
      participants.every(({ userId }) => date.attendeeIds.includes(userId)),
    );
    return t('events.join.result.series', {
      joined: joinedDates.length,
      total: dates.length,
    });
  }
  return t('events.join.result.joined');
}

export default AttendanceButtons;
