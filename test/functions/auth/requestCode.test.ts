import { createHash } from 'node:crypto';
import { HOUR_MS } from '@/domain/time';
import { takeLoggedErrors } from '../loggedErrors';
import { createSignInServer, EMAIL, readAllDocuments } from './signInServer';

let server: ReturnType<typeof createSignInServer>;

beforeEach(() => {
  server = createSignInServer();
});

async function requestCodes(requestCount: number, getRequest: (index: number) => [string, string]) {
  for (let index = 0; index < requestCount; index++) await server.requestCode(...getRequest(index));
}

it('sends a six-digit code to the trimmed, lower-case address', async () => {
  await server.requestCode('  Investor@Example.com ');

  expect(server.mailer.messages).toEqual([
    { email: EMAIL, code: expect.stringMatching(/^\d{6}$/) },
  ]);
});

it('responds in the same way whether or not the account exists', async () => {
  const user = await server.seedUser();

  const responses = [
    await server.call(null, 'requestCode', { email: user.email }),
    await server.call(null, 'requestCode', { email: 'unknown@example.com' }),
  ];

  expect(responses).toEqual([{}, {}]);
});

it('stores no code, email or client address, in plain text or as an unkeyed hash', async () => {
  const code = await server.requestCode(EMAIL, '192.0.2.1');

  const storedText = JSON.stringify(await readAllDocuments(server.firestore));

  const values = [code, EMAIL, '192.0.2.1'];
  const hashes = values.map((value) => createHash('sha256').update(value).digest('hex'));
  expect(storedText).toContain('signInCodes/');
  expect(storedText).not.toMatch(new RegExp(`\\b(${[...values, ...hashes].join('|')})\\b`));
});

it.each(['a@example.com\r\nBcc: b@example.com', 'a@example.com, b@example.com'])(
  'sends nothing to %j',
  async (email) => {
    await expect(server.requestCode(email)).rejects.toMatchObject({ code: 'invalid_input' });

    expect(server.mailer.messages).toEqual([]);
  },
);

it('reports a mail failure as mail_unavailable, and logs it without the address', async () => {
  const error = Object.assign(new Error(`550 <${EMAIL}> is unknown`), { code: 'EENVELOPE' });
  jest.spyOn(server.mailer, 'sendSignInCode').mockRejectedValueOnce(error);

  await expect(server.requestCode()).rejects.toMatchObject({ code: 'mail_unavailable' });
  expect(takeLoggedErrors()).toEqual([['The sign-in email was not sent', { code: 'EENVELOPE' }]]);
});

describe('rate limits', () => {
  it('refuses a sixth request for one address in an hour, from any client', async () => {
    await requestCodes(5, (index) => [EMAIL, `192.0.2.${index}`]);

    await expect(server.requestCode(EMAIL.toUpperCase(), '192.0.2.99')).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });

  it('keeps the last code valid after a refused request', async () => {
    await requestCodes(5, () => [EMAIL, '192.0.2.1']);
    await Promise.allSettled([server.requestCode()]);

    await expect(server.verifyCode(server.mailer.getLatestCode())).resolves.toBeDefined();
  });

  it('accepts the address again an hour later', async () => {
    await requestCodes(5, () => [EMAIL, '192.0.2.1']);
    server.advanceTime(HOUR_MS);

    await server.requestCode();

    expect(server.mailer.messages).toHaveLength(6);
  });

  it('refuses a 21st request for one address in a day', async () => {
    await requestCodes(20, () => {
      server.advanceTime(HOUR_MS);
      return [EMAIL, '192.0.2.1'];
    });

    await expect(server.requestCode()).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('refuses a 61st request from one client in an hour, for any address', async () => {
    await requestCodes(60, (index) => [`investor${index}@example.com`, '192.0.2.1']);

    await expect(server.requestCode(EMAIL, '192.0.2.1')).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });
});
