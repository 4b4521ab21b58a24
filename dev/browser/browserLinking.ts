import type { Linking } from '../../src/services/linking/linking';

export const browserLinking: Linking = {
  async openSystemSettings() {
    window.alert('On a phone, this opens Errata in the system settings.');
  },
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
};
