import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import EmptyState from '@/components/EmptyState';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import PagedList from '@/components/PagedList';
import PageHeader from '@/components/PageHeader';
import ReportCard from '@/components/safety/ReportCard';
import SegmentedControl from '@/components/SegmentedControl';
import { useReports } from '@/hooks/safety';
import { spacing } from '@/style/theme';
import { REPORT_STATUSES, type ReportStatus } from '@contract/safety';

function Reports(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ReportStatus>('open');
  const reports = useReports(status);

  return (
    <Page>
      <PageHeader title={t('safety.reports.title')} />
      <View style={styles.segments}>
        <SegmentedControl
          label={t('safety.reports.title')}
          options={REPORT_STATUSES.map(value => ({
            value,
            label: t(`safety.reports.status.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      </View>
      <OfflineBanner />
      <PagedList
        query={reports}
        empty={
          <EmptyState
            icon="flag"
            message={t(`safety.reports.empty.${status}`)}
          />
        }
        renderItem={({ item }) => <ReportCard report={item} />}
        contentContainerStyle={styles.content}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
});

export default Reports;
