import { ChangeDetectionStrategy, Component, computed, inject, signal, viewChild } from '@angular/core';
import type { ReEvaluationStatus } from '#models/results/result';
import { revisionsApi, type ReEvaluation } from '#models/results/results.api';
import type { Action } from '../shared/layout/action';
import { ActionButton } from '../shared/layout/action-button';
import { Feedback } from '../shared/feedback/feedback';
import { Writer } from '../shared/feedback/writer';
import { optionsOf } from '../shared/forms/field-types';
import { RelativePipe } from '../shared/layout/format-pipes';
import { LIST, type Filter } from '../shared/lists/list';
import { Page } from '../shared/layout/page';
import { Stamp } from '../shared/feedback/stamp';
import { MarkPipe, PaperLabelPipe } from './result-pipes';
import { RevisionDialog } from './revision-dialog';

const STATUS_LABELS: Record<ReEvaluationStatus, string> = {
  pending: 'Waiting',
  revised: 'Revised',
  upheld: 'Mark kept',
};

@Component({
  selector: 'app-re-evaluations',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionButton, LIST, MarkPipe, Page, PaperLabelPipe, RelativePipe, RevisionDialog, Stamp],
  template: `
    <app-page heading="Re-evaluations">
      <app-list
        #list
        noun="request"
        emptyHeading="No requests are waiting"
        emptyText="Students ask from their results. To change a mark that nobody has asked about, open the student's record."
        [route]="api.requests"
        [filters]="filters"
        [open]="open"
        [actions]="actions"
        [nameOf]="nameOf"
      >
        <ng-template appColumn="Student" [of]="list" let-request>
          {{ request.studentName }} <span class="soft small">{{ request.studentNo }}</span>
        </ng-template>
        <ng-template appColumn="Paper" [of]="list" let-request>{{ request | paperLabel }}</ng-template>
        <ng-template appColumn="Mark" kind="number" [of]="list" let-request>{{ request | mark }}</ng-template>
        <ng-template appColumn="Request" [of]="list" let-request>
          {{ request.reason }}
          @if (request.answer) {
            <p class="soft">
              <app-stamp>{{ labels[request.status] }}</app-stamp> {{ request.answer }}
            </p>
          }
        </ng-template>
        <ng-template appColumn="Asked" [of]="list" let-request>
          <span class="nowrap">{{ request.requestedAt | relative }}</span>
        </ng-template>
      </app-list>
      <app-revision-dialog>
        @if (keep(); as keep) {
          <app-action-button [action]="keep" />
        }
      </app-revision-dialog>
    </app-page>
  `,
})
export class ReEvaluationsPage {
  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  private readonly dialog = viewChild.required(RevisionDialog);
  protected readonly api = revisionsApi;
  protected readonly labels = STATUS_LABELS;
  protected readonly filters: Filter[] = [
    { name: 'status', label: 'Status', options: optionsOf(STATUS_LABELS), initial: 'pending', all: false },
  ];
  protected readonly nameOf = ({ studentName }: ReEvaluation): string => studentName;
  /** The request that is open, unless it has been answered. */
  private readonly waiting = signal<ReEvaluation | undefined>(undefined);
  protected readonly keep = computed<Action | undefined>(() => {
    const request = this.waiting();
    // The answer is final, and a reason that was written for a new mark would contradict it.
    return (
      request && { label: 'Keep the mark', disabled: this.dialog().hasNewMark(), run: () => this.upholdOpen(request) }
    );
  });
  protected readonly open = (request: ReEvaluation): void => {
    this.waiting.set(request.status === 'pending' ? request : undefined);
    this.dialog().open(request);
  };
  protected readonly actions = (request: ReEvaluation): Action[] => [
    { label: 'Revise the mark', run: () => this.open(request) },
    { label: 'Keep the mark', hidden: request.status !== 'pending', run: () => this.uphold(request) },
    { label: 'Open the record', link: `/records/${request.studentId}` },
  ];

  /** A typed reason stays on screen until the answer has been taken. */
  private async upholdOpen(request: ReEvaluation): Promise<void> {
    if (await this.uphold(request, this.dialog().typedReason())) this.dialog().close();
  }

  private async uphold({ id, studentName, courseCode }: ReEvaluation, typedReason = ''): Promise<unknown> {
    const title = `Keep ${studentName}'s mark in ${courseCode}?`;
    const reason =
      typedReason ||
      (await this.feedback.askReason({
        title,
        message: 'The student is notified, and sees your reason.',
        action: 'Keep the mark',
      }));
    const queue = { label: `Answer to ${studentName}, ${courseCode}` };
    return reason && this.writer.write(revisionsApi.uphold, { id, reason }, { done: 'Mark kept', queue });
  }
}
