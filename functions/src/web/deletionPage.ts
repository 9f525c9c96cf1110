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
          'Your email address, portfolios, analyses, saved results and reports.',
          'Every link that you shared stops working.',
          'We keep a note that each link was revoked and the state of each store purchase. Neither identifies you. A scrambled count of sign-in requests from your network expires by itself.',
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
