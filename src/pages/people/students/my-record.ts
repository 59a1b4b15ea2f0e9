import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { studentsApi } from '#models/people/students.api';
import { query } from '../../../data/query';
import { Session } from '../../../services/accounts/session';
import { State } from '../../shared/feedback/state';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';
import { Page } from '../../shared/layout/page';
import { RecordFacts } from './record-facts';

@Component({
  selector: 'app-my-record',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog, Page, RecordFacts, State],
  template: `
    <app-page heading="My record" narrow [subheading]="record.data()?.studentNo ?? undefined">
      <app-state [of]="record" />
      @if (record.data(); as record) {
        <app-record-facts [record]="record">
          <button type="button" class="button" (click)="form.open(record)">Change phone or address</button>
        </app-record-facts>
        <p class="soft small">For anything else that is wrong here, ask the records office.</p>
      }
      <app-form-dialog heading="Phone and address" [form]="form">
        <app-field name="phone" label="Phone" autocomplete="tel" optional />
        <app-field name="address" label="Address" type="multiline" optional [rows]="3" />
      </app-form-dialog>
    </app-page>
  `,
})
export class MyRecordPage {
  private readonly user = inject(Session).user;
  protected readonly record = query(studentsApi.read, () => {
    const id = this.user()?.id;
    return id ? { id } : undefined;
  });

  protected readonly form = routeForm(studentsApi.updateContact, {
    fields: { phone: '', address: '' },
    queue: () => ({ label: 'My phone and address' }),
    done: 'Saved',
  });
}
