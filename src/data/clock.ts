import { DestroyRef, inject, Injectable, signal } from '@angular/core';
import { fromEvent } from 'rxjs';
import { MINUTE_MS } from '#models/base/days';

/** A `Date` header has whole seconds and takes time to arrive, so a smaller difference says nothing. */
const TOLERANCE_MS = 30_000;

/** The time by the server's clock, which judges "today" and every deadline. A phone's own may be days out. */
@Injectable({ providedIn: 'root' })
export class Clock {
  private readonly offsetMs = signal(0);
  private readonly ticks = signal(0);
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor() {
    this.tick();
    // Timers stand still while a phone sleeps.
    const waking = fromEvent(document, 'visibilitychange').subscribe(() => this.tick());
    inject(DestroyRef).onDestroy(() => {
      waking.unsubscribe();
      clearTimeout(this.timer);
    });
  }

  /** The present instant. Whatever reads it is worked out again each minute, and when the app comes to the front. */
  now(): string {
    this.ticks();
    return new Date(Date.now() + this.offsetMs()).toISOString();
  }

  /** Takes the `Date` header of the reply to a request that left at `askedAtMs` by the device's clock. */
  setBy(header: string | null, askedAtMs: number): void {
    const offsetMs = Date.parse(header ?? '') - Date.now();
    const isPrompt = Date.now() - askedAtMs < TOLERANCE_MS / 2;
    if (!isPrompt || !(Math.abs(offsetMs - this.offsetMs()) > TOLERANCE_MS)) return;
    this.offsetMs.set(offsetMs);
    this.tick();
  }

  /** On the minute, as classes and deadlines are. */
  private tick(): void {
    this.ticks.update((count) => count + 1);
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.tick(), MINUTE_MS - ((Date.now() + this.offsetMs()) % MINUTE_MS));
  }
}
