import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../builders/device';
import { insertMistake, insertRating } from '../builders/mistakes';
import { createFakeClock } from '../fakes/fakeClock';
import { launchApp, openTab, pressButton, selectChoice, waitForTextRemoval } from '../helpers/app';
import { answerCard, launchWithDueMistakes, pressFooterButton } from '../helpers/review';

describe('with two subjects due', () => {
  beforeEach(async () => {
    await launchWithDueMistakes([
      { problemText: 'Problem A' },
      { problemText: 'Problem B' },
      { problemText: 'Problem C', subjectName: 'Physics' },
      { problemText: 'Problem D', schedule: { dueAt: '2026-03-11' } },
    ]);
    await openTab('Review');
    await screen.findByText('Problem A');
  });

  test('counts the due mistakes of each subject', () => {
    expect(screen.getByText('2 Math · 1 Physics')).toBeOnTheScreen();
  });

  test('lists only the mistakes that are due', () => {
    expect(screen.getAllByText(/^Problem/).map((row) => row.props.children)).toEqual([
      'Problem A',
      'Problem B',
      'Problem C',
    ]);
  });

  test('forecasts the mistakes of a later day', () => {
    expect(screen.getByLabelText('Wed: 1 due')).toBeOnTheScreen();
  });

  test('choosing a subject narrows the queue', async () => {
    await selectChoice('Physics');

    await waitForTextRemoval('Problem A');
    expect(screen.getByText('Problem C')).toBeOnTheScreen();
  });

  test('a narrowed review has only that subject’s cards', async () => {
    await selectChoice('Physics');

    await pressButton('Start review');

    expect(await screen.findByText('1 / 1')).toBeOnTheScreen();
    expect(screen.getByText('Problem C')).toBeOnTheScreen();
  });

  test('the queue returns to all subjects once the chosen one is finished', async () => {
    await selectChoice('Physics');
    await pressButton('Start review');
    await answerCard('Good');

    await pressFooterButton('Done');

    expect(await screen.findByText('Problem A')).toBeOnTheScreen();
    expect(screen.getByText('2 Math')).toBeOnTheScreen();
  });

  test('a narrowed review can continue with the other subjects', async () => {
    await selectChoice('Physics');
    await pressButton('Start review');
    await answerCard('Good');

    await pressButton(/Keep reviewing/);

    expect(await screen.findByText('1 / 2')).toBeOnTheScreen();
  });
});

describe('after reviews on Sunday and Monday', () => {
  beforeEach(async () => {
    const clock = createFakeClock('2026-03-08T10:00');
    const device = await createTestDevice({ clock });
    const mistakeId = await insertMistake(device.database);
    await insertRating(device.database, mistakeId, 'forgot');
    clock.advanceTime({ days: 1 });
    await insertRating(device.database, mistakeId, 'good');
    await launchApp(device);
    await openTab('Review');
  });

  test('shows a 2-day streak', async () => {
    expect(await screen.findByText('2-day streak')).toBeOnTheScreen();
  });

  test('marks only Monday in the current week', async () => {
    expect(await screen.findByLabelText(/: reviewed$/)).toHaveAccessibleName('Monday: reviewed');
  });
});

test('names no date when every mistake is marked mastered', async () => {
  await launchWithDueMistakes([{ schedule: { isMarkedMastered: true } }]);

  await openTab('Review');

  expect(await screen.findByText('Nothing due — you’ve mastered them all.')).toBeOnTheScreen();
});
