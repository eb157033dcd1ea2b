import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Notice from '@/components/Notice';
import RadioGroup from '@/components/RadioGroup';
import Sheet, { type SheetControlProps } from '@/components/Sheet';
import TextField from '@/components/TextField';
import { useCreateReport } from '@/hooks/safety';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showToast } from '@/utils/toast';
import { LIMITS } from '@contract/limits';
import {
  newReportSchema,
  REPORT_REASONS,
  type ReportReason,
  type ReportTarget,
} from '@contract/safety';

interface ReportValues {
  reason: ReportReason | null;
  details: string;
}

const EMPTY_VALUES: ReportValues = { reason: null, details: '' };

function ReportSheet({
  isOpen,
  onClose,
  ...target
}: ReportTarget & SheetControlProps): ReactElement {
  const { t } = useTranslation();
  // The form unmounts with the sheet. Its values are kept for each target, so that a stray swipe loses nothing.
  const [draftsByTargetId] = useState(() => new Map<string, ReportValues>());
  return (
    <Sheet
      title={t(`safety.report.title.${target.targetKind}`)}
      isOpen={isOpen}
      onClose={onClose}
      isTall>
      <ReportForm
        target={target}
        draftsByTargetId={draftsByTargetId}
        onClose={onClose}
      />
    </Sheet>
  );
}

interface ReportFormProps {
  target: ReportTarget;
  draftsByTargetId: Map<string, ReportValues>;
  onClose: () => void;
}

function ReportForm({
  target,
  draftsByTargetId,
  onClose,
}: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync: createReport } = useCreateReport();
  const form = useSchemaForm({
    schema: newReportSchema,
    initialValues: draftsByTargetId.get(target.targetId) ?? EMPTY_VALUES,
    toInput: values => ({ ...values, ...target }),
    async onSubmit(report) {
      await createReport(report);
      draftsByTargetId.delete(target.targetId);
      onClose();
      showToast(t('safety.report.done'));
    },
  });

  useEffect(() => {
    draftsByTargetId.set(target.targetId, form.values);
  }, [draftsByTargetId, target.targetId, form.values]);

  return (
    <>
      <AppText variant="small" color="muted">
        {t('safety.report.intro')}
      </AppText>
      <RadioGroup
        {...form.getFieldProps('reason')}
        label={t('safety.report.reasonLabel')}
        options={REPORT_REASONS.map(value => ({
          value,
          label: t(`safety.reason.${value}`),
        }))}
        isStacked
      />
      {form.values.reason === 'child_safety' && (
        <Notice tone="warning" text={t('safety.report.emergency')} />
      )}
      <TextField
        {...form.getTextProps('details')}
        label={t('safety.report.details')}
        characterLimit={LIMITS.notesLength}
        multiline
      />
      {form.formError ? <Notice tone="error" text={form.formError} /> : null}
      <Button
        label={t('safety.report.send')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

export default ReportSheet;
