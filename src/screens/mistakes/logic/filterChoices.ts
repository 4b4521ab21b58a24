import type { Choice } from '../../../components/controls/ChoiceChips';
import type { MistakeStatus } from '../../../domain/reviewEvents';

export const NO_FILTER_CHOICE: Choice<undefined> = { id: undefined, name: 'All' };

export const STATUS_CHOICES: Choice<MistakeStatus>[] = [
  { id: 'new', name: 'New' },
  { id: 'learning', name: 'Learning' },
  { id: 'mastered', name: 'Mastered' },
];
