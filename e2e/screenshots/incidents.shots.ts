import { callApi, createBrigade, signInAs } from '../support/api';
import { test } from '../support/fixtures';
import {
  captureAfterPress,
  captureScreen,
  forceOffline,
  pressButton,
  translate,
} from '../support/screenshots';
import { LONG_INCIDENT, LONG_PERSON_NAME } from './longNames';

const path = '/app/incidents';

test('history', async ({ openApp }) => {
  const page = await openApp({ path, user: await signInAs('commander') });
  const missingReport = page.getByText(translate('incidents.reportMissing'));
  await missingReport.waitFor();
  await captureScreen(page, 'history');
  await page.getByRole('button', { name: translate('incidents.filter.title') }).click();
  await captureScreen(page, 'filter');
  await page.getByRole('button', { name: translate('incidents.filter.apply') }).click();
  await missingReport.click();
  await captureScreen(page, 'incident-without-report');
  await page.getByRole('button', { name: translate('incidents.report.write') }).click();
  await captureScreen(page, 'report');
  await page.getByRole('textbox', { name: translate('incidents.report.description') }).focus();
  await captureScreen(page, 'report-crew');
});

test('incident', async ({ openApp }) => {
  const page = await openApp({ path, user: await signInAs('commander') });
  // The newest rows may be alarms that other screenshots raised.
  await page
    .getByRole('button', { name: /·/ })
    .filter({ hasNotText: translate('incidents.reportMissing') })
    .filter({ hasNotText: translate('incidents.test') })
    .nth(1)
    .click();
  await captureScreen(page, 'incident');
  await page.getByText(translate('incidents.details.responses')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'incident-timeline');
  await page.goBack();
  await forceOffline(page);
  await captureScreen(page, 'history-offline');
});

test('long names and a report conflict', async ({ openApp }) => {
  const { brigade, commander, member } = await createBrigade();
  const alarmsPath = `/brigades/${brigade.id}/alarms`;
  const alarm = await callApi<{ id: string }>(commander, 'POST', alarmsPath, LONG_INCIDENT);
  const alarmPath = `/alarms/${alarm.id}`;
  await callApi(member, 'PATCH', '/me', { displayName: LONG_PERSON_NAME });
  await callApi(member, 'PUT', `${alarmPath}/response`, { choice: '5' });
  await callApi(commander, 'POST', `${alarmPath}/close`);

  const page = await openApp({ path, user: commander });
  await captureScreen(page, 'history-long-names');
  await captureAfterPress(page, LONG_INCIDENT.type, 'incident-long-names');
  await pressButton(page, translate('incidents.report.write'));
  await page.getByLabel(translate('incidents.report.description')).fill('Zabezpieczono miejsce.');
  const form = await callApi<{ values: object }>(commander, 'GET', `${alarmPath}/report-form`);
  await callApi(commander, 'PUT', `${alarmPath}/report`, form.values);
  await captureAfterPress(page, translate('incidents.report.save'), 'report-conflict');
  await captureAfterPress(page, translate('incidents.conflict.resolve'), 'report-conflict-options');
});

test('filter without matches', async ({ openApp }) => {
  const page = await openApp({ path, user: (await createBrigade()).member });
  await pressButton(page, translate('incidents.filter.title'));
  await page.getByRole('radio', { name: translate('ui.incidentClass.MZ') }).click();
  await page.getByRole('switch').click();
  await captureAfterPress(page, translate('incidents.filter.apply'), 'history-no-matches');
});

test('trip without an alarm', async ({ openApp }) => {
  const page = await openApp({ path, user: (await createBrigade()).commander });
  const manualTitle = translate('incidents.report.manualTitle');
  await captureAfterPress(page, translate('ui.more'), 'actions');
  await captureAfterPress(page, manualTitle, 'manual-report');
  await page.getByLabel(translate('incidents.report.type')).fill('Zabezpieczenie dożynek');
  await pressButton(page, translate('ui.back'));
  await pressButton(page, translate('ui.more'));
  await captureAfterPress(page, manualTitle, 'manual-report-draft');
});

test('statistics', async ({ openApp }) => {
  const page = await openApp({ path: `${path}/statistics`, user: await signInAs('member') });
  await captureScreen(page, 'statistics');
  await page
    .getByRole('img', { name: translate('incidents.statistics.byHour') })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'statistics-hours');
  await page.getByRole('progressbar').nth(3).scrollIntoViewIfNeeded();
  await captureScreen(page, 'turnout');
});

test('pay statement', async ({ openApp }) => {
  const page = await openApp({ path: `${path}/pay`, user: await signInAs('commander') });
  await captureScreen(page, 'pay');
});
