import { act, renderHook } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import SystemColorsProvider from './SystemColorsProvider';
import { useColors } from './useColors';

test('the colors follow a change of the system appearance', () => {
  const getColorScheme = jest.spyOn(Appearance, 'getColorScheme').mockReturnValue('light');
  const addChangeListener = jest.spyOn(Appearance, 'addChangeListener');
  const { result } = renderHook(useColors, { wrapper: SystemColorsProvider });

  getColorScheme.mockReturnValue('dark');
  act(() => addChangeListener.mock.lastCall[0]({ colorScheme: 'dark' }));

  expect(result.current.background).toBe('#0E1120');
});
