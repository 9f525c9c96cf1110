import { randomUUID } from 'node:crypto';
import { CONTRACTS, type CallableName } from '@/domain/api/contracts';
import { CALLABLES } from '@/functions/src/callables';
import { TEST_TIMESTAMP } from '../builders';
import { createTestServer } from './harness';

const ALL_NAMES = Object.keys(CONTRACTS) as CallableName[];
const PUBLIC_NAMES: CallableName[] = ['requestCode', 'verifyCode', 'getShared'];
/** `deleteAccount` accepts a deleted user, so that it can be repeated. It has tests of its own. */
const USER_NAMES = ALL_NAMES.filter((name) => ![...PUBLIC_NAMES, 'deleteAccount'].includes(name));

const server = createTestServer();

function callFunction(userId: string | null, name: CallableName, input: unknown = {}) {
  return server.call(userId, name, input as never);
}

it('has exactly one handler for every contract', () => {
  expect(CALLABLES.map(({ name }) => name).sort()).toEqual([...ALL_NAMES].sort());
});

it.each([...USER_NAMES, 'deleteAccount' as const])(
  '%s refuses a signed-out caller',
  async (name) => {
    await expect(callFunction(null, name, { userId: randomUUID() })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  },
);

it.each(USER_NAMES)('%s refuses a deleted user', async (name) => {
  await expect(callFunction(randomUUID(), name)).rejects.toMatchObject({ code: 'account_deleted' });
});

it.each(USER_NAMES)('%s refuses a user whose deletion has started', async (name) => {
  const user = await server.seedUser({ deletionStartedAt: TEST_TIMESTAMP });

  await expect(callFunction(user.id, name)).rejects.toMatchObject({ code: 'account_deleted' });
});

describe.each([[null], ['text'], [[]]])('with the input %j', (input) => {
  it.each(ALL_NAMES)('%s rejects with invalid_input', async (name) => {
    const user = await server.seedUser();

    await expect(callFunction(user.id, name, input)).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});
