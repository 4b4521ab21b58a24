import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getMistake } from '../../src/database/mistakes/mistakeDetails';
import { createTestDevice } from '../builders/device';
import { insertMistake, insertRating, listTitles } from '../builders/mistakes';
import { advanceTimers, launchApp, pressButton, waitForTextRemoval } from '../helpers/app';
import { swipeRowLeft } from '../helpers/swipe';

let database;
let firstId;
let secondId;

beforeEach(async () => {
  const device = await createTestDevice();
  database = device.database;
  firstId = await insertMistake(database, { problemText: 'Problem A', tagNames: ['Midterm'] });
  secondId = await insertMistake(database, { problemText: 'Problem B' });
  await insertRating(database, firstId, 'good');
  await launchApp(device);
  await screen.findByText('Problem A');
});

test('a swipe removes the mistake from the list', async () => {
  await swipeRowLeft(firstId);

  await waitForTextRemoval('Problem A');
  expect(await listTitles(database)).toEqual(['Problem B']);
});

test('a short swipe deletes nothing', async () => {
  await swipeRowLeft(firstId, 40);

  await advanceTimers(1000);
  expect(await listTitles(database)).toEqual(['Problem B', 'Problem A']);
});

test('Undo restores the mistake with its tags and schedule', async () => {
  await swipeRowLeft(firstId);
  await waitForTextRemoval('Problem A');
  await advanceTimers(4500);

  await pressButton('Undo');

  await screen.findByText('Problem A');
  expect(await getMistake(database, firstId)).toMatchObject({
    tags: [{ name: 'Midterm' }],
    schedule: { intervalDays: 3, dueAt: '2026-03-12', repetitions: 1 },
  });
});

test('Undo is no longer offered after 5 seconds', async () => {
  await swipeRowLeft(firstId);
  await screen.findByRole('button', { name: 'Undo' });

  await advanceTimers(5000);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('two deletions a second apart can both be undone', async () => {
  await swipeRowLeft(firstId);
  await advanceTimers(1000);
  await swipeRowLeft(secondId);
  await waitFor(() => expect(screen.getAllByRole('button', { name: 'Undo' }).length).toBe(2));

  screen.getAllByRole('button', { name: 'Undo' }).forEach((button) => fireEvent.press(button));

  expect(await screen.findByText('Problem A')).toBeOnTheScreen();
  expect(await screen.findByText('Problem B')).toBeOnTheScreen();
});
