import { impactAsync, notificationAsync } from 'expo-haptics';

import { expoHaptics } from './expoHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

test.each(['success', 'warning'])('plays %s as a notification feedback', (feedback) => {
  expoHaptics.playFeedback(feedback);

  expect(notificationAsync).toHaveBeenCalledWith(feedback);
});

test('plays impact as a light impact', () => {
  expoHaptics.playFeedback('impact');

  expect(impactAsync).toHaveBeenCalledWith('light');
});
