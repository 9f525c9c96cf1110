import type { ParsedImport } from '@/domain/import/parseImport';
import type { Position, SkippedRow } from '@/domain/import/positions';

interface ImportSummary {
  holdings: Pick<Position, 'ticker' | 'exchange' | 'quantity' | 'unitPrice' | 'currency'>[];
  skippedRows: Pick<SkippedRow, 'line' | 'reason'>[];
}

/** Returns the shape of `test/fixtures/imports/*.expected.json`. */
export function createImportSummary({ positions, skippedRows }: ParsedImport): ImportSummary {
  return {
    holdings: positions.map(({ ticker, exchange, quantity, unitPrice, currency }) => ({
      ticker,
      exchange,
      quantity,
      unitPrice,
      currency,
    })),
    skippedRows: skippedRows.map(({ line, reason }) => ({ line, reason })),
  };
}
