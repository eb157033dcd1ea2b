import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '@/assets/svg';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Touchable, { type TouchableProps } from '@/components/Touchable';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { type ColorName, colors, radii, sizes, spacing } from '@/style/theme';

const LABEL_COLORS = {
  primary: 'ink',
  secondary: 'ink',
  tint: 'deepGreen',
  danger: 'white',
  link: 'deepGreen',
  dangerLink: 'red',
} satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof LABEL_COLORS;

interface ButtonProps extends Omit<
  TouchableProps,
  'children' | 'disabled' | 'onPress'
> {
  label: string;
  onPress?: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const isLink = variant === 'link' || variant === 'dangerLink';
  const labelColor = isDisabled ? 'muted' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...touchableProps}
      disabled={isDisabled || isLoading}
      onPress={() => onPress?.()}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        isDisabled && !isLink && styles.disabled,
        style,
      ]}>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      )}
      {icon && !isLoading && !isTextLarge && (
        <Icon name={icon} size={isCompact ? 16 : 18} color={labelColor} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={labelColor}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, gap: 6 },
  primary: { backgroundColor: colors.grass },
  secondary: {
    backgroundColor: colors.white,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  tint: { backgroundColor: colors.tint },
  danger: { backgroundColor: colors.red },
  link: { paddingHorizontal: spacing.xs },
  dangerLink: { paddingHorizontal: spacing.xs },
  disabled: {
    backgroundColor: colors.cancelled,
    borderColor: colors.cancelled,
  },
  label: { flexShrink: 1 },
});

export default Button;
