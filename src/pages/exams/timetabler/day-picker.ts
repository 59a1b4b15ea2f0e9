import { ChangeDetectionStrategy, Component, computed, input, model } from '@angular/core';
import { datesIn, weekdayOf, WEEKDAYS } from '#models/base/days';
import { bindToForm } from '../../shared/forms/form-binding';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';

const MOST_DAYS_SHOWN = 98;

export function daysFromTo(first: string | undefined, last: string | undefined): string[] {
  return first && last ? datesIn({ from: first, to: last }, MOST_DAYS_SHOWN) : [];
}

/** The days of a period as a calendar, in which each can be switched on or off. */
@Component({
  selector: 'app-day-picker',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES],
  host: { class: 'field', '[attr.name]': 'null' },
  template: `
    <span class="field-label" [id]="binding.id">Days with papers</span>
    <div class="calendar" role="group" [attr.aria-labelledby]="binding.id">
      @for (weekday of weekdays; track weekday) {
        <span class="soft small" aria-hidden="true">{{ weekday.slice(0, 2) }}</span>
      }
      @for (day of days(); track day) {
        <button
          type="button"
          [style.grid-column]="weekdayOf(day)"
          [attr.aria-label]="day | day: 'long'"
          [attr.aria-pressed]="value().includes(day)"
          (click)="toggle(day)"
        >
          {{ +day.slice(8) }}
        </button>
      }
    </div>
    @if (binding.error(); as error) {
      <span class="field-error" role="alert">{{ error }}</span>
    }
  `,
  styles: `
    .calendar {
      display: grid;
      grid-template-columns: repeat(7, minmax(0, 3.5rem));
      gap: 2px;
      text-align: center;
    }
    button {
      min-block-size: var(--target);
      padding: 0;
      border: var(--hairline);
      border-radius: var(--radius);
      background: none;
      color: var(--ink-soft);
      text-decoration: line-through;
      cursor: pointer;
    }
    button[aria-pressed='true'] {
      border-color: var(--accent);
      background: var(--accent-tint);
      color: var(--accent);
      font-weight: 600;
      text-decoration: none;
    }
  `,
})
export class DayPicker {
  readonly name = input<string>();
  readonly value = model<string[]>([]);
  readonly first = input<string>();
  readonly last = input<string>();

  protected readonly binding = bindToForm(this.name, this.value);
  protected readonly weekdays = WEEKDAYS;
  protected readonly weekdayOf = weekdayOf;
  protected readonly days = computed(() => daysFromTo(this.first(), this.last()));

  protected toggle(day: string): void {
    const chosen = this.value();
    this.binding.enter(this.days().filter((other) => chosen.includes(other) !== (other === day)));
  }
}
