import { openSettings, openURL } from 'expo-linking';

import { expoLinking } from './expoLinking';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));

test('opens the system settings', async () => {
  await expoLinking.openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('rejects when no app can open the URL', async () => {
  openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(expoLinking.openUrl('https://example.com')).rejects.toThrow('Unable to open URL');
});
