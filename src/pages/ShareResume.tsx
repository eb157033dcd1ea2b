import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';
import QueryContent from '@/components/QueryContent';
import SegmentedControl from '@/components/SegmentedControl';
import PlayerCardPanel from '@/components/sharing/PlayerCardPanel';
import ResumeLinkPanel from '@/components/sharing/ResumeLinkPanel';
import { useOwnUser } from '@/hooks/users';
import { spacing } from '@/style/theme';
import type { PageProps } from '@/type/navigation';

type ShareFormat = 'link' | 'card';

function ShareResume({ route }: PageProps<'ShareResume'>): ReactElement {
  const { t } = useTranslation();
  const minorId = route.params?.minorId;
  return (
    <Page edges={['top', 'bottom']}>
      <PageHeader title={t(minorId ? 'sharing.link.title' : 'sharing.title')} />
      <OfflineBanner />
      <ScrollView contentContainerStyle={styles.content}>
        {minorId ? (
          <ResumeLinkPanel ownerId={minorId} isOwn={false} />
        ) : (
          <OwnShareFormats />
        )}
      </ScrollView>
    </Page>
  );
}

function OwnShareFormats(): ReactElement {
  const { t } = useTranslation();
  const userQuery = useOwnUser();
  const [format, setFormat] = useState<ShareFormat>('link');
  return (
    <>
      <SegmentedControl
        label={t('sharing.title')}
        options={[
          { value: 'link', label: t('sharing.link.title') },
          { value: 'card', label: t('sharing.card.title') },
        ]}
        value={format}
        onChange={setFormat}
      />
      <QueryContent query={userQuery}>
        {({ id }) =>
          format === 'link' ? (
            <ResumeLinkPanel ownerId={id} isOwn />
          ) : (
            <PlayerCardPanel userId={id} />
          )
        }
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.gutter },
});

export default ShareResume;
