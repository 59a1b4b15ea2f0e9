import { HttpHeaders, HttpResponse } from '@angular/common/http';
import { TestBed } from '@angular/core/testing';
import { beforeEach, expect, test } from 'vitest';
import * as z from 'zod/mini';
import { Api } from './api';
import { Connection } from './connection';
import { Bench, noNetwork, refuse, withFakeClock } from './engine.testing';
import { Identity } from './identity';
import { Offline } from './offline';

const pay = {
  method: 'POST',
  path: '/pay',
  summary: '',
  who: ['office'],
  offline: 'online',
  tags: ['fees'],
  input: z.looseObject({}),
  reply: z.any(),
} as const;

let bench: Bench;
const call = (input = {}) => TestBed.inject(Api).call(pay, input);

beforeEach(withFakeClock);
beforeEach(() => {
  bench = new Bench();
  bench.signIn('1');
});

test('a write repeated after a lost reply keeps its key, and the next one gets a new key', async () => {
  bench.answer = () => Promise.reject(noNetwork());
  await expect(call({ amount: 5 })).rejects.toThrow('Connect to continue.');
  bench.answer = () => ({});
  await call({ amount: 5 });
  await call({ amount: 5 });
  const [lost, retry, next] = bench.calls.map(({ key }) => key);
  expect(retry).toBe(lost);
  expect(next).not.toBe(lost);
});

test.each([
  ['a fault', () => Promise.reject(refuse(500, 'internal'))],
  ['a Wi-Fi login page', () => new HttpResponse({ headers: new HttpHeaders({ 'Content-Type': 'text/html' }) })],
  ['silence', () => new Promise(() => {})],
])('%s counts as offline', async (_, answer) => {
  bench.answer = answer;
  const failure = call().catch((error) => error);
  await bench.settle(15_100);
  expect(await failure).toBeInstanceOf(Offline);
  expect(TestBed.inject(Connection).online()).toBe(false);
});

test('Stripe being unreachable is a refusal, and the app stays online', async () => {
  bench.answer = () => Promise.reject(refuse(502, 'stripe_unreachable'));
  await expect(call()).rejects.toMatchObject({ status: 502, code: 'stripe_unreachable' });
  expect(TestBed.inject(Connection).online()).toBe(true);
});

test('calls that meet an expired token share one refresh', async () => {
  bench.answer = () =>
    bench.callsTo('/auth/refresh').length ? { paid: true } : Promise.reject(refuse(401, 'expired'));
  expect(await Promise.all([call(), call(), call()])).toEqual(Array(3).fill({ paid: true }));
  expect(bench.callsTo('/auth/refresh')).toHaveLength(1);
});

test('a refused refresh ends the sign-in, and an unanswered one does not', async () => {
  bench.restart();
  bench.reachable = false;
  await expect(call()).rejects.toBeInstanceOf(Offline);
  expect(TestBed.inject(Identity).owner()).toBe('campus.1');
  Object.assign(bench, { reachable: true, cookie: undefined });
  await expect(call()).rejects.toMatchObject({ status: 401 });
  expect(TestBed.inject(Identity).owner()).toBeNull();
});

test('a refresh whose reply was lost is repeated under the same attempt, also after a restart', async () => {
  bench.restart();
  bench.losesReplies = true;
  await expect(call()).rejects.toBeInstanceOf(Offline);
  bench.losesReplies = false;
  for (let starts = 0; starts < 2; starts++) {
    bench.restart();
    await call();
  }
  const [lost, repeat, next] = bench.callsTo('/auth/refresh').map(({ body }) => body['attempt']);
  expect(repeat).toBe(lost);
  expect(next).not.toBe(lost);
});

test('a download takes its name from the server', async () => {
  const headers = new HttpHeaders({
    'Content-Disposition': `attachment; filename="_od_.pdf"; filename*=UTF-8''%C5%81%C3%B3d%C5%BA.pdf`,
  });
  bench.answer = () => new HttpResponse({ body: new Blob(['x'], { type: 'application/pdf' }), headers });
  expect(await TestBed.inject(Api).download(pay, {})).toMatchObject({ name: 'Łódź.pdf', type: 'application/pdf' });
});

test('a server whose disk is full says so in its own words, and is not taken for being offline', async () => {
  bench.answer = () => Promise.reject(refuse(507, 'storage_full', 'The server is out of space.'));
  await expect(call()).rejects.toThrow('The server is out of space.');
  expect(TestBed.inject(Connection).online()).toBe(true);
  expect(TestBed.inject(Identity).owner()).toBeTruthy();
});
