import { Injector, computed, inject, runInInjectionContext, untracked, type Signal } from '@angular/core';
import type { Input, Reply, Route } from '#models/base/contract';
import { query, type Query } from '../../../data/query';

/** A query for a component that is given its route as an input. The route is read once. */
export function lateQuery<R extends Route>(route: () => R, input: () => object | undefined): Signal<Query<Reply<R>>> {
  const injector = inject(Injector);
  return computed(() =>
    untracked(() => runInInjectionContext(injector, () => query(route(), input as () => Input<R> | undefined))),
  );
}
