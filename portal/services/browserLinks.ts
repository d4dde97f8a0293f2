import { setStringAsync } from 'expo-clipboard';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';

import type { LinkService } from '@/services/device/links';

// In the sign-in pop-up, this passes the redirect URL to the window that opened it.
maybeCompleteAuthSession();

function getAuthRedirectUrl(): string {
  return `${location.origin}/app/auth-callback`;
}

export const browserLinks: LinkService = {
  async shareLink({ url }) {
    await setStringAsync(url);
    return 'copied';
  },

  getAuthRedirectUrl,

  async openAuthSession(url) {
    const result = await openAuthSessionAsync(url, getAuthRedirectUrl());
    return result.type === 'success' ? result.url : null;
  },
};
