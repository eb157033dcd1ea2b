import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import ActionBar from '@/components/ActionBar';
import Button from '@/components/Button';
import ListRow from '@/components/ListRow';
import CorrectionForm from '@/components/scheduleImport/CorrectionForm';
import ImportQuestion from '@/components/scheduleImport/ImportQuestion';
import ImportRowView from '@/components/scheduleImport/ImportRowView';
import QuestionCard from '@/components/scheduleImport/QuestionCard';
import Sheet from '@/components/Sheet';
import { useSaveImportedGames } from '@/hooks/scheduleImport';
import { useClosePage } from '@/hooks/useClosePage';
import { useConfirm, useDiscardGuard } from '@/hooks/useConfirm';
import { spacing } from '@/style/theme';
import {
  correctRow,
  isAmbiguous,
  resolveRow,
  updateRow,
  type ImportRow,
} from '@/utils/importRows';
import { showToast } from '@/utils/toast';
import { joinDetails } from '@contract/formatting';
import {
  isSkipped,
  type ImportOptions,
  type ImportProblemCode,
} from '@contract/scheduleImport';

interface ImportReviewProps {
  fileName: string;
  rows: ImportRow[];
  onChangeRows: (update: (rows: ImportRow[]) => ImportRow[]) => void;
  isReading: boolean;
  onAnswer: (options: ImportOptions) => void;
  onPressChangeFile: () => void;
}

/** The games of a file, to select, correct and save. */
function ImportReview({
  fileName,
  rows,
  onChangeRows,
  isReading,
  onAnswer,
  onPressChangeFile,
}: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const closePage = useClosePage();
  const confirm = useConfirm();
  const saveGames = useSaveImportedGames();
  const [editedRow, setEditedRow] = useState<ImportRow | null>(null);
  const gamesToImport = rows.filter(row => row.isSelected).map(row => row.game);
  const problems = rows.flatMap(row => row.problem ?? []);
  const ambiguousCount = rows.filter(isAmbiguous).length;
  const unresolvedCount =
    ambiguousCount + problems.filter(problem => !isSkipped(problem)).length;
  const allowLeaving = useDiscardGuard(gamesToImport.length > 0);

  const replaceRow = useCallback(
    (nextRow: ImportRow) =>
      onChangeRows(currentRows => updateRow(currentRows, nextRow)),
    [onChangeRows],
  );

  const onSubmitCorrection = (correctedRow: ImportRow) => {
    replaceRow(correctedRow);
    setEditedRow(null);
  };

  const onAcceptDrafts = (code: ImportProblemCode) =>
    onChangeRows(currentRows =>
      currentRows.map(row =>
        row.problem?.code === code ? correctRow(row) : row,
      ),
    );

  const onPressAllNew = () =>
    onChangeRows(currentRows =>
      currentRows.map(row => (isAmbiguous(row) ? resolveRow(row) : row)),
    );

  const confirmLeavingOut = () =>
    confirm({
      title: t('resume.import.leaveOutTitle', { count: unresolvedCount }),
      message: t('resume.import.leaveOutMessage'),
      confirmLabel: t('resume.import.leaveOutConfirm'),
    });

  const onPressSave = async () => {
    if (unresolvedCount > 0 && !(await confirmLeavingOut())) {
      return;
    }
    saveGames.mutate(gamesToImport, {
      onSuccess(count) {
        showToast(t('resume.import.saved', { count }), 'success');
        allowLeaving();
        closePage();
      },
    });
  };

  const header = (
    <>
      <ListRow
        icon="file-text"
        title={fileName}
        subtitle={joinDetails([
          t('resume.import.gameCount', {
            count: rows.length - problems.length,
          }),
          unresolvedCount > 0 &&
            t('resume.import.unresolvedCount', { count: unresolvedCount }),
        ])}
        hasDivider={false}
        trailing={
          <Button
            variant="link"
            isCompact
            label={t('resume.import.changeFile')}
            isLoading={isReading}
            onPress={onPressChangeFile}
          />
        }
      />
      <ImportQuestion
        problems={problems}
        onAnswer={onAnswer}
        onAcceptDrafts={onAcceptDrafts}
      />
      {ambiguousCount > 1 && (
        <QuestionCard
          question={t('resume.import.move.many', { total: ambiguousCount })}
          answers={[
            {
              label: t('resume.import.move.new', { count: ambiguousCount }),
              onPress: onPressAllNew,
            },
          ]}
        />
      )}
    </>
  );

  return (
    <>
      <FlatList
        data={rows}
        renderItem={({ item }) => (
          <ImportRowView
            row={item}
            onChange={replaceRow}
            onPressEdit={setEditedRow}
          />
        )}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
      />
      <ActionBar isRaised>
        <Button
          label={
            gamesToImport.length > 0
              ? t('resume.import.save', { count: gamesToImport.length })
              : t('resume.import.nothingToSave')
          }
          isDisabled={gamesToImport.length === 0 || isReading}
          isLoading={saveGames.isPending}
          onPress={onPressSave}
        />
      </ActionBar>
      <Sheet
        title={t('resume.games.edit')}
        isTall
        isOpen={editedRow !== null}
        onClose={() => setEditedRow(null)}>
        {editedRow && (
          <CorrectionForm
            key={editedRow.key}
            row={editedRow}
            onSubmit={onSubmitCorrection}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});

export default ImportReview;
