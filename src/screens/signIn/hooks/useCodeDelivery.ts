import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { sendCode } from '../../../api/account';
import { createApiClient } from '../../../api/apiClient';
import { describeAccountError } from '../../../app/account/describeAccountError';
import { useServices } from '../../../app/core/servicesContext';

/** Has the server mail a sign-in code to the given address. */
export function useCodeDelivery(
  showError: (message: string) => void,
): UseMutationResult<unknown, Error, string> {
  const { apiTransport } = useServices();

  return useMutation({
    mutationFn: (email) => sendCode(createApiClient(apiTransport), { email }),
    onError: (error) => showError(describeAccountError(error)),
  });
}
