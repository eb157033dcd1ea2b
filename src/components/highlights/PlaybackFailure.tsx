import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import Note from '@/components/Note';
import { useIsOnline } from '@/hooks/useIsOnline';
import { colors, spacing } from '@/style/theme';

interface PlaybackFailureProps {
  isProcessing: boolean;
  onPressRetry: () => void;
}

/** Covers the thumbnail of a video that cannot play, and says why. */
function PlaybackFailure({
  isProcessing,
  onPressRetry,
}: PlaybackFailureProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View role="alert" style={[StyleSheet.absoluteFill, styles.overlay]}>
      {isOnline && isProcessing ? (
        <Note
          headline={t('highlights.player.processing')}
          text={t('highlights.player.processingHint')}
          tilt={-2}
        />
      ) : (
        <>
          <Note
            text={t(
              isOnline ? 'highlights.player.failed' : 'app.errors.offline',
            )}
            tilt={-2}
          />
          <Button
            icon="refresh-cw"
            label={t('common.retry')}
            onPress={onPressRetry}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
    backgroundColor: colors.scrim,
  },
});

export default PlaybackFailure;
