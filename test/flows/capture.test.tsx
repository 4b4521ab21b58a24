import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../builders/device';
import { createLine } from '../builders/recognizedLines';
import { launchApp, openTab, pressButton, selectChoice } from '../helpers/app';
import {
  listSavedMistakes,
  photographProblem,
  saveUnderMath,
  startCapture,
  waitForMistakeList,
} from '../helpers/capture';

let device;
let services;

beforeEach(async () => {
  device = await createTestDevice();
  services = device.services;
});

describe('photo sources', () => {
  test('an unavailable camera can be tried again', async () => {
    services.camera.state.isAvailable = false;
    await launchApp(device);
    await startCapture('Camera');
    await screen.findByText('The camera isn’t available');

    services.camera.state.isAvailable = true;
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('a failed photo is reported', async () => {
    services.camera.takePhoto.mockRejectedValue(new Error('ERR_CAMERA_IMAGE_CAPTURE'));
    await launchApp(device);
    await startCapture('Camera');

    await pressButton('Take photo');

    expect(await screen.findByText('Couldn’t take the photo. Try again.')).toBeOnTheScreen();
  });

  test('canceling the picker stays on the list', async () => {
    services.photoLibrary.pickPhoto.mockResolvedValue(null);
    await launchApp(device);

    await startCapture('Photos');

    expect(await waitForMistakeList()).toBeOnTheScreen();
    expect(services.imageProcessor.openAsset).not.toHaveBeenCalled();
  });

  test('a file that cannot be decoded is reported', async () => {
    services.imageProcessor.openAsset.mockRejectedValue(new Error('ERR_IMAGE_LOADING_FAILED'));
    await launchApp(device);

    await startCapture('Photos');

    expect(await screen.findByText('This photo didn’t open')).toBeOnTheScreen();
  });

  test('a pick that Android interrupted resumes at launch', async () => {
    services.photoLibrary.takePendingPhoto.mockResolvedValueOnce({ uri: 'file:///cache/a.jpg' });

    await launchApp(device);

    expect(await screen.findByRole('heading', { name: 'Crop' })).toBeOnTheScreen();
  });
});

describe('cropping', () => {
  beforeEach(() => launchApp(device));

  test('Rotate turns the saved photo', async () => {
    await startCapture('Photos');

    await pressButton('Rotate');
    await pressButton('Continue');
    await saveUnderMath();

    expect(await listSavedMistakes(device)).toMatchObject([
      { image: { size: { width: 1500, height: 2000 } } },
    ]);
  });

  test('a crop that cannot be written is reported', async () => {
    services.imageProcessor.cropImage.mockRejectedValue(new Error('ENOSPC'));
    await startCapture('Photos');

    await pressButton('Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t prepare the photo/);
  });
});

describe('recognition', () => {
  beforeEach(() => launchApp(device));

  test('a photo without text opens an empty editor with a prompt', async () => {
    await photographProblem();

    expect(screen.getByText('No text found — type it in')).toBeOnTheScreen();
    expect(screen.getByLabelText('Problem')).toHaveDisplayValue('');
  });

  test('a recognition failure still opens the editor', async () => {
    services.textRecognizer.recognizeLines.mockRejectedValue(new Error('Text recognition failed'));

    await photographProblem();

    expect(screen.getByText('No text found — type it in')).toBeOnTheScreen();
  });

  test('a failure of handwriting detection keeps the text', async () => {
    services.textRecognizer.recognizeLines.mockResolvedValue([createLine('Solve for x', 100)]);
    services.imageProcessor.readPixels.mockRejectedValue(new Error('readPixels returned null'));

    await photographProblem();

    expect(screen.getByLabelText('Problem')).toHaveDisplayValue('Solve for x');
  });

  test('the script chosen in Settings is used', async () => {
    await openTab('Settings');
    await pressButton(/Text recognition/);
    await selectChoice('Korean');
    await openTab('Mistakes');

    await photographProblem();

    expect(services.textRecognizer.recognizeLines).toHaveBeenCalledWith(
      expect.any(String),
      'Korean',
    );
  });
});

test('the recognition script defaults from the device language', async () => {
  services.locale.getLanguageTag = () => 'zh-Hans-CN';
  await launchApp(device);

  await openTab('Settings');

  expect(await screen.findByRole('button', { name: /Text recognition/ })).toHaveTextContent(
    /Chinese/,
  );
});

describe('temporary images', () => {
  beforeEach(async () => {
    await launchApp(device);
    await photographProblem();
  });

  test('the source and its crop exist while the editor is open', () => {
    expect(services.imageProcessor.temporaryUris.size).toBe(2);
  });

  test('are removed after Save', async () => {
    await saveUnderMath();

    expect([...services.imageProcessor.temporaryUris]).toEqual([]);
  });

  test('are removed after Discard', async () => {
    await pressButton('Cancel');
    await pressButton('Discard');
    await waitForMistakeList();

    expect([...services.imageProcessor.temporaryUris]).toEqual([]);
  });
});
