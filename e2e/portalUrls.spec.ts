import { expectNoSeriousViolation } from './support/accessibility';
import { createBrigade, getDemoBrigade, signInAs } from './support/api';
import { expect, test } from './support/portal';

test("a visitor's members-only section survives reload", async ({ openPortal }) => {
  const page = await openPortal();
  await page.getByText('Board', { exact: true }).click();
  await page.reload();

  await expect(page.getByText('Join a brigade to use dispatch')).toBeVisible();
  await expect(page).toHaveURL('/app/board');
});

test('a visitor finds a brigade, and its URL survives reload and Back', async ({ openPortal }) => {
  const { id, name } = await getDemoBrigade();
  const page = await openPortal();
  const heading = page.getByRole('heading', { name });

  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).first().click();
  await expect(page).toHaveURL(`/app/brigades/${id}`);
  await page.reload();
  await expect(heading).toBeVisible();
  await expectNoSeriousViolation(page);

  await page.goBack();
  await expect(page).toHaveURL(/\/app\/map(#|$)/);
  await expect(heading).toBeHidden();
});

test("the crew's filter survives reload", async ({ openPortal }) => {
  const page = await openPortal({ user: await signInAs('commander'), path: '/app/unit/crew' });
  await page.getByRole('radio', { name: 'Drivers' }).click();
  await expect(page).toHaveURL('/app/unit/crew?filter=drivers');

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Drivers' })).toBeChecked();
});

test("the incidents' filter follows the URL's valid params", async ({ openPortal }) => {
  const path = '/app/incidents?class=P&report=missing&from=2026-13-45';
  const page = await openPortal({ user: await signInAs('commander'), path });

  await page.getByRole('checkbox', { name: 'Fire' }).click();

  await expect(page).toHaveURL('/app/incidents?report=missing');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
});

test("Back from an incident keeps the history's filter", async ({ openPortal }) => {
  const path = '/app/incidents?class=P';
  const page = await openPortal({ user: await signInAs('commander'), path });
  await page.getByRole('table').getByRole('button').last().click();
  await page.getByRole('heading', { name: 'Incident', exact: true }).waitFor();

  await page.goBack();

  await expect(page).toHaveURL(path);
  await expect(page.getByRole('checkbox', { name: 'Fire' })).toBeVisible();
});

test('Back and Forward follow the sidebar and the panes', async ({ openPortal }) => {
  const { commander } = await createBrigade();
  const page = await openPortal({ user: commander, path: '/app/board' });

  await page.getByRole('link', { name: 'Unit' }).click();
  await page.getByRole('button', { name: /^Marks/ }).click();
  await page.getByRole('button', { name: /^Vehicles/ }).click();
  await expect(page).toHaveURL('/app/unit/vehicles');

  await page.goBack();
  await expect(page).toHaveURL('/app/unit');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Board' })).toBeVisible();
  await page.goForward();
  await expect(page.getByRole('button', { name: /^Vehicles/ })).toBeVisible();
});
