import type { Page } from '@playwright/test';

import type { AlarmDetail } from '../src/models/alarm';
import {
  callApi,
  createBrigade,
  getDemoBrigade,
  type StaffedBrigade,
  type TestBrigade,
} from './support/api';
import { expect, test } from './support/fixtures';

/** Longer than two intervals of the preview's location updates. */
const SILENCE_DURATION_MS = 4500;
const ASSIGNMENT_TIMEOUT_MS = 3000;

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).last().click();
const getRow = (page: Page, label: RegExp) =>
  page.getByLabel(label).filter({ hasText: /min|station/ });
const getLivePath = (alarm: AlarmDetail) => `/app/alarms/${alarm.id}/live`;
const getHomePosition = ({ lat, lng }: TestBrigade) => ({
  latitude: lat + 0.004,
  longitude: lng + 0.006,
});

function raiseAlarm({ brigade, commander }: StaffedBrigade) {
  const alarm = {
    type: 'Pożar traw',
    address: 'Polna 3',
    lat: brigade.lat + 0.002,
    lng: brigade.lng,
  };
  return callApi<AlarmDetail>(commander, 'POST', `/brigades/${brigade.id}/alarms`, alarm);
}

/** Collects every position that leaves the page, by HTTP or by socket. */
function recordPositions(page: Page, positions: unknown[]) {
  page.on(
    'request',
    (request) => request.url().endsWith('/position') && positions.push(request.url()),
  );
  page.on('websocket', (socket) =>
    socket.on(
      'framesent',
      ({ payload }) => payload.includes('"position"') && positions.push(payload),
    ),
  );
}

test('from the public map to an answered and closed alarm', async ({ openApp }) => {
  const { brigade, commander, member } = await createBrigade();
  const memberPage = await openApp({ user: member, geolocation: getHomePosition(brigade) });
  const commanderPage = await openApp();

  await test.step('a visitor taps the station on the map', async () => {
    const { name } = await getDemoBrigade();
    await commanderPage.getByRole('button', { name }).first().click();
    await expect(commanderPage.getByRole('heading', { name })).toBeVisible();
    await pressButton(commanderPage, 'Back');
  });

  await test.step('the commander signs in with an e-mailed code', async () => {
    await commanderPage.getByRole('tab', { name: 'Unit' }).click();
    await pressButton(commanderPage, 'Sign in');
    await commanderPage.getByRole('textbox', { name: /email/i }).fill(commander.email);
    await commanderPage.keyboard.press('Enter');
    const codeField = commanderPage.getByRole('textbox', { name: /code/i });
    await codeField.waitFor();
    const { code } = await callApi<{ code: string }>(
      null,
      'GET',
      `/dev/last-code?email=${commander.email}`,
    );
    await codeField.fill(code);
  });

  await test.step('the commander raises the alarm at a searched address', async () => {
    await pressButton(commanderPage, 'New alarm');
    await commanderPage.getByRole('radio', { name: 'Building fire' }).click();
    await commanderPage.getByLabel('Address', { exact: true }).fill('strazacka 5');
    await pressButton(commanderPage, /Strażacka 5/);
    await pressButton(commanderPage, 'Raise alarm');
    await pressButton(commanderPage, 'Ring the crew');
    await expect(commanderPage.getByText('Nobody is on the way yet')).toBeVisible();
  });

  await test.step("the alarm takes over the member's map, and the answer shows on both", async () => {
    await expect(memberPage.getByRole('heading', { name: 'Building fire' })).toBeVisible();
    await pressButton(memberPage, '≤5 min');
    for (const page of [memberPage, commanderPage]) {
      await expect(getRow(page, /Piotr Nowak, \d min, closest · ≤5/)).toBeVisible();
    }
  });

  await test.step('the commander assigns the driver and closes the alarm', async () => {
    await getRow(commanderPage, /Piotr Nowak/).click();
    await pressButton(commanderPage, 'Assign as driver');
    await expect(getRow(memberPage, /Piotr Nowak, Driver/)).toBeVisible();
    await pressButton(commanderPage, 'More actions');
    await pressButton(commanderPage, 'Close alarm');
    await expect(commanderPage.getByText('Close the alarm?')).toBeVisible();
    await pressButton(commanderPage, 'Close alarm');
    await expect(memberPage.getByText('Alarm closed')).toBeVisible();
  });

  await test.step('the closed alarm leads the commander to its report', async () => {
    await pressButton(commanderPage, 'Open the incident');
    await expect(commanderPage.getByRole('button', { name: 'Write the report' })).toBeVisible();
  });
});

test('acceptance 05: an alarm sounds on the locked phone, and "≤5 min" lists the member', async ({
  openApp,
}) => {
  const crew = await createBrigade();
  const page = await openApp({ user: crew.member, path: '/app/alert-check', showsDevPanel: true });
  await expect(page.getByText('This phone is registered for alarms')).toBeVisible();
  await pressButton(page, 'Dev panel');
  await pressButton(page, 'Lock, in Do Not Disturb');

  await raiseAlarm(crew);
  const lockScreen = page.getByRole('dialog', { name: 'Lock screen' });
  await expect(
    lockScreen.getByRole('button', { name: /siren sounding.*Pożar traw/ }),
  ).toBeVisible();
  await lockScreen.getByRole('button', { name: '≤5 min' }).click();

  await expect(getRow(page, /Piotr Nowak, ≤5 min/)).toBeVisible();
});

test('acceptance 06: no position is sent after the alarm closes', async ({ openApp }) => {
  const crew = await createBrigade();
  const alarm = await raiseAlarm(crew);
  const positions: unknown[] = [];
  const page = await openApp({
    user: crew.member,
    geolocation: getHomePosition(crew.brigade),
    prepare: async (page) => recordPositions(page, positions),
  });
  await pressButton(page, '≤10 min');
  await expect.poll(() => positions.length).toBeGreaterThan(0);

  await callApi(crew.commander, 'POST', `/alarms/${alarm.id}/close`);
  await expect(page.getByText('Alarm closed')).toBeVisible();
  const countAtClose = positions.length;
  await page.waitForTimeout(SILENCE_DURATION_MS);

  expect(positions).toHaveLength(countAtClose);
  const { responses } = await callApi<AlarmDetail>(crew.commander, 'GET', `/alarms/${alarm.id}`);
  expect(responses).toMatchObject([{ lat: null, lng: null }]);
});

test('acceptance 07: the driver badge shows on every device within 3 s', async ({ openApp }) => {
  const crew = await createBrigade();
  const alarm = await raiseAlarm(crew);
  for (const user of [crew.member, crew.secondMember]) {
    await callApi(user, 'PUT', `/alarms/${alarm.id}/response`, { choice: '5' });
  }
  const commanderPage = await openApp({ user: crew.commander, path: getLivePath(alarm) });
  const memberPage = await openApp({ user: crew.member, path: getLivePath(alarm) });
  await expect(getRow(memberPage, /Marek Kowalczyk/)).toBeVisible();

  await getRow(commanderPage, /Marek Kowalczyk/).click();
  await pressButton(commanderPage, 'Assign as driver');

  await Promise.all(
    [commanderPage, memberPage].map((page) =>
      expect(getRow(page, /Marek Kowalczyk/)).toContainText('Driver', {
        timeout: ASSIGNMENT_TIMEOUT_MS,
      }),
    ),
  );
});

test('acceptance 10: a response made offline is pending, then appears', async ({ openApp }) => {
  const crew = await createBrigade();
  const alarm = await raiseAlarm(crew);
  const commanderPage = await openApp({ user: crew.commander, path: getLivePath(alarm) });
  const memberPage = await openApp({ user: crew.member });
  await expect(memberPage.getByRole('button', { name: '≤10 min' })).toBeVisible();

  await memberPage.context().setOffline(true);
  await pressButton(memberPage, '≤10 min');
  await expect(memberPage.getByText('pending')).toBeVisible();
  await expect(commanderPage.getByText('Nobody is on the way yet')).toBeVisible();
  await memberPage.context().setOffline(false);

  await expect(getRow(commanderPage, /Piotr Nowak, ≤10 min/)).toBeVisible();
  await expect(memberPage.getByText('pending')).toBeHidden();
});
