import path from 'node:path';
import type { Browser, Page, ViewportSize } from 'playwright-core';
import { DEFAULT_MODES, MODES_STORAGE_KEY, type Modes } from '@/dev/controls/modes';
import { DEV_PROJECT_ID } from '@/dev/project';
import { requireVariable } from '@/functions/src/environment';
import { ROOT_DIRECTORY } from '@/scripts/stack/settings';
import { launchChromium, openPhonePage, seedLocalStorage } from './chromium';
import { createCustomToken } from './emulators';
import { buildStorageEntries, type LaunchOptions } from './launchOptions';
import { enableFontScale } from './phones';

let browserPromise: Promise<Browser> | undefined;

afterEach(async () => {
  const contexts = (await browserPromise)?.contexts() ?? [];
  await Promise.all(contexts.map((context) => context.close()));
});

afterAll(async () => (await browserPromise)?.close());

/** Opens a blank page that closes when the test ends. */
export async function openPage(viewport?: ViewportSize): Promise<Page> {
  browserPromise ??= launchChromium();
  return openPhonePage(await browserPromise, viewport);
}

interface OpenAppOptions extends LaunchOptions {
  viewport?: ViewportSize;
  /** The dev controls' modes that belong to one device. */
  modes?: Partial<Pick<Modes, 'network' | 'billing'>>;
  /** Runs before the app loads, for example to intercept a callable. */
  preparePage?: (page: Page) => Promise<unknown>;
}

/** Opens the browser preview on a new device. */
export async function openApp(options: OpenAppOptions = {}) {
  const url = new URL(options.path ?? '/', requireVariable('PREVIEW_URL'));
  if (options.user) url.searchParams.set('token', await createCustomToken(options.user));

  const page = await openPage(options.viewport);
  await enableFontScale(page);
  await options.preparePage?.(page);
  const modesEntry = [MODES_STORAGE_KEY, JSON.stringify({ ...DEFAULT_MODES, ...options.modes })];
  await seedLocalStorage(page, [...buildStorageEntries(options), modesEntry]);
  await page.goto(url.href);
  return page;
}

/** Opens a page of the `web` function in a browser that has no session. */
export async function openPublicPage(pagePath: string, viewport?: ViewportSize) {
  const host = requireVariable('FUNCTIONS_EMULATOR_HOST');
  const page = await openPage(viewport);
  const response = await page.goto(`http://${host}/${DEV_PROJECT_ID}/us-central1/web${pagePath}`);
  return { page, response };
}

/** Saves the viewport as `screenshots/{name}.png`. */
export async function saveScreenshot(page: Page, name: string) {
  await page.evaluate('document.fonts.ready');
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.png`),
    animations: 'disabled',
    style: '[aria-label="Dev controls"] { display: none }',
  });
}
