import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { authApi } from '#models/accounts/auth.api';
import { peopleApi } from '#models/people/people.api';
import { PASSWORD, startCampus } from '../../campus.testing';
import { readMailSettings } from '../../config/mail';
import { Mailer } from '../../providers/messages/mail';
import { startMailStandIn } from '../../providers/stand-ins/mail';

const MAIL = { to: 'ann@college.example', subject: 'Hello', text: 'Hello' };

/** A mailbox on loopback with no TLS, which wants a login and refuses more than 30 messages a minute. */
async function strictMailbox(nowMs = Date.now) {
  const seen = { logins: [], refusals: 0, taken: [] as { to: string; at: number }[] };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authMethods: ['PLAIN', 'XOAUTH2'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password, accessToken }, _, done) =>
      done(null, { user: seen.logins.push([username, password ?? accessToken]) }),
    onRcptTo({ address }, _, done) {
      if (seen.taken.filter(({ at }) => nowMs() - at < 60_000).length < 30)
        return done(void seen.taken.push({ to: address, at: nowMs() }));
      seen.refusals++;
      done(Object.assign(new Error('Rate exceeded'), { responseCode: 451 }));
    },
    onData: (stream, _, done) => void stream.on('end', done).resume(),
  }).on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((closed) => server.close(closed)));
  const SMTP_URL = `smtp://portal%40college.example:s%2Fcret@127.0.0.1:${server.server.address().port}`;
  return { seen, environment: { SMTP_URL, MAIL_FROM: 'portal@college.example' } };
}

function mailerFor(settings) {
  const mailer = new Mailer(settings, Date.now);
  onTestFinished(() => mailer.close());
  return mailer;
}

test('invitations are paced on one connection, and a reset goes before them', async () => {
  const { seen, environment } = await strictMailbox(() => Date.parse(campus.clock.now()));
  const campus = await startCampus({ environment });
  await campus.people('student', 70);
  await campus.admin.call(peopleApi.invite, { by: 'mail' });
  for (let seconds = 0; seen.taken.length < 71 && seconds < 300; seconds += 3) {
    campus.later(3);
    if (seconds === 54) await campus.visitor.call(authApi.requestReset, { email: campus.admin.user.email });
    await campus.runJobs();
    if (seconds === 54) expect(seen.taken.map(({ to }) => to)).toContain(campus.admin.user.email);
  }
  expect([seen.taken.length, seen.refusals, seen.logins]).toEqual([71, 0, [['portal@college.example', 's/cret']]]);
});

test('another machine gets neither the password nor a message without TLS', async () => {
  const tlsFor = (SMTP_URL: string) => readMailSettings({ SMTP_URL, MAIL_FROM: 'a@college.example' }).tls;
  expect(['smtp://mail.college.example?ignoreTLS=true', 'smtp://127.0.0.1.college.example'].map(tlsFor)).toEqual([
    'required',
    'required',
  ]);
  expect(['smtp://localhost:25', 'smtps://mail.college.example'].map(tlsFor)).toEqual(['if offered', 'from the start']);

  const { seen, environment } = await strictMailbox();
  await expect(mailerFor({ ...readMailSettings(environment), tls: 'required' }).send(MAIL)).rejects.toThrow('TLS');
  expect([seen.logins, seen.taken]).toEqual([[], []]);
});

test.each([
  [
    { SMTP_OAUTH_TENANT: 'college.example' },
    { grant_type: 'client_credentials', scope: 'https://outlook.office365.com/.default' },
  ],
  [{ SMTP_OAUTH_REFRESH_TOKEN: 'lasting' }, { grant_type: 'refresh_token', refresh_token: 'lasting' }],
])('OAuth signs in with a token and no password (%#)', async (provider, grant) => {
  const forms = [];
  const issuer = createServer(async (request, response) => {
    forms.push(Object.fromEntries(new URLSearchParams(await text(request))));
    response.end(JSON.stringify({ access_token: 'short-lived', expires_in: 3600 }));
  });
  await once(issuer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void issuer.close());
  const { seen, environment } = await strictMailbox();
  const client = { SMTP_OAUTH_CLIENT_ID: 'id', SMTP_OAUTH_CLIENT_SECRET: 'secret' };
  const SMTP_OAUTH_TOKEN_URL = `http://127.0.0.1:${issuer.address().port}`;
  const mailer = mailerFor(readMailSettings({ ...environment, ...client, ...provider, SMTP_OAUTH_TOKEN_URL }));
  await mailer.send(MAIL);
  await mailer.send(MAIL);
  expect(forms).toEqual([{ client_id: 'id', client_secret: 'secret', ...grant }]);
  expect([seen.logins, seen.taken.length]).toEqual([[['portal@college.example', 'short-lived']], 2]);
  expect(() => readMailSettings({ ...environment, ...client })).toThrow('SMTP_OAUTH_TENANT');
});

test('people are mailed when their credentials change, a changed address at the old one', async () => {
  const mail = await startMailStandIn();
  onTestFinished(mail.close);
  const campus = await startCampus({ environment: mail.environment });
  const student = await campus.person('student');
  await campus.admin.call(peopleApi.update, { id: student.id, email: 'new@college.example' });
  await campus.admin.call(authApi.changePassword, { currentPassword: PASSWORD, newPassword: 'amber window thistle' });
  await campus.runJobs();
  expect(mail.received).toMatchObject([
    { to: student.user.email, subject: 'Your e-mail address was changed', text: expect.stringContaining('Ada Admin') },
    { to: campus.admin.user.email, subject: 'Your password was changed' },
  ]);
  expect(await campus.noticesOf(campus.admin)).toEqual(['Your password was changed']);
});

const { TEST_SMTP_URL, TEST_MAILPIT_URL } = process.env;

test.skipIf(!TEST_MAILPIT_URL)('Mailpit takes a reset link over STARTTLS, and the link works', async () => {
  const campus = await startCampus({
    environment: { SMTP_URL: TEST_SMTP_URL, MAIL_FROM: 'Collège <portal@college.example>' },
    institution: { name: 'Collège Zoë' },
  });
  const email = `${crypto.randomUUID()}@college.example`;
  await campus.person('student', { email, name: '李明' });
  await campus.visitor.call(authApi.requestReset, { email });
  await campus.runJobs();
  const ask = async (path: string) => (await fetch(`${TEST_MAILPIT_URL}/api/v1/${path}`)).json();
  const { messages } = await ask(`search?query=to:${email}`);
  const message = await ask(`message/${messages[0].ID}`);
  expect(message).toMatchObject({
    Subject: 'Reset your Collège Zoë password',
    From: { Name: 'Collège' },
    Text: expect.stringContaining('李明'),
  });
  const token = /#token=(\S+)/.exec(message.Text)[1];
  expect(await campus.visitor.call(authApi.setPassword, { token, newPassword: 'amber window thistle' })).toEqual({
    email,
  });

  // Its certificate is of its own making, which would not do for another machine.
  const elsewhere = mailerFor({ ...campus.runtime.settings.mail, tls: 'required' });
  await expect(elsewhere.send(MAIL)).rejects.toThrow('certificate');
});
