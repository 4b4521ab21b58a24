import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../../app/core/servicesContext';
import { useDatabase } from '../../../app/data/databaseContext';
import { DATABASE_QUERY_KEY } from '../../../app/data/queryClient';
import { useSyncController } from '../../../app/sync/syncControllerContext';
import { dismissAllToasts, showToast } from '../../../app/toasts/toastStore';
import { getSettings } from '../../../database/settings';
import { deleteAllData } from '../../../sync/deleteAllData';

/** Calls `onDeleted` once this device is empty. The synced copies are erased after that. */
export function useDataDeletion(onDeleted: () => void): UseMutationResult<void, Error, void> {
  const services = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const syncController = useSyncController();

  async function deleteLocalData(): Promise<void> {
    dismissAllToasts();
    await deleteAllData({ ...services, database });
    await services.temporaryFiles.removeAllFiles();
    // A hidden screen would show its cached rows until it has read again.
    await queryClient.resetQueries({ queryKey: [DATABASE_QUERY_KEY], type: 'inactive' });
  }

  async function eraseSyncedCopies(): Promise<void> {
    await syncController.requestRun();
    const isErased = (await getSettings(database)).pendingErasureAt === null;
    showToast({
      message: isErased
        ? 'All data deleted'
        : 'Deleted here. The synced copies couldn’t be erased yet.',
    });
  }

  return useMutation({
    mutationFn() {
      syncController.cancelRuns();
      return syncController.runExclusive(deleteLocalData);
    },
    onSuccess() {
      services.haptics.playFeedback('warning');
      onDeleted();
      eraseSyncedCopies().catch(services.crashReporter.reportError);
    },
    onError: (error) => services.crashReporter.reportError(error),
  });
}
