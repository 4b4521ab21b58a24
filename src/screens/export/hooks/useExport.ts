import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../../app/core/servicesContext';
import { useDatabase } from '../../../app/data/databaseContext';
import { useIsContentHidden } from '../../../app/lock/contentHiddenContext';
import { useSubscriberAction } from '../../../app/subscription/useSubscriberAction';
import type { SharedFile } from '../../../services/sharing/sharing';
import type { ExportRequest } from '../logic/exportRequest';

type ExportAction = {
  startExport(request: ExportRequest): void;
  cancelExport(): void;
  isCreatingFile: boolean;
  /** Stays true until the share sheet closes, because Android rejects a second one. */
  isPending: boolean;
  hasFailed: boolean;
  completedCount: number;
};

/** Creates an export and opens the share sheet with it. Leaving the screen cancels it. */
export function useExport(): ExportAction {
  const services = useServices();
  const reader = useDatabase();
  const isContentHidden = useIsContentHidden();
  const abortController = useRef<AbortController>(null);
  const [completedCount, setCompletedCount] = useState(0);

  const creation = useMutation({
    async mutationFn({ request, signal }: { request: ExportRequest; signal: AbortSignal }) {
      const { createExportFile } = await import('../logic/createExportFile');
      return createExportFile(request, { reader, services, signal, onProgress: setCompletedCount });
    },
    onError(error, { signal }) {
      if (!signal.aborted) services.crashReporter.reportError(error);
    },
  });
  const { data: file, reset: resetCreation } = creation;
  const { mutate: shareFile, isPending: isSharing } = useMutation({
    mutationFn: (sharedFile: SharedFile) => services.sharing.shareFile(sharedFile),
  });

  useEffect(() => {
    // The share sheet is a native view, which would appear above the lock.
    if (!file || isContentHidden) return;
    resetCreation();
    shareFile(file);
  }, [file, isContentHidden, resetCreation, shareFile]);

  useEffect(() => () => abortController.current?.abort(), []);

  const startExport = useSubscriberAction((request: ExportRequest) => {
    abortController.current?.abort();
    abortController.current = new AbortController();
    setCompletedCount(0);
    creation.mutate({ request, signal: abortController.current.signal });
  });

  function cancelExport(): void {
    abortController.current?.abort();
    resetCreation();
  }

  return {
    startExport,
    cancelExport,
    isCreatingFile: creation.isPending,
    isPending: creation.isPending || isSharing,
    hasFailed: creation.isError,
    completedCount,
  };
}
