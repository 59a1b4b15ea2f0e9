import { ChangeDetectionStrategy, Component, computed, input, model } from '@angular/core';
import { bindToForm } from './form-binding';

export interface Tick<Value> {
  value: Value;
  label: string;
  detail?: string;
}

const MANY = 7;

/** Checkboxes whose value is the list of those ticked. */
@Component({
  selector: 'app-tick-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'field', '[attr.name]': 'null' },
  template: `
    <fieldset [attr.aria-describedby]="binding.error() || hint() ? binding.id : null">
      <legend class="field-label">{{ label() }}</legend>
      @if (binding.error(); as message) {
        <p class="field-error" [id]="binding.id">{{ message }}</p>
      } @else if (hint()) {
        <p class="field-hint" [id]="binding.id">{{ hint() }}</p>
      }
      @if (options().length > many) {
        <button type="button" class="button" (click)="tickAll()">{{ hasAll() ? 'Tick none' : 'Tick all' }}</button>
      }
      <div class="ticks">
        @for (option of options(); track option.value) {
          <label class="check">
            <input
              #box
              type="checkbox"
              [checked]="value().includes(option.value)"
              [attr.aria-invalid]="binding.error() ? true : null"
              (change)="tick(option.value, box.checked)"
            />
            <span
              >{{ option.label }}&ngsp;<span class="soft small">{{ option.detail }}</span></span
            >
          </label>
        }
      </div>
    </fieldset>
  `,
  styles: `
    .ticks {
      display: grid;
      grid-template-columns: repeat(auto-fill, minmax(min(12rem, 100%), 1fr));
      column-gap: 16px;
    }
    .button {
      margin-block: 8px;
    }
  `,
})
export class TickList<Value> {
  readonly label = input.required<string>();
  readonly options = input.required<readonly Tick<Value>[]>();
  readonly name = input<string>();
  readonly hint = input<string>();
  readonly value = model<Value[]>([]);

  protected readonly many = MANY;
  protected readonly binding = bindToForm(this.name, this.value);
  protected readonly hasAll = computed(() => this.options().every(({ value }) => this.value().includes(value)));

  protected tick(changed: Value, isTicked: boolean): void {
    this.enter((value) => (value === changed ? isTicked : this.value().includes(value)));
  }

  protected tickAll(): void {
    const hadAll = this.hasAll();
    this.enter(() => !hadAll);
  }

  private enter(isTicked: (value: Value) => boolean): void {
    this.binding.enter(
      this.options()
        .map(({ value }) => value)
        .filter(isTicked),
    );
  }
}
