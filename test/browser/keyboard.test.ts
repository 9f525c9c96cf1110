import type { Locator, Page } from 'playwright-core';
import { buildSampleHoldings, runPreset, seedSamplePortfolio } from '../sampleData';
import { openApp, saveScreenshot } from '../support/browser';
import { seedUser } from '../support/emulators';
import { PHONES, simulatePhone, subtractKeyboard } from '../support/phones';

const MIN_VISIBLE_FRACTION = 0.95;

let user;
let portfolioPath;
let resultPath;

beforeAll(async () => {
  user = await seedUser({ plan: 'pro' });
  const portfolio = await seedSamplePortfolio(user.id, { holdings: buildSampleHoldings(8) });
  portfolioPath = `/portfolio/${portfolio.id}`;
  resultPath = `/result/${await runPreset(user.id, portfolio, 'rateSpike')}`;
});

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function openPath(path: string, ...buttonNames: (string | RegExp)[]) {
  const page = await openApp({ user, path });
  for (const name of buttonNames) await getButton(page, name).click();
  return page;
}

async function openCodeStep() {
  const page = await openApp({ hasAcceptedDisclaimer: true });
  await page.route('**/requestCode', (route) =>
    route.fulfill({ headers: { 'access-control-allow-origin': '*' }, json: { result: {} } }),
  );
  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await getButton(page, 'Send code').click();
  return page;
}

async function openRowEditor() {
  const page = await openPath(`${portfolioPath}/import`);
  await page.getByRole('textbox', { name: 'Or paste rows' }).fill('CSL.AX 12 250');
  await getButton(page, 'Preview rows').click();
  await getButton(page, /^CSL/).click();
  return page;
}

function measureVisibleFraction(locator: Locator): Promise<number> {
  return locator.evaluate(
    (element) =>
      new Promise((resolve) =>
        new IntersectionObserver(([entry]) => resolve(entry.intersectionRatio)).observe(element),
      ),
  );
}

/** Types into `field` on each phone, and lists the controls that its keyboard then hides. */
async function findHiddenControls(page: Page, name: string, field: Locator, button: Locator) {
  const hiddenControls = [];
  for (const phone of PHONES) {
    await simulatePhone(page, phone);
    await field.fill('12');
    await simulatePhone(page, subtractKeyboard(phone));
    await saveScreenshot(page, `keyboard/${phone.name}/${name}`);
    for (const [controlName, control] of Object.entries({ field, button })) {
      const fraction = await measureVisibleFraction(control);
      if (fraction < MIN_VISIBLE_FRACTION) hiddenControls.push(`${controlName} on ${phone.name}`);
    }
  }
  return hiddenControls;
}

it.each([
  ['email', () => openApp({ hasAcceptedDisclaimer: true }), 'Email', 'Send code'],
  ['code', openCodeStep, 'Sign-in code', 'Sign in'],
  ['portfolio', () => openPath('/portfolio/new'), 'Name', 'Create portfolio'],
  ['currency', () => openPath('/portfolio/new', /^Base currency/), 'Search currencies', 'Close'],
  ['holding', () => openPath(`${portfolioPath}/holding`), 'Unit price', 'Save holding'],
  ['note', () => openPath(`${portfolioPath}/holding`), 'Note (optional)', 'Save holding'],
  ['prices', () => openPath(`${portfolioPath}/prices`), /^Price of NVDA/, 'Save prices'],
  ['import', () => openPath(`${portfolioPath}/import`), 'Or paste rows', 'Preview rows'],
  ['import-row', openRowEditor, 'Unit price', 'Done'],
  ['composer', () => openPath('/scenario/new'), 'Scenario', 'Analyse'],
  ['result-name', () => openPath(resultPath, 'Save'), 'Name', 'Save result'],
  [
    'report',
    () => openPath(resultPath, 'More actions', /^Report this result/),
    'Details (optional)',
    'Send report',
  ],
])(
  'the %s form shows its field and main button above the keyboard',
  async (name, openForm, fieldName, buttonName) => {
    const page = await openForm();
    const field = page.getByRole('textbox', { name: fieldName, exact: true });
    await field.waitFor();

    expect(await findHiddenControls(page, name, field, getButton(page, buttonName))).toEqual([]);
  },
);
