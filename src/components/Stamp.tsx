import { type ReactElement, useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { StampRingArt } from '@/assets/svg';
import { colors, fonts } from '@/style/theme';

const ENTRY_ANIMATION = { duration: 280, easing: Easing.in(Easing.cubic) };
const MAX_FONT_SIZE_RATIO = 0.21;
/** Font size times label length, as a fraction of `size`, that fits across the band. */
const LABEL_FIT_RATIO = 1.4;

interface StampProps {
  label: string;
  color?: 'red' | 'blue' | 'deepGreen' | 'muted';
  size?: number;
  /** Scales down onto the page when it mounts. */
  isAnimated?: boolean;
}

function Stamp({
  label,
  color = 'red',
  size = 72,
  isAnimated = false,
}: StampProps): ReactElement {
  const progress = useSharedValue(isAnimated ? 0 : 1);
  const stampColor = colors[color];
  const fontSize =
    size * Math.min(MAX_FONT_SIZE_RATIO, LABEL_FIT_RATIO / label.length);

  useEffect(() => {
    progress.set(withTiming(1, ENTRY_ANIMATION));
  }, [progress]);

  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { rotate: '-12deg' },
      { scale: interpolate(progress.get(), [0, 1], [2.4, 1]) },
    ],
  }));

  return (
    <Animated.View
      style={[styles.stamp, { width: size, height: size }, entryStyle]}>
      <StampRingArt width={size} height={size} color={stampColor} />
      <View
        style={[
          styles.band,
          { width: size * 1.06, height: size * 0.35, borderColor: stampColor },
        ]}>
        <Text
          allowFontScaling={false}
          style={[styles.label, { fontSize, color: stampColor }]}>
          {label}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  band: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 3,
  },
  label: {
    fontFamily: fonts.bold,
    textTransform: 'uppercase',
    includeFontPadding: false,
  },
});

export default Stamp;
