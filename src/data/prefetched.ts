import { inject, type Signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { filter, from, map, merge, takeUntil, type Observable } from 'rxjs';
import type { Input, Reply, Route } from '#models/base/contract';
import { Answers, readOf } from './answers';

/** An answer that a prefetch keeps fresh, for a hint that is worth no request of its own. For an injection context. */
export function prefetched<R extends Route & { offline: 'cache' }>(
  route: R,
  input: Input<R>,
): Signal<Reply<R> | undefined> {
  const answers = inject(Answers);
  const read = readOf(route, input);
  const fresh = answers.arrivals.pipe(
    filter(({ key }) => key === read.key),
    map(({ data }) => data),
  );
  const initialValue = answers.inMemory(read) as Reply<R> | undefined;
  const all = initialValue ? fresh : merge(from(answers.onDevice(read)).pipe(takeUntil(fresh)), fresh);
  return toSignal(all as Observable<Reply<R> | undefined>, { initialValue });
}
