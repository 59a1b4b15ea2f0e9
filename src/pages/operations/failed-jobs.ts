import { ChangeDetectionStrategy, Component, inject, viewChild } from '@angular/core';
import { LIMITS } from '#models/base/limits';
import { statusApi, type FailedJob } from '#models/operations/operations.api';
import { counted } from '#models/base/plural';
import { Api } from '../../data/api';
import type { Action } from '../shared/layout/action';
import { Feedback } from '../shared/feedback/feedback';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { LIST, List, type BulkAction } from '../shared/lists/list';
import { Stamp } from '../shared/feedback/stamp';

/** By the first word of a job's kind. */
const JOB_NAMES: Record<string, string> = {
  mail: 'Sending mail',
  push: 'Sending push notifications',
  fees: 'Fee reminders and card payments',
  files: 'Clearing away uploads',
  database: 'Daily copy of the database',
  housekeeping: 'Clearing away expired records',
  assignments: 'Assignment reminders',
  exam: 'Exam form reminders',
  timetable: 'Exam timetable search',
};

@Component({
  selector: 'app-failed-jobs',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, LIST, Stamp],
  template: `
    <app-list
      #list
      noun="failed job"
      emptyHeading="Nothing has failed"
      emptyText="Mail, push and other background work appears here if it goes wrong."
      [route]="route"
      [nameOf]="nameOf"
      [actions]="rowActions"
      [bulk]="bulk"
    >
      <ng-template appColumn="Job" [of]="list" let-job>{{ nameOf(job) }}</ng-template>
      <ng-template appColumn="What went wrong" [of]="list" let-job>{{ job.error }}</ng-template>
      <ng-template appColumn="Queued" kind="desk" [of]="list" let-job>{{ job.createdAt | dateTime }}</ng-template>
      <ng-template appColumn="Tries" kind="desk" [of]="list" let-job>{{ job.attempts }}</ng-template>
      <ng-template appColumn="State" [of]="list" let-job>
        @if (job.nextTryAt; as at) {
          <app-stamp tone="warn">Next try {{ at | time }}</app-stamp>
        } @else {
          <app-stamp tone="bad">Gave up</app-stamp>
        }
      </ng-template>
    </app-list>
  `,
})
export class FailedJobs {
  private readonly api = inject(Api);
  private readonly feedback = inject(Feedback);
  private readonly list = viewChild.required(List);
  protected readonly route = statusApi.failedJobs;
  protected readonly nameOf = ({ kind }: FailedJob): string => JOB_NAMES[kind.replace(/\W.*/, '')] ?? kind;

  protected readonly rowActions = (job: FailedJob): Action[] => [
    { label: 'Retry now', run: () => this.retry([job]) },
    { label: 'Discard', danger: true, hidden: job.nextTryAt !== null, run: () => this.discard([job]) },
  ];
  protected readonly bulk: BulkAction<FailedJob>[] = [
    { label: 'Retry now', run: (jobs) => this.retry(jobs) },
    { label: 'Discard', danger: true, run: (jobs) => this.discard(jobs) },
  ];

  reload(): Promise<void> {
    return this.list().query().reload();
  }

  private retry(jobs: FailedJob[]): Promise<unknown> {
    return this.feedback.run(() => this.send(statusApi.retryJobs, jobs), {
      done: (count) => `Retrying ${counted(count, 'job')}`,
    });
  }

  private async discard(jobs: FailedJob[]): Promise<unknown> {
    const givenUp = jobs.filter((job) => job.nextTryAt === null);
    if (givenUp.length === 0) return void this.feedback.toast('Only a job that has given up can be discarded.');
    const title = `Discard ${counted(givenUp.length, 'job')}?`;
    return this.feedback.run(() => this.send(statusApi.discardJobs, givenUp), {
      confirm: { title, message: 'The work will never be done.', action: 'Discard', danger: true },
      done: (count) => `Discarded ${counted(count, 'job')}`,
    });
  }

  /** A mail server that was down while everyone was invited leaves more than one request can name. */
  private async send(
    route: typeof statusApi.retryJobs | typeof statusApi.discardJobs,
    jobs: FailedJob[],
  ): Promise<number> {
    let count = 0;
    for (let start = 0; start < jobs.length; start += LIMITS.batchRows) {
      const ids = jobs.slice(start, start + LIMITS.batchRows).map(({ id }) => id);
      count += (await this.api.call(route, { ids })).count;
    }
    return count;
  }
}
