import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import Video from 'react-native-video';

import AppText from '@/components/AppText';
import HighlightThumbnail from '@/components/highlights/HighlightThumbnail';
import PlaybackControls, {
  type SkipHandlers,
} from '@/components/highlights/PlaybackControls';
import PlaybackFailure from '@/components/highlights/PlaybackFailure';
import { usePlayback } from '@/hooks/usePlayback';
import { colors, spacing } from '@/style/theme';
import type { Highlight } from '@contract/highlights';

interface VideoPlayerProps extends SkipHandlers {
  highlight: Highlight;
  /** Should fetch the highlight again: its link may have expired. */
  onFailure: () => void;
}

function VideoPlayer({
  highlight,
  onFailure,
  ...skipHandlers
}: VideoPlayerProps): ReactElement {
  const { t } = useTranslation();
  const playback = usePlayback(highlight, onFailure);
  const { status } = playback;

  return (
    <>
      <View style={styles.stage}>
        <Video
          key={playback.videoKey}
          {...playback.videoProps}
          repeat
          resizeMode="contain"
          ignoreSilentSwitch="ignore"
          progressUpdateInterval={100}
          style={StyleSheet.absoluteFill}
        />
        {(status === 'loading' || status === 'failed') && (
          <HighlightThumbnail highlight={highlight} contentFit="contain" />
        )}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={playback.togglePaused}
          style={styles.tapArea}>
          {(status === 'loading' || status === 'buffering') && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              size="large"
              color={colors.white}
            />
          )}
        </Pressable>
        {status === 'failed' && (
          <PlaybackFailure
            isProcessing={highlight.processing}
            onPressRetry={playback.reloadSource}
          />
        )}
      </View>
      <View style={styles.panel}>
        <AppText
          role="heading"
          variant="handLarge"
          color="white"
          maxFontSizeMultiplier={1.3}
          isCentered>
          {highlight.title}
        </AppText>
        <PlaybackControls playback={playback} {...skipHandlers} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  tapArea: { flex: 1, justifyContent: 'center' },
  panel: { padding: spacing.gutter },
});

export default VideoPlayer;
