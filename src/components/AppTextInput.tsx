import { type ReactElement, type Ref, useContext } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import AppText from '@/components/AppText';
import { MaxFontScaleContext } from '@/components/FontScaleLimit';
import { inputStyles } from '@/style/input';
import { colors, LIMITED_FONT_SCALE, spacing } from '@/style/theme';

interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A native placeholder clips, so it is left transparent for screen readers and drawn as text that wraps. */
function AppTextInput({
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const maxFontScale = useContext(MaxFontScaleContext);
  const { placeholder, value, multiline } = inputProps;

  return (
    <View style={styles.container}>
      {placeholder && !value && !multiline ? (
        <View aria-hidden style={styles.placeholder}>
          <AppText color="muted" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {placeholder}
          </AppText>
        </View>
      ) : null}
      <TextInput
        maxFontSizeMultiplier={maxFontScale}
        placeholderTextColor={multiline ? colors.muted : colors.transparent}
        cursorColor={colors.deepGreen}
        {...inputProps}
        style={[inputStyles.text, style]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  // The negative margin puts the input over the placeholder, and the taller of the two sets the height.
  placeholder: {
    width: '100%',
    marginRight: '-100%',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
});

export default AppTextInput;
