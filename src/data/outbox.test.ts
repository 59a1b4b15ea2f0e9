import { TestBed } from '@angular/core/testing';
import fc from 'fast-check';
import { Subject } from 'rxjs';
import { beforeEach, expect, test } from 'vitest';
import * as z from 'zod/mini';
import { Bench, noNetwork, refuse, withFakeClock } from './engine.testing';
import { Identity } from './identity';
import { Outbox } from './outbox';
import { OutboxSender } from './outbox-sender';
import { query } from './query';

const route = { summary: '', who: ['teacher'], tags: ['attendance'], reply: z.any() } as const;
const write = {
  ...route,
  method: 'PUT',
  path: '/notes/:id',
  offline: 'queue',
  input: z.looseObject({ id: z.string() }),
} as const;
const read = { ...route, method: 'GET', path: '/notes', offline: 'cache', input: z.object({}) } as const;

let bench: Bench;
const outbox = () => TestBed.inject(Outbox);
const flush = () => TestBed.inject(OutboxSender).flush();
const send = (input: { id: string; [field: string]: unknown }, options = {}) =>
  outbox().send(write, input, { label: 'Note', ...options });

beforeEach(withFakeClock);
beforeEach(async () => {
  bench = new Bench();
  bench.signIn('1');
  await flush();
});

test('a write made offline survives a restart and is sent once', async () => {
  bench.reachable = false;
  expect(await send({ id: '7', text: 'a' })).toEqual({ state: 'queued' });
  bench.restart();
  bench.reachable = true;
  await flush();
  await flush();
  expect(bench.callsTo('/notes').map(({ body }) => body)).toEqual([{ text: 'a' }]);
  expect(outbox().pending(write)()).toEqual([]);
});

// Phones hold entries in this form, so it is spelled out here and never updated.
test('an entry that 1.0.0 stored is sent whole, under its own key', async () => {
  const stored = {
    id: 'key-of-1.0.0',
    order: 1,
    queuedAt: '2027-01-05T09:00:00.000Z',
    state: 'queued',
    route: { method: 'PUT', path: '/notes/:id', tags: ['attendance'] },
    input: { id: '7', text: 'a' },
    label: 'Note',
    record: '/notes/7',
    shownIn: [],
    reasons: [],
  };
  bench.disk.set('campus.1.outbox', new Map([['entry.key-of-1.0.0', stored]]));
  bench.restart();
  await flush();
  expect(bench.callsTo('/notes')).toMatchObject([
    { method: 'PUT', path: '/notes/7', body: { text: 'a' }, key: stored.id },
  ]);
});

test('a refusal that comes after its screen was left is kept for attention', async () => {
  const left = new Subject<void>();
  bench.answer = () => {
    left.next();
    throw refuse(409, 'published', 'The results are published.');
  };
  expect(await send({ id: '7' }, { waitUntil: left })).toEqual({ state: 'queued' });
  await flush();
  expect(outbox().needsAttention()).toMatchObject([{ reasons: ['The results are published.'] }]);
});

test('whatever is lost, refused or restarted, each accepted write applies once and in order for its record', async () => {
  const fate = fc.constantFrom('arrives', 'request lost', 'reply lost', 'server fault', 'busy');
  const step = fc.record({ id: fc.constantFrom('1', '2', '3'), isBad: fc.boolean(), restarts: fc.boolean() });
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 10 }),
    fc.array(fate, { maxLength: 30 }),
    async (steps, fates) => {
      bench = new Bench();
      bench.signIn('1');
      const applied: Record<string, number[]> = { 1: [], 2: [], 3: [] };
      const receipts = new Set<string | null>();
      const remaining = [...fates];
      bench.answer = ({ path, body, key }) => {
        const outcome = remaining.shift() ?? 'arrives';
        if (outcome === 'request lost') throw noNetwork();
        if (outcome === 'server fault') throw refuse(500, 'internal');
        if (outcome === 'busy') throw refuse(429, 'too_many_requests');
        if (body.isBad) throw refuse(422, 'invalid');
        if (!receipts.has(key)) applied[path.at(-1)!].push(body.serial);
        receipts.add(key);
        if (outcome === 'reply lost') throw noNetwork();
        return {};
      };

      let shownInForm = 0;
      for (const [serial, { id, isBad, restarts }] of steps.entries()) {
        await send({ id, serial, isBad }).catch(() => shownInForm++);
        await bench.settle();
        if (restarts) bench.restart();
        await flush();
      }
      for (let round = 0; round <= fates.length; round++) await flush();

      for (const id of Object.keys(applied)) {
        expect(applied[id]).toEqual(steps.flatMap((each, serial) => (each.id === id && !each.isBad ? [serial] : [])));
      }
      expect(outbox().unsent()).toEqual([]);
      expect(outbox().needsAttention().length + shownInForm).toBe(steps.filter(({ isBad }) => isBad).length);
    },
  );
  await fc.assert(property, { seed: 20270105, numRuns: 40 });
});

test('an entry that keeps failing holds up only its own record, and is retried by itself', async () => {
  bench.answer = ({ path }) => {
    if (path === '/notes/1') throw refuse(500, 'internal');
    return {};
  };
  await send({ id: '1', text: 'first' });
  await send({ id: '1', text: 'second' });
  expect(await send({ id: '2' })).toMatchObject({ state: 'sent' });
  expect(bench.calls.some(({ body }) => body.text === 'second')).toBe(false);
  bench.answer = () => ({});
  await bench.settle(60_000);
  expect(outbox().unsent()).toEqual([]);
});

test("another person neither sees nor sends someone's queue", async () => {
  bench.reachable = false;
  await send({ id: '7' });
  TestBed.inject(Identity).end('expired');
  bench.reachable = true;
  bench.signIn('2');
  expect(outbox().unsent()).toEqual([]);
  await flush();
  expect(bench.callsTo('/notes')).toEqual([]);
  bench.signIn('1');
  await flush();
  expect(bench.callsTo('/notes')).toMatchObject([{ userId: '1' }]);
});

test("a queue is not sent when the browser's refresh token turns out to be someone else's", async () => {
  bench.reachable = false;
  await send({ id: '7' });
  bench.restart();
  Object.assign(bench, { reachable: true, cookie: '2' });
  await flush();
  expect(bench.callsTo('/notes')).toEqual([]);
  expect(bench.disk.get('campus.1.outbox')?.size).toBe(1);
});

test('a late refusal needs attention, and its correction goes under a new key', async () => {
  bench.reachable = false;
  await send({ id: '7', text: 'wrong' });
  bench.reachable = true;
  bench.answer = ({ body }) => {
    if (body.text === 'wrong') throw refuse(422, 'overlap', 'It overlaps another.');
    return {};
  };
  await flush();
  const [refused] = outbox().needsAttention();
  expect(outbox().refused(write, refused.id)).toMatchObject({
    input: { text: 'wrong' },
    reasons: ['It overlaps another.'],
  });

  await expect(send({ id: '7', text: 'wrong' }, { replaces: refused.id })).rejects.toThrow('It overlaps another.');
  expect(outbox().needsAttention()).toEqual([refused]);
  await send({ id: '7', text: 'right' }, { replaces: refused.id });
  expect(outbox().needsAttention()).toEqual([]);
  expect(bench.callsTo('/notes').at(-1)?.key).not.toBe(refused.id);
});

test('a form stops waiting for a silent server, and the refusal that follows is kept', async () => {
  bench.answer = () => new Promise((_, reject) => setTimeout(() => reject(refuse(409, 'closed')), 8_000));
  const outcome = send({ id: '7' });
  await bench.settle(4_100);
  expect(await outcome).toEqual({ state: 'queued' });
  await bench.settle(4_000);
  expect(outbox().needsAttention()).toHaveLength(1);
});

test('a batch is restamped on each attempt, and only its unsaved rows need attention', async () => {
  const records = ['1', '2', '3'].map((studentId) => ({ studentId }));
  bench.answer = () => Promise.reject(noNetwork());
  await send(
    { id: '7', records },
    { restamp: 'sentAt', rows: { field: 'records', key: 'studentId', names: { 2: 'Bo Chen' } } },
  );
  await bench.settle(5_000);
  const withdrawn = { studentId: '2', outcome: 'refused', message: 'Not enrolled.' };
  bench.answer = () => ({
    results: [{ studentId: '1', outcome: 'saved' }, withdrawn, { studentId: '3', outcome: 'saved' }],
  });
  await flush();

  const attempts = bench.callsTo('/notes');
  expect(attempts.at(-1)?.body.sentAt).toBe(new Date().toISOString());
  expect(attempts[0].body.sentAt < attempts.at(-1)?.body.sentAt).toBe(true);
  expect(outbox().needsAttention()).toMatchObject([
    { reasons: ['Bo Chen: Not enrolled.'], input: { records: [{ studentId: '2' }] } },
  ]);
});

test('an attached file survives a restart, and is uploaded once before its entry', async () => {
  bench.reachable = false;
  await send({ id: '7' }, { attach: { file: new File(['essay'], 'essay.txt'), field: 'fileId' } });
  bench.restart();
  bench.reachable = true;
  bench.answer = ({ path }) => (path === '/files' ? { id: '55' } : Promise.reject(noNetwork()));
  await flush();
  bench.answer = () => ({});
  await flush();
  expect(bench.callsTo('/files').map(({ body }) => [body.get('file').name, body.get('file').size])).toEqual([
    ['essay.txt', 5],
  ]);
  expect(bench.callsTo('/notes').at(-1)?.body).toEqual({ fileId: '55' });
  expect(bench.disk.get('campus.1.outbox')?.size).toBe(0);
});

test('a sent write stays laid over the screen until the saved answer includes it', async () => {
  bench.answer = () => ({ text: 'old' });
  const notes = TestBed.runInInjectionContext(() => query(read, () => ({})));
  await bench.settle();
  bench.answer = ({ method }) => (method === 'GET' ? Promise.reject(noNetwork()) : {});
  await send({ id: '7', text: 'new' });
  await bench.settle();
  expect(notes.data()).toEqual({ text: 'old' });
  expect(outbox().pending(write)()).toMatchObject([{ state: 'sent' }]);

  bench.restart();
  bench.answer = () => ({ text: 'new' });
  await flush();
  await bench.settle();
  expect(outbox().pending(write)()).toEqual([]);
  expect(bench.disk.get('campus.1.answers')?.get('/notes')).toMatchObject({ data: { text: 'new' } });
  expect(bench.callsTo('/notes/7')).toHaveLength(1);
});
