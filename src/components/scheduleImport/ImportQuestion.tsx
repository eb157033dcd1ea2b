import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import QuestionCard from '@/components/scheduleImport/QuestionCard';
import {
  DATE_ORDERS,
  type ImportOptions,
  type ImportProblem,
  type ImportProblemCode,
} from '@contract/scheduleImport';

const TIME_PROBLEM_CODES = ['missing_time', 'ambiguous_time'] as const;

interface ImportQuestionProps {
  problems: ImportProblem[];
  onAnswer: (options: ImportOptions) => void;
  /** Accepts the draft of every row with this problem. */
  onAcceptDrafts: (code: ImportProblemCode) => void;
}

/** Asks the one question whose answer corrects many rows at once, if there is one. */
function ImportQuestion({
  problems,
  onAnswer,
  onAcceptDrafts,
}: ImportQuestionProps): ReactElement | null {
  const { t } = useTranslation();
  const countProblems = (code: ImportProblemCode) =>
    problems.filter(problem => problem.code === code).length;
  const currentYear = new Date().getFullYear();

  if (countProblems('ambiguous_date') > 0) {
    const answers = DATE_ORDERS.map(dateOrder => ({
      label: t(`resume.import.dateOrder.${dateOrder}`),
      onPress: () => onAnswer({ dateOrder }),
    }));
    return (
      <QuestionCard
        question={t('resume.import.dateOrderQuestion')}
        answers={answers}
      />
    );
  }
  if (countProblems('missing_year') > 0) {
    const answers = [currentYear - 1, currentYear, currentYear + 1].map(
      year => ({
        label: String(year),
        onPress: () => onAnswer({ year }),
      }),
    );
    return (
      <QuestionCard
        question={t('resume.import.yearQuestion')}
        answers={answers}
      />
    );
  }
  const code = TIME_PROBLEM_CODES.find(timeCode => countProblems(timeCode) > 0);
  if (!code) {
    return null;
  }
  return (
    <QuestionCard
      question={t(`resume.import.timeQuestion.${code}`, {
        count: countProblems(code),
      })}
      answers={[
        {
          label: t(`resume.import.timeAnswer.${code}`),
          onPress: () => onAcceptDrafts(code),
        },
      ]}
    />
  );
}

export default ImportQuestion;
