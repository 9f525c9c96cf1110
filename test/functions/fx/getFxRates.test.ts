import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { TEST_TIMESTAMP } from '../../builders';
import { createTestServer } from '../harness';

async function createFxServer() {
  const fetchRates = jest.fn(async () => ({ rates: { USD: '1', AUD: '1.5' }, attribution: null }));
  const server = createTestServer({ fxFeed: { fetchRates } });
  const user = await server.seedUser();
  const getRates = async () => (await server.call(user.id, 'getFxRates', {})).fxRates;
  return { server, fetchRates, getRates };
}

describe('getFxRates', () => {
  it('returns the rates of the feed with the time of the fetch', async () => {
    const { getRates } = await createFxServer();

    expect(await getRates()).toMatchObject({ rates: { AUD: '1.5' }, fetchedAt: TEST_TIMESTAMP });
  });

  it('serves the cache for an hour', async () => {
    const { server, fetchRates, getRates } = await createFxServer();
    await getRates();
    server.advanceTime(HOUR_MS - 1);

    await getRates();

    expect(fetchRates).toHaveBeenCalledTimes(1);
  });

  it('refreshes the cache after an hour', async () => {
    const { server, getRates } = await createFxServer();
    await getRates();
    server.advanceTime(HOUR_MS);

    expect(await getRates()).toMatchObject({ fetchedAt: '2027-01-10T10:00:00.000Z' });
  });

  it('serves an old cache with its original time when the feed fails', async () => {
    const { server, fetchRates, getRates } = await createFxServer();
    await getRates();
    server.advanceTime(3 * DAY_MS);
    fetchRates.mockRejectedValue(new Error('Feed is down'));

    expect(await getRates()).toMatchObject({ rates: { AUD: '1.5' }, fetchedAt: TEST_TIMESTAMP });
  });

  it('does not call a failed feed again within five minutes', async () => {
    const { server, fetchRates, getRates } = await createFxServer();
    await getRates();
    server.advanceTime(HOUR_MS);
    fetchRates.mockClear().mockRejectedValue(new Error('Feed is down'));
    await getRates();
    server.advanceTime(4 * MINUTE_MS);

    await getRates();

    expect(fetchRates).toHaveBeenCalledTimes(1);
  });

  it('does not cache rates that it could not read back', async () => {
    const { fetchRates, getRates } = await createFxServer();
    fetchRates.mockResolvedValueOnce({ rates: { USD: '1', AUD: '0' }, attribution: null });
    await getRates();

    expect(await getRates()).toMatchObject({ rates: { AUD: '1.5' } });
  });

  it('returns null when the feed fails and there is no cache', async () => {
    const { fetchRates, getRates } = await createFxServer();
    fetchRates.mockRejectedValue(new Error('Feed is down'));

    expect(await getRates()).toBeNull();
  });
});
