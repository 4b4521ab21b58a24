import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { insertMistake, type MistakeSeed } from '../builders/mistakes';
import { enterText, pressButton } from '../helpers/app';
import { answerCard, launchWithDueMistakes, revealAnswer, startReview } from '../helpers/review';

const image = { id: 'photo', size: { width: 800, height: 400 } };
const imageMasks = [{ left: 0.1, top: 0.5, width: 0.8, height: 0.4 }];

async function openCard(seed: MistakeSeed = {}) {
  const device = await launchWithDueMistakes([seed, { problemText: 'Next problem' }]);
  await startReview();
  await screen.findByText('1 / 2');
  return device;
}

const queryPhoto = () => screen.queryByRole('button', { name: 'Photo of the problem' });

async function drawStroke() {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('drawing'), [
      { state: State.BEGAN, x: 10, y: 10 },
      { state: State.ACTIVE, x: 40, y: 60 },
      { state: State.END, x: 40, y: 60 },
    ]);
    await jest.advanceTimersByTimeAsync(0);
  });
}

describe('the answer', () => {
  const seed = { wrongAnswer: 'x = 4', correctAnswer: 'x = 5', notes: 'Subtract first' };

  test('is hidden with the notes on the question side', async () => {
    await openCard(seed);

    expect(screen.queryAllByText(/x = 4|x = 5|Subtract first/)).toHaveLength(0);
  });

  test('appears with the notes after Show answer', async () => {
    await openCard(seed);

    await revealAnswer();

    expect(screen.getAllByText(/x = 4|x = 5|Subtract first/)).toHaveLength(3);
  });

  test('is replaced by a hint when none was saved', async () => {
    await openCard();

    await revealAnswer();

    expect(screen.getByText(/^No correct answer saved/)).toBeOnTheScreen();
  });
});

test('an edit updates the current card, although an older mistake has become due', async () => {
  const { database } = await openCard();
  await insertMistake(database, { schedule: { dueAt: '2026-03-01' } });
  await revealAnswer();

  await pressButton('Edit');
  await enterText('Notes', 'Subtract first');
  await pressButton(/^Save/);

  expect(await screen.findByText('Subtract first')).toBeOnTheScreen();
  expect(screen.getByText('1 / 2')).toBeOnTheScreen();
});

describe('a photo', () => {
  test('with masks is covered on the question side', async () => {
    await openCard({ image, imageMasks });

    expect(screen.getByLabelText('Covered answer')).toBeOnTheScreen();
  });

  test('loses its masks after Show answer', async () => {
    await openCard({ image, imageMasks });

    await revealAnswer();

    expect(queryPhoto()).toBeOnTheScreen();
    expect(screen.queryByLabelText('Covered answer')).toBeNull();
  });

  test('without masks starts collapsed', async () => {
    await openCard({ image });

    expect(queryPhoto()).toBeNull();
  });

  test('that is collapsed opens on request', async () => {
    await openCard({ image });

    await pressButton(/Show photo/);

    expect(queryPhoto()).toBeOnTheScreen();
  });

  test('without masks is shown when the mistake has no text', async () => {
    await openCard({ image, problemText: '' });

    expect(queryPhoto()).toBeOnTheScreen();
  });
});

describe('the drawing area', () => {
  beforeEach(async () => {
    await openCard();
    await drawStroke();
  });

  test('stays after the reveal when it has a drawing', async () => {
    await revealAnswer();

    expect(screen.getByLabelText('Drawing area')).toBeOnTheScreen();
  });

  test('is removed at the reveal once it is cleared', async () => {
    await pressButton('Clear');

    await revealAnswer();

    expect(screen.queryByLabelText('Drawing area')).toBeNull();
  });

  test('is empty on the next card', async () => {
    await answerCard('Good');

    await screen.findByText('Next problem');
    expect(screen.getByRole('button', { name: 'Clear' })).toBeDisabled();
  });
});
