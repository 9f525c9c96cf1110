import { randomUUID } from 'node:crypto';
import { createDevModel } from '@/dev/functions/model/devModel';
import { fakeFxFeed } from '@/dev/functions/fakeFxFeed';
import type { AssetType, Holding } from '@/domain/portfolio/holding';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { PRESETS, type PresetKey } from '@/domain/scenario/scenario';
import { buildHolding, buildPortfolio } from './builders';
import { createTestServer } from './functions/harness';
import { seedPortfolio } from './seed';
import { getAppFirestore } from './support/emulators';

type HoldingRow = [
  ticker: string,
  exchange: string,
  assetType: AssetType,
  quantity: string,
  unitPrice: string,
  currency: string,
];

const SAMPLE_ROWS: HoldingRow[] = [
  ['VAS', 'ASX', 'etf', '210', '104.62', 'AUD'],
  ['NVDA', 'NASDAQ', 'stock', '62', '182.4', 'USD'],
  ['BHP', 'ASX', 'stock', '320', '45.1', 'AUD'],
  ['CBA', 'ASX', 'stock', '70', '158.3', 'AUD'],
  ['BTC', 'Crypto', 'crypto', '0.065', '89640', 'USD'],
  ['TLT', 'NASDAQ', 'etf', '45', '88.2', 'USD'],
];

const EXTRA_TICKERS_BY_EXCHANGE = {
  ASX: 'CSL NAB WBC ANZ WES WOW MQG RIO FMG TLS WDS GMG XRO QAN',
  NASDAQ: 'AAPL MSFT AMZN GOOGL META TSLA AVGO AMD NFLX COST PEP ADBE INTC CSCO QCOM',
  NYSE: 'JPM V XOM JNJ WMT PG KO CVX LLY UNH HD BAC MCD DIS CAT',
};

function buildRowHolding([ticker, exchange, assetType, quantity, unitPrice, currency]: HoldingRow) {
  const priceUpdatedAt = new Date().toISOString();
  return buildHolding({
    ticker,
    exchange,
    assetType,
    quantity,
    unitPrice,
    currency,
    priceUpdatedAt,
  });
}

/** Builds up to 50 holdings with real tickers and invented quantities and prices. */
export function buildSampleHoldings(holdingCount = SAMPLE_ROWS.length): Holding[] {
  const extraRows = Object.entries(EXTRA_TICKERS_BY_EXCHANGE).flatMap(([exchange, tickers]) =>
    tickers.split(' ').map((ticker, index): HoldingRow => {
      const currency = exchange === 'ASX' ? 'AUD' : 'USD';
      return [ticker, exchange, 'stock', `${60 - 3 * index}`, `${40 + 9.5 * index}`, currency];
    }),
  );
  return [...SAMPLE_ROWS, ...extraRows].slice(0, holdingCount).map(buildRowHolding);
}

export function seedSamplePortfolio(
  userId: string,
  overrides: Parameters<typeof buildPortfolio>[0] = {},
) {
  const portfolio = buildPortfolio({ holdings: buildSampleHoldings(), ...overrides });
  return seedPortfolio(getAppFirestore(), userId, portfolio);
}

/** Runs the real callables in this process, on the app's database and with the dev model. */
export function createAppServer() {
  return createTestServer({
    firestore: getAppFirestore(),
    getCurrentTime: () => new Date(),
    fxFeed: fakeFxFeed,
    scenarioModel: createDevModel(async () => 'valid'),
  });
}

/** Analyses a preset through the real pipeline, and returns the run's id. */
export async function runPreset(userId: string, portfolio: Portfolio, presetKey: PresetKey) {
  const runId = randomUUID();
  const { prompt } = PRESETS[presetKey];
  const request = { runId, portfolioId: portfolio.id, prompt, presetKey };
  await createAppServer().call(userId, 'runScenario', request);
  return runId;
}
