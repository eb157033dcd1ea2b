import {
  type ReactElement,
  useContext,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import RepeatField from '@/components/events/form/RepeatField';
import FieldRow from '@/components/FieldRow';
import { FormScrollContext } from '@/components/FormPage';
import Icon from '@/components/Icon';
import Select from '@/components/Select';
import Toggle from '@/components/Toggle';
import Touchable from '@/components/Touchable';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { colors, radii, spacing } from '@/style/theme';
import type { EventFormValues } from '@/utils/eventForm';
import {
  addEmptyOption,
  getLevelOptions,
  getPitchStyleOptions,
} from '@/utils/options';
import { joinDetails } from '@contract/formatting';

interface MoreOptionsProps {
  form: SchemaForm<EventFormValues>;
  hasRepeatField: boolean;
}

/** The optional settings, collapsed unless one of them is set when the form opens. */
function MoreOptions({ form, hasRepeatField }: MoreOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { type, sport, repeatWeeks, level, pitchStyle, requiresApproval } =
    form.values;
  const [isExpanded, setIsExpanded] = useState(
    Boolean(
      (hasRepeatField && repeatWeeks) ||
      level ||
      pitchStyle ||
      requiresApproval,
    ),
  );
  const scrollViewRef = useContext(FormScrollContext);
  const isScrollPending = useRef(false);
  const canRequireApproval = type !== 'sub_available';

  const levelOptions = useMemo(
    () => addEmptyOption(t('events.filters.any'), getLevelOptions(t, sport)),
    [t, sport],
  );
  const pitchStyleOptions = useMemo(
    () => addEmptyOption(t('events.filters.any'), getPitchStyleOptions(t)),
    [t],
  );

  const onPressHeader = () => {
    isScrollPending.current = !isExpanded;
    setIsExpanded(!isExpanded);
  };

  // The group ends the form, so its fields open below the viewport.
  const onLayoutFields = () => {
    if (isScrollPending.current) {
      isScrollPending.current = false;
      scrollViewRef.current?.scrollToEnd();
    }
  };

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={onPressHeader}
        style={styles.header}>
        <View style={styles.headerText}>
          <AppText variant="bodyStrong">{t('events.form.moreOptions')}</AppText>
          <AppText variant="caption" color="muted">
            {joinDetails([
              hasRepeatField && t('events.fields.repeatWeeks'),
              t('events.fields.level'),
              canRequireApproval && t('events.fields.requiresApproval'),
            ])}
          </AppText>
        </View>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color="deepGreen"
        />
      </Touchable>
      {isExpanded && (
        <View onLayout={onLayoutFields} style={styles.fields}>
          {hasRepeatField && <RepeatField form={form} />}
          <FieldRow>
            <Select
              label={t('events.fields.level')}
              options={levelOptions}
              {...form.getFieldProps('level')}
            />
            {sport === 'softball' && (
              <Select
                label={t('events.fields.pitchStyle')}
                options={pitchStyleOptions}
                {...form.getFieldProps('pitchStyle')}
              />
            )}
          </FieldRow>
          {canRequireApproval && (
            <Toggle
              label={t('events.fields.requiresApproval')}
              hint={t('events.form.approvalHint')}
              {...form.getFieldProps('requiresApproval')}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  headerText: { flex: 1 },
  fields: { gap: spacing.md },
});

export default MoreOptions;
