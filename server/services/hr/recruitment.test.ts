import { expect, test } from 'vitest';
import { filesApi } from '#models/files/files.api';
import { applicantsApi, openingsApi } from '#models/hr/recruitment.api';
import { useCampus } from '../../campus.testing';

const campus = useCampus({ now: '2027-05-20T09:00:00Z' });
const post = (closesAt = '2027-05-20') => campus.admin.call(openingsApi.create, { title: 'Reader', closesAt });
const cvOf = async (person) => (await person.call(filesApi.upload, {}, { file: new File(['My life'], 'cv.txt') })).id;

test('applicants, administrators too, follow their stage and never see the notes', async () => {
  const { id } = await post();
  const stranger = await campus.person('faculty');
  for (const person of [await campus.person('faculty'), await campus.person('admin')]) {
    const fileId = await cvOf(person);
    expect((await stranger.send(openingsApi.apply, { id, fileId })).status).toBe(422);
    const own = await person.call(openingsApi.apply, { id, fileId });
    expect((await person.send(openingsApi.apply, { id, fileId })).status).toBe(422);
    await campus.admin.call(applicantsApi.update, { id: own.id, notes: `Secret ${person.id}.` });
    await campus.admin.call(applicantsApi.move, { id: own.id, stage: 'interview' });
    expect((await person.call(openingsApi.read, { id })).application).toMatchObject({
      stage: 'interview',
      cv: { id: fileId },
    });
    for (const route of [openingsApi.read, openingsApi.list, applicantsApi.list])
      expect(String((await person.send(route, { id })).bytes)).not.toContain(`Secret ${person.id}.`);
    expect((await person.send(applicantsApi.move, { id: own.id, stage: 'hired' })).status).toBeGreaterThanOrEqual(403);
    expect((await stranger.send(filesApi.download, { id: fileId })).status).toBe(404);
  }
  expect(await stranger.call(openingsApi.read, { id })).not.toHaveProperty('applicantCount');
  expect((await campus.admin.send(openingsApi.remove, { id })).status).toBe(409);
});

test('a member of staff whom an administrator adds can read the CV on their application', async () => {
  const lecturer = await campus.person('faculty');
  const fileId = await cvOf(campus.admin);
  await campus.admin.call(applicantsApi.create, {
    confirmed: true,
    id: (await post()).id,
    name: 'Lee',
    email: lecturer.user.email,
    fileId,
  });
  expect(String((await lecturer.send(filesApi.download, { id: fileId })).bytes)).toBe('My life');
});

test('a hire becomes one account, and notes are not overwritten unseen', async () => {
  const { admin } = campus;
  const { id } = await admin.call(applicantsApi.create, {
    id: (await post()).id,
    name: 'Nia Cole',
    email: 'nia@mail.example',
    notes: 'One',
  });
  expect((await admin.send(applicantsApi.update, { id, notes: 'Two', notesWere: '' })).status).toBe(409);
  const account = { id, email: 'nia@college.example', role: 'faculty' };
  expect((await admin.send(applicantsApi.createAccount, account)).status).toBe(409);
  await admin.call(applicantsApi.move, { id, stage: 'hired' });
  expect(await admin.call(applicantsApi.createAccount, account)).toMatchObject({
    name: 'Nia Cole',
    temporaryPassword: expect.any(String),
  });
  expect((await admin.send(applicantsApi.createAccount, { ...account, email: 'two@college.example' })).status).toBe(
    409,
  );
});

test('an opening closes after its last day, or early', async () => {
  const [due, early, open] = [await post(), await post('2027-06-01'), await post('2027-06-01')];
  await campus.admin.call(openingsApi.update, { id: early.id, status: 'closed' });
  campus.clock.set('2027-05-21T00:00:00Z');
  const lecturer = await campus.person('faculty');
  for (const { id } of [due, early])
    expect((await lecturer.send(openingsApi.apply, { id, fileId: await cvOf(lecturer) })).body.code).toBe('closed');
  expect((await lecturer.call(openingsApi.list, { status: 'open' })).items).toMatchObject([{ id: open.id }]);
  expect((await campus.admin.send(openingsApi.update, { id: due.id, status: 'open' })).status).toBe(422);
});
