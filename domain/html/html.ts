/** Markup that is safe to insert into a page. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | null | false | readonly HtmlValue[];

function serialiseValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (value === null || value === false) return '';
  if (typeof value === 'object') return value.map(serialiseValue).join('');
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value except `Html`. Attribute values must be quoted. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const parts = literals.map((literal, index) => literal + serialiseValue(values[index] ?? null));
  return new Html(parts.join(''));
}
