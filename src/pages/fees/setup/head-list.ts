import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { type FeeHead, isBuiltIn } from '#models/fees/heads';
import { feeHeadsApi } from '#models/fees/setup.api';
import { Writer } from '../../shared/feedback/writer';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';
import type { Action } from '../../shared/layout/action';
import { LIST } from '../../shared/lists/list';

@Component({
  selector: 'app-head-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [LIST, FormDialog, Field],
  template: `
    <app-list #list noun="fee head" [route]="route" [searchable]="false" [actions]="actions">
      <button listTools type="button" class="button" (click)="form.open()">Add a fee head</button>
      <p class="soft">The day book and the journal count money by head. A line with none is under the first.</p>
      <ng-template appColumn="Name" [of]="list" let-head>{{ head.name }}</ng-template>
      <ng-template appColumn="Account code" labelled [of]="list" let-head>{{ head.code ?? '–' }}</ng-template>
    </app-list>
    <app-form-dialog heading="Add a fee head" editHeading="Edit fee head" [form]="form">
      <app-field name="name" label="Name" placeholder="Tuition" />
      <app-field
        name="code"
        label="Account code"
        optional
        hint="Its account in your own ledger, printed in the journal."
      />
    </app-form-dialog>
  `,
})
export class HeadList {
  private readonly writer = inject(Writer);
  protected readonly route = feeHeadsApi.list;
  protected readonly form = routeForm(feeHeadsApi.create, {
    update: feeHeadsApi.update,
    fields: { name: '', code: '' },
    done: 'Fee head saved',
  });
  protected readonly actions = (head: FeeHead): Action[] => [
    { label: 'Edit', run: () => this.form.edit(head) },
    {
      label: 'Delete',
      danger: true,
      hidden: isBuiltIn(head.id),
      run: () => {
        const confirm = { title: `Delete ${head.name}?`, action: 'Delete', danger: true };
        return this.writer.write(feeHeadsApi.remove, { id: head.id }, { confirm, done: 'Fee head deleted' });
      },
    },
  ];
}
