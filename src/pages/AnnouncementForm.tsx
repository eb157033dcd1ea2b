import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ScopeField from '@/components/events/ScopeField';
import FormPage from '@/components/FormPage';
import Notice from '@/components/Notice';
import TextField from '@/components/TextField';
import { useEvent } from '@/hooks/events';
import { useCreateAnnouncement } from '@/hooks/hosting';
import { usePageForm } from '@/hooks/usePageForm';
import type { PageProps } from '@/type/navigation';
import {
  announcementInputSchema,
  HOSTING_LIMITS,
  type AnnouncementInput,
} from '@contract/hosting';

const INITIAL_VALUES: AnnouncementInput = { text: '', scope: 'date' };

function AnnouncementForm({
  route,
}: PageProps<'AnnouncementForm'>): ReactElement {
  const { t } = useTranslation();
  const { data: event } = useEvent(route.params.eventId);
  const createAnnouncement = useCreateAnnouncement(route.params.eventId);
  const form = usePageForm({
    schema: announcementInputSchema,
    initialValues: INITIAL_VALUES,
    onSubmit: input => createAnnouncement.mutateAsync(input),
    successMessage: t('hosting.announcements.sent'),
  });

  return (
    <FormPage
      title={t('hosting.announcements.new')}
      submitLabel={t('hosting.announcements.send')}
      onSubmit={form.submit}
      isSubmitting={form.isSubmitting}
      error={form.formError}>
      <TextField
        {...form.getTextProps('text')}
        label={t('hosting.announcements.message')}
        placeholder={t('hosting.announcements.placeholder')}
        characterLimit={HOSTING_LIMITS.announcementLength}
        multiline
        autoFocus
      />
      {event && <ScopeField event={event} {...form.getFieldProps('scope')} />}
      <Notice icon="megaphone" text={t('hosting.announcements.audience')} />
    </FormPage>
  );
}

export default AnnouncementForm;
