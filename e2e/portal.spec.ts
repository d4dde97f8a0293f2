import type { Locator, Page, Response } from '@playwright/test';

import { expectNoSeriousViolation } from './support/accessibility';
import { callApi, createBrigade, signInAs } from './support/api';
import { expect, test } from './support/portal';

const MAX_FIRST_LOAD_BYTES = 900_000;
const MAX_TAB_PRESS_COUNT = 40;
const SECTION_NAMES = ['Incidents', 'Board', 'Menu', 'Unit'];

async function pressTabUntilFocused(page: Page, target: Locator) {
  await target.waitFor();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount++) {
    await page.keyboard.press('Tab');
    if (await target.evaluate((element) => element === document.activeElement)) break;
  }
  await expect(target).toBeFocused();
}

test('a list marks the row that is open beside it', async ({ openPortal }) => {
  const { commander } = await createBrigade();
  const page = await openPortal({ user: commander, path: '/app/unit/vehicles' });

  await page.getByRole('button', { name: /^Marks/ }).click();

  await expect(page.locator('[aria-current=true]')).toHaveAccessibleName(/^Marks/);
});

test('the first load, fonts included, is at most 900 KB', async ({ openPortal }) => {
  const responses: Response[] = [];
  const page = await openPortal({
    locale: 'pl-PL',
    prepare: async (page) => page.on('response', (response) => responses.push(response)),
  });
  await page.getByRole('searchbox').waitFor();
  await page.evaluate(() => document.fonts.ready);

  const files = responses.filter((response) =>
    /^\/(assets\/|$)/.test(new URL(response.url()).pathname),
  );
  const sizes = await Promise.all(files.map((response) => response.request().sizes()));
  const totalBytes = sizes.reduce((sum, { responseBodySize }) => sum + responseBodySize, 0);
  console.log(`The portal's first load is ${Math.round(totalBytes / 1000)} KB.`);

  expect(files.map((response) => response.url()).join()).toContain('.woff2');
  expect(totalBytes).toBeLessThanOrEqual(MAX_FIRST_LOAD_BYTES);
});

test('a member opens beside the crew with the keyboard alone', async ({ openPortal }) => {
  const { commander, member } = await createBrigade();
  const page = await openPortal({ user: commander, path: '/app/unit/crew' });
  const memberButton = page.getByRole('table').getByRole('button', { name: member.displayName });

  await pressTabUntilFocused(page, memberButton);
  await expect(memberButton).toHaveCSS('outline-style', 'solid');
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL(`/app/unit/crew/${member.membershipId}`);
  await expect(page.getByRole('heading', { name: member.displayName })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Crew' })).toBeVisible();
});

for (const [reducedMotion, expectedAnimations] of [
  ['no-preference', ['FadeInDown', 'FadeOut']],
  ['reduce', []],
] as const) {
  test(`a toast follows prefers-reduced-motion: ${reducedMotion}`, async ({ openPortal }) => {
    const { member } = await createBrigade();
    const animations: string[] = [];
    const page = await openPortal({
      user: member,
      path: '/app/menu/account/profile',
      reducedMotion,
    });
    await page.exposeFunction('recordAnimation', (name: string) => animations.push(name));
    await page.evaluate(`addEventListener('animationstart', ({ target, animationName }) => {
      if (target.role === 'alert') recordAnimation(animationName);
    })`);

    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('alert').waitFor();
    await page.getByRole('alert').waitFor({ state: 'detached' });

    await expect.poll(() => animations).toEqual(expectedAnimations);
  });
}

test('an open tab shows a new alarm, and answering shares no position', async ({ openPortal }) => {
  const { brigade, commander, member } = await createBrigade();
  const page = await openPortal({
    user: member,
    path: '/app/board',
    geolocation: { latitude: brigade.lat + 0.004, longitude: brigade.lng },
  });
  await page.getByRole('heading', { name: 'Board' }).waitFor();

  const { id } = await callApi<{ id: string }>(
    commander,
    'POST',
    `/brigades/${brigade.id}/alarms`,
    { type: 'Pożar traw' },
  );
  await page.getByRole('dialog', { name: 'Alarm' }).getByRole('button', { name: '≤5 min' }).click();
  await expect(page.getByLabel(`${member.displayName}, ≤5 min`)).toBeVisible();
  await expectNoSeriousViolation(page);

  await expect(page.getByRole('button', { name: 'Navigate' })).toBeHidden();
  expect(await callApi(commander, 'GET', `/alarms/${id}`)).toMatchObject({
    responses: [{ choice: '5', lat: null, lng: null }],
  });
});

test("axe finds nothing serious on an admin's views", async ({ openPortal }) => {
  const page = await openPortal({ user: await signInAs('admin'), path: '/app/unit/crew' });
  await page.getByRole('table').waitFor();
  await expectNoSeriousViolation(page);

  for (const name of SECTION_NAMES) {
    await page.getByRole('link', { name }).click();
    await expectNoSeriousViolation(page);
  }
});

test('a window 360 wide has the tab bar and one pane', async ({ openPortal }) => {
  const { commander } = await createBrigade();
  const viewport = { width: 360, height: 740 };
  const page = await openPortal({ user: commander, path: '/app/unit/vehicles', viewport });

  await expect(page.getByRole('heading', { name: 'Vehicles', exact: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Unit' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Marks/ })).toBeHidden();
});
