import type { Page } from '@playwright/test';

import type { AlarmDetail } from '../../src/models/alarm';
import { ALARM_ID, createSummary } from '../../test/alarmFixtures';
import { callApi, getDemoBrigade, signInAs } from '../support/api';
import { test, type OpenAppOptions } from '../support/fixtures';
import { raiseAlarm, toGeolocation, VILLAGE_INCIDENT } from '../support/guidance';
import {
  captureAfterPress,
  captureScreen,
  captureScrolled,
  forceOffline,
  forceResponse,
  pressButton,
  translate,
} from '../support/screenshots';
import {
  createBusyAlarm,
  createClosedAlarm,
  createDifficultAlarm,
  getSampleBrigade,
} from './sampleAlarms';

const ALARM_PATH = `/app/alarms/${ALARM_ID}`;
const LIVE_PATH = `${ALARM_PATH}/live`;

/** Serves `alarms` over HTTP and the socket, because some states take minutes to reach. */
async function serveAlarms(page: Page, alarm: AlarmDetail, ...otherAlarms: AlarmDetail[]) {
  const alarms = [alarm, ...otherAlarms].filter(({ status }) => status === 'active');
  const hydrants = [20, 85, 140].map((distanceMeters, index) => ({
    id: `hydrant-${index}`,
    kind: 'hydrant',
    hydrantType: index === 1 ? 'underground' : 'pillar',
    label: 'DN 80',
    lat: (alarm.lat ?? 0) + 0.0002,
    lng: (alarm.lng ?? 0) + (distanceMeters / 70_000) * (-1) ** index,
    distanceMeters,
  }));
  await forceResponse(page, '/alarms/active', { items: alarms });
  await forceResponse(page, `/alarms/${alarm.id}`, alarm);
  await forceResponse(page, '/alarms/*/hydrants', { items: hydrants });
  await page.routeWebSocket('**/ws', (socket) =>
    socket.onMessage(() => socket.send(JSON.stringify({ type: 'ready', alarms }))),
  );
}

async function createOptions(path: string, createAlarm = createBusyAlarm): Promise<OpenAppOptions> {
  const alarm = createAlarm(await getSampleBrigade());
  return { path, user: await signInAs('commander'), prepare: (page) => serveAlarms(page, alarm) };
}

const VARIANTS: Record<string, typeof createBusyAlarm> = {
  difficult: createDifficultAlarm,
  closed: createClosedAlarm,
  'bare-test': (brigade) =>
    createBusyAlarm(brigade, {
      isTest: true,
      address: '',
      lat: null,
      lng: null,
      responses: [],
      driverId: null,
      commanderId: null,
      summary: createSummary(),
    }),
};

test('respond, then offline', async ({ openApp }) => {
  const page = await openApp(await createOptions(ALARM_PATH));
  await page.getByRole('button', { name: '≤10 min' }).waitFor();
  await captureScreen(page, 'respond');
  await forceOffline(page);
  await pressButton(page, '≤10 min');
  await captureScreen(page, 'live-offline');
  await captureAfterPress(page, translate('ui.back'), 'bar-pending');
});

test('respond from a push before the alarm has loaded', async ({ openApp }) => {
  const { type, address, brigade, createdAt } = createBusyAlarm(await getSampleBrigade());
  const data = { kind: 'alarm', alarmId: ALARM_ID, alarmCreatedAt: createdAt };
  const push = { id: 1, title: type, message: `${brigade.name} · ${address}`, data };
  const page = await openApp({
    path: '/app/alert-check',
    user: await signInAs('member'),
    showsDevPanel: true,
  });
  await pressButton(page, 'Dev panel');
  await pressButton(page, 'Lock, in Do Not Disturb');
  await page.addStyleTag({ content: 'button[aria-label="Dev panel"] { display: none }' });
  await forceResponse(page, '/dev/pushes?*', { items: [push] });
  await page.getByRole('dialog', { name: 'Lock screen' }).getByText(type).first().waitFor();
  await forceOffline(page);
  await captureAfterPress(page, type, 'respond-push-offline');
  await captureAfterPress(page, '≤10 min', 'live-push-offline');
});

test('live alarm and its sheets', async ({ openApp }) => {
  const page = await openApp(await createOptions(LIVE_PATH));
  await page.getByText('Marek Kowalczyk').waitFor();
  await captureScreen(page, 'live');
  await captureAfterPress(page, translate('alarm.map.expand'), 'live-map');
  await pressButton(page, translate('alarm.map.collapse'));
  await pressButton(page, translate('alarm.live.groups.unanswered'));
  await pressButton(page, translate('alarm.live.groups.unavailable'));
  await page.getByText('DN 80').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'live-groups');
  await pressButton(page, 'Piotr Nowak');
  await captureScreen(page, 'live-member-menu');
  await page.reload();
  await pressButton(page, translate('alarm.own.respond'));
  await captureScreen(page, 'live-response-sheet');
  await page.reload();
  await captureAfterPress(page, translate('ui.more'), 'live-command-menu');
  await captureAfterPress(page, translate('alarm.live.close'), 'live-close-confirm');
  await page.reload();
  await pressButton(page, translate('ui.more'));
  await pressButton(page, translate('alarm.form.editTitle'));
  await page.getByText(translate('alarm.form.type'), { exact: true }).waitFor();
  await captureScreen(page, 'edit');
  await page.getByLabel(translate('alarm.form.address'), { exact: true }).fill('Lipowa 3');
  await captureScreen(page, 'edit-outdated-pin');
});

for (const [name, createAlarm] of Object.entries(VARIANTS)) {
  test(`${name} alarm`, async ({ openApp }) => {
    const page = await openApp(await createOptions(ALARM_PATH, createAlarm));
    await captureScreen(page, `respond-${name}`);
    await page.goto(LIVE_PATH);
    await captureScreen(page, `live-${name}`);
  });
}

test('active alarm bar', async ({ openApp }) => {
  await captureScreen(await openApp(await createOptions('/app/unit')), 'bar');
});

test('several active alarms', async ({ openApp }) => {
  const brigade = await getSampleBrigade();
  const otherAlarm = { ...createDifficultAlarm(brigade), id: 'other-alarm' };
  const page = await openApp({
    user: await signInAs('commander'),
    prepare: (page) => serveAlarms(page, createBusyAlarm(brigade), otherAlarm),
  });
  const title = translate('alarm.bar.several', { count: 2 });
  await page.getByText(title).waitFor();
  await captureScreen(page, 'bar-several');
  await captureAfterPress(page, title, 'bar-menu');
});

test('a responder whose driver declines', async ({ openApp }) => {
  const { alarm, commander, member } = await raiseAlarm(VILLAGE_INCIDENT);
  const responsePath = `/alarms/${alarm.id}/response`;
  await callApi(commander, 'PUT', responsePath, { choice: '5' });
  await callApi(commander, 'PUT', `/alarms/${alarm.id}/assignment`, { driverId: commander.id });
  const page = await openApp({ user: member, geolocation: toGeolocation(VILLAGE_INCIDENT) });
  await pressButton(page, '≤10 min');
  await page.getByText(translate('alarm.sharing.on')).waitFor();
  await captureScreen(page, 'live-sharing');
  await callApi(commander, 'PUT', responsePath, { choice: 'no' });
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'live-driver-declined');
});

test('new alarm without the commander role', async ({ openApp }) => {
  const path = `/app/brigades/${(await getDemoBrigade()).id}/new-alarm`;
  const page = await openApp({ path, user: await signInAs('member') });
  await page.getByText(translate('alarm.form.commandersOnly')).waitFor();
  await captureScreen(page, 'new-refused');
});

test('new alarm', async ({ openApp }) => {
  const path = `/app/brigades/${(await getDemoBrigade()).id}/new-alarm`;
  const page = await openApp({ path, user: await signInAs('commander') });
  await captureAfterPress(page, translate('alarm.form.raise'), 'new-invalid');
  await page.getByRole('radio', { name: translate('alarm.types.buildingFire') }).click();
  await captureScreen(page, 'new');
  await page.getByRole('region').last().click();
  await captureScreen(page, 'new-pin');
  await captureScrolled(page, 'new-end');
  await pressButton(page, translate('alarm.form.raise'));
  await captureScreen(page, 'new-confirm');
});
