import { openApp } from '../support/browser';
import { waitForText } from './actions';
import { captureState } from './capture';
import { openPortfolio } from './portfolioData';

it('unknown route', async () => {
  const page = await openApp({ path: '/no-such-page' });
  await waitForText(page, 'Page not found');
  await captureState(page, 'not-found');
});

it('error boundary', async () => {
  // The portfolio screen formats a date while it renders.
  const { page } = await openPortfolio('', undefined, {
    preparePage: (newPage) =>
      newPage.addInitScript('Intl.DateTimeFormat = function () { throw new Error("Simulated") }'),
  });
  // The development build covers the boundary with an error overlay.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none !important }' });
  await waitForText(page, 'Squall hit an unexpected problem');
  await captureState(page, 'error-boundary');
});
