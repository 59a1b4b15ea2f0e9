import { ChangeDetectionStrategy, Component, signal } from '@angular/core';
import { enrolmentsApi } from '#models/courses/courses.api';
import { registrationOfficeApi, type OfferedCourse } from '#models/programmes/registration.api';
import { query } from '../../../data/query';
import { Notice } from '../../shared/feedback/notice';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { Picker } from '../../shared/forms/picker';
import { STUDENTS } from '../../shared/forms/picker-sources';
import { routeForm } from '../../shared/forms/route-form';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';

/** A course's waiting list, and the way to admit someone past the rules. */
@Component({
  selector: 'app-offered-course',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog, FORMAT_PIPES, Notice, Picker],
  template: `
    <app-form-dialog action="Admit" [heading]="'Admit to ' + course()?.code" [form]="form">
      @if (waiting.data()?.items?.length) {
        <section class="sheet rows" aria-label="Waiting list">
          <div class="sheet-head"><h3>Waiting list</h3></div>
          @for (student of waiting.data()?.items; track student.studentId) {
            <button
              type="button"
              class="row"
              [attr.aria-current]="student.studentId === form.value().studentIds"
              (click)="form.patch({ studentIds: student.studentId })"
            >
              <span class="grow"
                >{{ $index + 1 }}. {{ student.name }} <span class="soft">{{ student.studentNo }}</span></span
              >
              <span class="soft small">{{ student.joinedAt | dateTime }}</span>
            </button>
          }
        </section>
      }
      <app-picker name="studentIds" label="Student" [source]="students" />
      @if (form.value().studentIds && check.data()?.reasons?.length) {
        <app-notice tone="warn" heading="This overrides the rules">{{ check.data()?.reasons?.join(' ') }}</app-notice>
      }
      <app-field name="reason" label="Reason" hint="Kept in the audit log." />
    </app-form-dialog>
  `,
  styles: ':host { display: contents; }',
})
export class OfferedCourseDialog {
  protected readonly students = STUDENTS;
  protected readonly course = signal<OfferedCourse | undefined>(undefined);

  protected readonly form = routeForm(enrolmentsApi.add, {
    fields: { studentIds: null as string | null, reason: '' },
    input: ({ studentIds, reason }) => ({ studentIds: [studentIds ?? []].flat(), reason }),
    check: ({ studentIds, reason }) => ({
      ...(!studentIds && { studentIds: 'Choose a student.' }),
      ...(!reason.trim() && { reason: 'Say why.' }),
    }),
    about: [this.course],
    queue: () => ({ label: `Admit to ${this.course()?.code}` }),
    done: ({ enrolled }) => (enrolled ? 'Admitted' : 'They are already in it'),
  });

  protected readonly waiting = query(registrationOfficeApi.waitingList, () => {
    const id = this.course()?.id;
    return id && this.form.isOpen() ? { id } : undefined;
  });
  protected readonly check = query(registrationOfficeApi.check, () => {
    const [id, studentId] = [this.course()?.id, this.form.value().studentIds];
    return id && studentId && this.form.isOpen() ? { id, studentId } : undefined;
  });

  open(course: OfferedCourse): void {
    this.course.set(course);
    this.form.open({}, { id: course.id });
  }
}
