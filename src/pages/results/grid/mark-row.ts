import { ChangeDetectionStrategy, Component, computed, DestroyRef, inject, input } from '@angular/core';
import { gradedMark } from '#models/results/grades';
import { fieldsOf, MARK_CODE_LABELS } from '#models/results/mark';
import { isSameCell, keyOfPlace, type Column, type Student } from './mark-book';
import { PaperBook } from './paper-book';

@Component({
  selector: 'app-mark-row',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'listitem' },
  template: `
    @let student = row();
    <label class="student" [for]="'mark-' + student.studentId">
      <span class="name" dir="auto">{{ student.studentName }}</span>
      <span class="student-no soft small">{{ student.studentNo }}</span>
    </label>
    <input
      #box
      class="control"
      inputmode="decimal"
      enterkeyhint="next"
      autocomplete="off"
      maxlength="12"
      [id]="'mark-' + student.studentId"
      [attr.data-student]="student.studentId"
      [attr.data-cell]="key()"
      [attr.aria-invalid]="cell().state === 'invalid'"
      [attr.aria-describedby]="'state-' + student.studentId"
      [readOnly]="!book.isOpenAt(place())"
      [value]="cell().text"
      (input)="book.type([[place(), box.value]])"
      (focus)="box.select()"
      (blur)="book.commit()"
    />
    <span class="outcome" [id]="'state-' + student.studentId">
      <span class="grade strong" [class.bad]="grade() === 'F'">{{ grade() }}</span>
      <span class="state small" [class]="status().tone">{{ status().text }}</span>
    </span>
  `,
  styleUrl: './mark-row.scss',
})
export class MarkRow {
  readonly row = input.required<Student>();
  readonly column = input.required<Column>();

  protected readonly book = inject(PaperBook);
  protected readonly place = computed(() => ({ row: this.row(), column: this.column() }));
  protected readonly key = computed(() => keyOfPlace(this.place()));
  protected readonly cell = computed(() => this.book.cell(this.place()), { equal: isSameCell });

  protected readonly grade = computed(() => {
    const { mark, state } = this.cell();
    if (state === 'typing' || state === 'invalid') return '';
    if (typeof mark === 'string') return MARK_CODE_LABELS[mark];
    const paper = this.book.paper();
    return paper && gradedMark(fieldsOf(mark), paper.maxMarks, paper.scale).grade;
  });

  protected readonly status = computed(() => {
    const { state, mark, mine } = this.cell();
    if (state === 'invalid') return { text: 'Not saved', tone: 'bad' };
    if (state === 'disputed') return { text: `Yours: ${mine ?? 'blank'}`, tone: 'bad' };
    if (state === 'unsent') return { text: 'Pending', tone: 'warn' };
    if (state === 'typing' || !this.book.isOpen()) return { text: '', tone: 'soft' };
    return mark === null ? { text: 'Blank', tone: 'soft' } : { text: 'Saved', tone: 'good' };
  });

  constructor() {
    // A row that is scrolled out of the list is removed without losing the focus first.
    inject(DestroyRef).onDestroy(() => this.cell().state === 'typing' && queueMicrotask(() => this.book.commit()));
  }
}
