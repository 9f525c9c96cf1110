import { openApp, saveScreenshot } from '../support/browser';
import { requestSignInCode } from '../support/signIn';

function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

async function addHolding(page, { ticker, exchange, quantity, unitPrice }) {
  await clickButton(page, 'Add holding');
  await page.getByRole('textbox', { name: 'Ticker' }).fill(ticker);
  await page.getByRole('combobox', { name: 'Exchange' }).selectOption(exchange);
  await page.getByRole('textbox', { name: 'Quantity' }).fill(quantity);
  await page.getByRole('textbox', { name: 'Unit price' }).fill(unitPrice);
  await saveScreenshot(page, 'main-path/3-holding-editor');
  await clickButton(page, 'Save holding');
}

it('takes a new user from the disclaimer to a projected result', async () => {
  const page = await openApp();
  await page.getByText('Hypothetical, always').waitFor();
  await saveScreenshot(page, 'main-path/1-disclaimer');
  await clickButton(page, 'I understand and agree');
  const { code } = await requestSignInCode(page);
  await saveScreenshot(page, 'main-path/2-sign-in');
  await page.keyboard.type(code);

  await clickButton(page, /^New$/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Long term');
  await clickButton(page, 'Create portfolio');
  await addHolding(page, { ticker: 'bhp', exchange: 'ASX', quantity: '320', unitPrice: '45.10' });
  await addHolding(page, {
    ticker: 'NVDA',
    exchange: 'NASDAQ',
    quantity: '62',
    unitPrice: '182.4',
  });
  await addHolding(page, {
    ticker: 'BTC',
    exchange: 'Crypto',
    quantity: '.1',
    unitPrice: '89,640',
  });
  // 14,432 + (11,308.80 + 8,964) × 1.5
  await page.getByText('A$44,841.20').filter({ visible: true }).last().waitFor();
  await saveScreenshot(page, 'main-path/4-portfolio');

  await clickButton(page, 'Run scenario');
  await page.getByRole('radio', { name: 'Rate spike' }).click();
  await saveScreenshot(page, 'main-path/5-composer');
  await clickButton(page, 'Analyse');
  await page.getByText('What the AI assumed').waitFor();
  await saveScreenshot(page, 'main-path/6-result');
  await clickButton(page, /^NVDA.*confidence/i);
  await page.getByText('Thesis breaks if').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'main-path/7-reasoning');

  expect(await page.getByRole('button', { name: /^(BHP|NVDA|BTC).*confidence/i }).count()).toBe(3);
});
