import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { PinMapProps } from '@/type/device';

/** Stand-in for Google Maps: the pin on a plain ballfield. */
function BallfieldMap({ label, style }: PinMapProps): JSX.Element {
  return (
    <View role="img" aria-label={label} style={[styles.map, style]}>
      <Svg viewBox="-10 -4 260 216" style={styles.drawing}>
        <Path
          d="M120 192L10 82C34 -8 206 -8 230 82Z"
          fill="#7bc158"
          stroke="#e2ab74"
          strokeWidth={6}
          strokeLinejoin="round"
        />
        <Path d="M120 194L58 132C72 72 168 72 182 132Z" fill="#e2ab74" />
        <Path
          d="M120 180L82 142L120 104L158 142Z"
          fill="#7bc158"
          stroke="#fff"
          strokeWidth={3}
        />
        <Path
          d="M120 138C108 118 94 102 94 84a26 26 0 0 1 52 0C146 102 132 118 120 138Z"
          fill="#c62f28"
          stroke="#fff"
          strokeWidth={3}
        />
        <Circle cx={120} cy={84} r={9} fill="#fff" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { backgroundColor: '#e6f3dd', overflow: 'hidden' },
  drawing: { position: 'absolute', width: '100%', height: '100%' },
});

export default BallfieldMap;
