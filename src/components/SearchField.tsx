import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  type TextInput,
  View,
  type ViewStyle,
} from 'react-native';

import AppTextInput from '@/components/AppTextInput';
import FontScaleLimit from '@/components/FontScaleLimit';
import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import { inputStyles } from '@/style/input';

interface SearchFieldProps {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
  maxLength?: number;
  style?: StyleProp<ViewStyle>;
}

function SearchField({
  label,
  value,
  onChangeText,
  placeholder = label,
  style,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        inputStyles.box,
        value !== '' && inputStyles.withTrailingButton,
        isFocused && inputStyles.focused,
        style,
      ]}>
      <Icon name="search" color={isFocused ? 'ink' : 'muted'} />
      <FontScaleLimit>
        <AppTextInput
          {...inputProps}
          role="searchbox"
          aria-label={label}
          value={value}
          onChangeText={onChangeText}
          placeholder={placeholder}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </FontScaleLimit>
      {value !== '' && (
        <IconButton
          icon="circle-x"
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

export default SearchField;
