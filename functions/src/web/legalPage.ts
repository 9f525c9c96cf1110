import { html, type Html } from '@/domain/html/html';
import { renderPage } from '@/domain/html/page';

export interface LegalSection {
  heading: string;
  items: (string | Html)[];
}

export function renderEmailLink(address: string): Html {
  return html`<a href="mailto:${address}">${address}</a>`;
}

export function renderLegalPage(title: string, summary: string, sections: LegalSection[]): string {
  const renderedSections = sections.map(
    ({ heading, items }) =>
      html`<section>
        <h2>${heading}</h2>
        <ul>
          ${items.map((item) => html`<li>${item}</li>`)}
        </ul>
      </section>`,
  );
  return renderPage({
    title,
    description: summary,
    body: html`<article class="prose stack">
      <div class="stack">
        <h1>${title}</h1>
        <p class="lead">${summary}</p>
      </div>
      ${renderedSections}
    </article>`,
  });
}
