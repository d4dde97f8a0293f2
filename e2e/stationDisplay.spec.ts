import type { Page, WebSocketRoute } from '@playwright/test';

import { callApi, createBrigade, getDemoBrigade } from './support/api';
import { createDisplayLink, expect, test, TV_VIEWPORT } from './support/portal';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).last().click();

test('a commander raises an alarm at the desk, a member answers in the app, and the display shows both', async ({
  openApp,
  openPortal,
}) => {
  const { lat, lng } = await getDemoBrigade();
  const { brigade, commander, member } = await createBrigade({ lat, lng });
  const { url } = await createDisplayLink(commander, brigade.id);
  const display = await openPortal({ path: url, viewport: TV_VIEWPORT });
  const desk = await openPortal({ user: commander, path: '/app/unit' });
  const phone = await openApp({ user: member, path: '/app/unit' });
  await expect(display.getByText('No active alarm')).toBeVisible();

  await desk.getByRole('link', { name: 'New alarm' }).click();
  await desk.getByRole('radio', { name: 'Building fire' }).press('Space');
  await desk.getByLabel('Address', { exact: true }).fill('Lipowa 14, Olszanów');
  await pressButton(desk, /Lipowa 14/);
  await pressButton(desk, 'Raise alarm');
  await pressButton(desk, 'Ring the crew');

  await expect(display.getByRole('alert')).toContainText(/Building fire.*Lipowa 14/);
  await expect(display.getByText(/m · \d+ min/)).toBeVisible();
  await expect(display.getByRole('img', { name: 'Hydrant', exact: true }).first()).toBeVisible();

  await pressButton(phone, '≤5 min');

  await expect(display.getByRole('listitem')).toHaveText([`${member.displayName}≤5 min`]);
  await expect(display.getByRole('status')).toContainText('Still needed');
  await expect(desk.getByLabel(`${member.displayName}, ≤5 min`)).toBeVisible();
});

test('a link made in the portal works until it is revoked', async ({ openPortal }) => {
  const { brigade, commander } = await createBrigade();
  const desk = await openPortal({ user: commander, path: '/app/unit/display-links' });
  await pressButton(desk, 'New link');
  await desk.getByRole('textbox', { name: 'Name' }).fill('Garage');
  await pressButton(desk, 'Create link');
  const url = await desk.getByText('/app/display#').innerText();
  await pressButton(desk, 'I have copied it');
  const display = await openPortal({ path: url, viewport: TV_VIEWPORT });
  await expect(display.getByText(brigade.name)).toBeVisible();

  await pressButton(desk, 'Revoke: Garage');
  await desk.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();

  await expect(display.getByText('This link no longer works')).toBeVisible();
  await expect(display.getByText(brigade.name)).toBeHidden();
});

test('a display reports a lost connection, and recovers with the alarm that it missed', async ({
  openPortal,
}) => {
  const { brigade, commander } = await createBrigade();
  const { url } = await createDisplayLink(commander, brigade.id);
  let isReachable = true;
  let socket: WebSocketRoute | undefined;
  const display = await openPortal({
    path: url,
    viewport: TV_VIEWPORT,
    prepare: (page) =>
      page.routeWebSocket('**/ws/display', (route) => {
        socket = route;
        return isReachable ? route.connectToServer() : route.close();
      }),
  });
  await expect(display.getByText('No active alarm')).toBeVisible();

  isReachable = false;
  await socket?.close();
  await expect(display.getByText(/No connection since .*\d\d:\d\d/)).toBeVisible();
  await expect(display.getByText('No active alarm')).toBeHidden();
  await callApi(commander, 'POST', `/brigades/${brigade.id}/alarms`, { type: 'Pożar traw' });
  isReachable = true;

  await expect(display.getByRole('heading', { name: 'Pożar traw' })).toBeVisible();
  await expect(display.getByText('No connection')).toBeHidden();
});
