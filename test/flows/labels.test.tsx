import { screen } from '@testing-library/react-native';

import { listCountedLabels } from '../../src/database/labels/labelQueries';
import { createTestDevice } from '../builders/device';
import { insertMistake } from '../builders/mistakes';
import {
  enterText,
  launchApp,
  pressButton,
  selectChoice,
  waitForTextRemoval,
} from '../helpers/app';

let database;
beforeEach(async () => {
  const device = await createTestDevice();
  database = device.database;
  await insertMistake(database, { subjectName: 'Math', tagNames: ['Midterm'] });
  await insertMistake(database, { subjectName: 'Physics' });
  await launchApp(device);
  await pressButton('Subjects & tags');
});

test('creates a subject', async () => {
  await pressButton('New subject');
  await enterText('Name', ' History ');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^History/ })).toBeOnTheScreen();
});

test('saves the new name and color of a subject', async () => {
  await pressButton(/^Math/);
  await enterText('Name', 'Algebra');
  await selectChoice('Purple');
  await pressButton('Save');

  await screen.findByText('Algebra');
  expect((await listCountedLabels(database, 'subject'))[0]).toMatchObject({
    name: 'Algebra',
    color: '#A463F2',
  });
});

test.each([
  ['physics', 'You already have a subject with this name'],
  ['x'.repeat(41), 'Use 40 characters or fewer'],
  [' ', 'Enter a name'],
])('the name %j shows %j', async (name, message) => {
  await pressButton('New subject');
  await enterText('Name', name);
  await pressButton('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a subject with mistakes cannot be deleted before a target is chosen', async () => {
  await pressButton(/^Physics/);
  await pressButton('Delete subject');

  expect(await screen.findByRole('button', { name: 'Move and delete' })).toBeDisabled();
});

test('deleting a subject moves its mistakes to the chosen one', async () => {
  await pressButton(/^Physics/);
  await pressButton('Delete subject');
  await selectChoice('Math');
  await pressButton('Move and delete');

  await waitForTextRemoval('Delete Physics?');
  expect(await listCountedLabels(database, 'subject')).toMatchObject([
    { name: 'Math', mistakeCount: 2 },
  ]);
});

test('deletes a tag', async () => {
  await selectChoice('Tags');
  await pressButton(/^Midterm/);
  await pressButton('Delete tag');
  await pressButton('Delete');

  expect(await screen.findByText('No tags yet — tap + to add one.')).toBeOnTheScreen();
});
