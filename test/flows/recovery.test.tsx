import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../builders/device';
import { insertMistake } from '../builders/mistakes';
import { launchApp, pressButton } from '../helpers/app';

let device;
beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  device = await createTestDevice();
  await insertMistake(device.database, {
    problemText: 'Stored problem',
    image: { id: 'photo', size: { width: 2, height: 1 } },
  });
});

function failNextOpen() {
  jest
    .spyOn(device.services, 'openSqlConnection')
    .mockRejectedValueOnce(new Error('disk I/O error'));
}

test('a database that fails to open shows the recovery screen', async () => {
  failNextOpen();

  await launchApp(device);

  expect(screen.getByText('Your notebook didn’t open')).toBeOnTheScreen();
});

test('the notebook is intact after a retry', async () => {
  failNextOpen();
  await launchApp(device);

  await pressButton('Try again');

  expect(await screen.findByText('Stored problem')).toBeOnTheScreen();
});

test('a render error is reported', async () => {
  const error = new Error('render failed');
  device.services.documentStore.getUri = () => {
    throw error;
  };

  await launchApp(device);

  await screen.findByText('Something went wrong');
  expect(device.services.crashReporter.reportError).toHaveBeenCalledWith(error);
});

test('a retry after a render error keeps the open database connection', async () => {
  const openSqlConnection = jest.spyOn(device.services, 'openSqlConnection');
  const getUri = jest.spyOn(device.services.documentStore, 'getUri').mockImplementation(() => {
    throw new Error('render failed');
  });
  await launchApp(device);
  await screen.findByText('Something went wrong');
  getUri.mockRestore();

  await pressButton('Try again');

  await screen.findByText('Stored problem');
  expect(openSqlConnection).toHaveBeenCalledTimes(1);
});
