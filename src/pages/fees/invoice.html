@let bill = invoice.data();
<app-page
  [back]="isDesk && !isAdmin ? '/cashier' : '/fees'"
  narrow
  [heading]="bill ? bill.title : invoice.loading() ? undefined : 'Invoice'"
  [actions]="actions()"
>
  @if (bill) {
    <app-fee-stamp pageStatus [of]="bill" />
  }
  <app-state [of]="invoice" />
  @if (bill) {
    @if (isPaying()) {
      <app-pay-panel
        [payable]="payable()"
        [amount]="bill.outstanding"
        [quote]="bill.number ?? ''"
        (closed)="isPaying.set(false)"
      />
    } @else if (bill.confirming) {
      <app-confirming [of]="invoice" />
    } @else if (unsentEdit()) {
      <app-notice tone="warn" heading="Not sent yet"
        >Your changes will show here once they reach the server.</app-notice
      >
    } @else if (bill.status === 'draft') {
      <app-notice>{{ bill.studentName }} cannot see this draft until you issue it.</app-notice>
    } @else if (bill.status === 'paid' && !isDesk && (bill.credited === 0 || bill.credited < bill.total)) {
      <app-notice tone="good">Paid on {{ bill.paidAt | day }}. Thank you.</app-notice>
    }

    @if (isPayable() && !isPaying()) {
      <div class="sheet figures compact">
        <app-figure label="To pay" [value]="bill.outstanding | money: bill.currency" />
        <app-due-figure label="Due" [tone]="bill.status === 'overdue' ? 'bad' : 'neutral'" [date]="bill.dueDate" />
      </div>
    }

    <section class="sheet flush">
      <table class="table" aria-label="Items">
        <thead>
          <tr>
            <th scope="col">Item</th>
            <th scope="col" class="number">Amount</th>
          </tr>
        </thead>
        <tbody>
          @for (line of bill.items; track $index) {
            <tr>
              <td>{{ line.label }}</td>
              <td class="number">{{ line.amount | money: bill.currency }}</td>
            </tr>
          }
        </tbody>
        <tfoot>
          @if (bill.credited > 0 || creditUsed() > 0) {
            <tr>
              <th scope="row">Invoiced</th>
              <td class="number">{{ bill.total | money }}</td>
            </tr>
          }
          @if (bill.credited > 0) {
            <tr class="less">
              <th scope="row">Credit notes</th>
              <td class="number">{{ -bill.credited | money }}</td>
            </tr>
          }
          @if (creditUsed() > 0) {
            <tr class="less">
              <th scope="row">Credit on the account</th>
              <td class="number">{{ -creditUsed() | money }}</td>
            </tr>
          }
          <tr>
            <th scope="row">{{ creditUsed() > 0 ? 'To pay' : 'Total' }}</th>
            <td class="number">{{ bill.total - bill.credited - creditUsed() | money }}</td>
          </tr>
        </tfoot>
      </table>
    </section>

    @if (bill.schedule.length > 0) {
      <section class="sheet rows">
        <div class="sheet-head">
          <h2>Instalments</h2>
          <span class="soft">{{ wholeFee() | money }} in all</span>
        </div>
        @for (part of bill.schedule; track part.id) {
          <a class="row" replaceUrl [routerLink]="['/invoices', part.id]" [attr.aria-current]="part.id === bill.id">
            <span class="grow">{{ $index + 1 }}. Due {{ part.dueDate | day }}</span>
            <span class="soft">{{ statusLabels[part.status] }}</span>
            <span class="number strong">{{ part.total | money }}</span>
          </a>
        }
      </section>
    }

    <dl class="sheet facts">
      @if (isDesk) {
        <dt>Student</dt>
        <dd>
          <a [routerLink]="['/accounts', bill.studentId]">{{ bill.studentName }}</a>&ngsp;<span class="soft">{{
            bill.studentNo
          }}</span>
        </dd>
      }
      @if (bill.number) {
        <dt>Invoice</dt>
        <dd>{{ bill.number }}</dd>
        <dt>Issued</dt>
        <dd>{{ bill.issuedOn | day }}</dd>
      }
      <dt>Due</dt>
      <dd [class.bad]="bill.status === 'overdue'">{{ bill.dueDate | day }}</dd>
    </dl>

    <app-invoice-history [invoice]="bill" />
  }
  @if (isAdmin) {
    <app-invoice-form />
    <app-form-dialog heading="Give a credit note" action="Lower the invoice" [form]="creditNote">
      <app-field name="amount" label="Amount" type="money" [hint]="creditHint()" />
      @if (ownHeads().length > 1) {
        <app-field
          name="headId"
          label="Off"
          type="select"
          placeholder="Every fee head, in proportion"
          [options]="ownHeads()"
        />
      }
      <app-field
        name="reason"
        label="Reason"
        hint="Such as a waiver, a scholarship or a write-off. The student sees this."
      />
    </app-form-dialog>
    <app-form-dialog heading="Extend the due date" action="Extend" [form]="extension">
      <app-field name="dueDate" label="New due date" type="date" />
      <app-field name="reason" label="Reason" hint="Kept in the audit log." />
    </app-form-dialog>
  }
</app-page>
