import { ChangeDetectionStrategy, Component, computed, inject, viewChild } from '@angular/core';
import { add } from 'ionicons/icons';
import { subjectsApi, type Subject } from '#models/courses/subjects.api';
import { MergeDialog } from '../shared/courses/merge-dialog';
import { Stamp } from '../shared/feedback/stamp';
import { Writer } from '../shared/feedback/writer';
import { groupOptions } from '../shared/forms/choices';
import { Field } from '../shared/forms/field';
import { FormDialog } from '../shared/forms/form-dialog';
import { Picker } from '../shared/forms/picker';
import { SUBJECTS } from '../shared/forms/picker-sources';
import { routeForm } from '../shared/forms/route-form';
import type { Action } from '../shared/layout/action';
import { DecimalPipe } from '../shared/layout/format-pipes';
import { Page } from '../shared/layout/page';
import { LIST, type Filter } from '../shared/lists/list';

@Component({
  selector: 'app-subjects',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [DecimalPipe, Field, FormDialog, LIST, MergeDialog, Page, Picker, Stamp],
  template: `
    <app-page heading="Subjects" [actions]="actions">
      <app-list
        #list
        noun="subject"
        emptyText="Each new course makes its subject, unless it names one."
        [route]="api.list"
        [filters]="filters()"
        [open]="open"
        [actions]="rowActions"
      >
        <ng-template appColumn="Title" [of]="list" let-subject>{{ subject.title }}</ng-template>
        <ng-template appColumn="Code" [of]="list" let-subject
          ><span class="nowrap">{{ subject.code }}</span></ng-template
        >
        <ng-template appColumn="Department" [of]="list" let-subject>{{ subject.departmentName }}</ng-template>
        <ng-template appColumn="Prerequisites" kind="desk" [of]="list" let-subject>{{
          subject.prerequisiteCodes.join(', ')
        }}</ng-template>
        <ng-template appColumn="Courses" kind="desk-number" [of]="list" let-subject>{{
          subject.courseCount | decimal
        }}</ng-template>
        <ng-template appColumn="Credits" kind="number" labelled [of]="list" let-subject>
          @if (subject.credits === null) {
            <app-stamp tone="warn">Not entered</app-stamp>
          } @else {
            {{ subject.credits | decimal }}
          }
        </ng-template>
      </app-list>
      <app-form-dialog heading="Add a subject" editHeading="Edit subject" action="Add subject" [form]="form">
        <app-field
          name="title"
          label="Title"
          hint="As transcripts will print it. Published results keep the title that they have."
        />
        <div class="columns fields">
          <app-field name="code" label="Code" />
          <app-field name="credits" label="Credits" type="number" hint="Its courses that have none take these." />
        </div>
        <app-field name="departmentId" label="Department" type="select" optional [options]="departments()" />
        <app-picker name="prerequisiteIds" label="Prerequisites" multiple optional [source]="subjects" />
      </app-form-dialog>
      <app-merge-dialog />
    </app-page>
  `,
})
export class SubjectsPage {
  private readonly writer = inject(Writer);
  private readonly merge = viewChild.required(MergeDialog);
  protected readonly api = subjectsApi;
  protected readonly subjects = SUBJECTS;
  protected readonly departments = groupOptions('departments');
  protected readonly filters = computed<Filter[]>(() => [
    { name: 'departmentId', label: 'Department', options: this.departments() },
    { name: 'withoutCredits', label: 'Credits', options: [{ value: 'true', label: 'Credits not entered' }] },
  ]);
  protected readonly form = routeForm(subjectsApi.create, {
    update: subjectsApi.update,
    fields: {
      title: '',
      code: '',
      credits: null as number | null,
      departmentId: null as string | null,
      prerequisiteIds: [] as string[],
    },
    done: ({ code }) => `${code} saved`,
  });
  protected readonly actions: Action[] = [
    { label: 'Add a subject', icon: add, primary: true, run: () => this.form.open() },
  ];
  protected readonly open = (subject: Subject): void => this.form.edit(subject);
  protected readonly rowActions = (subject: Subject): Action[] => {
    const { id, code, courseCount } = subject;
    const confirm = { title: `Delete ${code}?`, message: 'It has no courses.', action: 'Delete', danger: true };
    return [
      { label: 'Edit', run: () => this.open(subject) },
      { label: 'Merge into another', run: () => this.merge().open(subject) },
      {
        label: 'Delete',
        danger: true,
        hidden: courseCount > 0,
        run: () => this.writer.write(subjectsApi.remove, { id }, { confirm, done: `${code} deleted` }),
      },
    ];
  };
}
