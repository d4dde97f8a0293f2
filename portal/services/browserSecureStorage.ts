import type { SecureStorage } from '@/services/device/secureStorage';

/** A browser has no keychain. The Content-Security-Policy keeps foreign scripts from the token. */
export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};
