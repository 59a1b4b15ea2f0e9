import { effect, inject, Injectable } from '@angular/core';
import { SwUpdate } from '@angular/service-worker';
import { HOUR_MS } from '#models/base/days';
import { backOffMs } from '../../config/timing';
import { Connection } from '../../data/connection';
import { AppState } from '../../providers/app-state';
import { hasWorkerGivenUp, restartWorker } from '../../providers/service-worker';

/** The worker begins its downloads some seconds after it starts, so the first looks would find nothing. */
const SKIPPED_LOOKS = 3;

/** Keeps the web app's service worker current, and at work. */
@Injectable({ providedIn: 'root' })
export class WorkerCare {
  constructor() {
    const worker = inject(SwUpdate);
    const { inFront } = inject(AppState);
    const { online } = inject(Connection);

    // The worker checks only when a page loads, and an installed app may stay open for weeks.
    const check = (): void => void worker.checkForUpdate().catch(() => undefined);
    effect((onCleanup) => {
      if (!inFront()) return;
      check();
      const timer = setInterval(check, HOUR_MS);
      onCleanup(() => clearInterval(timer));
    });

    // The link can drop and return between two of the app's own requests, so reconnecting is not the only time to look.
    effect((onCleanup) => {
      if (!inFront() || !online()) return;
      let timer: ReturnType<typeof setTimeout>;
      const look = (count: number): void => {
        void revive();
        timer = setTimeout(() => look(count + 1), backOffMs(SKIPPED_LOOKS + count, HOUR_MS));
      };
      look(1);
      onCleanup(() => clearTimeout(timer));
    });
  }
}

async function revive(): Promise<void> {
  try {
    if (await hasWorkerGivenUp()) await restartWorker();
  } catch {
    // The link has dropped again, and the next look will find the same.
  }
}
