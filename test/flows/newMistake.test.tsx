import { act, fireEvent, screen } from '@testing-library/react-native';

import { listLabels } from '../../src/database/labels/labelQueries';
import { createTestDevice } from '../builders/device';
import { enterText, launchApp, pressButton, selectChoice } from '../helpers/app';
import {
  listSavedMistakes,
  photographProblem,
  startCapture,
  waitForMistakeList,
} from '../helpers/capture';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  await launchApp(device);
});

async function addLabel(buttonName, name) {
  await pressButton(buttonName);
  await enterText('Name', name);
  await pressButton('Add');
}

describe('typing', () => {
  beforeEach(() => startCapture('Type it'));

  test('every field is saved', async () => {
    await enterText('Problem', 'Conjugate “aller” ');
    await addLabel('New subject', 'French');
    await enterText('My wrong answer', 'j’alle');
    await enterText('Correct answer', 'je vais');
    await selectChoice('Concept');
    await addLabel('Add tag', 'Verbs');
    await enterText('Notes', 'Irregular');

    await pressButton('Save');
    await waitForMistakeList();

    expect(await listSavedMistakes(device)).toMatchObject([
      {
        problemText: 'Conjugate “aller”',
        subject: { name: 'French' },
        wrongAnswer: 'j’alle',
        correctAnswer: 'je vais',
        errorType: 'concept',
        tags: [{ name: 'Verbs' }],
        notes: 'Irregular',
        image: null,
      },
    ]);
  });

  test('pasted text is kept past a NUL character', async () => {
    await enterText('Problem', 'Solve\0 for x');
    await selectChoice('Math');

    await pressButton('Save');
    await waitForMistakeList();

    expect(await listSavedMistakes(device)).toMatchObject([{ problemText: 'Solve for x' }]);
  });

  test('a mistake needs text or a photo', async () => {
    await enterText('Problem', '  \n');

    await pressButton('Save');

    expect(await screen.findByText('Type the problem or add a photo')).toBeOnTheScreen();
  });

  test('text over the limit stays whole, with a message', async () => {
    await enterText('Notes', 'a'.repeat(5003));

    expect(await screen.findByText('Use 5,000 characters or fewer (3 too many)')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes').props.value).toHaveLength(5003);
  });

  test('a tag name over the limit is refused', async () => {
    await addLabel('Add tag', 'a'.repeat(31));

    expect(await screen.findByText('Use 30 characters or fewer')).toBeOnTheScreen();
  });

  test('a typed subject selects the choice of the same name', async () => {
    await addLabel('New subject', ' PHYSICS ');

    expect(await screen.findByRole('radio', { name: /physics/i })).toBeChecked();
  });

  test('symbols are inserted at the cursor', async () => {
    await enterText('Problem', 'x = 4');
    fireEvent(screen.getByLabelText('Problem'), 'focus');
    fireEvent(screen.getByLabelText('Problem'), 'selectionChange', {
      nativeEvent: { selection: { start: 1, end: 1 } },
    });

    await pressButton('Insert ²');
    await pressButton('Insert π');

    expect(screen.getByLabelText('Problem')).toHaveDisplayValue('x²π = 4');
  });

  test('a keystroke does not render the other fields', async () => {
    // A render gives the input new props.
    const propsBefore = (await screen.findByLabelText('Notes')).props;

    await enterText('Problem', 'x');

    expect(screen.getByLabelText('Notes').props).toBe(propsBefore);
  });

  test('Cancel closes an untouched form at once', async () => {
    await pressButton('Cancel');

    expect(await waitForMistakeList()).toBeOnTheScreen();
  });

  test('Keep editing returns to the draft', async () => {
    await enterText('Problem', 'Solve for x');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Problem')).toHaveDisplayValue('Solve for x');
  });

  test('the back gesture asks before discarding', async () => {
    await enterText('Problem', 'Solve for x');

    fireEvent(screen.getByLabelText('Problem'), 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });

    expect(await screen.findByText('Discard this mistake?')).toBeOnTheScreen();
  });

  test('a discarded draft creates no subject', async () => {
    await addLabel('New subject', 'French');

    await pressButton('Cancel');
    await pressButton('Discard');
    await waitForMistakeList();

    expect(await listLabels(device.database, 'subject')).toEqual([]);
  });
});

describe('saving a photo', () => {
  beforeEach(async () => {
    await photographProblem();
    await enterText('Notes', 'Check the sign');
    await selectChoice('Math');
  });

  test('three taps during a slow write give one mistake', async () => {
    let finishWrite;
    const slowWrite = new Promise((resolve) => (finishWrite = resolve));
    jest.spyOn(device.services.documentStore, 'importFile').mockReturnValue(slowWrite);
    const button = screen.getByRole('button', { name: 'Save' });

    await act(async () => [1, 2, 3].forEach(() => fireEvent.press(button)));
    await act(async () => finishWrite());
    await waitForMistakeList();

    expect(await listSavedMistakes(device)).toHaveLength(1);
  });

  async function failThumbnailWrite() {
    device.services.imageProcessor.resizeImage.mockRejectedValueOnce(new Error('ENOSPC'));
  }

  async function failDatabaseWrite() {
    await device.database.connection.executeScript(
      `create trigger disk_full before insert on notes begin select raise(abort, 'database or disk is full'); end`,
    );
  }

  test.each([
    ['the thumbnail', failThumbnailWrite],
    ['the database', failDatabaseWrite],
  ])('a full disk at %s leaves no record and no file', async (_step, arrangeFailure) => {
    await arrangeFailure();

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Couldn’t save. Free up some storage/,
    );
    expect(await listSavedMistakes(device)).toEqual([]);
    expect([...device.services.documentStore.files.keys()]).toEqual([]);
  });

  test('the draft is saved intact after a failure', async () => {
    await failThumbnailWrite();
    await pressButton('Save');
    await screen.findByRole('alert');

    await pressButton('Save');
    await waitForMistakeList();

    expect(await listSavedMistakes(device)).toMatchObject([{ notes: 'Check the sign' }]);
    expect(device.services.documentStore.files.size).toBe(2);
  });
});
