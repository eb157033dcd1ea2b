import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { IconName } from '@/assets/svg';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { colors, radii, spacing } from '@/style/theme';

interface TileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** Shown above the label in place of an icon, such as an avatar. */
  children?: ReactNode;
  role?: 'radio' | 'checkbox';
  style?: StyleProp<ViewStyle>;
}

function Tile({
  label,
  isSelected,
  onPress,
  icon,
  children,
  role = 'radio',
  style,
}: TileProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selected, style]}>
      {isSelected && (
        <View style={styles.check}>
          <Icon name="check" size={14} />
        </View>
      )}
      {icon ? <Icon name={icon} size={22} /> : children}
      <AppText variant={isSelected ? 'captionStrong' : 'caption'} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radii.button,
    backgroundColor: colors.white,
  },
  check: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  selected: { borderColor: colors.deepGreen, backgroundColor: colors.grass },
});

export default Tile;
