import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { useCheckIn } from '@/hooks/hosting';
import { colors, radii, sizes, spacing } from '@/style/theme';
import type { Attendee } from '@contract/hosting';

interface CheckInBoxProps {
  eventId: string;
  attendee: Attendee;
  isDisabled: boolean;
}

function CheckInBox({
  eventId,
  attendee: { userId, displayName, isCheckedIn },
  isDisabled,
}: CheckInBoxProps): ReactElement {
  const { t } = useTranslation();
  const checkIn = useCheckIn(eventId, userId);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isCheckedIn}
      aria-label={t('hosting.attendees.checkInPerson', { name: displayName })}
      disabled={isDisabled || checkIn.isPending}
      onPress={() => checkIn.mutate(!isCheckedIn)}
      style={[styles.box, isCheckedIn && styles.checked]}>
      <Icon
        name={isCheckedIn ? 'check' : 'user-check'}
        color={isCheckedIn ? 'ink' : 'muted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: spacing.xs,
    borderWidth: 1,
    borderColor: colors.muted,
    borderRadius: radii.button,
  },
  checked: { borderColor: colors.grass, backgroundColor: colors.grass },
});

export default CheckInBox;
