import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '@/style/theme';
import type { PinMapProps } from '@/type/device';

const DIRT_COLOR = '#e2ab74';

/** The pin on a drawn ballfield, for builds without Google Maps. */
function BallfieldMap({ label, style }: PinMapProps): JSX.Element {
  return (
    <View accessible role="img" aria-label={label} style={[styles.map, style]}>
      <Svg viewBox="-10 -4 260 216" style={styles.drawing}>
        <Path
          d="M120 192L10 82C34 -8 206 -8 230 82Z"
          fill={colors.grass}
          stroke={DIRT_COLOR}
          strokeWidth={6}
          strokeLinejoin="round"
        />
        <Path d="M120 194L58 132C72 72 168 72 182 132Z" fill={DIRT_COLOR} />
        <Path
          d="M120 180L82 142L120 104L158 142Z"
          fill={colors.grass}
          stroke={colors.white}
          strokeWidth={3}
        />
        <Path
          d="M120 138C108 118 94 102 94 84a26 26 0 0 1 52 0C146 102 132 118 120 138Z"
          fill={colors.red}
          stroke={colors.white}
          strokeWidth={3}
        />
        <Circle cx={120} cy={84} r={9} fill={colors.white} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { backgroundColor: colors.tint, overflow: 'hidden' },
  drawing: { position: 'absolute', width: '100%', height: '100%' },
});

export default BallfieldMap;
