import { openApp, saveScreenshot } from '../support/browser';
import { seedUser } from '../support/emulators';

it('keeps the user signed in after a reload', async () => {
  const page = await openApp({ user: await seedUser(), path: '/account' });
  const accountTab = page.getByRole('tab', { name: 'Account' });
  await accountTab.waitFor();

  await page.reload();
  await accountTab.waitFor();

  await saveScreenshot(page, 'launch');
  expect(new URL(page.url()).pathname).toBe('/account');
});
