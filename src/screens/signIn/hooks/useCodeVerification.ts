import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { verifyCode } from '../../../api/account';
import { createApiClient } from '../../../api/apiClient';
import type { Schemas } from '../../../api/schemas';
import { describeAccountError } from '../../../app/account/describeAccountError';
import { startSession } from '../../../app/account/session';
import { finishSignInRequest } from '../../../app/account/signInRequest';
import { useServices } from '../../../app/core/servicesContext';
import { useDatabase } from '../../../app/data/databaseContext';
import { waitForDatabaseQueries } from '../../../app/data/queryClient';

/** Exchanges the code for a session, and resumes the action that asked for sign-in. */
export function useCodeVerification(
  showError: (message: string) => void,
): UseMutationResult<void, Error, Schemas['VerifyCodeRequest']> {
  const services = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn(request) {
      const { token } = await verifyCode(createApiClient(services.apiTransport), request);
      await startSession(services, database, token);
      await waitForDatabaseQueries(queryClient);
    },
    onSuccess() {
      services.haptics.playFeedback('success');
      finishSignInRequest(true);
    },
    onError: (error) => showError(describeAccountError(error)),
  });
}
