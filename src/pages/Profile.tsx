import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';

import ParentNotice from '@/components/family/ParentNotice';
import ProfileSwitcher from '@/components/family/ProfileSwitcher';
import IconButton from '@/components/IconButton';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import OwnProfileActions from '@/components/people/OwnProfileActions';
import ProfileHero from '@/components/people/ProfileHero';
import QueryFallback from '@/components/QueryFallback';
import ResumeView from '@/components/resume/ResumeView';
import TabHeader from '@/components/TabHeader';
import { useOwnResume } from '@/hooks/resume';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import type { ColorName } from '@/style/theme';

function Profile(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnResume();
  useRefetchOnFocus(query);
  const resume = query.data;

  if (!resume) {
    return (
      <Page>
        <TabHeader
          title={t('people.profile.title')}
          trailing={<SettingsButton color="ink" />}
        />
        <OfflineBanner />
        <QueryFallback query={query} />
      </Page>
    );
  }
  return (
    <ResumeView
      resume={resume}
      hero={
        <ProfileHero
          profile={resume.profile}
          trailing={<SettingsButton color="white" />}
        />
      }
      actions={<OwnProfileActions profile={resume.profile} />}>
      <ProfileSwitcher />
      {resume.profile.role === 'parent' && <ParentNotice />}
    </ResumeView>
  );
}

function SettingsButton({ color }: { color: ColorName }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings"
      color={color}
      label={t('people.profile.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

export default Profile;
