import { openSettings, openURL } from 'expo-linking';

import type { Linking } from './linking';

export const expoLinking: Linking = {
  openSystemSettings: () => openSettings(),
  async openUrl(url) {
    await openURL(url);
  },
};
