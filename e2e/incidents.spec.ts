import { callApi, createBrigade } from './support/api';
import { expect, test } from './support/fixtures';

test('a commander writes a prefilled report and gets its confirmation form', async ({
  openApp,
}) => {
  const { brigade, commander, member } = await createBrigade();
  const alarm = await callApi<{ id: string }>(commander, 'POST', `/brigades/${brigade.id}/alarms`, {
    type: 'Pożar traw',
    address: 'Polna 3',
  });
  await callApi(member, 'PUT', `/alarms/${alarm.id}/response`, { choice: '5' });
  await callApi(commander, 'POST', `/alarms/${alarm.id}/close`);

  const page = await openApp({ user: commander, path: '/app/incidents' });
  await page.getByRole('button', { name: /Pożar traw.*No report/ }).click();
  await page.getByRole('button', { name: 'Write the report' }).click();
  await expect(page.getByRole('checkbox', { name: member.displayName })).toBeChecked();
  await page.getByRole('button', { name: 'Save report' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Confirmation form (PDF)' }).click();

  expect((await download).suggestedFilename()).toMatch(/^potwierdzenie_.*\.pdf$/);
});
