import { useState, type ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionSheet from '@/components/ActionSheet';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import { useSignOut } from '@/hooks/account';
import { spacing } from '@/style/theme';

function AccountActions({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.actions}>
      <AppText variant="small" color="muted" isCentered>
        {t('account.signedInAs', { email })}
      </AppText>
      <Button
        variant="secondary"
        icon="log-out"
        label={t('account.signOut.title')}
        isLoading={signOut.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <Button
        variant="dangerLink"
        icon="trash-2"
        label={t('account.delete.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <ActionSheet
        title={t('account.signOut.title')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          {
            icon: 'log-out',
            label: t('account.signOut.thisDevice'),
            description: t('account.signOut.thisDeviceHint'),
            onPress: () => signOut.mutate({ allDevices: false }),
          },
          {
            icon: 'lock',
            label: t('account.signOut.allDevices'),
            description: t('account.signOut.allDevicesHint'),
            onPress: () => signOut.mutate({ allDevices: true }),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});

export default AccountActions;
