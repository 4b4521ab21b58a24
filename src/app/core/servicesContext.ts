import { createRequiredContext } from '../../lib/createRequiredContext';
import type { Services } from '../../services/services';

export const [ServicesProvider, useServices] = createRequiredContext<Services>('services');
