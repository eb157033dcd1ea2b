import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/assets/svg';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { colors, radii, sizes, spacing } from '@/style/theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** A `button` chip opens options and shows a chevron. The others show a check when selected. */
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
  'aria-label'?: string;
}

function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'checkbox',
  icon,
  'aria-label': accessibleName = label,
}: ChipProps): ReactElement {
  const isButton = role === 'button';
  const leadingIcon = isSelected && !isButton ? 'check' : icon;

  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={isButton ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}>
      <View
        style={[
          styles.chip,
          isButton && styles.withChevron,
          isSelected && styles.selected,
        ]}>
        {leadingIcon && <Icon name={leadingIcon} size={15} color="deepGreen" />}
        <AppText
          variant="label"
          numberOfLines={isButton ? 1 : undefined}
          style={styles.label}>
          {label}
        </AppText>
        {isButton && <Icon name="chevron-down" size={14} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  withChevron: { gap: 2, paddingRight: spacing.sm },
  selected: { borderColor: colors.grass, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
});

export default Chip;
