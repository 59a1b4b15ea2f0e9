import { ChangeDetectionStrategy, Component, computed, inject, signal, viewChild } from '@angular/core';
import { idsOf } from '#models/base/ids';
import { daysOver } from '#models/hr/leave';
import { givenBack, LEAVE_TYPE_LABELS } from '#models/hr/leave-request';
import { leaveApi, type AwaitingLeave } from '#models/hr/leave.api';
import { counted } from '#models/base/plural';
import { Outbox } from '../../../data/outbox';
import type { Action } from '../../shared/layout/action';
import { ActionButton } from '../../shared/layout/action-button';
import { groupOptions } from '../../shared/forms/choices';
import { Dialog } from '../../shared/layout/dialog';
import { Feedback } from '../../shared/feedback/feedback';
import { Writer } from '../../shared/feedback/writer';
import { optionsOf } from '../../shared/forms/field-types';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { LIST, type BulkAction, type Filter } from '../../shared/lists/list';
import { Notice } from '../../shared/feedback/notice';
import { Stamp } from '../../shared/feedback/stamp';
import { LeaveStamp } from './leave-stamp';
import { describeUse, LeaveTypePipe, SpanPipe } from './wording';
import { sumOf } from '#models/base/sum';
import { Connection } from '../../../data/connection';
import { CoverPicker } from './cover-picker';

type Verdict = 'approved' | 'rejected';

@Component({
  selector: 'app-approval-queue',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CoverPicker, ActionButton, Dialog, FORMAT_PIPES, LeaveStamp, LeaveTypePipe, LIST, Notice, SpanPipe, Stamp],
  templateUrl: './queue.html',
})
export class ApprovalQueue {
  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  private readonly departments = groupOptions('departments');
  private readonly unsent = [inject(Outbox).pending(leaveApi.decide), inject(Outbox).pending(leaveApi.decideGiveBack)];
  private readonly picker = viewChild(CoverPicker);
  protected readonly isOnline = inject(Connection).online;
  protected readonly givenBack = givenBack;
  protected readonly api = leaveApi;
  protected readonly describeUse = describeUse;
  protected readonly daysOver = daysOver;
  protected readonly shown = signal<AwaitingLeave | undefined>(undefined);
  protected readonly isOpen = signal(false);
  protected readonly decided = computed(
    () => new Map(this.unsent.flatMap((entries) => entries().map(({ input }) => [input.id, input.status]))),
  );
  protected readonly filters = computed<Filter[]>(() => [
    { name: 'departmentId', label: 'Department', options: this.departments() },
    { name: 'type', label: 'Type', options: optionsOf(LEAVE_TYPE_LABELS) },
  ]);
  protected readonly bulk: BulkAction<AwaitingLeave>[] = [
    { label: 'Approve', run: (requests) => this.decideMany(requests, 'approved') },
    { label: 'Reject', danger: true, run: (requests) => this.decideMany(requests, 'rejected') },
  ];

  protected readonly nameOf = ({ userName }: AwaitingLeave): string => userName;

  protected readonly show = (request: AwaitingLeave): void => {
    this.shown.set(request);
    this.isOpen.set(true);
  };

  protected readonly actionsFor = (request: AwaitingLeave): Action[] =>
    request.mayDecide && !this.decided().has(request.id)
      ? [
          { label: 'Reject', danger: true, run: () => this.decide(request, 'rejected') },
          { label: 'Approve', primary: true, run: () => this.decide(request, 'approved') },
        ]
      : [];

  /** From its row, leave with classes is opened rather than approved, so that they are not forgotten. */
  protected readonly rowActionsFor = (request: AwaitingLeave): Action[] =>
    this.actionsFor(request).map((action) =>
      action.primary && request.classCount > 0 && !request.giveBackFrom
        ? { ...action, run: () => this.show(request) }
        : action,
    );

  protected namesAway({ alsoAway }: AwaitingLeave): string {
    const names = [...new Set(alsoAway.map(({ userName }) => userName))];
    return names.length > 2 ? counted(names.length, 'colleague') : names.join(', ') || 'Nobody else';
  }

  /** Empty for an approval, and undefined if the person backs out of a rejection. */
  private async noteFor(status: Verdict, what: string): Promise<string | undefined> {
    if (status === 'approved') return '';
    return this.feedback.askReason({
      title: `Reject ${what}?`,
      message: 'They are told your reason.',
      action: 'Reject',
      danger: true,
    });
  }

  private async decide({ id, userName, giveBackFrom: from }: AwaitingLeave, status: Verdict): Promise<void> {
    const note = await this.noteFor(status, `the request of ${userName}`);
    if (note === undefined) return;
    const done = from ? `Request ${status} for ${userName}` : `Leave ${status} for ${userName}`;
    const [options, cover] = [{ done, queue: { label: done } }, this.picker()?.choices() ?? []];
    const outcome = from
      ? await this.writer.write(leaveApi.decideGiveBack, { id, from, status, note }, options)
      : await this.writer.write(leaveApi.decide, { id, status, note, cover }, options);
    if (outcome) this.isOpen.set(false);
  }

  private async decideMany(requests: AwaitingLeave[], status: Verdict): Promise<unknown> {
    const what = counted(requests.length, 'request');
    const note = await this.noteFor(status, what);
    if (note === undefined) return undefined;
    const classes = sumOf(requests, ({ classCount, giveBackFrom }) => (giveBackFrom ? 0 : classCount));
    const message =
      classes > 0
        ? `${counted(classes, 'class')} will have no cover until you arrange it under All requests.`
        : undefined;
    return this.writer.write(
      leaveApi.decideMany,
      { ids: idsOf(requests), status, note },
      {
        confirm: status === 'approved' ? { title: `Approve ${what}?`, message, action: 'Approve' } : undefined,
        done: ({ decided, skipped }) =>
          `${counted(decided, 'request')} ${status}${skipped ? `. ${skipped} skipped: your own, given back, or no longer pending` : ''}`,
      },
    );
  }
}
