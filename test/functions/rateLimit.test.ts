import { addMilliseconds } from '@/domain/time';
import { consumeRateLimits, getKeyedCounter } from '@/functions/src/rateLimit';
import { TEST_TIMESTAMP } from '../builders';
import { createTestServer } from './harness';

const LIMIT = { name: 'test', maxCount: 2, windowMs: 1000 };

function createLimiter() {
  const { firestore } = createTestServer();
  /** Resolves with `allowed` or the error code. */
  function consumeAt(elapsedMs: number, keys = ['first']) {
    const counters = keys.map((key) => getKeyedCounter(firestore, LIMIT, key));
    const now = addMilliseconds(new Date(TEST_TIMESTAMP), elapsedMs);
    return firestore
      .runTransaction((transaction) => consumeRateLimits(transaction, counters, now))
      .then(
        () => 'allowed',
        (error) => error.code,
      );
  }
  return { firestore, consumeAt };
}

describe('consumeRateLimits', () => {
  it.each([
    [999, 'rate_limited'],
    [1000, 'allowed'],
  ])('at %i ms after the oldest event of a full window gives %s', async (elapsedMs, expected) => {
    const { consumeAt } = createLimiter();
    await consumeAt(0);
    await consumeAt(500);

    expect(await consumeAt(elapsedMs)).toBe(expected);
  });

  it('holds under concurrent events', async () => {
    const { consumeAt } = createLimiter();

    const outcomes = await Promise.all([consumeAt(0), consumeAt(0), consumeAt(0), consumeAt(0)]);

    expect(outcomes.sort()).toEqual(['allowed', 'allowed', 'rate_limited', 'rate_limited']);
  });

  it('records the event in no counter when one is full', async () => {
    const { consumeAt } = createLimiter();
    await consumeAt(0, ['first', 'second']);
    await consumeAt(0, ['second']);

    expect(await consumeAt(0, ['first', 'second'])).toBe('rate_limited');
    expect(await consumeAt(0, ['first'])).toBe('allowed');
  });

  it('does not store the key', async () => {
    const { firestore, consumeAt } = createLimiter();
    await consumeAt(0, ['investor@example.com']);

    const { docs } = await firestore.collection('rateLimits').get();

    expect(docs).toHaveLength(1);
    expect(JSON.stringify([docs[0]?.id, docs[0]?.data()])).not.toContain('investor');
  });
});
