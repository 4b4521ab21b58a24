import { AppState } from 'react-native';

import { reactNativeAppLifecycle } from './reactNativeAppLifecycle';

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('reports the AppState status %s as %s', (status, expected) => {
  const listener = jest.fn();
  reactNativeAppLifecycle.subscribe(listener);

  AppState.addEventListener.mock.lastCall[1](status);

  expect(listener).toHaveBeenCalledWith(expected);
});
