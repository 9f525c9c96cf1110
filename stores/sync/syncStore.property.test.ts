import fc from 'fast-check';
import type { Plan } from '@/domain/account/account';
import { AppError } from '@/domain/errors';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { portfolioEditSchema, type PortfolioEdit } from '@/domain/portfolio/portfolioEdit';
import { getMutationId } from '@/domain/sync/mutation';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { buildHoldings, buildPortfolio, buildUser, TEST_TIMESTAMP } from '@/test/builders';
import {
  buildCreateEdit,
  buildDeleteHoldingEdit,
  buildDeletePortfolioEdit,
  buildRenameEdit,
  buildReorderEdit,
  buildUpsertEdit,
} from '@/test/editBuilders';
import { createMemorySyncServer, type MemorySyncServer } from '@/test/support/memorySyncServer';
import { launchDevice, type SyncDevice } from '@/test/support/syncDevice';

/** Four holding ids share three tickers, so that the devices often conflict. */
const HOLDINGS = buildHoldings(4);
const TICKERS = ['BHP', 'CBA', 'CSL'];
const EDIT_WEIGHTS = { upsert: 8, delete: 3, rename: 3, reorder: 2, create: 2, deletePortfolio: 1 };
const OTHER_WEIGHTS = { offline: 4, online: 2, losingResponses: 2, hold: 1, restart: 3, wait: 4 };

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries({ ...EDIT_WEIGHTS, ...OTHER_WEIGHTS }).map(([action, weight]) => ({
      arbitrary: fc.constant(action as keyof typeof EDIT_WEIGHTS | keyof typeof OTHER_WEIGHTS),
      weight,
    })),
  ),
  deviceIndex: fc.nat(1),
  portfolioIndex: fc.nat(1),
  holding: fc.constantFrom(...HOLDINGS),
  ticker: fc.constantFrom(...TICKERS),
});

const scenarioArbitrary = fc.record({
  plan: fc.constantFrom<Plan>('free', 'pro'),
  clockSkewMs: fc.constantFrom(-DAY_MS, 0, DAY_MS),
  steps: fc.array(stepArbitrary, { minLength: 20, maxLength: 50 }),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Step = ValueOf<typeof stepArbitrary>;

/** `uniqueValue` becomes the name or quantity, which shows whose write survived. */
function buildEdit(step: Step, portfolios: Portfolio[], uniqueValue: string): PortfolioEdit {
  const portfolio = portfolios[step.portfolioIndex] ?? portfolios[0];
  if (!portfolio || step.action === 'create') return buildCreateEdit();
  const { id, holdings } = portfolio;
  if (step.action === 'rename') return buildRenameEdit(id, uniqueValue);
  if (step.action === 'reorder') return buildReorderEdit(id, ...[...holdings].reverse());
  if (step.action === 'delete') return buildDeleteHoldingEdit(id, step.holding);
  if (step.action === 'deletePortfolio') return buildDeletePortfolioEdit(id);
  return buildUpsertEdit(id, { ...step.holding, ticker: step.ticker, quantity: uniqueValue });
}

/** Returns the edits that the device accepted in this step. */
async function runStep(device: SyncDevice, step: Step, stepIndex: number) {
  const { action } = step;
  if (action === 'restart') await device.restart();
  else if (action === 'wait') await jest.advanceTimersByTimeAsync(2_000);
  else if (action === 'hold') setTimeout(device.holdResponses(), 3_000);
  else if (action === 'online' || action === 'offline' || action === 'losingResponses') {
    await device.setNetwork(action);
  } else {
    const edit = buildEdit(step, device.getState().portfolios, String(stepIndex + 1));
    return device.submitEdits(edit).then(
      () => [edit],
      (error: unknown) => (error instanceof AppError ? [] : Promise.reject(error)),
    );
  }
  return [];
}

/** Lists each mutation once, as it first arrived, with the timestamp that the server gave it. */
function listArrivals(server: MemorySyncServer) {
  return server.handledRequests
    .flatMap(({ mutations, rejections, receivedAt }) =>
      mutations.map((mutation) => ({
        id: getMutationId(mutation),
        edit: portfolioEditSchema.parse(mutation.edit),
        writtenAt: Math.min(Date.parse(mutation.updatedAt), Date.parse(receivedAt)),
        isRejected: rejections.map(getMutationId).includes(getMutationId(mutation)),
      })),
    )
    .filter(({ id }, index, all) => all.findIndex((other) => other.id === id) === index);
}

/** The model of last write wins: replays the accepted edits in timestamp order. */
function calculateExpectedValues(server: MemorySyncServer, portfolioId: string) {
  const values = new Map([['name', 'Long term']]);
  const writes = listArrivals(server)
    .filter(({ edit, isRejected }) => edit.portfolioId === portfolioId && !isRejected)
    .sort((first, second) => first.writtenAt - second.writtenAt);
  for (const { edit } of writes) {
    if ('name' in edit) values.set('name', edit.name);
    if ('holdingId' in edit) values.delete(edit.holdingId);
    if ('holdings' in edit) edit.holdings.forEach(({ id, quantity }) => values.set(id, quantity));
  }
  return Object.fromEntries(values);
}

function getValues({ name, holdings }: Portfolio) {
  return { name, ...Object.fromEntries(holdings.map(({ id, quantity }) => [id, quantity])) };
}

async function runScenario({ plan, clockSkewMs, steps }: ValueOf<typeof scenarioArbitrary>) {
  jest.useFakeTimers({ now: Date.parse(TEST_TIMESTAMP) + MINUTE_MS });
  const server = createMemorySyncServer([buildPortfolio({ holdings: [] })], buildUser({ plan }));
  const devices = [await launchDevice(server), await launchDevice(server)];
  devices[0]!.clock.skewMs = clockSkewMs;

  const submittedEdits: PortfolioEdit[] = [];
  for (const [stepIndex, step] of steps.entries()) {
    await jest.advanceTimersByTimeAsync(100);
    submittedEdits.push(...(await runStep(devices[step.deviceIndex]!, step, stepIndex)));
  }
  // The second round pulls what the other device sent in the first.
  for (const device of [...devices, ...devices]) await device.restart('online');
  jest.clearAllTimers();
  return { server, states: devices.map((device) => device.getState()), submittedEdits };
}

function serialiseAndSort(edits: PortfolioEdit[]) {
  return edits.map((edit) => JSON.stringify(portfolioEditSchema.parse(edit))).sort();
}

it('converges two devices, with each edit applied, superseded or shown as rejected', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { server, states, submittedEdits } = await runScenario(scenario);
    const portfolios = server.getPortfolios();
    const arrivals = listArrivals(server);

    expect(states.map((state) => state.portfolios)).toEqual([portfolios, portfolios]);
    expect(serialiseAndSort(arrivals.map(({ edit }) => edit))).toEqual(
      serialiseAndSort(submittedEdits),
    );
    expect(new Set(states.flatMap((state) => state.rejectedEdits.map(({ id }) => id)))).toEqual(
      new Set(arrivals.filter(({ isRejected }) => isRejected).map(({ id }) => id)),
    );
    expect(portfolios.map(getValues)).toEqual(
      portfolios.map(({ id }) => calculateExpectedValues(server, id)),
    );
  });
  await fc.assert(property, { seed: 20270110, numRuns: 100 });
}, 60_000);
