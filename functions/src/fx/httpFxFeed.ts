import { z } from 'zod';
import { currencyCodeSchema } from '@/domain/currency';
import { Decimal } from '@/domain/decimal';
import type { FxRates } from '@/domain/fx';
import { requireVariable } from '../environment';
import type { FxFeed } from './fxFeed';

interface FxFeedSettings {
  url: string;
  attribution: FxRates['attribution'];
  timeoutMs: number;
}

const usdBaseSchema = z.literal('USD');
const rateTableSchema = z.record(z.string(), z.unknown());

/** The response layouts of USD-based feeds, each converted to [currency, rate] pairs. */
const responseSchema = z.union([
  z
    .object({ base: usdBaseSchema, rates: rateTableSchema })
    .or(z.object({ base_code: usdBaseSchema, rates: rateTableSchema }))
    .transform(({ rates }) => Object.entries(rates)),
  z
    .array(z.object({ base: usdBaseSchema, quote: z.string(), rate: z.unknown() }))
    .transform((rows) => rows.map(({ quote, rate }) => [quote, rate])),
]);

const ratePairSchema = z.tuple([currencyCodeSchema, z.number().positive()]);

function parseRates(body: unknown): FxRates['rates'] {
  const rates: FxRates['rates'] = {};
  for (const pair of responseSchema.parse(body)) {
    const validPair = ratePairSchema.safeParse(pair).data;
    if (validPair) rates[validPair[0]] = Decimal(validPair[1]).toFixed();
  }
  if (Object.keys(rates).every((currency) => currency === 'USD')) {
    throw new Error('The FX feed response has no valid rate');
  }
  return { ...rates, USD: '1' };
}

export function readFxFeedSettings(): FxFeedSettings {
  const text = process.env.FX_ATTRIBUTION_TEXT;
  return {
    url: requireVariable('FX_FEED_URL'),
    attribution: text ? { text, url: requireVariable('FX_ATTRIBUTION_URL') } : null,
    timeoutMs: 5_000,
  };
}

export function createHttpFxFeed({ url, attribution, timeoutMs }: FxFeedSettings): FxFeed {
  return {
    async fetchRates(): Promise<Pick<FxRates, 'rates' | 'attribution'>> {
      const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
      if (!response.ok) throw new Error(`The FX feed responded with status ${response.status}`);
      return { rates: parseRates(await response.json()), attribution };
    },
  };
}
