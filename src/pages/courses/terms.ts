import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { add } from 'ionicons/icons';
import type { Term } from '#models/courses/course';
import { termsApi } from '#models/courses/terms.api';
import { Formats } from '../../services/formats';
import type { Action } from '../shared/layout/action';
import { Writer } from '../shared/feedback/writer';
import { Field } from '../shared/forms/field';
import { FormDialog } from '../shared/forms/form-dialog';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { LIST, type ItemOf } from '../shared/lists/list';
import { Page } from '../shared/layout/page';
import { routeForm } from '../shared/forms/route-form';
import { Stamp } from '../shared/feedback/stamp';

@Component({
  selector: 'app-terms',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog, FORMAT_PIPES, LIST, Page, Stamp],
  template: `
    <app-page heading="Terms" [actions]="actions">
      <app-list
        #list
        noun="term"
        emptyText="Every course belongs to a term, so start here."
        createLabel="Add the first term"
        [route]="api.list"
        [link]="link"
        [actions]="rowActions"
        (create)="form.open()"
      >
        <ng-template appColumn="Term" [of]="list" let-term>{{ term.name }}</ng-template>
        <ng-template appColumn="Dates" [of]="list" let-term>{{ formats.dayRange(term.start, term.end) }}</ng-template>
        <ng-template appColumn="Courses" [of]="list" let-term>{{ term.courseCount | counted: 'course' }}</ng-template>
        <ng-template appColumn="Status" kind="end" [of]="list" let-term>
          @if (term.end < today) {
            <app-stamp>Ended</app-stamp>
          } @else if (term.start > today) {
            <app-stamp tone="info">Upcoming</app-stamp>
          } @else {
            <app-stamp tone="good">Current</app-stamp>
          }
        </ng-template>
      </app-list>

      <app-form-dialog heading="Add a term" editHeading="Edit term" action="Add term" [form]="form">
        <app-field name="name" label="Name" hint="As people say it, like Spring 2027." />
        <div class="columns fields">
          <app-field name="start" label="First day" type="date" />
          <app-field name="end" label="Last day" type="date" />
        </div>
      </app-form-dialog>
    </app-page>
  `,
})
export class TermsPage {
  private readonly writer = inject(Writer);
  protected readonly formats = inject(Formats);
  protected readonly today = this.formats.today();
  protected readonly api = termsApi;

  protected readonly form = routeForm(termsApi.create, {
    update: termsApi.update,
    fields: { name: '', start: '', end: '' },
    queue: ({ name }) => ({ label: `Term ${name}` }),
    done: ({ name }) => `${name} saved`,
  });

  protected readonly actions: Action[] = [
    { label: 'Add a term', icon: add, primary: true, run: () => this.form.open() },
  ];
  protected readonly link = ({ id }: Term): string => `/courses?termId=${id}`;

  protected readonly rowActions = (term: ItemOf<typeof termsApi.list>): Action[] => [
    { label: 'Edit', run: () => this.form.edit(term) },
    { label: 'Copy courses into it', link: `/terms/${term.id}/copy` },
    { label: 'Delete', danger: true, hidden: term.courseCount > 0, run: () => this.remove(term) },
  ];

  private remove({ id, name }: Term): Promise<unknown> {
    return this.writer.write(
      termsApi.remove,
      { id },
      {
        confirm: { title: `Delete ${name}?`, message: 'It has no courses.', action: 'Delete', danger: true },
        queue: { label: `Delete term ${name}` },
        done: `${name} deleted`,
      },
    );
  }
}
