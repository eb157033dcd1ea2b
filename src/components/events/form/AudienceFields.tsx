import { type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import FieldRow from '@/components/FieldRow';
import Select from '@/components/Select';
import TextField from '@/components/TextField';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { spacing } from '@/style/theme';
import { changeClassLevel, type EventFormValues } from '@/utils/eventForm';
import { formatEventAges } from '@/utils/eventLabels';
import {
  addEmptyOption,
  AGE_OPTIONS,
  getClassLevelOptions,
  getPositionOptions,
} from '@/utils/options';
import type { ClassLevel } from '@contract/enums';
import { isSeekingPlayer } from '@contract/eventRules';

/** Whom the event is for: class, ages, capacity, position and fee. */
function AudienceFields({
  form,
}: {
  form: SchemaForm<EventFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { values, setValues } = form;
  const classOptions = useMemo(() => getClassLevelOptions(t), [t]);
  const positionOptions = useMemo(
    () => addEmptyOption(t('events.filters.any'), getPositionOptions(t)),
    [t],
  );

  const onChangeClassLevel = useCallback(
    (classLevel: ClassLevel) =>
      setValues(current => changeClassLevel(current, classLevel)),
    [setValues],
  );

  const classField = (
    <Select
      label={t('events.fields.classLevel')}
      options={classOptions}
      {...form.getFieldProps('classLevel')}
      onChange={onChangeClassLevel}
    />
  );

  if (values.type === 'sub_available') {
    return (
      <FieldRow>
        {classField}
        <Select
          label={t('events.fields.position')}
          options={positionOptions}
          {...form.getFieldProps('position')}
        />
      </FieldRow>
    );
  }
  return (
    <>
      <View style={styles.ageGroup}>
        <FieldRow minColumnWidth={160}>
          {classField}
          <FieldRow minColumnWidth={70}>
            <Select
              label={t('events.fields.ageMin')}
              options={AGE_OPTIONS}
              {...form.getFieldProps('ageMin')}
            />
            <Select
              label={t('events.fields.ageMax')}
              options={AGE_OPTIONS}
              {...form.getFieldProps('ageMax')}
            />
          </FieldRow>
        </FieldRow>
        {values.ageMin <= values.ageMax && (
          <AppText variant="caption" color="muted">
            {formatEventAges(values)}
          </AppText>
        )}
      </View>
      <FieldRow>
        {isSeekingPlayer(values.type) && (
          <Select
            label={t('events.fields.positionNeeded')}
            options={positionOptions}
            {...form.getFieldProps('position')}
          />
        )}
        <TextField
          label={t('events.fields.capacity')}
          placeholder={t('events.noLimit')}
          inputMode="numeric"
          {...form.getTextProps('capacity')}
        />
        <TextField
          label={t('events.fields.feeNote')}
          placeholder={t('common.optional')}
          enterKeyHint="done"
          {...form.getTextProps('feeNote')}
        />
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({
  ageGroup: { gap: spacing.xs },
});

export default AudienceFields;
