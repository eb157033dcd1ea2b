import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Slider from '@react-native-community/slider';

import AppText from '@/components/AppText';
import IconButton from '@/components/IconButton';
import Touchable from '@/components/Touchable';
import type { Playback } from '@/hooks/usePlayback';
import { colors, radii, sizes, spacing } from '@/style/theme';
import { formatClipTime } from '@contract/formatting';

const PLAYBACK_RATES = [1, 0.5, 0.25];

export interface SkipHandlers {
  /** Each is absent at its end of the list. */
  onPressPrevious?: () => void;
  onPressNext?: () => void;
}

interface PlaybackProps {
  playback: Playback;
}

function PlaybackControls({
  playback,
  onPressPrevious,
  onPressNext,
}: PlaybackProps & SkipHandlers): ReactElement {
  const { t } = useTranslation();
  const { rate, isPaused, isMuted } = playback;
  const nextRate =
    PLAYBACK_RATES[(PLAYBACK_RATES.indexOf(rate) + 1) % PLAYBACK_RATES.length];

  return (
    <View>
      <Scrubber playback={playback} />
      <View style={styles.row}>
        <Touchable
          aria-label={t('highlights.player.speed', { rate })}
          onPress={() => playback.setRate(nextRate)}
          style={[styles.pill, rate < 1 && styles.activePill]}>
          <AppText
            variant="label"
            color={rate < 1 ? 'ink' : 'white'}
            maxFontSizeMultiplier={1.3}>{`${rate}×`}</AppText>
        </Touchable>
        <IconButton
          icon="skip-back"
          color="white"
          label={t('highlights.player.previous')}
          isDisabled={!onPressPrevious}
          onPress={() => onPressPrevious?.()}
        />
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          variant="primary"
          label={t(
            isPaused ? 'highlights.player.play' : 'highlights.player.pause',
          )}
          isDisabled={playback.status === 'failed'}
          onPress={playback.togglePaused}
          style={styles.playButton}
        />
        <IconButton
          icon="skip-forward"
          color="white"
          label={t('highlights.player.next')}
          isDisabled={!onPressNext}
          onPress={() => onPressNext?.()}
        />
        <IconButton
          icon={isMuted ? 'volume-x' : 'volume-2'}
          color={isMuted ? 'ink' : 'white'}
          label={t(
            isMuted ? 'highlights.player.unmute' : 'highlights.player.mute',
          )}
          onPress={playback.toggleMuted}
          style={[styles.pill, isMuted && styles.activePill]}
        />
      </View>
    </View>
  );
}

function Scrubber({ playback }: PlaybackProps): ReactElement {
  const { t } = useTranslation();
  const { positionSec, durationSec, status } = playback;
  const onSlidingComplete = (targetSec: number) => {
    playback.seekTo(targetSec);
    playback.setIsScrubbing(false);
  };

  return (
    <View style={styles.row}>
      <AppText variant="captionStrong" color="white" style={styles.time}>
        {formatClipTime(positionSec)}
      </AppText>
      <Slider
        accessibilityLabel={t('highlights.player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.round(positionSec)}
        value={positionSec}
        maximumValue={durationSec}
        disabled={status === 'loading' || status === 'failed'}
        tapToSeek
        minimumTrackTintColor={colors.grass}
        maximumTrackTintColor={colors.rule}
        thumbTintColor={colors.white}
        onSlidingStart={() => playback.setIsScrubbing(true)}
        onValueChange={playback.seekTo}
        onSlidingComplete={onSlidingComplete}
        style={styles.slider}
      />
      <AppText variant="captionStrong" color="white" style={styles.time}>
        {formatClipTime(durationSec)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  slider: { flex: 1, height: sizes.touchTarget, margin: spacing.xs },
  time: { minWidth: 32, textAlign: 'center' },
  playButton: { width: sizes.disc, height: sizes.disc },
  pill: {
    width: 56,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.pinstripe,
  },
  activePill: { backgroundColor: colors.note },
});

export default PlaybackControls;
