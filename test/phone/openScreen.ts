import { router, type Href } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import type { CallableName } from '@/domain/api/contracts';
import type { Plan } from '@/domain/account/account';
import { buildPortfolio } from '../builders';
import { seedPortfolio, seedSavedResults } from '../seed';
import { getAppFirestore, seedUser } from '../support/emulators';
import { renderApp } from '../support/renderApp';
import { buildTitledResult } from '../support/savedResultFixtures';

export const portfolio = buildPortfolio();
export const results = [buildTitledResult('Recession'), buildTitledResult('Rate spike')];
export const portfolioPath = `/portfolio/${portfolio.id}`;
export const resultPath = `/result/${results[0].runId}`;

/** Every screen that asks before it discards typed text, with one of its fields. */
export const FORMS = [
  { name: 'New portfolio', path: '/portfolio/new', label: 'Name' },
  { name: 'Edit portfolio', path: `${portfolioPath}/settings`, label: 'Name' },
  { name: 'Holding editor', path: `${portfolioPath}/holding`, label: 'Ticker' },
  { name: 'Update prices', path: `${portfolioPath}/prices`, label: 'Price of BHP on ASX in AUD' },
  { name: 'Import', path: `${portfolioPath}/import`, label: 'Or paste rows' },
  { name: 'Composer', path: '/scenario/new', label: 'Scenario' },
];

/** Launches the app on the Portfolios tab, for a user who has `portfolio` and `results`. */
export async function openPortfoliosTab(plan: Plan = 'pro') {
  const user = await seedUser({ plan });
  await seedPortfolio(getAppFirestore(), user.id, portfolio);
  await seedSavedResults(getAppFirestore(), user.id, results);
  const calledNames: CallableName[] = [];
  const app = await renderApp({
    user,
    services: ({ api }) => ({
      sharing: { shareLink: jest.fn(), sharePdf: jest.fn() },
      api: {
        call(name, input) {
          calledNames.push(name);
          return api.call(name, input);
        },
      },
    }),
  });
  await screen.findByText(portfolio.name);
  return {
    ...app,
    countCalls: (name: CallableName) => calledNames.filter((called) => called === name).length,
  };
}

export async function navigateTo(path: string) {
  await act(async () => router.navigate(path as Href));
}

/** Stacks the screen at `path` above the portfolio's screen and the Portfolios tab. */
export async function openScreen(path: string, plan?: Plan) {
  const app = await openPortfoliosTab(plan);
  await navigateTo(portfolioPath);
  await navigateTo(path);
  return app;
}
