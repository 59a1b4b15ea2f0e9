import { afterNextRender, computed, effect, inject, Injector, untracked, type Signal } from '@angular/core';
import { Outbox } from '../../../data/outbox';
import type { AnyForm } from './route-form';
import { urlParam } from '../lists/url-params';

/** A page may hold the same form twice, and only one of them is to open. */
const reopened = new Set<string>();

/** Reopens the form on the refused outbox entry that `?entry=` names, as "Edit" under "Needs attention" asks. */
export function reopenRefused(form: Signal<AnyForm>): void {
  const injector = inject(Injector);
  const outbox = inject(Outbox);
  const param = urlParam('entry');
  const refused = computed(() => outbox.needsAttention().find((entry) => entry.id === param() && form().made(entry)), {
    equal: (a, b) => a?.id === b?.id,
  });
  let wasOpened = false;

  effect((onCleanup) => {
    const entry = refused();
    if (!entry || reopened.has(entry.id)) return;
    reopened.add(entry.id);
    onCleanup(() => reopened.delete(entry.id));
    void untracked(async () => {
      const file = entry.file && (await outbox.fileOf(entry));
      form().reopen(entry);
      wasOpened = true;
      // A file field clears itself as its form opens.
      if (file) afterNextRender(() => form().attachment?.choose(file), { injector });
    });
  });
  effect(() => {
    if (form().isOpen() || !wasOpened) return;
    wasOpened = false;
    untracked(() => param.set(null));
  });
}
