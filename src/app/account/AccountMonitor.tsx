import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../core/servicesContext';
import { useForegroundListener } from '../core/useForegroundListener';
import { useDatabase } from '../data/databaseContext';
import { saveChangedSettings } from '../data/saveChangedSettings';
import { refreshAccount, useAccountQuery } from './accountQuery';
import { useServerEvent, useServerSocket } from './serverEvents';
import { toAccount } from './session';
import { useAccount } from './useAccount';

/** Keeps the cached account, the socket and the crash reporter's user id up to date. */
export default function AccountMonitor(): null {
  const { crashReporter } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const accountId = useAccount()?.id ?? null;
  const serverAccount = useAccountQuery().data;

  const handleChange = (): void => refreshAccount(queryClient);
  useForegroundListener(handleChange);
  useServerEvent('connect', handleChange);
  useServerEvent('entitlement:changed', handleChange);
  useServerSocket();

  useEffect(() => crashReporter.setUserId(accountId), [crashReporter, accountId]);

  useEffect(() => {
    if (!serverAccount) return;
    // The user can sign out before the response is saved.
    saveChangedSettings(database, ({ account }) =>
      account?.id === serverAccount.id ? { account: toAccount(serverAccount) } : {},
    ).catch(crashReporter.reportError);
  }, [crashReporter, database, serverAccount]);

  return null;
}
