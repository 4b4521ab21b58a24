import type { Choice } from '../../../components/controls/ChoiceChips';
import { STATUS_NAMES } from '../../../domain/mistake';
import type { MistakeStatus } from '../../../domain/reviewEvents';

export const STATUS_CHOICES: Choice<MistakeStatus>[] = [
  { id: 'new', name: STATUS_NAMES.new },
  { id: 'learning', name: STATUS_NAMES.learning },
  { id: 'mastered', name: STATUS_NAMES.mastered },
];
