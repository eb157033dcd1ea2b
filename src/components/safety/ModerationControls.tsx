import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionSheet from '@/components/ActionSheet';
import Button from '@/components/Button';
import BirthYearSheet from '@/components/safety/BirthYearSheet';
import { useModerateReport } from '@/hooks/safety';
import { useConfirm } from '@/hooks/useConfirm';
import { spacing } from '@/style/theme';
import type { Report } from '@contract/safety';

const ACTION_ICONS = {
  remove_content: 'trash-2',
  suspend: 'ban',
  reinstate: 'user-check',
  correct_birth_year: 'id-card',
} as const;

type MenuAction = keyof typeof ACTION_ICONS;

function ModerationControls({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate: moderateReport, isPending } = useModerateReport(report.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isEditingBirthYear, setIsEditingBirthYear] = useState(false);

  const onPressAction = async (action: MenuAction) => {
    if (action === 'correct_birth_year') {
      setIsEditingBirthYear(true);
      return;
    }
    const isConfirmed = await confirm({
      title: t(`safety.moderation.question.${action}`, {
        name: report.snapshot.authorName,
      }),
      message: t(
        `safety.moderation.effect.${action === 'remove_content' ? report.targetKind : action}`,
      ),
      confirmLabel: t(`safety.moderation.action.${action}`),
      isDestructive: isDestructiveAction(action),
    });
    if (isConfirmed) {
      moderateReport({ action });
    }
  };

  const onPressDismiss = async () => {
    const isConfirmed = await confirm({
      title: t('safety.moderation.question.dismiss'),
      message: t('safety.moderation.effect.dismiss'),
      confirmLabel: t('common.dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) {
      moderateReport({ action: 'dismiss' });
    }
  };

  return (
    <View style={styles.buttons}>
      {report.actions.length === 0 && (
        <Button
          label={t('common.dismiss')}
          variant="secondary"
          isCompact
          isDisabled={isPending}
          onPress={onPressDismiss}
          style={styles.button}
        />
      )}
      {report.author && (
        <Button
          label={t('safety.moderation.takeAction')}
          isCompact
          isDisabled={isPending}
          onPress={() => setIsMenuOpen(true)}
          style={styles.button}
        />
      )}
      <ActionSheet
        title={report.snapshot.authorName}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={listMenuActions(report).map(action => ({
          label: t(`safety.moderation.action.${action}`),
          icon: ACTION_ICONS[action],
          isDestructive: isDestructiveAction(action),
          onPress: () => onPressAction(action),
        }))}
      />
      <BirthYearSheet
        report={report}
        isOpen={isEditingBirthYear}
        onClose={() => setIsEditingBirthYear(false)}
      />
    </View>
  );
}

function listMenuActions({ author }: Report): MenuAction[] {
  return [
    'correct_birth_year',
    'remove_content',
    author?.isSuspended ? 'reinstate' : 'suspend',
  ];
}

function isDestructiveAction(action: MenuAction): boolean {
  return action === 'remove_content' || action === 'suspend';
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});

export default ModerationControls;
