import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import Notice from '@/components/Notice';
import { spacing } from '@/style/theme';

/** Keeps a parent from posting a child's games and videos on their own resume, which has no circle. */
function ParentNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <Button
        variant="secondary"
        icon="user-plus"
        label={t('family.addChild.title')}
        onPress={() => navigation.navigate('AddChild')}
      />
      <Notice icon="shield" text={t('family.ownProfileNotice')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});

export default ParentNotice;
