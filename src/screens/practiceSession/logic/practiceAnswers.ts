import type { AnswerChoice } from '../../../components/flashcard/AnswerButtons';

/** `skipped` is recorded for a mistake that was deleted after the practice began. */
export type PracticeAnswer = 'incorrect' | 'correct' | 'skipped';

export const PRACTICE_CHOICES: AnswerChoice<PracticeAnswer>[] = [
  { answer: 'incorrect', title: 'Missed it', caption: 'Needs more work', tone: 'negative' },
  { answer: 'correct', title: 'Got it', caption: 'I solved it', tone: 'positive' },
];
