import { effect, inject, signal, untracked, type Signal } from '@angular/core';
import { Drafts, type AboutDraft } from '../../../data/drafts';
import type { AnyForm } from './route-form';

/** Keeps what is typed into these fields on the device until the form is saved or discarded, and puts it back after a restart. */
export function keepTyping(form: AnyForm, fields: string[], key: Signal<string>, about: () => AboutDraft): void {
  const drafts = inject(Drafts);
  const restoredFor = signal<string | undefined>(undefined);
  effect(() => {
    const wanted = key();
    void untracked(() => drafts.read<object>(wanted)).then((kept) => {
      if (wanted !== key()) return;
      if (kept && !form.dirty()) form.group.patchValue(kept);
      restoredFor.set(wanted);
    });
  });
  const keep = (): void => {
    if (restoredFor() !== key()) return;
    // While it is being sent, the outbox holds it.
    const typed = Object.entries(form.value()).filter(([field]) => fields.includes(field));
    void drafts.keep(key(), form.dirty() && !form.busy() ? Object.fromEntries(typed) : undefined, untracked(about));
  };
  effect(keep);
  // Discarding is followed at once by leaving the screen, before the effect could run.
  form.group.valueChanges.subscribe(() => form.dirty() || untracked(keep));
}
