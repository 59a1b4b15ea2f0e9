import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { add } from 'ionicons/icons';
import { counted } from '#models/base/plural';
import type { Holiday } from '#models/timetable/timetable';
import { holidaysApi } from '#models/timetable/timetable.api';
import { Formats } from '../../services/formats';
import type { Action } from '../shared/layout/action';
import { Writer } from '../shared/feedback/writer';
import { Field } from '../shared/forms/field';
import { FormDialog } from '../shared/forms/form-dialog';
import { LIST } from '../shared/lists/list';
import { Page } from '../shared/layout/page';
import { routeForm } from '../shared/forms/route-form';

@Component({
  selector: 'app-holidays',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog, LIST, Page],
  template: `
    <app-page heading="Holidays" back="/timetable" [actions]="actions">
      <app-list
        #list
        noun="holiday"
        emptyText="Weekly classes skip the days that you add here."
        createLabel="Add a holiday"
        [route]="route"
        [link]="link"
        [actions]="rowActions"
        (create)="form.open()"
      >
        <ng-template appColumn="Holiday" [of]="list" let-holiday>{{ holiday.name }}</ng-template>
        <ng-template appColumn="Days" [of]="list" let-holiday>{{
          formats.dayRange(holiday.from, holiday.to)
        }}</ng-template>
      </app-list>

      <app-form-dialog heading="Add a holiday" action="Add holiday" [form]="form">
        <app-field name="name" label="Name" />
        <div class="columns fields">
          <app-field name="from" label="First day" type="date" />
          <app-field name="to" label="Last day" type="date" optional />
        </div>
        <p class="soft">
          Weekly classes on these days are cancelled, unless their register has been taken. Everyone is told.
        </p>
      </app-form-dialog>
    </app-page>
  `,
})
export class HolidaysPage {
  private readonly writer = inject(Writer);
  protected readonly formats = inject(Formats);
  protected readonly route = holidaysApi.list;

  protected readonly form = routeForm(holidaysApi.create, {
    fields: { name: '', from: '', to: '' },

    queue: ({ name }) => ({ label: `Holiday ${name}` }),
    done: ({ name, removedSessions }) => `${name} added; ${counted(removedSessions, 'class')} cancelled`,
  });

  protected readonly actions: Action[] = [
    { label: 'Add a holiday', icon: add, primary: true, run: () => this.form.open() },
  ];

  protected readonly link = ({ from }: Holiday): string => `/timetable?day=${from}`;

  protected readonly rowActions = ({ id, name }: Holiday): Action[] => {
    const confirm = {
      title: `Delete ${name}?`,
      message: 'Weekly classes go back on these days, at their usual time and place, and everyone is told.',
      action: 'Delete',
      danger: true,
    };
    const options = { confirm, queue: { label: `Delete holiday ${name}` }, done: `${name} deleted` };
    return [{ label: 'Delete', danger: true, run: () => this.writer.write(holidaysApi.remove, { id }, options) }];
  };
}
