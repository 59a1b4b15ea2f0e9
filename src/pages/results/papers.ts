import { ChangeDetectionStrategy, Component, computed } from '@angular/core';
import { marksApi } from '#models/results/marks.api';
import type { PaperHeading } from '#models/results/result';
import { optionsOf } from '../shared/forms/field-types';
import { DecimalPipe } from '../shared/layout/format-pipes';
import { LIST, type Filter } from '../shared/lists/list';
import { Page } from '../shared/layout/page';
import { Stamp } from '../shared/feedback/stamp';
import { examOptions } from './exam-options';
import { GradeBar } from './grade-bar';
import { PaperLabelPipe } from './result-pipes';

@Component({
  selector: 'app-papers',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [DecimalPipe, GradeBar, LIST, Page, PaperLabelPipe, Stamp],
  template: `
    <app-page heading="Marks">
      <app-list
        #list
        noun="paper"
        emptyHeading="Nothing to mark yet"
        emptyText="A paper appears here once its exam has moved on to marking."
        [route]="api.papers"
        [filters]="filters()"
        [keyOf]="keyOf"
        [link]="link"
      >
        <ng-template appColumn="Paper" [of]="list" let-paper>{{ paper | paperLabel }}</ng-template>
        <ng-template appColumn="Exam" [of]="list" let-paper>{{ paper.examName }}, {{ paper.termName }}</ng-template>
        <ng-template appColumn="Grades" kind="desk" [of]="list" let-paper><app-grade-bar [of]="paper" /></ng-template>
        <ng-template appColumn="Marked" kind="desk" [of]="list" let-paper>
          {{ paper.candidates - paper.blank | decimal }} of {{ paper.candidates | decimal }}
        </ng-template>
        <ng-template appColumn="Status" kind="end" [of]="list" let-paper>
          @if (paper.status === 'published') {
            <app-stamp>Published</app-stamp>
          } @else if (paper.blank > 0) {
            <app-stamp tone="warn">{{ paper.blank | decimal }} to mark</app-stamp>
          } @else if (paper.candidates > 0) {
            <app-stamp tone="good">Marked</app-stamp>
          } @else {
            <app-stamp>No candidates</app-stamp>
          }
        </ng-template>
      </app-list>
    </app-page>
  `,
})
export class PapersPage {
  private readonly exams = examOptions('evaluating', 'published');
  protected readonly api = marksApi;
  protected readonly filters = computed<Filter[]>(() => [
    { name: 'examId', label: 'Exam', options: this.exams() },
    { name: 'status', label: 'Status', options: optionsOf({ evaluating: 'Being marked', published: 'Published' }) },
  ]);
  protected readonly keyOf = ({ paperId }: PaperHeading): string => paperId;
  protected readonly link = ({ paperId }: PaperHeading): string => `/papers/${paperId}/marks`;
}
