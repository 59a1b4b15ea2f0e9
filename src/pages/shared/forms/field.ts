import {
  ChangeDetectionStrategy,
  Component,
  booleanAttribute,
  computed,
  inject,
  input,
  linkedSignal,
  model,
  signal,
} from '@angular/core';
import { Clock } from '../../../data/clock';
import { Formats } from '../../../services/formats';
import { inputKind, readField, writeField, type FieldContext, type FieldType, type Option } from './field-types';
import { bindToForm } from './form-binding';

/** A labelled control with its hint and error. Give it a `name` inside a form, or bind `[(value)]` outside one. */
@Component({
  selector: 'app-field',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'field', '[attr.name]': 'null' },
  templateUrl: './field.html',
  styles: `
    .box {
      position: relative;
    }
    .reveal,
    .unit {
      position: absolute;
      inset-block: 0;
      inset-inline-end: 0;
    }
    .unit {
      display: flex;
      align-items: center;
      padding-inline: 12px;
      color: var(--ink-soft);
      pointer-events: none;
    }
    .box:has(.reveal) .control {
      padding-inline-end: 4rem;
    }
    .box:has(.unit) .control {
      padding-inline-end: 3.25rem;
      font-variant-numeric: tabular-nums;
      text-align: end;
    }
  `,
})
export class Field<Value = unknown> {
  readonly label = input.required<string>();
  readonly name = input<string>();
  readonly value = model<Value>(undefined as Value);
  readonly type = input<FieldType>('text');
  readonly hint = input<string>();
  /** Shown in place of the form's own error. */
  readonly error = input<string>();
  readonly options = input<readonly Option[]>([]);
  /** For text: values to offer while it is typed. Any other is taken too. */
  readonly suggestions = input<readonly string[]>([]);
  /** For a select, the label of the empty choice. */
  readonly placeholder = input<string>();
  readonly autocomplete = input('off');
  readonly rows = input(4);
  readonly min = input<string>();
  readonly max = input<string>();
  /** For money, if not the institution's. */
  readonly currency = input<string>();
  readonly optional = input(false, { transform: booleanAttribute });
  readonly disabled = input(false, { transform: booleanAttribute });
  readonly hideLabel = input(false, { transform: booleanAttribute });
  /** The number may be negative. A phone's decimal keypad has no minus sign. */
  readonly signed = input(false, { transform: booleanAttribute });

  private readonly clock = inject(Clock);
  private readonly formats = inject(Formats);
  protected readonly binding = bindToForm(this.name, this.value);
  /** Why the typed text is no value. */
  readonly unreadable = this.binding.unreadable;
  protected readonly revealed = linkedSignal({ source: this.binding.resets, computation: () => false });
  protected readonly left = signal(false);
  protected readonly kind = computed(() => inputKind(this.type()));
  protected readonly shownError = computed(
    () => this.error() ?? this.binding.error() ?? (this.left() ? this.unreadable() : undefined),
  );
  protected readonly chosen = computed(() => this.options().findIndex((option) => option.value === this.value()));

  protected readonly context = computed<FieldContext>(() => ({
    timeZone: this.formats.timeZone(),
    currency: this.currency() ?? this.formats.currency(),
    decimalMark: this.formats.decimalMark,
  }));

  protected readonly shownHint = computed(() => {
    if (this.type() !== 'instant' || !this.formats.isAwayAt(String(this.value() || this.clock.now())))
      return this.hint();
    return `Campus time (${this.formats.timeZone().replaceAll('_', ' ')}). ${this.hint() ?? ''}`.trim();
  });

  /** What was typed stays as typed for as long as it means the value. */
  protected readonly text = linkedSignal<{ value: Value; resets: number }, string>({
    source: () => ({ value: this.value(), resets: this.binding.resets() }),
    computation: ({ value, resets }, previous) =>
      previous?.source.resets === resets && readField(this.type(), previous.value, this.context()).value === value
        ? previous.value
        : writeField(this.type(), value, this.context()),
  });

  protected typed(box: HTMLInputElement | HTMLTextAreaElement): void {
    const { value, problem } = readField(this.type(), box.value, this.context());
    this.text.set(box.value);
    // A half-filled date box reports no text at all.
    this.binding.enter(value as Value, box.validity.badInput ? 'Finish this, or clear it.' : problem);
  }

  protected leave(box: HTMLInputElement): void {
    if (box.validity.badInput || this.unreadable()) this.typed(box);
    this.left.set(true);
  }

  protected choose(index: string): void {
    this.binding.enter((index === '' ? null : this.options()[Number(index)]?.value) as Value);
  }

  protected tick(checked: boolean): void {
    this.binding.enter(checked as Value);
  }
}
