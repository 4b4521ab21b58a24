/** @jest-environment ./test/timeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../builders/device';
import { insertMistake } from '../builders/mistakes';
import { createFakeClock } from '../fakes/fakeClock';
import { advanceTimers, launchApp, openTab, suspendApp } from '../helpers/app';
import { answerCard, launchWithDueMistakes, startReview } from '../helpers/review';

declare function setTimeZone(timeZone: string): void;

/** Saves one mistake at `instant` and opens the Review tab. */
async function launchAfterSaving(timeZone: string, instant: string) {
  setTimeZone(timeZone);
  const device = await createTestDevice({ clock: createFakeClock(instant) });
  await insertMistake(device.database);
  await launchApp(device);
  await openTab('Review');
  await screen.findByText(/^Nothing due/);
  return device;
}

test.each([
  ['ends', '2026-10-25T00:30+02:00', 'Oct 26'],
  ['begins', '2026-03-28T23:30+01:00', 'Mar 29'],
])(
  'a mistake saved in Berlin just before summer time %s is due the next day',
  async (_change, instant, expectedDate) => {
    await launchAfterSaving('Europe/Berlin', instant);

    expect(screen.getByText(`Nothing due — next review on ${expectedDate}.`)).toBeOnTheScreen();
  },
);

test('a mistake due on March 10 in London is due at 07:00 that day in Seoul', async () => {
  const device = await launchAfterSaving('Europe/London', '2026-03-09T08:00Z');

  setTimeZone('Asia/Seoul');
  // It is 22:00 on March 9 in London.
  await suspendApp(device, { hours: 14 });

  expect(await screen.findByLabelText('Today: 1 due')).toBeOnTheScreen();
});

test('the queue updates when the app stays open past midnight', async () => {
  const { services } = await launchAfterSaving('Europe/Berlin', '2026-03-09T23:59+01:00');

  services.clock.advanceTime({ minutes: 1 });
  await advanceTimers(5000);

  expect(await screen.findByRole('button', { name: /Solve 3x \+ 7 = 22/ })).toBeOnTheScreen();
});

test('the due badges update when the app is in the background past midnight', async () => {
  const device = await launchAfterSaving('Europe/Berlin', '2026-03-09T23:59+01:00');
  await openTab('Mistakes');
  await screen.findByText('Tomorrow');

  await suspendApp(device, { minutes: 1 });

  expect(await screen.findByText('Due today')).toBeOnTheScreen();
});

test('a finished screen that stays open until the next day offers the new queue', async () => {
  const device = await launchWithDueMistakes([{}]);
  await startReview();
  await answerCard('Forgot');
  await screen.findByText('All done for today');

  await suspendApp(device, { days: 1 });

  expect(await screen.findByText('Keep reviewing')).toBeOnTheScreen();
});
