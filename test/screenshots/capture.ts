import type { Locator, Page } from 'playwright-core';
import type { CallableName } from '@/domain/api/contracts';
import type { ErrorCode } from '@/domain/errors';
import { findSeriousViolations } from '../support/accessibility';
import { saveScreenshot } from '../support/browser';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];

/** Longer than the app's longest transition. JavaScript animations emit no event to wait for. */
const SETTLE_MS = 450;

/**
 * Saves `screenshots/{width}x{height}/{name}.png` at each size, and checks the state with axe.
 * `topElement` is scrolled to the top of each picture.
 */
export async function captureState(page: Page, name: string, topElement?: Locator) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(SETTLE_MS);
    await topElement?.evaluate((element) => {
      element.style.scrollMarginTop = '16px';
      element.scrollIntoView();
      // The call above also scrolls the document, which would move the header out of view.
      window.scrollTo(0, 0);
    });
    await saveScreenshot(page, `${viewport.width}x${viewport.height}/${name}`);
  }
  expect(await findSeriousViolations(page)).toEqual([]);
}

const CORS_HEADERS = { 'access-control-allow-origin': '*' };

/** Leaves every call of `name` unanswered, which holds the app in its loading state. */
export function stallCallable(page: Page, name: CallableName) {
  return page.route(`**/${name}`, () => {});
}

export function failCallable(page: Page, name: CallableName, code: ErrorCode) {
  const json = { error: { status: 'INTERNAL', message: code, details: { code } } };
  return page.route(`**/${name}`, (route) =>
    route.fulfill({ status: 500, headers: CORS_HEADERS, json }),
  );
}

export function stubCallable(page: Page, name: CallableName, result: object) {
  return page.route(`**/${name}`, (route) =>
    route.fulfill({ headers: CORS_HEADERS, json: { result } }),
  );
}
