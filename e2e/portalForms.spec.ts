import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { callApi, createBrigade, signInAs } from './support/api';
import { expect, test } from './support/portal';

async function downloadFile(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path(), 'latin1');
}

test('a reload asks before it discards an unsaved form', async ({ openPortal }) => {
  const { commander } = await createBrigade();
  const page = await openPortal({ user: commander, path: '/app/unit/vehicle' });
  await page.getByLabel('Name').click();
  await page.keyboard.type('GBA');
  const dialogTypes: string[] = [];
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    void dialog.accept();
  });

  await page.reload();

  expect(dialogTypes).toEqual(['beforeunload']);
});

test('Escape after choosing an address asks before closing New alarm', async ({ openPortal }) => {
  const { brigade, commander } = await createBrigade();
  const page = await openPortal({ user: commander, path: `/app/brigades/${brigade.id}/new-alarm` });
  await page.getByLabel('Address', { exact: true }).fill('strazacka 5');
  await page
    .getByRole('button', { name: /Strażacka 5/ })
    .first()
    .press('Enter');

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a double click on Save adds one vehicle', async ({ openPortal }) => {
  const { brigade, commander } = await createBrigade();
  const page = await openPortal({ user: commander, path: '/app/unit/vehicle' });
  await page.getByLabel('Name').fill('GBA');
  await page.getByLabel('Callsign').fill('529-21');
  await page.getByLabel('Seats').fill('6');

  await page.getByRole('button', { name: 'Save' }).dblclick();
  await expect(page).toHaveURL('/app/unit/vehicles');

  expect(await callApi(commander, 'GET', `/brigades/${brigade.id}/vehicles`)).toMatchObject({
    items: [{ name: 'GBA' }],
  });
});

test("a report's confirmation form downloads as a PDF", async ({ openPortal }) => {
  const { brigade, commander, member } = await createBrigade();
  const alarmsPath = `/brigades/${brigade.id}/alarms`;
  const { id } = await callApi<{ id: string }>(commander, 'POST', alarmsPath, { type: 'Pożar' });
  await callApi(member, 'PUT', `/alarms/${id}/response`, { choice: '5' });
  await callApi(commander, 'POST', `/alarms/${id}/close`);
  const form = await callApi<{ values: object }>(commander, 'GET', `/alarms/${id}/report-form`);
  await callApi(commander, 'PUT', `/alarms/${id}/report`, form.values);
  const page = await openPortal({ user: commander, path: `/app/incidents/${id}` });

  expect(await downloadFile(page, 'Confirmation form (PDF)')).toMatch(/^%PDF-/);
});

test('the pay statement downloads as a spreadsheet', async ({ openPortal }) => {
  const page = await openPortal({ user: await signInAs('commander'), path: '/app/incidents/pay' });

  expect(await downloadFile(page, 'Get the spreadsheet (XLSX)')).toContain('xl/workbook.xml');
});
