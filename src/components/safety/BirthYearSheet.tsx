import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import Notice from '@/components/Notice';
import Sheet, { type SheetControlProps } from '@/components/Sheet';
import TextField from '@/components/TextField';
import { useModerateReport } from '@/hooks/safety';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { moderationRequestSchema, type Report } from '@contract/safety';

const YEAR_LENGTH = 4;

interface BirthYearSheetProps extends SheetControlProps {
  report: Report;
}

function BirthYearSheet({
  isOpen,
  ...formProps
}: BirthYearSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('safety.moderation.action.correct_birth_year')}
      isOpen={isOpen}
      onClose={formProps.onClose}>
      <BirthYearForm {...formProps} />
    </Sheet>
  );
}

function BirthYearForm({
  report,
  onClose,
}: Omit<BirthYearSheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync: moderateReport } = useModerateReport(report.id, {
    hasInlineError: true,
  });
  const form = useSchemaForm({
    schema: moderationRequestSchema,
    initialValues: { birthYear: report.author?.birthYear?.toString() ?? '' },
    toInput: ({ birthYear }) => ({
      action: 'correct_birth_year',
      birthYear: birthYear ? Number(birthYear) : undefined,
    }),
    async onSubmit(request) {
      await moderateReport(request);
      onClose();
    },
  });

  return (
    <>
      <TextField
        {...form.getTextProps('birthYear')}
        label={t('safety.moderation.birthYear')}
        hint={t('safety.moderation.birthYearHint')}
        inputMode="numeric"
        maxLength={YEAR_LENGTH}
      />
      {form.formError ? <Notice tone="error" text={form.formError} /> : null}
      <Button
        label={t('common.save')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

export default BirthYearSheet;
