import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';
import { spacing } from '@/style/theme';

interface ScrollPageProps {
  title: string;
  children: ReactNode;
}

/** A page with a header, the offline banner, and short scrolling content inside the gutter. */
function ScrollPage({ title, children }: ScrollPageProps): ReactElement {
  return (
    <Page edges={['top', 'bottom']}>
      <PageHeader title={title} />
      <OfflineBanner />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.gutter },
});

export default ScrollPage;
