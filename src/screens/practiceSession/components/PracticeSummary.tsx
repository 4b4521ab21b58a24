import type { ReactElement } from 'react';

import Button from '../../../components/controls/Button';
import SessionSummary from '../../../components/flashcard/SessionSummary';
import { PRACTICE_CHOICES, type PracticeAnswer } from '../logic/practiceAnswers';

type PracticeSummaryProps = { answers: PracticeAnswer[]; onRetry(): void };

export default function PracticeSummary({ answers, onRetry }: PracticeSummaryProps): ReactElement {
  const countAnswers = (expected: PracticeAnswer): number =>
    answers.filter((answer) => answer === expected).length;
  const incorrectCount = countAnswers('incorrect');

  return (
    <SessionSummary
      title="Practice finished"
      message="Your review schedule hasn’t changed."
      answerCounts={PRACTICE_CHOICES.map(({ answer, title, tone }) => ({
        label: title,
        tone,
        count: countAnswers(answer),
      }))}
      secondaryAction={
        incorrectCount > 0 && (
          <Button
            label={`Try the ${incorrectCount} you missed again`}
            variant="secondary"
            onPress={onRetry}
          />
        )
      }
    />
  );
}
