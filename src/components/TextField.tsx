import {
  memo,
  type ReactElement,
  type ReactNode,
  type Ref,
  useState,
} from 'react';
import {
  StyleSheet,
  type TextInput,
  type TextInputProps,
  View,
} from 'react-native';

import type { IconName } from '@/assets/svg';
import AppTextInput from '@/components/AppTextInput';
import FieldFrame, { type FieldProps } from '@/components/FieldFrame';
import Icon from '@/components/Icon';
import { inputStyles } from '@/style/input';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Shows a count of code points. Longer text is kept, and refused by the form's schema. */
  characterLimit?: number;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

function TextField({
  label,
  error,
  hint,
  style,
  characterLimit,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const counter =
    characterLimit === undefined
      ? undefined
      : `${Array.from(inputProps.value ?? '').length} / ${characterLimit}`;

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      annotation={counter}
      style={style}>
      <View
        style={[
          inputStyles.box,
          Boolean(trailing) && inputStyles.withTrailingButton,
          isFocused && inputStyles.focused,
          Boolean(error) && inputStyles.invalid,
        ]}>
        {icon && <Icon name={icon} color="muted" />}
        <AppTextInput
          aria-label={label}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputProps.multiline && styles.multiline}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 72, maxHeight: 220, textAlignVertical: 'top' },
});

export default memo(TextField);
