import { screen } from '@testing-library/react-native';

import { createSubscriberDevice } from '../builders/subscriber';
import { completeSignIn, findPaywall } from '../helpers/account';
import { launchAtNewMistake } from '../helpers/analysis';
import { pressButton } from '../helpers/app';

test('Analyze with AI opens the Paywall for a free user', async () => {
  await launchAtNewMistake(await createSubscriberDevice({ subscription: 'free' }));

  await pressButton('Analyze with AI');

  expect(await findPaywall()).toBeOnTheScreen();
});

test('after a purchase, Analyze with AI returns an analysis with its knowledge points', async () => {
  await launchAtNewMistake(await createSubscriberDevice({ subscription: 'free' }));
  await pressButton('Analyze with AI');
  await pressButton(/Buy yearly/);

  await pressButton('Analyze with AI');

  expect(await screen.findByText('linear equations')).toBeOnTheScreen();
  expect(screen.getByText('sign rules')).toBeOnTheScreen();
});

test('a buyer without an account gets the analysis right after signing in', async () => {
  await launchAtNewMistake(
    await createSubscriberDevice({ subscription: 'free', isSignedIn: false }),
  );
  await pressButton('Analyze with AI');
  await pressButton(/Buy yearly/);
  await pressButton('Analyze with AI');

  await completeSignIn();

  expect(await screen.findByText('linear equations')).toBeOnTheScreen();
});
