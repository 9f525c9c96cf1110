import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { ZodError } from 'zod';
import { startLoopbackServer } from '@/test/support/loopbackServer';
import { createFirebaseApi, createFirebaseSession } from './firebase';

const handleRequest = jest.fn();
const app = initializeApp({ projectId: 'demo-test', apiKey: 'key' });
const auth = initializeAuth(app);
let server: Awaited<ReturnType<typeof startLoopbackServer>>;

beforeAll(async () => {
  server = await startLoopbackServer(handleRequest);
  connectAuthEmulator(auth, server.url, { disableWarnings: true });
});
afterAll(() => Promise.all([server.close(), deleteApp(app)]));

function respondWith(status: number, body: unknown) {
  handleRequest.mockImplementation((_request, response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body)),
  );
}

function callGetFxRates() {
  return createFirebaseApi(getFunctions(app, server.url)).call('getFxRates', {});
}

describe('createFirebaseApi', () => {
  it('returns the parsed output', async () => {
    respondWith(200, { result: { fxRates: null, unknownField: 1 } });

    await expect(callGetFxRates()).resolves.toEqual({ fxRates: null });
  });

  it.each([
    [
      'a handler’s error',
      429,
      { error: { details: { code: 'quota_exceeded' } } },
      'quota_exceeded',
    ],
    ['a refused ID token', 401, { error: { status: 'UNAUTHENTICATED' } }, 'unauthenticated'],
    ['a code that this version lacks', 400, { error: { details: { code: 'new' } } }, 'internal'],
    ['a gateway error', 503, 'Service Unavailable', 'network'],
    ['a captive portal’s page', 200, '<html>', 'network'],
  ])('maps %s to its error code', async (_, status, body, code) => {
    respondWith(status, body);

    await expect(callGetFxRates()).rejects.toMatchObject({ name: 'AppError', code });
  });

  it('maps a dropped connection to network', async () => {
    handleRequest.mockImplementation((request) => request.destroy());

    await expect(callGetFxRates()).rejects.toMatchObject({ code: 'network' });
  });

  it('rejects an output that breaks the contract as an unexpected error', async () => {
    respondWith(200, { result: { fxRates: 1 } });

    await expect(callGetFxRates()).rejects.toBeInstanceOf(ZodError);
  });
});

describe('createFirebaseSession', () => {
  it('maps a captive portal’s page during sign-in to network', async () => {
    respondWith(200, '<html>');

    await expect(createFirebaseSession(auth).signIn('token')).rejects.toMatchObject({
      code: 'network',
    });
  });

  it('passes on a refused custom token as an unexpected error', async () => {
    respondWith(400, { error: { message: 'INVALID_CUSTOM_TOKEN' } });

    await expect(createFirebaseSession(auth).signIn('token')).rejects.toMatchObject({
      code: 'auth/invalid-custom-token',
    });
  });
});
