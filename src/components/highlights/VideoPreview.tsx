import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Video, { ViewType } from 'react-native-video';

import AppText from '@/components/AppText';
import FontScaleLimit from '@/components/FontScaleLimit';
import Icon from '@/components/Icon';
import Polaroid from '@/components/Polaroid';
import Touchable from '@/components/Touchable';
import { colors, radii, spacing } from '@/style/theme';
import type { PickedVideo } from '@/type/device';
import { formatClipTime } from '@contract/formatting';

interface VideoPreviewProps {
  video: PickedVideo;
  title: string;
}

/** The picked video in a polaroid. A tap plays or pauses it. */
function VideoPreview({ video, title }: VideoPreviewProps): ReactElement {
  const { t } = useTranslation();
  const [isPlaying, setIsPlaying] = useState(false);
  const [isPlayable, setIsPlayable] = useState(true);

  const caption = (
    <View style={styles.caption}>
      <AppText
        variant="hand"
        color={title ? 'ink' : 'muted'}
        numberOfLines={1}
        style={styles.title}>
        {title || t('highlights.upload.untitled')}
      </AppText>
      {video.durationSec !== null && (
        <AppText variant="hand" color="muted">
          {formatClipTime(video.durationSec)}
        </AppText>
      )}
    </View>
  );

  return (
    <FontScaleLimit>
      <Polaroid hasClip caption={caption} style={styles.polaroid}>
        {isPlayable ? (
          <>
            <Video
              source={{ uri: video.uri }}
              paused={!isPlaying}
              repeat
              resizeMode="cover"
              // Android's default SurfaceView cannot follow the polaroid's rotation.
              viewType={ViewType.TEXTURE}
              onLoad={({ naturalSize }) =>
                setIsPlayable(naturalSize.width !== 0)
              }
              onError={() => setIsPlayable(false)}
              style={StyleSheet.absoluteFill}
            />
            <Touchable
              aria-label={t(
                isPlaying
                  ? 'highlights.upload.pausePreview'
                  : 'highlights.upload.playPreview',
              )}
              onPress={() => setIsPlaying(!isPlaying)}
              style={styles.overlay}>
              <View style={styles.playIcon}>
                <Icon
                  name={isPlaying ? 'pause' : 'play'}
                  size={18}
                  color="white"
                />
              </View>
            </Touchable>
          </>
        ) : (
          <View style={styles.unplayable}>
            <Icon name="video" size={32} color="deepGreen" />
            <AppText variant="small" isCentered>
              {t('highlights.upload.noPreview')}
            </AppText>
          </View>
        )}
      </Polaroid>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  polaroid: { width: '88%', maxWidth: 280, alignSelf: 'center' },
  caption: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  overlay: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: spacing.sm,
  },
  playIcon: {
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.ink,
  },
  unplayable: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
});

export default VideoPreview;
