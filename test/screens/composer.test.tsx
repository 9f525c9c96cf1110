import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { PRESETS } from '@/domain/scenario/scenario';
import { buildHolding, buildPortfolio } from '../builders';
import { pressButton, pressControl } from '../support/interactions';
import { enterScenario, renderScenarioApp } from '../support/renderScenarioApp';

const TYPED_TEXT = 'Iron ore falls by a third.';

it('fills the text from a preset', async () => {
  await renderScenarioApp();
  await pressControl('radio', 'Recession');
  expect(screen.getByLabelText('Scenario')).toHaveDisplayValue(PRESETS.recession.prompt);
  expect(screen.getByRole('radio', { name: 'Recession' })).toBeChecked();
});

it('restores typed text that a preset replaced', async () => {
  await renderScenarioApp();
  await enterScenario(TYPED_TEXT);
  await pressControl('radio', 'Recession');
  await pressButton('Undo');
  expect(screen.getByLabelText('Scenario')).toHaveDisplayValue(TYPED_TEXT);
});

it.each([
  [9, 'Describe the event in at least 10 characters.'],
  [501, 'Use at most 500 characters.'],
])('refuses %d characters', async (characterCount, expectedMessage) => {
  await renderScenarioApp();
  await enterScenario('x'.repeat(characterCount));
  await pressButton('Analyse');
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('shows the remaining quota', async () => {
  await renderScenarioApp({ account: { analysesUsed: 1 } });
  expect(await screen.findByText(/^2 of 3 analyses left · resets /)).toBeOnTheScreen();
});

it('gives a Pro user with no quota only the reset date', async () => {
  await renderScenarioApp({ account: { plan: 'pro', analysesUsed: 100 } });
  expect(await screen.findByText(/^No analyses left · resets /)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upgrade to Pro' })).toBeNull();
});

it('keeps the text after the paywall closes', async () => {
  await renderScenarioApp({ account: { analysesUsed: 3 } });
  await enterScenario(TYPED_TEXT);
  await pressButton('Upgrade to Pro');
  await screen.findByRole('heading', { name: 'Squall Pro' });
  await act(async () => router.back());
  expect(screen.getByLabelText('Scenario')).toHaveDisplayValue(TYPED_TEXT);
});

it.each([
  ['Add a holding before you run a scenario.', []],
  [/An exchange rate is missing/, [buildHolding({ currency: 'XTS' })]],
])('blocks Analyse with the reason %s', async (expectedReason, holdings) => {
  await renderScenarioApp({ portfolios: [buildPortfolio({ holdings })] });
  expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Analyse' })).toBeDisabled();
});

it('shows the offline toast instead of running', async () => {
  const app = await renderScenarioApp();
  await pressControl('radio', 'Recession');
  await app.setOnline(false);
  await pressButton('Analyse');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen).toHavePathname('/scenario/new');
});

it('offers to create a portfolio when there is none', async () => {
  await renderScenarioApp({ portfolios: [] });
  await pressButton('Create a portfolio');
  expect(screen).toHavePathname('/portfolio/new');
});
