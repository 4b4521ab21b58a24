import { screen } from '@testing-library/react-native';

import { enterText, pressButton, suspendApp } from '../helpers/app';
import { photographProblem } from '../helpers/capture';
import { createProtectedDevice, launchUnlockedApp } from '../helpers/lock';

test('a draft and its photo are intact after unlocking', async () => {
  const device = await createProtectedDevice();
  await launchUnlockedApp(device);
  await photographProblem();
  await enterText('Notes', 'Check the sign');

  await suspendApp(device, { minutes: 2 });
  device.services.authenticator.authenticate.mockResolvedValue('success');
  await pressButton('Try again');

  expect(screen.getByDisplayValue('Check the sign')).toBeVisible();
  expect(screen.getByLabelText('Photo of the problem')).toBeVisible();
});
