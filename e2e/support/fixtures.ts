import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import type { TestUser } from './api';
import { API_URL, APP_URL } from './environment';

export interface OpenAppOptions extends BrowserContextOptions {
  /** Without a user the app opens as a fresh install. */
  user?: TestUser;
  /** A linking path, such as `/app/unit`. */
  path?: string;
  showsDevPanel?: boolean;
  /** Runs before the first request, for example to intercept it or to set the clock. */
  prepare?(page: Page): Promise<unknown>;
}

function createStorageState(user?: TestUser, showsDevPanel = false) {
  const localStorage = [
    { name: 'dev.apiUrl', value: API_URL },
    { name: 'dev.isPanelHidden', value: String(!showsDevPanel) },
    ...(user ? [{ name: 'zastep.sessionToken', value: user.token }] : []),
  ];
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}

export const test = baseTest.extend<{ openApp(options?: OpenAppOptions): Promise<Page> }>({
  /** Each call is a device of its own. An uncaught error on any of them fails the test. */
  openApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provide(async ({ user, path = '/', showsDevPanel, prepare, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        storageState: createStorageState(user, showsDevPanel),
        ...(contextOptions.geolocation && { permissions: ['geolocation'] }),
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await prepare?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
