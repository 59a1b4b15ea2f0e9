import { signal } from '@angular/core';
import { TestBed } from '@angular/core/testing';
import { SwUpdate } from '@angular/service-worker';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Connection } from '../../data/connection';
import { AppState } from '../../providers/app-state';
import { WorkerCare } from './worker-care';

let state: string;
const online = signal(true);
const worker = { controller: {}, getRegistration: vi.fn(), register: vi.fn() };

async function pass(ms: number) {
  TestBed.tick();
  await vi.advanceTimersByTimeAsync(ms);
}

beforeEach(() => {
  vi.useFakeTimers();
  state = 'NORMAL';
  online.set(true);
  worker.getRegistration.mockResolvedValue({});
  worker.register.mockReset().mockImplementation(async () => (state = 'NORMAL'));
  Object.defineProperty(navigator, 'serviceWorker', { value: worker, configurable: true });
  vi.stubGlobal('fetch', async () => ({ text: async () => `NGSW Debug Info:\n\nDriver state: ${state} (why)` }));
  TestBed.configureTestingModule({
    providers: [
      { provide: SwUpdate, useValue: { checkForUpdate: async () => false } },
      { provide: AppState, useValue: { inFront: signal(true) } },
      { provide: Connection, useValue: { online } },
    ],
  });
  TestBed.inject(WorkerCare);
});

afterEach(() => {
  TestBed.resetTestingModule();
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test('a worker that gave up is restarted once the link is back, under its usual address', async () => {
  await pass(60_000);
  online.set(false);
  state = 'EXISTING_CLIENTS_ONLY';
  await pass(600_000);
  expect(worker.register).not.toHaveBeenCalled();

  online.set(true);
  await pass(600_000);
  expect(worker.register.mock.calls).toEqual([[expect.stringContaining('?restart=')], ['/ngsw-worker.js']]);
});

test('a drop that the app never noticed is found too, and a failed restart is tried again', async () => {
  await pass(0);
  state = 'SAFE_MODE';
  worker.register.mockRejectedValueOnce(new TypeError('Failed to fetch'));
  await pass(60_000);
  expect(state).toBe('NORMAL');
});
