import type { Page } from 'playwright-core';
import { seedSamplePortfolio } from '../sampleData';
import { openApp } from '../support/browser';
import { seedUser } from '../support/emulators';

const FRAME_COUNT = 30;

/** Counts the distinct transforms and opacities of the page during the next frames. */
function countDistinctFrames(page: Page) {
  return page.evaluate(`(async () => {
    const frames = new Set();
    for (let index = 0; index < ${FRAME_COUNT}; index++) {
      await new Promise(requestAnimationFrame);
      const styles = [...document.querySelectorAll('[style]')].map(({ style }) => style.transform + style.opacity);
      frames.add(styles.join(''));
    }
    return frames.size;
  })()`);
}

/** Opens the app with the system setting, and leaves `stalledCallable` unanswered. */
async function openStalledApp(path: string, reducedMotion, stalledCallable: string) {
  const user = await seedUser();
  await seedSamplePortfolio(user.id);
  return openApp({
    user,
    path,
    async preparePage(page) {
      await page.emulateMedia({ reducedMotion });
      await page.route(`**/${stalledCallable}`, () => {});
    },
  });
}

async function openSkeleton(reducedMotion) {
  const page = await openStalledApp('/', reducedMotion, 'sync');
  await page.getByRole('progressbar', { name: 'Loading portfolios' }).waitFor();
  return page;
}

async function openProgressRing(reducedMotion) {
  const page = await openStalledApp('/scenario/new', reducedMotion, 'runScenario');
  await page.getByRole('radio', { name: 'Recession' }).click();
  await page.getByRole('button', { name: 'Analyse' }).click();
  await page.getByRole('progressbar', { name: /projected$/ }).waitFor();
  return page;
}

async function openSheet(reducedMotion) {
  const page = await openStalledApp('/portfolio/new', reducedMotion, 'listRuns');
  await page.getByRole('button', { name: /^Base currency/ }).click();
  return page;
}

/** The state before an animation and the state after it. */
const MAX_STILL_FRAME_COUNT = 2;

describe.each([
  ['a skeleton', openSkeleton],
  ['the progress ring', openProgressRing],
])('%s', (_name, openAnimation) => {
  it('moves by default', async () => {
    const page = await openAnimation('no-preference');

    expect(await countDistinctFrames(page)).toBeGreaterThan(MAX_STILL_FRAME_COUNT);
  });

  it('is still when the system reduces motion', async () => {
    const page = await openAnimation('reduce');

    expect(await countDistinctFrames(page)).toBeLessThanOrEqual(MAX_STILL_FRAME_COUNT);
  });
});

it('a sheet opens without sliding when the system reduces motion', async () => {
  const page = await openSheet('reduce');

  expect(await countDistinctFrames(page)).toBeLessThanOrEqual(MAX_STILL_FRAME_COUNT);
});
