import { computed, effect, inject, untracked } from '@angular/core';
import type { Input, Route } from '#models/contract';
import { Outbox } from '../../data/outbox';
import { urlParam } from './url-params';

/**
 * Reopens the refused outbox entry that `?entry=` names, as "Edit" under "Needs attention" asks.
 * Gives the id for the next write's `replaces`: the entry's while its form is open, and otherwise none.
 */
export function reopenRefused<R extends Route>(
  route: R,
  isOpen: () => boolean,
  open: (input: Input<R>, file: File | undefined) => void,
): () => string | undefined {
  const outbox = inject(Outbox);
  const param = urlParam('entry');
  const entry = computed(() => outbox.refused(route, param()), { equal: (a, b) => a?.id === b?.id });
  let reopened: string | undefined;

  effect(() => {
    const refused = entry();
    if (!refused) return;
    void untracked(async () => {
      open(refused.input, refused.file && (await outbox.fileOf(refused)));
      reopened = refused.id;
    });
  });
  effect(() => {
    if (isOpen() || !reopened) return;
    reopened = undefined;
    untracked(() => param.set(null));
  });
  return () => reopened;
}
