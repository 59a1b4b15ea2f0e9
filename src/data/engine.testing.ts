import { HttpBackend, HttpErrorResponse, HttpHeaders, HttpResponse, type HttpRequest } from '@angular/common/http';
import { signal } from '@angular/core';
import { TestBed } from '@angular/core/testing';
import pLimit from 'p-limit';
import { defer } from 'rxjs';
import { vi } from 'vitest';
import type { SignedIn } from '#models/accounts/auth.api';
import { fullStandingOf } from '#models/access/who';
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
    this.calls.push(call);
    if (this.losesReplies) throw noNetwork();
    if (call.path === '/auth/refresh' && !this.cookie) throw refuse(401, 'signed_out');
    const body = call.path === '/auth/refresh' ? signedIn(this.cookie!) : await this.answer(call);
    if (body instanceof HttpResponse) return body;
    return new HttpResponse({ body, headers: new HttpHeaders({ 'Content-Type': 'application/json' }) });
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
