import type { Page } from '@playwright/test';

import { callApi, type TestUser } from './api';
import { API_URL } from './environment';
import { test as appTest, expect, type OpenAppOptions } from './fixtures';

const DESK_VIEWPORT = { width: 1280, height: 800 };
export const TV_VIEWPORT = { width: 1920, height: 1080 };

export function createDisplayLink(commander: TestUser, brigadeId: string) {
  const path = `/brigades/${brigadeId}/display-links`;
  return callApi<{ id: string; url: string }>(commander, 'POST', path, { name: 'TV' });
}

function watchForViolations(page: Page, violations: string[]) {
  const checkUrl = (url: string) => {
    const isOwn = url
      .replace(/^blob:/, '')
      .replace(/^ws/, 'http')
      .startsWith(`${API_URL}/`);
    if (!isOwn) violations.push(`Request to ${url}`);
  };
  page.on('request', (request) => checkUrl(request.url()));
  page.on('websocket', (socket) => checkUrl(socket.url()));
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) violations.push(message.text());
  });
}

export const test = appTest.extend<{ openPortal(options?: OpenAppOptions): Promise<Page> }>({
  /** Opens the production build. A request to another origin or a CSP violation fails the test. */
  openPortal: async ({ openApp }, provide) => {
    const violations: string[] = [];

    await provide(({ user, prepare, ...options } = {}) => {
      const localStorage = user ? [{ name: 'zastep.sessionToken', value: user.token }] : [];
      return openApp({
        baseURL: API_URL,
        viewport: DESK_VIEWPORT,
        storageState: { cookies: [], origins: [{ origin: API_URL, localStorage }] },
        async prepare(page) {
          watchForViolations(page, violations);
          await prepare?.(page);
        },
        ...options,
      });
    });

    expect(violations).toEqual([]);
  },
});

export { expect };
