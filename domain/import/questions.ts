import { getMajorCurrency } from '../currency';
import { getHomeExchange, getQuoteCurrency } from './exchanges';
import type { Position } from './positions';

export interface Market {
  exchange: string;
  currency: string;
}

/** What the user has chosen, by question key. */
export type Answers = Readonly<Record<string, Partial<Market>>>;

/** Asks once for all positions that lack the same facts. */
export interface Question {
  key: string;
  tickers: string[];
  isExchangeMissing: boolean;
  isCurrencyMissing: boolean;
  /** The user's answer, or the proposal. */
  market: Market;
}

function getQuestionKey({ exchange, currency }: Position): string {
  return `${exchange ?? ''}|${currency ?? ''}`;
}

/** Completes a position's exchange and currency: from the file, the answer, then a proposal. */
export function resolveMarket(
  position: Position,
  answers: Answers,
  accountCurrency: string,
): Market {
  const answer = answers[getQuestionKey(position)];
  const exchange =
    position.exchange ??
    answer?.exchange ??
    getHomeExchange(position.currency ?? answer?.currency ?? accountCurrency);
  const proposedCurrency = position.isPriceDerived
    ? getMajorCurrency(accountCurrency)
    : (getQuoteCurrency(exchange) ?? accountCurrency);
  return { exchange, currency: position.currency ?? answer?.currency ?? proposedCurrency };
}

export function listQuestions(
  positions: readonly Position[],
  answers: Answers,
  accountCurrency: string,
): Question[] {
  const questionsByKey = new Map<string, Question>();
  for (const position of positions) {
    if (position.exchange !== null && position.currency !== null) continue;
    const key = getQuestionKey(position);
    const question: Question = questionsByKey.get(key) ?? {
      key,
      tickers: [],
      isExchangeMissing: position.exchange === null,
      isCurrencyMissing: position.currency === null,
      market: resolveMarket(position, answers, accountCurrency),
    };
    question.tickers.push(position.ticker);
    questionsByKey.set(key, question);
  }
  return [...questionsByKey.values()];
}
