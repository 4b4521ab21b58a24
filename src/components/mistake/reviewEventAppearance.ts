import type { ReviewEventType } from '../../domain/reviewEvents';
import type { Tone } from '../../styles/theme';

export const REVIEW_EVENT_APPEARANCE: Record<ReviewEventType, { label: string; tone: Tone }> = {
  forgot: { label: 'Forgot', tone: 'negative' },
  hard: { label: 'Hard', tone: 'warning' },
  good: { label: 'Good', tone: 'positive' },
  easy: { label: 'Easy', tone: 'accent' },
  markMastered: { label: 'Marked mastered', tone: 'positive' },
  unmaster: { label: 'Un-mastered', tone: 'neutral' },
};
