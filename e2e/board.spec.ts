import { addHours } from 'date-fns';

import { callApi, createBrigade } from './support/api';
import { expect, test } from './support/fixtures';

test('acceptance 09: engagement counts mandatory items answered on time', async ({ openApp }) => {
  const { brigade, commander, member, secondMember } = await createBrigade();
  const item = await callApi<{ id: string }>(
    commander,
    'POST',
    `/brigades/${brigade.id}/board-items`,
    {
      title: 'Annual meeting',
      mandatory: true,
      deadline: addHours(new Date(), 1),
    },
  );
  const memberPage = await openApp({ user: secondMember, path: '/app/board' });
  const answerSaved = memberPage.waitForResponse((response) => response.url().endsWith('/answer'));
  await memberPage.getByRole('radio', { name: 'Yes' }).click();
  await answerSaved;
  await callApi(null, 'POST', `/dev/board-items/${item.id}/backdate`, { days: 1 });

  const page = await openApp({ user: commander, path: '/app/unit/crew' });
  await page.getByRole('button', { name: member.displayName }).click();
  await expect(page.getByText('0%', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: secondMember.displayName }).click();
  await expect(page.getByText('100%', { exact: true })).toBeVisible();
});
