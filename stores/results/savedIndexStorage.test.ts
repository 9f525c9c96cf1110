import { randomUUID } from 'node:crypto';
import { buildSavedResult } from '@/test/builders';
import { createMemoryStorage } from '@/test/support/memoryStorage';
import { createSavedIndexStorage } from './savedIndexStorage';

it('stores 10,000 entries with the longest names in values under 300 KB', async () => {
  const storage = createMemoryStorage();
  const setItem = jest.spyOn(storage, 'setItem');
  const longName = 'x'.repeat(40);
  const savedResult = { ...buildSavedResult(), name: longName, portfolioName: longName };
  const savedResults = Array.from({ length: 10_000 }, () => ({
    ...savedResult,
    runId: randomUUID(),
  }));
  const runIds = savedResults.map(({ runId }) => runId);

  await createSavedIndexStorage(storage).write({ savedResults, revision: 7 }, runIds);

  const index = await createSavedIndexStorage(storage).read();
  expect([index.savedResults.length, index.revision]).toEqual([10_000, 7]);
  expect(Math.max(...setItem.mock.calls.map(([, value]) => value.length))).toBeLessThan(300_000);
});

it('reads revision 0 when a shard is missing, so that every entry is pulled again', async () => {
  const storage = createMemoryStorage();
  const savedResult = buildSavedResult();
  await createSavedIndexStorage(storage).write({ savedResults: [savedResult], revision: 7 }, [
    savedResult.runId,
  ]);

  await storage.removeItem(`savedResults/${savedResult.runId[0]}`);

  expect((await createSavedIndexStorage(storage).read()).revision).toBe(0);
});
