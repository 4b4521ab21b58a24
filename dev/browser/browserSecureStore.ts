import type { SecureStore } from '../../src/services/secureStore/secureStore';

/** Browsers have no keychain, so the preview stores its development token unencrypted. */
export const browserSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};
