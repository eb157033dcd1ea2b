import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import Button from '@/components/Button';
import ListRow from '@/components/ListRow';
import Notice from '@/components/Notice';
import QueryContent from '@/components/QueryContent';
import ScrollPage from '@/components/ScrollPage';
import SectionHeader from '@/components/SectionHeader';
import ExportDataButton from '@/components/settings/ExportDataButton';
import { useDeleteAccount } from '@/hooks/account';
import { useFamily, useFamilyProfiles } from '@/hooks/family';
import { useConfirm } from '@/hooks/useConfirm';
import { spacing } from '@/style/theme';
import { joinList } from '@/utils/format';

function DeleteAccount(): ReactElement {
  const { t } = useTranslation();
  const familyQuery = useFamily({ refetchOnMount: 'always' });
  return (
    <ScrollPage title={t('account.delete.title')}>
      <QueryContent query={familyQuery}>
        {() => <DeletionSummary />}
      </QueryContent>
    </ScrollPage>
  );
}

function DeletionSummary(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const profiles = useFamilyProfiles();
  const deleteAccount = useDeleteAccount();

  const onPressDelete = async () => {
    const isConfirmed = await confirm({
      title: t('account.delete.confirmTitle'),
      message: t('account.delete.confirmMessage', {
        names: joinList(profiles.map(profile => profile.displayName)),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteAccount.mutate();
    }
  };

  return (
    <>
      <View style={styles.group}>
        <SectionHeader
          title={t('account.delete.profiles', { count: profiles.length })}
        />
        {profiles.map(profile => (
          <ListRow
            key={profile.id}
            variant="card"
            title={profile.displayName}
            subtitle={t(`labels.role.${profile.role}`)}
            leading={<Avatar user={profile} />}
          />
        ))}
      </View>
      <AppText>{t('account.delete.effects')}</AppText>
      <Notice tone="warning" text={t('account.delete.warning')} />
      <View style={[styles.group, styles.actions]}>
        <ExportDataButton variant="link" />
        <Button
          variant="secondary"
          label={t('account.delete.keep')}
          onPress={navigation.goBack}
        />
        <Button
          variant="danger"
          icon="trash-2"
          label={t('account.delete.submit')}
          isLoading={deleteAccount.isPending}
          onPress={onPressDelete}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  actions: { marginTop: 'auto' },
});

export default DeleteAccount;
