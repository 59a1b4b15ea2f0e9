import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import type { Reply } from '#models/base/contract';
import { groupsApi } from '#models/people/groups.api';
import { Session } from '../../services/accounts/session';
import { FormDialog } from '../shared/forms/form-dialog';
import { Picker } from '../shared/forms/picker';
import { PEOPLE } from '../shared/forms/picker-sources';
import { routeForm } from '../shared/forms/route-form';

@Component({
  selector: 'app-department-head',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FormDialog, Picker],
  template: `
    <div class="sheet rows">
      <div class="row">
        <div class="grow">
          <p class="soft small">Head of department</p>
          <p class="strong">{{ department().headName ?? 'Nobody' }}</p>
        </div>
        @if (mayName) {
          <button type="button" class="button" (click)="form.open({ userId: department().headId })">
            {{ department().headId ? 'Change the head' : 'Name a head' }}
          </button>
        }
      </div>
    </div>
    <app-form-dialog action="Save" [heading]="'Head of ' + department().name" [form]="form">
      <app-picker
        name="userId"
        label="Head"
        optional
        hint="They decide its leave and absences, and read its courses’ attendance and results. They see no pay or fees."
        [source]="faculty"
      />
    </app-form-dialog>
  `,
})
export class DepartmentHead {
  readonly department = input.required<Reply<typeof groupsApi.read>>();

  protected readonly mayName = inject(Session).can(groupsApi.setHead);
  protected readonly faculty = { ...PEOPLE, where: { active: true, role: 'faculty' } };
  protected readonly form = routeForm(groupsApi.setHead, {
    fields: { userId: null as string | null },
    input: ({ userId }) => ({ id: this.department().id, userId }),
    done: ({ name, headName }) => (headName ? `${headName} is head of ${name}` : `${name} has no head`),
  });
}
