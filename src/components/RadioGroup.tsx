import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Touchable from '@/components/Touchable';
import { useErrorScrollTarget } from '@/hooks/useErrorScroll';
import { colors, radii, sizes, spacing } from '@/style/theme';
import type { Option, OptionValue } from '@/type/option';

interface RadioGroupProps<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  error?: string;
  /** One option a line, under the label. Otherwise the options follow the label on its line. */
  isStacked?: boolean;
}

function RadioGroup<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  error,
  isStacked = false,
}: RadioGroupProps<Value>): ReactElement {
  const groupRef = useErrorScrollTarget(Boolean(error));

  return (
    <View ref={groupRef}>
      <View style={!isStacked && styles.inline}>
        <AppText variant="label">{label}</AppText>
        <View
          role="radiogroup"
          aria-label={label}
          style={!isStacked && styles.inlineOptions}>
          {options.map(option => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={String(option.value)}
                role="radio"
                aria-checked={isSelected}
                onPress={() => onChange(option.value)}
                style={styles.option}>
                <View style={[styles.ring, isSelected && styles.selectedRing]}>
                  {isSelected && <View style={styles.dot} />}
                </View>
                <AppText style={styles.optionLabel}>{option.label}</AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
      {error ? (
        <AppText role="alert" variant="small" color="red">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  inlineOptions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: spacing.lg,
  },
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  optionLabel: { flexShrink: 1 },
  ring: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.muted,
    borderRadius: radii.pill,
  },
  selectedRing: { borderColor: colors.deepGreen },
  dot: {
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.deepGreen,
  },
});

export default memo(RadioGroup) as typeof RadioGroup;
