import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';

import { URL_SCHEME } from '@/constants/config';

import type { LinkService } from '../links';

const AUTH_REDIRECT_URL = `${URL_SCHEME}://auth-callback`;

export const phoneLinks: LinkService = {
  async shareLink({ title, url }) {
    // Android ignores `url` and shares only `message`.
    await Share.share(Platform.OS === 'ios' ? { title, url } : { title, message: url });
    return 'shared';
  },

  getAuthRedirectUrl: () => AUTH_REDIRECT_URL,

  async openAuthSession(url) {
    const result = await openAuthSessionAsync(url, AUTH_REDIRECT_URL);
    return result.type === 'success' ? result.url : null;
  },
};
