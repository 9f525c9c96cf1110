import { openApp } from '../support/browser';
import { seedUser } from '../support/emulators';

it('calls functions as the same user after a reload', async () => {
  const user = await seedUser();
  const page = await openApp({ user, path: '/account' });
  await page.getByText(user.email).waitFor();

  await page.reload({ waitUntil: 'commit' });
  const response = await page.waitForResponse('**/sync');

  expect(await response.json()).toMatchObject({ result: { account: { id: user.id } } });
});

it('keeps the route after a reload', async () => {
  const user = await seedUser();
  const page = await openApp({ user, path: '/account' });
  await page.getByText(user.email).waitFor();

  await page.reload();
  await page.getByText(user.email).waitFor();

  expect(new URL(page.url()).pathname).toBe('/account');
});
