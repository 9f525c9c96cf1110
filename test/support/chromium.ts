import path from 'node:path';
import { chromium, type Browser, type Page, type ViewportSize } from 'playwright-core';
import { requireProgram } from '@/scripts/stack/prerequisites';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 30_000;
const NAVIGATION_TIMEOUT_MS = 90_000;

const CHROMIUM_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  // Phones position glyphs without hinting.
  '--font-render-hinting=none',
];

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: requireProgram('chromium'),
    args: CHROMIUM_FLAGS,
    env: { ...process.env, FONTCONFIG_FILE: path.join(__dirname, 'fonts.conf') },
  });
}

/** Opens a blank, phone-sized page with storage of its own. */
export async function openPhonePage(
  browser: Browser,
  viewport: ViewportSize = PHONE_VIEWPORT,
): Promise<Page> {
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: 2,
    colorScheme: 'dark',
    locale: 'en-AU',
    timezoneId: 'Australia/Sydney',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  return context.newPage();
}

/** Writes `storageEntries` before the page's first load. */
export async function seedLocalStorage(page: Page, storageEntries: string[][]): Promise<void> {
  // Init scripts also run on a reload, which must keep what the app has stored since.
  await page.addInitScript(`if (localStorage.length === 0) {
    for (const [key, value] of ${JSON.stringify(storageEntries)}) {
      localStorage.setItem(key, value);
    }
  }`);
}
