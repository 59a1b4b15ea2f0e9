import { ChangeDetectionStrategy, Component, computed, input, linkedSignal, signal } from '@angular/core';
import { outlookApi } from '#models/results/course-results.api';
import { OUTCOME_CODES } from '#models/results/rule/outcome';
import { query } from '../../../data/query';
import { Empty } from '../../shared/feedback/empty';
import { Stamp } from '../../shared/feedback/stamp';
import { State } from '../../shared/feedback/state';
import { injectExports } from '../../shared/files/download-button';
import { groupOptions } from '../../shared/forms/choices';
import { Field } from '../../shared/forms/field';
import { DecimalPipe } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';
import { GpaPipe } from '../result-pipes';

const PAGE_ROWS = 50;

/** Students by courses, for the exam board. */
@Component({
  selector: 'app-board',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [DecimalPipe, Empty, Field, GpaPipe, Page, Stamp, State],
  template: `
    @let data = board.data();
    <app-page
      heading="Results sheet"
      [back]="'/exams/' + id()"
      [subheading]="data && data.exam.name + ', ' + data.exam.termName"
      [actions]="actions"
    >
      @if (data && data.exam.status !== 'published') {
        <app-stamp pageStatus tone="warn">Provisional</app-stamp>
      }
      <app-field
        class="no-print narrow"
        label="Cohort"
        type="select"
        hideLabel
        [options]="cohorts()"
        [(value)]="cohortId"
      />
      <app-state [of]="board" />
      @if (data?.total === 0) {
        <app-empty
          class="sheet"
          heading="No results"
          text="A course appears here once its marks are in and this exam would give its result."
        />
      } @else if (data) {
        <div class="sheet scroll-x flush" tabindex="0" role="group" aria-label="Results sheet">
          <table class="table">
            <thead>
              <tr>
                <th scope="col">Student</th>
                @for (course of data.courses; track $index) {
                  <th scope="col" class="number" [title]="course.courseTitle">
                    {{ course.courseCode }} {{ course.resit ? 'resit' : '' }}
                  </th>
                }
                <th scope="col" class="number">GPA</th>
                <th scope="col" class="number">Credits</th>
                <th scope="col" class="number">Failed</th>
              </tr>
            </thead>
            <tbody>
              @for (row of data.items; track row.studentId) {
                <tr>
                  <td class="nowrap">
                    {{ row.studentName }} <span class="soft small">{{ row.studentNo }}</span>
                  </td>
                  @for (cell of row.cells; track $index) {
                    <td class="number nowrap" [class.bad]="cell?.grade === 'F'">
                      @if (cell) {
                        {{ cell.outcome === 'graded' ? (cell.percent | decimal) : codes[cell.outcome] }}
                        <strong>{{ cell.grade }}</strong>
                      }
                    </td>
                  }
                  <td class="number strong">{{ row.gpa | gpa }}</td>
                  <td class="number">{{ row.creditsEarned | decimal }}</td>
                  <td class="number">{{ row.failCount || '' }}</td>
                </tr>
              }
            </tbody>
          </table>
        </div>
        <div class="cluster between">
          <p class="soft small">
            {{ offset() + 1 | decimal }}–{{ offset() + data.items.length | decimal }} of {{ data.total | decimal }}. AB
            absent, I incomplete, W withdrawn, WH withheld.
          </p>
          <span class="cluster no-print" [hidden]="data.total <= rows">
            <button type="button" class="button" [disabled]="offset() === 0" (click)="offset.set(offset() - rows)">
              Previous
            </button>
            <button
              type="button"
              class="button"
              [disabled]="offset() + rows >= data.total"
              (click)="offset.set(offset() + rows)"
            >
              Next
            </button>
          </span>
        </div>
      }
    </app-page>
  `,
})
export class BoardPage {
  readonly id = input.required<string>();

  private readonly groups = groupOptions('cohorts');
  private readonly filter = computed(() => ({ id: this.id(), cohortId: this.cohortId() || undefined }));
  protected readonly cohorts = computed(() => [{ value: '', label: 'Any cohort' }, ...this.groups()]);
  protected readonly cohortId = signal('');
  protected readonly offset = linkedSignal({ source: this.cohortId, computation: () => 0 });
  protected readonly rows = PAGE_ROWS;
  protected readonly codes = OUTCOME_CODES;
  protected readonly board = query(outlookApi.board, () => ({ ...this.filter(), offset: this.offset() }));
  protected readonly actions = injectExports()(outlookApi.board, this.filter);
}
