import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { callApi, createBrigade, type StaffedBrigade, type TestMember } from './support/api';
import { expect, test } from './support/fixtures';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function addToBrigade(user: TestMember, { brigade, admin }: StaffedBrigade) {
  const path = `/brigades/${brigade.id}`;
  await callApi(user, 'PUT', `${path}/join-request`, {});
  const { items } = await callApi<{ items: { membershipId: string }[] }>(
    admin,
    'GET',
    `${path}/join-requests`,
  );
  await callApi(admin, 'POST', `${path}/join-requests/${items[0]!.membershipId}/approve`);
}

test('acceptance 04: an approved applicant sees the Unit tab without a restart', async ({
  openApp,
}) => {
  const { brigade, newcomer, admin } = await createBrigade({ name: 'OSP Jarzębinowo' });
  const applicantPage = await openApp({ user: newcomer, path: '/app/unit' });
  await pressButton(applicantPage, 'Choose a brigade');
  await applicantPage.getByRole('searchbox').fill('Jarzębinowo');
  await pressButton(applicantPage, /^OSP Jarzębinowo/);
  await applicantPage.getByLabel('Note for the admin').fill('I drive category C.');
  await pressButton(applicantPage, 'Send request');
  await expect(applicantPage.getByRole('status').getByText('Awaiting approval')).toBeVisible();
  await pressButton(applicantPage, 'Back');
  await pressButton(applicantPage, 'Back');

  const adminPage = await openApp({ user: admin, path: '/app/menu' });
  await pressButton(adminPage, /prosi o dołączenie/);
  await expect(adminPage.getByText('I drive category C.')).toBeVisible();
  await pressButton(adminPage, /^Approve/);

  await expect(applicantPage.getByRole('button', { name: /^Crew/ })).toBeVisible();
  expect(await callApi(newcomer, 'GET', '/me')).toMatchObject({
    memberships: [{ status: 'active', brigade: { id: brigade.id } }],
  });
});

test('acceptance 12: the Menu lists past alerts and shows the version under log-out', async ({
  openApp,
}) => {
  const { brigade, commander, member } = await createBrigade();
  const alarm = await callApi<{ id: string }>(commander, 'POST', `/brigades/${brigade.id}/alarms`, {
    type: 'Pożar traw',
    address: 'Polna 1',
    lat: brigade.lat,
    lng: brigade.lng,
  });
  await callApi(commander, 'POST', `/alarms/${alarm.id}/close`);

  const page = await openApp({ user: member, path: '/app/unit' });
  await page.getByRole('tab', { name: 'Menu' }).click();

  await expect(page.getByRole('button', { name: /Pożar traw/ }).first()).toBeVisible();
  const logOutBox = (await page.getByRole('button', { name: 'Log out' }).boundingBox())!;
  const versionBox = (await page.getByText(/^Version \d+\.\d+\.\d+/).boundingBox())!;
  expect(versionBox.y).toBeGreaterThanOrEqual(logOutBox.y + logOutBox.height);
});

test('a visitor signs in, enters a name and returns to the request to join', async ({
  openApp,
}) => {
  const { brigade } = await createBrigade();
  const email = `${randomUUID()}@zastep.test`;
  const page = await openApp({ path: `/app/join?brigadeId=${brigade.id}` });
  await pressButton(page, 'Sign in');
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Send code');
  await page.getByLabel('Six-digit code').waitFor();
  const { code } = await callApi<{ code: string }>(null, 'GET', `/dev/last-code?email=${email}`);
  await page.getByLabel('Six-digit code').fill(code);
  await page.getByLabel('Full name').fill('Ola Kruk');
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: 'Send request' })).toBeVisible();
});

test("a notification opens its subject in the user's other brigade", async ({ openApp }) => {
  const selected = await createBrigade({ name: 'OSP Pierwsza' });
  const other = await createBrigade({ name: 'OSP Druga' });
  await addToBrigade(other.admin, selected);
  const page = await openApp({ user: other.admin, path: '/app/unit' });
  await pressButton(page, 'OSP Druga, switch brigade');
  await page.getByRole('radio', { name: /^OSP Pierwsza/ }).click();
  await page.getByRole('heading', { name: 'OSP Pierwsza' }).waitFor();
  await callApi(other.newcomer, 'PUT', `/brigades/${other.brigade.id}/join-request`, {
    note: 'For Druga',
  });

  await page.getByRole('tab', { name: 'Menu' }).click();
  await pressButton(page, /prosi o dołączenie/);

  await expect(page.getByText('For Druga')).toBeVisible();
});

test('the data export downloads as a JSON file', async ({ openApp }) => {
  const { member } = await createBrigade();
  const page = await openApp({ user: member, path: '/app/menu/account' });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /^Export my data/),
  ]);

  expect(JSON.parse(await readFile(await download.path(), 'utf8')).account.email).toBe(
    member.email,
  );
});

test('a picked photo becomes the avatar', async ({ openApp }) => {
  const { member } = await createBrigade();
  const page = await openApp({ user: member, path: '/app/menu/account/profile' });
  await pressButton(page, 'Add a photo');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /library/i),
  ]);
  await chooser.setFiles('assets/icon.png');

  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
});
