import { effect, inject, Injectable, Injector, signal } from '@angular/core';
import { SwUpdate } from '@angular/service-worker';
import { Connection } from '../../data/connection';

/** Knows when the browser has saved a newer web app. It never reloads by itself: someone may be typing. */
@Injectable({ providedIn: 'root' })
export class Updates {
  private readonly state = signal(false);
  readonly isReady = this.state.asReadonly();

  constructor() {
    const worker = inject(SwUpdate);
    if (!worker.isEnabled) return;
    worker.versionUpdates.subscribe(({ type }) => type === 'VERSION_READY' && this.state.set(true));
    worker.unrecoverable.subscribe(() => this.state.set(true));
    const injector = inject(Injector);
    const { online } = inject(Connection);
    effect(() => {
      if (online()) import('./worker-care').then(({ WorkerCare }) => injector.get(WorkerCare)).catch(() => undefined);
    });
  }
}
