import type { Locator, Page } from 'playwright-core';
import type { CallableName } from '@/domain/api/contracts';
import type { ErrorCode } from '@/domain/errors';
import { findSeriousViolations } from '../support/accessibility';
import { saveScreenshot } from '../support/browser';
import {
  findLayoutFaults,
  LARGE_PHONE,
  PHONES,
  simulatePhone,
  SMALL_PHONE,
} from '../support/phones';

function scrollToTop(element: HTMLElement | SVGElement) {
  element.style.scrollMarginTop = '16px';
  element.scrollIntoView();
  // The call above also scrolls the document, which would move the header out of view.
  window.scrollTo(0, 0);
}

/**
 * Saves `screenshots/{phone}/{name}.png` for each phone, and checks its layout and accessibility.
 * `topElement` is scrolled to the top of each picture.
 */
export async function captureState(page: Page, name: string, topElement?: Locator) {
  const faults: string[] = [];
  for (const phone of PHONES) {
    await simulatePhone(page, phone);
    await topElement?.evaluate(scrollToTop);
    await saveScreenshot(page, `${phone.name}/${name}`);
    faults.push(...(await findLayoutFaults(page, phone)).map((fault) => `${phone.name}: ${fault}`));
  }
  await simulatePhone(page, LARGE_PHONE);
  expect([...faults, ...(await findSeriousViolations(page))]).toEqual([]);
}

/** Like `captureState`, for a web page, whose safe areas and text size the browser handles. */
export async function captureWebPage(page: Page, name: string) {
  for (const { name: phoneName, width, height } of [SMALL_PHONE, LARGE_PHONE]) {
    await page.setViewportSize({ width, height });
    await saveScreenshot(page, `${phoneName}/${name}`);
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
