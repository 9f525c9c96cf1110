import { html } from '@/domain/html/html';
import { renderEmailLink, renderLegalPage } from './legalPage';
import type { SiteSettings } from './siteSettings';

export function renderPrivacyPage(settings: SiteSettings): string {
  const { operatorName, supportEmail, aiProviderName } = settings;
  return renderLegalPage(
    'Privacy',
    `${operatorName} keeps only what Squall needs to work. Squall has no advertising or tracking, and we don’t sell your data.`,
    [
      {
        heading: 'What we store',
        items: [
          'Your email address, your plan, how many analyses you have used, and when you accepted the disclaimer.',
          'Your portfolios: names, tickers, exchanges, quantities, prices and notes. Each phone gets a random id, so that its edits are applied once.',
          'Each analysis, with your scenario and the portfolio as it was then, and the results that you save, share or report.',
          'The store’s reference for your subscription, and when it ends. We never see your card.',
          'For about a day, scrambled forms of the email and network address that asked for a sign-in code, to limit abuse.',
          'All of this is held in Google’s Firebase, which also keeps short-lived request logs with network addresses.',
          'Your phone keeps a copy of your portfolios and results for offline use, until you sign out.',
        ],
      },
      {
        heading: 'What others receive',
        items: [
          `The AI provider, ${aiProviderName}, receives your scenario’s text, your base currency, and each holding’s ticker, exchange, type, currency and weight. It never receives quantities, prices, amounts, notes, portfolio names or your email address.`,
          'Our email provider receives your address, to deliver sign-in codes.',
          'Apple or Google receives a random account id when you subscribe.',
          'Sentry receives crash reports: the kind of error, where in the app it happened, and your phone’s model and system version. They hold no email address, scenario, holding or link.',
          'A file that you import is read on your phone and is sent to no one. Only the holdings that you confirm are stored.',
        ],
      },
      {
        heading: 'What a shared link shows',
        items: [
          'Your scenario, tickers, exchanges, weights and the projections. It shows no quantities, prices, amounts, portfolio name or email address.',
          'You can revoke a link at any time, under Account, Shared links.',
        ],
      },
      {
        heading: 'Your choices',
        items: [
          html`We keep your data until you <a href="delete-account">delete your account</a>.`,
          html`For a copy of your data, a correction or a complaint, write to
          ${renderEmailLink(supportEmail)}.`,
        ],
      },
    ],
  );
}
