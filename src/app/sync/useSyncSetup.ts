import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import {
  isSameTarget,
  type SyncDestination,
  type SyncTarget,
} from '../../domain/account/syncTarget';
import { useSignInRequest } from '../account/signInRequest';
import { useServices } from '../core/servicesContext';
import { useDatabase } from '../data/databaseContext';
import { useDatabaseMutation } from '../data/useDatabaseMutation';
import { useSettings } from '../data/useSettings';
import { useSubscriberAction } from '../subscription/useSubscriberAction';
import { showToast } from '../toasts/toastStore';
import { useSyncController } from './syncControllerContext';
import { ICLOUD_SIGNED_OUT_MESSAGE } from './syncFailure';
import { disableSync, enableSync } from './syncSettings';
import { getAccountId } from './syncWithTarget';

export type SyncSetup = {
  /** Turns sync on, after a sign-in or a confirmation if needed. Non-subscribers get the Paywall. */
  startSync(destination: SyncDestination): void;
  stopSync(): void;
  requestedDestination: SyncDestination | undefined;
  /** True while a target that differs from `syncTarget` is neither confirmed nor rejected. */
  needsConfirmation: boolean;
  confirmTarget(): void;
  rejectTarget(): void;
};

export function useSyncSetup(): SyncSetup {
  const { resetStatus } = useSyncController();
  const { syncTarget } = useSettings();
  const requestTarget = useTargetRequest();
  const [unconfirmedTarget, setUnconfirmedTarget] = useState<SyncTarget | null>(null);

  const { mutate: stopSync } = useDatabaseMutation(disableSync);
  const { mutate: saveTarget } = useDatabaseMutation(enableSync);
  const { mutate: selectDestination, variables: requestedDestination } = useMutation({
    mutationFn: requestTarget,
    onSuccess(target) {
      if (!target) return;
      if (syncTarget && !isSameTarget(syncTarget, target)) setUnconfirmedTarget(target);
      else enableTarget(target);
    },
  });
  const startSync = useSubscriberAction(selectDestination);

  function enableTarget(target: SyncTarget): void {
    resetStatus();
    saveTarget(target);
  }

  return {
    startSync,
    stopSync,
    requestedDestination,
    needsConfirmation: unconfirmedTarget !== null,
    confirmTarget() {
      if (unconfirmedTarget) enableTarget(unconfirmedTarget);
      setUnconfirmedTarget(null);
    },
    rejectTarget: () => setUnconfirmedTarget(null),
  };
}

/** Returns a function that resolves to a destination's account, or to null while signed out of it. */
function useTargetRequest(): (destination: SyncDestination) => Promise<SyncTarget | null> {
  const { iCloud } = useServices();
  const database = useDatabase();
  const { account } = useSettings();
  const requestSignIn = useSignInRequest();

  return async (destination) => {
    if (destination === 'server' && !account) await requestSignIn();
    const accountId = await getAccountId({ database, iCloud }, destination);
    if (accountId !== null) return { destination, accountId };

    if (destination === 'iCloud') showToast({ message: ICLOUD_SIGNED_OUT_MESSAGE });
    return null;
  };
}
