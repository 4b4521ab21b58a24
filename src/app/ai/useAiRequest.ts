import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { ApiError, hasStatus } from '../../api/ApiError';
import { refreshAccount } from '../account/accountQuery';
import { useSignInRequest } from '../account/signInRequest';
import { useAccount } from '../account/useAccount';
import { useApiClient } from '../account/useApiClient';
import { useServices } from '../core/servicesContext';
import { waitForDatabaseQueries } from '../data/queryClient';
import { useSubscriptionState } from '../subscription/useSubscriptionState';
import { type AiFailure, OfflineError, toAiFailure } from './aiFailure';

export type AiRequest = { start(): void; isPending: boolean; failure: AiFailure | null };

/**
 * Runs `sendRequest` once the user has a subscription, a connection and a session, and leads them to
 * whichever is missing. The request continues if the user leaves the screen.
 */
export function useAiRequest(sendRequest: (apiClient: AxiosInstance) => Promise<void>): AiRequest {
  const { connectivity, crashReporter } = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const apiClient = useApiClient();
  const account = useAccount();
  const subscriptionState = useSubscriptionState();
  const requestSignIn = useSignInRequest();

  async function signInAndSend(): Promise<void> {
    if (await requestSignIn()) await sendRequest(apiClient);
  }

  async function sendWithSession(): Promise<void> {
    if (!account) return signInAndSend();
    try {
      await sendRequest(apiClient);
    } catch (error) {
      if (!hasStatus(error, 401) || !navigation.isFocused()) throw error;
      await signInAndSend();
    }
  }

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      if (!(await connectivity.isOnline())) throw new OfflineError();
      await sendWithSession().finally(() => waitForDatabaseQueries(queryClient));
    },
    onError(error) {
      if (hasStatus(error, 402) && navigation.isFocused()) {
        navigation.navigate('Paywall', { isEntitlementRefused: true });
      }
      const isExpected = error instanceof ApiError || error instanceof OfflineError;
      if (!isExpected) crashReporter.reportError(error);
    },
    onSettled: () => void refreshAccount(queryClient),
  });

  return {
    start: () => (subscriptionState === 'active' ? mutate() : navigation.navigate('Paywall')),
    isPending,
    failure: error && toAiFailure(error),
  };
}
