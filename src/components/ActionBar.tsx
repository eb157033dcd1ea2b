import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import FontScaleLimit from '@/components/FontScaleLimit';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { colors, radii, shadows, spacing } from '@/style/theme';

interface ActionBarProps {
  /** Rounded, with a shadow, like the tab bar. */
  isRaised?: boolean;
  children: ReactNode;
}

/** Holds a page's main buttons below its scrolling content, clear of the home indicator. */
function ActionBar({
  isRaised = false,
  children,
}: ActionBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const paddingBottom = Math.max(
    isKeyboardOpen ? 0 : insets.bottom,
    spacing.md,
  );

  return (
    <View style={[styles.bar, isRaised && styles.raised, { paddingBottom }]}>
      <FontScaleLimit>{children}</FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.white,
  },
  raised: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.bar,
  },
});

export default ActionBar;
