import { createMemoryStorage } from '@/test/support/memoryStorage';
import { createUserStorage } from './userStorage';

describe('createUserStorage', () => {
  it('lists only the keys of its own user', async () => {
    const storage = createMemoryStorage();
    const { signal } = new AbortController();
    await createUserStorage(storage, 'first', signal).setItem('queue', '1');
    await createUserStorage(storage, 'second', signal).setItem('account', '2');

    expect(await createUserStorage(storage, 'first', signal).getAllKeys()).toEqual(['queue']);
  });

  it('ignores a write after the session has ended', async () => {
    const storage = createMemoryStorage();

    await createUserStorage(storage, 'first', AbortSignal.abort()).setItem('account', '1');

    expect(await storage.getAllKeys()).toEqual([]);
  });
});
