import { type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import AudienceFields from '@/components/events/form/AudienceFields';
import ChildField from '@/components/events/form/ChildField';
import MoreOptions from '@/components/events/form/MoreOptions';
import RepeatField from '@/components/events/form/RepeatField';
import TimeAndPlaceFields from '@/components/events/form/TimeAndPlaceFields';
import RadioGroup from '@/components/RadioGroup';
import TextField from '@/components/TextField';
import TilePicker from '@/components/TilePicker';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import {
  changeType,
  type EventFormValues,
  getSuggestedTitle,
} from '@/utils/eventForm';
import { getEventTypeOptions, getSportOptions } from '@/utils/options';
import { clearFieldsOutsideSport } from '@/utils/sportFields';
import type { EventType, Sport } from '@contract/enums';
import { EVENT_LIMITS } from '@contract/eventRequests';
import { getEventTypesForRole, hasPosition } from '@contract/eventRules';
import type { OwnUser } from '@contract/users';

interface EventFieldsProps {
  form: SchemaForm<EventFormValues>;
  user: OwnUser;
  isEditing?: boolean;
}

/** Options and handlers are memoized throughout, so that typing re-renders no tile or picker. */
function EventFields({
  form,
  user,
  isEditing = false,
}: EventFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { values, setValues } = form;
  const isAvailability = values.type === 'sub_available';
  const isOftenWeekly = isAvailability || values.type === 'class';

  // A saved event cannot become an availability post, nor stop being one.
  const typeOptions = useMemo(
    () =>
      getEventTypeOptions(
        t,
        getEventTypesForRole(user.role).filter(
          type => !isEditing || type !== 'sub_available',
        ),
      ),
    [t, user.role, isEditing],
  );
  const sportOptions = useMemo(() => getSportOptions(t), [t]);

  const onChangeType = useCallback(
    (type: EventType) =>
      setValues(current =>
        isEditing ? { ...current, type } : changeType(current, type, user),
      ),
    [setValues, isEditing, user],
  );
  const onChangeSport = useCallback(
    (sport: Sport) =>
      setValues(current => clearFieldsOutsideSport({ ...current, sport })),
    [setValues],
  );

  // Keeps the position of a sub or roster post on the first screen.
  const isDescriptionLast = hasPosition(values.type);
  const descriptionField = (
    <TextField
      label={t('events.fields.description')}
      placeholder={t('common.optional')}
      characterLimit={EVENT_LIMITS.descriptionLength}
      multiline
      {...form.getTextProps('description')}
    />
  );

  return (
    <>
      {!(isEditing && isAvailability) && (
        <TilePicker
          label={t('events.fields.type')}
          options={typeOptions}
          value={values.type}
          onChange={onChangeType}
        />
      )}
      {isAvailability && !isEditing && (
        <ChildField user={user} {...form.getFieldProps('childId')} />
      )}
      <RadioGroup
        label={t('events.fields.sport')}
        options={sportOptions}
        {...form.getFieldProps('sport')}
        onChange={onChangeSport}
      />
      <TextField
        label={t('events.fields.title')}
        placeholder={getSuggestedTitle(values)}
        characterLimit={EVENT_LIMITS.titleLength}
        enterKeyHint="done"
        {...form.getTextProps('title')}
      />
      {!isDescriptionLast && descriptionField}
      <TimeAndPlaceFields form={form} />
      {!isEditing && isOftenWeekly && <RepeatField form={form} />}
      <AudienceFields form={form} />
      {isDescriptionLast && descriptionField}
      {/* The key reopens the group when a chosen repeat moves into it. */}
      <MoreOptions
        key={String(isOftenWeekly)}
        form={form}
        hasRepeatField={!isEditing && !isOftenWeekly}
      />
    </>
  );
}

export default EventFields;
