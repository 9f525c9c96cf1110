import { getRootCollection } from '@/functions/src/collections';
import { buildSucceededRun, TEST_TIMESTAMP } from '@/test/builders';
import { seedRun } from '@/test/seed';
import { createTestServer } from '../harness';

async function createFixture() {
  const server = createTestServer();
  const user = await server.seedUser();
  const { id: runId } = await seedRun(server.firestore, user.id, buildSucceededRun());
  return {
    server,
    user,
    runId,
    reportResult: (comment = '', userId = user.id) =>
      server.call(userId, 'reportResult', { runId, reason: 'misleading', comment }),
    async readReports() {
      const { docs } = await getRootCollection(server.firestore, 'reports').get();
      return docs.map((document) => document.data());
    },
  };
}

it('stores the report with the ids that locate the run', async () => {
  const { user, runId, reportResult, readReports } = await createFixture();

  await reportResult(' BHP is not a bank. ');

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
  const { server, reportResult } = await createFixture();
  const otherUser = await server.seedUser();

  await expect(reportResult('', otherUser.id)).rejects.toMatchObject({ code: 'not_found' });
});

it('refuses a comment of 501 characters', async () => {
  const { reportResult } = await createFixture();

  await expect(reportResult('x'.repeat(501))).rejects.toMatchObject({ code: 'invalid_input' });
});

it('refuses the eleventh report of an hour', async () => {
  const { reportResult } = await createFixture();
  for (let index = 0; index < 10; index += 1) await reportResult();

  await expect(reportResult()).rejects.toMatchObject({ code: 'rate_limited' });
});

it('is deleted with the account', async () => {
  const { server, user, reportResult, readReports } = await createFixture();
  await reportResult();

  await server.call(user.id, 'deleteAccount', { userId: user.id });

  expect(await readReports()).toEqual([]);
});
