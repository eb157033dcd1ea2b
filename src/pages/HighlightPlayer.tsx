import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import BackButton from '@/components/BackButton';
import EmptyState from '@/components/EmptyState';
import FontScaleLimit from '@/components/FontScaleLimit';
import VideoPlayer from '@/components/highlights/VideoPlayer';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';
import QueryFallback from '@/components/QueryFallback';
import ReportButton from '@/components/safety/ReportButton';
import Touchable from '@/components/Touchable';
import { useHighlights } from '@/hooks/highlights';
import { selectActiveProfileId, useSessionStore } from '@/stores/session';
import { sizes, spacing } from '@/style/theme';
import type { PageProps } from '@/type/navigation';
import { isUnavailableError } from '@/utils/requestError';
import type { Highlight } from '@contract/highlights';

function HighlightPlayer({
  route,
  navigation,
}: PageProps<'HighlightPlayer'>): ReactElement {
  const { t } = useTranslation();
  const { ownerId, highlightId } = route.params;
  const isFocused = useIsFocused();
  const isOwn = useSessionStore(selectActiveProfileId) === ownerId;
  const query = useHighlights(ownerId);
  const highlights = query.data ?? [];
  const index = highlights.findIndex(({ id }) => id === highlightId);

  if (index < 0 || isUnavailableError(query.error)) {
    return (
      <Page>
        <PageHeader title={t('highlights.title')} />
        <OfflineBanner />
        {query.isSuccess && query.fetchStatus === 'idle' ? (
          <EmptyState icon="video" message={t('highlights.player.removed')} />
        ) : (
          <QueryFallback query={query} />
        )}
      </Page>
    );
  }

  const { owner } = highlights[index];
  const createSkipHandler = (target: Highlight | undefined) =>
    target && (() => navigation.setParams({ highlightId: target.id }));

  return (
    <Page background="ink" edges={['top', 'bottom']}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.header}>
        <BackButton color="white" />
        <Touchable
          role="link"
          onPress={() =>
            navigation.navigate('UserProfile', { userId: ownerId })
          }
          style={styles.owner}>
          <Avatar user={owner} size={36} />
          <View style={styles.names}>
            <FontScaleLimit>
              <AppText variant="bodyStrong" color="white" numberOfLines={1}>
                {owner.displayName}
              </AppText>
              <AppText variant="caption" color="rule">
                {t('highlights.position', {
                  number: index + 1,
                  total: highlights.length,
                })}
              </AppText>
            </FontScaleLimit>
          </View>
        </Touchable>
        {!isOwn && (
          <ReportButton
            targetKind="highlight"
            targetId={highlightId}
            color="white"
          />
        )}
      </View>
      <VideoPlayer
        key={highlightId}
        highlight={highlights[index]}
        onFailure={query.refetch}
        onPressPrevious={createSkipHandler(highlights[index - 1])}
        onPressNext={createSkipHandler(highlights[index + 1])}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  owner: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  names: { flex: 1 },
});

export default HighlightPlayer;
