import { ERROR_MESSAGES } from '@/domain/errorMessages';
import { html, type Html } from '@/domain/html/html';
import { renderPage } from '@/domain/html/page';
import type { SiteSettings } from './siteSettings';

/** Relative to `/s/{token}`, so that it also works under a path prefix. */
export const GET_APP_LINK = html`<a class="button" href="../app">Get the app</a>`;

function renderMessagePage(title: string, message: string, links: Html | null): string {
  return renderPage({
    title,
    description: message,
    body: html`<div class="message stack">
      <h1>${title}</h1>
      <p class="lead">${message}</p>
      ${links}
    </div>`,
  });
}

export function renderRevokedLinkPage(): string {
  const message = 'The person who shared it has turned the link off.';
  return renderMessagePage(ERROR_MESSAGES.share_revoked, message, GET_APP_LINK);
}

export function renderUnknownLinkPage(): string {
  const message = 'Check that the whole link was copied, or ask for it again.';
  return renderMessagePage('We couldn’t find this result.', message, GET_APP_LINK);
}

export function renderNotFoundPage(): string {
  return renderMessagePage('Page not found', 'Check the address and try again.', null);
}

export function renderErrorPage(): string {
  return renderMessagePage('Something went wrong', 'Please reload the page in a minute.', null);
}

export function renderAppPage({ appStoreAppId, applicationId }: SiteSettings): string {
  return renderMessagePage(
    'See how your portfolio holds up.',
    'Squall tests your holdings against any market event you can describe.',
    html`<a class="button" href="https://apps.apple.com/app/id${appStoreAppId}"
        >Get it for iPhone</a
      >
      <a class="button" href="https://play.google.com/store/apps/details?id=${applicationId}">
        Get it for Android
      </a>`,
  );
}
