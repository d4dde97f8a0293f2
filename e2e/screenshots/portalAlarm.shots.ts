import type { WebSocketRoute } from '@playwright/test';

import { callApi, createBrigade, getDemoBrigade, signInAs, type TestUser } from '../support/api';
import { createDisplayLink, test, TV_VIEWPORT } from '../support/portal';
import { captureScreen, translate } from '../support/screenshots';
import { LONG_INCIDENT } from './longNames';
import { getSampleBrigade } from './sampleAlarms';

function createAlarm(commander: TestUser, brigadeId: string, values: object) {
  return callApi<{ id: string }>(commander, 'POST', `/brigades/${brigadeId}/alarms`, values);
}

test('an alarm at the desk and on the display', async ({ openPortal }) => {
  const commander = await signInAs('commander');
  const { id: brigadeId, incidentPlace } = await getSampleBrigade();
  const { url } = await createDisplayLink(commander, brigadeId);
  const display = await openPortal({ path: url, viewport: TV_VIEWPORT });
  await display.getByText(translate('portal.display.noAlarm')).waitFor();
  await captureScreen(display, 'display-idle');

  const { label: address, lat, lng } = incidentPlace;
  const { id } = await createAlarm(commander, brigadeId, {
    type: 'Pożar budynku',
    address,
    lat,
    lng,
  });
  await callApi(commander, 'PUT', `/alarms/${id}/response`, { choice: '5' });
  await callApi(null, 'POST', `/dev/alarms/${id}/simulate-crew`);
  await display.getByRole('listitem').nth(4).waitFor();
  await captureScreen(display, 'display-alarm');
  const desk = await openPortal({ user: commander, path: `/app/alarms/${id}/live` });
  await desk.getByText(address).first().waitFor();
  await captureScreen(desk, 'live-alarm');
  await desk.getByRole('link', { name: translate('common.tabs.board') }).click();
  await captureScreen(desk, 'alarm-bar');
  const memberDesk = await openPortal({
    user: await signInAs('member'),
    path: `/app/alarms/${id}`,
  });
  await memberDesk.getByRole('dialog').getByText(address).waitFor();
  await captureScreen(memberDesk, 'alarm-dialog');
  await callApi(commander, 'POST', `/alarms/${id}/close`);
  // The history's screenshots expect one missing report in the demo brigade.
  const form = await callApi<{ values: object }>(commander, 'GET', `/alarms/${id}/report-form`);
  await callApi(commander, 'PUT', `/alarms/${id}/report`, form.values);
});

test('a display with several alarms, disconnected and revoked', async ({ openPortal }) => {
  const { lat, lng } = await getDemoBrigade();
  const { brigade, commander } = await createBrigade({ lat: lat + 0.01, lng });
  const link = await createDisplayLink(commander, brigade.id);
  let isReachable = true;
  let socket: WebSocketRoute | undefined;
  const display = await openPortal({
    path: link.url,
    viewport: TV_VIEWPORT,
    prepare: (page) =>
      page.routeWebSocket('**/ws/display', (route) => {
        socket = route;
        return isReachable ? route.connectToServer() : route.close();
      }),
  });
  const captureDisconnected = async (screenshotName: string) => {
    const banner = display.getByText(translate('portal.display.disconnectedHint'));
    isReachable = false;
    await socket?.close();
    await banner.waitFor();
    await captureScreen(display, screenshotName);
    isReachable = true;
    await banner.waitFor({ state: 'hidden' });
  };
  await display.getByText(translate('portal.display.noAlarm')).waitFor();
  await captureDisconnected('display-idle-disconnected');

  await createAlarm(commander, brigade.id, { type: 'Pożar traw' });
  await display.getByRole('heading', { name: 'Pożar traw' }).waitFor();
  await captureScreen(display, 'display-alarm-without-address');
  await createAlarm(commander, brigade.id, { ...LONG_INCIDENT, lat, lng });
  await display.getByRole('heading', { name: LONG_INCIDENT.type }).waitFor();
  await captureScreen(display, 'display-several-alarms');
  await captureDisconnected('display-alarm-disconnected');

  await callApi(commander, 'DELETE', `/brigades/${brigade.id}/display-links/${link.id}`);
  await display.getByText(translate('portal.display.refusedTitle')).waitFor();
  await captureScreen(display, 'display-revoked');
});

test('a display that is connecting', async ({ openPortal }) => {
  const { brigade, commander } = await createBrigade();
  const display = await openPortal({
    path: (await createDisplayLink(commander, brigade.id)).url,
    viewport: TV_VIEWPORT,
    prepare: (page) => page.routeWebSocket('**/ws/display', () => undefined),
  });
  await display.getByText(translate('portal.display.connecting')).waitFor();
  await captureScreen(display, 'display-connecting');
});
