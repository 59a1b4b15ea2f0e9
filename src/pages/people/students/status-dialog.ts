import { ChangeDetectionStrategy, Component, computed, inject, output, signal } from '@angular/core';
import { counted } from '#models/base/plural';
import { STUDY_STATUS_LABELS } from '#models/people/student';
import { studentsApi, type StatusEffects } from '#models/people/students.api';
import { Formats } from '../../../services/formats';
import { Notice } from '../../shared/feedback/notice';
import { Field } from '../../shared/forms/field';
import { optionsOf } from '../../shared/forms/field-types';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { previewOf } from './preview';

const HINTS: Record<string, string> = {
  studying: 'They are billed, registered and put on registers again.',
  'on-leave': 'They keep their courses, and are not billed, registered or put on registers.',
  left: 'They can still sign in for their transcript, receipts and debts, until you deactivate them.',
};

/** Changes the status of one student or many, and shows first what else will change. */
@Component({
  selector: 'app-status-dialog',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog, FORMAT_PIPES, Notice],
  template: `
    <app-form-dialog action="Change status" [heading]="'Status of ' + who()" [form]="form">
      <app-field name="status" label="Status" type="select" [options]="statuses" [hint]="hint()" />
      <app-field name="from" label="From" type="date" hint="It replaces any status recorded for this day or later." />
      <app-field name="reason" label="Reason" optional hint="Only the records office reads it." />
      @if (effects(); as effects) {
        @if (effects.courses.length > 0) {
          <app-notice
            tone="warn"
            [heading]="'This withdraws them from ' + (effects.courses.length | counted: 'course')"
          >
            {{ codesIn(effects) }}. Their marks and attendance stay.
          </app-notice>
        }
        @if (effects.degrees > 0) {
          <app-notice tone="warn" [heading]="'This takes back ' + (effects.degrees | counted: 'degree')">
            A certificate of a degree dated on or after this day stops being valid.
          </app-notice>
        }
      }
    </app-form-dialog>
  `,
  styles: ':host { display: contents; }',
})
export class StatusDialog {
  readonly changed = output();

  private readonly formats = inject(Formats);
  private readonly studentIds = signal<string[]>([]);
  protected readonly who = signal('');
  protected readonly statuses = optionsOf(STUDY_STATUS_LABELS).filter(({ value }) => value !== 'graduated');

  protected readonly form = routeForm(studentsApi.setStatus, {
    fields: { status: '', from: '', reason: '' },
    input: (fields) => ({ ...fields, studentIds: this.studentIds() }),
    done: ({ changed }) =>
      changed ? `Status changed for ${counted(changed, 'student')}` : 'They already have that status',
    after: () => this.changed.emit(),
  });
  protected readonly hint = computed(() => HINTS[this.form.value().status]);
  protected readonly effects = previewOf(studentsApi.previewStatus, () => {
    const { status, from } = this.form.value();
    return this.form.isOpen() ? { status, from, studentIds: this.studentIds() } : undefined;
  });

  open(students: { id: string; name: string }[]): void {
    this.studentIds.set(students.map(({ id }) => id));
    this.who.set(students.length === 1 ? (students[0]?.name ?? '') : counted(students.length, 'student'));
    this.form.open({ from: this.formats.today() });
  }

  protected codesIn({ courses }: StatusEffects): string {
    return courses
      .map(({ code, students }) => (this.studentIds().length > 1 ? `${code} (${students})` : code))
      .join(', ');
  }
}
