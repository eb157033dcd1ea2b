import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { colors, opacities, radii, sizes, spacing } from '@/style/theme';

const THUMB_TRAVEL = 20;
const THUMB_ANIMATION = { duration: 150 };

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  hint?: string;
  isDisabled?: boolean;
  hasDivider?: boolean;
}

/** A labelled switch whose whole row is the touch target. */
function Toggle({
  label,
  value,
  onChange,
  hint,
  isDisabled = false,
  hasDivider = false,
}: ToggleProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, THUMB_ANIMATION) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.row, hasDivider && styles.divider]}>
      <View style={styles.text}>
        <AppText color={isDisabled ? 'muted' : 'ink'}>{label}</AppText>
        {hint ? (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        ) : null}
      </View>
      <View
        style={[
          styles.track,
          value && styles.activeTrack,
          isDisabled && styles.disabled,
        ]}>
        <Animated.View style={[styles.thumb, thumbStyle]}>
          {value && <Icon name="check" size={14} color="deepGreen" />}
        </Animated.View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  disabled: { opacity: opacities.disabled },
  text: { flex: 1 },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.rule,
  },
  activeTrack: { backgroundColor: colors.grass },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});

export default memo(Toggle);
