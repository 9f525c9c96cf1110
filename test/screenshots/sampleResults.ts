import type { Holding } from '@/domain/portfolio/holding';
import type { Projection, ScenarioResult } from '@/domain/result/result';
import type { PresetKey } from '@/domain/scenario/scenario';
import {
  buildAssumptions,
  buildHolding,
  buildPortfolio,
  buildProjection,
  buildResult,
} from '../builders';
import {
  buildSampleHoldings,
  createAppServer,
  runPreset,
  seedSamplePortfolio,
} from '../sampleData';
import { seedUser } from '../support/emulators';

export const LONG_PORTFOLIO_NAME = 'Self-managed super fund, growth accounts';
const LONG_TITLE = 'Worldwide semiconductor supply shortages';
const LONG_PROMPT =
  'An earthquake halts chip production in Taiwan for half a year, carmakers stop their lines, and governments ration supplies. '.repeat(
    4,
  );

/** Has a 12-character ticker, a value in the billions and one ticker on two exchanges. */
export function buildExtremeHoldings(): Holding[] {
  return [
    buildHolding({
      ticker: 'WWWWWW.MM-12',
      exchange: 'Borsa Italiana',
      quantity: '987654321',
      unitPrice: '45.67',
    }),
    buildHolding({ ticker: 'SOL', quantity: '200000000', unitPrice: '38' }),
    buildHolding({
      ticker: 'SOL',
      exchange: 'Crypto',
      assetType: 'crypto',
      quantity: '9000000',
      unitPrice: '210',
      currency: 'USD',
    }),
  ];
}

/** Has the longest names and text, the largest amounts and the widest percentages. */
export function buildExtremeResult(): ScenarioResult {
  return buildResult({
    portfolio: buildPortfolio({ name: LONG_PORTFOLIO_NAME, holdings: buildExtremeHoldings() }),
    prompt: LONG_PROMPT.trim(),
    presetKey: null,
    assumptions: buildAssumptions({ title: LONG_TITLE, horizonDays: 540 }),
    projections: [
      buildProjection({
        ticker: 'WWWWWW.MM-12',
        exchange: 'Borsa Italiana',
        assetName: 'Worldwide Wafer Manufacturing Holdings Preferred',
        pctChange: '-100',
        confidence: 100,
      }),
      buildProjection({ ticker: 'SOL', assetName: 'Soul Pattinson', pctChange: '500' }),
      buildProjection({
        ticker: 'SOL',
        exchange: 'Crypto',
        assetName: 'Solana',
        benchmarkId: 'bitcoin',
        exposureCurrency: 'USD',
        pctChange: '-64.5',
      }),
    ],
  });
}

/** Builds a result of the six sample holdings, each with the fields that `getOverrides` returns. */
export function buildSampleResult(
  getOverrides: (index: number) => Partial<Projection>,
  overrides: Partial<ScenarioResult> = {},
): ScenarioResult {
  const holdings = buildSampleHoldings();
  return buildResult({
    portfolio: buildPortfolio({ holdings }),
    projections: holdings.map(({ ticker, exchange }, index) =>
      buildProjection({ ticker, exchange, assetName: ticker, ...getOverrides(index) }),
    ),
    ...overrides,
  });
}

/** Creates a Pro user who has analysed each preset through the real pipeline. */
export async function seedAnalysedUser(presetKeys: PresetKey[], holdingCount?: number) {
  const server = createAppServer();
  const user = await seedUser({ plan: 'pro' });
  const holdings = buildSampleHoldings(holdingCount);
  const portfolio = await seedSamplePortfolio(user.id, { holdings });
  const runIds: string[] = [];
  for (const presetKey of presetKeys) runIds.push(await runPreset(user.id, portfolio, presetKey));

  async function saveResults() {
    for (const runId of runIds) {
      const { run } = await server.call(user.id, 'getRun', { runId });
      await server.call(user.id, 'saveResult', { runId, name: run.title ?? '' });
    }
  }

  async function shareResult(runId: string) {
    return (await server.call(user.id, 'createShare', { runId })).link.token;
  }

  return { user, runIds, saveResults, shareResult };
}
