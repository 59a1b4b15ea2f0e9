import { expect, test } from 'vitest';
import { preferencesApi } from '#models/accounts/preferences.api';
import { peopleApi } from '#models/people/people.api';
import { useCampus } from '../../campus.testing';

const campus = useCampus();
const tilesOf = async (person) => (await person.call(preferencesApi.read, {})).tiles;

test('a new duty adds its tiles after the chosen ones, and hidden tiles stay hidden as duties come and go', async () => {
  const clerk = await campus.clerk('exams');
  const give = (...duties) => campus.admin.call(peopleApi.update, { id: clerk.id, duties });
  await clerk.call(preferencesApi.save, { tiles: ['nextExam', 'approvals'] });
  await give('exams', 'fees');
  expect(await tilesOf(clerk)).toEqual(['nextExam', 'approvals', 'collection']);

  await give('fees');
  await clerk.call(preferencesApi.save, { tiles: ['collection', 'announcements'] });
  await give('exams', 'fees');
  expect(await tilesOf(clerk)).toEqual(['collection', 'announcements', 'approvals', 'nextExam']);
});

test('a choice that 1.0.0 saved keeps its order and what it hid, and gains the tiles that came later', async () => {
  const clerk = await campus.clerk('exams');
  const json = JSON.stringify({ tiles: ['nextExam', 'approvals'] });
  await campus.db.insertInto('preferences').values({ userId: clerk.id, json }).execute();
  expect(await tilesOf(clerk)).toEqual(['nextExam', 'approvals', 'results']);
  await clerk.call(preferencesApi.save, { theme: 'dark' });
  expect(await tilesOf(clerk)).toEqual(['nextExam', 'approvals', 'results']);
  await clerk.call(preferencesApi.save, { tiles: ['approvals'] });
  expect(await tilesOf(clerk)).toEqual(['approvals']);
});
