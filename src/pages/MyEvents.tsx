import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

function MyEvents(): ReactElement {
  const { t } = useTranslation();
  return <Text role="heading">{t('app.tabs.MyEvents')}</Text>;
}

export default MyEvents;
