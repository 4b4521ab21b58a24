import NetInfo from '@react-native-community/netinfo';

import { createNetInfoConnectivity } from './netInfoConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

test('disables the reachability test', () => {
  createNetInfoConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reads isConnected %s as isOnline %s', async (isConnected, expected) => {
  NetInfo.refresh.mockResolvedValueOnce({ isConnected, isInternetReachable: false });

  expect(await createNetInfoConnectivity().isOnline()).toBe(expected);
});

test('notifies a listener when the connection is lost', () => {
  const listener = jest.fn();
  createNetInfoConnectivity().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
