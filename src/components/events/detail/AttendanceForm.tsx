import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '@/components/Avatar';
import Button from '@/components/Button';
import ScopeField from '@/components/events/ScopeField';
import Notice from '@/components/Notice';
import Tile from '@/components/Tile';
import { spacing } from '@/style/theme';
import type { AttendanceAction, AttendanceChange } from '@/type/attendance';
import { getJoinWarnings, getParticipantsForAction } from '@/utils/attendance';
import type { EventScope } from '@contract/eventRequests';
import { getSpotsLeft } from '@contract/eventRules';
import type { EventDetail } from '@contract/events';

interface AttendanceFormProps {
  event: EventDetail;
  action: AttendanceAction;
  hasFamily: boolean;
  submitLabel: string;
  onSubmit: (change: AttendanceChange) => void;
}

/** Asks which family members and which dates `action` applies to. */
function AttendanceForm({
  event,
  action,
  hasFamily,
  submitLabel,
  onSubmit,
}: AttendanceFormProps): ReactElement {
  const { t } = useTranslation();
  const candidates = getParticipantsForAction(event, action);
  const [selectedIds, setSelectedIds] = useState(
    candidates.length === 1 ? [candidates[0].userId] : [],
  );
  const [scope, setScope] = useState<EventScope>('date');
  const participants = candidates.filter(({ userId }) =>
    selectedIds.includes(userId),
  );
  const warnings =
    action === 'leave'
      ? []
      : participants.flatMap(participant =>
          getJoinWarnings(event, participant),
        );
  const spotsLeft = getSpotsLeft(event) ?? Infinity;
  const exceedsSpots =
    action === 'join' &&
    !event.requiresApproval &&
    participants.length > spotsLeft;

  const onPressCandidate = (userId: string) =>
    setSelectedIds(ids =>
      ids.includes(userId) ? ids.filter(id => id !== userId) : [...ids, userId],
    );

  return (
    <>
      {hasFamily && (
        <View style={styles.tiles}>
          {candidates.map(({ userId, displayName, color }) => (
            <Tile
              key={userId}
              role="checkbox"
              label={displayName}
              isSelected={selectedIds.includes(userId)}
              onPress={() => onPressCandidate(userId)}
              style={styles.tile}>
              <Avatar user={{ displayName, color, avatarUrl: null }} />
            </Tile>
          ))}
        </View>
      )}
      {action !== 'waitlist' && (
        <ScopeField event={event} value={scope} onChange={setScope} />
      )}
      {warnings.map(warning => (
        <Notice key={warning} tone="warning" text={warning} />
      ))}
      {exceedsSpots && (
        <Notice
          tone="error"
          text={t('events.join.tooFewSpots', { count: spotsLeft })}
        />
      )}
      <Button
        variant={action === 'leave' ? 'danger' : 'primary'}
        label={submitLabel}
        isDisabled={participants.length === 0 || exceedsSpots}
        onPress={() => onSubmit({ action, scope, participants })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
});

export default AttendanceForm;
