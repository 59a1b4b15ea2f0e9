import { ChangeDetectionStrategy, Component } from '@angular/core';
import { WEEKDAYS } from '#models/base/days';
import type { LeaveRules } from '#models/hr/leave-request';
import { leaveApi } from '#models/hr/leave.api';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';
import { TickList } from '../../shared/forms/tick-list';

const USUAL_WEEK = [1, 2, 3, 4, 5];

@Component({
  selector: 'app-leave-rules-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog, TickList],
  host: { style: 'display: contents' },
  template: `
    <app-form-dialog heading="How leave is counted" [form]="form">
      <app-field
        name="inWorkingDays"
        label="Count working days only, so that weekends and holidays are free"
        type="checkbox"
      />
      @if (form.value().inWorkingDays) {
        <app-tick-list name="workingWeek" label="Working days" [options]="weekdays" />
      }
      <app-field name="halfDays" label="Allow half days" type="checkbox" />
      <p class="soft">Requests that have been made keep the count that they were made under.</p>
    </app-form-dialog>
  `,
})
export class RulesForm {
  protected readonly weekdays = WEEKDAYS.map((label, index) => ({ value: index + 1, label }));
  protected readonly form = routeForm(leaveApi.setRules, {
    fields: { inWorkingDays: false, workingWeek: USUAL_WEEK, halfDays: false },
    input: ({ inWorkingDays, workingWeek, halfDays }) => ({
      workingWeek: inWorkingDays ? workingWeek : null,
      halfDays,
    }),
    done: 'Saved',
  });

  open({ workingWeek, halfDays }: LeaveRules): void {
    this.form.open({ inWorkingDays: !!workingWeek, workingWeek: workingWeek ?? USUAL_WEEK, halfDays });
  }
}
