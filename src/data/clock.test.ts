import { HttpHeaders, HttpResponse } from '@angular/common/http';
import { TestBed } from '@angular/core/testing';
import { beforeEach, expect, test, vi } from 'vitest';
import { Formats } from '../services/formats';
import { Clock } from './clock';
import { Bench, withFakeClock } from './engine.testing';
import { Transport } from './transport';

let bench: Bench;
const today = () => TestBed.inject(Formats).today();

async function hearFromServer(serverTime: string, delayMs = 0) {
  const headers = new HttpHeaders({ 'Content-Type': 'application/json', Date: new Date(serverTime).toUTCString() });
  bench.answer = () => {
    vi.setSystemTime(Date.now() + delayMs);
    return new HttpResponse({ body: {}, headers });
  };
  await TestBed.inject(Transport).exchange({ method: 'GET', url: '/anything' });
}

beforeEach(withFakeClock);
beforeEach(() => {
  bench = new Bench();
  vi.setSystemTime('2027-03-08T23:58:30Z');
  bench.signIn('1');
});

test('the day changes at midnight under an open screen', async () => {
  expect(today()).toBe('2027-03-08');
  await bench.settle(89_000);
  expect(today()).toBe('2027-03-08');
  await bench.settle(1_000);
  expect(today()).toBe('2027-03-09');
});

test('a phone that slept knows the day as it wakes', () => {
  expect(today()).toBe('2027-03-08');
  vi.setSystemTime('2027-03-10T08:00:00Z');
  document.dispatchEvent(new Event('visibilitychange'));
  expect(today()).toBe('2027-03-10');
});

test("a phone that is a month ahead takes the server's time, and its own once it is put right", async () => {
  await hearFromServer('2027-02-05T10:00:00Z');
  expect(today()).toBe('2027-02-05');
  expect(TestBed.inject(Formats).relative('2027-02-07T23:59:00.000Z')).toBe('in 2 days');

  vi.setSystemTime('2027-02-05T10:05:00Z');
  await hearFromServer('2027-02-05T10:05:00Z');
  expect(TestBed.inject(Clock).now()).toBe('2027-02-05T10:05:00.000Z');
});

test('a reply that waited while the phone slept does not turn the clock back', async () => {
  await hearFromServer('2027-03-08T23:58:30Z', 3_600_000);
  expect(TestBed.inject(Clock).now()).toBe('2027-03-09T00:58:30.000Z');
});
