import { ChangeDetectionStrategy, Component, inject, input, signal, viewChild } from '@angular/core';
import { add } from 'ionicons/icons';
import { idsOf } from '#models/base/ids';
import { counted } from '#models/base/plural';
import { coursesApi } from '#models/courses/courses.api';
import { questionsApi, type QuestionSummary } from '#models/coursework/quizzes/questions.api';
import { query } from '../../../../data/query';
import { Writer } from '../../../shared/feedback/writer';
import type { Action } from '../../../shared/layout/action';
import { Page } from '../../../shared/layout/page';
import type { BulkAction } from '../../../shared/lists/list';
import { urlParam } from '../../../shared/lists/url-params';
import { BankImport } from './bank-import';
import { BankList } from './bank-list';
import { QuestionForm } from './question-form';

@Component({
  selector: 'app-bank',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [BankImport, BankList, Page, QuestionForm],
  template: `
    @let it = course.data();
    <app-page
      heading="Question bank"
      [back]="'/courses/' + id()"
      [subheading]="it && 'Shared by every course of ' + it.subjectCode"
      [actions]="actions"
    >
      <app-bank-list [courseId]="id()" [open]="edit" [bulk]="bulk" />
      <app-question-form [ownerId]="id()" />
      <app-bank-import [courseId]="id()" [(open)]="importing" />
    </app-page>
  `,
})
export class BankPage {
  readonly id = input.required<string>();

  private readonly writer = inject(Writer);
  private readonly editor = viewChild.required(QuestionForm);
  private readonly category = urlParam('category');
  protected readonly course = query(coursesApi.read, () => ({ id: this.id() }));
  protected readonly importing = signal(false);
  protected readonly edit = ({ id }: QuestionSummary): Promise<void> => this.editor().edit(id);
  protected readonly actions: Action[] = [
    { label: 'Write a question', icon: add, primary: true, run: () => this.editor().open(this.category()) },
    { label: 'Import', run: () => this.importing.set(true) },
  ];
  protected readonly bulk: BulkAction<QuestionSummary>[] = [
    { label: 'Delete', danger: true, run: (questions) => this.remove(questions) },
  ];

  private remove(questions: QuestionSummary[]): Promise<unknown> {
    const label = `Delete ${counted(questions.length, 'question')}`;
    const confirm = {
      title: `${label}?`,
      message: 'Quizzes that have them keep their copies.',
      action: 'Delete',
      danger: true,
    };
    return this.writer.write(
      questionsApi.remove,
      { id: this.id(), questionIds: idsOf(questions) },
      { confirm, queue: { label }, done: 'Deleted' },
    );
  }
}
