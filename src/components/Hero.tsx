import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import {
  StatusBar,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PersonalColor } from '@contract/enums';
import { colors, personalColors, spacing } from '@/style/theme';

const STRIPE_COUNT = 15;

interface HeroProps {
  color: PersonalColor;
  /** How far the next sibling overlaps the hero's bottom edge. */
  overlap?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pinstriped header in a personal color that extends under the status bar. Use in `<Page edges={[]}>`. */
function Hero({
  color,
  overlap = 0,
  style,
  children,
}: HeroProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const heroStyle = {
    backgroundColor: personalColors[color],
    paddingTop: insets.top + spacing.md,
    paddingBottom: overlap + spacing.lg,
    marginBottom: -overlap,
  };

  return (
    <View style={[styles.hero, heroStyle, style]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={[StyleSheet.absoluteFill, styles.stripes]}>
        {Array.from({ length: STRIPE_COUNT }, (_, index) => (
          <View key={index} style={styles.stripe} />
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: spacing.gutter },
  stripes: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    pointerEvents: 'none',
  },
  stripe: { width: 1, backgroundColor: colors.pinstripe },
});

export default Hero;
