import { ChangeDetectionStrategy, Component, computed, DestroyRef, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { entriesToWeigh } from '#models/results/gradebook';
import type { Gradebook, GradebookRow } from '#models/results/gradebook.api';
import { resultOf, workingOf } from '#models/results/rule/course-result';
import { OUTCOME_CODES } from '#models/results/rule/outcome';
import type { Entry } from '#models/results/rule/scheme';
import { DecimalPipe } from '../../shared/layout/format-pipes';
import { isSameCell, keyOfPlace } from '../grid/mark-book';
import { CourseBook } from './course-book';

const HINTS: Partial<Record<string, string>> = { missing: 'Missed', unentered: 'No form', null: '–' };
const STATES: Partial<Record<string, string>> = {
  invalid: ', not saved',
  disputed: ', not saved',
  unsent: ', pending',
};

@Component({
  selector: 'app-gradebook-row',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [DecimalPipe, RouterLink],
  host: { role: 'listitem', class: 'line' },
  template: `
    @let student = row();
    <span class="student">
      @if (student.result) {
        <a
          dir="auto"
          [routerLink]="['/results/courses', of().courseId]"
          [queryParams]="{ studentId: student.studentId }"
          >{{ student.studentName }}</a
        >
      } @else {
        <span dir="auto">{{ student.studentName }}</span>
      }
      <span class="soft small">{{ student.studentNo }} {{ student.hasLeft ? '· Withdrawn' : '' }}</span>
    </span>
    @for (place of places(); track place.key; let index = $index) {
      @let cell = cells()[index];
      <input
        #box
        class="control"
        inputmode="decimal"
        enterkeyhint="next"
        autocomplete="off"
        maxlength="12"
        [attr.data-cell]="place.key"
        [attr.data-state]="cell?.state"
        [attr.aria-label]="place.label + (states[cell?.state ?? ''] ?? '')"
        [attr.aria-invalid]="cell?.state === 'invalid' || cell?.state === 'disputed'"
        [placeholder]="place.hint"
        [readOnly]="!place.isOpen"
        [value]="cell?.text"
        (input)="book.type([[place, box.value]])"
        (focus)="box.select()"
        (blur)="book.commit()"
      />
    }
    @if (of().hasPlan) {
      @for (component of working().components; track $index) {
        <span class="figure soft" [class.bad]="component.isBelowMinimum">{{ component.percent | decimal }}</span>
      }
    }
    <span class="figure sum" [class.bad]="result()?.grade === 'F'">
      @if (result(); as result) {
        {{ result.outcome === 'graded' ? (result.percent | decimal) : codes[result.outcome] }}
        <strong>{{ result.grade }}</strong>
      } @else {
        {{ working().percent | decimal }}
      }
    </span>
  `,
  styleUrl: './gradebook-line.scss',
})
export class GradebookRowView {
  readonly of = input.required<Gradebook>();
  readonly row = input.required<GradebookRow>();

  protected readonly book = inject(CourseBook);
  protected readonly codes = OUTCOME_CODES;
  protected readonly states = STATES;

  protected readonly places = computed(() => {
    const row = this.row();
    return this.book.columns().map((column, index) => {
      const entry = row.entries[index] ?? null;
      const hint = entry === 'open' && column.isWork ? 'To grade' : (HINTS[String(entry)] ?? '');
      const label = `${row.studentName}, ${this.of().scheme.pieces[index]?.title}`;
      return {
        row,
        column,
        key: keyOfPlace({ row, column }),
        isOpen: this.book.isOpenAt({ row, column }),
        hint,
        label,
      };
    });
  });

  protected readonly cells = computed(() => this.places().map((place) => this.book.cell(place)), {
    equal: (before, now) =>
      before.length === now.length && before.every((cell, index) => isSameCell(cell, now[index] ?? cell)),
  });

  /** With what has been entered here and is still on its way. */
  private readonly entries = computed(() => {
    const entries = this.row().entries.map((entry, index): Entry => {
      const wasMarked = typeof entry === 'number' || entry === 'AB' || entry === 'WH';
      return this.cells()[index]?.mark ?? (wasMarked ? 'open' : entry);
    });
    return entriesToWeigh(this.of(), entries);
  });
  protected readonly working = computed(() => workingOf(this.of().scheme, this.entries()));

  /** Only once nothing is awaited, or as published. */
  protected readonly result = computed(() => {
    const { scheme, hasPlan } = this.of();
    const isWhole = hasPlan
      ? scheme.components.every((_, index) => scheme.pieces.some(({ component }) => component === index))
      : scheme.pieces.some(({ source }) => source === 'final');
    return this.row().result ?? (isWhole ? resultOf(scheme, this.entries(), this.row().hasLeft) : undefined);
  });

  constructor() {
    // A row that is scrolled out of the list is removed without losing the focus first.
    inject(DestroyRef).onDestroy(
      () => this.cells().some(({ state }) => state === 'typing') && queueMicrotask(() => this.book.commit()),
    );
  }
}
