import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { callApi, createBrigade } from '../support/api';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import {
  captureScreen,
  forceError,
  forceOffline,
  forceResponse,
  pressButton,
  translate,
} from '../support/screenshots';
import { LONG_BRIGADE_NAME, LONG_PERSON_NAME } from './longNames';

async function requestCode(page: Page) {
  const email = `anna.wojcik.${randomUUID().slice(0, 4)}@zastep.test`;
  await page.getByLabel(translate('auth.signIn.email')).fill(email);
  await pressButton(page, translate('auth.signIn.sendCode'));
  return email;
}

test('sign-in e-mail', async ({ openApp }) => {
  const config = { publicUrl: API_URL, identityProviderName: 'Konto OSP' };
  const page = await openApp({
    path: '/app/sign-in',
    prepare: (page) => forceResponse(page, '/config', config),
  });
  await captureScreen(page, 'sign-in');
  await page.route(`${API_URL}/auth/request`, (route) => route.abort());
  await requestCode(page);
  await captureScreen(page, 'sign-in-unreachable');
});

test('sign-in code and profile', async ({ openApp }) => {
  const page = await openApp({ path: '/app/sign-in' });
  const email = await requestCode(page);
  const codeInput = page.getByLabel(translate('auth.signIn.code'));
  await codeInput.fill('482');
  await captureScreen(page, 'code');
  await codeInput.fill('000000');
  await captureScreen(page, 'code-wrong');
  const { code } = await callApi<{ code: string }>(null, 'GET', `/dev/last-code?email=${email}`);
  await codeInput.fill(code);
  await page.getByText(translate('auth.profile.title')).waitFor();
  await captureScreen(page, 'profile');
});

test('sign-in lock-out', async ({ openApp }) => {
  const page = await openApp({ path: '/app/sign-in' });
  await forceResponse(page, '/auth/verify', { code: 'ADDRESS_LOCKED', message: 'Forced.' }, 429);
  await requestCode(page);
  await page.getByLabel(translate('auth.signIn.code')).fill('123456');
  await captureScreen(page, 'code-locked');
});

test('join', async ({ openApp }) => {
  const { newcomer } = await createBrigade({ name: LONG_BRIGADE_NAME });
  const page = await openApp({ user: newcomer, path: '/app/join' });
  await captureScreen(page, 'join-choose');
  await page.getByRole('searchbox').fill('Wólka');
  await captureScreen(page, 'join-results');
  await page.getByRole('searchbox').fill('qqqq');
  await page.getByText(translate('auth.join.noResultsTitle')).waitFor();
  await captureScreen(page, 'join-no-results');
});

test('join request', async ({ openApp }) => {
  const { newcomer, brigade } = await createBrigade({ name: LONG_BRIGADE_NAME });
  const page = await openApp({ user: newcomer, path: `/app/join?brigadeId=${brigade.id}` });
  await captureScreen(page, 'join-form');
  await page
    .getByLabel(translate('auth.join.note'))
    .fill('W jednostce od 2019 r., kierowca kat. C');
  await pressButton(page, translate('auth.join.submit'));
  await captureScreen(page, 'join-pending');
  await pressButton(page, translate('auth.join.withdraw'));
  await captureScreen(page, 'join-withdraw');
});

test('join without an admin', async ({ openApp }) => {
  const { newcomer, brigade } = await createBrigade();
  const status = {
    brigade: { ...brigade, gmina: 'Działoszyn', county: 'pajęczański' },
    hasAdmin: false,
    request: null,
  };
  const page = await openApp({
    user: newcomer,
    path: `/app/join?brigadeId=${brigade.id}`,
    prepare: (page) => forceResponse(page, '/brigades/*/join-request', status),
  });
  await captureScreen(page, 'join-no-admin');
  await forceOffline(page);
  await captureScreen(page, 'join-offline');
});

test('join as a visitor', async ({ openApp }) => {
  await captureScreen(await openApp({ path: '/app/join' }), 'join-visitor');
});

test('join as a member', async ({ openApp }) => {
  const { member, brigade } = await createBrigade();
  const page = await openApp({ user: member, path: `/app/join?brigadeId=${brigade.id}` });
  await page.getByText(translate('auth.join.activeTitle')).waitFor();
  await captureScreen(page, 'join-active');
});

test('join after a declined request', async ({ openApp }) => {
  const { admin, newcomer, brigade } = await createBrigade();
  const requestsPath = `/brigades/${brigade.id}/join-requests`;
  await callApi(newcomer, 'PUT', `/brigades/${brigade.id}/join-request`, { note: '' });
  const { items } = await callApi<{ items: { membershipId: string }[] }>(
    admin,
    'GET',
    requestsPath,
  );
  await callApi(admin, 'POST', `${requestsPath}/${items[0]?.membershipId}/decline`);
  const page = await openApp({ user: newcomer, path: '/app/join' });
  await page.getByText(translate('auth.join.ownRequests')).waitFor();
  await captureScreen(page, 'join-own-requests');
  await pressButton(page, brigade.name);
  await captureScreen(page, 'join-declined');
});

test('join requests', async ({ openApp }) => {
  const { admin, newcomer, brigade } = await createBrigade();
  const options = { user: admin, path: '/app/unit/join-requests' };
  await callApi(newcomer, 'PATCH', '/me', {
    displayName: LONG_PERSON_NAME,
  });
  await callApi(newcomer, 'PUT', `/brigades/${brigade.id}/join-request`, {
    note: 'Mam kurs podstawowy i KPP. Mieszkam 400 m od remizy.',
  });
  const page = await openApp(options);
  await captureScreen(page, 'requests');
  await forceError(page, '/brigades/*/join-requests/*/approve');
  await pressButton(page, translate('auth.requests.approve'));
  await captureScreen(page, 'requests-failed');
});

test('brigade switcher', async ({ openApp }) => {
  const { admin } = await createBrigade({ name: LONG_BRIGADE_NAME });
  const page = await openApp({ user: admin, path: '/app/unit' });
  await page
    .getByRole('button', { name: translate('auth.switcher.label', { brigade: LONG_BRIGADE_NAME }) })
    .click();
  await captureScreen(page, 'switcher');
});

test('roles and removal', async ({ openApp }) => {
  const { admin, commander } = await createBrigade();
  const page = await openApp({ user: admin, path: `/app/unit/crew/${commander.membershipId}` });
  await page.getByText(translate('auth.membership.remove')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'roles');
});
