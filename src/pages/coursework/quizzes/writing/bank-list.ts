import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { KIND_LABELS } from '#models/coursework/quizzes/question';
import { questionsApi, type QuestionSummary } from '#models/coursework/quizzes/questions.api';
import { query } from '../../../../data/query';
import { optionsOf } from '../../../shared/forms/field-types';
import { FORMAT_PIPES } from '../../../shared/layout/format-pipes';
import { LIST, type BulkAction, type Filter } from '../../../shared/lists/list';

/** The questions of a course's subject. */
@Component({
  selector: 'app-bank-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, LIST],
  template: `
    <app-list
      #list
      noun="question"
      emptyText="Write questions, or import them from Moodle."
      [route]="route"
      [input]="{ id: courseId() }"
      [filters]="filters()"
      [open]="open()"
      [bulk]="bulk()"
    >
      <ng-template appColumn="Name" [of]="list" let-question>{{ question.name }}</ng-template>
      <ng-template appColumn="Kind" [of]="list" let-question>{{ kindOf(question) }}</ng-template>
      <ng-template appColumn="Category" [of]="list" let-question>{{ question.category }}</ng-template>
      <ng-template appColumn="Marks" kind="desk-number" [of]="list" let-question>{{
        question.marks | decimal
      }}</ng-template>
    </app-list>
  `,
})
export class BankList {
  readonly courseId = input.required<string>();
  readonly open = input<(question: QuestionSummary) => unknown>();
  readonly bulk = input<readonly BulkAction<QuestionSummary>[]>([]);

  protected readonly route = questionsApi.list;
  protected readonly kindOf = ({ kind }: QuestionSummary): string => KIND_LABELS[kind];
  private readonly categories = query(questionsApi.list, () => ({ id: this.courseId() }));
  protected readonly filters = computed((): Filter[] => [
    {
      name: 'category',
      label: 'Category',
      options: (this.categories.data()?.categories ?? []).map((name) => ({ value: name, label: name })),
    },
    { name: 'kind', label: 'Kind', options: optionsOf(KIND_LABELS) },
  ]);
}
