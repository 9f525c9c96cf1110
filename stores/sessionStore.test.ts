import { setImmediate as flushPromises } from 'node:timers/promises';
import { TEST_TIMESTAMP } from '@/test/builders';
import { createMemoryStorage } from '@/test/support/memoryStorage';
import { createSessionStore, SESSION_STORAGE_KEY } from './sessionStore';

const storedSession = { schemaVersion: 1, disclaimerAcceptedAt: TEST_TIMESTAMP, userId: 'first' };

function createDeviceStorage(sessionJson = JSON.stringify(storedSession)) {
  return createMemoryStorage([
    [SESSION_STORAGE_KEY, sessionJson],
    ['user/first/portfolio/1', '{}'],
    ['user/first/queue/1', '{}'],
  ]);
}

async function launchStore(storage = createDeviceStorage()) {
  const session = { subscribe: jest.fn(), signIn: jest.fn(), signOut: jest.fn() };
  const store = createSessionStore({ storage, session, crashReporter: { reportError: jest.fn() } });
  await flushPromises();
  return {
    store,
    storage,
    async reportUser(userId) {
      session.subscribe.mock.calls[0][0](userId);
      await flushPromises();
    },
  };
}

it('opens with the last user before Auth has reported', async () => {
  const { store } = await launchStore();

  expect(store.getState()).toMatchObject({ isHydrated: true, userId: 'first' });
});

it('opens signed out when the stored session is corrupt', async () => {
  const { store } = await launchStore(createDeviceStorage('{'));

  expect(store.getState()).toMatchObject({ isHydrated: true, userId: null });
});

describe.each([null, 'second'])('when Auth reports user %j', (userId) => {
  it('replaces the last user', async () => {
    const { store, reportUser } = await launchStore();
    await reportUser(userId);

    expect(store.getState().userId).toBe(userId);
  });

  it('opens with that user at the next launch', async () => {
    const { storage, reportUser } = await launchStore();
    await reportUser(userId);

    expect((await launchStore(storage)).store.getState().userId).toBe(userId);
  });
});

it.each([null, 'first'])('keeps every key when Auth reports user %j', async (userId) => {
  const { storage, reportUser } = await launchStore();
  await reportUser(userId);

  expect(await storage.getAllKeys()).toHaveLength(3);
});

it('keeps only the unsent edits of the last user when another signs in', async () => {
  const { storage, reportUser } = await launchStore();
  await reportUser('second');

  expect(await storage.getAllKeys()).toEqual([SESSION_STORAGE_KEY, 'user/first/queue/1']);
});
