import { DestroyRef, inject, Injectable, signal, type Signal, type WritableSignal } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import type { Tag } from '#models/base/tags';

/** Knows which kinds of data each open screen reads, so that it can say which unsent changes concern it. */
@Injectable({ providedIn: 'root' })
export class ScreenTags {
  private readonly byScreen = new WeakMap<ActivatedRoute, WritableSignal<(readonly Tag[])[]>>();

  /** For an injection context: counts these tags towards its screen for as long as it lives. */
  add(tags: readonly Tag[]): void {
    const [reads, own] = [this.ofScreen(), [...tags]];
    // Later, since a query may be made while a signal is being computed.
    queueMicrotask(() => reads.update((all) => [...all, own]));
    inject(DestroyRef).onDestroy(() => queueMicrotask(() => reads.update((all) => all.filter((one) => one !== own))));
  }

  /** For an injection context: the tags of each read on its screen. */
  current(): Signal<(readonly Tag[])[]> {
    return this.ofScreen();
  }

  private ofScreen(): WritableSignal<(readonly Tag[])[]> {
    const screen = inject(ActivatedRoute, { optional: true });
    const reads = (screen && this.byScreen.get(screen)) ?? signal([]);
    if (screen) this.byScreen.set(screen, reads);
    return reads;
  }
}
