import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { BallArt, BatterArt, DayRingArt, DiamondArt } from '@/assets/svg';
import FontScaleLimit from '@/components/FontScaleLimit';
import Note from '@/components/Note';
import Polaroid from '@/components/Polaroid';
import { colors, personalColors } from '@/style/theme';

const COLLAGE_WIDTH = 380;
const COLLAGE_HEIGHT = 300;
const MIN_SCALE = 0.4;
const MAX_SCALE = 1.15;
/** Percentages of the picture, for every position but shortstop. */
// prettier-ignore
const FIELDER_POINTS = [[26, 33], [50, 24], [74, 33], [61, 49], [69, 57], [32, 57], [50, 64], [50, 85]];

/** Decorative. It scales to the space that the form leaves, and hides when there is too little. */
function WelcomeCollage(): ReactElement {
  const { t } = useTranslation();
  const [scale, setScale] = useState(0);

  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setScale(
      Math.min(
        layout.width / COLLAGE_WIDTH,
        layout.height / COLLAGE_HEIGHT,
        MAX_SCALE,
      ),
    );

  return (
    <View aria-hidden onLayout={onLayout} style={styles.area}>
      {scale >= MIN_SCALE && (
        <FontScaleLimit maxScale={1}>
          <View style={[styles.collage, { transform: [{ scale }] }]}>
            <Polaroid
              caption={t('auth.welcome.batterCaption')}
              tilt={7}
              isCompact
              style={styles.batter}>
              <BatterArt
                width="100%"
                height="100%"
                preserveAspectRatio="xMidYMid slice"
              />
            </Polaroid>
            <Polaroid
              caption={t('auth.welcome.fieldCaption')}
              aspectRatio={1}
              tilt={-5}
              hasClip
              style={styles.field}>
              <FieldPicture />
            </Polaroid>
            <Note text={t('auth.welcome.note')} tilt={5} style={styles.note} />
          </View>
        </FontScaleLimit>
      )}
    </View>
  );
}

function FieldPicture(): ReactElement {
  return (
    <View style={styles.grass}>
      <DiamondArt width="92%" height="92%" />
      <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        {FIELDER_POINTS.map(([x, y]) => (
          <Circle
            key={`${x},${y}`}
            cx={x}
            cy={y}
            r={2.6}
            fill={personalColors.blue}
            stroke={colors.white}
            strokeWidth={0.7}
          />
        ))}
      </Svg>
      <View style={styles.shortstop}>
        <DayRingArt
          width={42}
          height={36}
          color={colors.red}
          style={StyleSheet.absoluteFill}
        />
        <BallArt width={19} height={19} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  collage: {
    position: 'absolute',
    width: COLLAGE_WIDTH,
    height: COLLAGE_HEIGHT,
  },
  field: { position: 'absolute', top: 16, left: 22, width: 234 },
  batter: { position: 'absolute', top: 12, right: 16, width: 136 },
  note: {
    position: 'absolute',
    top: 166,
    right: 16,
    width: 106,
    minHeight: 96,
  },
  grass: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.deepGreen,
  },
  shortstop: {
    position: 'absolute',
    top: '40%',
    left: '30%',
    width: 42,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default WelcomeCollage;
