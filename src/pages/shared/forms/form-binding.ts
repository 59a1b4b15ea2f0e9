import { computed, effect, inject, signal, untracked, type Signal, type WritableSignal } from '@angular/core';
import type { AnyForm } from './route-form';

/** Provided by whatever shows a form, so that the fields inside it need only a name. */
export abstract class FormHost {
  abstract readonly form: Signal<AnyForm>;
}

export interface FormBinding<Value> {
  /** Unique on the page, for `for` and `aria-describedby`. */
  id: string;
  error: Signal<string | undefined>;
  unreadable: WritableSignal<string | undefined>;
  /** Changes whenever the form starts afresh. */
  resets: Signal<number>;
  /** `unreadable` says why what was typed is no value, and stops the form from being sent. */
  enter(value: Value, unreadable?: string): void;
}

let bindings = 0;

/** Ties a control's `value` to the field `name` of the form around it. With no name, the control stands alone. */
export function bindToForm<Value>(name: Signal<string | undefined>, value: WritableSignal<Value>): FormBinding<Value> {
  const host = inject(FormHost, { optional: true });
  const form = computed(() => (name() ? host?.form() : undefined));
  const resets = computed(() => form()?.resets() ?? 0);
  const unreadable = signal<string | undefined>(undefined);

  effect((onCleanup) => {
    const [owner, field] = [form(), name()];
    if (!owner || !field) return;
    owner.resets();
    unreadable.set(undefined);
    onCleanup(untracked(() => owner.attach(field, unreadable)));
  });

  effect(() => {
    const [owner, field] = [form(), name()];
    if (!owner || !field) return;
    owner.value();
    const held = owner.group.get(field)?.value as Value;
    if (held === untracked(value)) return;
    unreadable.set(undefined);
    value.set(held);
  });

  return {
    id: `field-${++bindings}`,
    error: computed(() => form()?.errorAt(name() ?? '')),
    unreadable,
    resets,
    enter(entered, problem): void {
      unreadable.set(problem);
      form()?.enter(name() ?? '', entered);
      value.set(entered);
    },
  };
}
