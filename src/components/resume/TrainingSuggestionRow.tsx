import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import ListRow from '@/components/ListRow';
import { useAnswerTrainingSuggestion } from '@/hooks/resume';
import { useConfirm } from '@/hooks/useConfirm';
import { spacing } from '@/style/theme';
import type { TrainingSuggestion } from '@contract/resume';

interface TrainingSuggestionRowProps {
  suggestion: TrainingSuggestion;
}

function TrainingSuggestionRow({
  suggestion,
}: TrainingSuggestionRowProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const answer = useAnswerTrainingSuggestion(suggestion.id);
  const { name, kind, year } = suggestion;

  const onPressDismiss = async () => {
    const isConfirmed = await confirm({
      title: t('resume.training.dismissTitle'),
      message: t('resume.training.dismissMessage', { name }),
      confirmLabel: t('common.dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) {
      answer.mutate('dismiss');
    }
  };

  return (
    <ListRow
      variant="tint"
      title={name}
      subtitle={t(`resume.training.attended.${kind}`, { year })}
      trailing={
        <View style={styles.buttons}>
          <Button
            isCompact
            label={t('common.add')}
            aria-label={t('resume.training.acceptSuggestion', { name })}
            isDisabled={answer.isPending}
            onPress={() => answer.mutate('accept')}
          />
          <IconButton
            icon="x"
            color="muted"
            label={t('resume.training.dismissSuggestion', { name })}
            isDisabled={answer.isPending}
            onPress={onPressDismiss}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginRight: -spacing.md },
});

export default TrainingSuggestionRow;
