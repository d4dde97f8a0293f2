import { callApi, getDemoBrigade, signInAs } from '../support/api';
import { createDisplayLink, test, TV_VIEWPORT } from '../support/portal';
import { captureScreen, translate } from '../support/screenshots';

const PATHS = [
  'map',
  'unit',
  'unit/crew',
  'unit/vehicles',
  'incidents',
  'incidents/statistics',
  'board',
  'menu',
];
const VIEWPORTS = [
  { width: 360, height: 740 },
  { width: 1280, height: 800 },
  { width: 2560, height: 1440 },
];

test.skip(({ viewport }) => viewport?.width === 320, 'These tests set their own widths.');

for (const viewport of VIEWPORTS) {
  test(`portal, ${viewport.width} wide`, async ({ openPortal }) => {
    const page = await openPortal({ user: await signInAs('admin'), viewport });
    for (const path of PATHS) {
      await page.goto(`/app/${path}`);
      await captureScreen(page, `${path.replace('/', '-')}-${viewport.width}`);
    }
  });
}

test('station display', async ({ openPortal }) => {
  const commander = await signInAs('commander');
  const { id: brigadeId } = await getDemoBrigade();
  const { url } = await createDisplayLink(commander, brigadeId);
  const page = await openPortal({ path: url, viewport: TV_VIEWPORT });
  await page.getByText(translate('portal.display.noAlarm')).waitFor();
  await captureScreen(page, 'display-idle');

  const alarm = { type: 'Pożar budynku', address: 'Kalinówek 12', lat: 51.12311, lng: 19.63268 };
  const { id } = await callApi<{ id: string }>(
    commander,
    'POST',
    `/brigades/${brigadeId}/alarms`,
    alarm,
  );
  await callApi(null, 'POST', `/dev/alarms/${id}/simulate-crew`);
  await page.getByRole('listitem').nth(4).waitFor();
  await captureScreen(page, 'display-alarm');
  await callApi(commander, 'POST', `/alarms/${id}/close`);
});
