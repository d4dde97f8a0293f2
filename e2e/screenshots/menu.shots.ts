import type { Page } from '@playwright/test';

import { createBrigade, signInAs } from '../support/api';
import { test } from '../support/fixtures';
import { captureAfterPress, captureScreen, forceResponse, translate } from '../support/screenshots';
import { LONG_PERSON_NAME } from './longNames';

const HOUR_MS = 3_600_000;
const NOTIFICATIONS = [
  ['alarm', 'Pożar sadzy w kominie: Posmykowizna 12'],
  ['boardItem', 'Zebranie sprawozdawcze'],
  ['joinRequested', `${LONG_PERSON_NAME} prosi o dołączenie`],
  ['expiryReminder', 'Badanie lekarskie wygasa za 30 dni'],
  ['alarmClosed', 'Alarm zakończony: Wypadek drogowy'],
  ['joinApproved', 'Twoja prośba została przyjęta'],
].map(([kind, title], index) => ({
  id: String(index),
  kind,
  title,
  read: index > 1,
  createdAt: new Date(Date.now() - index * 30 * HOUR_MS),
  brigadeName: 'OSP Trębaczew',
}));

async function forceNotifications(page: Page) {
  await forceResponse(page, '/notifications', { items: NOTIFICATIONS, nextCursor: null });
  await forceResponse(page, '/notifications/unread-count', { unreadCount: 2 });
}

test('visitor', async ({ openApp }) => {
  await captureScreen(await openApp({ path: '/app/menu' }), 'visitor');
});

test('member', async ({ openApp }) => {
  const page = await openApp({
    user: await signInAs('member'),
    path: '/app/menu',
    prepare: forceNotifications,
  });
  await captureScreen(page, 'menu');
  await page.getByText(translate('menu.version', { version: '' })).scrollIntoViewIfNeeded();
  await captureScreen(page, 'menu-end');
  await page.getByText(translate('menu.language.title')).click();
  await captureScreen(page, 'language');
});

test('sign-out', async ({ openApp }) => {
  const page = await openApp({ user: (await createBrigade()).member, path: '/app/menu' });
  await captureAfterPress(page, translate('menu.signOut.action'), 'sign-out');
});

test('notifications', async ({ openApp }) => {
  const options = { user: (await createBrigade()).member, path: '/app/menu/notifications' };
  await captureScreen(await openApp({ ...options, prepare: forceNotifications }), 'notifications');
});

test('account', async ({ openApp }) => {
  const user = await signInAs('admin');
  const page = await openApp({ user, path: '/app/menu/account' });
  await captureScreen(page, 'account');
  await page.getByText(translate('menu.account.delete')).click();
  await captureScreen(page, 'account-delete');
  await captureScreen(await openApp({ user, path: '/app/menu/account/profile' }), 'profile');
});

for (const name of ['layers', 'privacy', 'credits']) {
  test(name, async ({ openApp }) => {
    await captureScreen(await openApp({ path: `/app/menu/${name}` }), name);
  });
}
