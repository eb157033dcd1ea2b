import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ClipArt } from '@/assets/svg';
import AppText from '@/components/AppText';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { colors, shadows, spacing } from '@/style/theme';

interface PolaroidProps {
  /** The picture, which should fill its parent. */
  children: ReactNode;
  /** A string is set in the handwriting font. */
  caption?: ReactNode;
  aspectRatio?: number;
  /** Rotation in degrees. */
  tilt?: number;
  hasClip?: boolean;
  /** A thin border and a short caption, for grids. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

function Polaroid({
  children,
  caption,
  aspectRatio = 4 / 3,
  tilt = -2,
  hasClip = false,
  isCompact = false,
  style,
}: PolaroidProps): ReactElement {
  const compactLineCount = useIsTextLarge() ? 2 : 1;
  return (
    <View
      style={[
        styles.frame,
        isCompact && styles.compact,
        { transform: [{ rotate: `${tilt}deg` }] },
        style,
      ]}>
      <View style={[styles.picture, { aspectRatio }]}>{children}</View>
      {typeof caption === 'string' ? (
        <AppText
          variant={isCompact ? 'handSmall' : 'hand'}
          numberOfLines={isCompact ? compactLineCount : undefined}
          isCentered>
          {caption}
        </AppText>
      ) : (
        caption
      )}
      {hasClip && (
        <View aria-hidden style={styles.clip}>
          <ClipArt width={18} height={45} color={colors.muted} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.white,
    boxShadow: shadows.paper,
  },
  compact: { gap: spacing.xs, padding: 5 },
  picture: { overflow: 'hidden', backgroundColor: colors.tint },
  clip: {
    position: 'absolute',
    top: -13,
    left: 16,
    transform: [{ rotate: '-8deg' }],
    pointerEvents: 'none',
  },
});

export default Polaroid;
