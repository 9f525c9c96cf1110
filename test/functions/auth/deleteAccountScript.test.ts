import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createSignInServer, EMAIL, readAllDocuments } from './signInServer';

/** The script inherits the emulators' addresses from this process. */
function runScript(server: ReturnType<typeof createSignInServer>, ...scriptArguments: string[]) {
  const { auth, signInSecret } = server.dependencies;
  const env = {
    ...process.env,
    GOOGLE_CLOUD_PROJECT: auth.app.options.projectId,
    SIGN_IN_SECRET: signInSecret,
  };
  const npmArguments = ['run', '--silent', 'delete:account', '--', ...scriptArguments];
  return promisify(execFile)('npm', npmArguments, { env });
}

it('deletes the account of an address in any case', async () => {
  const server = createSignInServer();
  await server.dependencies.auth.createUser({ uid: await server.signIn() });

  await runScript(server, EMAIL.toUpperCase());

  // Only the client address's counter remains.
  expect(Object.keys(await readAllDocuments(server.firestore))).toEqual([
    expect.stringMatching(/^rateLimits\//),
  ]);
  expect((await server.dependencies.auth.listUsers()).users).toEqual([]);
});

it.each([
  [['other@example.com'], 'has no account with email other@example.com'],
  [[EMAIL, 'other@example.com'], 'Usage: npm run delete:account -- EMAIL'],
])('fails for the arguments %j and deletes nothing', async (scriptArguments, message) => {
  const server = createSignInServer();
  const user = await server.seedUser({ email: EMAIL });

  await expect(runScript(server, ...scriptArguments)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(message),
  });
  expect(await server.readUser(user.id)).toEqual(user);
});
