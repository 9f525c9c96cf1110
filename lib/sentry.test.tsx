import { text as readText } from 'node:stream/consumers';
import { addBreadcrumb, close, flush, getClient, setUser } from '@sentry/react-native';
import { startLoopbackServer } from '@/test/support/loopbackServer';
import { createSentryCrashReporter } from './sentry';

const PRIVATE_VALUES = [
  'investor@example.com',
  'Oil doubles after a blockade',
  'NVDA',
  'Zk3xQ9vLm2Pq7RtYw5HbAc',
];
const PRIVATE_TEXT = PRIVATE_VALUES.join(' ');
const SHARE_URL = `https://example.com/s/${PRIVATE_VALUES[3]}`;

let server: Awaited<ReturnType<typeof startLoopbackServer>>;
let envelopes: string[];

beforeEach(async () => {
  // In a development build, the SDK sends each stack to Metro for symbolication.
  jest.replaceProperty(globalThis as typeof globalThis & { __DEV__: boolean }, '__DEV__', false);
  envelopes = [];
  server = await startLoopbackServer(async (request, response) => {
    envelopes.push(await readText(request));
    response.end();
  });
});

afterEach(async () => {
  await close();
  await server.close();
});

function createReporter() {
  return createSentryCrashReporter(`${server.url.replace('//', '//key@')}/1`);
}

function findPrivateValues() {
  return PRIVATE_VALUES.filter((value) => envelopes.join().includes(value));
}

it('does not start Sentry without a DSN', () => {
  createSentryCrashReporter(undefined).reportError(new Error('Unexpected'));

  expect(getClient()).toBeUndefined();
});

it('sends the type and the stack of an error', async () => {
  function throwRangeError() {
    throw new RangeError('Unexpected');
  }

  await Promise.resolve().then(throwRangeError).catch(createReporter().reportError);
  await flush();

  const [exception] = JSON.parse(envelopes[0].split('\n')[2]).exception.values;
  expect(exception.type).toBe('RangeError');
  expect(exception.stacktrace.frames.at(-1).function).toBe('throwRangeError');
});

it.each([
  ['a message', new Error(PRIVATE_TEXT)],
  ['a message that resembles a stack', new Error(`Failed\n${PRIVATE_TEXT} ${SHARE_URL}`)],
  ['a cause', new Error('Unexpected', { cause: new Error(PRIVATE_TEXT) })],
  ['a property', Object.assign(new Error('Unexpected'), { input: PRIVATE_TEXT })],
  ['a thrown string', PRIVATE_TEXT],
  ['a thrown object', { NVDA: PRIVATE_TEXT }],
])('sends nothing that %s quotes', async (_description, error) => {
  createReporter().reportError(error);
  await flush();

  expect(envelopes).toHaveLength(1);
  expect(findPrivateValues()).toEqual([]);
});

it('sends no breadcrumb and no user', async () => {
  const reporter = createReporter();
  addBreadcrumb({ message: PRIVATE_TEXT, data: { url: SHARE_URL } });
  setUser({ email: PRIVATE_VALUES[0] });

  reporter.reportError(new Error('Unexpected'));
  await flush();

  expect(envelopes).toHaveLength(1);
  expect(findPrivateValues()).toEqual([]);
});

it('does not throw when the connection to Sentry fails', async () => {
  await server.close();
  server = await startLoopbackServer((request) => request.socket.destroy());

  createReporter().reportError(new Error('Unexpected'));

  await expect(flush()).resolves.toBe(true);
});
