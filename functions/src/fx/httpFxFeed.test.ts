import { startLoopbackServer } from '@/test/support/loopbackServer';
import { createHttpFxFeed, readFxFeedSettings } from './httpFxFeed';

async function fetchRatesFrom(handleRequest, timeoutMs = 5_000) {
  const server = await startLoopbackServer(handleRequest);
  const feed = createHttpFxFeed({ url: server.url, attribution: null, timeoutMs });
  return feed.fetchRates().finally(server.close);
}

function respondWith(body, status = 200) {
  return (_request, response) => response.writeHead(status).end(JSON.stringify(body));
}

describe('createHttpFxFeed', () => {
  it.each([
    ['base_code', { result: 'success', base_code: 'USD', rates: { USD: 1, AUD: 1.52 } }],
    ['base, without USD', { base: 'USD', date: '2027-01-08', rates: { AUD: 1.52 } }],
    ['an array of quotes', [{ date: '2027-01-08', base: 'USD', quote: 'AUD', rate: 1.52 }]],
  ])('reads a response with %s', async (_layout, body) => {
    const { rates } = await fetchRatesFrom(respondWith(body));

    expect(rates).toEqual({ USD: '1', AUD: '1.52' });
  });

  it('writes a small rate without an exponent', async () => {
    const { rates } = await fetchRatesFrom(respondWith({ base: 'USD', rates: { XAU: 1.2e-7 } }));

    expect(rates.XAU).toBe('0.00000012');
  });

  it('drops entries that are not positive rates of a three-letter code', async () => {
    const body = { base: 'USD', rates: { AUD: 1.5, EUR: 0, JPY: -1, CAD: null, DOGE: 4 } };

    const { rates } = await fetchRatesFrom(respondWith(body));

    expect(rates).toEqual({ USD: '1', AUD: '1.5' });
  });

  it.each([
    ['an error body with status 200', { result: 'error', 'error-type': 'unsupported-code' }],
    ['another base currency', { base: 'EUR', rates: { AUD: 1.7 } }],
    ['no rates', { base: 'USD', rates: {} }],
  ])('rejects %s', async (_fault, body) => {
    await expect(fetchRatesFrom(respondWith(body))).rejects.toThrow();
  });

  it('rejects an error status', async () => {
    await expect(fetchRatesFrom(respondWith({}, 429))).rejects.toThrow('status 429');
  });

  it('rejects a stalled response after the timeout', async () => {
    const stallResponse = (_request, response) => response.write('{');

    await expect(fetchRatesFrom(stallResponse, 50)).rejects.toMatchObject({
      message: expect.stringContaining('aborted'),
    });
  });
});

describe('readFxFeedSettings', () => {
  it('names the missing variable', () => {
    jest.replaceProperty(process, 'env', {});

    expect(readFxFeedSettings).toThrow('FX_FEED_URL');
  });
});
