import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

function Profile(): ReactElement {
  const { t } = useTranslation();
  return <Text role="heading">{t('app.tabs.Profile')}</Text>;
}

export default Profile;
