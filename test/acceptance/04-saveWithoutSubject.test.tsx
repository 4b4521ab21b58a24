import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createTestDevice } from '../builders/device';
import { launchApp, pressButton, selectChoice } from '../helpers/app';
import { listSavedMistakes, photographProblem } from '../helpers/capture';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  await launchApp(device);
  await photographProblem();
  await pressButton('Save');
});

test('Save asks for a subject and saves nothing', async () => {
  expect(await screen.findByRole('alert')).toHaveTextContent('Choose a subject');
  expect(await listSavedMistakes(device)).toEqual([]);
  expect(device.services.documentStore.files.size).toBe(0);
});

test('the form scrolls to the error', async () => {
  await screen.findByText('Choose a subject');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalled();
});

test('choosing a subject clears the error', async () => {
  await screen.findByText('Choose a subject');

  await selectChoice('Math');

  expect(screen.queryByText('Choose a subject')).toBeNull();
});
