import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { countingAttempts, gpaAmong, type Attempt } from '#models/results/academic-record';
import { paperTitle } from '#models/exams/exam';
import { isPass } from '#models/results/grades';
import { hundredths } from '#models/results/mark';
import { strengthsSentence, type Result } from '#models/results/result';
import type { Action } from '../shared/layout/action';
import { ActionMenu } from '../shared/layout/action-menu';
import { Figure } from '../shared/layout/figure';
import { DecimalPipe } from '../shared/layout/format-pipes';
import { Meter } from '../shared/layout/meter';
import { Stamp } from '../shared/feedback/stamp';
import { Notice } from '../shared/feedback/notice';
import { AttemptRow } from './attempt-row';
import { GpaPipe, MarkPipe } from './result-pipes';

/** One student's results in one exam. An administrator's preview is this same view. */
@Component({
  selector: 'app-exam-result',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionMenu, AttemptRow, Notice, RouterLink, DecimalPipe, Figure, GpaPipe, MarkPipe, Meter, Stamp],
  host: { class: 'stack' },
  templateUrl: './exam-result.html',
  styles: `
    .paper {
      gap: 6px 12px;
      padding-block: 12px;
    }
    .paper > .grow {
      flex-basis: 6rem;
      overflow-wrap: anywhere;
    }
    .grade {
      min-inline-size: 1.5em;
      font-size: var(--text-title);
      text-align: end;
    }
    .below {
      flex: 1 0 100%;
      min-inline-size: 0;
      overflow-wrap: anywhere;
    }
    app-action-menu {
      margin-inline: -8px -12px;
    }
  `,
})
export class ExamResultView {
  readonly results = input.required<readonly Result[]>();
  /** The course results that it made. */
  readonly courses = input.required<readonly Attempt[]>();
  readonly linked = input(false);
  readonly actions = input<(result: Result) => Action[]>();

  protected readonly title = paperTitle;
  protected readonly codeSentences = {
    AB: 'You were absent.',
    WH: 'Withheld. The exam office can tell you why.',
    EX: 'You were excused, so this paper is left out.',
  };
  protected readonly gpa = computed(() => gpaAmong(countingAttempts(this.courses())));
  protected readonly graded = computed(() => this.courses().filter(({ grade }) => grade !== null));
  protected readonly passed = computed(() => this.courses().filter(isPass).length);
  protected readonly isWithheld = computed(() => this.courses().some(({ outcome }) => outcome === 'withheld'));
  protected readonly sentence = computed(() => strengthsSentence(this.results()));

  protected lead({ marks, classAverage }: Result): number {
    return (hundredths(marks ?? 0) - hundredths(classAverage ?? 0)) / 100;
  }
}
