import { callApi, createBrigade } from './support/api';
import { expect, test } from './support/fixtures';

test('acceptance 08: a mark is greyed until the member has its qualification', async ({
  openApp,
}) => {
  const { commander } = await createBrigade();
  const page = await openApp({ user: commander, path: '/app/unit' });
  const getButton = (name: string | RegExp) => page.getByRole('button', { name });

  await getButton('Marks').click();
  await getButton('Add a mark').first().click();
  await page.getByRole('textbox', { name: 'Label' }).fill('C');
  await page.getByRole('checkbox', { name: 'Driver C' }).click();
  await getButton('Save').click();
  await expect(getButton('Requires: Driver C')).toBeVisible();
  await getButton(/^Back$/).click();

  await getButton(/^Crew/).click();
  await getButton('Piotr Nowak').click();
  await getButton('Assign marks').click();
  await page.getByRole('checkbox', { name: 'Driver C' }).click();
  await getButton('Save').click();
  await expect(page.getByRole('img', { name: 'Mark C, does not apply' })).toBeVisible();
  await expect(page.getByText('Missing: Driver C')).toBeVisible();

  await getButton('Add a qualification').click();
  await page.getByRole('radio', { name: 'Driver C' }).click();
  await getButton('Save').click();
  await expect(page.getByRole('img', { name: 'Mark C', exact: true })).toBeVisible();
  await expect(page.getByText('Missing: Driver C')).toBeHidden();
});

test('a photo whose upload failed reaches the public card after a retry', async ({ openApp }) => {
  const { admin, brigade } = await createBrigade();
  const page = await openApp({ user: admin, path: '/app/unit/details' });
  await page.route('**/media?*', (route) => route.abort(), { times: 1 });

  await page.getByRole('button', { name: 'Add a photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from the library' }).click();
  await (await fileChooser).setFiles('assets/icon.png');
  await page.getByRole('button', { name: 'Retry upload' }).click();
  await expect(page.getByRole('button', { name: 'Photo 1' })).toBeVisible();

  const visitorPage = await openApp({ path: `/app/brigades/${brigade.id}` });
  await expect(visitorPage.locator('img[src*="/media/"]').first()).toBeVisible();
});

test('a tab shows what another device changed while it was hidden', async ({ openApp }) => {
  const { brigade, commander, member } = await createBrigade();
  const page = await openApp({ user: member, path: '/app/unit/vehicles' });
  await page.getByRole('heading', { name: 'No vehicles yet' }).waitFor();
  await page.getByRole('tab', { name: 'Menu' }).click();

  const vehicle = { name: 'GCBA 5/32', callsign: '439 E 25', seats: 6 };
  await callApi(commander, 'POST', `/brigades/${brigade.id}/vehicles`, vehicle);
  await page.getByRole('tab', { name: 'Unit' }).click();

  await expect(page.getByText('439 E 25')).toBeVisible();
});
