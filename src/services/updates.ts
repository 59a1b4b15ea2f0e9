import { effect, inject, Injectable, signal } from '@angular/core';
import { SwUpdate } from '@angular/service-worker';
import { HOUR_MS } from '#models/days';
import { AppState } from '../providers/app-state';

const CHECK_EVERY_MS = HOUR_MS;

/** Knows when the browser has saved a newer web app. It never reloads by itself: someone may be typing. */
@Injectable({ providedIn: 'root' })
export class Updates {
  private readonly state = signal(false);
  readonly isReady = this.state.asReadonly();

  constructor() {
    const worker = inject(SwUpdate);
    const { inFront } = inject(AppState);
    if (!worker.isEnabled) return;
    worker.versionUpdates.subscribe(({ type }) => type === 'VERSION_READY' && this.state.set(true));
    worker.unrecoverable.subscribe(() => this.state.set(true));

    // The worker checks only when a page loads, and an installed app may stay open for weeks.
    const check = (): void => void worker.checkForUpdate().catch(() => undefined);
    effect((onCleanup) => {
      if (!inFront()) return;
      check();
      const timer = setInterval(check, CHECK_EVERY_MS);
      onCleanup(() => clearInterval(timer));
    });
  }
}
