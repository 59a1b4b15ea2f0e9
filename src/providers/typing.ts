import { Injectable } from '@angular/core';
import { TIMING } from '../config/timing';

/** Lets background work keep out of the way of keys and taps, which a slow phone would otherwise answer late. */
@Injectable({ providedIn: 'root' })
export class Typing {
  private lastAt = -Infinity;

  constructor() {
    for (const type of ['keydown', 'pointerdown'])
      addEventListener(type, () => (this.lastAt = performance.now()), { capture: true, passive: true });
  }

  async pause(): Promise<void> {
    const leftMs = this.lastAt + TIMING.typingPauseMs - performance.now();
    if (leftMs <= 0) return;
    await new Promise((resume) => setTimeout(resume, leftMs));
    return this.pause();
  }
}
