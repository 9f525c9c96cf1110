import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { PRESETS } from '@/domain/scenario/scenario';
import {
  buildHolding,
  buildPortfolio,
  buildResult,
  buildSucceededRun,
  buildUnfinishedRun,
} from '../builders';
import { pressButton, pressControl } from '../support/interactions';
import { enterScenario, renderScenarioApp } from '../support/renderScenarioApp';

const TYPED_TEXT = 'Iron ore falls by a third.';
const SLOW_TEXT = 'Rates rise. [dev:slow]';
const RESULT_HEADING = 'What the AI assumed';

type AppOptions = Parameters<typeof renderScenarioApp>[0];

async function analyseScenario(text: string, options: AppOptions = {}) {
  const app = await renderScenarioApp({ path: '/scenarios', ...options });
  await pressButton('New scenario');
  await enterScenario(text);
  await pressButton('Analyse');
  return app;
}

/** The server finishes the run, and the device receives the result on `releaseResponses`. */
async function finishRunWithDelayedResponse(options: AppOptions = {}) {
  const app = await analyseScenario(TYPED_TEXT, {
    delayedCallables: ['runScenario', 'getRun'],
    ...options,
  });
  await waitFor(async () => expect(await app.readUsedCount()).toBe(1));
  return app;
}

async function cancelSlowRun() {
  const app = await analyseScenario(SLOW_TEXT);
  await waitFor(async () => expect(await app.readRuns()).toHaveLength(1));
  await pressButton('Cancel');
  return app;
}

describe('Running', () => {
  it('returns from the result to the history, which lists the run', async () => {
    await analyseScenario(PRESETS.rateSpike.prompt);
    await screen.findByText(RESULT_HEADING);
    await act(async () => router.back());
    expect(await screen.findByRole('button', { name: /^Rate spike, .*%/ })).toBeOnTheScreen();
  });

  it('returns to the text after Cancel', async () => {
    await cancelSlowRun();
    expect(await screen.findByLabelText('Scenario')).toHaveDisplayValue(SLOW_TEXT);
  });

  it('cancels the run on the server without a charge', async () => {
    const app = await cancelSlowRun();
    await waitFor(async () =>
      expect(await app.readRuns()).toMatchObject([{ status: 'cancelled' }]),
    );
    expect(await app.readUsedCount()).toBe(0);
  });

  it('shows a result that finished before the cancellation arrived', async () => {
    await finishRunWithDelayedResponse();
    await pressButton('Cancel');
    expect(await screen.findByText(/finished before it could be cancelled/)).toBeOnTheScreen();
    expect(await screen.findByText(RESULT_HEADING)).toBeOnTheScreen();
  });

  it('says that an undelivered cancellation may still be charged', async () => {
    await finishRunWithDelayedResponse({ unreachableCallables: ['cancelRun'] });
    await pressButton('Cancel');
    expect(await screen.findByText(/If it finishes first, it uses one/)).toBeOnTheScreen();
  });

  it('returns to the text from a refusal', async () => {
    await analyseScenario('Nonsense. [dev:refusing]');
    await screen.findByText('Scenario declined');
    await pressButton('Edit scenario');
    expect(await screen.findByLabelText('Scenario')).toHaveDisplayValue('Nonsense. [dev:refusing]');
  });

  it('reaches the result through Retry of a failed run', async () => {
    const portfolio = buildPortfolio();
    await renderScenarioApp({
      path: '/scenarios',
      portfolios: [portfolio],
      runs: [buildUnfinishedRun({ portfolioId: portfolio.id, status: 'failed' })],
    });
    await pressButton(/^Rate spike, Failed/);
    await pressButton('Retry');
    expect(await screen.findByText(RESULT_HEADING)).toBeOnTheScreen();
  });

  it('reports a lost connection as an unknown outcome', async () => {
    await analyseScenario(TYPED_TEXT, { unreachableCallables: ['runScenario', 'getRun'] });
    expect(await screen.findByText('Connection lost')).toBeOnTheScreen();
    expect(screen.getByText(/uses one analysis only if it finishes/)).toBeOnTheScreen();
  });

  it('announces a run that finishes after the user has gone back', async () => {
    const app = await finishRunWithDelayedResponse();
    await act(async () => router.back());
    app.releaseResponses();
    await pressButton('Open');
    expect(await screen.findByText(RESULT_HEADING)).toBeOnTheScreen();
  });

  it('announces a run that finished while the app was closed', async () => {
    const app = await finishRunWithDelayedResponse();
    await app.restart();
    app.releaseResponses();
    expect(await screen.findByText(/ is ready$/)).toBeOnTheScreen();
  });
});

describe('Scenarios', () => {
  it('invites a first run', async () => {
    await renderScenarioApp({ path: '/scenarios' });
    expect(await screen.findByRole('button', { name: 'Run a scenario' })).toBeOnTheScreen();
  });

  it('offers to load again after a failure', async () => {
    await renderScenarioApp({ path: '/scenarios', unreachableCallables: ['listRuns'] });
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('lists the cached runs after an offline restart', async () => {
    const app = await renderScenarioApp({ path: '/scenarios', runs: [buildSucceededRun()] });
    await screen.findByText('Rate spike');
    await app.setOnline(false);
    await app.restart('/scenarios');
    expect(await screen.findByText('Rate spike')).toBeOnTheScreen();
  });

  it.each([
    ['timeout', 'The analysis took longer than 90 seconds.'],
    ['model_unavailable', 'The AI is unavailable right now. Try again in a few minutes.'],
  ] as const)('opens the reason of a run that failed with %s', async (errorCode, expectedText) => {
    const runs = [buildUnfinishedRun({ status: 'failed', errorCode })];
    await renderScenarioApp({ path: '/scenarios', runs });
    await pressButton(/^Rate spike, Failed/);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('carries percent signs and ampersands into Run again', async () => {
    const prompt = 'The S&P 500 falls 20%, then 5%20 days later #2 + more?';
    const runs = [buildSucceededRun(buildResult({ prompt }))];
    await renderScenarioApp({ path: '/scenarios', runs });
    await pressButton('Run again: Rate spike');
    expect(await screen.findByLabelText('Scenario')).toHaveDisplayValue(prompt);
  });

  it('runs a scenario again on another portfolio', async () => {
    const portfolio = buildPortfolio();
    const otherPortfolio = buildPortfolio({
      name: 'Banks',
      holdings: [buildHolding({ ticker: 'CBA' })],
    });
    await renderScenarioApp({
      path: '/scenarios',
      portfolios: [portfolio, otherPortfolio],
      runs: [buildSucceededRun(buildResult({ portfolio }))],
    });
    await pressButton('Run again: Rate spike');
    await pressButton(/^Portfolio, Long term/);
    await pressControl('radio', 'Banks');
    await screen.findByRole('button', { name: /^Portfolio, Banks/ });
    await pressButton('Analyse');

    expect(
      await screen.findByRole('button', { name: /ASX · Commonwealth Bank/ }),
    ).toBeOnTheScreen();
  });
});
