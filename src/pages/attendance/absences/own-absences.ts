import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { add } from 'ionicons/icons';
import type { AbsenceRequest } from '#models/attendance/absence';
import { absencesApi } from '#models/attendance/absences.api';
import { Formats } from '../../../services/formats';
import { Writer } from '../../shared/feedback/writer';
import { Attachment } from '../../shared/files/attachment';
import { FileField } from '../../shared/files/file-field';
import { FileLink } from '../../shared/files/file-link';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';
import type { Action } from '../../shared/layout/action';
import { Page } from '../../shared/layout/page';
import { LIST } from '../../shared/lists/list';
import { AbsenceStamp } from './absence-stamp';

@Component({
  selector: 'app-own-absences',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AbsenceStamp, Field, FileField, FileLink, FormDialog, LIST, Page],
  template: `
    <app-page heading="Excused absences" back="/attendance" narrow [actions]="actions">
      <app-list
        #list
        noun="request"
        emptyHeading="No requests yet"
        emptyText="Were you ill, or away for the college? Once it is excused, the classes that you missed do not count, and your deadlines move."
        createLabel="Ask to be excused"
        [asRows]="true"
        [searchable]="false"
        [route]="route"
        [nameOf]="datesOf"
        [actions]="rowActions"
        (create)="ask()"
      >
        <ng-template appColumn="Dates" [of]="list" let-absence>{{ datesOf(absence) }}</ng-template>
        <ng-template appColumn="Reason" [of]="list" let-absence>
          <div class="prose">{{ absence.reason }}</div>
          @if (absence.file) {
            <app-file-link [file]="absence.file" />
          }
          @if (absence.note) {
            <div>{{ absence.deciderName }}: “{{ absence.note }}”</div>
          }
        </ng-template>
        <ng-template appColumn="Status" kind="end" [of]="list" let-absence>
          <app-absence-stamp [status]="absence.status" />
        </ng-template>
      </app-list>

      <app-form-dialog heading="Ask to be excused" action="Send request" [form]="form">
        <div class="columns fields">
          <app-field name="from" label="First day" type="date" />
          <app-field name="to" label="Last day" type="date" [min]="form.value().from" />
        </div>
        <app-field name="reason" label="Reason" type="multiline" [rows]="3" />
        <app-file-field
          name="fileId"
          label="Certificate"
          optional
          hint="A photograph will do. Only the office and the head of your department see it, and your reason."
          [attachment]="certificate"
        />
      </app-form-dialog>
    </app-page>
  `,
})
export class OwnAbsencesPage {
  private readonly formats = inject(Formats);
  private readonly writer = inject(Writer);
  protected readonly route = absencesApi.list;
  protected readonly certificate = new Attachment();
  protected readonly actions: Action[] = [
    { label: 'Ask to be excused', icon: add, primary: true, run: () => this.ask() },
  ];

  protected readonly form = routeForm(absencesApi.create, {
    fields: { from: '', to: '', reason: '', fileId: null as string | null },
    attachment: this.certificate,
    queue: (dates) => ({ label: `Absence, ${this.datesOf(dates)}`, record: 'absence' }),
    done: 'Request sent',
  });

  protected readonly datesOf = ({ from, to }: { from: string; to: string }): string => this.formats.dayRange(from, to);

  protected readonly rowActions = (absence: AbsenceRequest): Action[] => {
    const dates = this.datesOf(absence);
    const options = {
      confirm: {
        title: `Cancel your request for ${dates}?`,
        action: 'Cancel request',
        cancel: 'Keep it',
        danger: true,
      },
      queue: { label: `Cancel absence, ${dates}`, record: 'absence' },
      done: 'Request cancelled',
    };
    const run = (): unknown => this.writer.write(absencesApi.cancel, { id: absence.id }, options);
    return [{ label: 'Cancel request', danger: true, hidden: absence.status !== 'pending', run }];
  };

  protected ask(): void {
    this.form.open({ from: this.formats.today(), to: this.formats.today() });
  }
}
