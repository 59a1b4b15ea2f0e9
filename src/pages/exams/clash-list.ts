import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { studentLabel } from '#models/exams/exam';
import type { PaperClash } from '#models/exams/exams.api';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Stamp } from '../shared/feedback/stamp';

/** Pairs of papers that are sat at once, with the students who have both. */
@Component({
  selector: 'app-clash-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, Stamp],
  template: `
    <ul class="sheet rows" aria-label="Clashes">
      @for (clash of clashes().items; track $index) {
        <li class="row">
          <div class="grow stack tight">
            @for (paper of clash.papers; track $index) {
              <strong>{{ paper }}</strong>
            }
          </div>
          <app-stamp tone="bad">{{ clash.studentCount | counted: 'student' }}</app-stamp>
          @if (clash.studentCount > few) {
            <details class="names small">
              <summary>Who they are</summary>
              <p class="soft">{{ names(clash) }}</p>
            </details>
          } @else {
            <p class="names soft small">{{ names(clash) }}</p>
          }
        </li>
      }
      @if (clashes().total - clashes().items.length; as more) {
        <li class="row soft">And {{ more | counted: 'smaller clash' }}.</li>
      }
    </ul>
  `,
  styles: `
    .names {
      flex-basis: 100%;
    }
    summary {
      margin-block: -10px;
      padding-block: 12px;
      color: var(--accent);
      cursor: pointer;
    }
  `,
})
export class ClashList {
  readonly clashes = input.required<{ items: PaperClash[]; total: number }>();

  protected readonly few = 4;

  protected names({ students, studentCount }: PaperClash): string {
    const names = students.map(studentLabel).join(', ');
    return studentCount > students.length
      ? `${names} and ${(studentCount - students.length).toLocaleString()} more`
      : names;
  }
}
