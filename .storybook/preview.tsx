import type { Preview } from '@storybook/react-native-web-vite';
import { loadAsync } from 'expo-font';

import { fontAssets } from '../src/styles/fonts';
import { darkColors, lightColors } from '../src/styles/theme';
import StoryScreen from './StoryScreen';

export default {
  parameters: { layout: 'fullscreen' },
  globalTypes: {
    colorScheme: { toolbar: { icon: 'mirror', items: ['light', 'dark'], dynamicTitle: true } },
  },
  initialGlobals: { colorScheme: 'light' },
  beforeAll: () => loadAsync(fontAssets),
  decorators: [
    (Story, { globals }) => (
      <StoryScreen colors={globals.colorScheme === 'dark' ? darkColors : lightColors}>
        <Story />
      </StoryScreen>
    ),
  ],
} satisfies Preview;
