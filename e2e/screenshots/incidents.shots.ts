import { signInAs } from '../support/api';
import { test } from '../support/fixtures';
import { captureScreen, translate } from '../support/screenshots';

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
  await page.getByRole('button', { name: /·/ }).nth(1).click();
  await captureScreen(page, 'incident');
  await page.getByText(translate('incidents.details.responses')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'incident-timeline');
});

test('statistics', async ({ openApp }) => {
  const page = await openApp({ path: `${path}/statistics`, user: await signInAs('member') });
  await captureScreen(page, 'statistics');
  await page.getByRole('progressbar').nth(3).scrollIntoViewIfNeeded();
  await captureScreen(page, 'turnout');
});

test('pay statement', async ({ openApp }) => {
  const page = await openApp({ path: `${path}/pay`, user: await signInAs('commander') });
  await captureScreen(page, 'pay');
});
