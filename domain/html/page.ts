import { colors } from '@/constants/colors';
import { LOGO_PATH } from '@/constants/logo';
import { html, Html } from './html';
import { STYLESHEET } from './stylesheet';

interface Page {
  title: string;
  /** Shown in link previews. */
  description: string;
  body: Html;
  /** Stands at the right of the masthead. */
  action?: Html;
  /** Stays at the top while the page scrolls. */
  banner?: string;
}

const LOGO = html`<svg
  xmlns="http://www.w3.org/2000/svg"
  width="32"
  height="32"
  viewBox="0 0 64 64"
  aria-hidden="true"
>
  <rect width="64" height="64" rx="15" fill="${colors.actionFill}" />
  <path
    d="${LOGO_PATH}"
    fill="none"
    stroke="${colors.onActionFill}"
    stroke-width="4.5"
    stroke-linecap="round"
    stroke-linejoin="round"
  />
</svg>`;

const STYLE_ELEMENT = new Html(`<style>${STYLESHEET}</style>`);

/** Renders a complete document that has no script and needs no further request. */
export function renderPage({ title, description, body, action, banner }: Page): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta name="theme-color" content="${colors.background}" />
        <title>${title} · Squall</title>
        <meta name="description" content="${description}" />
        <meta property="og:site_name" content="Squall" />
        <meta property="og:type" content="website" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <meta name="twitter:card" content="summary" />
        <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO.markup)}" />
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header class="masthead">${LOGO} Squall ${action ?? null}</header>
        ${banner ? html`<aside class="disclaimer"><p>${banner}</p></aside>` : null}
        <main>${body}</main>
      </body>
    </html>`.markup;
}
