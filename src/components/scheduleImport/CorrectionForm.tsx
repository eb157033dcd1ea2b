import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import Notice from '@/components/Notice';
import GameFields from '@/components/resume/GameFields';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { correctRow, type ImportRow } from '@/utils/importRows';
import { gameInputSchema } from '@contract/resume';

interface CorrectionFormProps {
  row: ImportRow;
  onSubmit: (correctedRow: ImportRow) => void;
}

function CorrectionForm({ row, onSubmit }: CorrectionFormProps): ReactElement {
  const { t } = useTranslation();
  const { opponent, startAt, placeName, homeAway, lat, lng } = row.game;
  const form = useSchemaForm({
    schema: gameInputSchema,
    initialValues: { opponent, startAt, placeName, homeAway, lat, lng },
    onSubmit: game => onSubmit(correctRow(row, game)),
  });

  return (
    <>
      {row.problem && (
        <Notice
          tone="warning"
          text={`${row.problem.message}\n${row.problem.text}`}
        />
      )}
      <GameFields form={form} />
      <Button
        label={t('resume.import.applyCorrection')}
        onPress={form.submit}
      />
    </>
  );
}

export default CorrectionForm;
