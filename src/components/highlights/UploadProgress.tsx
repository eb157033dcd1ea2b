import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import { useConfirm } from '@/hooks/useConfirm';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import type { VideoUpload } from '@/hooks/useVideoUpload';
import { colors, spacing } from '@/style/theme';
import type { PickedVideo } from '@/type/device';
import { getErrorMessage, hasErrorCode } from '@/utils/requestError';

const BYTES_PER_MB = 1024 * 1024;

interface UploadProgressProps {
  upload: VideoUpload;
  video: PickedVideo;
}

function UploadProgress({ upload, video }: UploadProgressProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isTextLarge = useIsTextLarge();
  const { status, error } = upload;
  const sentBytes = status === 'success' ? video.sizeBytes : upload.sentBytes;
  const percent = sentBytes && Math.floor((100 * sentBytes) / video.sizeBytes);

  const onPressRemove = async () => {
    const isConfirmed = await confirm({
      title: t('highlights.upload.cancelTitle'),
      message: t('highlights.upload.cancelMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      upload.cancel();
    }
  };

  return (
    <View style={isTextLarge ? styles.column : styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={t('highlights.upload.progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}>
        <CircularProgress
          size={72}
          width={7}
          rotation={0}
          fill={percent}
          lineCap="round"
          tintColor={error ? colors.red : colors.deepGreen}
          backgroundColor={colors.welcome}>
          {() => (
            <AppText
              variant="bodyStrong"
              allowFontScaling={false}>{`${percent}%`}</AppText>
          )}
        </CircularProgress>
      </View>
      {error ? (
        <View style={!isTextLarge && styles.details}>
          <AppText role="alert" variant="bodyStrong" color="red">
            {t('highlights.upload.failed')}
          </AppText>
          <AppText variant="small" color="muted">
            {hasErrorCode(error, 'offline')
              ? t('highlights.upload.connectionLost')
              : getErrorMessage(error)}
          </AppText>
          <Button
            isCompact
            icon="refresh-cw"
            label={t('common.retry')}
            onPress={() => upload.start(video)}
            style={styles.retry}
          />
        </View>
      ) : (
        <View style={!isTextLarge && styles.details}>
          <AppText variant="bodyStrong" aria-live="polite">
            {t(
              status === 'success'
                ? 'highlights.upload.finished'
                : 'highlights.upload.running',
            )}
          </AppText>
          <AppText variant="small" color="muted">
            {t('highlights.upload.size', {
              sent: formatMegabytes(sentBytes),
              total: formatMegabytes(video.sizeBytes),
            })}
          </AppText>
          <AppText variant="small" color="muted">
            {t(
              status === 'success'
                ? 'highlights.upload.finishedHint'
                : 'highlights.upload.runningHint',
            )}
          </AppText>
        </View>
      )}
      <IconButton
        icon="circle-x"
        color="muted"
        label={t('highlights.upload.cancel')}
        onPress={onPressRemove}
        style={isTextLarge ? styles.cornerCancel : styles.cancel}
      />
    </View>
  );
}

/** "57", or "0.4" below 10 MB. */
function formatMegabytes(sizeBytes: number): string {
  const megabytes = sizeBytes / BYTES_PER_MB;
  return String(
    megabytes < 10 ? Math.ceil(megabytes * 10) / 10 : Math.round(megabytes),
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { gap: spacing.sm },
  details: { flex: 1 },
  retry: { alignSelf: 'flex-start', marginTop: spacing.sm },
  cancel: { marginHorizontal: -spacing.md },
  cornerCancel: { position: 'absolute', top: spacing.md, right: 0 },
});

export default UploadProgress;
