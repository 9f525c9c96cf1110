import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';
import type { ScenarioResult } from '@/domain/result/result';
import { buildAssumptions, buildFxRates, buildSucceededRun } from '../builders';
import { seedRun } from '../seed';
import { openApp } from '../support/browser';
import { getAppFirestore, seedUser } from '../support/emulators';
import { captureState, failCallable, stallCallable } from './capture';
import { buildExtremeResult, buildSampleResult, seedAnalysedUser } from './sampleResults';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

async function openResult(result: ScenarioResult) {
  const user = await seedUser();
  await seedRun(getAppFirestore(), user.id, buildSucceededRun(result));
  const page = await openApp({ user, path: `/result/${result.runId}` });
  await getButton(page, 'Save').waitFor();
  return page;
}

async function openAnalysedResult(holdingCount?: number) {
  const { user, runIds } = await seedAnalysedUser(
    ['rateSpike', 'recession', 'rateCut'],
    holdingCount,
  );
  const page = await openApp({ user, path: `/result/${runIds[0]}` });
  await getButton(page, 'Save').waitFor();
  return page;
}

/** Captures All 17, its first episode and the mix, starting from a result. */
async function captureSubscreens(page: Page, suffix: string) {
  await getButton(page, /^All 17/).click();
  await captureState(page, `episodes${suffix}`);
  await page
    .getByRole('button', { name: /Covers/ })
    .first()
    .click();
  await captureState(page, `episode${suffix}`);
  await page.goBack();
  await page.goBack();
  await getButton(page, 'Try a different mix').click();
  await captureState(page, `mix${suffix}`);
}

it('typical result', async () => {
  const page = await openAnalysedResult();
  await captureState(page, 'result');

  await getButton(page, /^NVDA/).click();
  await captureState(page, 'result-reasoning', getHeading(page, 'Holdings'));
  await captureState(page, 'result-benchmark', getHeading(page, 'Thesis breaks if'));
  await captureState(page, 'result-history', getHeading(page, 'How this mix fared before'));
  await captureState(page, 'result-risks', getHeading(page, 'Risk factors'));

  await captureSubscreens(page, '');
  await page.getByRole('slider', { name: 'NVDA weight' }).click({ position: { x: 24, y: 22 } });
  await captureState(page, 'mix-changed');
});

it('actions of a result', async () => {
  const page = await openAnalysedResult();
  await getButton(page, /^Sort holdings/).click();
  await captureState(page, 'result-sort-sheet');
  await getButton(page, 'Close').click();

  await getButton(page, 'Share').click();
  await captureState(page, 'result-share-sheet');
  await getButton(page, 'Close').click();

  await getButton(page, 'Compare').click();
  await page.getByRole('checkbox', { name: /^Recession/ }).click();
  await captureState(page, 'result-compare-sheet');
  await getButton(page, 'Close').click();

  await getButton(page, 'More actions').click();
  await captureState(page, 'result-menu');
  await getButton(page, /^Report this result/).click();
  await getButton(page, 'Send report').click();
  await captureState(page, 'result-report-sheet');
  await getButton(page, 'Close').click();

  await getButton(page, 'Save').click();
  await captureState(page, 'result-save-dialog');
  await getButton(page, 'Save result').click();
  await getButton(page, 'Saved, rename').waitFor();
  await captureState(page, 'result-saved', page.getByText(/^“Central banks/).last());

  await page.context().setOffline(true);
  await getButton(page, 'Share').click();
  await captureState(page, 'result-offline');
});

it('1 holding', async () => {
  const page = await openAnalysedResult(1);
  await captureState(page, 'result-1');
  await getButton(page, 'Try a different mix').click();
  await captureState(page, 'mix-1');
});

it('50 holdings', async () => {
  const page = await openAnalysedResult(50);
  await captureState(page, 'result-50');
  await captureState(page, 'result-50-holdings', getHeading(page, 'Holdings'));
  await getButton(page, 'Show all 50 bars').click();
  await captureState(page, 'result-50-chart', page.getByRole('radiogroup', { name: 'Chart' }));
  await captureSubscreens(page, '-50');
});

it('longest values', async () => {
  const page = await openResult(buildExtremeResult());
  await captureState(page, 'result-extreme');
  await captureState(page, 'result-extreme-chart', page.getByRole('radiogroup', { name: 'Chart' }));
  await captureState(page, 'result-extreme-holdings', getHeading(page, 'Holdings'));

  await getButton(page, 'Compare').click();
  await page.getByText('Nothing to compare yet').waitFor();
  await captureState(page, 'result-compare-sheet-empty');
  await getButton(page, 'Close').click();
  await captureSubscreens(page, '-extreme');
});

it.each([
  ['gains', (index: number) => `${3 + 2.5 * index}`],
  ['losses', (index: number) => `${-3 - 2.5 * index}`],
  ['flat', () => '0'],
])('all %s', async (name, getPctChange) => {
  const page = await openResult(buildSampleResult((index) => ({ pctChange: getPctChange(index) })));
  await captureState(page, `result-all-${name}`);
});

it('unrecognised holdings, no similar episode and stale rates', async () => {
  const page = await openResult(
    buildSampleResult(
      (index) => (index < 3 ? { assetName: null, benchmarkId: null, confidence: 15 } : {}),
      {
        assumptions: buildAssumptions({ episodeIds: [] }),
        fxSnapshot: buildFxRates({ fetchedAt: '2027-01-06T09:00:00.000Z' }),
      },
    ),
  );
  await captureState(page, 'result-unrecognised');
  await getButton(page, /^VAS/).click();
  await captureState(page, 'result-unrecognised-reasoning', getHeading(page, 'Holdings'));
  await captureState(page, 'result-stale-rates', getHeading(page, 'Exchange rates'));
  await captureSubscreens(page, '-uncovered');
});

it('result that is not loaded', async () => {
  const path = `/result/${randomUUID()}`;
  const page = await openApp({
    user: await seedUser(),
    path,
    preparePage: (page) => failCallable(page, 'getRun', 'internal'),
  });
  await getButton(page, 'Try again').waitFor();
  await captureState(page, 'result-error');

  await page.context().setOffline(true);
  await captureState(page, 'result-offline-uncached');

  await failCallable(page, 'getRun', 'not_found');
  await page.context().setOffline(false);
  await page.getByText('Result not found').waitFor();
  await captureState(page, 'result-not-found');

  await stallCallable(page, 'getRun');
  await page.reload();
  await page.getByRole('progressbar', { name: 'Loading the result' }).waitFor();
  await captureState(page, 'result-loading');
});
