import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import AppText from '@/components/AppText';
import { colors, radii } from '@/style/theme';

const MAX_SHOWN_COUNT = 99;

interface BadgeProps {
  count: number;
  color?: 'red' | 'grass';
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing when `count` is 0. */
function Badge({
  count,
  color = 'red',
  style,
}: BadgeProps): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, { backgroundColor: colors[color] }, style]}>
      <AppText
        variant="captionStrong"
        color={color === 'red' ? 'white' : 'ink'}
        maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

export default Badge;
