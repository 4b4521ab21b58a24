import type { ReactElement } from 'react';

import { useToday } from '../../../app/core/todayContext';
import AnswerButtons from '../../../components/flashcard/AnswerButtons';
import { REVIEW_EVENT_APPEARANCE } from '../../../components/mistake/reviewEventAppearance';
import type { RatingInput } from '../../../database/reviews/reviewWrites';
import type { Mistake } from '../../../domain/mistake';
import { applyRating, RATINGS } from '../../../domain/scheduling';
import { formatCount } from '../../../lib/format';

type RatingButtonsProps = { mistake: Mistake; onRate(input: RatingInput): void };

/** Each button shows the interval that its rating saves. */
export default function RatingButtons({
  mistake: { id, schedule },
  onRate,
}: RatingButtonsProps): ReactElement {
  const today = useToday();
  const choices = RATINGS.map((rating) => ({
    answer: rating,
    title: REVIEW_EVENT_APPEARANCE[rating].label,
    caption: formatCount(applyRating(schedule, rating, today).intervalDays, 'day'),
    tone: REVIEW_EVENT_APPEARANCE[rating].tone,
  }));

  return (
    <AnswerButtons
      choices={choices}
      onAnswer={(rating) =>
        onRate({ mistakeId: id, rating, expectedRepetitions: schedule.repetitions })
      }
    />
  );
}
