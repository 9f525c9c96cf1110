import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { assertNodeVersion, assertPortIsFree, requireProgram } from './prerequisites';

afterEach(() => jest.restoreAllMocks());

it('names a missing program and how to install it', () => {
  jest.replaceProperty(process, 'env', { PATH: __dirname });

  expect(() => requireProgram('java')).toThrow('`java` is not on PATH. Install a Java runtime');
});

it.each(['18.20.0', '20.18.3'])('rejects Node %s', (version) => {
  expect(() => assertNodeVersion(version)).toThrow(`20.19 or newer is required, found ${version}`);
});

it.each(['20.19.0', '22.0.0'])('accepts Node %s', (version) => {
  expect(() => assertNodeVersion(version)).not.toThrow();
});

it('names an occupied port and its service', async () => {
  const server = createServer().listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  await expect(assertPortIsFree('auth', '127.0.0.1', port)).rejects.toThrow(
    `Port ${port} (auth) is in use.`,
  );
  server.close();
});
