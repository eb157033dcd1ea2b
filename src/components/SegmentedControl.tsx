import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import AppText from '@/components/AppText';
import Touchable from '@/components/Touchable';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import {
  colors,
  radii,
  sizes,
  spacing,
  LIMITED_FONT_SCALE,
} from '@/style/theme';
import type { Option, OptionValue } from '@/type/option';

interface SegmentedControlProps<Value extends OptionValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  background?: 'card' | 'white';
  style?: StyleProp<ViewStyle>;
}

function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  background = 'card',
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[
        styles.control,
        isTextLarge && styles.wrapping,
        { backgroundColor: colors[background] },
        style,
      ]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'white' : 'muted'}
                isCentered
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderRadius: radii.button },
  wrapping: { flexWrap: 'wrap' },
  target: {
    minHeight: sizes.touchTarget,
    flexGrow: 1,
    flexShrink: 1,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  selected: { backgroundColor: colors.deepGreen },
});

export default SegmentedControl;
