import { callApi, createBrigade } from '../support/api';
import { test } from '../support/fixtures';
import {
  captureScreen,
  forceError,
  forceLoading,
  forceOffline,
  translate,
} from '../support/screenshots';

/** The forced requests never reach the server, so no record needs to have this id. */
const ID = '00000000-0000-4000-8000-000000000000';

interface QueryScreen {
  path: string;
  /** The API request that the screen waits for. */
  pathGlob: string;
  /** The key of the title that a brigade without records sees. */
  emptyKey?: string;
}

/** Forms share `FormLoader`, so one of them stands for all. The map has states of its own. */
const SCREENS: Record<string, QueryScreen> = {
  gate: { path: 'unit', pathGlob: '/me' },
  brigade: { path: `brigades/${ID}`, pathGlob: '/brigades/*' },
  join: { path: `join?brigadeId=${ID}`, pathGlob: '/brigades/*/join-request' },
  alarm: { path: `alarms/${ID}`, pathGlob: `/alarms/${ID}` },
  live: { path: `alarms/${ID}/live`, pathGlob: `/alarms/${ID}` },
  guidance: { path: `alarms/${ID}/guidance`, pathGlob: `/alarms/${ID}` },
  unit: { path: 'unit', pathGlob: '/brigades/*/summary' },
  crew: { path: 'unit/crew', pathGlob: '/brigades/*/crew' },
  member: { path: `unit/crew/${ID}`, pathGlob: `/brigades/*/*/${ID}` },
  vehicles: {
    path: 'unit/vehicles',
    pathGlob: '/brigades/*/vehicles',
    emptyKey: 'unit.vehicles.emptyTitle',
  },
  form: {
    path: `unit/vehicle/${ID}`,
    pathGlob: '/brigades/*/vehicles',
    emptyKey: 'unit.form.missingTitle',
  },
  marks: { path: 'unit/marks', pathGlob: '/brigades/*/marks', emptyKey: 'unit.marks.emptyTitle' },
  details: { path: 'unit/details', pathGlob: '/brigades/*' },
  requests: {
    path: 'unit/join-requests',
    pathGlob: '/brigades/*/join-requests',
    emptyKey: 'auth.requests.emptyTitle',
  },
  intake: {
    path: 'unit/intake-keys',
    pathGlob: '/brigades/*/intake-keys',
    emptyKey: 'alarm.intake.emptyTitle',
  },
  display: {
    path: 'unit/display-links',
    pathGlob: '/brigades/*/display-links',
    emptyKey: 'portal.displayLinks.emptyTitle',
  },
  incidents: {
    path: 'incidents',
    pathGlob: '/brigades/*/incidents*',
    emptyKey: 'incidents.empty.title',
  },
  incident: { path: `incidents/${ID}`, pathGlob: '/alarms/*/incident' },
  report: { path: 'incidents/report', pathGlob: '/brigades/*/report-form' },
  statistics: {
    path: 'incidents/statistics',
    pathGlob: '/brigades/*/statistics*',
    emptyKey: 'incidents.statistics.empty.title',
  },
  pay: { path: 'incidents/pay', pathGlob: '/brigades/*/pay-rates' },
  board: { path: 'board', pathGlob: '/brigades/*/board-items*', emptyKey: 'board.empty.title' },
  item: { path: `board/${ID}`, pathGlob: '/brigades/*/board-items/*' },
  subscribe: { path: 'board/subscribe', pathGlob: '/brigades/*/calendar-feed' },
  notifications: {
    path: 'menu/notifications',
    pathGlob: '/notifications',
    emptyKey: 'menu.notifications.emptyTitle',
  },
  account: { path: 'menu/account', pathGlob: '/me' },
};

async function createAdminCommander() {
  const { brigade, admin } = await createBrigade();
  const rolesPath = `/brigades/${brigade.id}/members/${admin.membershipId}/roles`;
  await callApi(admin, 'PUT', rolesPath, { roles: ['member', 'commander', 'admin'] });
  return admin;
}

for (const [name, { path, pathGlob, emptyKey }] of Object.entries(SCREENS)) {
  test(name, async ({ openApp }) => {
    const page = await openApp({
      path: `/app/${path}`,
      user: await createAdminCommander(),
      prepare: (page) => forceLoading(page, pathGlob),
    });
    await page.getByRole('progressbar').last().waitFor();
    await captureScreen(page, `${name}-loading`);

    await forceOffline(page);
    await page.getByText(translate('ui.offline.message')).last().waitFor();
    await captureScreen(page, `${name}-offline`);

    await page.context().setOffline(false);
    await forceError(page, pathGlob);
    await page.goto(`/app/${path}`);
    const retryButton = page.getByRole('button', { name: translate('ui.retry') }).last();
    await retryButton.waitFor();
    await captureScreen(page, `${name}-error`);

    if (!emptyKey) return;
    await page.unrouteAll();
    await retryButton.click();
    await page.getByText(translate(emptyKey)).last().waitFor();
    await captureScreen(page, `${name}-empty`);
  });
}
