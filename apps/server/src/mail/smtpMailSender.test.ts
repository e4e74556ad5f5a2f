import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { createServerClient } from '@cycling/test/support/serverClient';
import { startTestServer } from '@cycling/test/support/testServer';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { createSmtpMailSender } from './smtpMailSender';

const messages = [];
const smtpServer = new SMTPServer({
  allowInsecureAuth: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    done(password === 'p@ss' ? null : new Error('Invalid password'), { user: username }),
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('refused') ? new Error('Mailbox unavailable') : null),
  async onData(stream, { envelope }, done) {
    messages.push({
      recipients: envelope.rcptTo.map(({ address }) => address),
      source: await text(stream),
    });
    done();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
const server = await startTestServer({
  mailSender: createSmtpMailSender(
    `smtp://sender:p%40ss@127.0.0.1:${smtpServer.server.address().port}`,
    'Cycling <codes@example.com>',
  ),
});
const { sendRequest } = createServerClient(server.url);
afterAll(() => Promise.all([server.close(), new Promise((resolve) => smtpServer.close(resolve))]));

test('the code that arrives over SMTP signs in', async () => {
  const email = 'rider@example.com';
  expect((await sendRequest('POST', '/v1/auth/codes', { email })).status).toBe(204);
  expect(messages).toEqual([
    { recipients: [email], source: expect.stringContaining('From: Cycling <codes@example.com>') },
  ]);
  const [, code] = /Your sign-in code is (\d{6})/.exec(messages[0].source);
  expect((await sendRequest('POST', '/v1/auth/sessions', { email, code })).status).toBe(201);
});

test('a refused mail returns 503 and does not count toward the code limit', async () => {
  for (let attemptIndex = 0; attemptIndex < 6; attemptIndex++) {
    const { body } = await sendRequest('POST', '/v1/auth/codes', { email: 'refused@example.com' });
    expect(body.code).toBe('unavailable');
  }
});
