import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { Router } from '@angular/router';
import { add } from 'ionicons/icons';
import { feeRunsApi } from '#models/fees/invoices.api';
import { counted } from '#models/base/plural';
import { Api } from '../../../data/api';
import type { Action } from '../../shared/layout/action';
import { Feedback } from '../../shared/feedback/feedback';
import { Writer } from '../../shared/feedback/writer';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { LIST, type ItemOf } from '../../shared/lists/list';
import { Page } from '../../shared/layout/page';
import { Stamp } from '../../shared/feedback/stamp';
import { RunPreview } from './run-preview';

type Run = ItemOf<typeof feeRunsApi.list>;

@Component({
  selector: 'app-fee-runs',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Page, LIST, RunPreview, Stamp, FORMAT_PIPES],
  template: `
    <app-page heading="Fee runs" [actions]="actions">
      <app-list
        #list
        noun="fee run"
        emptyText="A fee run bills a cohort, a department or every student from one set of lines."
        createLabel="New fee run"
        [route]="route"
        [open]="open"
        [actions]="actionsFor"
        [nameOf]="nameOf"
        (create)="router.navigateByUrl('/fee-runs/new')"
      >
        <ng-template appColumn="Name" [of]="list" let-run>{{ run.name }}</ng-template>
        <ng-template appColumn="Billed to" [of]="list" let-run>
          {{ run.billedTo }}
          <div class="phone-only">{{ run.outstanding | money }} outstanding</div></ng-template
        >
        <ng-template appColumn="Date" kind="desk" [of]="list" let-run>{{ run.createdAt | day }}</ng-template>
        <ng-template appColumn="Invoices" kind="desk-number" [of]="list" let-run>{{
          run.invoices | decimal
        }}</ng-template>
        <ng-template appColumn="Billed" kind="desk-number" [of]="list" let-run>{{ run.billed | money }}</ng-template>
        <ng-template appColumn="Outstanding" kind="desk-number" [of]="list" let-run>{{
          run.outstanding | money
        }}</ng-template>
        <ng-template appColumn="Newcomers" kind="end" [of]="list" let-run>
          @if (run.voidedAt) {
            <app-stamp>Void</app-stamp>
          } @else if (run.newcomers > 0) {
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
  private readonly writer = inject(Writer);
  protected readonly router = inject(Router);
  protected readonly route = feeRunsApi.list;
  protected readonly actions: Action[] = [{ label: 'New fee run', icon: add, primary: true, link: '/fee-runs/new' }];
  protected readonly open = ({ id }: Run): unknown => this.router.navigate(['/fees'], { queryParams: { runId: id } });

  protected readonly nameOf = ({ name, billedTo }: Run): string => `${name}, ${billedTo}`;
  protected readonly actionsFor = (run: Run): Action[] => [
    {
      label: 'Void this run',
      danger: true,
      hidden: !!run.voidedAt && run.creditable === 0,
      run: () => this.cancel(run),
    },
  ];

  protected billNewcomers(run: Run, preview: RunPreview): Promise<void> {
    return this.feedback.run(async () => preview.show(run, await this.api.call(feeRunsApi.preview, run)));
  }

  private async cancel(run: Run): Promise<void> {
    const kept =
      run.creditable > 0
        ? ` It also credits ${counted(run.creditable, 'paid or overdue invoice')} in full, so what was paid counts towards the next.`
        : '';
    const reason = await this.feedback.askReason({
      title: `Void ${counted(run.voidable, 'invoice')} of ${this.nameOf(run)}?`,
      message: `The students are told, and this cannot be undone.${kept}`,
      action: 'Void',
      danger: true,
    });
    const done = ({ voided, credited }: { voided: number; credited: number }): string =>
      `Voided ${counted(voided, 'invoice')}, and credited ${credited}`;
    if (reason) await this.writer.write(feeRunsApi.void, { id: run.id, reason }, { done });
  }
}
