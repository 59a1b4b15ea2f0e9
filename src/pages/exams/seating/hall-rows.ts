import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Hall } from '#models/exams/seating/seating';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';

/** The halls that someone invigilates, as links to their attendance. */
@Component({
  selector: 'app-hall-rows',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, RouterLink],
  host: { style: 'display: contents' },
  template: `
    @if (halls().length > 0) {
      <section class="sheet rows">
        <div class="sheet-head">
          <h2>{{ heading() }}</h2>
        </div>
        @for (hall of halls(); track hall.id) {
          <a class="row" [routerLink]="['/halls', hall.id]">
            <span class="grow stack tight">
              <span class="strong">{{ hall.room }}</span>
              <span class="soft small"
                >{{ hall.start | day: 'weekday' }}, {{ hall.start | time }} to {{ hall.end | time }} ·
                {{ hall.examName }}</span
              >
            </span>
            <span class="soft">{{ hall.candidates | counted: 'candidate' }}</span>
          </a>
        }
      </section>
    }
  `,
})
export class HallRows {
  readonly heading = input.required<string>();
  readonly halls = input.required<readonly Hall[]>();
}
