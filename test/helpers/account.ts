import { screen } from '@testing-library/react-native';

import { SIGN_IN_CODE } from '../fakes/fakeServer';
import { enterText, pressButton } from './app';

export async function submitEmail(email = 'learner@example.com') {
  await enterText('Email', email);
  await pressButton('Send code');
}

export const enterCode = (code: string) => enterText('Six-digit code', code);

/** Completes the sign-in screens, which must be open. */
export async function completeSignIn() {
  await submitEmail();
  await enterCode(SIGN_IN_CODE);
}

export const findPaywall = () => screen.findByRole('heading', { name: 'Errata Plus' });

/** Deletes the account from the Account sheet, which must be open. */
export async function confirmAccountDeletion() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await screen.findByText('Account deleted');
}
