import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import QuestionCard from '@/components/scheduleImport/QuestionCard';
import Touchable from '@/components/Touchable';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { colors, radii, spacing } from '@/style/theme';
import { formatDate, formatTime, getLocalDate } from '@/utils/dates';
import { isImportable, resolveRow, type ImportRow } from '@/utils/importRows';
import { describeGame } from '@/utils/resumeText';
import { isSkipped, type ImportProblem } from '@contract/scheduleImport';

const CHECKBOX_SIZE = 22;
const MIN_MOVE_ANSWER_WIDTH = 200;

interface ImportRowViewProps {
  row: ImportRow;
  onChange: (row: ImportRow) => void;
  onPressEdit: (row: ImportRow) => void;
}

function ImportRowView(props: ImportRowViewProps): ReactElement {
  const { row, onPressEdit } = props;
  if (row.problem) {
    return (
      <ProblemRow problem={row.problem} onPressFix={() => onPressEdit(row)} />
    );
  }
  return row.status === 'ambiguous' ? (
    <AmbiguousRow {...props} />
  ) : (
    <GameRow {...props} />
  );
}

/** `local` is a date alone while the time is to be announced. */
function formatStart(local: string): string {
  return local === getLocalDate(local)
    ? formatDate(local)
    : `${formatDate(local)} · ${formatTime(local)}`;
}

function AmbiguousRow({ row, onChange }: ImportRowViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QuestionCard
      question={t('resume.import.move.question', {
        opponent: row.game.opponent,
        start: formatStart(row.game.startAt),
      })}
      answers={[
        ...row.movedFrom.map(game => ({
          label: t('resume.import.move.from', {
            start: formatStart(game.startLocal),
          }),
          onPress: () => onChange(resolveRow(row, game)),
        })),
        {
          label: t('resume.import.move.new', { count: 1 }),
          onPress: () => onChange(resolveRow(row)),
        },
      ]}
      minAnswerWidth={MIN_MOVE_ANSWER_WIDTH}
    />
  );
}

function GameRow({
  row,
  onChange,
  onPressEdit,
}: ImportRowViewProps): ReactElement {
  const { t } = useTranslation();
  const { game, zoneLabel, status, isSelected } = row;
  const previousStart = row.movedFrom[0]?.startLocal ?? game.startAt;
  const date = getLocalDate(game.startAt);
  const startLocal = game.startAt === date ? null : game.startAt;
  const { title, subtitle, caption } = describeGame(t, {
    ...game,
    date,
    startLocal,
    zoneLabel,
  });

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        disabled={!isImportable(row)}
        onPress={() => onChange({ ...row, isSelected: !isSelected })}
        style={styles.content}>
        {isImportable(row) ? (
          <View style={[styles.checkbox, isSelected && styles.checked]}>
            {isSelected && <Icon name="check" size={16} color="white" />}
          </View>
        ) : (
          <Icon name="check-check" size={CHECKBOX_SIZE} color="muted" />
        )}
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={isSelected ? 'ink' : 'muted'}>
            {title}
          </AppText>
          <AppText variant="small" color={isSelected ? 'ink' : 'muted'}>
            {subtitle}
          </AppText>
          {caption ? (
            <AppText variant="caption" color="muted">
              {caption}
            </AppText>
          ) : null}
          {status !== 'new' && status !== 'ambiguous' && (
            <AppText
              variant="captionStrong"
              color={status === 'changed' ? 'blue' : 'deepGreen'}>
              {previousStart === game.startAt
                ? t(`resume.import.status.${status}`)
                : t('resume.import.move.from', {
                    start: formatStart(previousStart),
                  })}
            </AppText>
          )}
        </View>
      </Touchable>
      {status !== 'saved' && (
        <IconButton
          icon="pencil"
          color="muted"
          label={t('resume.item.edit', { title })}
          onPress={() => onPressEdit(row)}
        />
      )}
    </View>
  );
}

interface ProblemRowProps {
  problem: ImportProblem;
  onPressFix: () => void;
}

function ProblemRow({ problem, onPressFix }: ProblemRowProps): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const needsFix = !isSkipped(problem);
  const rowLabel = t('resume.import.row', { row: problem.row });
  const actionLabel = needsFix ? t('resume.import.fix') : t('common.add');

  return (
    <View
      style={[
        styles.row,
        styles.problem,
        isTextLarge && styles.stacked,
        needsFix && styles.needsFix,
      ]}>
      <View
        accessible
        style={[styles.content, isTextLarge && styles.stackedContent]}>
        <Icon
          name={needsFix ? 'triangle-alert' : 'calendar-x'}
          size={CHECKBOX_SIZE}
          color={needsFix ? 'red' : 'muted'}
        />
        <View style={styles.text}>
          <AppText variant="label">{`${rowLabel}: ${problem.message}`}</AppText>
          <AppText variant="caption" color="muted" numberOfLines={3}>
            {problem.text}
          </AppText>
        </View>
      </View>
      <Button
        variant="secondary"
        isCompact
        label={actionLabel}
        aria-label={`${actionLabel}: ${rowLabel}`}
        onPress={onPressFix}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  problem: { paddingRight: spacing.md },
  stacked: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingBottom: spacing.md,
  },
  stackedContent: { minWidth: '100%' },
  needsFix: { backgroundColor: colors.urgent },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.muted,
    borderRadius: radii.input,
    backgroundColor: colors.white,
  },
  checked: { borderColor: colors.deepGreen, backgroundColor: colors.deepGreen },
});

export default memo(ImportRowView);
