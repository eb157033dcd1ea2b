import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Sheet, { type SheetControlProps } from '@/components/Sheet';
import Touchable from '@/components/Touchable';
import { colors, radii, sizes, spacing } from '@/style/theme';
import type { Option, OptionValue } from '@/type/option';

interface OptionSheetProps<
  Value extends OptionValue,
> extends SheetControlProps {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice. Choosing closes the sheet. */
function OptionSheet<Value extends OptionValue>({
  title,
  isOpen,
  onClose,
  options,
  value,
  onChange,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
              style={[styles.option, isSelected && styles.selected]}>
              {option.icon && <Icon name={option.icon} color="deepGreen" />}
              <AppText
                variant={isSelected ? 'bodyStrong' : 'body'}
                style={styles.label}>
                {option.label}
              </AppText>
              {isSelected && <Icon name="check" color="deepGreen" />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
  },
  selected: { backgroundColor: colors.tint },
  label: { flex: 1 },
});

export default OptionSheet;
