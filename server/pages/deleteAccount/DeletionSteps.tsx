import type { ReactElement } from 'react';

import { REPORT_RETENTION_DAYS } from '@contract/safety';
import { usePage } from '../pageContext';
import PageLayout from '../PageLayout';
import type { DeletionRequest } from './deletionRequest';
import StepForm from './StepForm';

interface StepProps {
  email: string;
  error?: string;
}

export function EmailStep({ email, error }: StepProps): ReactElement {
  const { t } = usePage();
  return (
    <PageLayout title={t('pages.deletion.title')}>
      <p>{t('pages.deletion.introduction')}</p>
      <StepForm
        hiddenValues={{ step: 'email' }}
        field={{
          label: t('pages.deletion.email'),
          name: 'email',
          type: 'email',
          autoComplete: 'email',
          defaultValue: email,
        }}
        error={error}
        submitLabel={t('pages.deletion.sendCode')}
      />
      <h2>{t('pages.deletion.effectsTitle')}</h2>
      <p>{t('pages.deletion.effects')}</p>
      <p>
        {t('pages.deletion.retained', { reportDays: REPORT_RETENTION_DAYS })}
      </p>
    </PageLayout>
  );
}

export function CodeStep({ email, error }: StepProps): ReactElement {
  const { t, currentUrl } = usePage();
  return (
    <PageLayout title={t('pages.deletion.codeTitle')}>
      <p>{t('pages.deletion.codeSent', { email })}</p>
      <StepForm
        hiddenValues={{ step: 'code', email }}
        field={{
          label: t('pages.deletion.code'),
          name: 'code',
          inputMode: 'numeric',
          autoComplete: 'one-time-code',
        }}
        error={error}
        submitLabel={t('pages.deletion.continue')}
      />
      <a className="button secondary standalone" href={currentUrl}>
        {t('pages.deletion.startOver')}
      </a>
    </PageLayout>
  );
}

export function ConfirmStep({
  email,
  confirmationToken,
  childNames,
}: StepProps & DeletionRequest): ReactElement {
  const { t, language } = usePage();
  return (
    <PageLayout title={t('pages.deletion.confirmTitle')}>
      <p>{t('pages.deletion.confirmWarning', { email })}</p>
      <p>{t('pages.deletion.effects')}</p>
      {childNames.length > 0 && (
        <p className="warning">
          {t('pages.deletion.children', {
            count: childNames.length,
            names: new Intl.ListFormat(language).format(childNames),
          })}
        </p>
      )}
      <StepForm
        hiddenValues={{ step: 'confirm', confirmationToken }}
        submitLabel={t('pages.deletion.confirm')}
        isDestructive
      />
      <p className="muted">{t('pages.deletion.keepHint')}</p>
    </PageLayout>
  );
}

export function ResultStep({
  result,
}: {
  result: 'deleted' | 'noAccount';
}): ReactElement {
  const { t } = usePage();
  return (
    <PageLayout title={t(`pages.deletion.${result}.title`)}>
      <p className="note">{t(`pages.deletion.${result}.text`)}</p>
    </PageLayout>
  );
}
