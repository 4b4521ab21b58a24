import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice } from '../builders/device';
import { createLine, createLineColumn } from '../builders/recognizedLines';
import {
  advanceTimers,
  enterText,
  launchApp,
  pressButton,
  pressControl,
  selectChoice,
} from '../helpers/app';
import {
  listSavedMistakes,
  saveUnderMath,
  startCapture,
  waitForMistakeList,
} from '../helpers/capture';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  await launchApp(device);
  await startCapture('Photos');
});

test('the selection survives a switch to Crop one and back', async () => {
  device.services.textRecognizer.recognizeLines.mockResolvedValue(
    createLineColumn(['1. Add', '2. Subtract', '3. Divide']),
  );
  await selectChoice('Split page');
  await pressControl('checkbox', 'Problem 2');

  await selectChoice('Crop one');
  await selectChoice('Split page');

  expect(await screen.findByRole('checkbox', { name: 'Problem 2' })).toBeChecked();
});

describe('two of three numbered problems', () => {
  beforeEach(async () => {
    device.services.textRecognizer.recognizeLines
      .mockResolvedValueOnce(createLineColumn(['1. Add', '2. Subtract', '3. Divide']))
      .mockResolvedValueOnce([createLine('1. Add', 10)])
      .mockResolvedValueOnce([createLine('3. Divide', 10)]);
    await selectChoice('Split page');
    await pressControl('checkbox', 'Problem 3');
    await pressControl('checkbox', 'Problem 1');
    await pressButton('Continue with 2');
    await screen.findByText('1 of 2');
    await selectChoice('Physics');
  });

  async function saveFirstProblem() {
    await pressButton('Save');
    await screen.findByText('2 of 2');
  }

  async function saveBothProblems() {
    await saveFirstProblem();
    await pressButton('Save');
    await waitForMistakeList();
  }

  test('each is cropped from the full-resolution photo', () => {
    const crops = device.services.imageProcessor.cropImage.mock.calls.slice(-2);

    expect(crops.map(([crop]) => crop.source.width)).toEqual([4000, 4000]);
  });

  test('the subject and tags carry over', async () => {
    await pressButton('Add tag');
    await enterText('Name', 'Midterm');
    await pressButton('Add');

    await saveBothProblems();

    const labels = { subject: { name: 'Physics' }, tags: [{ name: 'Midterm' }] };
    expect(await listSavedMistakes(device)).toMatchObject([
      { problemText: 'Add', ...labels },
      { problemText: 'Divide', ...labels },
    ]);
  });

  test('a mask does not carry over', async () => {
    await pressButton('Cover answers');
    await pressButton('Add cover');
    await pressButton('Done');

    await saveBothProblems();

    const mistakes = await listSavedMistakes(device);
    expect(mistakes.map((mistake) => mistake.imageMasks.length)).toEqual([1, 0]);
  });

  test('a repeated tap on Save does not save the next problem', async () => {
    await saveFirstProblem();

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
    await advanceTimers(1000);

    expect(await listSavedMistakes(device)).toHaveLength(1);
  });

  test('canceling midway keeps the saved one', async () => {
    await saveFirstProblem();

    await pressButton('Cancel');
    await pressButton('Discard');
    await waitForMistakeList();

    expect(await listSavedMistakes(device)).toMatchObject([{ problemText: 'Add' }]);
  });
});

test('a failed recognition of the page asks for drawn regions', async () => {
  device.services.textRecognizer.recognizeLines.mockRejectedValue(
    new Error('Text recognition failed'),
  );

  await selectChoice('Split page');

  expect(await screen.findByText(/No problem numbers found/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a page without numbers is split by adding a region', async () => {
  await selectChoice('Split page');

  await pressButton('Area');
  await pressButton('Continue with 1');
  await saveUnderMath();

  expect(await listSavedMistakes(device)).toMatchObject([
    { image: { size: { width: 2000, height: 375 } } },
  ]);
});
