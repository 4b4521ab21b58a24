import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../builders/device';
import { createLine } from '../builders/recognizedLines';
import { enterText, launchApp } from '../helpers/app';
import { listSavedMistakes, photographProblem, saveUnderMath } from '../helpers/capture';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  device.services.textRecognizer.recognizeLines.mockResolvedValue([
    createLine('3x + 7 = Z2', 200),
    createLine('Solve for x:', 100),
  ]);
  await launchApp(device);
  await photographProblem();
});

test('the editor opens with the recognized lines in reading order', () => {
  expect(screen.getByLabelText('Problem')).toHaveProp('value', 'Solve for x:\n3x + 7 = Z2');
});

test('the list shows the corrected text, due tomorrow', async () => {
  await enterText('Problem', 'Solve for x: 3x + 7 = 22');
  await saveUnderMath();

  expect(await screen.findByRole('button', { name: /3x \+ 7 = 22/ })).toHaveTextContent(
    /Math.*Tomorrow/,
  );
});

test('the mistake keeps the uncorrected text and a photo of 2000 pixels', async () => {
  await enterText('Problem', 'Solve for x: 3x + 7 = 22');
  await saveUnderMath();

  expect(await listSavedMistakes(device)).toMatchObject([
    { ocrRawText: 'Solve for x:\n3x + 7 = Z2', image: { size: { width: 2000, height: 1500 } } },
  ]);
});
