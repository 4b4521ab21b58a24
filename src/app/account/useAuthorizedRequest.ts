import { useNavigation } from '@react-navigation/native';
import type { AxiosInstance } from 'axios';

import { hasStatus } from '../../api/ApiError';
import { useSignInRequest } from './signInRequest';
import { useAccount } from './useAccount';
import { useApiClient } from './useApiClient';

export type SendRequest = (apiClient: AxiosInstance) => Promise<void>;

/** Returns a function that calls `sendRequest`, after a sign-in if the session is missing or ended. */
export function useAuthorizedRequest(sendRequest: SendRequest): () => Promise<void> {
  const navigation = useNavigation();
  const apiClient = useApiClient();
  const account = useAccount();
  const requestSignIn = useSignInRequest();

  async function signInAndSend(): Promise<void> {
    if (await requestSignIn()) await sendRequest(apiClient);
  }

  return async () => {
    if (!account) return signInAndSend();
    try {
      await sendRequest(apiClient);
    } catch (error) {
      if (!hasStatus(error, 401) || !navigation.isFocused()) throw error;
      await signInAndSend();
    }
  };
}
