import type { Database } from '../../database/database';
import { createRequiredContext } from '../../lib/createRequiredContext';

export const [DatabaseProvider, useDatabase] = createRequiredContext<Database>('database');
