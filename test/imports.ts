import { readFileSync } from 'node:fs';
import { createImportSummary } from '@/dev/importSummary';
import { parseImport, type ImportOptions } from '@/domain/import/parseImport';
import { decodeFile } from '@/domain/import/source';

export function readSampleBytes(name: string) {
  return new Uint8Array(readFileSync(`test/fixtures/imports/${name}.csv`));
}

export function readSample(name: string) {
  return decodeFile(readSampleBytes(name));
}

export function parseOrThrow(text: string, options?: ImportOptions) {
  const result = parseImport(text, options);
  if (result.status !== 'parsed') throw new Error(`Expected parsed, received ${result.status}`);
  return result;
}

export function summariseImport(text: string, options?: ImportOptions) {
  return createImportSummary(parseOrThrow(text, options));
}

/** Returns `holdingCount` pasted lines for T1, T2, …, in ascending order of value. */
export function buildPastedLines(holdingCount: number) {
  return Array.from(
    { length: holdingCount },
    (_, index) => `T${index + 1}.AX ${index + 1} 10`,
  ).join('\n');
}
