import { createMemoryStorage } from '@/test/support/memoryStorage';
import { createTestScope } from '@/test/support/testScope';

function createScope() {
  const call = jest.fn().mockResolvedValue({ runs: [], nextCursor: null });
  return {
    call,
    ...createTestScope({ userId: 'user', api: { call }, storage: createMemoryStorage() }),
  };
}

it('sends no call after the session has ended', async () => {
  const { scope, call, endSession } = createScope();
  endSession();

  await expect(scope.api.call('listRuns', { cursor: null })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  expect(call).not.toHaveBeenCalled();
});

it('discards a response that arrives after the session has ended', async () => {
  const { scope, endSession } = createScope();
  const response = scope.api.call('listRuns', { cursor: null });
  endSession();

  await expect(response).rejects.toMatchObject({ code: 'unauthenticated' });
});
