import { getRootCollection } from '@/functions/src/collections';
import { buildSucceededRun, TEST_TIMESTAMP } from '@/test/builders';
import { seedRun } from '@/test/seed';
import { createTestServer } from '../harness';

async function setUp() {
  const server = createTestServer();
  const user = await server.seedUser();
  const { id: runId } = await seedRun(server.firestore, user.id, buildSucceededRun());
  return {
    server,
    user,
    runId,
    report: (comment = '', userId = user.id) =>
      server.call(userId, 'reportResult', { runId, reason: 'misleading', comment }),
    async readReports() {
      const { docs } = await getRootCollection(server.firestore, 'reports').get();
      return docs.map((document) => document.data());
    },
  };
}

it('stores the report with the ids that locate the run', async () => {
  const { user, runId, report, readReports } = await setUp();

  await report(' BHP is not a bank. ');

  expect(await readReports()).toEqual([
    {
      schemaVersion: 1,
      userId: user.id,
      runId,
      reason: 'misleading',
      comment: 'BHP is not a bank.',
      createdAt: TEST_TIMESTAMP,
    },
  ]);
});

it('refuses another user’s run', async () => {
  const { server, report } = await setUp();
  const otherUser = await server.seedUser();

  await expect(report('', otherUser.id)).rejects.toMatchObject({ code: 'not_found' });
});

it('refuses a comment of 501 characters', async () => {
  const { report } = await setUp();

  await expect(report('x'.repeat(501))).rejects.toMatchObject({ code: 'invalid_input' });
});

it('refuses the eleventh report of an hour', async () => {
  const { report } = await setUp();
  for (let index = 0; index < 10; index += 1) await report();

  await expect(report()).rejects.toMatchObject({ code: 'rate_limited' });
});

it('is deleted with the account', async () => {
  const { server, user, report, readReports } = await setUp();
  await report();

  await server.call(user.id, 'deleteAccount', { userId: user.id });

  expect(await readReports()).toEqual([]);
});
