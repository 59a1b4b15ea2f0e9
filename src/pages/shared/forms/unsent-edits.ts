import { effect, inject, untracked, type Signal } from '@angular/core';
import { Outbox } from '../../../data/outbox';
import { openedRule } from './form-values';
import type { AnyForm } from './route-form';

/** As the form opens on a record, lays over it the edits that are still in the outbox. */
export function resumeUnsentEdits(form: Signal<AnyForm>): void {
  const outbox = inject(Outbox);
  effect(() => {
    const route = form().route();
    if (!form().isOpen() || !outbox.loaded() || !openedRule(route.input)) return;
    untracked(() => {
      const pending = outbox.pending(route)();
      form().resume(pending.filter((entry) => form().made(entry)));
    });
  });
}
