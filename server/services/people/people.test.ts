import { expect, test } from 'vitest';
import { authApi } from '#models/accounts/auth.api';
import { groupsApi } from '#models/people/groups.api';
import { peopleApi } from '#models/people/people.api';
import { termsApi } from '#models/courses/terms.api';
import { useCampus } from '../../campus.testing';

const campus = useCampus();
const add = (email, more = {}) =>
  campus.admin.call(peopleApi.create, { email, name: 'Zoë Test', role: 'student', invite: true, ...more });
const refusal = async (route, input) => {
  const { status, body } = await campus.admin.send(route, input);
  return { status, ...body };
};

test('an e-mail is unique whatever its case, and a student number is text', async () => {
  await add('zoe@college.example', { studentNo: '00731' });
  expect(await add('other@college.example', { studentNo: '731' })).toMatchObject({ studentNo: '731' });
  const twin = { name: 'Twin', role: 'student', invite: true };
  expect(await refusal(peopleApi.create, { ...twin, email: 'ZOE@college.example' })).toMatchObject({
    status: 422,
    fields: { email: expect.stringContaining('Zoë Test') },
  });
  expect(await refusal(peopleApi.create, { ...twin, email: 'twin@college.example', studentNo: '00731' })).toMatchObject(
    { status: 422, code: 'duplicate' },
  );
});

test('search ignores case and accents, and takes % as text', async () => {
  await add('nunez@college.example', { name: 'Íñigo Núñez' });
  expect((await campus.admin.call(peopleApi.list, { q: 'INIGO' })).items).toMatchObject([{ name: 'Íñigo Núñez' }]);
  expect((await campus.admin.call(peopleApi.list, { q: '%' })).total).toBe(0);
});

test('the last active administrator stays', async () => {
  for (const change of [{ active: false }, { role: 'faculty' }]) {
    expect(await refusal(peopleApi.update, { id: campus.admin.id, ...change })).toMatchObject({
      status: 422,
      code: 'last_admin',
    });
  }
});

test('a bulk deactivation takes effect at once, is audited, and never includes an administrator', async () => {
  const people = await campus.people('student', 2);
  const userIds = people.map(({ id }) => id);
  expect(await refusal(peopleApi.deactivate, { userIds: [...userIds, campus.admin.id] })).toMatchObject({
    status: 422,
  });
  expect(await campus.admin.call(peopleApi.deactivate, { userIds })).toEqual({ deactivated: 2 });
  expect(await campus.admin.call(peopleApi.deactivate, { userIds })).toEqual({ deactivated: 0 });
  expect(await people[0].send(termsApi.list, {})).toMatchObject({ status: 403, body: { code: 'inactive' } });
  expect(
    await campus.db
      .selectFrom('auditLog')
      .select('id')
      .where('personId', 'in', userIds)
      .where('action', '=', 'user.update')
      .execute(),
  ).toHaveLength(2);

  expect(await campus.admin.call(peopleApi.reactivate, { userIds })).toEqual({ reactivated: 2 });
  expect(await people[0].send(termsApi.list, {})).toMatchObject({ status: 401 });
});

test('a mistake can be deleted, and an account that has been used cannot', async () => {
  const { id } = await add('mistake@college.example');
  await campus.admin.call(peopleApi.remove, { id });
  expect(await refusal(peopleApi.read, { id })).toMatchObject({ status: 404 });
  expect(await refusal(peopleApi.remove, { id: campus.admin.id })).toMatchObject({ status: 409, code: 'has_history' });
});

test('only people with no password are invited, and a changed e-mail ends the invitation', async () => {
  const { id } = await add('typo@college.example');
  const { links } = await campus.admin.call(peopleApi.invite, { by: 'link', userIds: [id, campus.admin.id] });
  expect(links).toMatchObject([{ id }]);
  await campus.admin.call(peopleApi.update, { id, email: 'right@college.example' });
  const token = links[0].link.split('#token=')[1];
  expect(await campus.visitor.send(authApi.setPassword, { token, newPassword: 'a walk by the river' })).toMatchObject({
    status: 422,
    body: { code: 'link_expired' },
  });
});

test('people are listed, and invited again, by whether they hold an invitation', async () => {
  const q = 'waiting.example';
  const [asked, forgotten, joined] = [await add(`a@${q}`), await add(`b@${q}`), await add(`c@${q}`)];
  const { links } = await campus.admin.call(peopleApi.invite, { by: 'link', userIds: [asked.id, joined.id] });
  const token = links.find(({ id }) => id === joined.id).link.split('#token=')[1];
  await campus.visitor.call(authApi.setPassword, { token, newPassword: 'a walk by the river' });
  const listed = async (status) => (await campus.admin.call(peopleApi.list, { q, status })).items;

  expect(await listed('invited')).toMatchObject([{ id: asked.id, invitedUntil: expect.any(String) }]);
  expect(await listed('uninvited')).toMatchObject([{ id: forgotten.id, invitedUntil: null }]);
  const again = await campus.admin.call(peopleApi.invite, { by: 'link', q, status: 'uninvited' });
  expect(again.links).toMatchObject([{ id: forgotten.id }]);

  await campus.db.updateTable('passwordLinks').set({ expiresAt: '2020-01-01T00:00:00.000Z' }).execute();
  expect([(await listed('invited')).length, (await listed('uninvited')).length]).toEqual([0, 2]);
  await campus.admin.call(peopleApi.update, { id: asked.id, active: false });
  expect(await listed('deactivated')).toMatchObject([{ id: asked.id }]);
  expect(await listed('active')).toMatchObject([{ id: joined.id }]);
  expect(await listed('uninvited')).toMatchObject([{ id: forgotten.id }]);
});

test('a cohort takes only students, gives up only its own, and is deleted only when empty', async () => {
  const kind = 'cohorts';
  const [a, b] = [
    await campus.admin.call(groupsApi.create, { kind, name: 'A' }),
    await campus.admin.call(groupsApi.create, { kind, name: 'B' }),
  ];
  const userIds = [(await campus.person('student')).id];
  expect(await refusal(groupsApi.create, { kind, name: ' a ' })).toMatchObject({ status: 422, code: 'duplicate' });
  expect(await refusal(groupsApi.addMembers, { kind, id: a.id, userIds: [campus.admin.id] })).toMatchObject({
    status: 422,
  });
  await campus.admin.call(groupsApi.addMembers, { kind, id: a.id, userIds });
  expect(await refusal(groupsApi.remove, { kind, id: a.id })).toMatchObject({ status: 409 });
  expect(await campus.admin.call(groupsApi.removeMembers, { kind, id: b.id, userIds })).toEqual({ removed: 0 });
  expect(await campus.admin.call(groupsApi.removeMembers, { kind, id: a.id, userIds })).toEqual({ removed: 1 });
  await campus.admin.call(groupsApi.remove, { kind, id: a.id });
  expect((await campus.admin.call(groupsApi.list, { kind })).items).toMatchObject([{ name: 'B' }]);
});

test('an invitation to many is narrowed as the list of people is', async () => {
  const cohort = await campus.admin.call(groupsApi.create, { kind: 'cohorts', name: 'Invited first' });
  const department = await campus.admin.call(groupsApi.create, { kind: 'departments', name: 'Invited next' });
  const member = await add('member@narrow.example', { cohortId: cohort.id });
  const lecturer = await add('lecturer@narrow.example', { role: 'faculty', departmentId: department.id });
  const other = await add('other@narrow.example');
  const invited = async (narrowing) => (await campus.admin.call(peopleApi.invite, { by: 'link', ...narrowing })).links;

  expect(await invited({ cohortId: cohort.id })).toMatchObject([{ id: member.id }]);
  expect(await invited({ departmentId: department.id })).toMatchObject([{ id: lecturer.id }]);
  expect(await invited({ q: 'narrow.example', role: 'student' })).toMatchObject([{ id: member.id }, { id: other.id }]);
});

test('a name is found with or without its apostrophe or hyphen', async () => {
  const { id } = await campus.person('student', { name: 'Siobhán O’Brien-Wu' });
  for (const q of ['obrien', "o'brien", 'brienwu', 'obrien-wu', 'wu siobhan'])
    expect((await campus.admin.call(peopleApi.list, { q })).items, q).toMatchObject([{ id }]);
});
