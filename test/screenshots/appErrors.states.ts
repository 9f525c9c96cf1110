import { openApp } from '../support/browser';
import { pressButton, waitForText } from './actions';
import { captureState } from './capture';
import { openPortfolio } from './portfolioData';

it('unknown route', async () => {
  const page = await openApp({ path: '/no-such-page' });
  await waitForText(page, 'Page not found');
  await captureState(page, 'not-found');
});

it('error boundary', async () => {
  const { page } = await openPortfolio('');
  await waitForText(page, 'Total value');
  // The development build covers the boundary with an error overlay.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none !important }' });
  // The holding editor calls this method while it renders.
  await page.evaluate('Object.fromEntries = () => { throw new Error("Simulated render error") }');
  await pressButton(page, 'Add holding');
  await waitForText(page, 'Squall hit an unexpected problem');
  await captureState(page, 'error-boundary');
});
