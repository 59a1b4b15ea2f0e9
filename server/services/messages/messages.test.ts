import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { announcementsApi } from '#models/messages/announcements.api';
import { authApi } from '#models/accounts/auth.api';
import { notificationsApi } from '#models/messages/notifications.api';
import { preferencesApi } from '#models/accounts/preferences.api';
import { startCampus, useCampus } from '../../campus.testing';
import { startFcmStandIn } from '../../providers/stand-ins/fcm';
import { openServer } from '../../serve';

const fcm = await startFcmStandIn();
afterAll(fcm.close);
const campus = useCampus({ now: '2027-01-05T09:00:00Z', environment: { ...fcm.environment, LOG_LEVEL: 'silent' } });

const post = (author, title, audience, more = {}) =>
  author.call(announcementsApi.create, { title, body: 'Text', audience, ...more });
const titles = async (person, route) => (await person.call(route, {})).items.map(({ title }) => title);

async function ownCourse(where = campus) {
  const [lecturer, student] = [await where.person('faculty'), await where.person('student')];
  const audience = {
    type: 'course',
    value: (await where.course({ faculty: [lecturer], students: [student] })).id,
  } as const;
  return { lecturer, student, audience };
}

describe('announcements', () => {
  test('reach their audience and nobody else, pinned ones first', async () => {
    const fresh = await startCampus();
    const { lecturer, student, audience } = await ownCourse(fresh);
    const outsider = await fresh.person('student');
    await post(fresh.admin, 'Everyone', { type: 'all' }, { pinned: true });
    await post(fresh.admin, 'Faculty', { type: 'role', value: 'faculty' });
    await post(lecturer, 'Course', audience);

    expect(await titles(student, announcementsApi.list)).toEqual(['Everyone', 'Course']);
    expect(await titles(outsider, announcementsApi.list)).toEqual(['Everyone']);
    expect(await titles(lecturer, announcementsApi.list)).toEqual(['Everyone', 'Course', 'Faculty']);
    expect(await titles(student, notificationsApi.list)).toEqual(['Course', 'Everyone']);
    expect(await titles(outsider, notificationsApi.list)).toEqual(['Everyone']);
    expect(await lecturer.call(announcementsApi.countRecipients, audience)).toEqual({ count: 2 });
  });

  test.each([{ type: 'role' }, { type: 'role', value: 'parents' }, { type: 'course', value: 'x' }])(
    'need a real audience, unlike %o',
    async (audience) => {
      const answer = await campus.admin.send(announcementsApi.create, { title: 'T', body: 'B', audience });
      expect(answer).toMatchObject({
        status: 422,
        body: { fields: { 'audience.value': 'Choose who should see this.' } },
      });
    },
  );

  test('change in notifications when edited, and leave them when withdrawn', async () => {
    const { lecturer, student, audience } = await ownCourse();
    const { id } = await post(lecturer, 'Room 1', audience);
    expect(await lecturer.call(announcementsApi.update, { id, title: 'Room 2' })).toMatchObject({
      body: 'Text',
      editedAt: expect.any(String),
    });
    expect(await titles(student, notificationsApi.list)).toEqual(['Room 2']);
    await lecturer.call(announcementsApi.withdraw, { id });
    expect([await titles(student, notificationsApi.list), await titles(student, announcementsApi.list)]).toEqual([
      [],
      [],
    ]);
  });
});

test('reading notifications is personal, and leaves later ones unread', async () => {
  const { lecturer, student, audience } = await ownCourse();
  for (const title of ['One', 'Two', 'Three']) await post(campus.admin, title, audience);
  const { items } = await student.call(notificationsApi.list, {});
  await student.call(notificationsApi.markRead, { id: items[1].id, andEarlier: true });
  expect(await student.call(notificationsApi.list, { unread: true })).toMatchObject({
    unread: 1,
    items: [{ title: 'Three' }],
  });
  expect((await lecturer.call(notificationsApi.list, {})).unread).toBe(3);
});

describe('push', () => {
  let count = 0;
  beforeEach(() => void (fcm.delivered.length = 0));

  async function studentWithPhone() {
    const course = await ownCourse();
    const token = `phone-${++count}`;
    await course.student.call(notificationsApi.registerDevice, { token, platform: 'android' });
    return { ...course, token, announce: () => post(course.lecturer, 'News', course.audience) };
  }
  async function deliveredAfter(seconds: number) {
    campus.later(seconds);
    await campus.runJobs();
    return fcm.delivered.length;
  }
  const isRegistered = async (token: string) =>
    (await campus.db.selectFrom('devices').select('id').where('token', '=', token).execute()).length > 0;
  const failures = async () =>
    (await campus.db.selectFrom('jobs').select('lastError').where('runAt', 'is', null).execute()).map(
      ({ lastError }) => lastError,
    );

  test('carries the title and the link, for chosen topics only', async () => {
    const { student, token, announce } = await studentWithPhone();
    const { id } = await announce();
    await campus.runJobs();
    expect(fcm.delivered).toMatchObject([
      { token, notification: { title: 'Test College', body: 'News' }, data: { link: `/announcements/${id}` } },
    ]);
    expect(fcm.delivered).toMatchObject([
      { apns: { payload: { aps: { sound: 'default' } } }, android: { notification: { default_sound: true } } },
    ]);

    await student.call(preferencesApi.save, { topics: ['results'] });
    await announce();
    expect(await deliveredAfter(0)).toBe(1);
    expect(await titles(student, notificationsApi.list)).toHaveLength(2);
  });

  test('does not reach a phone after sign-out, or once someone else is signed in on it', async () => {
    const [signedOut, replaced] = [await studentWithPhone(), await studentWithPhone()];
    await signedOut.announce();
    await replaced.announce();
    await signedOut.student.call(authApi.logout, {});
    await (
      await campus.person('student')
    ).call(notificationsApi.registerDevice, { token: replaced.token, platform: 'android' });
    expect(await deliveredAfter(0)).toBe(0);
  });

  test.each([
    [{ status: 404, errorCode: 'UNREGISTERED' }, false],
    [
      {
        status: 400,
        errorCode: 'INVALID_ARGUMENT',
        message: 'The registration token is not a valid FCM registration token',
      },
      false,
    ],
    [{ status: 400, errorCode: 'INVALID_ARGUMENT', message: 'Message is too big' }, true],
    [{ status: 403, errorCode: 'SENDER_ID_MISMATCH' }, true],
  ])('is not retried after %o; token kept: %s', async (fault, kept) => {
    const { token, announce } = await studentWithPhone();
    fcm.faults.set(token, fault);
    await announce();
    await campus.runJobs();
    fcm.faults.clear();
    expect([await deliveredAfter(600), await isRegistered(token)]).toEqual([0, kept]);
    expect((await failures()).includes(`FCM answered ${fault.status} ${fault.errorCode}`)).toBe(kept);
  });

  test('waits as long as a quota refusal asks', async () => {
    const { token, announce } = await studentWithPhone();
    fcm.faults.set(token, { status: 429, errorCode: 'QUOTA_EXCEEDED', retryAfter: 120 });
    await announce();
    await campus.runJobs();
    fcm.faults.clear();
    expect([await deliveredAfter(119), await deliveredAfter(1), await deliveredAfter(600)]).toEqual([0, 1, 1]);
  });

  test('gives up on a server error after an hour, and the notification stays', async () => {
    const { token, student, announce } = await studentWithPhone();
    fcm.faults.set(token, { status: 503, errorCode: 'UNAVAILABLE' });
    await announce();
    for (const seconds of [0, 1800]) await deliveredAfter(seconds);
    expect(await failures()).not.toContain('FCM answered 503 UNAVAILABLE');
    await deliveredAfter(1801);
    expect(await failures()).toContain('FCM answered 503 UNAVAILABLE');
    expect(await titles(student, notificationsApi.list)).toEqual(['News']);
  });

  test('is delivered by the next server when one stops half way', async () => {
    const { announce } = await studentWithPhone();
    await announce();
    const start = () => openServer(campus.runtime.settings, { clock: campus.clock.now });
    const interrupted = await start();
    await interrupted.jobs.start();
    await interrupted.close();
    const next = await start();
    await next.jobs.drain();
    await next.close();
    expect(fcm.delivered).toHaveLength(1);
  });
});
