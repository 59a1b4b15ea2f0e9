import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { coursesApi } from '#models/courses/courses.api';
import { termOptions } from '../shared/forms/choices';
import { Field } from '../shared/forms/field';
import { FormDialog } from '../shared/forms/form-dialog';
import { Notice } from '../shared/feedback/notice';
import { Picker } from '../shared/forms/picker';
import { EMPLOYEES } from '../shared/forms/picker-sources';
import { routeForm } from '../shared/forms/route-form';

@Component({
  selector: 'app-course-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog, Notice, Picker, RouterLink],
  template: `
    <app-form-dialog heading="Add a course" editHeading="Edit course" action="Add course" [form]="form">
      @if (terms().length === 0) {
        <app-notice tone="warn"
          >A course needs a term.<a noticeAction class="button" routerLink="/terms">Add a term</a></app-notice
        >
      }
      <app-field name="title" label="Title" />
      <div class="columns fields">
        <app-field name="code" label="Code" hint="Each section has its own." />
        <app-field name="credits" label="Credits" type="number" />
      </div>
      <app-field
        name="subjectCode"
        label="Subject code"
        optional
        hint="Only if it differs, as ST101 does for ST101-B. A subject counts once in the GPA."
      />
      <app-field name="termId" label="Term" type="select" [options]="terms()" />
      <app-field
        name="seats"
        label="Seats"
        type="number"
        optional
        hint="With seats, students can register for it themselves."
      />
      <app-picker name="facultyIds" label="Teaching staff" multiple optional [source]="employees" />
    </app-form-dialog>
  `,
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class CourseForm {
  private readonly router = inject(Router);
  protected readonly terms = termOptions();
  protected readonly employees = EMPLOYEES;

  readonly form = routeForm(coursesApi.create, {
    update: coursesApi.update,
    fields: {
      title: '',
      code: '',
      subjectCode: '',
      credits: null as number | null,
      seats: null as number | null,
      termId: '',
      facultyIds: [] as string[],
    },
    queue: ({ code }) => ({ label: `Course ${code}` }),
    done: ({ code }) => `${code} saved`,
    after: ({ id }) => this.showIfNew(id),
  });

  add(termId?: string): void {
    this.form.open({ termId: termId ?? this.terms()[0]?.value });
  }

  private showIfNew(id: string): void {
    if (!this.form.editingId()) void this.router.navigate(['/courses', id], { queryParams: { tab: 'roster' } });
  }
}
