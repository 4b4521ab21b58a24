import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../builders/device';
import { insertMistake, insertRating } from '../builders/mistakes';
import { launchApp, pressButton } from '../helpers/app';

let device;
beforeEach(async () => {
  device = await createTestDevice();
  const id = await insertMistake(device.database, {
    problemText: 'Solve 2x = 8',
    wrongAnswer: 'x = 6',
    correctAnswer: 'x = 4',
    notes: 'Divide both sides',
    errorType: 'concept',
    tagNames: ['Midterm'],
    image: { id: 'photo', size: { width: 1500, height: 400 } },
  });
  await insertRating(device.database, id, 'good');
  await launchApp(device);
  await pressButton(/Solve 2x = 8/);
  await screen.findByText('Review history');
});

test('shows every field of the mistake', () => {
  for (const text of [
    'Solve 2x = 8',
    'x = 6',
    'x = 4',
    'Divide both sides',
    'Math · Concept',
    'Midterm',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows each review with its interval', async () => {
  expect(await screen.findByText('3-day interval')).toBeOnTheScreen();
});

test('the photo opens for zooming', async () => {
  await pressButton('Photo of the problem');

  expect(await screen.findByText('Pinch or double-tap to zoom')).toBeOnTheScreen();
});

test('Mark mastered changes the badge', async () => {
  await pressButton('Mark mastered');

  expect(await screen.findByText('Mastered')).toBeOnTheScreen();
});

test('Un-master restores the due date', async () => {
  await pressButton('Mark mastered');

  await pressButton('Un-master');

  expect(await screen.findByText('In 3 days')).toBeOnTheScreen();
});

test('a deletion can be undone from the list', async () => {
  await pressButton('Delete');
  await screen.findByText('No mistakes yet — tap + to capture one.');

  await pressButton('Undo');

  expect(await screen.findByText('Solve 2x = 8')).toBeOnTheScreen();
});

test('a failed write shows an error', async () => {
  await device.database.connection.executeScript('PRAGMA query_only = ON');

  await pressButton('Mark mastered');

  expect(await screen.findByText('Something went wrong. Your notebook is safe.')).toBeOnTheScreen();
});
