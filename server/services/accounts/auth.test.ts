import { describe, expect, onTestFinished, test } from 'vitest';
import { authApi } from '#models/accounts/auth.api';
import { coursesApi } from '#models/courses/courses.api';
import { peopleApi } from '#models/people/people.api';
import { openStage, PASSWORD, startCampus, useCampus, type Campus } from '../../campus.testing';
import { hashPassword } from '../../providers/accounts/passwords';
import { startMailStandIn } from '../../providers/stand-ins/mail';

const ANOTHER = 'amber window thistle';
const passwordHash = await hashPassword(PASSWORD);

const login = (campus: Campus, email: string, password = PASSWORD, more = {}) =>
  campus.visitor.send(authApi.login, { email, password, ...more });
const refresh = (campus: Campus, refreshToken: string, attempt?: string) =>
  campus.visitor.send(authApi.refresh, { refreshToken, attempt });
const me = (campus: Campus, token: string) => campus.withToken(token).send(authApi.me);

async function signedInStudent(campus: Campus) {
  const { user } = await campus.person('student', { passwordHash });
  return { ...(await login(campus, user.email)).body, email: user.email };
}

test('set-up needs the printed token, and works once', async () => {
  const { stage, close } = await openStage({ environment: { SETUP_TOKEN: 'printed' } });
  onTestFinished(close);
  const details = {
    institution: { name: 'College', timeZone: 'Asia/Kolkata', currency: 'INR' },
    admin: { name: 'Ada', email: 'Ada@College.example', password: PASSWORD },
  };
  expect((await stage.visitor.send(authApi.setup, { ...details, token: 'guess' })).status).toBe(403);
  const both = await Promise.all([1, 2].map(() => stage.visitor.send(authApi.setup, { ...details, token: 'printed' })));
  expect(both.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect(both.find(({ status }) => status === 201).body.user).toMatchObject({
    email: 'ada@college.example',
    role: 'admin',
  });
});

describe('signing in', () => {
  const campus = useCampus();

  test('a temporary password opens nothing but the change of password', async () => {
    const { email, temporaryPassword } = await campus.admin.call(peopleApi.create, {
      name: 'New',
      email: 'new@college.example',
      role: 'student',
    });
    const { body } = await login(campus, email.toUpperCase(), temporaryPassword);
    const newcomer = campus.withToken(body.accessToken);
    expect(body.mustChangePassword).toBe(true);
    expect((await newcomer.send(coursesApi.list)).body.code).toBe('must_change_password');

    const changed = await newcomer.call(authApi.changePassword, {
      currentPassword: temporaryPassword,
      newPassword: ANOTHER,
    });
    expect((await campus.withToken(changed.accessToken).send(coursesApi.list)).status).toBe(200);
    expect((await login(campus, email, temporaryPassword)).status).toBe(401);
  });

  test.each([
    'short',
    'password1234',
    'Password123456!',
    'qwertyuiopasdf',
    'abcabcabcabc',
    '123456789012',
    'Test College 2027',
  ])('refuses %s as a new password', async (newPassword) => {
    const answer = await campus.admin.send(authApi.changePassword, { currentPassword: PASSWORD, newPassword });
    expect(answer).toMatchObject({ status: 422, body: { fields: { newPassword: expect.any(String) } } });
  });

  test('an unknown address is answered like a wrong password', async () => {
    const { email } = await signedInStudent(campus);
    expect((await login(campus, 'nobody@college.example')).body).toEqual((await login(campus, email, 'wrong')).body);
  });

  test('changing the password ends the other sign-ins', async () => {
    const phone = await signedInStudent(campus);
    const laptop = (await login(campus, phone.email)).body;
    await campus
      .withToken(laptop.accessToken)
      .call(authApi.changePassword, { currentPassword: PASSWORD, newPassword: ANOTHER });
    expect([(await me(campus, phone.accessToken)).status, (await refresh(campus, phone.refreshToken)).status]).toEqual([
      401, 401,
    ]);
  });

  test('deactivation counts on the next request, and reactivation revives no sign-in', async () => {
    const { accessToken, refreshToken, user } = await signedInStudent(campus);
    await campus.admin.call(peopleApi.update, { id: user.id, active: false });
    for (const answer of [
      await me(campus, accessToken),
      await refresh(campus, refreshToken),
      await login(campus, user.email),
    ]) {
      expect(answer).toMatchObject({ status: 403, body: { code: 'inactive' } });
    }
    await campus.admin.call(peopleApi.update, { id: user.id, active: true });
    expect((await me(campus, accessToken)).status).toBe(401);
  });

  test('signing out ends both tokens', async () => {
    const { accessToken, refreshToken } = await signedInStudent(campus);
    await campus.visitor.call(authApi.logout, { refreshToken });
    expect([(await me(campus, accessToken)).status, (await refresh(campus, refreshToken)).status]).toEqual([401, 401]);
  });

  test("the browser's refresh token is only in an HttpOnly cookie", async () => {
    const { email } = await signedInStudent(campus);
    const { body, headers } = await login(campus, email, PASSWORD, { cookie: true });
    expect(body.refreshToken).toBeUndefined();
    expect(headers['set-cookie']).toMatch(/HttpOnly.*SameSite=Strict/);
    const cookie = String(headers['set-cookie']).split(';')[0];
    expect((await campus.visitor.send(authApi.refresh, { cookie: true }, { headers: { cookie } })).status).toBe(200);
  });

  test('an access token expires, and a replaced refresh token works only for a moment', async () => {
    const first = await signedInStudent(campus);
    campus.later(16 * 60);
    expect((await me(campus, first.accessToken)).status).toBe(401);

    await refresh(campus, first.refreshToken);
    campus.later(30);
    const retried = (await refresh(campus, first.refreshToken)).body;
    expect((await me(campus, retried.accessToken)).status).toBe(200);

    campus.later(120);
    expect((await refresh(campus, first.refreshToken)).status).toBe(401);
    expect((await refresh(campus, retried.refreshToken)).status).toBe(401);
  });

  test('a refresh whose reply was lost can be repeated days later, until its successor is used', async () => {
    const first = await signedInStudent(campus);
    const attempt = crypto.randomUUID();
    await refresh(campus, first.refreshToken, attempt);
    campus.later(3 * 86_400);
    const repeated = (await refresh(campus, first.refreshToken, attempt)).body;
    const next = (await refresh(campus, repeated.refreshToken, crypto.randomUUID())).body;
    expect((await me(campus, next.accessToken)).status).toBe(200);

    expect((await refresh(campus, first.refreshToken, attempt)).status).toBe(401);
    expect((await me(campus, next.accessToken)).status).toBe(401);
  });

  test.each([crypto.randomUUID(), undefined])(
    'a copied refresh token is not taken for a repeat (%#)',
    async (other) => {
      const first = await signedInStudent(campus);
      const next = (await refresh(campus, first.refreshToken, crypto.randomUUID())).body;
      campus.later(120);
      expect((await refresh(campus, first.refreshToken, other)).status).toBe(401);
      expect((await me(campus, next.accessToken)).status).toBe(401);
    },
  );

  test('a sign-in that is left unused ends', async () => {
    const { refreshToken } = await signedInStudent(campus);
    campus.later(31 * 86_400);
    expect((await refresh(campus, refreshToken)).status).toBe(401);
  });

  test("a stranger's failures delay strangers, but not a known device, and not for ever", async () => {
    const { email, deviceToken } = await signedInStudent(campus);
    campus.later(0);
    const guesses = await Promise.all(Array.from({ length: 8 }, (_, guess) => login(campus, email, `guess ${guess}`)));
    expect(guesses.map(({ status }) => status).sort()).toEqual([401, 401, 401, 401, 401, 429, 429, 429]);

    const delayed = await login(campus, email);
    expect(delayed.status).toBe(429);
    expect((await login(campus, email, PASSWORD, { deviceToken: '1.forged' })).status).toBe(429);
    expect((await login(campus, email, PASSWORD, { deviceToken })).status).toBe(200);
    campus.later(Number(delayed.headers['retry-after']));
    expect((await login(campus, email)).status).toBe(200);
  });
});

describe('mailed links', () => {
  async function campusWithMail() {
    const mail = await startMailStandIn();
    onTestFinished(mail.close);
    return { campus: await startCampus({ environment: mail.environment }), mail };
  }
  const tokenIn = ({ text }) => /set-password#token=(\S+)/.exec(text)[1];

  test('a reset link works once, ends old sign-ins, and expires', async () => {
    const { campus, mail } = await campusWithMail();
    const { email, accessToken } = await signedInStudent(campus);
    await campus.visitor.call(authApi.requestReset, { email });
    await campus.runJobs();
    const link = { token: tokenIn(mail.received[0]), newPassword: ANOTHER };
    expect(await campus.visitor.call(authApi.setPassword, link)).toEqual({ email });
    expect((await campus.visitor.send(authApi.setPassword, link)).status).toBe(422);
    expect((await me(campus, accessToken)).status).toBe(401);
    expect((await login(campus, email, ANOTHER)).status).toBe(200);

    await campus.visitor.call(authApi.requestReset, { email });
    await campus.runJobs();
    campus.later(3601);
    expect(
      (await campus.visitor.send(authApi.setPassword, { ...link, token: tokenIn(mail.received.at(-1)) })).status,
    ).toBe(422);
  });

  test('an address gets three reset mails an hour, and an unknown one gets none', async () => {
    const { campus, mail } = await campusWithMail();
    for (const email of ['nobody@college.example', ...Array(5).fill(campus.admin.user.email)]) {
      expect((await campus.visitor.send(authApi.requestReset, { email })).body).toEqual({});
    }
    await campus.runJobs();
    expect(mail.received.map(({ to }) => to)).toEqual(Array(3).fill(campus.admin.user.email));
  });

  test('invitations go only to people without a password', async () => {
    const { campus, mail } = await campusWithMail();
    const { user } = await campus.person('faculty');
    expect(await campus.admin.call(peopleApi.invite, { by: 'mail' })).toEqual({ invited: 1, links: [] });
    await campus.runJobs();
    await campus.visitor.call(authApi.setPassword, { token: tokenIn(mail.received[0]), newPassword: ANOTHER });
    expect((await login(campus, user.email, ANOTHER)).body.mustChangePassword).toBe(false);
  });
});
