import { expect, test } from 'vitest';
import { threadsApi } from '#models/coursework/threads.api';
import { earlyWarningApi } from '#models/insights/early-warning.api';
import { useCampus } from '../../campus.testing';
import { told, twoSections } from '../courses/teaching.testing';

const campus = useCampus();

test('each thread is read by its own audience and nobody else', async () => {
  const { id, ana, ben, lecturer, tutor, a, set } = await twoSections(campus);
  const ask = (person, title: string, more = {}) => person.call(threadsApi.ask, { id, title, body: 'Why?', ...more });
  await ask(lecturer, 'Class');
  await ask(ana, 'Lecturers', { onlyLecturers: true });
  await ask(ana, 'Group', { assignmentId: (await set({ groupId: a.id })).id });
  await lecturer.call(earlyWarningApi.message, { id, studentId: ben.id, body: 'Shall we talk?' });
  const read = async (person) =>
    (await person.call(threadsApi.list, { id })).items
      .map(({ title }) => title.split(' ')[0])
      .sort()
      .join();
  expect(await Promise.all([ana, ben, lecturer, tutor, campus.admin].map(read))).toEqual([
    'Class,Group,Lecturers',
    'A,Class',
    'A,Class,Group,Lecturers',
    'Class,Group,Lecturers',
    'Class,Group',
  ]);

  const [message] = (await ben.call(threadsApi.list, { id, q: 'talk' })).items;
  await ben.call(threadsApi.reply, { id: message.id, body: 'Yes' });
  const replies = async (person) => (await told(person)).filter((title) => title.includes('replied')).length;
  expect([await replies(lecturer), await replies(tutor)]).toEqual([1, 0]);
});

test("the office reads a student's reply to its own message", async () => {
  const { id, ben } = await twoSections(campus);
  await campus.admin.call(earlyWarningApi.message, { id, studentId: ben.id, body: 'Shall we talk?' });
  const [message] = (await ben.call(threadsApi.list, { id })).items;
  await ben.call(threadsApi.reply, { id: message.id, body: 'Yes' });
  expect((await campus.admin.call(threadsApi.read, { id: message.id })).posts.map(({ body }) => body)).toEqual([
    'Shall we talk?',
    'Yes',
  ]);
});

test('a lecturer marks one answer, and only they remove the posts of others', async () => {
  const { id, ana, ben, lecturer } = await twoSections(campus);
  const thread = await ana.call(threadsApi.ask, { id, title: 'Why?', body: 'Why is it so?' });
  const status = async () => (await ana.call(threadsApi.read, { id: thread.id })).status;
  const guess = await ben.call(threadsApi.reply, { id: thread.id, body: 'A guess' });
  expect(await status()).toBe('waiting');
  const answer = await lecturer.call(threadsApi.reply, { id: thread.id, body: 'Because' });
  for (const post of [guess, answer]) await lecturer.call(threadsApi.markAnswer, { id: post.id });
  expect((await ben.call(threadsApi.read, { id: thread.id })).posts.map(({ isAnswer }) => isAnswer)).toEqual([
    false,
    false,
    true,
  ]);
  expect(await status()).toBe('answered');

  expect((await ana.send(threadsApi.removePost, { id: guess.id })).status).toBe(403);
  expect((await ana.send(threadsApi.removePost, { id: thread.posts[0].id })).status).toBe(409);
  await ben.call(threadsApi.removePost, { id: guess.id });
  await lecturer.call(threadsApi.removePost, { id: thread.posts[0].id });
  expect((await ana.send(threadsApi.read, { id: thread.id })).status).toBe(404);
  expect((await told(ana)).filter((title) => title.includes('replied'))).toEqual([]);
});
