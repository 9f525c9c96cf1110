import { MINUTE_MS } from '@/domain/time';
import type { KeyValueStorage } from '@/lib/services';
import { createUserStorage } from '@/lib/userStorage';
import { buildHolding, buildPortfolio, TEST_TIMESTAMP } from '@/test/builders';
import { buildDeletePortfolioEdit, buildRenameEdit, buildUpsertEdit } from '@/test/editBuilders';
import { createMemoryStorage } from '@/test/support/memoryStorage';
import { createMemorySyncServer } from '@/test/support/memorySyncServer';
import { flushPromises, launchDevice } from '@/test/support/syncDevice';

const portfolio = buildPortfolio();
const { id } = portfolio;
const renameEdit = buildRenameEdit(id, 'Income');
const addEdit = buildUpsertEdit(id, buildHolding({ ticker: 'CBA' }));

beforeEach(() => jest.useFakeTimers({ now: Date.parse(TEST_TIMESTAMP) + MINUTE_MS }));
afterEach(() => jest.clearAllTimers());

/** Launches a synced device. A write fails while `disk.isFull` returns true for its key. */
async function launchWithDisk() {
  const memory = createMemoryStorage();
  const disk = { isFull: async (_key: string) => false };
  const storage: KeyValueStorage = {
    ...memory,
    async setItem(key, value) {
      if (await disk.isFull(key)) throw new Error('database or disk is full');
      await memory.setItem(key, value);
    },
  };
  const server = createMemorySyncServer([portfolio]);
  const device = await launchDevice(server, { storage });
  const userStorage = createUserStorage(memory, server.account.id, new AbortController().signal);
  return { server, device, disk, storage, userStorage };
}

async function listKeys(storage: KeyValueStorage, prefix: string) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

describe('the cache', () => {
  it('opens to cached portfolios and pending edits without a response', async () => {
    const { device } = await launchWithDisk();
    await device.setNetwork('offline');
    await device.submitEdits(renameEdit);
    device.call.mockReturnValue(new Promise(() => {}));
    await device.restart();
    expect(device.getState().portfolios).toMatchObject([{ name: 'Income' }]);
  });

  it('keeps no key of a deleted portfolio or an acknowledged edit', async () => {
    const { device, userStorage } = await launchWithDisk();
    await device.submitEdits(buildDeletePortfolioEdit(id));
    expect(await userStorage.getAllKeys()).toEqual(['sync']);
  });

  it.each([`portfolio/${id}`, 'sync'])('pulls everything when %s is corrupt', async (key) => {
    const { device, userStorage } = await launchWithDisk();
    await userStorage.setItem(key, '{"schemaVersion":');
    await device.restart();
    expect(device.getState().portfolios).toEqual([portfolio]);
  });

  it('pulls everything when a cached portfolio is missing', async () => {
    const { device, userStorage } = await launchWithDisk();
    await userStorage.removeItem(`portfolio/${id}`);
    await device.restart();
    expect(device.getState().portfolios).toEqual([portfolio]);
  });

  it('pulls a change again when writing its portfolio failed', async () => {
    const { server, device, disk } = await launchWithDisk();
    await (await launchDevice(server)).submitEdits(renameEdit);
    disk.isFull = async (key) => key.includes('portfolio/');
    await device.getState().synchronise();
    await device.getState().synchronise();
    await device.restart();
    expect(device.getState().portfolios).toMatchObject([{ name: 'Income' }]);
  });

  it('still shows an acknowledged edit offline when writing its portfolio failed', async () => {
    const { device, disk } = await launchWithDisk();
    disk.isFull = async (key) => key.includes('portfolio/');
    await device.submitEdits(renameEdit);
    await device.restart('offline');
    expect(device.getState().portfolios).toMatchObject([{ name: 'Income' }]);
  });

  it('does not let a restored backup hide new edits behind old sequence numbers', async () => {
    const { server, device, storage } = await launchWithDisk();
    const keys = await storage.getAllKeys();
    const backup = await Promise.all(
      keys.map(async (key): Promise<[string, string]> => [key, (await storage.getItem(key))!]),
    );
    await device.submitEdits(addEdit);
    const restoredDevice = await launchDevice(server, { storage: createMemoryStorage(backup) });
    await restoredDevice.submitEdits(renameEdit);
    expect(server.getPortfolios()).toMatchObject([{ name: 'Income' }]);
  });

  it('applies the first edit after the keys were cleared by a sign-out', async () => {
    const { server, device, userStorage } = await launchWithDisk();
    await device.submitEdits(addEdit);
    await Promise.all((await userStorage.getAllKeys()).map(userStorage.removeItem));
    await device.restart();
    await device.submitEdits(renameEdit);
    expect(server.getPortfolios()).toMatchObject([{ name: 'Income' }]);
  });
});

describe('a corrupt queue entry', () => {
  async function restartWithCorruptFirstEntry() {
    const { server, device, userStorage } = await launchWithDisk();
    await device.setNetwork('offline');
    await device.submitEdits(addEdit, renameEdit);
    const [firstKey] = await listKeys(userStorage, 'queue/');
    await userStorage.setItem(firstKey!, 'not JSON');
    await device.restart('online');
    return { server, device };
  }

  it('does not stop the other entries', async () => {
    const { server } = await restartWithCorruptFirstEntry();
    expect(server.getPortfolios()).toMatchObject([{ name: 'Income' }]);
  });

  it('is sent to the crash reporter', async () => {
    const { device } = await restartWithCorruptFirstEntry();
    expect(device.getApp().reportedErrors).toHaveLength(1);
  });

  it('is still shown after another restart', async () => {
    const { device } = await restartWithCorruptFirstEntry();
    await device.restart();
    expect(device.getState().unreadableIds).toHaveLength(1);
  });

  it('is removed when it is dismissed', async () => {
    const { device } = await restartWithCorruptFirstEntry();
    device.getState().dismissUnreadableEdits();
    await flushPromises();
    await device.restart();
    expect(device.getState().unreadableIds).toEqual([]);
  });
});

describe('a full disk', () => {
  it('evicts only as many cached results as the edit needs', async () => {
    const { server, device, disk, userStorage } = await launchWithDisk();
    await userStorage.setItem('result/first', '{}');
    await userStorage.setItem('result/second', '{}');
    disk.isFull = async () => (await listKeys(userStorage, 'result/')).length > 1;
    await device.submitEdits(renameEdit);
    expect(server.getPortfolios()).toMatchObject([{ name: 'Income' }]);
    expect(await listKeys(userStorage, 'result/')).toEqual(['result/second']);
  });

  it('refuses an edit that cannot be stored, and does not show it', async () => {
    const { device, disk } = await launchWithDisk();
    disk.isFull = async () => true;
    await expect(device.submitEdits(renameEdit)).rejects.toMatchObject({ code: 'storage_full' });
    expect(device.getState().portfolios).toEqual([portfolio]);
  });

  it('shows a rejection again after a restart when it could not be stored', async () => {
    const { server, device, disk } = await launchWithDisk();
    await device.setNetwork('offline');
    await device.submitEdits(renameEdit);
    await (await launchDevice(server)).submitEdits(buildDeletePortfolioEdit(id));
    disk.isFull = async (key) => key.includes('queue/');
    await device.setNetwork('online');
    await device.restart();
    expect(device.getState().rejectedEdits).toMatchObject([{ errorCode: 'portfolio_deleted' }]);
  });
});
