import { ChangeDetectionStrategy, Component, computed, input, signal } from '@angular/core';
import { studentsNumbered } from '#models/attendance/absentees';
import { Field } from '../shared/forms/field';
import { Dialog } from '../shared/layout/dialog';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import type { RegisterMarks } from './register-marks';

/** Takes a large register by its exceptions: the lecturer types the absentees' numbers, and sees their names. */
@Component({
  selector: 'app-absentees-dialog',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Dialog, Field, FORMAT_PIPES],
  template: `
    <app-dialog quick heading="Type the absentees" [(open)]="isOpen">
      <app-field
        label="Student numbers"
        type="multiline"
        hint="Separate them with spaces. The last digits are enough."
        [rows]="2"
        [error]="problem()"
        [(value)]="typed"
      />
      <app-field type="checkbox" label="Mark the unmarked rest present" [(value)]="restPresent" />
      @if (read().found.length > 0) {
        <ul class="sheet rows">
          @for (student of read().found; track student.id) {
            <li class="row">
              <span class="grow">{{ student.name }}</span><span class="soft">{{ student.studentNo }}</span>
            </li>
          }
        </ul>
      }
      <button
        dialogActions
        type="button"
        class="button primary"
        [disabled]="!!problem() || read().found.length === 0"
        (click)="mark()"
      >
        Mark {{ read().found.length | decimal }} absent
      </button>
    </app-dialog>
  `,
  styles: ':host { display: contents; }',
})
export class AbsenteesDialog {
  readonly marks = input.required<RegisterMarks>();

  protected readonly isOpen = signal(false);
  protected readonly typed = signal('');
  protected readonly restPresent = signal(true);
  protected readonly read = computed(() =>
    studentsNumbered(this.typed(), this.isOpen() ? this.marks().students() : []),
  );
  protected readonly problem = computed(() => {
    const { unknown, ambiguous } = this.read();
    if (unknown.length > 0) return `Not on this register: ${unknown.join(', ')}.`;
    return ambiguous.length > 0
      ? `These fit more than one student, so type more digits: ${ambiguous.join(', ')}.`
      : undefined;
  });

  show(): void {
    this.isOpen.set(true);
  }

  protected mark(): void {
    this.marks().mark(this.read().found.map(({ id }) => ({ studentId: id, status: 'absent' })));
    if (this.restPresent()) this.marks().markRest('present');
    this.isOpen.set(false);
    this.typed.set('');
  }
}
