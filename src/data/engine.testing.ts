import { HttpBackend, HttpErrorResponse, HttpHeaders, HttpResponse, type HttpRequest } from '@angular/common/http';
import { signal } from '@angular/core';
import { TestBed } from '@angular/core/testing';
import pLimit from 'p-limit';
import { defer } from 'rxjs';
import { vi } from 'vitest';
import type { SignedIn } from '#models/accounts/auth.api';
import { fullStandingOf } from '#models/access/who';
import { fingerprintOf, READS_PATH } from '#models/base/reads';
import { DeviceNetwork } from '../providers/network';
import { Tabs } from '../providers/tabs';
import { Stores } from '../storage/stores';
import { provideApiHttp } from './http';
import { Identity } from './identity';

export interface Call {
  method: string;
  path: string;
  body: Record<string, unknown>;
  key: string | null;
  userId: string | undefined;
}

export const refuse = (status: number, code: string, message = code) =>
  new HttpErrorResponse({ status, error: { code, message } });
export const noNetwork = () => new HttpErrorResponse({ status: 0 });

function signedIn(userId: string) {
  const claims = btoa(JSON.stringify({ sub: userId })).replaceAll('=', '');
  return {
    accessToken: `e30.${claims}.signature`,
    deviceToken: `device-${userId}`,
    mustChangePassword: false,
    campusId: 'campus',
    institution: { name: 'Harbour College', timeZone: 'UTC', currency: 'USD', accent: 'forest' },
    user: { id: userId, email: `user${userId}@college.test`, name: `User ${userId}`, ...fullStandingOf('faculty') },
  } as SignedIn;
}

/** A device whose storage outlives the app, facing a server that the test scripts. */
export class Bench {
  readonly calls: Call[] = [];
  readonly disk = new Map<string, Map<string, unknown>>();
  /** Whose refresh token the browser holds. */
  cookie: string | undefined;
  batches = 0;
  reachable = true;
  losesReplies = false;
  /** Returns the reply's body, or throws. */
  answer: (call: Call) => unknown = () => ({});

  constructor() {
    localStorage.clear();
    this.restart();
  }

  restart() {
    TestBed.resetTestingModule();
    vi.clearAllTimers();
    const locks = { tokens: pLimit(1), outbox: pLimit(1) };
    TestBed.configureTestingModule({
      providers: [
        provideApiHttp(),
        { provide: HttpBackend, useValue: { handle: (request) => defer(() => this.serve(request)) } },
        { provide: DeviceNetwork, useValue: { connected: signal(true) } },
        { provide: Stores, useValue: { open: async (owner, area) => this.store(`${owner}.${area}`) } },
        { provide: Tabs, useValue: { alone: (name, work) => locks[name](work), tellOthers() {}, whenTold() {} } },
      ],
    });
  }

  signIn(userId: string) {
    this.cookie = userId;
    TestBed.inject(Identity).adopt(signedIn(userId));
  }

  /** Lets effects, promises and this much of the fake clock run. */
  async settle(ms = 1) {
    TestBed.tick();
    await vi.advanceTimersByTimeAsync(ms);
    TestBed.tick();
  }

  callsTo(path: string) {
    return this.calls.filter((call) => call.path.startsWith(path));
  }

  private async serve(request: HttpRequest<Call['body']>) {
    if (!this.reachable) throw noNetwork();
    const claims = request.headers.get('Authorization')?.split('.')[1];
    const call = {
      method: request.method,
      path: request.url.replace(/^.*\/api/, ''),
      body: request.body,
      key: request.headers.get('Idempotency-Key'),
      userId: claims && JSON.parse(atob(claims)).sub,
    };
    if (call.path === READS_PATH) return this.serveReads(call);
    this.calls.push(call);
    if (this.losesReplies) throw noNetwork();
    if (call.path === '/auth/refresh' && !this.cookie) throw refuse(401, 'signed_out');
    const body = call.path === '/auth/refresh' ? signedIn(this.cookie!) : await this.answer(call);
    if (body instanceof HttpResponse) return body;
    return new HttpResponse({ body, headers: new HttpHeaders({ 'Content-Type': 'application/json' }) });
  }

  /** Each read of a batch is listed and answered as a call of its own. */
  private async serveReads(batch: Call) {
    this.batches++;
    const outcomes = [];
    for (const [at, line] of (batch.body['reads'] as string[]).entries()) {
      const [path, held] = line.split(' ') as [string, string?];
      const call = { ...batch, method: 'GET', path, body: {} };
      this.calls.push(call);
      try {
        const body = await this.answer(call);
        if (fingerprintOf(JSON.stringify(body)) !== held) outcomes.push({ at, body });
      } catch (error) {
        if (!(error instanceof HttpErrorResponse && error.status > 0)) throw error;
        outcomes.push({ at, status: error.status, ...error.error });
      }
    }
    return new HttpResponse({ body: { outcomes }, headers: new HttpHeaders({ 'Content-Type': 'application/json' }) });
  }

  private store(name: string) {
    const values = this.disk.get(name) ?? new Map<string, unknown>();
    this.disk.set(name, values);
    return {
      get: async (key: string) => values.get(key) ?? null,
      set: async (key: string, value: unknown) => values.set(key, value),
      remove: async (key: string) => values.delete(key),
      keys: async () => [...values.keys()],
      clear: async () => values.clear(),
    };
  }
}

export function withFakeClock() {
  vi.useFakeTimers();
  return () => void vi.useRealTimers();
}
