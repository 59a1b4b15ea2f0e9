import { expect, onTestFinished, test } from 'vitest';
import { authApi } from '#models/accounts/auth.api';
import { securityApi } from '#models/accounts/security.api';
import { peopleApi } from '#models/people/people.api';
import { calendarApi } from '#models/timetable/calendar.api';
import { PASSWORD, startCampus } from '../../campus.testing';
import { hashPassword } from '../../providers/accounts/passwords';
import { startMailStandIn } from '../../providers/stand-ins/mail';

const tokenIn = (text: string) => /set-password#token=(\S+)/.exec(text)[1];

async function campusWithMail() {
  const mail = await startMailStandIn();
  onTestFinished(() => mail.close().catch(() => undefined));
  const campus = await startCampus({ environment: { ...mail.environment, LOG_LEVEL: 'silent' } });
  const works = async (text: string) =>
    (await campus.visitor.send(authApi.checkLink, { token: tokenIn(text) })).status === 200;
  const slipFor = async ({ id }) =>
    (await campus.admin.call(peopleApi.invite, { by: 'link', userIds: [id] })).links[0].link;
  async function resetLinkFor({ user }) {
    await campus.visitor.call(authApi.requestReset, { email: user.email });
    await campus.runJobs();
    return mail.received.at(-1).text;
  }
  return { ...campus, mail, works, slipFor, resetLinkFor };
}

test('a new link ends the earlier one of its kind, and so does using it', async () => {
  const { visitor, person, works, slipFor, resetLinkFor } = await campusWithMail();
  const student = await person('student');
  const links = [
    await slipFor(student),
    await slipFor(student),
    await resetLinkFor(student),
    await resetLinkFor(student),
  ];
  expect(await Promise.all(links.map(works))).toEqual([false, true, false, true]);
  expect((await visitor.send(authApi.setPassword, { token: tokenIn(links[0]), newPassword: PASSWORD })).status).toBe(
    422,
  );
  await visitor.call(authApi.setPassword, { token: tokenIn(links[1]), newPassword: PASSWORD });
  expect(await Promise.all(links.map(works))).toEqual([false, false, false, false]);
});

test('a link does not come back with a deactivated account', async () => {
  const { admin, people, works, slipFor } = await campusWithMail();
  const [one, other] = await people('student', 2);
  const links = [await slipFor(one), await slipFor(other)];
  for (const active of [false, true]) await admin.call(peopleApi.update, { id: one.id, active });
  for (const route of [peopleApi.deactivate, peopleApi.reactivate]) await admin.call(route, { userIds: [other.id] });
  expect(await Promise.all(links.map(works))).toEqual([false, false]);
});

test('nobody shows as invited by a mail that did not go, and the log names whom it was for', async () => {
  const { admin, db, person, mail, runJobs } = await campusWithMail();
  const { id, user } = await person('student');
  await mail.close();
  await admin.call(peopleApi.invite, { by: 'mail', userIds: [id] });
  await runJobs();
  expect((await admin.call(peopleApi.read, { id })).invitedUntil).toBeNull();
  const entries = await db.selectFrom('auditLog').selectAll().where('action', '=', 'user.invite').execute();
  expect(entries).toMatchObject([{ personId: id, summary: expect.stringContaining(user.name) }]);
});

test.each(['a reset', 'a temporary password'])('after many wrong passwords, %s lets the student in', async (way) => {
  const { admin, visitor, person, later, resetLinkFor } = await campusWithMail();
  const student = await person('student', { passwordHash: await hashPassword('the forgotten words') });
  const signIn = async (password) =>
    (await visitor.send(authApi.login, { email: student.user.email, password })).status;
  for (let wrong = 0; wrong < 10; wrong++) {
    later(70);
    expect(await signIn('a wrong guess')).toBe(401);
  }
  expect(await signIn(PASSWORD)).toBe(429);
  if (way === 'a reset') {
    await visitor.call(authApi.setPassword, { token: tokenIn(await resetLinkFor(student)), newPassword: PASSWORD });
    expect(await signIn(PASSWORD)).toBe(200);
  } else {
    const { temporaryPassword } = await admin.call(peopleApi.issueTemporaryPassword, { id: student.id });
    expect(await signIn(temporaryPassword)).toBe(200);
  }
});

test('signing out everywhere, or a temporary password, ends the calendar feed', async () => {
  const { admin, app, person } = await startCampus();
  for (const end of [
    (student) => student.call(securityApi.endOtherDevices, {}),
    ({ id }) => admin.call(securityApi.endDevicesOf, { id }),
    ({ id }) => admin.call(peopleApi.issueTemporaryPassword, { id }),
  ]) {
    const student = await person('student');
    const url = new URL((await student.call(calendarApi.create, {})).url).pathname;
    expect((await app.inject({ url })).statusCode).toBe(200);
    await end(student);
    expect((await app.inject({ url })).statusCode).toBe(404);
  }
});
