import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import Notice from '@/components/Notice';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';
import QueryContent from '@/components/QueryContent';
import LinkCard from '@/components/sharing/LinkCard';
import RevokeButton from '@/components/sharing/RevokeButton';
import {
  useCalendarFeedUrl,
  useCreateCalendarFeed,
  useRevokeCalendarFeed,
} from '@/hooks/sharing';
import { useShareActions } from '@/hooks/useShareActions';
import { spacing } from '@/style/theme';

function CalendarFeed(): ReactElement {
  const { t } = useTranslation();
  const query = useCalendarFeedUrl();
  const createFeed = useCreateCalendarFeed();
  const revokeFeed = useRevokeCalendarFeed();
  const { openLink } = useShareActions();

  const renderFeed = (url: string) => (
    <>
      <LinkCard
        title={t('sharing.feed.activeTitle')}
        description={t('sharing.feed.activeDescription')}
        url={url}>
        <Button
          icon="calendar-plus"
          label={t('sharing.feed.subscribe')}
          onPress={() => openLink(buildSubscriptionUrl(url))}
        />
      </LinkCard>
      <Notice icon="lock" tone="warning" text={t('sharing.feed.privacy')} />
      <Notice icon="refresh-cw" text={t('sharing.feed.refreshDelay')} />
      <RevokeButton
        warning={t('sharing.feed.revokeWarning')}
        isRevoking={revokeFeed.isPending}
        onConfirm={revokeFeed.mutate}
      />
    </>
  );
  const emptyState = (
    <EmptyState
      icon="calendar-sync"
      message={t('sharing.feed.invitation')}
      actionLabel={t('sharing.create')}
      onPressAction={createFeed.mutate}
    />
  );

  return (
    <Page edges={['top', 'bottom']}>
      <PageHeader title={t('sharing.feed.title')} />
      <OfflineBanner />
      <ScrollView contentContainerStyle={styles.content}>
        <QueryContent query={query}>
          {url => (url ? renderFeed(url) : emptyState)}
        </QueryContent>
      </ScrollView>
    </Page>
  );
}

/** Android has no built-in handler for webcal links; Google Calendar's site takes one as a parameter. */
function buildSubscriptionUrl(feedUrl: string): string {
  const webcalUrl = feedUrl.replace(/^https?:/, 'webcal:');
  return Platform.OS === 'android'
    ? `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(webcalUrl)}`
    : webcalUrl;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.gutter },
});

export default CalendarFeed;
