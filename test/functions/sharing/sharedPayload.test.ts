import { buildFxRates, buildResult, buildSucceededRun } from '@/test/builders';
import { seedRun } from '@/test/seed';
import { createTestServer } from '../harness';

function listLeafPaths(value: unknown, path: string): string[] {
  if (Array.isArray(value)) return value.flatMap((item) => listLeafPaths(item, `${path}[]`));
  if (typeof value !== 'object' || value === null) return [path];
  return Object.entries(value).flatMap(([key, item]) => listLeafPaths(item, `${path}.${key}`));
}

it('sends a recipient exactly the allowlisted keys, at every depth', async () => {
  const server = createTestServer();
  const user = await server.seedUser();
  const attribution = { text: 'Rates by Example', url: 'https://example.com' };
  const result = buildResult({ fxSnapshot: buildFxRates({ attribution }) });
  await seedRun(server.firestore, user.id, buildSucceededRun(result));
  const { link } = await server.call(user.id, 'createShare', { runId: result.runId });

  const { sharedResult, ...otherOutput } = await server.call(null, 'getShared', link);

  expect(otherOutput).toEqual({});
  expect([...new Set(listLeafPaths(sharedResult, ''))].sort()).toEqual([
    '.assumptions.episodeIds[]',
    '.assumptions.exchangeRates[].currency',
    '.assumptions.exchangeRates[].currentRate',
    '.assumptions.exchangeRates[].projectedRate',
    '.assumptions.horizonDays',
    '.assumptions.marketMoves[].change',
    '.assumptions.marketMoves[].label',
    '.assumptions.marketMoves[].unit',
    '.assumptions.title',
    '.baseCurrency',
    '.createdAt',
    '.fxSource.attribution.text',
    '.fxSource.attribution.url',
    '.fxSource.fetchedAt',
    '.holdings[].assetName',
    '.holdings[].benchmarkId',
    '.holdings[].confidence',
    '.holdings[].currencyChangePct',
    '.holdings[].direction',
    '.holdings[].evidence[]',
    '.holdings[].exchange',
    '.holdings[].exposureCurrency',
    '.holdings[].pctChange',
    '.holdings[].priceChangePct',
    '.holdings[].thesisBreaks[]',
    '.holdings[].ticker',
    '.holdings[].weightPct',
    '.holdings[].why',
    '.modelId',
    '.overallPct',
    '.prompt',
    '.riskFactors[]',
  ]);
});
