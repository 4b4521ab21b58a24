import { act, screen } from '@testing-library/react-native';

import { getMistake } from '../../src/database/mistakes/mistakeDetails';
import { setMistakeDeleted, updateMistake } from '../../src/database/mistakes/mistakeWrites';
import { createTestDevice } from '../builders/device';
import { insertMistake } from '../builders/mistakes';
import {
  advanceTimers,
  enterText,
  launchApp,
  pressButton,
  pressControl,
  selectChoice,
  waitForTextRemoval,
} from '../helpers/app';

const IMAGE = { id: 'photo', size: { width: 800, height: 400 } };
const LEFT_MASK = { left: 0, top: 0.5, width: 0.25, height: 0.5 };
const RIGHT_MASK = { left: 0.75, top: 0.5, width: 0.25, height: 0.5 };

let device;
let mistakeId;

async function openEditor(seed = {}) {
  device = await createTestDevice();
  mistakeId = await insertMistake(device.database, { problemText: 'Solve for x', ...seed });
  await launchApp(device);
  await pressButton(/Solve for x/);
  await pressButton('Edit');
  await screen.findByLabelText('Problem');
}

async function saveChanges() {
  await pressButton('Save');
  await waitForTextRemoval('Edit mistake');
  return getMistake(device.database, mistakeId);
}

async function applySyncedWrite(write) {
  await act(() => device.database.runTransaction(write, 'sync'));
  await advanceTimers(100);
}

test('Mistake Detail shows the saved change', async () => {
  await openEditor();
  await enterText('Problem', 'Solve for y');

  await saveChanges();

  expect(await screen.findByText('Solve for y')).toBeOnTheScreen();
});

test('Discard leaves the mistake as it was', async () => {
  await openEditor();
  await enterText('Problem', 'Solve for y');

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(await screen.findByText('Solve for x')).toBeOnTheScreen();
});

test('a tap removes a tag', async () => {
  await openEditor({ tagNames: ['Midterm', 'Signs'] });

  await pressControl('checkbox', 'Midterm');

  expect(await saveChanges()).toMatchObject({ tags: [{ name: 'Signs' }] });
});

test('using the full recognized text can be undone', async () => {
  await openEditor({ ocrRawText: '7. Solve for x\nx = 3' });
  await pressButton('Use the full recognized text');

  await pressButton('Undo full text');

  expect(screen.getByLabelText('Problem')).toHaveDisplayValue('Solve for x');
});

describe('a change from sync', () => {
  beforeEach(async () => {
    await openEditor();
    await enterText('Problem', 'Solve for y');
  });

  test('does not replace the draft', async () => {
    await applySyncedWrite((transaction) =>
      updateMistake(transaction, mistakeId, { problemText: 'Solve for z' }),
    );

    expect(screen.getByLabelText('Problem')).toHaveDisplayValue('Solve for y');
  });

  test('to another field survives Save', async () => {
    await applySyncedWrite((transaction) =>
      updateMistake(transaction, mistakeId, { correctAnswer: '5', image: IMAGE }),
    );

    expect(await saveChanges()).toMatchObject({
      problemText: 'Solve for y',
      correctAnswer: '5',
      image: IMAGE,
    });
  });

  test('that deletes the mistake is reverted by Save', async () => {
    await applySyncedWrite((transaction) =>
      setMistakeDeleted(transaction, { id: mistakeId, deleted: true }),
    );

    expect(await saveChanges()).toMatchObject({ problemText: 'Solve for y' });
  });
});

describe('a masked photo', () => {
  beforeEach(() => openEditor({ image: IMAGE, imageMasks: [LEFT_MASK, RIGHT_MASK] }));

  test('a tap removes one mask and leaves the photo as it is', async () => {
    await pressButton('Remove cover 1');

    expect(await saveChanges()).toMatchObject({ image: IMAGE, imageMasks: [RIGHT_MASK] });
  });

  test('the mask editor can remove every mask', async () => {
    await pressButton('Cover answers');

    for (const name of ['Cover 2', 'Cover 1']) {
      await selectChoice(name);
      await pressButton('Remove cover');
    }
    await pressButton('Done');

    expect(await saveChanges()).toMatchObject({ imageMasks: [] });
  });

  test('closing the mask editor after a change asks first', async () => {
    await pressButton('Cover answers');
    await pressButton('Add cover');

    await pressButton('Close');

    expect(await screen.findByText('The covers will stay as they were.')).toBeOnTheScreen();
  });

  test('discarding in the mask editor keeps the previous masks', async () => {
    await pressButton('Cover answers');
    await pressButton('Add cover');
    await pressButton('Close');

    await pressButton('Discard');

    expect((await saveChanges()).imageMasks).toHaveLength(2);
  });

  test('the masks turn with the photo', async () => {
    await pressButton('Crop');

    await pressButton('Rotate');
    await pressButton('Continue');

    expect(await saveChanges()).toMatchObject({
      image: { size: { width: 400, height: 800 } },
      imageMasks: [
        { left: 0, top: 0, width: 0.5, height: 0.25 },
        { left: 0, top: 0.75, width: 0.5, height: 0.25 },
      ],
    });
  });

  test('another photo drops the masks and keeps the text', async () => {
    await pressButton('Change photo');

    await pressButton('Photos');
    await pressButton('Continue');

    expect(await saveChanges()).toMatchObject({
      problemText: 'Solve for x',
      image: { size: { width: 2000, height: 1500 } },
      imageMasks: [],
    });
  });

  test('removing the photo removes its masks', async () => {
    await pressButton('Change photo');

    await pressButton('Remove photo');

    expect(await saveChanges()).toMatchObject({ image: null, imageMasks: [] });
  });

  test('Zoom opens the photo', async () => {
    await pressButton('Zoom');

    expect(await screen.findByText('Pinch or double-tap to zoom')).toBeOnTheScreen();
  });
});

describe('an answer photo', () => {
  beforeEach(async () => {
    await openEditor();
    await pressButton('Add answer photo');
    await pressButton('Camera');
    await pressButton('Take photo');
    await pressButton('Continue');
    await screen.findByRole('button', { name: 'Change answer photo' });
  });

  test('is saved without recognition', async () => {
    expect(await saveChanges()).toMatchObject({
      image: null,
      answerImage: { size: { width: 2000, height: 1500 } },
    });
    expect(device.services.textRecognizer.recognizeLines).not.toHaveBeenCalled();
  });

  test('is not discarded without confirmation', async () => {
    await pressButton('Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('a photo that has not synced yet survives Save', async () => {
  await openEditor({ image: { id: 'photo', size: null } });
  await enterText('Problem', '');

  expect(await saveChanges()).toMatchObject({
    problemText: '',
    image: { id: 'photo', size: null },
  });
});
