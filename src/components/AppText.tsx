import { type ReactElement, useContext } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { MaxFontScaleContext } from '@/components/FontScaleLimit';
import {
  type ColorName,
  colors,
  type TextVariant,
  typography,
  LIMITED_FONT_SCALE,
} from '@/style/theme';

const TITLE_VARIANTS: TextVariant[] = ['display', 'title'];

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

function AppText({
  variant = 'body',
  color = 'ink',
  isCentered = false,
  maxFontSizeMultiplier = TITLE_VARIANTS.includes(variant)
    ? LIMITED_FONT_SCALE
    : undefined,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={
        maxFontSizeMultiplier
          ? Math.min(maxFontSizeMultiplier, maxFontScale ?? Infinity)
          : maxFontScale
      }
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});

export default AppText;
