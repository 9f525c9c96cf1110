import { seedSamplePortfolio } from '../sampleData';
import { openApp } from '../support/browser';
import { seedUser } from '../support/emulators';

it('the preview runs an analysis on a computer that has no network', async () => {
  const user = await seedUser();
  await seedSamplePortfolio(user.id);
  const preparePage = (page) =>
    page.addInitScript('Object.defineProperty(navigator, "onLine", { value: false })');
  const page = await openApp({ user, path: '/scenario/new', preparePage });
  await page.getByText('A$79,139.80').filter({ visible: true }).waitFor();

  await page.getByRole('radio', { name: 'Rate spike' }).click();
  await page.getByRole('button', { name: 'Analyse' }).click();

  expect(await page.getByText(/^Projected by/).textContent()).toContain('dev-model');
});
