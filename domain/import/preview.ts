import type { DecimalString } from '../decimal';
import { convertAmount, type FxRates } from '../fx';
import { holdingSchema, type Holding } from '../portfolio/holding';
import type { Portfolio } from '../portfolio/portfolio';
import { calculateBaseValue } from '../portfolio/valuation';
import { completeFromHoldings, getListingKey } from './existingHoldings';
import type { ParsedImport } from './parseImport';
import { listQuestions, resolveMarket, type Answers, type Question } from './questions';
import { padTicker } from './tickers';

const draftSchema = holdingSchema.omit({ id: true, note: true, priceUpdatedAt: true });

/** The imported fields of a holding. A missing price is the empty string. */
export type HoldingDraft = Omit<Holding, 'id' | 'note' | 'priceUpdatedAt'>;

export interface PreviewRow {
  line: number;
  draft: HoldingDraft;
  /** The holding that this row updates. */
  existing: Holding | undefined;
  /** True when the file has no price, so that `draft` has the existing holding's. */
  isPriceKept: boolean;
  /** Why the row cannot be imported until the user corrects it. */
  problem: string | null;
  /** In the base currency. Null when the row has a problem or a rate is missing. */
  value: DecimalString | null;
}

export interface PreviewInput {
  parsedImport: ParsedImport;
  portfolio: Portfolio;
  fxRates: FxRates | null;
  answers: Answers;
  /** The rows that the user has edited, by line. */
  corrections: Readonly<Record<number, HoldingDraft>>;
}

/** Keeps the holding's spelling and type, and its unit when that is pounds or pence. */
function alignWithHolding(draft: HoldingDraft, holding: Holding): HoldingDraft {
  const { ticker, exchange, assetType, currency } = holding;
  const unitPrice = draft.unitPrice
    ? convertAmount(draft.unitPrice, draft.currency, currency, null)
    : holding.unitPrice;
  const price = unitPrice === null ? {} : { unitPrice, currency };
  return { ...draft, ticker, exchange, assetType, ...price };
}

function findProblem(draft: HoldingDraft, duplicateLine: number | undefined): string | null {
  if (duplicateLine !== undefined) return `Same holding as line ${duplicateLine}`;
  if (draft.unitPrice === '') return 'Price missing';
  return draftSchema.safeParse(draft).success ? null : 'Needs a correction';
}

/** Completes each position, and pairs it with the holding that it updates. */
export function createPreview(input: PreviewInput): { rows: PreviewRow[]; questions: Question[] } {
  const { parsedImport, portfolio, fxRates, answers, corrections } = input;
  const { holdings, baseCurrency } = portfolio;
  const accountCurrency = parsedImport.currencyHint ?? baseCurrency;
  const positions = completeFromHoldings(parsedImport.positions, holdings);
  const holdingsByKey = new Map(holdings.map((holding) => [getListingKey(holding), holding]));
  const linesByKey = new Map<string, number>();

  const rows = positions.map((position): PreviewRow => {
    const { line, assetType, quantity, unitPrice } = position;
    const { exchange, currency } = resolveMarket(position, answers, accountCurrency);
    const fileDraft: HoldingDraft = {
      ticker: padTicker(position.ticker, exchange),
      exchange,
      assetType: exchange === 'Crypto' ? 'crypto' : assetType,
      quantity,
      unitPrice: unitPrice ?? '',
      currency,
    };
    const correction = corrections[line];
    const key = getListingKey(correction ?? fileDraft);
    const existing = holdingsByKey.get(key);
    const draft = correction ?? (existing ? alignWithHolding(fileDraft, existing) : fileDraft);
    const problem = findProblem(draft, linesByKey.get(key));
    if (!problem) linesByKey.set(key, line);
    const value = problem ? null : calculateBaseValue(draft, baseCurrency, fxRates);
    const isPriceKept = !!existing && !correction && unitPrice === null;
    return { line, draft, existing, isPriceKept, problem, value };
  });

  const uncorrectedPositions = positions.filter(({ line }) => !corrections[line]);
  return { rows, questions: listQuestions(uncorrectedPositions, answers, accountCurrency) };
}

/** Returns the holding to write. An existing holding keeps its id and its note. */
export function createHolding(row: PreviewRow, createId: () => string, now: Date): Holding {
  const { draft, existing, isPriceKept } = row;
  return {
    ...draft,
    id: existing?.id ?? createId(),
    note: existing?.note ?? null,
    priceUpdatedAt: existing && isPriceKept ? existing.priceUpdatedAt : now.toISOString(),
  };
}
