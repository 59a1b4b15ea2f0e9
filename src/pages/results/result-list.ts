import { ChangeDetectionStrategy, Component, computed, inject, input, viewChild } from '@angular/core';
import { paperLabel } from '#models/exams/exam';
import { scalesApi } from '#models/results/scales.api';
import { MARK_CODE_LABELS } from '#models/results/mark';
import type { Result } from '#models/results/result';
import { resultsApi } from '#models/results/results.api';
import { query } from '../../data/query';
import { Session } from '../../services/accounts/session';
import type { Action } from '../shared/layout/action';
import { groupOptions } from '../shared/forms/choices';
import { optionsOf } from '../shared/forms/field-types';
import { LIST, type Filter } from '../shared/lists/list';
import { Page } from '../shared/layout/page';
import { Stamp } from '../shared/feedback/stamp';
import { examOptions } from './exam-options';
import { MarkPipe, PaperLabelPipe } from './result-pipes';
import { RevisionDialog } from './revision-dialog';

/** For staff: the students behind a figure of the report, a paper's results, or a student's. */
@Component({
  selector: 'app-result-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [LIST, MarkPipe, Page, PaperLabelPipe, RevisionDialog, Stamp],
  template: `
    <app-page heading="Published results" back="/marks" [subheading]="subject()">
      <app-list
        #list
        noun="result"
        emptyHeading="No published results"
        emptyText="Marks appear here once their exam has been published."
        [route]="api.list"
        [input]="fixed()"
        [filters]="filters()"
        [keyOf]="keyOf"
        [nameOf]="nameOf"
        [actions]="isAdmin() ? actions : undefined"
      >
        <ng-template appColumn="Student" [of]="list" let-result>
          {{ result.studentName }} <span class="soft small">{{ result.studentNo }}</span>
        </ng-template>
        <ng-template appColumn="Paper" [of]="list" let-result>{{ result | paperLabel }}</ng-template>
        <ng-template appColumn="Exam" [of]="list" let-result>
          {{ result.examName }}, {{ result.termName }}
          @if (result.revisedFrom !== null) {
            <app-stamp tone="info" [title]="result.revisionReason">Revised from {{ result.revisedFrom }}</app-stamp>
          }
        </ng-template>
        <ng-template appColumn="Mark" kind="number" [of]="list" let-result>{{ result | mark }}</ng-template>
        <ng-template appColumn="Grade" kind="end" [of]="list" let-result>
          <span class="strong" [class.bad]="result.grade === 'F'">{{ result.grade ?? '–' }}</span>
        </ng-template>
      </app-list>
      <app-revision-dialog />
    </app-page>
  `,
})
export class ResultListPage {
  readonly paperId = input<string>();
  readonly studentId = input<string>();
  readonly termId = input<string>();
  readonly papers = input<string>();

  private readonly session = inject(Session);
  private readonly dialog = viewChild.required(RevisionDialog);
  private readonly exams = examOptions('published');
  private readonly cohorts = groupOptions('cohorts');
  private readonly scales = query(scalesApi.list, () => ({}));
  private readonly grades = computed(() => {
    const grades = new Set(this.scales.data()?.items.flatMap(({ bands }) => bands.map(({ grade }) => grade)));
    return Array.from(grades, (value) => ({ value, label: `Grade ${value}` }));
  });
  protected readonly api = resultsApi;
  protected readonly isAdmin = computed(() => this.session.can(['exams']));
  protected readonly fixed = computed(() => ({
    paperId: this.paperId(),
    studentId: this.studentId(),
    termId: this.termId(),
    papers: this.papers(),
    published: true,
  }));

  /** Any one of the results, for the name of what the address has fixed. */
  private readonly sample = query(resultsApi.list, () =>
    (this.paperId() ?? this.studentId() ?? this.termId()) ? { ...this.fixed(), limit: 1 } : undefined,
  );

  protected readonly subject = computed(() => {
    const first = this.sample.data()?.items[0];
    if (first && this.paperId()) return `${paperLabel(first)}, ${first.examName}`;
    if (this.studentId()) return first?.studentName;
    return [this.termId() && first?.termName, this.papers() && `Papers matching “${this.papers()}”`]
      .filter(Boolean)
      .join(' · ');
  });

  protected readonly filters = computed<Filter[]>(() => [
    ...(this.paperId() ? [] : [{ name: 'examId', label: 'Exam', options: this.exams() }]),
    { name: 'band', label: 'Grade', options: [...this.grades(), ...optionsOf(MARK_CODE_LABELS)] },
    ...(this.studentId() ? [] : [{ name: 'cohortId', label: 'Cohort', options: this.cohorts() }]),
  ]);

  protected readonly keyOf = ({ paperId, studentId }: Result): string => `${paperId} ${studentId}`;
  protected readonly nameOf = ({ studentName, courseCode }: Result): string => `${studentName}, ${courseCode}`;
  protected readonly actions = (result: Result): Action[] => [
    { label: 'Revise the mark', run: () => this.dialog().open(result) },
    { label: 'Open the record', link: `/records/${result.studentId}` },
  ];
}
