import { assert, expect, test } from 'vitest';
import { proximityByIndex } from '#models/exams/timetabler/problem';
import { planted } from '#models/exams/timetabler/problems.testing';
import { review } from '#models/exams/timetabler/review';
import { runSearch, type SearchProgress } from './run-search';

const { problem } = planted({
  seed: 2,
  paperCount: 150,
  slotCount: 20,
  studentCount: 500,
  pinShare: 0.1,
  spareSeats: 40,
});

test('two threads improve on the first timetable, and report progress', async () => {
  const seen: SearchProgress[] = [];
  const result = await runSearch(problem, { seconds: 1, threads: 2, onProgress: (progress) => seen.push(progress) });
  assert(result.kind === 'found');
  const { slots, cost } = result.timetable;
  expect(review(problem, slots)).toMatchObject({ cost, clashes: [], overfull: [] });
  expect(cost).toBeLessThan(seen.find(({ best }) => best)!.best!.cost);
});

test('stopping gives the best so far', async () => {
  const stop = new AbortController();
  let last: SearchProgress['best'] = null;
  const onProgress = ({ best }: SearchProgress) => {
    if ((last = best)) stop.abort();
  };
  const result = await runSearch(problem, { seconds: 3600, signal: stop.signal, onProgress });
  expect(result).toEqual({ kind: 'found', timetable: last });
});

test('stopping before there is a timetable says so', async () => {
  const stop = new AbortController();
  const running = runSearch(problem, { seconds: 3600, signal: stop.signal });
  stop.abort();
  expect(await running).toEqual({ kind: 'stopped' });
});

test('an impossible problem is explained without using up the time', async () => {
  const impossible = { paperCount: 3, students: [[0, 1, 2]], proximity: proximityByIndex(2) };
  expect(await runSearch(impossible, { seconds: 3600 })).toMatchObject({ obstacles: { slotsNeeded: 3 } });
});

test('a listener that throws ends the search with its error', async () => {
  const onProgress = () => {
    throw new Error('No room for progress');
  };
  await expect(runSearch(problem, { seconds: 3600, onProgress })).rejects.toThrow('No room for progress');
});
