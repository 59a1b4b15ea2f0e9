import { ChangeDetectionStrategy, Component, computed, inject, output, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { FeePlan } from '#models/fees/fee-run';
import { feeRunsApi, type Billing } from '#models/fees/invoices.api';
import { counted } from '#models/base/plural';
import type { Action } from '../../shared/layout/action';
import { ActionButton } from '../../shared/layout/action-button';
import { Dialog } from '../../shared/layout/dialog';
import { Writer } from '../../shared/feedback/writer';
import { Figure } from '../../shared/layout/figure';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Notice } from '../../shared/feedback/notice';

@Component({
  selector: 'app-run-preview',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [RouterLink, Dialog, ActionButton, Figure, Notice, FORMAT_PIPES],
  template: `
    <app-dialog [heading]="shown()?.plan?.name ?? ''" [(open)]="isOpen">
      @if (shown()?.billing; as billing) {
        <div class="sheet figures compact">
          <app-figure label="Students" [value]="billing.students | decimal" />
          <app-figure label="Total" [value]="billing.total | money">{{ billing.termName }}</app-figure>
          @if (billing.standingCharges) {
            <app-figure label="Standing charges" [value]="billing.standingCharges | money" />
          }
          @if (billing.concessions) {
            <app-figure label="Concessions" [value]="billing.concessions | money" />
          }
        </div>
        @if (billing.alreadyBilled > 0) {
          <app-notice
            >Left out, as a run of this name has billed them this term:
            {{ billing.alreadyBilled | counted: 'student' }}.</app-notice
          >
        }
        @if (billing.students > 0) {
          <table class="table">
            <thead>
              <tr>
                <th scope="col">Due</th>
                <th scope="col" class="number">Usual amount</th>
              </tr>
            </thead>
            <tbody>
              @for (part of billing.instalments; track $index) {
                <tr>
                  <td>{{ part.dueDate | day }}</td>
                  <td class="number">{{ part.total | money }}</td>
                </tr>
              }
            </tbody>
          </table>
          <table class="table">
            <thead>
              <tr>
                <th scope="col">Student</th>
                <th scope="col" class="number">Pays in all</th>
              </tr>
            </thead>
            <tbody>
              @for (student of billing.sample; track $index) {
                <tr>
                  <td>
                    <a
                      [routerLink]="['/accounts', student.id]"
                      [queryParams]="{ tab: 'standing' }"
                      (click)="isOpen.set(false)"
                      >{{ student.name }}</a>&ngsp;<span class="soft">{{ student.studentNo }}</span>
                  </td>
                  <td class="number">{{ student.total | money }}</td>
                </tr>
              }
              @if (billing.students - billing.sample.length; as others) {
                <tr>
                  <td colspan="2" class="soft">and {{ others | decimal }} more</td>
                </tr>
              }
            </tbody>
          </table>
          <p class="soft small">To give someone a concession first, open their name.</p>
        }
      }
      <app-action-button dialogActions [action]="action()" />
    </app-dialog>
  `,
  styles: ':host { display: contents; } .sheet { flex: none; }',
})
export class RunPreview {
  readonly billed = output();

  private readonly writer = inject(Writer);
  protected readonly isOpen = signal(false);
  protected readonly shown = signal<{ plan: FeePlan; billing: Billing } | undefined>(undefined);
  protected readonly action = computed((): Action => {
    const { plan, billing } = this.shown() ?? {};
    const label = `Issue ${counted(billing?.invoices ?? 0, 'invoice')}`;
    return { label, primary: true, disabled: !billing?.invoices, run: () => plan && this.run(plan) };
  });

  show(plan: FeePlan, billing: Billing): void {
    this.shown.set({ plan, billing });
    this.isOpen.set(true);
  }

  private async run(plan: FeePlan): Promise<void> {
    const done = ({ invoices }: Billing): string => `Issued ${counted(invoices, 'invoice')}`;
    if (!(await this.writer.write(feeRunsApi.run, plan, { done }))) return;
    this.isOpen.set(false);
    this.billed.emit();
  }
}
