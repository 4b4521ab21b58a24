import { act, screen } from '@testing-library/react-native';

import { createTestDevice } from '../builders/device';
import { createFakeNotifications } from '../fakes/fakeNotifications';
import { enterText, launchApp, pressButton, suspendApp } from '../helpers/app';
import { startCapture } from '../helpers/capture';
import { createProtectedDevice, launchUnlockedApp } from '../helpers/lock';
import { answerCard, launchWithDueMistakes, startReview } from '../helpers/review';

const findSelectedReviewTab = () => screen.findByRole('tab', { name: /Review/, selected: true });
const pressReminder = ({ services }) => act(async () => services.notifications.pressNotification());

test('a reminder that launches the app opens Review', async () => {
  const notifications = createFakeNotifications({ isLaunchedByPress: true });

  await launchApp(await createTestDevice({ notifications }));

  expect(await findSelectedReviewTab()).toBeOnTheScreen();
});

test('a reminder opens Review from another screen', async () => {
  const device = await launchWithDueMistakes([{}]);
  await pressButton('Subjects & tags');

  await pressReminder(device);

  expect(await findSelectedReviewTab()).toBeOnTheScreen();
});

test('a reminder closes the finished screen of the previous day’s review', async () => {
  const device = await launchWithDueMistakes([{}]);
  await startReview();
  await answerCard('Forgot');
  await screen.findByText('All done for today');
  await suspendApp(device, { days: 1 });

  await pressReminder(device);

  expect(await screen.findByRole('button', { name: 'Start review' })).toBeOnTheScreen();
});

test('a reminder pressed while the app is locked opens Review after unlocking', async () => {
  const device = await createProtectedDevice();
  await launchUnlockedApp(device);
  await suspendApp(device, { days: 1 });

  await pressReminder(device);
  expect(screen.queryAllByRole('tab')).toHaveLength(0);
  device.services.authenticator.authenticate.mockResolvedValue('success');
  await pressButton('Try again');

  expect(await findSelectedReviewTab()).toBeOnTheScreen();
});

test('a reminder opens the review over a draft, and closing it returns to the draft', async () => {
  const device = await launchWithDueMistakes([{}]);
  await startCapture('Type it');
  await enterText('Notes', 'Check the sign');

  await pressReminder(device);
  await screen.findByRole('button', { name: 'Show answer' });
  await pressButton('Close');

  expect(await screen.findByDisplayValue('Check the sign')).toBeOnTheScreen();
});
