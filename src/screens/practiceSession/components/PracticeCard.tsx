import type { ReactElement } from 'react';

import { useDatabaseSnapshot } from '../../../app/data/useDatabaseSnapshot';
import Button from '../../../components/controls/Button';
import AnswerButtons from '../../../components/flashcard/AnswerButtons';
import Flashcard from '../../../components/flashcard/Flashcard';
import QueryContent from '../../../components/states/QueryContent';
import StatusMessage from '../../../components/states/StatusMessage';
import { getMistake } from '../../../database/mistakes/mistakeDetails';
import { PRACTICE_CHOICES, type PracticeAnswer } from '../logic/practiceAnswers';

type PracticeCardProps = { mistakeId: string; onAnswer(answer: PracticeAnswer): void };

export default function PracticeCard({ mistakeId, onAnswer }: PracticeCardProps): ReactElement {
  const mistakeQuery = useDatabaseSnapshot((reader) => getMistake(reader, mistakeId));

  return (
    <QueryContent query={mistakeQuery}>
      {(mistake) =>
        mistake ? (
          <Flashcard snapshot={mistake}>
            <AnswerButtons choices={PRACTICE_CHOICES} onAnswer={onAnswer} />
          </Flashcard>
        ) : (
          <StatusMessage
            mood="idle"
            title="This mistake was deleted"
            message="It left your notebook after you started practicing."
          >
            <Button label="Skip it" variant="secondary" onPress={() => onAnswer('skipped')} />
          </StatusMessage>
        )
      }
    </QueryContent>
  );
}
