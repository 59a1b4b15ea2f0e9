import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { describeDuration, paperEnd, paperTitle, type Paper } from '#models/exams/exam';
import { Formats } from '../../services/formats';

/** A paper as its candidates think of it: the day first, then what, when and where. */
@Component({
  selector: 'app-paper-line',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <span class="day small strong">{{ day() }}</span>
    <span class="what">
      <span class="strong">{{ title() }}</span>
      <span class="soft small">{{ facts() }}</span>
    </span>
  `,
  styles: `
    :host {
      display: flex;
      flex: 1 1 13rem;
      flex-wrap: wrap;
      align-items: baseline;
      gap: 0 12px;
      min-inline-size: 0;
    }
    .day {
      flex: 0 0 5.25rem;
      font-variant-numeric: tabular-nums;
    }
    .what {
      display: flex;
      flex: 1 1 16rem;
      flex-direction: column;
      min-inline-size: 0;
    }
  `,
})
export class PaperLine {
  readonly paper = input.required<Paper>();

  private readonly formats = inject(Formats);
  protected readonly title = computed(() => paperTitle(this.paper()) + (this.paper().retake ? ', retake' : ''));
  protected readonly day = computed(() => {
    const { date } = this.paper();
    return date ? this.formats.day(date, 'weekday') : 'No date yet';
  });
  protected readonly facts = computed(() => {
    const { date, durationMinutes, room, courseCode } = this.paper();
    const hours = date
      ? `${this.formats.time(date)} – ${this.formats.time(paperEnd({ date, durationMinutes }))}`
      : describeDuration(durationMinutes);
    return [hours, room, courseCode].filter(Boolean).join(' · ');
  });
}
