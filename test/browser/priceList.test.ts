import { buildHoldings, buildPortfolio } from '@/test/builders';
import { seedPortfolio } from '@/test/seed';
import { openApp } from '@/test/support/browser';
import { getAppFirestore, seedUser } from '@/test/support/emulators';

async function openPrices() {
  const user = await seedUser();
  const portfolio = buildPortfolio({ holdings: buildHoldings(50) });
  await seedPortfolio(getAppFirestore(), user.id, portfolio);
  return openApp({ user, path: `/portfolio/${portfolio.id}/prices` });
}

function getInput(page, rowNumber) {
  return page.getByLabel(`Price of T${rowNumber} on`);
}

async function pressReturnUntil(page, lastRowNumber) {
  await getInput(page, 1).focus();
  for (let rowNumber = 2; rowNumber <= lastRowNumber; rowNumber++) {
    await page.keyboard.press('Enter');
    await getInput(page, rowNumber).and(page.locator(':focus')).waitFor();
  }
}

it('moves through 50 prices with the return key', async () => {
  const page = await openPrices();

  await pressReturnUntil(page, 50);

  expect(await page.locator(':focus').getAttribute('aria-label')).toMatch(/^Price of T50 /);
});

it('focuses the first invalid price when its row is unmounted', async () => {
  const page = await openPrices();
  await pressReturnUntil(page, 45);
  await getInput(page, 45).fill('abc');
  await getInput(page, 1).click();
  await getInput(page, 45).waitFor({ state: 'detached' });

  await page.getByRole('button', { name: 'Save prices' }).click();

  await getInput(page, 45).and(page.locator(':focus')).waitFor();
  expect(await page.locator(':focus').inputValue()).toBe('abc');
});
