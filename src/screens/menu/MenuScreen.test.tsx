import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSessionToken } from '@/services/local/sessionStore';

import { BRIGADE_ID, createMe } from '../../../test/accountFixtures';
import { failWith, type FakeRoutes } from '../../../test/fakeApi';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { AccountScreen } from './AccountScreen';
import { MenuScreen } from './MenuScreen';
import { NotificationsScreen } from './NotificationsScreen';

const ALARM_NOTIFICATION = {
  id: 'notification-1',
  kind: 'alarm',
  title: 'Pożar traw',
  refId: 'alarm-1',
  read: false,
  createdAt: '2026-01-01T12:00:00Z',
  brigadeId: BRIGADE_ID,
  brigadeName: 'OSP Lipowo',
  isAlarmActive: true,
};

const listNotification = (changes: object = {}) => ({
  'GET /notifications': { items: [{ ...ALARM_NOTIFICATION, ...changes }], nextCursor: null },
});

function getOptions(routes: FakeRoutes = {}): Parameters<typeof renderScreen>[1] {
  return {
    me: createMe(),
    destinations: ['Alarm', 'Tabs', 'BrigadeCard'],
    routes: {
      ...listNotification(),
      'GET /notifications/unread-count': { unreadCount: 1 },
      ...routes,
    },
  };
}

describe('a notification', () => {
  test('opens an active alarm', async () => {
    const { getCurrentRoute } = await renderScreen(MenuScreen, getOptions());
    await pressButton(/Pożar traw/);
    expect(getCurrentRoute()).toMatchObject({ name: 'Alarm', params: { alarmId: 'alarm-1' } });
  });

  test('opens the incident of a closed alarm', async () => {
    const { getCurrentRoute } = await renderScreen(
      MenuScreen,
      getOptions(listNotification({ isAlarmActive: false })),
    );
    await pressButton(/Pożar traw/);
    expect(getCurrentRoute()?.params).toMatchObject({
      screen: 'IncidentsTab',
      params: { screen: 'Incident' },
    });
  });

  test('opens the public card of a brigade that the user has left', async () => {
    const { getCurrentRoute } = await renderScreen(
      MenuScreen,
      getOptions(listNotification({ brigadeId: 'former' })),
    );
    await pressButton(/Pożar traw/);
    expect(getCurrentRoute()?.name).toBe('BrigadeCard');
  });

  test('is marked as read when it opens', async () => {
    const { api } = await renderScreen(MenuScreen, getOptions());
    await pressButton(/^Unread, Pożar traw/);
    await waitFor(() =>
      expect(api.getRequests('POST /notifications/notification-1/read')).toHaveLength(1),
    );
  });
});

describe('the notification list', () => {
  test('loads the next page at its end', async () => {
    const routes: FakeRoutes = {
      'GET /notifications': ({ params }) =>
        params.cursor
          ? { items: [{ ...ALARM_NOTIFICATION, id: 'older', title: 'Wypadek' }], nextCursor: null }
          : { items: [ALARM_NOTIFICATION], nextCursor: 'notification-1' },
    };
    await renderScreen(NotificationsScreen, getOptions(routes));
    expect(await screen.findByText('Wypadek')).toBeOnTheScreen();
  });

  test('recovers from a server error on retry', async () => {
    const { api } = await renderScreen(
      NotificationsScreen,
      getOptions({ 'GET /notifications': failWith(500, 'INTERNAL_ERROR') }),
    );
    await screen.findByText('Could not load this');
    api.setRoutes(listNotification());
    await pressButton('Try again');
    expect(await screen.findByText('Pożar traw')).toBeOnTheScreen();
  });
});

test('a visitor sees the version and sends no request', async () => {
  const { api } = await renderScreen(MenuScreen);
  expect(screen.getByText('Version 1.0.0 (1)')).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

test('a language change applies to the app and to the account', async () => {
  const { api } = await renderScreen(MenuScreen, getOptions({ 'PATCH /me': createMe() }));
  await pressButton(/^Language/);
  await fireEvent.press(await screen.findByRole('radio', { name: 'Polski' }));
  expect(await screen.findByText('Ustawienia')).toBeOnTheScreen();
  await waitFor(() =>
    expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { language: 'pl' } }]),
  );
});

test('logging out removes the private data from the screen', async () => {
  await renderScreen(MenuScreen, getOptions({ 'POST /auth/sign-out': null }));
  await screen.findByText('Pożar traw');
  await pressButton('Log out');
  await pressButton('Log out of this device');
  await screen.findByRole('button', { name: 'Sign in' });
  expect(screen.queryByText('Pożar traw')).toBeNull();
});

test('the data export goes to the share sheet', async () => {
  const { services } = await renderScreen(AccountScreen, getOptions());
  await pressButton(/^Export my data/);
  await waitFor(() =>
    expect(services.files.shareDownload).toHaveBeenCalledWith(
      expect.objectContaining({ path: '/me/export' }),
    ),
  );
});

test('a confirmed account deletion ends the session', async () => {
  await renderScreen(AccountScreen, getOptions({ 'DELETE /me': null }));
  await pressButton('Delete my account');
  await pressButton('Delete permanently');
  await screen.findByText('Your account was deleted');
  expect(getSessionToken()).toBeNull();
});
