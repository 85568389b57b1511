import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { accountsApi } from '@twinpicks/core';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { freePort } from '../testing/process';
import { startTestServer } from '../testing/test-server';

it('says so while SMTP is down, and mails a working link once it is back', async () => {
  const port = await freePort();
  const server = await startTestServer({
    mailer: undefined,
    settings: { SMTP_URL: `smtp://127.0.0.1:${port}`, LOG_LEVEL: 'silent' },
  });
  onTestFinished(() => server.close());
  const ask = () =>
    server.anonymous.attempt(accountsApi.sendLink, { body: { email: 'ann@example.org' } });
  for (let tries = 0; tries < 6; tries++) {
    expect(await ask()).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  }

  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, { envelope }, done) => {
      received.push({ to: envelope.rcptTo[0].address, raw: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise(resolve => smtp.close(resolve)));

  expect((await ask()).status).toBe(202);
  const body = received[0].raw.replaceAll('=\r\n', '').replaceAll('=3D', '=');
  expect(received[0].to).toBe('ann@example.org');
  expect(body).toMatch(/code in the app: \d{6}/);
  const token = /token=([\w-]+)/.exec(body)[1];
  const { user } = await server.anonymous.call(accountsApi.verifyLink, { body: { token } });
  expect(user.email).toBe('ann@example.org');
});
