import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import ActionBar from '@/components/ActionBar';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import ListRow from '@/components/ListRow';
import Notice from '@/components/Notice';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';
import ImportReview from '@/components/scheduleImport/ImportReview';
import {
  usePreviewSchedule,
  type ScheduleSource,
} from '@/hooks/scheduleImport';
import { useDevice } from '@/hooks/useDevice';
import { spacing } from '@/style/theme';
import { buildImportRows, type ImportRow } from '@/utils/importRows';
import { getErrorMessage } from '@/utils/requestError';
import { LIMITS } from '@contract/limits';

function ScheduleImport(): ReactElement {
  const { t } = useTranslation();
  const { picker } = useDevice();
  const previewSchedule = usePreviewSchedule();
  const [source, setSource] = useState<ScheduleSource | null>(null);
  const [rows, setRows] = useState<ImportRow[]>([]);
  const [error, setError] = useState<string | null>(null);

  const readSource = (nextSource: ScheduleSource) => {
    const isSameFile = nextSource.file === source?.file;
    setError(null);
    previewSchedule.mutate(nextSource, {
      onSuccess(preview) {
        setSource(nextSource);
        setRows(currentRows =>
          buildImportRows(preview, isSameFile ? currentRows : []),
        );
      },
      onError: requestError => setError(getErrorMessage(requestError)),
    });
  };

  const onPressChooseFile = async () => {
    const result = await picker.pickScheduleFile();
    if (result.status === 'cancelled') {
      return;
    }
    if (result.status === 'failed') {
      setError(t('resume.import.unreadableFile'));
    } else if (result.file.sizeBytes > LIMITS.scheduleFileBytes) {
      setError(t('resume.import.fileTooLarge'));
    } else {
      readSource({ file: result.file, options: {} });
    }
  };

  return (
    <Page>
      <PageHeader title={t('resume.import.title')} />
      <OfflineBanner />
      {error !== null && (
        <Notice tone="error" text={error} style={styles.error} />
      )}
      {source ? (
        <ImportReview
          fileName={source.file.name}
          rows={rows}
          onChangeRows={setRows}
          isReading={previewSchedule.isPending}
          onAnswer={options =>
            readSource({
              ...source,
              options: { ...source.options, ...options },
            })
          }
          onPressChangeFile={onPressChooseFile}
        />
      ) : (
        <>
          <Introduction />
          <ActionBar>
            <Button
              icon="file-up"
              label={t('resume.import.chooseFile')}
              isLoading={previewSchedule.isPending}
              onPress={onPressChooseFile}
            />
          </ActionBar>
        </>
      )}
    </Page>
  );
}

function Introduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.introduction}>
      <EmptyState
        icon="calendar-plus"
        message={t('resume.import.introduction')}
      />
      <ListRow
        variant="card"
        icon="calendar-days"
        title={t('resume.import.calendarTitle')}
        subtitle={t('resume.import.calendarHelp')}
      />
      <ListRow
        variant="card"
        icon="file-text"
        title={t('resume.import.spreadsheetTitle')}
        subtitle={t('resume.import.spreadsheetHelp')}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
  introduction: { flexGrow: 1, gap: spacing.sm, padding: spacing.gutter },
});

export default ScheduleImport;
