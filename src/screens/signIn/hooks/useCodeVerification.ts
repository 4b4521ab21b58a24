import { CommonActions, type NavigationState, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { verifyCode } from '../../../api/account';
import { createApiClient } from '../../../api/apiClient';
import type { Schemas } from '../../../api/schemas';
import { describeAccountError } from '../../../app/account/describeAccountError';
import { startSession } from '../../../app/account/session';
import { finishSignInRequest } from '../../../app/account/signInRequest';
import { useServices } from '../../../app/core/servicesContext';
import { useDatabase } from '../../../app/data/databaseContext';
import { waitForDatabaseQueries } from '../../../app/data/queryClient';

/** Exchanges the code for a session, closes sign-in, and resumes the action that requested it. */
export function useCodeVerification(
  showError: (message: string) => void,
): UseMutationResult<void, Error, Schemas['VerifyCodeRequest']> {
  const services = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  // A code is accepted once, so a retry after `startSession` has failed reuses its token.
  const tokenRef = useRef<string>(null);

  return useMutation({
    async mutationFn(request) {
      tokenRef.current ??= (
        await verifyCode(createApiClient(services.apiTransport), request)
      ).token;
      await startSession(services, database, tokenRef.current);
      await waitForDatabaseQueries(queryClient);
    },
    onSuccess() {
      services.haptics.playFeedback('success');
      finishSignInRequest(true);
      navigation.dispatch(removeSignInRoutes);
    },
    onError: (error) => showError(describeAccountError(error)),
  });
}

/** The user can go back during the request, so either route may be closed already. */
function removeSignInRoutes(state: NavigationState): CommonActions.Action {
  const routes = state.routes.filter(({ name }) => name !== 'SignIn' && name !== 'SignInCode');
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}
