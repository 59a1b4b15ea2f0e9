import { computed, type Signal } from '@angular/core';
import type { ListTable } from '#models/sheets/list-table';
import type { Action } from '../layout/action';

/** A list's order. A column on screen sorts if the route's table has one with its heading. */
export class Sorting {
  /** The route's `sort`. One that it would refuse, from an old link, counts as none. */
  readonly current = computed(() => {
    const asked = this.asked();
    return asked && this.table()?.columns[asked.replace(/^-/, '')] ? asked : undefined;
  });

  constructor(
    private readonly table: Signal<ListTable | undefined>,
    private readonly asked: () => string | undefined,
    private readonly choose: (sort: string | null) => void,
  ) {}

  fieldOf(heading: string): string | undefined {
    return Object.entries(this.table()?.columns ?? {}).find(([, column]) => column.heading === heading)?.[0];
  }

  directionOf(heading: string): 'ascending' | 'descending' | null {
    const field = this.fieldOf(heading);
    if (!field) return null;
    return this.current() === field ? 'ascending' : this.current() === `-${field}` ? 'descending' : null;
  }

  /** Up, then down, then back to the list's own order. */
  turn(heading: string): void {
    const [field = null, direction] = [this.fieldOf(heading), this.directionOf(heading)];
    this.choose(direction === 'descending' ? null : direction ? `-${field}` : field);
  }

  /** For a list that is too narrow to have headings. */
  actionsFor(headings: string[]): Action[] {
    const labels = (heading: string): Record<string, string> => ({
      none: `Sort by ${heading}`,
      ascending: `Sort by ${heading}, reversed`,
      descending: `Stop sorting by ${heading}`,
    });
    return headings
      .filter((heading) => this.fieldOf(heading))
      .map((heading) => ({
        label: labels(heading)[this.directionOf(heading) ?? 'none'] ?? '',
        run: () => this.turn(heading),
      }));
  }
}
