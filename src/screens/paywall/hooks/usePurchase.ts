import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../../app/core/servicesContext';
import { useDatabase } from '../../../app/data/databaseContext';
import { saveStoreEntitlement } from '../../../app/subscription/saveStoreEntitlement';
import { showToast } from '../../../app/toasts/toastStore';
import { type Plan, PurchaseError } from '../../../services/billing/billing';

export function usePurchase(): UseMutationResult<void, Error, Plan> {
  const { billing, crashReporter, haptics } = useServices();
  const database = useDatabase();

  return useMutation({
    mutationFn: async (plan) => saveStoreEntitlement(database, await billing.purchase(plan)),
    onSuccess() {
      haptics.playFeedback('success');
      showToast({ message: 'Welcome to Errata Plus' });
    },
    onError(error) {
      if (!(error instanceof PurchaseError)) crashReporter.reportError(error);
    },
  });
}
