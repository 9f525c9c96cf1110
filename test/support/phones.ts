import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { CDPSession, Page } from 'playwright-core';

/** All lengths are in points. `keyboardHeight` includes the bottom inset that it covers. */
export interface Phone {
  name: string;
  width: number;
  height: number;
  insets: { top: number; bottom: number };
  keyboardHeight: number;
  fontScale: number;
}

/** An iPhone with a notch and a home bar. */
export const LARGE_PHONE: Phone = {
  name: '390x844',
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
  keyboardHeight: 336,
  fontScale: 1,
};

/** An edge-to-edge Android phone with three-button navigation. */
export const SMALL_PHONE: Phone = {
  name: '360x640',
  width: 360,
  height: 640,
  insets: { top: 24, bottom: 48 },
  keyboardHeight: 290,
  fontScale: 1,
};

const LARGE_TEXT_PHONE: Phone = { ...SMALL_PHONE, name: '360x640-text200', fontScale: 2 };

export const PHONES = [LARGE_PHONE, SMALL_PHONE, LARGE_TEXT_PHONE];

/** Returns the part of `phone` above its keyboard, to which `KeyboardAvoidingView` fits a screen. */
export function subtractKeyboard(phone: Phone): Phone {
  const height = phone.height - phone.keyboardHeight;
  return { ...phone, height, insets: { ...phone.insets, bottom: 0 } };
}

/** Longer than the app's longest transition. JavaScript animations emit no event to wait for. */
const SETTLE_MS = 450;

/** An inset override lasts as long as its session. */
const sessionsByPage = new WeakMap<Page, CDPSession>();

/** Call this before `page` loads the app, so that `simulatePhone` can set the font scale. */
export async function enableFontScale(page: Page) {
  await page.route('**/*.bundle?*', async (route) => {
    const response = await route.fetch({ timeout: 0 });
    // react-native-web reports a constant font scale.
    const body = (await response.text()).replaceAll(
      'fontScale: 1,',
      'fontScale: globalThis.simulatedFontScale ?? 1,',
    );
    await route.fulfill({ response, body });
  });
}

function runPageScript<Result>(page: Page, fileName: string, call: string) {
  const source = readFileSync(path.join(__dirname, 'pageScripts', fileName), 'utf8');
  return page.evaluate<Result>(`((module) => { ${source}; return module.exports.${call}; })({})`);
}

/** Gives `page` the size, safe areas and text size of `phone`, and waits for the layout. */
export async function simulatePhone(page: Page, { width, height, insets, fontScale }: Phone) {
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await runPageScript(page, 'fontScale.js', `setFontScale(${fontScale})`);
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(SETTLE_MS);
  // The new layout may have mounted more text.
  await runPageScript(page, 'fontScale.js', `scaleText(${fontScale})`);
}

/** Describes each text that is clipped, overlapped or under a system bar, and each split figure. */
export function findLayoutFaults(page: Page, { insets }: Phone) {
  return runPageScript<string[]>(
    page,
    'layoutFaults.js',
    `findLayoutFaults(${JSON.stringify(insets)})`,
  );
}
