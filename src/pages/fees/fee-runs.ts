import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { Router } from '@angular/router';
import { add } from 'ionicons/icons';
import { feeRunsApi } from '#models/invoices.api';
import { Api } from '../../data/api';
import type { Action } from '../shared/action';
import { Feedback } from '../shared/feedback';
import { FORMAT_PIPES } from '../shared/format-pipes';
import { LIST, type ItemOf } from '../shared/list';
import { Page } from '../shared/page';
import { RunPreview } from './run-preview';

type Run = ItemOf<typeof feeRunsApi.list>;

@Component({
  selector: 'app-fee-runs',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Page, LIST, RunPreview, FORMAT_PIPES],
  template: `
    <app-page heading="Fee runs" [actions]="actions">
      <app-list
        #list
        noun="fee run"
        emptyText="A fee run bills every student of a cohort from one set of lines."
        createLabel="Bill a cohort"
        [route]="route"
        [open]="open"
        (create)="router.navigateByUrl('/fee-runs/new')"
      >
        <ng-template appColumn="Name" [of]="list" let-run>{{ run.name }}</ng-template>
        <ng-template appColumn="Cohort" [of]="list" let-run>{{ run.cohortName }}</ng-template>
        <ng-template appColumn="Date" kind="desk" [of]="list" let-run>{{ run.createdAt | day }}</ng-template>
        <ng-template appColumn="Invoices" kind="desk" [of]="list" let-run>{{ run.invoices | decimal }}</ng-template>
        <ng-template appColumn="Billed" kind="desk" [of]="list" let-run>{{ run.billed | money }}</ng-template>
        <ng-template appColumn="Outstanding" labelled [of]="list" let-run>{{ run.outstanding | money }}</ng-template>
        <ng-template appColumn="Newcomers" kind="end" [of]="list" let-run>
          @if (run.newcomers > 0) {
            <button type="button" class="button" (click)="billNewcomers(run, preview)">
              Bill {{ run.newcomers | counted: 'newcomer' }}
            </button>
          } @else {
            <span class="soft small">All billed</span>
          }
        </ng-template>
      </app-list>
      <app-run-preview #preview />
    </app-page>
  `,
})
export class FeeRunsPage {
  private readonly api = inject(Api);
  private readonly feedback = inject(Feedback);
  protected readonly router = inject(Router);
  protected readonly route = feeRunsApi.list;
  protected readonly actions: Action[] = [{ label: 'Bill a cohort', icon: add, primary: true, link: '/fee-runs/new' }];
  protected readonly open = ({ id }: Run): unknown => this.router.navigate(['/fees'], { queryParams: { runId: id } });

  protected billNewcomers(run: Run, preview: RunPreview): Promise<void> {
    return this.feedback.run(async () => preview.show(run, await this.api.call(feeRunsApi.preview, run)));
  }
}
