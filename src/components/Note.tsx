import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import AppText from '@/components/AppText';
import { colors, shadows, spacing } from '@/style/theme';

/** Keeps a word on one line of a narrow note. */
const MAX_FONT_SCALE = 1.3;

interface NoteProps {
  text: string;
  /** A large first line, such as a number. */
  headline?: string;
  /** Rotation in degrees. */
  tilt?: number;
  isCompact?: boolean;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

/** A sticky note. */
function Note({
  text,
  headline,
  tilt = 3,
  isCompact = false,
  numberOfLines,
  style,
}: NoteProps): ReactElement {
  return (
    <View
      accessible
      style={[
        styles.note,
        isCompact && styles.compact,
        { transform: [{ rotate: `${tilt}deg` }] },
        style,
      ]}>
      {headline ? (
        <AppText
          variant="handLarge"
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {headline}
        </AppText>
      ) : null}
      <AppText
        variant={isCompact ? 'handSmall' : 'hand'}
        numberOfLines={numberOfLines}
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    justifyContent: 'center',
    padding: 10,
    backgroundColor: colors.note,
    boxShadow: shadows.paper,
  },
  compact: { paddingVertical: spacing.xs },
});

export default Note;
