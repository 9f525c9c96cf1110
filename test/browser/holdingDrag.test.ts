import { buildSampleHoldings, seedSamplePortfolio } from '../sampleData';
import { openApp } from '../support/browser';
import { seedUser } from '../support/emulators';

/** Longer than the long press that picks up a row, and than an automatic scroll. */
const HOLD_MS = 800;

const holdings = buildSampleHoldings(30);

async function openHoldingList() {
  const user = await seedUser();
  const portfolio = await seedSamplePortfolio(user.id, { holdings });
  const page = await openApp({ user, path: `/portfolio/${portfolio.id}` });
  const list = page.getByTestId('holding-list');

  return {
    page,
    readScrollOffset: () => list.evaluate((element) => element.scrollTop),
    async pickUpRow(index: number, scrollOffset: number) {
      const handle = page.getByLabel(`Drag ${holdings[index].ticker}`, { exact: true });
      await handle.waitFor({ state: 'attached' });
      await list.evaluate((element, top) => (element.scrollTop = top), scrollOffset);
      await handle.hover();
      await page.mouse.down();
      await page.waitForTimeout(HOLD_MS);
    },
  };
}

it('picking up a row does not scroll a scrolled list', async () => {
  const list = await openHoldingList();

  await list.pickUpRow(10, 600);

  expect(await list.readScrollOffset()).toBe(600);
});

it('picking up a second row does not scroll the list', async () => {
  const list = await openHoldingList();
  await list.pickUpRow(10, 600);
  await list.page.mouse.up();

  await list.pickUpRow(4, 200);

  expect(await list.readScrollOffset()).toBe(200);
});

it('dragging a row to the bottom edge scrolls the list', async () => {
  const list = await openHoldingList();
  await list.pickUpRow(10, 600);

  // The browser's drag gesture activates only on small movements.
  await list.page.mouse.move(352, 760, { steps: 150 });
  await list.page.waitForTimeout(HOLD_MS);

  expect(await list.readScrollOffset()).toBeGreaterThan(600);
});
