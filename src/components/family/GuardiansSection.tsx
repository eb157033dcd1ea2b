import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import InvitationSheet from '@/components/family/InvitationSheet';
import UnlinkButton from '@/components/family/UnlinkButton';
import ListRow from '@/components/ListRow';
import SectionHeader from '@/components/SectionHeader';
import { useInviteGuardian } from '@/hooks/familyChanges';
import { spacing } from '@/style/theme';
import type { Family } from '@contract/family';

function GuardiansSection({ family }: { family: Family }): ReactElement {
  const { t } = useTranslation();
  const [isInviting, setIsInviting] = useState(false);
  const inviteGuardian = useInviteGuardian();
  const hasGuardian = family.guardians.length > 0;

  return (
    <View style={styles.section}>
      {hasGuardian ? (
        <View>
          <SectionHeader title={t('family.guardians.title')} />
          <AppText color="muted">{t('family.guardians.explanation')}</AppText>
        </View>
      ) : (
        <EmptyState
          icon="shield"
          message={t('family.guardians.explanation')}
          actionLabel={t('family.guardians.invite')}
          onPressAction={() => setIsInviting(true)}
        />
      )}
      {family.guardians.map(guardian => (
        <ListRow
          key={guardian.id}
          variant="card"
          title={guardian.displayName}
          leading={<Avatar user={guardian} />}
          trailing={
            <UnlinkButton
              person={guardian}
              message={t('family.unlink.guardianMessage')}
              isCompact
            />
          }
        />
      ))}
      {hasGuardian && family.canInviteGuardian && (
        <Button
          variant="tint"
          icon="user-plus"
          label={t('family.guardians.invite')}
          onPress={() => setIsInviting(true)}
        />
      )}
      <InvitationSheet
        title={t('family.guardians.invite')}
        explanation={
          hasGuardian
            ? t('family.guardians.needsApproval')
            : t('family.guardians.howItWorks')
        }
        emailLabel={t('family.guardians.email')}
        isOpen={isInviting}
        onClose={() => setIsInviting(false)}
        onSend={inviteGuardian.mutateAsync}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1, gap: spacing.md },
});

export default GuardiansSection;
