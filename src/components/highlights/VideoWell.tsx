import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BatterArt } from '@/assets/svg';
import AppText from '@/components/AppText';
import UploadProgress from '@/components/highlights/UploadProgress';
import VideoPreview from '@/components/highlights/VideoPreview';
import Polaroid from '@/components/Polaroid';
import Touchable from '@/components/Touchable';
import type { VideoUpload } from '@/hooks/useVideoUpload';
import { colors, radii, spacing } from '@/style/theme';

interface VideoWellProps {
  upload: VideoUpload;
  title: string;
  onPressChoose: () => void;
}

/** The dashed box of the upload form: an invitation, then the video with its progress. */
function VideoWell({
  upload,
  title,
  onPressChoose,
}: VideoWellProps): ReactElement {
  const { t } = useTranslation();
  const { video } = upload;
  if (video) {
    return (
      <View style={styles.well}>
        <VideoPreview key={video.uri} video={video} title={title} />
        <UploadProgress upload={upload} video={video} />
      </View>
    );
  }
  return (
    <Touchable onPress={onPressChoose} style={styles.well}>
      <Polaroid hasClip tilt={-4} style={styles.art}>
        <BatterArt width="100%" height="100%" />
      </Polaroid>
      <View>
        <AppText variant="bodyStrong" color="deepGreen" isCentered>
          {t('highlights.upload.choose')}
        </AppText>
        <AppText variant="small" color="muted" isCentered>
          {t('highlights.upload.privacy')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  well: {
    gap: spacing.xl,
    padding: spacing.lg,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
    borderRadius: radii.row,
    backgroundColor: colors.paper,
  },
  art: { width: 176, alignSelf: 'center', paddingBottom: spacing.xl },
});

export default VideoWell;
