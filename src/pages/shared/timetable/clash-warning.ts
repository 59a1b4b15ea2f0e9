import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { timetableApi } from '#models/timetable/timetable.api';
import { query } from '../../../data/query';
import { Notice } from '../feedback/notice';

const MOST_SHOWN = 6;

/** Says what a class would clash with while its form is being filled in. */
@Component({
  selector: 'app-clash-warning',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Notice],
  host: { style: 'display: contents' },
  template: `
    @if (clashes().length > 0) {
      <app-notice tone="warn" [heading]="heading()">
        @for (clash of clashes().slice(0, mostShown); track $index) {
          <div>{{ clash.message }}</div>
        }
        @if (clashes().length > mostShown) {
          <div>And {{ clashes().length - mostShown }} more.</div>
        }
      </app-notice>
    }
  `,
})
export class ClashWarning {
  /** The input of the clashes route so far. Nothing is asked until it is complete. */
  readonly plan = input.required<Record<string, unknown>>();

  private readonly complete = computed(() => {
    const given = Object.entries(this.plan()).filter(([, value]) => value);
    return timetableApi.clashes.input.safeParse(Object.fromEntries(given)).data;
  });
  private readonly answer = query(timetableApi.clashes, () => this.complete());
  protected readonly clashes = computed(() => (this.complete() && this.answer.data()?.clashes) ?? []);
  protected readonly heading = computed(() =>
    this.clashes()[0]?.kind === 'term'
      ? 'Check the date. You can still save it.'
      : 'This time clashes. You can still save it.',
  );
  protected readonly mostShown = MOST_SHOWN;
}
