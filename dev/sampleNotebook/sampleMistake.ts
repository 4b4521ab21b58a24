import type { Analysis } from '../../src/domain/analysis';
import type { MistakeInput } from '../../src/domain/mistake';
import type { Rating } from '../../src/domain/scheduling';

export type SampleMistake = Pick<
  MistakeInput,
  'problemText' | 'wrongAnswer' | 'correctAnswer' | 'errorType' | 'tagNames'
> & {
  notes?: string;
  /** An asset module. */
  photo?: number;
  /** Each is given on its due date. */
  ratings: Rating[];
  /** From today to the due date after the last rating. */
  dueInDays: number;
  analysis?: Omit<Analysis, 'model' | 'createdAt'>;
};
