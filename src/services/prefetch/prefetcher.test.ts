import { TestBed } from '@angular/core/testing';
import { beforeEach, expect, test, vi } from 'vitest';
import * as z from 'zod/mini';
import { Changes } from '../../data/changes';
import { Bench, withFakeClock } from '../../data/engine.testing';
import { Identity } from '../../data/identity';
import { Prefetcher } from './prefetcher';

const route = (path: string, tag: string) => ({
  method: 'GET',
  path,
  offline: 'cache',
  tags: [tag],
  input: z.looseObject({}),
});

vi.mock('./all', () => ({
  PREFETCH: [
    { who: ['student'], run: (save, _, { today }) => save(route('/days/:today', 'fees'), { today }) },
    {
      who: ['teacher'],
      async run(save) {
        const ids = await save(route('/courses', 'courses'), {});
        await Promise.all(ids.map((id) => save(route('/rosters/:id', 'attendance'), { id })));
      },
    },
  ],
}));

let bench: Bench;
const paths = () => bench.calls.splice(0).map(({ path }) => path);

beforeEach(withFakeClock);
beforeEach(() => {
  bench = new Bench();
  bench.signIn('1');
  bench.answer = ({ path }) => (path === '/courses' ? ['4', '5'] : {});
});

test("it saves what the person's role needs, and later only what has changed", async () => {
  const prefetcher = TestBed.inject(Prefetcher);
  await bench.settle(1_000);
  expect(prefetcher.ready()).toBe(true);
  expect([...bench.disk.get('campus.1.answers')!.keys()]).toEqual(['/courses', '/rosters/4', '/rosters/5']);
  paths();

  TestBed.inject(Changes).announce({ tags: ['attendance'], own: false });
  await bench.settle(4_000);
  expect(paths()).toEqual(['/rosters/4', '/rosters/5']);
});

test("a person's own change is saved soon, also when the server's word of it comes first", async () => {
  TestBed.inject(Prefetcher);
  await bench.settle(1_000);
  paths();
  for (const own of [false, true]) TestBed.inject(Changes).announce({ tags: ['attendance'], own });
  await bench.settle(3_000);
  expect(paths()).toEqual(['/rosters/4', '/rosters/5']);
});

test("a step is given the institution's date, where that is not yet UTC's", async () => {
  vi.setSystemTime('2028-01-01T00:20:00Z');
  const identity = TestBed.inject(Identity);
  const { user, institution } = identity.account()!;
  identity.update({
    user: { ...user, role: 'student', teaches: false },
    institution: { ...institution, timeZone: 'America/Los_Angeles' },
  });
  TestBed.inject(Prefetcher);
  await bench.settle(1_000);
  expect(paths()).toEqual(['/days/2027-12-31']);
});

test('a run that was cut short is finished on reconnecting', async () => {
  bench.reachable = false;
  const prefetcher = TestBed.inject(Prefetcher);
  await bench.settle(1_000);
  expect(prefetcher.ready()).toBe(false);
  bench.reachable = true;
  TestBed.inject(Changes).announce({ tags: 'all', own: false });
  await bench.settle(1_000);
  expect(prefetcher.ready()).toBe(true);
  expect(paths()).toHaveLength(3);
});

test('a start with nothing changed takes one request, and a change brings what it leads to', async () => {
  const start = async () => {
    bench.restart();
    bench.batches = 0;
    const prefetcher = TestBed.inject(Prefetcher);
    await bench.settle(2_000);
    expect(prefetcher.ready()).toBe(true);
    return bench.batches;
  };
  expect(await start()).toBe(2);
  expect(await start()).toBe(1);

  bench.answer = ({ path }) => (path === '/courses' ? ['4', '6'] : { of: path });
  expect(await start()).toBe(2);
  expect(Object.fromEntries(bench.disk.get('campus.1.answers')!)).toMatchObject({
    '/rosters/4': { data: { of: '/rosters/4' } },
    '/rosters/6': { data: { of: '/rosters/6' } },
  });
});
