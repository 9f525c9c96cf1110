import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { parseImport, type ImportResult } from '@/domain/import/parseImport';
import { decodeFile, findFileProblem } from '@/domain/import/source';
import { runCommand } from '@/scripts/runCommand';
import { createImportSummary } from './importSummary';

const USAGE = 'Usage: npm run -s import:preview -- FILE [--decimal-mark=.|--decimal-mark=,]';

function formatResult(result: ImportResult): string {
  if (result.status === 'failed') throw new Error(result.message);
  if (result.status === 'needs_columns') {
    throw new Error('The columns are unclear. Add a header row such as Symbol,Quantity,Price.');
  }
  if (result.status === 'needs_decimal_mark') {
    const { line, text, withDecimalPoint, withDecimalComma } = result.ambiguousNumber;
    throw new Error(
      `Line ${line}: "${text}" could be ${withDecimalPoint} or ${withDecimalComma}. Pass --decimal-mark=. or --decimal-mark=, to choose.`,
    );
  }
  return JSON.stringify(createImportSummary(result), null, 2);
}

function printPreview(): void {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'decimal-mark': { type: 'string' } },
  });
  const [filePath] = positionals;
  const decimalMark = z.enum(['.', ',']).optional().safeParse(values['decimal-mark']);
  if (!filePath || !decimalMark.success) throw new Error(USAGE);

  const problem = findFileProblem({ name: filePath, sizeBytes: statSync(filePath).size });
  if (problem) throw new Error(problem);
  const result = parseImport(decodeFile(readFileSync(filePath)), { decimalMark: decimalMark.data });
  console.log(formatResult(result));
  if (result.status === 'parsed' && result.roundedTickers.length > 0) {
    console.error(`Rounded to 8 decimal places: ${result.roundedTickers.join(', ')}`);
  }
}

void runCommand(printPreview);
