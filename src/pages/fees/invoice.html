@let bill = invoice.data();
<app-page
  back="/fees"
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
      <app-pay-panel [invoice]="bill" (closed)="isPaying.set(false)" />
    } @else if (bill.confirming) {
      <app-confirming [of]="invoice" />
    } @else if (unsentEdit()) {
      <app-notice tone="warn" heading="Not sent yet"
        >Your changes will show here once they reach the server.</app-notice
      >
    } @else if (bill.status === 'draft') {
      <app-notice>{{ bill.studentName }} cannot see this draft until you issue it.</app-notice>
    } @else if (bill.status === 'paid' && !isAdmin) {
      <app-notice tone="good">Paid on {{ bill.paidAt | day }}. Thank you.</app-notice>
    }

    @if (isPayable() && !isPaying()) {
      <div class="sheet figures compact">
        <app-figure label="To pay" [value]="bill.total | money: bill.currency" />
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
          <tr>
            <th scope="row">Total</th>
            <td class="number">{{ bill.total | money: bill.currency }}</td>
          </tr>
        </tfoot>
      </table>
    </section>

    <dl class="sheet facts">
      @if (isAdmin) {
        <dt>Student</dt>
        <dd>
          <a [routerLink]="['/people', bill.studentId]">{{ bill.studentName }}</a>&ngsp;<span class="soft">{{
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

    @if (bill.payments.length > 0) {
      <app-payment-history [invoice]="bill" />
    }
  }
  @if (isAdmin) {
    <app-invoice-form />
    <app-form-dialog heading="Extend the due date" action="Extend" [form]="extension">
      <app-field name="dueDate" label="New due date" type="date" />
      <app-field name="reason" label="Reason" hint="Kept in the audit log." />
    </app-form-dialog>
  }
</app-page>
