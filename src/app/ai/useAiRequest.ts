import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useId } from 'react';

import { ApiError, hasStatus } from '../../api/ApiError';
import { refreshAccount } from '../account/accountQuery';
import { type SendRequest, useAuthorizedRequest } from '../account/useAuthorizedRequest';
import { useServices } from '../core/servicesContext';
import { waitForDatabaseQueries } from '../data/queryClient';
import { useSubscriberAction } from '../subscription/useSubscriberAction';
import { type AiFailure, OfflineError, toAiFailure } from './aiFailure';

export type AiRequest = { start(): void; isPending: boolean; failure: AiFailure | null };

/**
 * Runs `sendRequest`, which requires an entitlement, a connection and a session. Without them it opens
 * the Paywall, fails as `offline` or opens sign-in. The request continues after the screen unmounts.
 */
export function useAiRequest(sendRequest: SendRequest): AiRequest {
  const { appLifecycle, connectivity, crashReporter } = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const sendAuthorizedRequest = useAuthorizedRequest(sendRequest);
  const mutationKey = ['aiRequest', useId()];

  const { mutate, reset, isPending, error } = useMutation({
    mutationKey,
    async mutationFn() {
      if (!(await connectivity.isOnline())) throw new OfflineError();
      await sendAuthorizedRequest().finally(() => waitForDatabaseQueries(queryClient));
    },
    onError(error) {
      if (hasStatus(error, 402) && navigation.isFocused()) {
        navigation.navigate('Paywall', { isEntitlementRefused: true });
      }
      const isExpected = error instanceof ApiError || error instanceof OfflineError;
      if (!isExpected) crashReporter.reportError(error);
    },
    onSettled: () => refreshAccount(queryClient),
  });
  const failure = error && toAiFailure(error);

  const start = useSubscriberAction(() => {
    // A second tap can arrive before the render that shows `isPending`.
    if (queryClient.isMutating({ mutationKey }) === 0) mutate();
  });

  // These two failures describe a temporary condition, which a mounted screen can outlast.
  useEffect(() => {
    if (failure === 'offline') return connectivity.subscribe((isOnline) => isOnline && reset());
    if (failure === 'dailyLimit') return appLifecycle.subscribe(reset);
  }, [appLifecycle, connectivity, failure, reset]);

  return { start, isPending, failure };
}
