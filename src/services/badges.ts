import { Injectable, signal } from '@angular/core';

/** Counts shown beside screens in the menus, such as unread notifications. */
@Injectable({ providedIn: 'root' })
export class Badges {
  private readonly counts = signal<Record<string, number>>({});

  of(path: string): number {
    return this.counts()[path] ?? 0;
  }

  set(path: string, count: number): void {
    this.counts.update((counts) => ({ ...counts, [path]: count }));
  }
}
