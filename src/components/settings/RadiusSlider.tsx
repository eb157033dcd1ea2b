import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { BallArt } from '@/assets/svg';
import AppText from '@/components/AppText';
import { colors, radii, sizes, spacing } from '@/style/theme';
import { formatRadius } from '@/utils/format';
import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '@contract/geo';
import { formatDistance } from '@contract/formatting';

const STEP_KM = 5;
const THUMB_SIZE = 26;
const COMMIT_DELAY_MS = 1000;

interface RadiusSliderProps {
  label: string;
  radiusKm: number;
  /** Called when the thumb is released or comes to rest. */
  onChange: (radiusKm: number) => void;
}

/** The platform's slider takes the gestures. It is transparent, over a track whose thumb is a ball. */
function RadiusSlider({
  label,
  radiusKm,
  onChange,
}: RadiusSliderProps): ReactElement {
  const [draggedKm, setDraggedKm] = useState<number | null>(null);
  const shownKm = draggedKm ?? radiusKm;

  const commitRadius = (chosenKm: number) => {
    setDraggedKm(null);
    if (chosenKm !== radiusKm) {
      onChange(chosenKm);
    }
  };

  // A screen reader changes the value without a release event.
  const commitAfterDelay = useEffectEvent(commitRadius);
  useEffect(() => {
    if (draggedKm === null) {
      return;
    }
    const timer = setTimeout(
      () => commitAfterDelay(draggedKm),
      COMMIT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [draggedKm]);

  return (
    <View>
      <View style={styles.labels}>
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="bodyStrong" color="deepGreen">
          {formatRadius(shownKm)}
        </AppText>
      </View>
      <View style={styles.row}>
        <AppText variant="caption" color="muted">
          {formatDistance(MIN_RADIUS_KM, 'km')}
        </AppText>
        <View style={styles.control}>
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.track]}>
            <View
              style={[
                styles.segment,
                styles.filledSegment,
                { flexGrow: shownKm - MIN_RADIUS_KM },
              ]}
            />
            <BallArt width={THUMB_SIZE} height={THUMB_SIZE} />
            <View
              style={[styles.segment, { flexGrow: MAX_RADIUS_KM - shownKm }]}
            />
          </View>
          <Slider
            accessibilityLabel={label}
            aria-valuemin={MIN_RADIUS_KM}
            aria-valuemax={MAX_RADIUS_KM}
            aria-valuenow={shownKm}
            accessibilityValue={{ text: formatRadius(shownKm) }}
            minimumValue={MIN_RADIUS_KM}
            maximumValue={MAX_RADIUS_KM}
            step={STEP_KM}
            value={radiusKm}
            tapToSeek
            onValueChange={valueKm =>
              setDraggedKm(valueKm === radiusKm ? null : valueKm)
            }
            onSlidingComplete={commitRadius}
            minimumTrackTintColor={colors.transparent}
            maximumTrackTintColor={colors.transparent}
            thumbTintColor={colors.transparent}
            style={styles.slider}
          />
        </View>
        <AppText variant="caption" color="muted">
          {formatDistance(MAX_RADIUS_KM, 'km')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  control: { flex: 1 },
  track: { flexDirection: 'row', alignItems: 'center' },
  segment: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  filledSegment: { backgroundColor: colors.grass },
  slider: { height: sizes.touchTarget },
});

export default RadiusSlider;
