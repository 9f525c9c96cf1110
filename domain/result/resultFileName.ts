import type { ScenarioResult } from './result';

/** Path separators, control characters and whatever else a common file system refuses. */
const UNSAFE_CHARACTERS = /[\u0000-\u001f\\/:*?"<>|#%.]/g;
const MAX_TITLE_LENGTH = 50;

/** Returns `Squall - Rate spike - 2027-01-10.pdf`, with the result's date in local time. */
export function getPdfFileName({ assumptions, createdAt }: ScenarioResult): string {
  const safeTitle = assumptions.title.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const title = [...safeTitle].slice(0, MAX_TITLE_LENGTH).join('').trim();
  const instant = new Date(createdAt);
  const date = [instant.getFullYear(), instant.getMonth() + 1, instant.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return `${['Squall', title, date].filter(Boolean).join(' - ')}.pdf`;
}
