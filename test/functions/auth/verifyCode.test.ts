import { z } from 'zod';
import { getErrorCode } from '@/domain/errors';
import { MINUTE_MS } from '@/domain/time';
import { createSignInServer, EMAIL } from './signInServer';

let server: ReturnType<typeof createSignInServer>;

beforeEach(() => {
  server = createSignInServer();
});

function getOutcome(code: string, email = EMAIL) {
  return server.verifyCode(code, email).then(() => 'signed_in', getErrorCode);
}

async function submitWrongCodes(attemptCount: number) {
  const outcomes = [];
  for (let index = 0; index < attemptCount; index++) {
    outcomes.push(await getOutcome(server.mailer.getWrongCode()));
  }
  return outcomes;
}

describe('the account', () => {
  it('is created on the free plan with the device’s disclaimerAcceptedAt', async () => {
    const code = await server.requestCode();

    const userId = await server.verifyCode(code, EMAIL, '2027-01-09T01:02:03.000Z');

    expect(await server.readUser(userId)).toEqual({
      schemaVersion: 1,
      id: userId,
      email: EMAIL,
      plan: 'free',
      planExpiresAt: null,
      analysesUsed: 0,
      quotaResetAt: '2027-02-01T00:00:00.000Z',
      revision: 1,
      savedResultsRevision: 0,
      disclaimerAcceptedAt: '2027-01-09T01:02:03.000Z',
      createdAt: '2027-01-10T09:00:00.000Z',
      deletionStartedAt: null,
    });
  });

  it('has a UUID as its id', async () => {
    expect(z.uuid().safeParse(await server.signIn()).success).toBe(true);
  });

  it('caps disclaimerAcceptedAt at the server’s time', async () => {
    const code = await server.requestCode();

    const userId = await server.verifyCode(code, EMAIL, '2030-01-01T00:00:00.000Z');

    expect((await server.readUser(userId)).disclaimerAcceptedAt).toBe('2027-01-10T09:00:00.000Z');
  });

  it('is found again, unchanged, by the address in another case', async () => {
    const user = await server.seedUser({ email: EMAIL, plan: 'pro', analysesUsed: 2 });

    const userId = await server.signIn(' INVESTOR@example.com');

    expect(await server.readUser(userId)).toEqual(user);
  });

  it('is not taken from an Auth user who claims the same address', async () => {
    const otherUser = await server.seedUser();
    await server.dependencies.auth.createUser({ uid: otherUser.id, email: EMAIL });

    expect(await server.signIn()).not.toBe(otherUser.id);
  });
});

describe('a code', () => {
  it('works once', async () => {
    const code = await server.requestCode();

    expect([await getOutcome(code), await getOutcome(code)]).toEqual(['signed_in', 'code_expired']);
  });

  it('works once when it is sent twice concurrently', async () => {
    const code = await server.requestCode();

    const outcomes = await Promise.all([getOutcome(code), getOutcome(code)]);

    expect(outcomes.sort()).toEqual(['code_expired', 'signed_in']);
  });

  it.each([
    [10 * MINUTE_MS - 1, 'signed_in'],
    [10 * MINUTE_MS, 'code_expired'],
  ])('after %i ms gives %s', async (ageMs, expectedOutcome) => {
    const code = await server.requestCode();
    server.advanceTime(ageMs);

    expect(await getOutcome(code)).toBe(expectedOutcome);
  });

  it('does not sign in to another user’s account', async () => {
    const otherUser = await server.seedUser();
    const code = await server.requestCode();

    expect(await getOutcome(code, otherUser.email)).toBe('code_expired');
  });
});

describe('the limit of five attempts', () => {
  it('accepts the right code as the fifth attempt', async () => {
    const code = await server.requestCode();
    await submitWrongCodes(4);

    expect(await getOutcome(code)).toBe('signed_in');
  });

  it('refuses the right code as the sixth attempt', async () => {
    const code = await server.requestCode();
    await submitWrongCodes(5);

    expect(await getOutcome(code)).toBe('code_attempts_exceeded');
  });

  it('starts again with a new code', async () => {
    await server.requestCode();
    await submitWrongCodes(5);

    expect(await getOutcome(await server.requestCode())).toBe('signed_in');
  });

  it('holds under concurrent guesses', async () => {
    await server.requestCode();

    const outcomes = await Promise.all(
      Array.from({ length: 8 }, () => getOutcome(server.mailer.getWrongCode())),
    );

    // The fifth wrong guess already reports code_attempts_exceeded.
    expect(outcomes.filter((outcome) => outcome === 'code_wrong')).toHaveLength(4);
  });
});
