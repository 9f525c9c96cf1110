import { screen, waitFor } from 'expo-router/testing-library';
import { buildHolding, buildPortfolio } from '../builders';
import { pressButton, pressControl } from '../support/interactions';
import { enterScenario, renderScenarioApp } from '../support/renderScenarioApp';

it('acceptance 5: the Rate spike preset projects both holdings with their reasoning', async () => {
  const holdings = [buildHolding({ ticker: 'BHP' }), buildHolding({ ticker: 'CBA' })];
  await renderScenarioApp({ portfolios: [buildPortfolio({ holdings })] });

  await pressControl('radio', 'Rate spike');
  await pressButton('Analyse');
  await pressButton(/ASX · BHP Group/);
  await pressButton(/ASX · Commonwealth Bank/);

  expect(screen.getAllByLabelText(/^(up|down|flat) .*%$/)).toHaveLength(2);
  expect(screen.getAllByText(/^(100|\d\d?) confidence$/)).toHaveLength(2);
  expect(screen.getAllByText('Why')).toHaveLength(2);
  expect(screen.getAllByText('Evidence')).toHaveLength(2);
  expect(screen.getAllByText('Thesis breaks if')).toHaveLength(2);
});

it('acceptance 6: an unknown ticker is repaired once, then fails with Retry and no charge', async () => {
  const app = await renderScenarioApp();

  await enterScenario('Rates rise sharply. [dev:invalid]');
  await pressButton('Analyse');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(screen.getByText('No analysis was used.')).toBeOnTheScreen();
  expect(await app.readRuns()).toMatchObject([{ errorCode: 'invalid_output', repairCount: 1 }]);
  expect(await app.readUsedCount()).toBe(0);
});

it('acceptance 7: after three runs on the free plan, Analyse is blocked and the paywall is offered', async () => {
  await renderScenarioApp({ account: { analysesUsed: 3 } });

  expect(await screen.findByRole('button', { name: 'Analyse' })).toBeDisabled();
  await pressButton('Upgrade to Pro');

  await waitFor(() => expect(screen).toHavePathnameWithParams('/paywall?reason=quota_exceeded'));
});
