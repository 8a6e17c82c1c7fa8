import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { afterAll, expect, it, vi } from 'vitest';

import { signIn } from './client';
import { swimmer } from './records';
import { serverForTests } from './testServer';

const inbox = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 'mail-password' ? done(null, { user: username }) : done(new Error('Refused')),
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('bounce') ? new Error('No such user') : null),
  async onData(stream, { envelope }, done) {
    const [headers, ...body] = (await text(stream)).split('\r\n\r\n');
    inbox.push({
      to: envelope.rcptTo.map(({ address }) => address),
      headers,
      body: body.join('\n').replaceAll('=\r\n', ''),
    });
    done();
  },
});

const server = serverForTests(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    SMTP_URL: `smtp://club:mail-password@127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'Club <swim@example.org>',
  };
});
afterAll(() => new Promise((done) => smtp.close(done)));

const mailsTo = (email) => inbox.filter(({ to }) => to.join() === email);
const signInByMail = () =>
  signIn(server.url, (email) => /\d{6}/.exec(mailsTo(email).at(-1).body)[0]);

it('mails the code and prints nothing', async () => {
  const { user } = await signInByMail();
  expect(mailsTo(user.email)[0].headers).toContain('From: Club <swim@example.org>');
  const again = await server.anyone.call('POST', '/auth/otp/request', { email: user.email });
  expect(again.body).toEqual({ delivery: 'mail' });
  expect(server.printed).toEqual([]);
});

it('mails an invitation once, with the name as plain text', async () => {
  const owner = await (await signInByMail()).goPro();
  const mia = swimmer({ name: '<b>Mia</b>\r\nBcc: x@example.org' });
  await owner.push(mia);
  const invitation = { swimmerId: mia.record.id, viewerEmail: 'gran@example.org' };
  await owner.call('POST', '/shares', invitation);
  await owner.call('POST', '/shares', invitation);

  const [mail, ...more] = mailsTo('gran@example.org');
  expect(more).toEqual([]);
  expect(mail.body).toContain('<b>Mia</b> Bcc: x@example.org');
  expect(mail.headers).toContain('text/plain');
  expect(mail.headers).not.toContain('Bcc');
});

it('says when a code cannot be mailed, keeps an unmailed invitation, and logs no secret', async () => {
  const log = vi.spyOn(console, 'error').mockImplementation(() => {});
  const email = 'bounce@example.org';
  // More tries than an address has codes, since a failed mail uses none up.
  for (let count = 0; count < 6; count++) {
    const refused = await server.anyone.call('POST', '/auth/otp/request', { email });
    expect([refused.status, refused.body.error.code]).toEqual([502, 'mail_failed']);
  }

  const owner = await (await signInByMail()).goPro();
  const mia = swimmer();
  await owner.push(mia);
  const { body } = await owner.call('POST', '/shares', {
    swimmerId: mia.record.id,
    viewerEmail: email,
  });
  expect(body.status).toBe('pending');
  expect(log).toHaveBeenCalledTimes(7);
  expect(log.mock.calls.join()).not.toMatch(/mail-password|code is/);
  log.mockRestore();
});
