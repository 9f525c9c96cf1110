import { formatAge, formatDate, formatDuration } from './textFormat';

const NOW = new Date(2027, 0, 10, 0, 30);

it.each([
  [1, '1 day'],
  [13, '13 days'],
  [21, '3 weeks'],
  [30, '1 month'],
  [90, '3 months'],
  [365, '1 year'],
  [456, '15 months'],
  [929, '2.5 years'],
])('formatDuration shows %i days as %s', (dayCount, expected) => {
  expect(formatDuration(dayCount)).toBe(expected);
});

it.each([
  [new Date(2027, 0, 11), 'today'],
  [new Date(2027, 0, 9, 23, 30), 'yesterday'],
  [new Date(2026, 11, 20), '3 weeks ago'],
])('formatAge shows %s as %s', (date, expected) => {
  expect(formatAge(date.toISOString(), NOW)).toBe(expected);
});

it.each([
  [new Date(2027, 0, 2), '2 Jan'],
  [new Date(2026, 11, 19), '19 Dec 2026'],
])('formatDate shows %s as %s', (date, expected) => {
  expect(formatDate(date.toISOString(), 'en-AU', NOW)).toBe(expected);
});
