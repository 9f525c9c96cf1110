import { html } from '@/domain/html/html';
import { renderEmailLink, renderLegalPage } from './legalPage';
import type { SiteSettings } from './siteSettings';

export function renderDeletionPage({ supportEmail }: SiteSettings): string {
  return renderLegalPage(
    'Delete your Squall account',
    'You can delete your account and its data at any time. It can’t be undone.',
    [
      {
        heading: 'How',
        items: [
          'In the app, open Account and choose Delete account. It takes effect at once.',
          html`Without the app, write to ${renderEmailLink(supportEmail)} from the address that you
          sign in with, and we’ll delete it for you.`,
        ],
      },
      {
        heading: 'What is deleted',
        items: [
          'Your email address, portfolios, analyses, saved results and reports. Deleting in the app also clears that phone’s copy.',
          'Every link that you shared stops working.',
        ],
      },
      {
        heading: 'What remains',
        items: [
          'A note that each link was revoked, and the dates of each store purchase. Neither identifies you.',
          'Until they expire: request logs, crash reports, and a scrambled count of sign-in requests from your network.',
          'Anything that the AI provider or our email provider keeps under its own policy.',
        ],
      },
      {
        heading: 'Cancel your subscription too',
        items: [
          html`The store keeps billing you until you cancel in the
            <a href="https://apps.apple.com/account/subscriptions">App Store</a> or in
            <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.`,
        ],
      },
    ],
  );
}
