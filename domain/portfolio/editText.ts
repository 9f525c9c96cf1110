import type { Holding } from './holding';
import { describePosition } from './holdingText';
import type { RejectedEdit } from '../sync/queue';

function describeHolding(holding: Holding, locale: string): string {
  const note = holding.note ? ` (${holding.note})` : '';
  return `${holding.ticker} on ${holding.exchange}: ${describePosition(holding, locale)}${note}`;
}

/** Describes an edit in enough detail to enter it again. */
export function describeEdit(
  { edit, portfolioName }: Pick<RejectedEdit, 'edit' | 'portfolioName'>,
  locale: string,
): string {
  const target = `“${portfolioName}”`;
  switch (edit.kind) {
    case 'createPortfolio':
      return `New portfolio “${edit.name}” in ${edit.baseCurrency}`;
    case 'updatePortfolio':
      return `Change ${target} to “${edit.name}” in ${edit.baseCurrency}`;
    case 'deletePortfolio':
      return `Delete ${target}`;
    case 'upsertHoldings':
      return [
        `Your changes to ${target}:`,
        ...edit.holdings.map((holding) => describeHolding(holding, locale)),
      ].join('\n');
    case 'deleteHolding':
      return `Delete a holding from ${target}`;
    case 'reorderHoldings':
      return `Reorder the holdings in ${target}`;
  }
}
