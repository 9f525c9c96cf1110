import { buildUser } from '@/test/builders';
import { getQuota } from './quota';

const RESET_AT = '2027-01-01T00:00:00.000Z';
const LAST_INSTANT = new Date('2026-12-31T23:59:59.999Z');

describe('getQuota', () => {
  it('counts used analyses until the last instant of the UTC month', () => {
    const user = buildUser({ analysesUsed: 3, quotaResetAt: RESET_AT });

    expect(getQuota(user, LAST_INSTANT)).toMatchObject({ remainingCount: 0, resetAt: RESET_AT });
  });

  it('resets at the start of the next UTC month', () => {
    const user = buildUser({ analysesUsed: 3, quotaResetAt: RESET_AT });

    expect(getQuota(user, new Date(RESET_AT))).toMatchObject({
      remainingCount: 3,
      resetAt: '2027-02-01T00:00:00.000Z',
    });
  });

  it('allows a subscriber 100 analyses', () => {
    expect(getQuota(buildUser({ plan: 'pro' }), LAST_INSTANT).limit).toBe(100);
  });

  it('applies the free limit once the subscription has expired', () => {
    const user = buildUser({
      plan: 'pro',
      planExpiresAt: '2026-12-20T00:00:00.000Z',
      analysesUsed: 40,
      quotaResetAt: RESET_AT,
    });

    expect(getQuota(user, LAST_INSTANT)).toMatchObject({ limit: 3, remainingCount: 0 });
  });
});
