import type { Plan } from '@/domain/account/account';
import type { FxRates } from '@/domain/fx';
import { portfolioSchema, type Portfolio } from '@/domain/portfolio/portfolio';
import type { PortfolioEdit } from '@/domain/portfolio/portfolioEdit';
import { getUserCollection } from '@/functions/src/collections';
import { buildFxRates } from '../builders';
import { buildMutations } from '../editBuilders';
import { seedPortfolio } from '../seed';
import { getAppFirestore, seedUser } from './emulators';
import { interceptCallables } from './interceptCallables';
import { renderApp } from './renderApp';

interface PortfolioAppOptions {
  portfolios?: Portfolio[];
  path?: string;
  plan?: Plan;
  /** What `getFxRates` returns. The default is fresh, with 1 USD = 1.5 AUD. */
  fxRates?: FxRates | null;
  isOnline?: boolean;
}

export function getPastTimestamp(ageMs: number) {
  return new Date(Date.now() - ageMs).toISOString();
}

/** Launches the app for a new user who owns `portfolios`. */
export async function renderPortfolioApp({
  portfolios = [],
  plan = 'free',
  fxRates = buildFxRates({ fetchedAt: getPastTimestamp(0) }),
  ...launchOptions
}: PortfolioAppOptions = {}) {
  const firestore = getAppFirestore();
  const user = await seedUser({ plan });
  await Promise.all(portfolios.map((portfolio) => seedPortfolio(firestore, user.id, portfolio)));

  const app = await renderApp({
    ...launchOptions,
    user,
    services: interceptCallables({ getFxRates: () => ({ fxRates }) }),
  });

  return Object.assign(app, {
    /** The app receives the edit at its next sync. */
    async editOnOtherDevice(edit: PortfolioEdit) {
      const mutations = buildMutations([edit], getPastTimestamp(0));
      await app.services.api.call('sync', { userId: user.id, cursor: null, mutations });
    },

    async readHoldings(portfolioId: string) {
      const reference = getUserCollection(firestore, user.id, 'portfolios').doc(portfolioId);
      return portfolioSchema.parse((await reference.get()).data()).holdings;
    },
  });
}
