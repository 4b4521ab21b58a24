import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice } from '../builders/device';
import { insertMistake, listTitles } from '../builders/mistakes';
import {
  enterText,
  launchApp,
  pressButton,
  selectChoice,
  waitForTextRemoval,
} from '../helpers/app';

let device;
beforeEach(async () => {
  device = await createTestDevice();
  await insertMistake(device.database, { problemText: 'Factor the quadratic' });
  await insertMistake(device.database, {
    problemText: 'A block on an incline',
    subjectName: 'Physics',
    tagNames: ['Forces'],
    schedule: { isMarkedMastered: true },
  });
  await launchApp(device);
  await screen.findByText('2 mistakes');
});

test('a search leaves only the matching mistakes', async () => {
  await enterText('Search', 'incline');

  await waitForTextRemoval('Factor the quadratic');
  expect(screen.getByText('A block on an incline')).toBeOnTheScreen();
});

test('a misspelled search names the corrected query', async () => {
  await enterText('Search', 'quadartic');

  expect(await screen.findByText('Showing results for “quadratic”')).toBeOnTheScreen();
});

test('a search over the length limit is refused with the limit', async () => {
  await enterText('Search', 'a '.repeat(150));

  expect(await screen.findByText('Search with 200 characters or fewer')).toBeOnTheScreen();
});

test('the no-result state leads back to all mistakes', async () => {
  await enterText('Search', 'zebra');

  await pressButton('Show all mistakes');

  expect(await screen.findByText('Factor the quadratic')).toBeOnTheScreen();
});

test('a subject chip filters the list', async () => {
  await selectChoice('Physics');

  await waitForTextRemoval('Factor the quadratic');
  expect(screen.getByText('A block on an incline')).toBeOnTheScreen();
});

test.each(['Mastered', 'Forces'])(
  'the choice %s in the filter sheet filters the list',
  async (name) => {
    await pressButton('Filters');
    await selectChoice(name);
    await pressButton('Done');

    await screen.findByText('1 mistake');
    expect(screen.getByText('A block on an incline')).toBeOnTheScreen();
  },
);

test('the delete accessibility action deletes the mistake', async () => {
  const row = screen.getByRole('button', { name: /Factor the quadratic/ });

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

  await screen.findByText('Mistake deleted');
  expect(await listTitles(device.database)).toEqual(['A block on an incline']);
});
