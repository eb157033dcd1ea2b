import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import Button from '@/components/Button';
import MessageButton from '@/components/chat/MessageButton';
import FieldRow from '@/components/FieldRow';
import type { AttendeeSelection } from '@/components/hosting/AttendeeMenu';
import CheckInBox from '@/components/hosting/CheckInBox';
import ListRow from '@/components/ListRow';
import { useApproveAttendee } from '@/hooks/hosting';
import { colors, radii, sizes, spacing } from '@/style/theme';
import { formatAges } from '@/utils/format';
import { joinDetails } from '@contract/formatting';
import type { Attendee } from '@contract/hosting';

interface AttendeeRowProps {
  eventId: string;
  attendee: Attendee;
  /** Shows the tryout number instead of the avatar. */
  hasNumber: boolean;
  hasCheckIn: boolean;
  isEditable: boolean;
  onSelect: (selection: AttendeeSelection) => void;
  /** Shown below the row. */
  children?: ReactNode;
}

function AttendeeRow({
  eventId,
  attendee,
  hasNumber,
  hasCheckIn,
  isEditable,
  onSelect,
  children,
}: AttendeeRowProps): ReactElement {
  const { t } = useTranslation();
  const { userId, displayName, age, guardian, tryoutNumber, status } = attendee;
  const positions = attendee.positions.map(position =>
    t(`labels.position.${position}`),
  );

  return (
    <View style={styles.row}>
      <ListRow
        hasDivider={false}
        title={displayName}
        subtitle={joinDetails(positions) || t(`labels.role.${attendee.role}`)}
        caption={[
          age !== null && formatAges(age),
          guardian &&
            t('hosting.attendees.guardian', { name: guardian.displayName }),
        ]
          .filter(Boolean)
          .join('\n')}
        leading={
          hasNumber && tryoutNumber !== null ? (
            <View style={styles.number}>
              <AppText variant="heading">{tryoutNumber}</AppText>
            </View>
          ) : (
            <Avatar user={attendee} size={sizes.touchTarget} />
          )
        }
        trailing={
          <>
            <MessageButton
              variant="icon"
              userId={guardian?.id ?? userId}
              name={guardian?.displayName ?? displayName}
            />
            {hasCheckIn && status === 'joined' && (
              <CheckInBox
                eventId={eventId}
                attendee={attendee}
                isDisabled={!isEditable}
              />
            )}
          </>
        }
        onPress={() => onSelect({ attendee, overlay: 'menu' })}
      />
      {children && <View style={styles.actions}>{children}</View>}
      {status === 'pending' && isEditable && (
        <RequestActions
          eventId={eventId}
          attendee={attendee}
          onSelect={onSelect}
        />
      )}
    </View>
  );
}

function RequestActions({
  eventId,
  attendee,
  onSelect,
}: Pick<AttendeeRowProps, 'eventId' | 'attendee' | 'onSelect'>): ReactElement {
  const { t } = useTranslation();
  const approveAttendee = useApproveAttendee(eventId, attendee);
  const name = attendee.displayName;
  return (
    <View style={styles.actions}>
      <FieldRow minColumnWidth={110}>
        <Button
          isCompact
          variant="secondary"
          label={t('hosting.attendees.decline')}
          aria-label={t('hosting.attendees.declinePerson', { name })}
          onPress={() => onSelect({ attendee, overlay: 'removal' })}
        />
        <Button
          isCompact
          icon="check"
          label={t('hosting.attendees.approve')}
          aria-label={t('hosting.attendees.approvePerson', { name })}
          isLoading={approveAttendee.isPending}
          onPress={approveAttendee.mutate}
        />
      </FieldRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  number: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radii.input,
    backgroundColor: colors.paper,
    transform: [{ rotate: '-3deg' }],
  },
  actions: { paddingBottom: spacing.md },
});

export default memo(AttendeeRow);
