import { createRequiredContext } from '../../lib/createRequiredContext';
import type { Authenticator } from '../../services/authenticator/authenticator';

/** Prompts through the lock, so that it can tell the prompt from the user leaving the app. */
export type Authenticate = Authenticator['authenticate'];

export const [AuthenticateProvider, useAuthenticate] =
  createRequiredContext<Authenticate>('authenticate');
