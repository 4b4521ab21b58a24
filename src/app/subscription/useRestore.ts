import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Entitlement } from '../../domain/account/entitlement';
import { useServices } from '../core/servicesContext';
import { useDatabase } from '../data/databaseContext';
import { showToast } from '../toasts/toastStore';
import { saveStoreEntitlement } from './saveStoreEntitlement';

/** Restores purchases from the store, and reports the outcome in a toast. */
export function useRestore(): UseMutationResult<Entitlement, Error, void> {
  const { billing } = useServices();
  const database = useDatabase();

  return useMutation({
    async mutationFn() {
      const entitlement = await billing.restore();
      await saveStoreEntitlement(database, entitlement);
      return entitlement;
    },
    onSuccess: ({ isActive }) =>
      showToast({
        message: isActive ? 'Errata Plus is restored' : 'No active subscription to restore',
      }),
    onError: () => showToast({ message: 'Couldn’t restore purchases. Try again.' }),
  });
}
