import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Card from '@/components/Card';
import FieldRow from '@/components/FieldRow';
import { spacing } from '@/style/theme';

interface QuestionCardProps {
  question: string;
  answers: { label: string; onPress: () => void }[];
  minAnswerWidth?: number;
}

function QuestionCard({
  question,
  answers,
  minAnswerWidth = 70,
}: QuestionCardProps): ReactElement {
  return (
    <Card variant="tint" style={styles.card}>
      <AppText variant="bodyStrong">{question}</AppText>
      <FieldRow minColumnWidth={minAnswerWidth}>
        {answers.map(answer => (
          <Button
            key={answer.label}
            variant="secondary"
            isCompact
            {...answer}
          />
        ))}
      </FieldRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginTop: spacing.sm },
});

export default QuestionCard;
