import type { StorybookConfig } from '@storybook/react-native-web-vite';
import { mergeConfig, type Plugin } from 'vite';

const FONT_PACKAGE = '@expo-google-fonts/figtree';

/** The font package loads its files with Metro's `require`, which Vite does not resolve. */
const fontAssetPlugin: Plugin = {
  name: 'font-assets',
  transform: (code, id) =>
    id.includes(FONT_PACKAGE)
      ? code.replace(/require\((.+?)\)/g, 'new URL($1, import.meta.url).href')
      : null,
};

export default {
  stories: ['../src/components/**/*.stories.tsx'],
  core: { disableTelemetry: true },
  framework: {
    name: '@storybook/react-native-web-vite',
    options: { pluginReactOptions: { babel: { plugins: ['react-native-worklets/plugin'] } } },
  },
  viteFinal: (config) =>
    mergeConfig(config, { plugins: [fontAssetPlugin], optimizeDeps: { exclude: [FONT_PACKAGE] } }),
} satisfies StorybookConfig;
