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
          'Your email address, a random account id, your plan, how many analyses you have used, and when you joined, last signed in and accepted the disclaimer.',
          'Your portfolios: names, tickers, exchanges, quantities, prices and notes. A deleted portfolio’s name and currency stay for about six months, so that your other phones learn of the deletion.',
          'For about six months, a random id for each launch of the app in which you edit, so that each edit is applied once.',
          'Each analysis, with your scenario and the portfolio as it was then, without its notes. It stays after you delete the portfolio or the saved result.',
          'The results that you save or share. If you report a result, we keep your reason and comment, and may read that result.',
          'A scrambled form of the store’s reference for your subscription, and its dates. We never see your card.',
          'To limit abuse, for up to about two days: the times of your recent analyses, reports and purchase checks, and scrambled forms of each sign-in code and of the email and network address that asked for it.',
          'All of this is held in Google’s Firebase. It also keeps request logs for a limited time, with network addresses and the address of each web page that is opened, including a shared link.',
          'Your phone keeps a copy of your portfolios and results for offline use, until you sign out.',
        ],
      },
      {
        heading: 'What others receive',
        items: [
          `The AI provider, ${aiProviderName}, receives your scenario’s text, the date, your base currency, exchange rates, and each holding’s ticker, exchange, type, currency and weight. It never receives quantities, prices, amounts, notes, portfolio names or your email address.`,
          'Our email provider receives your address, to deliver sign-in codes.',
          'Apple or Google receives your random account id when you subscribe.',
          'Sentry receives crash reports: the kind of error, where in the app it happened, your phone’s model, system version and settings, and a random id for your copy of the app. They hold no email address, scenario, holding or link.',
          'A file that you import is read on your phone and is sent to no one. Only the holdings that you confirm are stored.',
        ],
      },
      {
        heading: 'What a shared link shows',
        items: [
          'Your scenario and its date, your base currency, tickers, exchanges and weights, and the projections with their reasoning. It shows no quantities, prices, amounts, portfolio name or email address.',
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
