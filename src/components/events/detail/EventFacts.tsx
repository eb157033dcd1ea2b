import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/assets/svg';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { colors, radii, spacing } from '@/style/theme';
import { isForAllAges, isShortFeeNote } from '@/utils/eventLabels';
import { formatAges } from '@/utils/format';
import { isSeekingPlayer } from '@contract/eventRules';
import type { SportEvent } from '@contract/events';
import { formatRange, joinDetails } from '@contract/formatting';
import { formatPosition } from '@contract/positions';

function EventFacts({ event }: { event: SportEvent }): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const { position, level, pitchStyle, feeNote } = event;
  const positionLabel = isSeekingPlayer(event.type)
    ? t('events.fields.positionNeeded')
    : t('events.fields.position');
  const columns = [
    {
      label: t('events.fields.sport'),
      value: t(`labels.sport.${event.sport}`),
    },
    {
      label: t('events.fields.ages'),
      value: isForAllAges(event)
        ? t('events.detail.anyAge')
        : formatRange(event.ageMin, event.ageMax),
    },
    {
      label: t('events.fields.classLevel'),
      value: t(`labels.classLevel.${event.classLevel}`),
    },
    ...(event.type === 'sub_available'
      ? []
      : [
          {
            label: t('events.fields.capacity'),
            value: event.capacity ?? t('events.noLimit'),
          },
        ]),
  ];

  return (
    <View style={styles.facts}>
      <View style={styles.table}>
        {columns.map(({ label, value }, index) => (
          <View
            key={label}
            accessible
            style={[
              styles.column,
              isTextLarge
                ? styles.wrappedColumn
                : index > 0 && styles.dividedColumn,
            ]}>
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
            <AppText variant="bodyStrong">{value}</AppText>
          </View>
        ))}
      </View>
      {position && (
        <FactRow
          icon="shirt"
          text={`${positionLabel}: ${formatPosition(position, t)}`}
        />
      )}
      {!isForAllAges(event) && (
        <FactRow
          icon="user-round"
          text={formatAges(event.ageMin, event.ageMax)}
        />
      )}
      {(level || pitchStyle) && (
        <FactRow
          icon="trophy"
          text={joinDetails([
            level &&
              `${t('events.fields.level')}: ${t(`labels.level.${level}`)}`,
            pitchStyle && t(`labels.pitchStyle.${pitchStyle}`),
          ])}
        />
      )}
      {feeNote !== null && !isShortFeeNote(feeNote) && (
        <FactRow icon="tag" text={feeNote} />
      )}
      {event.requiresApproval && (
        <FactRow icon="user-check" text={t('events.detail.approvalRequired')} />
      )}
    </View>
  );
}

function FactRow({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color="deepGreen" />
      <AppText variant="small" style={styles.rowText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm },
  table: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    paddingVertical: 10,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  column: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  wrappedColumn: { minWidth: '50%' },
  dividedColumn: { borderLeftWidth: 1, borderLeftColor: colors.rule },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rowText: { flex: 1 },
});

export default EventFacts;
