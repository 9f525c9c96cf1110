import { buildAssumptions, buildResult } from '@/test/builders';
import { getPdfFileName } from './resultFileName';

it.each([
  ['Rate spike', 'Squall - Rate spike - 2027-01-05.pdf'],
  ['AUD/USD falls 20%: why?', 'Squall - AUD USD falls 20 why - 2027-01-05.pdf'],
  ['円安', 'Squall - 円安 - 2027-01-05.pdf'],
  ['../..', 'Squall - 2027-01-05.pdf'],
])('names the PDF of "%s" "%s"', (title, expected) => {
  const createdAt = new Date(2027, 0, 5, 23, 30).toISOString();
  const result = buildResult({ createdAt, assumptions: buildAssumptions({ title }) });

  expect(getPdfFileName(result)).toBe(expected);
});
