import { buildSucceededRun, buildUnfinishedRun } from '../builders';
import { seedRun, seedSavedResults } from '../seed';
import { openApp } from '../support/browser';
import { getAppFirestore, seedUser } from '../support/emulators';
import { buildTitledResult, seedUserWithLink } from '../support/savedResultFixtures';
import { pressButton } from './actions';
import { captureState, failCallable, stallCallable } from './capture';
import { buildExtremeResult, seedAnalysedUser } from './sampleResults';

async function seedSavedUser(holdingCount?: number) {
  const seeded = await seedAnalysedUser(
    ['geopoliticalEscalation', 'rateCut', 'recession', 'rateSpike'],
    holdingCount,
  );
  await seeded.saveResults();
  return seeded;
}

it.each([
  ['scenarios', 'listRuns', 'Ask your first “what if”'],
  ['saved', 'sync', 'No saved results yet'],
  ['links', 'listShares', 'Nothing is shared'],
] as const)('%s without rows', async (name, callableName, emptyTitle) => {
  const page = await openApp({
    user: await seedUser(),
    path: `/${name}`,
    preparePage: (page) => stallCallable(page, callableName),
  });
  await page.getByRole('progressbar').last().waitFor();
  await captureState(page, `${name}-loading`);

  await failCallable(page, callableName, 'internal');
  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).last().waitFor();
  await captureState(page, `${name}-error`);

  await page.context().setOffline(true);
  await captureState(page, `${name}-offline-uncached`);

  await page.unroute(`**/${callableName}`);
  await page.context().setOffline(false);
  await page.getByText(emptyTitle).waitFor();
  await captureState(page, `${name}-empty`);
});

it('Scenarios', async () => {
  const { user } = await seedAnalysedUser(['rateCut', 'recession', 'rateSpike']);
  const createdAt = new Date().toISOString();
  const runs = [
    buildSucceededRun(buildExtremeResult()),
    buildUnfinishedRun({ createdAt, presetKey: 'cryptoCrash' }),
    buildUnfinishedRun({ status: 'failed', errorCode: 'timeout', presetKey: 'inflationSurge' }),
    buildUnfinishedRun({ status: 'cancelled', presetKey: null }),
  ];
  await Promise.all(runs.map((run) => seedRun(getAppFirestore(), user.id, run)));
  const page = await openApp({ user, path: '/scenarios' });
  await page.getByText('Recession').waitFor();
  await captureState(page, 'scenarios');

  await page.context().setOffline(true);
  await captureState(page, 'scenarios-offline');
});

it('Saved and Compare', async () => {
  const { user } = await seedSavedUser();
  const page = await openApp({ user, path: '/saved' });
  await page.getByText('Recession').waitFor();
  await captureState(page, 'saved');

  await pressButton(page, 'Select results to compare');
  await page.getByRole('checkbox', { name: /^Rate spike/ }).click();
  await page.getByRole('checkbox', { name: /^Recession/ }).click();
  await pressButton(page, 'Compare 2 results');
  await captureState(page, 'compare-2');

  await page.goBack();
  await page.getByRole('checkbox', { name: /^Rate cut/ }).click();
  await captureState(page, 'saved-selecting');
  await pressButton(page, 'Compare 3 results');
  await captureState(page, 'compare');

  await pressButton(page, /^NVDA on NASDAQ, Recession/);
  await captureState(page, 'compare-reasoning');
});

it('Compare with 4 results of 50 holdings', async () => {
  const { user, runIds } = await seedSavedUser(50);
  const page = await openApp({ user, path: `/compare?runIds=${runIds.join()}` });
  await page.getByText('Overall').waitFor();
  await captureState(page, 'compare-4');
  await captureState(page, 'compare-4-scrolled', page.getByText('WOW', { exact: true }));
});

it('Saved and Compare with the longest values', async () => {
  const user = await seedUser({ plan: 'pro' });
  const results = [
    buildExtremeResult(),
    buildTitledResult('Rate cut', { BHP: '5', SOL: '0' }, 'USD'),
    { ...buildTitledResult('Recession'), createdAt: '2025-12-28T09:00:00.000Z' },
    buildTitledResult('Hyperinflation', { BHP: '220' }),
  ];
  await seedSavedResults(getAppFirestore(), user.id, results);
  const runIds = results.map(({ runId }) => runId).join();
  const comparePage = await openApp({ user, path: `/compare?runIds=${runIds}` });
  await comparePage.getByText('Overall').waitFor();
  await captureState(comparePage, 'compare-extreme');

  const page = await openApp({ user, path: '/saved' });
  await pressButton(page, /^Actions for Worldwide/);
  await captureState(page, 'saved-menu');
  await pressButton(page, 'Rename');
  await captureState(page, 'saved-rename-dialog');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Actions for Worldwide/);
  await pressButton(page, 'Delete');
  await captureState(page, 'saved-delete-dialog');
  await pressButton(page, 'Cancel');

  await page.context().setOffline(true);
  await captureState(page, 'saved-offline');
});

it('Compare without results', async () => {
  const page = await openApp({
    user: await seedUser(),
    path: '/compare?runIds=first,second',
    preparePage: (page) => stallCallable(page, 'getRun'),
  });
  await page.getByRole('progressbar', { name: 'Loading the results' }).waitFor();
  await captureState(page, 'compare-loading');

  await failCallable(page, 'getRun', 'internal');
  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureState(page, 'compare-error');

  await failCallable(page, 'getRun', 'not_found');
  await pressButton(page, 'Try again');
  await page.getByText('Nothing to compare').waitFor();
  await captureState(page, 'compare-empty');
});

it('Links', async () => {
  const { user, runIds, shareResult } = await seedAnalysedUser(['recession', 'rateSpike']);
  const extremeRun = await seedRun(
    getAppFirestore(),
    user.id,
    buildSucceededRun(buildExtremeResult()),
  );
  for (const runId of [extremeRun.id, ...runIds]) await shareResult(runId);
  const page = await openApp({ user, path: '/links' });
  await page.getByText('Recession').waitFor();
  await captureState(page, 'links');

  await pressButton(page, 'Actions for Rate spike');
  await captureState(page, 'links-menu');
  await pressButton(page, 'Stop sharing');
  await captureState(page, 'links-revoke-dialog');
});

it.each([6, 50])('Shared view with %i holdings', async (holdingCount) => {
  const { runIds, shareResult } = await seedAnalysedUser(['rateSpike'], holdingCount);
  const page = await openApp({ path: `/s/${await shareResult(runIds[0]!)}` });
  await page.getByRole('button', { name: /^NVDA/ }).click();
  await captureState(page, `shared-${holdingCount}`, page.getByText('Shared result'));
  await captureState(
    page,
    `shared-${holdingCount}-reasoning`,
    page.getByRole('heading', { name: 'Holdings' }),
  );
});

it('Shared view with the longest values', async () => {
  const { token } = await seedUserWithLink(buildExtremeResult());
  const page = await openApp({ path: `/s/${token}` });
  await page.getByText('What the AI assumed').waitFor();
  await captureState(page, 'shared-extreme');
});

it('Shared view without a result', async () => {
  const page = await openApp({
    path: '/s/unknown',
    preparePage: (page) => stallCallable(page, 'getShared'),
  });
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'shared-loading');

  const failures = [
    ['error', 'internal', 'Couldn’t load this result'],
    ['revoked', 'share_revoked', 'This result is no longer shared.'],
    ['not-found', 'not_found', 'We couldn’t find this result'],
  ] as const;
  for (const [name, errorCode, text] of failures) {
    await failCallable(page, 'getShared', errorCode);
    await page.reload();
    await page.getByText(text).waitFor();
    await captureState(page, `shared-${name}`);
  }
});
