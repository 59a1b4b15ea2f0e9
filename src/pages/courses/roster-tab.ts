import { ChangeDetectionStrategy, Component, computed, inject, input, signal, viewChild } from '@angular/core';
import { enrolmentsApi, type CourseDetail, type Enrolment } from '#models/courses/courses.api';
import { counted } from '#models/base/plural';
import { Session } from '../../services/accounts/session';
import type { Action } from '../shared/layout/action';
import { groupOptions } from '../shared/forms/choices';
import { Writer } from '../shared/feedback/writer';
import { Field } from '../shared/forms/field';
import { FormDialog } from '../shared/forms/form-dialog';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { LIST, List, type BulkAction, type Filter } from '../shared/lists/list';
import { Picker } from '../shared/forms/picker';
import { STUDENTS } from '../shared/forms/picker-sources';
import { routeForm } from '../shared/forms/route-form';
import { Stamp } from '../shared/feedback/stamp';
import { urlParam } from '../shared/lists/url-params';
import { Photo } from '../shared/people/photo';

function named(students: readonly Enrolment[]): string {
  return students.length === 1 && students[0] ? students[0].name : counted(students.length, 'student');
}

@Component({
  selector: 'app-roster-tab',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog, FORMAT_PIPES, LIST, Photo, Picker, Stamp],
  templateUrl: './roster-tab.html',
})
export class RosterTab {
  readonly course = input.required<CourseDetail>();

  private readonly writer = inject(Writer);
  private readonly list = viewChild.required(List);
  private readonly withdrawnParam = urlParam('withdrawn');
  private readonly showsWithdrawn = computed(() => this.withdrawnParam() === 'true');
  protected readonly isAdmin = inject(Session).can(['records']);
  protected readonly api = enrolmentsApi;
  protected readonly students = STUDENTS;
  protected readonly cohorts = groupOptions('cohorts', () => this.isAdmin);
  protected readonly leaving = signal('');
  protected readonly filters: Filter[] = [
    { name: 'withdrawn', label: 'Enrolment', all: 'Enrolled', options: [{ value: true, label: 'Withdrawn' }] },
  ];

  protected readonly enrolForm = routeForm(enrolmentsApi.add, {
    fields: { studentIds: [] as string[], cohortId: null, from: '' },
    input: (value) => ({ ...value, id: this.course().id }),
    queue: () => ({ label: `Enrolments in ${this.course().code}`, record: this.record() }),
    done: ({ enrolled }) => (enrolled ? `${counted(enrolled, 'student')} enrolled` : 'There was nobody new to enrol'),
  });

  protected readonly withdrawForm = routeForm(enrolmentsApi.withdraw, {
    fields: { to: '' },
    queue: () => ({ label: `Withdraw ${this.leaving()} from ${this.course().code}`, record: this.record() }),
    about: [this.leaving],
    done: ({ withdrawn }) => `${counted(withdrawn, 'student')} withdrawn`,
    after: () => this.list().selection.clear(),
    queued: () => this.list().selection.clear(),
  });

  protected readonly link = ({ studentId }: Enrolment): string | undefined =>
    this.isAdmin ? `/people/${studentId}` : undefined;

  protected readonly rowActions = (student: Enrolment): Action[] => [
    {
      label: this.showsWithdrawn() ? 'Enrol again' : 'Cancel withdrawal',
      hidden: !student.to,
      run: () => this.readmit([student]),
    },
    { label: 'Withdraw', danger: true, hidden: this.showsWithdrawn(), run: () => this.withdraw([student]) },
  ];

  protected readonly bulk = computed<BulkAction<Enrolment>[]>(() => [
    this.showsWithdrawn()
      ? { label: 'Enrol again', run: (students) => this.readmit(students) }
      : { label: 'Withdraw', danger: true, run: (students) => this.withdraw(students) },
  ]);

  /** Enrolling and withdrawing offline must reach the server in the order that they were done. */
  private record(): string {
    return `roster ${this.course().id}`;
  }

  private withdraw(students: Enrolment[]): void {
    this.leaving.set(named(students));
    this.withdrawForm.open({}, { id: this.course().id, studentIds: students.map(({ studentId }) => studentId) });
  }

  private readmit(students: Enrolment[]): Promise<unknown> {
    const { id, code } = this.course();
    return this.writer.write(
      enrolmentsApi.add,
      { id, studentIds: students.map(({ studentId }) => studentId) },
      {
        queue: { label: `Enrol ${named(students)} in ${code}`, record: this.record() },
        done: `${named(students)} enrolled`,
      },
    );
  }
}
