import { fireEvent, screen } from '@testing-library/react-native';

import { setMistakeDeleted } from '../../src/database/mistakes/mistakeWrites';
import { listReviewLogs } from '../../src/database/reviews/reviewHistory';
import { getSchedule, insertRating } from '../builders/mistakes';
import { advanceTimers, pressButton, suspendApp } from '../helpers/app';
import {
  answerCard,
  launchWithDueMistakes,
  pressFooterButton,
  revealAnswer,
  startReview,
  waitForFooterButton,
} from '../helpers/review';

let device;

beforeEach(async () => {
  device = await launchWithDueMistakes([
    { problemText: 'Problem A', correctAnswer: 'Answer A' },
    { problemText: 'Problem B', correctAnswer: 'Answer B', schedule: { intervalDays: 12 } },
    { problemText: 'Problem C', schedule: { dueAt: '2026-03-10' } },
  ]);
  await startReview();
  await screen.findByText('1 / 2');
});

describe('rating', () => {
  test('each button shows its interval', async () => {
    await revealAnswer();

    for (const name of ['Forgot, 1 day', 'Hard, 2 days', 'Good, 3 days', 'Easy, 4 days']) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  test('gives haptic feedback', async () => {
    await answerCard('Good');

    await screen.findByText('2 / 2');
    expect(device.services.haptics.playFeedback.mock.calls).toEqual([['impact']]);
  });

  test('a failed write keeps the card and says so', async () => {
    await device.database.connection.executeScript('PRAGMA query_only = ON');

    await answerCard('Good');

    expect(
      await screen.findByText('Something went wrong. Your notebook is safe.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Answer A')).toBeOnTheScreen();
  });
});

describe('a double tap', () => {
  test('on Good logs one review when both taps precede the write', async () => {
    await revealAnswer();
    const goodButton = await waitForFooterButton(/^Good/);

    fireEvent.press(goodButton);
    fireEvent.press(goodButton);

    await screen.findByText('2 / 2');
    expect(await listReviewLogs(device.database, device.ids[0])).toHaveLength(1);
    expect(await listReviewLogs(device.database, device.ids[1])).toEqual([]);
  });

  test('on Good does not reveal the next card', async () => {
    await answerCard('Good');

    await pressButton('Show answer');

    expect(screen.getByText('Problem B')).toBeOnTheScreen();
    expect(screen.queryByText('Answer B')).toBeNull();
  });

  test('on Show answer does not rate', async () => {
    await revealAnswer();

    await pressButton(/^Good/);

    await advanceTimers(1000);
    expect(await listReviewLogs(device.database, device.ids[0])).toEqual([]);
  });
});

describe('undo', () => {
  beforeEach(async () => {
    await answerCard('Forgot');
    await screen.findByText('2 / 2');
  });

  test('returns to the question side of the previous card', async () => {
    await pressButton('Undo last answer');

    expect(await screen.findByText('Problem A')).toBeOnTheScreen();
    expect(screen.queryByText('Answer A')).toBeNull();
  });

  test('restores the schedule', async () => {
    await pressButton('Undo last answer');

    await screen.findByText('1 / 2');
    expect(await getSchedule(device.database, device.ids[0])).toMatchObject({
      dueAt: '2026-03-09',
      ease: 2.5,
      lapses: 0,
      status: 'new',
    });
  });

  test('works from the finished screen', async () => {
    await answerCard('Hard');
    await screen.findByText('All done for today');

    await pressButton('Undo last answer');

    expect(await screen.findByText('Problem B')).toBeOnTheScreen();
  });
});

describe('a change during the review', () => {
  test('midnight keeps the revealed card', async () => {
    await revealAnswer();

    await suspendApp(device, { days: 1 });

    expect(screen.getByText('Answer A')).toBeOnTheScreen();
  });

  test('midnight adds no card', async () => {
    await suspendApp(device, { days: 1 });

    await answerCard('Good');

    expect(await screen.findByText('2 / 2')).toBeOnTheScreen();
  });

  test('a card that another device rated is not rated again', async () => {
    await insertRating(device.database, device.ids[0], 'easy');

    await answerCard('Good');

    await screen.findByText('Problem B');
    expect(await listReviewLogs(device.database, device.ids[0])).toMatchObject([{ type: 'easy' }]);
  });

  test('a card that another device deleted leaves the count once it is answered', async () => {
    await device.database.runTransaction((transaction) =>
      setMistakeDeleted(transaction, { id: device.ids[0], deleted: true }),
    );

    await answerCard('Good');

    expect(await screen.findByText('1 / 1')).toBeOnTheScreen();
  });
});

describe('the finished screen', () => {
  beforeEach(async () => {
    await answerCard('Forgot');
    await answerCard('Good');
    await screen.findByText('All done for today');
  });

  test('counts the reviews and tomorrow’s cards', () => {
    expect(screen.getByText('2 reviewed. 2 come back tomorrow.')).toBeOnTheScreen();
  });

  test('counts each rating', () => {
    for (const label of ['Forgot: 1', 'Hard: 0', 'Good: 1', 'Easy: 0']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('shows that the first review of the day extended the streak', () => {
    expect(screen.getByText('1-day streak')).toBeOnTheScreen();
    expect(screen.getByText('+1')).toBeOnTheScreen();
  });

  test('lists the mistakes that were just mastered', async () => {
    await pressButton('1 mistake mastered');

    expect(await screen.findByText(/^Problem/)).toHaveTextContent('Problem B');
  });

  test('offers a practice of the forgotten cards', async () => {
    await pressFooterButton('Try the one you forgot again');

    expect(await screen.findByText('Problem A')).toBeOnTheScreen();
    expect(screen.getByText('1 / 1')).toBeOnTheScreen();
  });
});
