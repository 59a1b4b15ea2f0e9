<app-page heading="Payroll" [actions]="actions()">
  <app-stepper unit="month" [label]="month() | month" (step)="month.step($event)" />
  @let run = summary.data();
  @if (run && run.count > 0) {
    <div class="sheet figures compact">
      <app-figure label="Payslips" [value]="run.count | decimal">
        {{ run.drafts.count > 0 ? (run.drafts.count | decimal) + ' not released' : 'All released' }}
      </app-figure>
      <app-figure label="Gross pay" [value]="run.gross | money" />
      <app-figure label="Deductions" [value]="run.deductions | money" />
      <app-figure label="Net pay" [value]="run.net | money">
        @if (run.previous; as previous) {
          {{ change(run.net - previous.net) }} on {{ previous.month | month }}
        }
      </app-figure>
    </div>
    @if (run.missing.length > 0) {
      <app-notice tone="warn" [heading]="'Paid in ' + (run.previous?.month | month) + ', but not in this month'">
        {{ namesOf(run.missing) }}
        @if (!copy().hidden) {
          <app-action-button noticeAction [action]="copy()" />
        }
      </app-notice>
    }
  }

  <app-list
    #list
    noun="payslip"
    emptyText="Start from an earlier month or a sheet, or add them one by one. Staff see nothing until you release them."
    [emptyHeading]="'No payslips for ' + (month() | month)"
    [route]="review"
    [input]="{ month: month() }"
    [filters]="filters()"
    [open]="open"
    [actions]="actionsFor"
    [nameOf]="nameOf"
  >
    <ng-template appColumn="Name" [of]="list" let-slip>{{ slip.userName }}</ng-template>
    <ng-template appColumn="Status" [of]="list" let-slip>
      <app-stamp [tone]="slip.releasedAt ? 'good' : 'neutral'">
        {{ slip.revision > 0 ? 'Corrected' : slip.releasedAt ? 'Released' : 'Draft' }}
      </app-stamp>
    </ng-template>
    <ng-template appColumn="Change in net" [of]="list" let-slip>
      <span class="nowrap" [class]="slip.previousNet === slip.net ? 'soft' : 'warn strong'">
        {{ slip.previousNet === null ? 'New' : change(slip.net - slip.previousNet) }}
      </span>
    </ng-template>
    <ng-template appColumn="Gross" kind="desk-number" [of]="list" let-slip>{{
      slip.gross | money: slip.currency
    }}</ng-template>
    <ng-template appColumn="Deductions" kind="desk-number" [of]="list" let-slip>{{
      slip.deductions | money: slip.currency
    }}</ng-template>
    <ng-template appColumn="Net" kind="number" [of]="list" let-slip>{{ slip.net | money: slip.currency }}</ng-template>
    <ng-container listEmpty>
      @if (!copy().hidden) {
        <app-action-button [action]="copy()" />
      }
      <a class="button" routerLink="/payroll/import" [queryParams]="{ month: month() }">Import a sheet</a>
    </ng-container>
  </app-list>

  <app-form-dialog action="Copy payslips" [heading]="'Copy into ' + (month() | month)" [form]="copyForm">
    <app-field name="from" label="Month to copy" type="month" />
    <p class="soft">One-off lines are left out, and so is anyone who has left or already has a payslip.</p>
  </app-form-dialog>
  <app-payslip-form />
  <app-dialog [heading]="shown()?.userName + ', ' + (shown()?.month | month)" [(open)]="isOpen">
    @if (shown(); as slip) {
      <app-payslip-view [slip]="slip" />
    }
    <ng-container dialogActions>
      @if (shown(); as slip) {
        <button type="button" class="button" (click)="isOpen.set(false); form().edit(slip)">Correct</button>
        <app-download-button label="Download PDF" primary [route]="pdf" [input]="{ id: slip.id }" />
      }
    </ng-container>
  </app-dialog>
</app-page>
