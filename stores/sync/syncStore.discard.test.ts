import { AppError } from '@/domain/errors';
import type { PortfolioEdit } from '@/domain/portfolio/portfolioEdit';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { buildHolding, buildPortfolio, TEST_TIMESTAMP } from '@/test/builders';
import { buildRenameEdit, buildUpsertEdit } from '@/test/editBuilders';
import { createMemorySyncServer } from '@/test/support/memorySyncServer';
import {
  flushPromises,
  launchDevice,
  launchOfflineDevice,
  type SyncDevice,
} from '@/test/support/syncDevice';

const portfolio = buildPortfolio();
const failingEdit = buildRenameEdit(portfolio.id, 'Failing');
const addEdit = buildUpsertEdit(portfolio.id, buildHolding({ ticker: 'CBA' }));

beforeEach(() => jest.useFakeTimers({ now: Date.parse(TEST_TIMESTAMP) + MINUTE_MS }));
afterEach(() => jest.clearAllTimers());

/** Queues `edits`, then retries for a minute while every call that carries `failingEdit` fails. */
async function launchBlockedDevice(...edits: PortfolioEdit[]) {
  const server = createMemorySyncServer([portfolio]);
  const handleSync = server.sync;
  server.sync = (input) => {
    if (JSON.stringify(input).includes('Failing')) throw new AppError('internal', 'Server defect');
    return handleSync(input);
  };
  const device = await launchOfflineDevice(server);
  await device.submitEdits(...edits);
  await device.setNetwork('online');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  return { server, device };
}

function discardFirstEdit(device: SyncDevice) {
  const { pendingEntries, discardPendingEdits } = device.getState();
  discardPendingEdits([pendingEntries[0].id]);
  return flushPromises();
}

describe('isQueueBlocked', () => {
  it.each([
    [3, false],
    [4, true],
  ])('after %i failed sends is %s', async (failureCount, expected) => {
    const device = await launchDevice(createMemorySyncServer([portfolio]));
    await device.setNetwork('internal');
    await device.submitEdits(addEdit);
    for (let count = 1; count < failureCount; count++) await jest.advanceTimersToNextTimerAsync();
    expect(device.getState().isQueueBlocked).toBe(expected);
  });

  it('ignores failures while offline', async () => {
    const device = await launchOfflineDevice(createMemorySyncServer([portfolio]));
    for (let count = 0; count < 5; count++) await device.submitEdits(failingEdit);
    expect(device.getState().isQueueBlocked).toBe(false);
  });

  it('ignores failures that carried no edit', async () => {
    const device = await launchDevice(createMemorySyncServer([portfolio]));
    await device.setNetwork('internal');
    device.getApp().enterForeground();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    await device.submitEdits(addEdit);
    expect(device.getState().isQueueBlocked).toBe(false);
  });

  it('is cleared when an outage ends', async () => {
    const device = await launchDevice(createMemorySyncServer([portfolio]));
    await device.setNetwork('internal');
    await device.submitEdits(addEdit);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    await device.setNetwork('online');
    await device.getState().synchronise();
    expect(device.getState().isQueueBlocked).toBe(false);
  });
});

describe('an edit that always fails', () => {
  it('is never discarded automatically', async () => {
    const { device } = await launchBlockedDevice(failingEdit);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(device.getState().pendingEntries).toMatchObject([{ edit: failingEdit }]);
  });

  it('blocks the queue within two minutes behind ten valid edits', async () => {
    const validEdits = Array.from({ length: 10 }, (_, index) =>
      buildRenameEdit(portfolio.id, `Name ${index}`),
    );
    const { device } = await launchBlockedDevice(...validEdits, failingEdit);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(device.getState()).toMatchObject({
      isQueueBlocked: true,
      pendingEntries: [{ edit: failingEdit }],
    });
  });

  it('does not block the edits before it', async () => {
    const { server } = await launchBlockedDevice(addEdit, failingEdit);
    expect(server.getPortfolios()[0]?.holdings).toHaveLength(2);
  });
});

describe('discarding an edit', () => {
  it('rolls it back', async () => {
    const { device } = await launchBlockedDevice(failingEdit);
    await discardFirstEdit(device);
    expect(device.getState()).toMatchObject({ portfolios: [portfolio], isQueueBlocked: false });
  });

  it('sends the edits after it', async () => {
    const { server, device } = await launchBlockedDevice(failingEdit, addEdit);
    await discardFirstEdit(device);
    expect(server.getPortfolios()[0]?.holdings).toHaveLength(2);
  });

  it('is permanent across a restart', async () => {
    const { device } = await launchBlockedDevice(failingEdit);
    await discardFirstEdit(device);
    await device.restart('offline');
    expect(device.getState().pendingEntries).toEqual([]);
  });

  it('during its request keeps the next edit pending', async () => {
    const device = await launchDevice(createMemorySyncServer([portfolio]));
    const releaseResponses = device.holdResponses();
    await device.submitEdits(buildRenameEdit(portfolio.id, 'Income'));
    await device.submitEdits(addEdit);
    await discardFirstEdit(device);
    await device.setNetwork('offline');
    await releaseResponses();
    expect(device.getState().pendingEntries).toMatchObject([{ edit: addEdit }]);
  });
});
