import { DAY_MS, MINUTE_MS } from '@/domain/time';
import {
  buildHolding,
  buildHoldings,
  buildPortfolio,
  buildUser,
  TEST_TIMESTAMP,
} from '@/test/builders';
import { buildCreateEdit, buildRenameEdit, buildUpsertEdit } from '@/test/editBuilders';
import { createMemoryStorage } from '@/test/support/memoryStorage';
import { createMemorySyncServer } from '@/test/support/memorySyncServer';
import { flushPromises, launchDevice, launchOfflineDevice } from '@/test/support/syncDevice';

const portfolio = buildPortfolio();
const { id } = portfolio;
const renameEdit = buildRenameEdit(id, 'Income');

beforeEach(() => jest.useFakeTimers({ now: Date.parse(TEST_TIMESTAMP) + MINUTE_MS }));
afterEach(() => jest.clearAllTimers());

describe('submitting an edit', () => {
  it('shows the edit while it is pending', async () => {
    const device = await launchOfflineDevice(createMemorySyncServer([portfolio]));
    await device.submitEdits(renameEdit);
    expect(device.getState()).toMatchObject({
      portfolios: [{ name: 'Income' }],
      pendingEntries: [{ edit: renameEdit }],
    });
  });

  it.each([
    ['duplicate_holding', buildUpsertEdit(id, buildHolding())],
    ['holding_limit', buildUpsertEdit(id, ...buildHoldings(50))],
    ['holding_limit', buildUpsertEdit(id, ...buildHoldings(51))],
    ['portfolio_limit', buildCreateEdit()],
    ['portfolio_deleted', buildRenameEdit(buildPortfolio().id, 'Income')],
    ['invalid_input', buildRenameEdit(id, '')],
  ])('refuses with %s what the server would reject', async (code, edit) => {
    const device = await launchOfflineDevice(createMemorySyncServer([portfolio]));
    await expect(device.submitEdits(edit)).rejects.toMatchObject({ code });
    expect(device.getState().pendingEntries).toEqual([]);
  });

  it('refuses the second of two simultaneous additions of one ticker', async () => {
    const device = await launchOfflineDevice(createMemorySyncServer([portfolio]));
    const results = await Promise.allSettled([
      device.submitEdits(buildUpsertEdit(id, buildHolding({ ticker: 'CBA' }))),
      device.submitEdits(buildUpsertEdit(id, buildHolding({ ticker: 'CBA' }))),
    ]);
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });
});

describe('delivery', () => {
  it('sends an edit after a restart before its acknowledgement', async () => {
    const server = createMemorySyncServer([portfolio]);
    const device = await launchOfflineDevice(server);
    await device.submitEdits(renameEdit);
    await device.restart('online');
    expect(server.getPortfolios()).toMatchObject([{ name: 'Income' }]);
  });

  it('keeps the order of edits that were made in different launches', async () => {
    const server = createMemorySyncServer([portfolio]);
    const device = await launchOfflineDevice(server);
    await device.submitEdits(buildRenameEdit(id, 'First'), buildRenameEdit(id, 'Second'));
    await device.restart();
    await device.submitEdits(buildRenameEdit(id, 'Third'));
    await device.restart('online');
    expect(server.getPortfolios()).toMatchObject([{ name: 'Third' }]);
  });

  it('applies an edit once when its response is lost', async () => {
    const server = createMemorySyncServer();
    const device = await launchDevice(server, { network: 'losingResponses' });
    await device.submitEdits(buildCreateEdit());
    await device.restart('online');
    expect(device.getState()).toMatchObject({
      portfolios: [{ name: 'Growth', revision: 2 }],
      pendingEntries: [],
      rejectedEdits: [],
    });
  });

  it('still shows an edit made during a request when that request is answered', async () => {
    const device = await launchDevice(createMemorySyncServer([portfolio]));
    const releaseResponses = device.holdResponses();
    await device.submitEdits(buildRenameEdit(id, 'First'));
    await device.submitEdits(buildRenameEdit(id, 'Second'));
    await device.setNetwork('offline');
    await releaseResponses();
    expect(device.getState()).toMatchObject({
      portfolios: [{ name: 'Second' }],
      pendingEntries: [{ edit: { name: 'Second' } }],
    });
  });

  it('resolves synchronise only when an edit made during a request has been sent', async () => {
    const server = createMemorySyncServer([portfolio]);
    const device = await launchDevice(server);
    const releaseResponses = device.holdResponses();
    await device.submitEdits(buildRenameEdit(id, 'First'));
    void device.getState().submitEdit(buildRenameEdit(id, 'Second'));
    const portfoliosAfterSync = device.getState().synchronise().then(server.getPortfolios);
    await releaseResponses();
    expect(await portfoliosAfterSync).toMatchObject([{ name: 'Second' }]);
  });

  it('sends 200 queued edits in two calls', async () => {
    const device = await launchOfflineDevice(createMemorySyncServer([portfolio]));
    await device.submitEdits(...Array.from({ length: 200 }, () => renameEdit));
    device.call.mockClear();
    await device.setNetwork('online');
    expect(device.call.mock.calls.map(([, input]) => input.mutations.length)).toEqual([100, 100]);
  });

  it('keeps the identity of the portfolios when a sync changes nothing', async () => {
    const device = await launchDevice(createMemorySyncServer([portfolio]));
    const { portfolios } = device.getState();
    await device.getState().synchronise();
    expect(device.getState().portfolios).toBe(portfolios);
  });

  it('pulls when the app returns to the foreground', async () => {
    const server = createMemorySyncServer([portfolio]);
    const [phone, tablet] = [await launchDevice(server), await launchDevice(server)];
    await tablet.submitEdits(renameEdit);
    phone.getApp().enterForeground();
    await flushPromises();
    expect(phone.getState().portfolios).toMatchObject([{ name: 'Income' }]);
  });
});

describe('failures', () => {
  it('delivers an edit within 30 seconds of the end of a day-long outage', async () => {
    const server = createMemorySyncServer([portfolio]);
    const device = await launchDevice(server);
    await device.setNetwork('internal');
    await device.submitEdits(renameEdit);
    await jest.advanceTimersByTimeAsync(DAY_MS);
    await device.setNetwork('online');
    await jest.advanceTimersByTimeAsync(30_000);
    expect(server.getPortfolios()).toMatchObject([{ name: 'Income' }]);
  }, 60_000);

  it('doubles the delay between retries', async () => {
    const random = jest.spyOn(Math, 'random').mockReturnValue(0);
    const device = await launchDevice(createMemorySyncServer(), { network: 'internal' });
    await jest.advanceTimersByTimeAsync(7_500);
    random.mockRestore();
    // At 0, 0.5, 1.5, 3.5 and 7.5 seconds.
    expect(device.call).toHaveBeenCalledTimes(5);
  });

  it('retries after a failed token refresh', async () => {
    const device = await launchDevice(createMemorySyncServer(), { network: 'unauthenticated' });
    await jest.advanceTimersByTimeAsync(1_000);
    expect(device.call).toHaveBeenCalledTimes(2);
  });

  it('does not retry while offline', async () => {
    const device = await launchDevice(createMemorySyncServer(), { network: 'offline' });
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(device.call).toHaveBeenCalledTimes(1);
  });

  it('rejects synchronise with the code of the failure', async () => {
    const device = await launchOfflineDevice(createMemorySyncServer());
    await expect(device.getState().synchronise()).rejects.toMatchObject({ code: 'network' });
  });

  it('reports a deleted account', async () => {
    const device = await launchDevice(createMemorySyncServer(), { network: 'account_deleted' });
    expect(device.onAccountDeleted).toHaveBeenCalledTimes(1);
  });
});

describe('accounts', () => {
  it('neither shows nor sends the edits of the previous account on the device', async () => {
    const storage = createMemoryStorage();
    const device = await launchOfflineDevice(createMemorySyncServer([portfolio]), { storage });
    await device.submitEdits(renameEdit);
    device.getApp().endSession();

    const otherServer = createMemorySyncServer();
    const sameDevice = await launchDevice(otherServer, { storage });
    expect(sameDevice.getState().portfolios).toEqual([]);
    expect(otherServer.handledRequests).toMatchObject([{ mutations: [] }]);
  });

  it('ignores a response that arrives after the session ended', async () => {
    const device = await launchDevice(createMemorySyncServer([portfolio]));
    const releaseResponses = device.holdResponses();
    await device.submitEdits(renameEdit);
    const state = device.getState();
    device.getApp().endSession();
    await releaseResponses();
    expect(device.getState()).toBe(state);
  });

  it('refuses an edit after the session ended', async () => {
    const device = await launchDevice(createMemorySyncServer([portfolio]));
    device.getApp().endSession();
    await expect(device.submitEdits(renameEdit)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('keeps an applied account when an older response arrives', async () => {
    const server = createMemorySyncServer([portfolio]);
    const device = await launchDevice(server);
    const releaseResponses = device.holdResponses();
    await device.submitEdits(renameEdit);
    device.getState().applyAccount(buildUser({ id: server.account.id, plan: 'pro', revision: 3 }));
    await releaseResponses();
    expect(device.getState().account?.plan).toBe('pro');
  });

  it('does not skip the changes that precede an applied account', async () => {
    const server = createMemorySyncServer([portfolio]);
    const [phone, tablet] = [await launchDevice(server), await launchDevice(server)];
    await tablet.submitEdits(renameEdit);
    phone.getState().applyAccount(server.account);
    await phone.getState().synchronise();
    expect(phone.getState().portfolios).toMatchObject([{ name: 'Income' }]);
  });
});
