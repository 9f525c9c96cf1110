import type { UserRecord } from '@/domain/account/account';
import type { CallableName } from '@/domain/api/contracts';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import type { Run } from '@/domain/scenario/run';
import { getUserCollection, getUserReference } from '@/functions/src/collections';
import type { Api } from '@/lib/services';
import { buildPortfolio } from '../builders';
import { seedPortfolio, seedRun } from '../seed';
import { createDeferred } from './deferred';
import { getAppFirestore, seedUser } from './emulators';
import { rejectWith } from './fakeRunApi';
import { fillFields } from './interactions';
import { renderApp } from './renderApp';

interface ScenarioAppOptions {
  path?: string;
  account?: Partial<UserRecord>;
  portfolios?: Portfolio[];
  runs?: Run[];
  /** Callables that reject with `network` although the device is online. */
  unreachableCallables?: CallableName[];
  /** Callables that execute, but whose responses wait for `releaseResponses`. */
  delayedCallables?: CallableName[];
}

/** Seeds a new user and launches the real routes, by default at the composer. */
export async function renderScenarioApp({
  path = '/scenario/new',
  account,
  portfolios = [buildPortfolio()],
  runs = [],
  unreachableCallables = [],
  delayedCallables = [],
}: ScenarioAppOptions = {}) {
  const firestore = getAppFirestore();
  const user = await seedUser(account);
  await Promise.all([
    ...portfolios.map((portfolio) => seedPortfolio(firestore, user.id, portfolio)),
    ...runs.map((run) => seedRun(firestore, user.id, run)),
  ]);
  const responseDelay = createDeferred();

  function wrapApi(api: Api): Api {
    return {
      async call(name, input) {
        if (unreachableCallables.includes(name)) return rejectWith('network')();
        const response = await api.call(name, input);
        if (delayedCallables.includes(name)) await responseDelay.promise;
        return response;
      },
    };
  }

  const app = await renderApp({ user, path, services: ({ api }) => ({ api: wrapApi(api) }) });
  return Object.assign(app, {
    releaseResponses: responseDelay.resolve,

    async readUsedCount() {
      return (await getUserReference(firestore, user.id).get()).get('analysesUsed');
    },

    async readRuns() {
      const { docs } = await getUserCollection(firestore, user.id, 'runs').get();
      return docs.map((document) => document.data());
    },
  });
}

export function enterScenario(text: string) {
  return fillFields({ Scenario: text });
}
