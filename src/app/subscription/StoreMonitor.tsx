import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { refreshAccount } from '../account/accountQuery';
import { sendStoreTransaction } from '../account/session';
import { useApiClient } from '../account/useApiClient';
import { useServices } from '../core/servicesContext';
import { useForegroundListener } from '../core/useForegroundListener';
import { useDatabase } from '../data/databaseContext';
import { useSettings } from '../data/useSettings';
import { saveStoreEntitlement } from './saveStoreEntitlement';

/** Copies the store's entitlement to the settings, and its transaction to the server. */
export default function StoreMonitor(): null {
  useStoreEntitlementRefresh();
  useTransactionUpload();
  return null;
}

function useStoreEntitlementRefresh(): void {
  const { billing, crashReporter } = useServices();
  const database = useDatabase();

  const refreshEntitlement = useCallback(() => {
    billing
      .getStatus()
      .then((entitlement) => saveStoreEntitlement(database, entitlement))
      .catch(crashReporter.reportError);
  }, [billing, crashReporter, database]);

  // The store emits no event when a subscription expires.
  useForegroundListener(refreshEntitlement);
  useEffect(() => {
    refreshEntitlement();
    return billing.subscribe(refreshEntitlement);
  }, [billing, refreshEntitlement]);
}

/** Uploads at launch, after a sign-in, and when a purchase, renewal or refund moves the expiry. */
function useTransactionUpload(): void {
  const { billing } = useServices();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { account, entitlementExpiresAt } = useSettings();
  const accountId = account?.id;

  useEffect(() => {
    if (accountId === undefined || entitlementExpiresAt === null) return;
    billing
      .getStatus()
      .then((entitlement) => sendStoreTransaction(apiClient, entitlement))
      .then(() => refreshAccount(queryClient))
      // The next 402 repeats a failed upload.
      .catch(() => undefined);
  }, [apiClient, billing, queryClient, accountId, entitlementExpiresAt]);
}
