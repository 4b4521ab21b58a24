import { screen, waitFor } from '@testing-library/react-native';

import { insertMistake, listTitles } from '../builders/mistakes';
import { createSubscriberDevice, setAccountSubscription } from '../builders/subscriber';
import { completeSignIn, confirmAccountDeletion, enterCode, submitEmail } from '../helpers/account';
import { advanceTimers, launchApp, openTab, pressButton, setOnline } from '../helpers/app';

let device;

async function launchAtAccount() {
  await launchApp(device);
  await openTab('Settings');
  await pressButton(/^Account/);
}

describe('signing in', () => {
  beforeEach(async () => {
    device = await createSubscriberDevice({ isSignedIn: false });
    await launchAtAccount();
  });

  test('returns to Settings, which shows the email', async () => {
    await completeSignIn();

    expect(await screen.findByRole('button', { name: /learner@example.com/ })).toBeOnTheScreen();
  });

  test('keeps the token in the secure store', async () => {
    await completeSignIn();

    expect([...device.services.secureStore.items.values()]).toEqual(['token-1']);
  });

  test('attaches the account id to crash reports', async () => {
    await completeSignIn();

    await waitFor(() =>
      expect(device.services.crashReporter.setUserId).toHaveBeenLastCalledWith('account-1'),
    );
  });

  test('sends an earlier purchase to the server', async () => {
    await completeSignIn();

    await waitFor(() => expect(device.server.account.entitlement.isActive).toBe(true));
  });

  test('normalizes the email as keyboards type it', async () => {
    await submitEmail(' Learner＠Example.com ');

    expect(device.server.getRequestBodies('POST /auth/code')).toEqual([
      { email: 'learner@example.com' },
    ]);
  });

  test('rejects an incomplete email', async () => {
    await submitEmail('learner@');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Enter an email address like name@example.com.',
    );
  });

  test('explains a wrong code', async () => {
    await submitEmail();

    await enterCode('000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'That code is wrong or has expired.',
    );
  });

  test('a retry after a failed account request does not send the used code again', async () => {
    device.server.failNext('GET /account', 503);
    await completeSignIn();
    await screen.findByRole('alert');

    await pressButton('Sign in');

    await screen.findByRole('button', { name: /learner@example.com/ });
    expect(device.server.getRequestBodies('POST /auth/verify')).toHaveLength(1);
  });

  test('returns to Settings when the user went back during the verification', async () => {
    device.server.setDelay('POST /auth/verify', 10_000);
    await completeSignIn();
    await pressButton('Back');

    await advanceTimers(10_000);

    expect(await screen.findByRole('button', { name: /learner@example.com/ })).toBeOnTheScreen();
  });

  test('sends a new code on request', async () => {
    await submitEmail();

    await pressButton('Send a new code');

    await screen.findByText(/A new code is on its way/);
    expect(device.server.getRequestBodies('POST /auth/code')).toHaveLength(2);
  });

  test('explains the limit on codes', async () => {
    device.server.failNext('POST /auth/code', 429, 'rate_limited');

    await submitEmail();

    expect(await screen.findByRole('alert')).toHaveTextContent(/Too many codes/);
  });

  test('asks for a connection while offline', async () => {
    await setOnline(device, false);

    await submitEmail();

    expect(await screen.findByRole('alert')).toHaveTextContent(/Check your connection/);
  });
});

describe('a signed-in account', () => {
  beforeEach(async () => {
    device = await createSubscriberDevice();
    await insertMistake(device.database);
    await launchAtAccount();
  });

  test('signing out revokes the token', async () => {
    await pressButton(/Sign out/);

    await waitFor(() => expect(device.server.tokens.size).toBe(0));
  });

  test('signing out offline removes the token from the device', async () => {
    await setOnline(device, false);

    await pressButton(/Sign out/);

    await screen.findByText('Sign in');
    expect(device.services.secureStore.items.size).toBe(0);
  });

  test('deleting it signs out and keeps the notebook', async () => {
    await pressButton('Delete account');

    await pressButton('Delete my account');

    await screen.findByText('Sign in');
    expect(await listTitles(device.database)).toEqual(['Solve 3x + 7 = 22']);
  });

  test('a failed deletion shows an error', async () => {
    device.server.failNext('DELETE /account', 500);
    await pressButton('Delete account');

    await pressButton('Delete my account');

    expect(
      await screen.findByText('Something went wrong. Try again in a moment.'),
    ).toBeOnTheScreen();
  });

  test('a deletion refused with 401 continues after sign-in', async () => {
    device.server.failNext('DELETE /account', 401);
    await pressButton('Delete account');
    await pressButton('Delete my account');
    await completeSignIn();

    await pressButton('Delete my account');

    expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
  });
});

test('Insights stay readable after deleting the account that provided the entitlement', async () => {
  device = await createSubscriberDevice({ subscription: 'free' });
  setAccountSubscription(device.server, 'active');
  await insertMistake(device.database);
  await launchAtAccount();

  await confirmAccountDeletion();

  await openTab('Insights');
  expect(await screen.findByText('What to study first')).toBeOnTheScreen();
});

test('a token left in the keychain by an earlier install does not sign in', async () => {
  device = await createSubscriberDevice({ isSignedIn: false });
  await device.services.secureStore.setItem('sessionToken', device.server.issueToken());

  await launchAtAccount();

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('a build without a server address runs, and says that accounts are unavailable', async () => {
  device = await createSubscriberDevice({ isSignedIn: false });
  device.services.apiTransport.baseUrl = undefined;
  await launchAtAccount();

  await submitEmail();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Accounts aren’t available/);
});
