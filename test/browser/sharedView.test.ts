import { createAppServer } from '../sampleData';
import { openApp } from '../support/browser';
import { seedUserWithLink } from '../support/savedResultFixtures';

it('acceptance 9: the app opens a link signed out without private data, until it is revoked', async () => {
  const { user, token } = await seedUserWithLink();

  const page = await openApp({ path: `/s/${token}` });

  await page.getByRole('button', { name: /ASX · BHP Group/ }).waitFor();
  expect(await page.locator('body').innerText()).not.toMatch(/A\$|Long term|@/);

  await createAppServer().call(user.id, 'revokeShare', { token });
  await page.reload();

  await page.getByText('This result is no longer shared.').waitFor();
  expect(await page.getByText('BHP').count()).toBe(0);
});
