import { seedSamplePortfolio } from '../sampleData';
import { openApp } from '../support/browser';
import { seedUser } from '../support/emulators';

// The model and FX modes are global to the emulator, so only a device's own modes are tested here.
it('the dev controls take the app offline', async () => {
  const user = await seedUser();
  await seedSamplePortfolio(user.id);
  const page = await openApp({ user, path: '/scenario/new' });
  await page.getByRole('radio', { name: 'Rate spike' }).click();

  await page.getByRole('button', { name: 'Dev controls' }).click();
  await page.getByRole('radio', { name: 'offline' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByRole('button', { name: 'Analyse' }).click({ force: true });

  expect(await page.getByText(/^You.re offline$/).textContent()).toBe("You're offline");
});
