import { MAX_RECENT_RESULT_COUNT } from '@/stores/results/resultCache';
import { buildResult, buildSucceededRun } from '@/test/builders';
import { seedRun, seedSavedResults } from '@/test/seed';
import { createResultsDevice } from '@/test/support/resultsDevice';
import { createTestServer } from '../harness';

/** Seeds `savedCount` saved results, of which `result` is the first. */
async function createFixture(savedCount = 1) {
  const server = createTestServer();
  const { id: userId } = await server.seedUser();
  const result = buildResult();
  const otherResults = Array.from({ length: savedCount - 1 }, () => buildResult());
  await seedSavedResults(server.firestore, userId, [result, ...otherResults]);
  const device = createResultsDevice(server, userId);
  return { server, userId, device, result, runId: result.runId };
}

describe('synchronise', () => {
  it('makes a saved result readable offline on a new device', async () => {
    const { device, result, runId } = await createFixture();
    await device.synchronise();

    device.isOnline = false;
    await device.restart();

    expect(device.listNames()).toEqual(['Rate spike']);
    expect(await device.getState().loadResult(runId)).toEqual(result);
  });

  it('pulls every page and downloads every batch', async () => {
    const { device } = await createFixture(101);

    await device.synchronise();

    expect(device.getState().savedResults).toHaveLength(101);
    expect(await device.listResultKeys()).toHaveLength(101);
  });

  it('makes no call when the account is not ahead', async () => {
    const { device } = await createFixture();
    await device.synchronise();
    await device.restart();
    device.calls = [];

    await device.synchronise();

    expect(device.calls).toEqual([]);
  });

  it('loads no result into memory', async () => {
    const { device, runId } = await createFixture();

    await device.synchronise();

    expect(device.getState().getLoadedResult(runId)).toBeUndefined();
  });

  it('removes a result that another device deleted', async () => {
    const { server, userId, device, runId } = await createFixture();
    await device.synchronise();
    await server.call(userId, 'deleteSavedResult', { runId });

    await device.synchronise();

    expect(device.listNames()).toEqual([]);
    expect(await device.listResultKeys()).toEqual([]);
  });

  it('downloads an evicted result again', async () => {
    const { device, runId } = await createFixture();
    await device.synchronise();
    await device.storage.removeItem(`result/${runId}`);

    await device.synchronise();

    expect(await device.listResultKeys()).toEqual([`result/${runId}`]);
  });

  it('records the failure while offline', async () => {
    const { device } = await createFixture();
    device.isOnline = false;

    await device.synchronise();

    expect(device.getState().syncErrorCode).toBe('network');
  });

  it('lists the results and records storage_full when nothing can be written', async () => {
    const { device } = await createFixture();
    device.failingKeys = /./;

    await device.synchronise();

    expect(device.listNames()).toEqual(['Rate spike']);
    expect(device.getState().syncErrorCode).toBe('storage_full');
  });

  it('pulls an entry again after its shard could not be written', async () => {
    const { device } = await createFixture();
    device.failingKeys = /savedResults\//;
    await device.synchronise();
    device.failingKeys = null;
    await device.restart();

    await device.synchronise();

    expect(device.listNames()).toEqual(['Rate spike']);
  });

  it('pulls everything again when a shard is corrupt', async () => {
    const { device, runId } = await createFixture();
    await device.synchronise();
    await device.storage.setItem(`savedResults/${runId[0]}`, '{');
    await device.restart();

    await device.synchronise();

    expect(device.listNames()).toEqual(['Rate spike']);
  });
});

describe('a change made on the device', () => {
  it('is listed without a pull', async () => {
    const { device, runId } = await createFixture();
    await device.synchronise();
    device.calls = [];

    await device.getState().renameSavedResult(runId, 'Renamed');
    await device.synchronise();

    expect(device.listNames()).toEqual(['Renamed']);
    expect(device.calls).toEqual(['renameSavedResult']);
  });

  it('does not skip another device’s earlier change', async () => {
    const { server, userId, device, runId } = await createFixture();
    await device.synchronise();
    const otherRun = await seedRun(server.firestore, userId, buildSucceededRun());
    server.advanceTime(1000);
    await server.call(userId, 'saveResult', { runId: otherRun.id, name: 'From the tablet' });

    await device.getState().renameSavedResult(runId, 'Renamed');
    await device.getState().synchronise();

    expect(device.listNames()).toEqual(['From the tablet', 'Renamed']);
  });
});

describe('loadResult', () => {
  it('fetches an unsaved result once', async () => {
    const { server, userId, device } = await createFixture();
    const run = await seedRun(server.firestore, userId, buildSucceededRun());
    await device.getState().loadResult(run.id);
    await device.restart();

    expect(await device.getState().loadResult(run.id)).toEqual(run.result);
    expect(device.calls).toEqual(['getRun']);
  });

  it('replaces a corrupt stored result', async () => {
    const { device, result, runId } = await createFixture();
    await device.storage.setItem(`result/${runId}`, '{');

    expect(await device.getState().loadResult(runId)).toEqual(result);
  });

  it('rejects a run without a result with not_found', async () => {
    const { server, userId, device } = await createFixture();
    const run = { ...buildSucceededRun(), status: 'cancelled', result: null } as const;
    await seedRun(server.firestore, userId, run);

    await expect(device.getState().loadResult(run.id)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('cacheResult', () => {
  it('keeps the saved results and only the most recent unsaved ones', async () => {
    const { device, runId } = await createFixture();
    await device.synchronise();
    const recentResults = Array.from({ length: MAX_RECENT_RESULT_COUNT }, () => buildResult());

    for (const result of [buildResult(), ...recentResults]) {
      await device.getState().cacheResult(result);
    }

    const expectedRunIds = [runId, ...recentResults.map((result) => result.runId)];
    expect(await device.listResultKeys()).toEqual(expectedRunIds.map((id) => `result/${id}`));
  });

  it('keeps the result in memory when the disk is full', async () => {
    const { device } = await createFixture();
    const result = buildResult();
    device.failingKeys = /./;

    await device.getState().cacheResult(result);

    expect(device.getState().getLoadedResult(result.runId)).toBe(result);
  });
});
