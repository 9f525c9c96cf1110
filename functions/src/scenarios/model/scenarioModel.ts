import type { AssetType } from '@/domain/portfolio/holding';
import type { Interpretation } from './outputSchemas';

/** Everything that the model learns about a holding. */
export interface ModelHolding {
  ticker: string;
  exchange: string;
  assetType: AssetType;
  currency: string;
  weightPct: number;
}

/** The input of stage 1. It has no quantity, price, amount, note, name or email address. */
export interface ScenarioInput {
  /** The UTC date, as YYYY-MM-DD. */
  date: string;
  baseCurrency: string;
  /** Each rate is the price of one unit of `currency` in the base currency. */
  exchangeRates: { currency: string; currentRate: number }[];
  scenario: string;
  holdings: ModelHolding[];
}

/** The input of stage 2: `holdings` is one batch, and `interpretation` is stage 1's output. */
export interface BatchInput extends ScenarioInput {
  interpretation: Interpretation;
}

export interface ModelResponse {
  /** Unvalidated text, expected to be one JSON object. */
  text: string;
  /** True when the output token limit ended the text. */
  isTruncated: boolean;
  /** Null when the model does not report it. */
  usage: { inputTokenCount: number; outputTokenCount: number } | null;
}

export interface ModelRequestOptions {
  /** Aborts on cancellation, at the deadline, and when another request fails the run. */
  signal: AbortSignal;
  /** The deadline, in milliseconds since the Unix epoch. */
  deadlineMs: number;
  /** Set when the request repeats one whose response was invalid. */
  repair: { response: ModelResponse; violations: string[] } | null;
}

/** Both methods reject with an `AppError` of `refused` or `model_unavailable`, or on abort. */
export interface ScenarioModel {
  modelId: string;
  interpretScenario(input: ScenarioInput, options: ModelRequestOptions): Promise<ModelResponse>;
  projectHoldings(input: BatchInput, options: ModelRequestOptions): Promise<ModelResponse>;
}
