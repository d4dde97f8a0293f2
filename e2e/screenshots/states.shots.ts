import type { Page } from '@playwright/test';

import { callApi, createBrigade } from '../support/api';
import { test } from '../support/fixtures';
import {
  captureLoadingAndOffline,
  captureScreen,
  forceError,
  forceLoading,
  translate,
} from '../support/screenshots';

/** The forced requests never reach the server, so no record needs to have this id. */
const ID = '00000000-0000-4000-8000-000000000000';

interface QueryScreen {
  /** `:brigadeId` is replaced with the id of the user's brigade. */
  path: string;
  /** The API request that the screen waits for. */
  pathGlob: string;
  /** The key of the title that a brigade without records sees. */
  emptyKey?: string;
  /** The user's action that sends the request, if opening `path` does not. */
  startRequest?(page: Page): Promise<void>;
}

/** The map's states are in `map.shots.ts`. */
const SCREENS: Record<string, QueryScreen> = {
  gate: { path: 'unit', pathGlob: '/me' },
  brigade: { path: `brigades/${ID}`, pathGlob: '/brigades/*' },
  join: { path: `join?brigadeId=${ID}`, pathGlob: '/brigades/*/join-request' },
  'join-search': {
    path: 'join',
    pathGlob: '/search*',
    startRequest: (page) => page.getByRole('searchbox').fill('Wólka'),
  },
  'new-alarm': { path: 'brigades/:brigadeId/new-alarm', pathGlob: '/me' },
  'edit-alarm': { path: `brigades/:brigadeId/new-alarm?alarmId=${ID}`, pathGlob: `/alarms/${ID}` },
  'alarm-link': { path: `alarms/${ID}`, pathGlob: `/alarms/${ID}` },
  live: { path: `alarms/${ID}/live`, pathGlob: `/alarms/${ID}` },
  guidance: { path: `alarms/${ID}/guidance`, pathGlob: `/alarms/${ID}` },
  unit: { path: 'unit', pathGlob: '/brigades/*/summary' },
  crew: { path: 'unit/crew', pathGlob: '/brigades/*/crew' },
  member: { path: `unit/crew/${ID}`, pathGlob: `/brigades/*/*/${ID}` },
  'member-marks': { path: `unit/crew/${ID}/marks`, pathGlob: `/brigades/*/*/${ID}` },
  'qualification-form': { path: `unit/crew/${ID}/qualification`, pathGlob: `/brigades/*/*/${ID}` },
  'medical-form': { path: `unit/crew/${ID}/medical-check`, pathGlob: `/brigades/*/*/${ID}` },
  vehicles: {
    path: 'unit/vehicles',
    pathGlob: '/brigades/*/vehicles',
    emptyKey: 'unit.vehicles.emptyTitle',
  },
  'vehicle-form': {
    path: `unit/vehicle/${ID}`,
    pathGlob: '/brigades/*/vehicles',
    emptyKey: 'unit.form.missingTitle',
  },
  marks: { path: 'unit/marks', pathGlob: '/brigades/*/marks', emptyKey: 'unit.marks.emptyTitle' },
  'mark-form': { path: `unit/mark/${ID}`, pathGlob: '/brigades/*/marks' },
  details: { path: 'unit/details', pathGlob: '/brigades/*' },
  'details-form': { path: 'unit/details/edit', pathGlob: '/brigades/*' },
  'station-form': { path: 'unit/details/station', pathGlob: '/brigades/*' },
  'photo-form': { path: `unit/details/photos/${ID}`, pathGlob: '/brigades/*' },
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
  calendar: {
    path: 'board',
    pathGlob: '/brigades/*/calendar*',
    emptyKey: 'board.calendar.emptyMonth',
    startRequest: (page) =>
      page.getByText(translate('board.views.calendar'), { exact: true }).click(),
  },
  item: { path: `board/${ID}`, pathGlob: '/brigades/*/board-items/*' },
  'item-form': { path: `board/edit?itemId=${ID}`, pathGlob: '/brigades/*/board-items/*' },
  subscribe: { path: 'board/subscribe', pathGlob: '/brigades/*/calendar-feed' },
  notifications: {
    path: 'menu/notifications',
    pathGlob: '/notifications',
    emptyKey: 'menu.notifications.emptyTitle',
  },
  account: { path: 'menu/account', pathGlob: '/me' },
  profile: { path: 'menu/account/profile', pathGlob: '/me' },
};

async function createAdminCommander() {
  const { brigade, admin } = await createBrigade();
  const rolesPath = `/brigades/${brigade.id}/members/${admin.membershipId}/roles`;
  await callApi(admin, 'PUT', rolesPath, { roles: ['member', 'commander', 'admin'] });
  return { user: admin, brigadeId: brigade.id };
}

for (const [name, { path, pathGlob, emptyKey, startRequest }] of Object.entries(SCREENS)) {
  test(name, async ({ openApp }) => {
    const { user, brigadeId } = await createAdminCommander();
    const appPath = `/app/${path.replace(':brigadeId', brigadeId)}`;
    const page = await openApp({
      path: appPath,
      user,
      prepare: (page) => forceLoading(page, pathGlob),
    });
    await startRequest?.(page);
    await page.getByRole('progressbar').last().waitFor();
    await captureLoadingAndOffline(page, name);

    await forceError(page, pathGlob);
    await page.goto(appPath);
    await startRequest?.(page);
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
