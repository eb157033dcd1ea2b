import type { ReactElement } from 'react';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import Button from '@/components/Button';
import Card from '@/components/Card';
import FieldRow from '@/components/FieldRow';
import { useAnswerFamilyInvitation } from '@/hooks/familyChanges';
import { useConfirm } from '@/hooks/useConfirm';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { spacing } from '@/style/theme';
import type { FamilyInvitation } from '@contract/family';

function InvitationCard({
  invitation,
}: {
  invitation: FamilyInvitation;
}): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const answer = useAnswerFamilyInvitation(invitation.id);
  const isTextLarge = useIsTextLarge();
  const { action } = invitation;
  const pendingAnswer = answer.isPending ? answer.variables : null;
  const deleteLabel = action
    ? t('family.invitation.decline')
    : t('family.invitation.withdraw');

  const onPressDelete = async () => {
    const isConfirmed = await confirm({
      title: action
        ? t('family.invitation.declineTitle')
        : t('family.invitation.withdrawTitle'),
      confirmLabel: deleteLabel,
      isDestructive: true,
    });
    if (isConfirmed) {
      answer.mutate('delete');
    }
  };

  return (
    <Card variant="paper" style={styles.card}>
      <View style={styles.summary}>
        {!isTextLarge && <Avatar user={invitation.minor} />}
        <AppText style={styles.text}>
          {describeInvitation(t, invitation)}
        </AppText>
      </View>
      <FieldRow minColumnWidth={110}>
        <Button
          variant="secondary"
          label={deleteLabel}
          isLoading={pendingAnswer === 'delete'}
          onPress={onPressDelete}
        />
        {action && (
          <Button
            label={t(`family.invitation.${action}`)}
            isLoading={pendingAnswer === action}
            onPress={() => answer.mutate(action)}
          />
        )}
      </FieldRow>
    </Card>
  );
}

function describeInvitation(
  t: TFunction,
  { kind, status, action, email, minor, adult }: FamilyInvitation,
): string {
  const values = {
    email,
    minorName: minor.displayName,
    adultName: adult?.displayName,
  };
  if (kind === 'handover') {
    return action
      ? t('family.invitation.text.acceptHandover', values)
      : t('family.invitation.text.sentHandover', values);
  }
  if (status === 'awaiting_approval') {
    return action
      ? t('family.invitation.text.approve', values)
      : t('family.invitation.text.awaitingApproval', values);
  }
  return action
    ? t('family.invitation.text.acceptGuardian', values)
    : t('family.invitation.text.sentGuardian', values);
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, minWidth: 0 },
});

export default InvitationCard;
