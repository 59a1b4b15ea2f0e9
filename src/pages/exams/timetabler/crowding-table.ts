import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { BACK_TO_BACK_MINUTES, type Crowding } from '#models/exams/exam-plan';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';

const LINES: { figure: keyof Crowding; label: string }[] = [
  { figure: 'atOnce', label: 'Two papers at once' },
  { figure: 'backToBack', label: `Papers back to back (within ${BACK_TO_BACK_MINUTES / 60}\u00a0h)` },
  { figure: 'oneDay', label: 'Two papers on one day' },
  { figure: 'nextDay', label: 'Papers two days running' },
];

@Component({
  selector: 'app-crowding-table',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES],
  template: `
    <div class="sheet flush">
      <table class="table">
        <thead>
          <tr>
            <th scope="col">Students with</th>
            @if (current()) {
              <th scope="col" class="number">Now</th>
            }
            <th scope="col" class="number">{{ heading() }}</th>
          </tr>
        </thead>
        <tbody>
          @for (line of lines; track line.figure) {
            @let count = proposed()[line.figure];
            @let before = current()?.[line.figure] ?? count;
            <tr>
              <td>{{ line.label }}</td>
              @if (current()) {
                <td class="number soft">{{ before | decimal }}</td>
              }
              <td class="number strong" [class.good]="count < before" [class.warn]="count > before">
                {{ count | decimal }}
              </td>
            </tr>
          }
        </tbody>
      </table>
    </div>
  `,
})
export class CrowdingTable {
  readonly proposed = input.required<Crowding>();
  readonly current = input<Crowding | null>(null);
  readonly heading = input('Proposed');

  protected readonly lines = LINES;
}
