import {
  type NavigationAction,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import EventFields from '@/components/events/form/EventFields';
import ScopeField from '@/components/events/ScopeField';
import FormPage from '@/components/FormPage';
import Notice from '@/components/Notice';
import QueryPage from '@/components/QueryPage';
import { useCreateEvent, useEvent, useUpdateEvent } from '@/hooks/events';
import { useDiscardGuard } from '@/hooks/useConfirm';
import { useOwnUser } from '@/hooks/users';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { PageProps } from '@/type/navigation';
import {
  type EventFormValues,
  getDuplicateValues,
  getEditValues,
  getNewEventValues,
} from '@/utils/eventForm';
import { toEventInput, toEventPatch } from '@/utils/eventRequests';
import { showToast } from '@/utils/toast';
import { eventInputSchema } from '@contract/eventRequests';
import { getEventTypesForRole } from '@contract/eventRules';
import type { EventDetail } from '@contract/events';
import type { OwnUser } from '@contract/users';

interface SavedEventProps {
  eventId: string;
  user: OwnUser;
}

function EventForm({ route }: PageProps<'EventForm'>): ReactElement {
  const { t } = useTranslation();
  const { eventId, duplicateOfId, type } = route.params ?? {};

  return (
    <QueryPage title={t('events.form.createTitle')} query={useOwnUser()}>
      {user => {
        if (eventId) {
          return <EditEvent eventId={eventId} user={user} />;
        }
        if (duplicateOfId) {
          return <DuplicateEvent eventId={duplicateOfId} user={user} />;
        }
        // `type` can come from a link, so it is checked against the known types.
        const types = getEventTypesForRole(user.role);
        const initialType =
          types.find(candidate => candidate === type) ?? types[0];
        return (
          <CreateForm
            defaults={getNewEventValues(initialType, user)}
            user={user}
          />
        );
      }}
    </QueryPage>
  );
}

function EditEvent({ eventId, user }: SavedEventProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryPage title={t('events.form.editTitle')} query={useEvent(eventId)}>
      {event => <EditForm event={event} user={user} />}
    </QueryPage>
  );
}

function DuplicateEvent({ eventId, user }: SavedEventProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryPage title={t('events.form.createTitle')} query={useEvent(eventId)}>
      {event => (
        <CreateForm defaults={getDuplicateValues(event, user)} user={user} />
      )}
    </QueryPage>
  );
}

function CreateForm({
  defaults,
  user,
}: {
  defaults: EventFormValues;
  user: OwnUser;
}): ReactElement {
  const { t } = useTranslation();
  const createEvent = useCreateEvent();
  const [initialValues] = useState(defaults);
  const form = useSchemaForm({
    schema: eventInputSchema,
    initialValues,
    toInput: toEventInput,
    async onSubmit(input): Promise<void> {
      const event = await createEvent.mutateAsync(input);
      showToast(t('events.form.published'));
      leaveForm(StackActions.replace('EventDetail', { eventId: event.id }));
    },
  });
  const leaveForm = useLeaveForm(form.isDirty);

  return (
    <FormPage
      title={t('events.form.createTitle')}
      error={form.formError}
      isSubmitting={form.isSubmitting}
      onSubmit={form.submit}>
      <EventFields form={form} user={user} />
    </FormPage>
  );
}

function EditForm({
  event,
  user,
}: {
  event: EventDetail;
  user: OwnUser;
}): ReactElement {
  const { t } = useTranslation();
  const updateEvent = useUpdateEvent(event.id, { hasInlineError: true });
  // Fixed at mount, so that a refetch of `event` does not alter the patch.
  const [initialValues] = useState(() => getEditValues(event));
  const form = useSchemaForm({
    schema: eventInputSchema,
    initialValues,
    toInput: toEventInput,
    async onSubmit(_input, values): Promise<void> {
      await updateEvent.mutateAsync(toEventPatch(initialValues, values));
      showToast(t('events.form.saved'));
      leaveForm(StackActions.popTo('EventDetail', { eventId: event.id }));
    },
  });
  const leaveForm = useLeaveForm(form.isDirty);

  return (
    <FormPage
      title={t('events.form.editTitle')}
      error={form.formError}
      isSubmitting={form.isSubmitting}
      onSubmit={form.submit}>
      {event.attendeeCount > 0 && (
        <Notice icon="bell" text={t('events.form.attendeesAreTold')} />
      )}
      <ScopeField event={event} {...form.getFieldProps('scope')} />
      <EventFields form={form} user={user} isEditing />
    </FormPage>
  );
}

/** Guards a changed form, and returns the function that leaves it after a save. */
function useLeaveForm(isDirty: boolean): (action: NavigationAction) => void {
  const navigation = useNavigation();
  const allowLeaving = useDiscardGuard(isDirty);

  return action => {
    allowLeaving();
    // If the user left during a slow save, `action` would apply to another page.
    if (navigation.isFocused()) {
      navigation.dispatch(action);
    }
  };
}

export default EventForm;
