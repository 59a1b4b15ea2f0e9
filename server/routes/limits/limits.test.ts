import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { setImmediate as pause } from 'node:timers/promises';
import Fastify from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';
import { authApi } from '#models/accounts/auth.api';
import { startCampus } from '../../campus.testing';
import { scratchFolder } from '../../services/operations/operations.testing';
import { createApp } from '../app';
import { allowSlowAnswers } from './bodies';
import { DocumentTurns } from './document-turns';
import { requestCounter } from './request-rate';

test('a route that needs no sign-in takes 16 kB, as does an address that is no route', async () => {
  const { app, visitor } = await startCampus();
  const padded = (length: number) => ({ email: 'a@college.example', more: 'x'.repeat(length) });
  expect((await visitor.send(authApi.requestReset, padded(16_000))).status).toBe(200);
  expect((await visitor.send(authApi.requestReset, padded(17_000))).body.message).toBe(
    'That request is larger than 16 kB.',
  );
  for (const url of ['/api/nowhere', '/api/webhooks/stripe'])
    expect([404, 413]).toContain((await app.inject({ method: 'POST', url, payload: padded(200_000) })).statusCode);
});

test('a silent sender is hung up on, but not someone who is waiting for a slow answer', async () => {
  const app = Fastify({ connectionTimeout: 500, forceCloseConnections: true });
  onTestFinished(() => app.close());
  allowSlowAnswers(app);
  app.post('/', async ({ raw }) => once(raw.socket, 'timeout').then(() => 'Imported'));
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  expect(await (await fetch(url, { method: 'POST', body: 'Rows' })).text()).toBe('Imported');

  const silent = connect(Number(new URL(url).port), '127.0.0.1').resume();
  silent.write('POST / HTTP/1.1\r\nhost: portal\r\ncontent-type: text/plain\r\ncontent-length: 9\r\n\r\nRo');
  await once(silent, 'close');
  expect(silent.bytesRead).toBe(0);
});

test("a caller's count of requests ends after a minute, whatever the date does", () => {
  vi.useFakeTimers({ toFake: ['Date', 'performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const count = requestCounter(1);
  const today = Date.now();
  vi.setSystemTime(today + 365 * 86_400_000);
  count('ann');
  vi.setSystemTime(today);
  expect(() => count('ann')).toThrow('Too many');
  vi.advanceTimersByTime(60_000);
  expect(() => count('ann')).not.toThrow();
});

test("one caller's documents are made in turn, with room between them for everyone else", async () => {
  const turns = new DocumentTurns();
  const order: string[] = [];
  const make = async (caller: string) => turns.take(caller, async () => void order.push(caller));
  const loop = Promise.allSettled(Array.from({ length: 25 }, () => make('loop')));
  await Promise.all([make('other'), pause().then(() => order.push('home'))]);
  expect(order.filter((each) => each === 'loop').length).toBeLessThan(3);
  expect((await loop).filter(({ status }) => status === 'rejected')).toHaveLength(5);
});

test('the content policy allows cards and push before either is set up', async () => {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'index.html'), 'Portal');
  const policyWith = async (environment: Record<string, string>) => {
    const app = await createApp((await startCampus({ environment })).runtime, folder);
    return (await app.inject('/').finally(() => app.close())).headers['content-security-policy'];
  };
  const before = await policyWith({});
  expect(before).toMatch(/script-src[^;]*js\.stripe\.com.*connect-src[^;]*fcmregistrations/);
  const keys = {
    STRIPE_SECRET_KEY: 'sk_test_1',
    STRIPE_PUBLISHABLE_KEY: 'pk_test_1',
    STRIPE_WEBHOOK_SECRET: 'whsec_1',
  };
  expect(await policyWith(keys)).toBe(before);
});
