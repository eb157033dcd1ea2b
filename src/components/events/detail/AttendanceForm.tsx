import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Avatar from '@/components/Avatar';
import Button from '@/components/Button';
import ScopeField from '@/components/events/ScopeField';
import Notice from '@/components/Notice';
import Tile from '@/components/Tile';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { spacing } from '@/style/theme';
import type { AttendanceAction, AttendanceChange } from '@/type/attendance';
import {
  getCapacityError,
  getJoinWarnings,
  getParticipantsForAction,
  getSeriesCapacityWarning,
} from '@/utils/attendance';
import type { EventScope } from '@contract/eventRequests';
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
  const isTextLarge = useIsTextLarge();
  const candidates = getParticipantsForAction(event, action);
  const isJoining = action === 'join' || action === 'waitlist';
  const [selectedIds, setSelectedIds] = useState(
    candidates
      .filter(
        ({ isInvited }) => candidates.length === 1 || (isInvited && isJoining),
      )
      .map(({ userId }) => userId),
  );
  const [scope, setScope] = useState<EventScope>('date');
  const participants = candidates.filter(({ userId }) =>
    selectedIds.includes(userId),
  );
  const warnings = isJoining
    ? participants.flatMap(participant => getJoinWarnings(event, participant))
    : [];
  const capacityError =
    action === 'join' ? getCapacityError(event, participants.length) : null;
  const seriesWarning =
    action === 'join' && scope === 'series'
      ? getSeriesCapacityWarning(event, participants.length)
      : null;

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
              style={[styles.tile, isTextLarge && styles.wideTile]}>
              <Avatar user={{ displayName, color, avatarUrl: null }} />
            </Tile>
          ))}
        </View>
      )}
      {action !== 'decline' && (
        <ScopeField event={event} value={scope} onChange={setScope} />
      )}
      {warnings.map(warning => (
        <Notice key={warning} tone="warning" text={warning} />
      ))}
      {seriesWarning !== null && <Notice tone="warning" text={seriesWarning} />}
      {capacityError !== null && <Notice tone="error" text={capacityError} />}
      <Button
        variant={action === 'leave' ? 'danger' : 'primary'}
        label={submitLabel}
        isDisabled={participants.length === 0 || capacityError !== null}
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
  wideTile: { flexBasis: '100%' },
});

export default AttendanceForm;
