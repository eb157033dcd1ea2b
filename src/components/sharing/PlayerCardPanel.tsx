import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import QueryContent from '@/components/QueryContent';
import PlayerCard from '@/components/sharing/PlayerCard';
import { useResume } from '@/hooks/resume';
import { useShareActions } from '@/hooks/useShareActions';
import { colors, radii, spacing } from '@/style/theme';

function PlayerCardPanel({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useResume(userId);
  const imageRef = useRef<View>(null);
  const { shareImage } = useShareActions();

  return (
    <QueryContent query={query}>
      {resume => (
        <>
          <View style={styles.preview}>
            <View ref={imageRef} collapsable={false} style={styles.image}>
              <PlayerCard resume={resume} />
              <AppText variant="captionStrong" allowFontScaling={false}>
                {t('sharing.card.credit')}
              </AppText>
            </View>
          </View>
          <Button
            icon="share"
            label={t('sharing.card.share')}
            onPress={() => shareImage(imageRef, 'player-card')}
          />
          {resume.profile.avatarUrl === null && (
            <AppText variant="small" color="muted" isCentered>
              {t('sharing.card.photoHint')}
            </AppText>
          )}
        </>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  preview: { overflow: 'hidden', borderRadius: radii.card },
  image: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xxl,
    backgroundColor: colors.field,
  },
});

export default PlayerCardPanel;
