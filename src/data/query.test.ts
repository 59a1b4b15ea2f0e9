import { ElementRef, Injector, runInInjectionContext, signal } from '@angular/core';
import { TestBed } from '@angular/core/testing';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import * as z from 'zod/mini';
import { paging } from '#models/base/fields';
import type { Tag } from '#models/base/tags';
import { Stores } from '../storage/stores';
import { Answers, readOf } from './answers';
import { Changes } from './changes';
import { Bench, refuse, withFakeClock } from './engine.testing';
import { Identity } from './identity';
import { Offline } from './offline';
import { query } from './query';

const route = {
  method: 'GET',
  path: '/notes/:id',
  summary: '',
  who: ['teacher'],
  offline: 'cache',
  tags: ['courses'],
  input: z.object({ id: z.string(), ...paging }),
  reply: z.any(),
} as const;

let bench: Bench;
const open = (input: () => object = () => ({ id: '1' }), other = {}) =>
  TestBed.runInInjectionContext(() => query({ ...route, ...other }, input));
const announce = (tag: Tag = 'courses') => TestBed.inject(Changes).announce({ tags: [tag], own: false });

beforeEach(withFakeClock);
beforeEach(() => {
  bench = new Bench();
  bench.signIn('1');
  bench.answer = ({ path }) => ({ path });
});

test('an answer that 1.0.0 saved is shown only if it has all that its screen now needs', async () => {
  const store = await TestBed.inject(Stores).open(TestBed.inject(Identity).owner(), 'answers');
  await store.set(readOf(route, { id: '1' }).key, { savedAt: 1, data: { title: 'Old' } });
  const under = (shape) => TestBed.inject(Answers).onDevice(readOf({ ...route, reply: z.object(shape) }, { id: '1' }));
  expect(await under({ title: z.string() })).toEqual({ title: 'Old' });
  expect(await under({ title: z.string(), units: z.array(z.string()) })).toBeUndefined();
});

test('the saved answer shows after an offline restart, whether or not defaults are spelled out', async () => {
  open();
  await bench.settle();
  bench.restart();
  bench.reachable = false;
  const notes = open(() => ({ id: '1', limit: 50, offset: 0 }));
  await bench.settle();
  expect([notes.data(), notes.loading(), notes.offline()]).toEqual([{ path: '/notes/1' }, false, true]);
});

test('an online-only answer is kept nowhere', async () => {
  const first = open(undefined, { offline: 'online' });
  await bench.settle();
  expect(first.data()).toBeDefined();
  expect(open(undefined, { offline: 'online' }).data()).toBeUndefined();
  expect(bench.disk.get('campus.1.answers')).toBeUndefined();
});

test("the next person is not shown the last one's answer", async () => {
  const notes = open();
  await bench.settle();
  bench.reachable = false;
  bench.signIn('2');
  expect(notes.data()).toBeUndefined();
  await bench.settle();
  expect(notes.data()).toBeUndefined();
});

test('losing access drops the saved answer', async () => {
  const notes = open();
  await bench.settle();
  bench.answer = () => Promise.reject(refuse(404, 'not_found'));
  await notes.reload();
  await bench.settle();
  expect([notes.data(), notes.error()?.status]).toEqual([undefined, 404]);
  expect(bench.disk.get('campus.1.answers')?.size).toBe(0);
});

test('a search keeps the page before on screen, but another record does not', async () => {
  const input = signal<object>({ id: '1' });
  const notes = open(input);
  await bench.settle();
  input.set({ id: '1', q: 'a' });
  expect([notes.data(), notes.loading()]).toEqual([{ path: '/notes/1' }, true]);
  input.set({ id: '2' });
  expect(notes.data()).toBeUndefined();
});

test('in whatever order replies arrive, an older one never replaces a newer', async () => {
  const property = fc.asyncProperty(fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }), async (order) => {
    bench = new Bench();
    bench.signIn('1');
    const replies: ((body: unknown) => void)[] = [];
    bench.answer = () => new Promise((resolve) => replies.push(resolve));
    const notes = open();
    await bench.settle();
    while (replies.length < 4) {
      announce();
      await bench.settle(400);
    }
    let newest = -1;
    for (const version of order) {
      replies[version]({ version });
      await bench.settle();
      newest = Math.max(newest, version);
      expect(notes.data()).toEqual({ version: newest });
    }
    expect([...bench.disk.get('campus.1.answers')!.values()]).toMatchObject([{ data: { version: 3 } }]);
  });
  await fc.assert(property, { seed: 20270105, numRuns: 24 });
});

test('a burst of changes causes one refresh, and a hidden page waits until it is back', async () => {
  const page = document.body.appendChild(document.createElement('div'));
  const providers = [{ provide: ElementRef, useValue: new ElementRef(page) }];
  runInInjectionContext(Injector.create({ providers, parent: TestBed.inject(Injector) }), () =>
    query(route, () => ({ id: '1' })),
  );
  await bench.settle();
  announce('fees');
  await bench.settle(1_000);
  expect(bench.calls).toHaveLength(1);
  for (let count = 0; count < 20; count++) announce();
  await bench.settle(1_000);
  expect(bench.calls).toHaveLength(2);

  page.className = 'ion-page-hidden';
  announce();
  await bench.settle(1_000);
  expect(bench.calls).toHaveLength(2);
  page.className = '';
  page.dispatchEvent(new Event('ionViewWillEnter'));
  await bench.settle();
  expect(bench.calls).toHaveLength(3);
});

test('what was saved under one role is gone under the next', async () => {
  open();
  await bench.settle();
  bench.restart();
  bench.reachable = false;
  open(() => undefined);
  const identity = TestBed.inject(Identity);
  identity.update({ user: { ...identity.account()!.user, role: 'student' } });
  await bench.settle();

  const saved = open();
  await bench.settle();
  expect([saved.data(), saved.offline()]).toEqual([undefined, true]);
});

test('an answer that arrives after its owner has signed out is neither given nor kept', async () => {
  bench.answer = () => {
    TestBed.inject(Identity).end('signed-out');
    return { secret: true };
  };
  await expect(TestBed.inject(Answers).refresh(readOf(route, { id: '1' }))).rejects.toBeInstanceOf(Offline);
  await bench.settle();
  expect(bench.disk.get('campus.1.answers')?.size ?? 0).toBe(0);
});
