import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { createSmtpMailer } from './smtpMailer';

let server: SMTPServer;

afterEach(() => new Promise<void>((resolve) => server.close(resolve)));

/** Starts an SMTP server that requires the password `p@ss`, and returns a mailer for it. */
async function startMailServer(options: SMTPServerOptions = {}, timeoutMs = 10_000) {
  const messages: { recipients: string[]; source: string }[] = [];
  server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 10,
    onAuth: ({ username, password }, _session, callback) =>
      password === 'p@ss' ? callback(null, { user: username }) : callback(new Error('Refused')),
    onData(stream, { envelope }, callback) {
      void readText(stream).then((encodedSource) => {
        const source = encodedSource.replaceAll('=\r\n', '');
        messages.push({ recipients: envelope.rcptTo.map(({ address }) => address), source });
        callback();
      });
    },
    ...options,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.server.address() as AddressInfo;
  const url = `smtp://squall:p%40ss@127.0.0.1:${port}`;
  const mailer = createSmtpMailer({ url, sender: 'Squall <sign-in@example.com>', timeoutMs });
  return { mailer, messages };
}

it('delivers one message to one recipient', async () => {
  const { mailer, messages } = await startMailServer();

  await mailer.sendSignInCode('investor@example.com', '012345');

  expect(messages.map(({ recipients }) => recipients)).toEqual([['investor@example.com']]);
});

it.each([
  ['the sender', /^From: Squall <sign-in@example\.com>/m],
  ['the code in the subject', /^Subject: 012345 is your Squall sign-in code/m],
  ['the code in the plain part', /text\/plain.*Your sign-in code is 012345.*text\/html/s],
  ['the code in the HTML part', /text\/html.*>012345<\/p>/s],
])('writes %s', async (_description, expectedPattern) => {
  const { mailer, messages } = await startMailServer();

  await mailer.sendSignInCode('investor@example.com', '012345');

  expect(messages[0].source).toMatch(expectedPattern);
});

it('rejects when the server refuses the recipient', async () => {
  const { mailer } = await startMailServer({
    onRcptTo: (_address, _session, callback) => callback(new Error('No such mailbox')),
  });

  await expect(mailer.sendSignInCode('investor@example.com', '012345')).rejects.toMatchObject({
    code: 'EENVELOPE',
  });
});

it('rejects after timeoutMs when the server sends no greeting', async () => {
  const { mailer } = await startMailServer({ onConnect: () => {} }, 50);

  await expect(mailer.sendSignInCode('investor@example.com', '012345')).rejects.toMatchObject({
    code: 'ETIMEDOUT',
  });
});
