import { ChangeDetectionStrategy, Component, signal } from '@angular/core';
import { enrolmentsApi } from '#models/courses/courses.api';
import { counted } from '#models/base/plural';
import { Field } from '../shared/forms/field';
import { FormDialog } from '../shared/forms/form-dialog';
import { Picker } from '../shared/forms/picker';
import { COURSES } from '../shared/forms/picker-sources';
import { routeForm } from '../shared/forms/route-form';

/** Enrols a student or a cohort in any number of courses. */
@Component({
  selector: 'app-enrol-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog, Picker],
  template: `
    <app-form-dialog action="Enrol" [heading]="'Enrol ' + name()" [form]="form">
      <app-picker name="courseIds" label="Courses" multiple [source]="courses" />
      <app-field
        name="from"
        label="First day"
        type="date"
        optional
        hint="For a late start. Otherwise, the start of term."
      />
    </app-form-dialog>
  `,
  styles: ':host { display: contents; }',
})
export class EnrolForm {
  protected readonly name = signal('');
  protected readonly courses = COURSES;

  protected readonly form = routeForm(enrolmentsApi.addToCourses, {
    fields: { courseIds: [] as string[], from: '' },
    queue: () => ({ label: `Enrol ${this.name()}` }),
    about: [this.name],
    done: ({ enrolled }) => (enrolled ? `${counted(enrolled, 'enrolment')} added` : 'There was nothing new to enrol'),
  });

  open(name: string, who: { cohortId: string } | { studentIds: string[] }): void {
    this.name.set(name);
    this.form.open({}, who);
  }
}
