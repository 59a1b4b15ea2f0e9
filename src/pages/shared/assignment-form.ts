import { ChangeDetectionStrategy, Component, computed, effect, inject, input, untracked } from '@angular/core';
import { assignmentsApi } from '#models/assignments.api';
import { Outbox } from '../../data/outbox';
import { Field } from './field';
import { FormDialog } from './form-dialog';
import { Picker } from './picker';
import { COURSES } from './picker-sources';
import { routeForm } from './route-form';
import { urlParam } from './url-params';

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

  private readonly outbox = inject(Outbox);
  private readonly entry = urlParam('entry');
  private readonly refusedNew = computed(() => this.outbox.refused(assignmentsApi.create, this.entry())?.input);
  private readonly refusedEdit = computed(() => this.outbox.refused(assignmentsApi.update, this.entry())?.input);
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
    queue: ({ id, title }): object => ({
      label: `Assignment: ${title}`,
      editLink: this.form.editingId() ? `/assignments/${id}` : '/assignments',
      replaces: this.refusedNew() || this.refusedEdit() ? this.entry() : undefined,
    }),
    done: 'Assignment saved',
  });

  constructor() {
    effect(() => {
      const [created, edited] = [this.refusedNew(), this.refusedEdit()];
      untracked(() => (edited ? this.form.edit(edited) : created && this.form.open(created)));
    });
  }

  open(): void {
    this.form.open({ id: this.courseId() });
  }
}
