import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import Stamp from '@/components/Stamp';
import { useInviteUser } from '@/hooks/hosting';
import { spacing } from '@/style/theme';
import type { InvitationStatus } from '@contract/hosting';

const STAMP_SIZE = 62;
const STAMP_COLORS = {
  invited: 'deepGreen',
  declined: 'red',
  joined: 'blue',
  pending: 'muted',
  waitlisted: 'muted',
} as const;

interface InviteControlProps {
  eventId: string;
  userId: string;
  status: InvitationStatus | null;
  /** The accessible name of the button. */
  label: string;
}

/** An Invite button that becomes a stamp once the person is invited or signed up. */
function InviteControl({
  eventId,
  userId,
  status,
  label,
}: InviteControlProps): ReactElement {
  const { t } = useTranslation();
  const inviteUser = useInviteUser(eventId, userId);

  if (status === null) {
    return (
      <Button
        isCompact
        label={t('hosting.invitations.invite')}
        aria-label={label}
        isLoading={inviteUser.isPending}
        onPress={inviteUser.mutate}
        style={styles.button}
      />
    );
  }
  return (
    <View accessible aria-live="polite" style={styles.stamp}>
      <Stamp
        label={t(`hosting.invitations.status.${status}`)}
        color={STAMP_COLORS[status]}
        size={STAMP_SIZE}
        isAnimated={!inviteUser.isIdle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: STAMP_SIZE + spacing.sm },
  stamp: { margin: spacing.xs },
});

export default InviteControl;
