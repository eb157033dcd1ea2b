import { useState, type ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppText from '@/components/AppText';
import ListRow from '@/components/ListRow';
import ExportDataButton from '@/components/settings/ExportDataButton';
import SettingsSection from '@/components/settings/SettingsSection';
import Sheet from '@/components/Sheet';
import { useFamily } from '@/hooks/family';
import type { OwnUser } from '@contract/users';

function SafetyRows({ user }: { user: OwnUser }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const invitationCount = useFamily().data?.invitations.filter(
    ({ action }) => action,
  ).length;

  return (
    <SettingsSection title={t('settings.familyAndSafety')}>
      <ListRow
        icon="users-round"
        title={t('family.title')}
        value={
          invitationCount
            ? t('family.toAnswer', { invitationCount })
            : undefined
        }
        onPress={() => navigation.navigate('Family')}
      />
      {user.isMinor && (
        <ListRow
          icon="shield"
          title={t('settings.circle')}
          onPress={() => navigation.navigate('Circle')}
        />
      )}
      <ListRow
        icon="ban"
        title={t('settings.blockedPeople')}
        onPress={() => navigation.navigate('BlockedPeople')}
      />
      {user.isModerator && (
        <ListRow
          icon="flag"
          title={t('settings.reports')}
          onPress={() => navigation.navigate('Reports')}
        />
      )}
      <ListRow
        icon="download"
        title={t('account.export.title')}
        hasDivider={false}
        onPress={() => setIsExportOpen(true)}
      />
      <Sheet
        title={t('account.export.title')}
        isOpen={isExportOpen}
        onClose={() => setIsExportOpen(false)}>
        <AppText>{t('account.export.explanation')}</AppText>
        <ExportDataButton variant="primary" />
      </Sheet>
    </SettingsSection>
  );
}

export default SafetyRows;
