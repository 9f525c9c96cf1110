import { Query } from 'firebase-admin/firestore';
import { RUN_TIMEOUT_MS, type Run } from '@/domain/scenario/run';
import { buildSucceededRun } from '../../builders';
import { seedRun } from '../../seed';
import { createTestServer } from '../harness';

async function createHistory(runs: Run[]) {
  const server = createTestServer();
  const user = await server.seedUser();
  await Promise.all(runs.map((run) => seedRun(server.firestore, user.id, run)));
  const listRuns = (cursor: string | null = null) => server.call(user.id, 'listRuns', { cursor });
  return { server, listRuns };
}

function buildRuns(runCount: number) {
  return Array.from({ length: runCount }, () => buildSucceededRun());
}

describe('listRuns', () => {
  it('lists the newest run first', async () => {
    const { listRuns } = await createHistory([
      { ...buildSucceededRun(), title: 'Older', createdAt: '2027-01-01T00:00:00.000Z' },
      { ...buildSucceededRun(), title: 'Newer', createdAt: '2027-01-02T00:00:00.000Z' },
    ]);

    expect((await listRuns()).runs.map(({ title }) => title)).toEqual(['Newer', 'Older']);
  });

  it('pages through runs with equal timestamps without a gap or a repeat', async () => {
    const runs = buildRuns(25);
    const { listRuns } = await createHistory(runs);

    const firstPage = await listRuns();
    const secondPage = await listRuns(firstPage.nextCursor);

    const listedIds = [...firstPage.runs, ...secondPage.runs].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(runs.map(({ id }) => id).sort());
  });

  it.each([0, 20])('has no next page at %i runs', async (runCount) => {
    const { listRuns } = await createHistory(buildRuns(runCount));

    expect((await listRuns()).nextCursor).toBeNull();
  });

  it('does not transfer results from the database', async () => {
    const { listRuns } = await createHistory(buildRuns(1));
    const getQuery = jest.spyOn(Query.prototype, 'get');

    await listRuns();

    const { docs } = await getQuery.mock.results[0]?.value;
    getQuery.mockRestore();
    expect(docs[0].data()).not.toHaveProperty('result');
  });

  it('shows an overdue run as a timeout', async () => {
    const { server, listRuns } = await createHistory([
      { ...buildSucceededRun(), status: 'running', overallPct: null, result: null },
    ]);
    server.advanceTime(RUN_TIMEOUT_MS);

    expect((await listRuns()).runs).toMatchObject([{ status: 'failed', errorCode: 'timeout' }]);
  });

  it('rejects a malformed cursor', async () => {
    const { listRuns } = await createHistory([]);

    await expect(listRuns('page/2')).rejects.toMatchObject({ code: 'invalid_input' });
  });

  it('lists nothing for another user, even with the cursor of the owner', async () => {
    const { server, listRuns } = await createHistory(buildRuns(25));
    const otherUser = await server.seedUser();
    const { nextCursor } = await listRuns();

    expect((await server.call(otherUser.id, 'listRuns', { cursor: nextCursor })).runs).toEqual([]);
  });
});
