import { ChangeDetectionStrategy, Component, computed, inject, input, output, viewChild } from '@angular/core';
import { LEAVE_STATUS_LABELS, LEAVE_TYPE_LABELS, type LeaveRequest } from '#models/hr/leave-request';
import { leaveApi } from '#models/hr/leave.api';
import { Outbox } from '../../../data/outbox';
import { Formats } from '../../../services/formats';
import type { Action } from '../../shared/layout/action';
import { Feedback } from '../../shared/feedback/feedback';
import { Writer } from '../../shared/feedback/writer';
import { optionsOf } from '../../shared/forms/field-types';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { LIST, type Filter } from '../../shared/lists/list';
import { Stamp } from '../../shared/feedback/stamp';
import { LeaveStamp } from './leave-stamp';
import { LeaveTypePipe, SpanPipe } from './wording';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';
import { CoverDialog } from './cover-dialog';

/** A person's own requests, or for an administrator everyone's. */
@Component({
  selector: 'app-leave-history',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CoverDialog, Field, FormDialog, FORMAT_PIPES, LeaveStamp, LeaveTypePipe, LIST, SpanPipe, Stamp],
  template: `
    <app-list
      #list
      noun="request"
      emptyHeading="No leave requests yet"
      [route]="api.list"
      [input]="mine() ? { mine: true } : {}"
      [searchable]="!mine()"
      [filters]="filters"
      [actions]="actionsFor"
      [nameOf]="nameOf"
      [createLabel]="mine() ? 'Request leave' : undefined"
      (create)="create.emit()"
    >
      @if (!mine()) {
        <ng-template appColumn="Name" [of]="list" let-request>{{ request.userName }}</ng-template>
      }
      <ng-template appColumn="Dates" [of]="list" let-request
        ><span [class.nowrap]="!request.fromMidday && !request.toMidday">{{ request | span }}</span></ng-template
      >
      <ng-template appColumn="Leave" [of]="list" let-request>
        <span class="nowrap">{{ request.type | leaveType }}, {{ request.days | counted: 'day' }}</span>
        @if (request.overAllowance) {
          &ngsp;<app-stamp tone="warn">Over allowance</app-stamp>
        }
      </ng-template>
      <ng-template appColumn="Reason" [of]="list" let-request>
        {{ request.reason }}
        @if (request.note) {
          <div class="soft small">{{ request.deciderName }}: “{{ request.note }}”</div>
        }
      </ng-template>
      <ng-template appColumn="Status" kind="end" [of]="list" let-request>
        @if (changing().has(request.id)) {
          <app-stamp tone="info">Change not sent yet</app-stamp>
        } @else if (request.giveBackFrom) {
          <app-stamp tone="warn">Asked to give back</app-stamp>
        } @else {
          <app-leave-stamp [status]="request.status" />
        }
      </ng-template>
    </app-list>
    @if (mine()) {
      <app-form-dialog heading="Give back leave" action="Send request" [form]="givingBack">
        <app-field
          name="from"
          label="Back at work from"
          type="date"
          hint="The first day of the leave gives all of it back."
        />
        <app-field name="reason" label="Reason" type="multiline" optional [rows]="2" />
      </app-form-dialog>
    } @else {
      <app-cover-dialog />
    }
  `,
})
export class LeaveHistory {
  readonly mine = input(false);
  readonly create = output();

  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  private readonly formats = inject(Formats);
  private readonly unsent = [
    leaveApi.cancel,
    leaveApi.reverse,
    leaveApi.decide,
    leaveApi.giveBack,
    leaveApi.decideGiveBack,
  ].map((route) => inject(Outbox).pending(route));
  protected readonly changing = computed(
    () => new Set(this.unsent.flatMap((entries) => entries().map(({ input }) => input.id))),
  );
  private readonly coverDialog = viewChild(CoverDialog);
  protected readonly givingBack = routeForm(leaveApi.giveBack, {
    fields: { from: '', reason: '' },
    queue: () => ({ label: 'Give back leave', record: 'leave' }),
    done: 'Request sent',
  });
  protected readonly api = leaveApi;
  protected readonly filters: Filter[] = [
    { name: 'status', label: 'Status', options: optionsOf(LEAVE_STATUS_LABELS) },
    { name: 'type', label: 'Type', options: optionsOf(LEAVE_TYPE_LABELS) },
  ];

  protected readonly nameOf = ({ userName, from, to }: LeaveRequest): string =>
    `${this.mine() ? '' : `${userName}, `}${this.formats.dayRange(from, to)}`;

  protected readonly actionsFor = (request: LeaveRequest): Action[] => {
    if (this.changing().has(request.id)) return [];
    return [
      {
        label: 'Cancel request',
        danger: true,
        hidden: !this.mine() || request.status !== 'pending',
        run: () => this.cancel(request),
      },
      {
        label: 'Give back',
        hidden: !this.mine() || request.status !== 'approved' || !!request.giveBackFrom,
        run: () => this.givingBack.open({ from: request.from }, { id: request.id }),
      },
      {
        label: 'Keep this leave after all',
        hidden: !this.mine() || !request.giveBackFrom,
        run: () =>
          this.writer.write(
            leaveApi.giveBack,
            { id: request.id, withdraw: true },
            { queue: { label: 'Keep leave', record: 'leave' }, done: 'Your leave stands' },
          ),
      },
      {
        label: 'Arrange cover',
        hidden: this.mine() || request.status !== 'approved',
        run: () => this.coverDialog()?.show(request),
      },
      {
        label: 'Reverse approval',
        danger: true,
        hidden: this.mine() || request.status !== 'approved',
        run: () => this.reverse(request),
      },
    ];
  };

  private cancel(request: LeaveRequest): Promise<unknown> {
    const name = this.nameOf(request);
    return this.writer.write(
      leaveApi.cancel,
      { id: request.id },
      {
        confirm: {
          title: `Cancel your request for ${name}?`,
          action: 'Cancel request',
          cancel: 'Keep it',
          danger: true,
        },
        // In order with new requests, which may be for the days that this frees.
        queue: { label: `Cancel leave, ${name}`, record: 'leave' },
        done: 'Request cancelled',
      },
    );
  }

  private async reverse(request: LeaveRequest): Promise<void> {
    const name = this.nameOf(request);
    const message =
      'The request becomes rejected, and they are told your reason. Its classes go back to them, also those that were cancelled.';
    const reason = await this.feedback.askReason({
      title: `Reverse the approval for ${name}?`,
      message,
      action: 'Reverse approval',
      danger: true,
    });
    if (!reason) return;
    const options = { queue: { label: `Reverse leave, ${name}` }, done: 'Approval reversed' };
    await this.writer.write(leaveApi.reverse, { id: request.id, reason }, options);
  }
}
