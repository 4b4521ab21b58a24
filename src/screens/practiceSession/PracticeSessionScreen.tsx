import { type ReactElement, useState } from 'react';

import { useServices } from '../../app/core/servicesContext';
import SessionLayout from '../../components/flashcard/SessionLayout';
import type { ScreenProps } from '../../navigation/routes';
import PracticeCard from './components/PracticeCard';
import PracticeSummary from './components/PracticeSummary';
import type { PracticeAnswer } from './logic/practiceAnswers';

/** The answers exist only in this screen's state: a practice writes nothing to the database. */
export default function PracticeSessionScreen({
  navigation,
  route,
}: ScreenProps<'PracticeSession'>): ReactElement {
  const { mistakeIds } = route.params;
  const { haptics } = useServices();
  const [answers, setAnswers] = useState<PracticeAnswer[]>([]);
  const currentId = mistakeIds[answers.length];

  function handleAnswer(answer: PracticeAnswer): void {
    haptics.playFeedback(currentId === mistakeIds.at(-1) ? 'success' : 'impact');
    setAnswers([...answers, answer]);
  }

  function handleRetry(): void {
    navigation.replace('PracticeSession', {
      mistakeIds: mistakeIds.filter((_id, index) => answers[index] === 'incorrect'),
    });
  }

  return (
    <SessionLayout
      answeredCount={answers.length}
      totalCount={mistakeIds.length}
      onUndo={() => setAnswers(answers.slice(0, -1))}
    >
      {currentId === undefined ? (
        <PracticeSummary answers={answers} onRetry={handleRetry} />
      ) : (
        <PracticeCard key={currentId} mistakeId={currentId} onAnswer={handleAnswer} />
      )}
    </SessionLayout>
  );
}
