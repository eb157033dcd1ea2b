import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import BackButton from '@/components/BackButton';
import Hero from '@/components/Hero';
import ListRow from '@/components/ListRow';
import NotificationToggles from '@/components/notifications/NotificationToggles';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import QueryPage from '@/components/QueryPage';
import AccountActions from '@/components/settings/AccountActions';
import AlertCriteriaCard from '@/components/settings/AlertCriteriaCard';
import ColorPicker from '@/components/settings/ColorPicker';
import PreferenceRows from '@/components/settings/PreferenceRows';
import SafetyRows from '@/components/settings/SafetyRows';
import SettingsSection from '@/components/settings/SettingsSection';
import { openPolicyPage, POLICY_PAGES } from '@/hooks/account';
import { useEditableSettings } from '@/hooks/settings';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useOwnUser } from '@/hooks/users';
import { personalColors, spacing } from '@/style/theme';
import type { OwnUser } from '@contract/users';

const HERO_OVERLAP = 68;
const POLICY_ICONS = {
  privacy: 'lock',
  standards: 'file-text',
  contact: 'mail',
} as const;

function Settings(): ReactElement {
  const { t } = useTranslation();
  const userQuery = useOwnUser();
  return (
    <QueryPage title={t('settings.title')} query={userQuery}>
      {user => <SettingsContent savedUser={user} />}
    </QueryPage>
  );
}

function SettingsContent({ savedUser }: { savedUser: OwnUser }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();
  const settings = useEditableSettings(savedUser);
  const { user, saveSettings } = settings;

  return (
    <Page edges={[]}>
      <ScrollView
        bounces={false}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.sm }}>
        <Hero color={user.color} overlap={HERO_OVERLAP}>
          <View style={styles.header}>
            <BackButton color="white" />
            <AppText role="heading" variant="title" color="white">
              {t('settings.title')}
            </AppText>
            <View style={styles.nameBox}>
              {!isTextLarge && (
                <AppText
                  variant="small"
                  color="white"
                  numberOfLines={2}
                  style={styles.name}>
                  {user.displayName}
                </AppText>
              )}
            </View>
            <Avatar user={user} size={36} isOnHero />
          </View>
          <OfflineBanner style={styles.banner} />
        </Hero>
        <View style={styles.content}>
          <AlertCriteriaCard {...settings} />
          <SettingsSection title={t('settings.notifications')}>
            <NotificationToggles />
          </SettingsSection>
          <ColorPicker
            value={user.color}
            onChange={color => saveSettings({ color })}
          />
          <PreferenceRows {...settings} />
          <SafetyRows user={user} />
          <SettingsSection title={t('settings.about')}>
            {POLICY_PAGES.map(page => (
              <ListRow
                key={page}
                icon={POLICY_ICONS[page]}
                title={t(`settings.links.${page}`)}
                onPress={() => openPolicyPage(page)}
              />
            ))}
            <ListRow
              icon="star"
              title={t('settings.credits.title')}
              hasDivider={false}
              onPress={() => navigation.navigate('Credits')}
            />
          </SettingsSection>
          <AccountActions email={user.email} />
        </View>
      </ScrollView>
      <View
        style={[
          styles.statusBarBackground,
          { height: insets.top, backgroundColor: personalColors[user.color] },
        ]}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  nameBox: { flex: 1, marginHorizontal: spacing.sm },
  name: { textAlign: 'right' },
  banner: { marginHorizontal: 0, marginBottom: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  statusBarBackground: { position: 'absolute', top: 0, left: 0, right: 0 },
});

export default Settings;
