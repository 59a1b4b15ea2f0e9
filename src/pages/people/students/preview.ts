import { computed, effect, inject, signal, untracked, type Signal } from '@angular/core';
import type { Input, Reply, Route } from '#models/base/contract';
import { Api } from '../../../data/api';

/** The answer of a preview that is sent as a POST, for as long as the input is complete. Saving shows any refusal. */
export function previewOf<R extends Route>(route: R, input: () => object | undefined): Signal<Reply<R> | undefined> {
  const api = inject(Api);
  const answer = signal<Reply<R> | undefined>(undefined);
  const complete = computed(() => route.input.safeParse(input()).data, {
    equal: (a, b) => JSON.stringify(a) === JSON.stringify(b),
  });
  effect(() => {
    const asked = complete();
    answer.set(undefined);
    if (!asked) return;
    untracked(() => api.call(route, asked as Input<R>)).then(
      (reply) => asked === complete() && answer.set(reply),
      () => undefined,
    );
  });
  return answer.asReadonly();
}
