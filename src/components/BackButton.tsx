import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import IconButton from '@/components/IconButton';
import { type ColorName, spacing } from '@/style/theme';

interface BackButtonProps {
  color?: ColorName;
  /** Replaces going back in the stack. */
  onPress?: () => void;
}

function BackButton({ color, onPress }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      color={color}
      label={t('common.back')}
      onPress={onPress ?? navigation.goBack}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the chevron, not its touch target, with the gutter.
  button: { marginLeft: -spacing.md },
});

export default BackButton;
