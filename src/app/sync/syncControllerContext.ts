import { createRequiredContext } from '../../lib/createRequiredContext';
import type { SyncController } from './syncController';

export const [SyncControllerProvider, useSyncController] =
  createRequiredContext<SyncController>('syncController');
