import type { LocalDate } from '../../domain/dates';
import { createRequiredContext } from '../../lib/createRequiredContext';

export const [TodayContextProvider, useToday] = createRequiredContext<LocalDate>('today');
