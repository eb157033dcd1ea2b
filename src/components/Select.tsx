import { Picker } from '@react-native-picker/picker';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import FieldFrame, { type FieldProps } from '@/components/FieldFrame';
import Icon from '@/components/Icon';
import Sheet from '@/components/Sheet';
import Touchable from '@/components/Touchable';
import { inputStyles } from '@/style/input';
import { colors, fonts, spacing } from '@/style/theme';
import type { Option, OptionValue } from '@/type/option';

interface SelectProps<Value extends OptionValue> extends FieldProps {
  /** Include an option whose value is null to let the user clear the field. */
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Shown while no option has `value`. */
  placeholder?: string;
}

/** On iOS the picker is a wheel, shown in a sheet. Elsewhere it overlays the box and opens its own list. */
function Select<Value extends OptionValue>({
  options,
  value,
  onChange,
  placeholder,
  ...fieldProps
}: SelectProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isActive, setIsActive] = useState(false);
  const { label, error } = fieldProps;
  const isWheel = Platform.OS === 'ios';
  const selectedOption = options.find(option => option.value === value);
  const valueText = selectedOption?.label ?? placeholder ?? t('common.choose');

  const onValueChange = (pickerValue: string) => {
    const chosenOption = options.find(
      option => String(option.value) === pickerValue,
    );
    if (chosenOption) {
      onChange(chosenOption.value);
    }
  };

  const box = (
    <View
      aria-hidden
      style={[
        inputStyles.box,
        styles.box,
        isActive && inputStyles.focused,
        Boolean(error) && inputStyles.invalid,
      ]}>
      <AppText
        color={selectedOption && value !== null ? 'ink' : 'muted'}

        style={inputStyles.value}>
        {valueText}
      </AppText>
      <Icon name="chevron-down" size={16} color="muted" />
    </View>
  );
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={String(value)}
      onValueChange={onValueChange}
      onFocus={() => setIsActive(true)}
      onBlur={() => setIsActive(false)}
      itemStyle={styles.wheelItem}
      style={isWheel ? undefined : styles.overlay}>
      {!selectedOption && (
        <Picker.Item label={valueText} value={String(value)} />
      )}
      {options.map(option => (
        <Picker.Item
          key={String(option.value)}
          label={option.label}
          value={String(option.value)}
        />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <FieldFrame {...fieldProps}>
        <View>
          {box}
          {picker}
        </View>
      </FieldFrame>
    );
  }
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={() => setIsActive(true)}>
        {box}
      </Touchable>
      <Sheet
        title={label}
        isOpen={isActive}
        onClose={() => setIsActive(false)}
        hasDraggableContent>
        {picker}
        <Button label={t('common.done')} onPress={() => setIsActive(false)} />
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingRight: spacing.sm },
  // TalkBack skips a view whose opacity is exactly 0.
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.004,
  },
  wheelItem: { fontFamily: fonts.regular, color: colors.ink },
});

export default memo(Select) as typeof Select;
