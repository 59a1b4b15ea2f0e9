import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { Field } from '../forms/field';
import { FormDialog } from '../forms/form-dialog';
import { Picker } from '../forms/picker';
import { COURSES } from '../forms/picker-sources';
import { routeForm } from '../forms/route-form';

/** Sets an assignment with `open()`, and edits one with `form.edit(assignment)`. */
@Component({
  selector: 'app-assignment-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog, Picker],
  template: `
    <app-form-dialog heading="Set an assignment" editHeading="Edit assignment" action="Set assignment" [form]="form">
      @if (!courseId() && !form.editingId()) {
        <app-picker name="id" label="Course" [source]="courses" />
      }
      <app-field name="title" label="Title" />
      <app-field name="brief" label="Brief" type="multiline" optional [rows]="6" />
      <div class="columns fields">
        <app-field name="dueAt" label="Due" type="instant" hint="Later work is accepted, and marked late." />
        <app-field name="maxMarks" label="Out of" type="number" />
      </div>
    </app-form-dialog>
  `,
  styles: ':host { display: contents; }',
})
export class AssignmentForm {
  /** Without it, the form asks for the course. */
  readonly courseId = input<string>();

  protected readonly courses = COURSES;

  readonly form = routeForm(assignmentsApi.create, {
    update: assignmentsApi.update,
    fields: {
      id: null as string | null,
      title: '',
      brief: '',
      dueAt: null as string | null,
      maxMarks: 100 as number | null,
    },
    queue: ({ title }) => ({ label: `Assignment: ${title}` }),
    done: 'Assignment saved',
  });

  open(): void {
    this.form.open({ id: this.courseId() });
  }
}
