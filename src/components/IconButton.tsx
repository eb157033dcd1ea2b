import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { IconName } from '@/assets/svg';
import Badge from '@/components/Badge';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { type ColorName, colors, opacities, radii, sizes } from '@/style/theme';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'filled' | 'outlined' | 'primary';
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'ink',
  badgeCount = 0,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}>
      <Icon name={icon} size={22} color={color} />
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: { backgroundColor: colors.transparent },
  filled: { backgroundColor: colors.card },
  outlined: {
    backgroundColor: colors.white,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  primary: { backgroundColor: colors.grass },
  disabled: { opacity: opacities.disabled },
  badge: { position: 'absolute', top: -2, right: -3 },
});

export default IconButton;
