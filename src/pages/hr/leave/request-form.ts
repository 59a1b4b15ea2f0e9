import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Reply } from '#models/base/contract';
import { date } from '#models/base/fields';
import { calendarDays, daysOver, leaveDays, leaveErrors, useOfAllowance } from '#models/hr/leave';
import { LEAVE_TYPE_LABELS, type LeaveType } from '#models/hr/leave-request';
import { leaveApi } from '#models/hr/leave.api';
import { Outbox } from '../../../data/outbox';
import { Formats } from '../../../services/formats';
import { Field } from '../../shared/forms/field';
import { optionsOf } from '../../shared/forms/field-types';
import { FormDialog } from '../../shared/forms/form-dialog';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Notice } from '../../shared/feedback/notice';
import { routeForm } from '../../shared/forms/route-form';
import { describeUse, LeaveTypePipe } from './wording';
import type { WorkingWeek } from '#models/hr/leave-days';

@Component({
  selector: 'app-leave-request-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog, FORMAT_PIPES, LeaveTypePipe, Notice],
  template: `
    <app-form-dialog heading="Request leave" action="Send request" [form]="form">
      <app-field name="type" label="Type" type="select" [options]="types" />
      <div class="columns fields">
        <app-field name="from" label="First day" type="date" (input)="followFirstDay()" />
        <app-field name="to" label="Last day" type="date" [min]="form.value().from" />
      </div>
      @if (balance()?.rules?.halfDays) {
        @let isOneDay = form.value().from === form.value().to;
        <div class="columns fields">
          <app-field name="fromMidday" type="checkbox" [label]="isOneDay ? 'Only the afternoon' : 'Starts at midday'" />
          <app-field name="toMidday" type="checkbox" [label]="isOneDay ? 'Only the morning' : 'Ends at midday'" />
        </div>
      }
      <p class="soft small">
        {{
          balance()?.rules?.workingWeek
            ? 'Only working days are charged.'
            : 'Every day is charged, weekends and holidays too.'
        }}
      </p>
      @if (warning(); as warning) {
        <app-notice tone="bad">{{ warning }}</app-notice>
      } @else if (outlook(); as outlook) {
        <app-notice [tone]="outlook.isOver ? 'warn' : 'info'" [heading]="outlook.days | counted: 'day'">
          {{ form.value().type | leaveType }} leave with this request: {{ outlook.use }}.
          {{ outlook.isOver ? 'You can still send it.' : '' }}
        </app-notice>
      }
      <app-field
        name="reason"
        label="Reason"
        type="multiline"
        optional
        hint="Only those who decide leave can read it."
        [rows]="3"
      />
    </app-form-dialog>
  `,
  styles: ':host { display: contents; }',
})
export class RequestForm {
  readonly balance = input.required<Reply<typeof leaveApi.balance> | undefined>();

  private readonly formats = inject(Formats);
  private readonly outbox = inject(Outbox);
  private readonly unsent = this.outbox.pending(leaveApi.create);
  private readonly cancelling = this.outbox.pending(leaveApi.cancel);
  private followed = '';
  protected readonly types = optionsOf(LEAVE_TYPE_LABELS);

  private readonly holidays = computed(() => this.balance()?.holidays ?? []);

  /** The days that the person holds once the outbox has been sent. */
  private readonly held = computed(() => [
    ...(this.balance()?.held ?? []).filter(({ id }) => !this.cancelling().some(({ input }) => input.id === id)),
    ...this.unsent().flatMap(({ state, input }) =>
      state === 'queued' ? [{ ...this.counted(input), status: 'pending' as const }] : [],
    ),
  ]);

  readonly form = routeForm(leaveApi.create, {
    fields: { type: 'casual' as LeaveType, from: '', to: '', fromMidday: false, toMidday: false, reason: '' },
    check: (span) =>
      Number.isNaN(calendarDays(span)) ? undefined : leaveErrors(this.counted(span), this.held(), this.holidays()),
    queue: ({ type, from, to }) => ({
      label: `${LEAVE_TYPE_LABELS[type]} leave, ${this.formats.dayRange(from, to)}`,
      record: 'leave',
    }),
    done: 'Leave requested',
  });

  /** Nothing while a date is missing or its year is half typed, nor while this very request is being sent. */
  private readonly request = computed(() => {
    const isSettled = this.form.isOpen() && !this.form.busy();
    const request = isSettled ? leaveApi.create.input.safeParse({ ...this.form.value(), reason: '' }).data : undefined;
    return request && this.counted(request);
  });
  private readonly problem = computed(() => {
    const request = this.request();
    return request && Object.values(leaveErrors(request, this.held(), this.holidays()) ?? {})[0];
  });
  /** After an attempt to send, the form shows the same words at the field. */
  protected readonly warning = computed(() =>
    (this.form.errorAt('from') ?? this.form.errorAt('to')) ? undefined : this.problem(),
  );
  protected readonly outlook = computed(() => {
    const request = this.request();
    if (!request || this.problem()) return undefined;
    const years = useOfAllowance(request, this.held(), this.balance()?.allowances ?? {}, this.holidays());
    return {
      days: leaveDays(request, this.holidays()),
      use: years.map(describeUse).join('; '),
      isOver: years.some(daysOver),
    };
  });

  private counted<Period extends object>(period: Period): Period & { workingWeek: WorkingWeek } {
    return { ...period, workingWeek: this.balance()?.rules?.workingWeek ?? null };
  }

  /** Most leave is for one day, so the last day follows the first until it is set to a later one. */
  protected followFirstDay(): void {
    const { from, to } = this.form.value();
    if (!date.safeParse(from).success || (to > from && to !== this.followed)) return;
    this.form.enter('to', (this.followed = from));
  }
}
