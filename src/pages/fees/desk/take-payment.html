@if (receipt(); as payment) {
  <h2 class="no-print">3. Hand over the receipt</h2>
  <app-receipt-slip [payment]="payment">
    @if (unpaid.data()?.total) {
      <button type="button" class="button" (click)="receipt.set(undefined)">Pay another invoice</button>
    }
    <button type="button" class="button" (click)="serve(null)">Next student</button>
  </app-receipt-slip>
} @else {
  <section class="sheet stack snug">
    <h2>1. Find the student</h2>
    <app-picker
      label="Student"
      hideLabel
      [source]="students"
      [value]="studentId() ?? null"
      (valueChange)="serve($event)"
    />
  </section>

  @if (studentId()) {
    <section class="sheet rows">
      <div class="sheet-head"><h2>2. Record the payment</h2></div>
      @if (!unpaid.data()) {
        <app-state [of]="unpaid" />
      } @else if (unpaid.data()?.total === 0) {
        <app-empty heading="Nothing to pay" text="This student has no unpaid invoices." />
      }
      @for (invoice of unpaid.data()?.items; track invoice.id) {
        <label class="row check" [attr.aria-current]="invoice.id === chosenId()">
          <input
            type="radio"
            name="invoice"
            [checked]="invoice.id === chosenId()"
            (change)="chosenId.set(invoice.id)"
          />
          <span class="grow stack tight">
            <span>{{ invoice.title }}</span>
            <span class="soft small">{{ invoice.number }} · due {{ invoice.dueDate | day }}</span>
          </span>
          @if (invoice.status === 'overdue') {
            <app-fee-stamp [of]="invoice" />
          }
          <span class="number strong">{{ invoice.total | money: invoice.currency }}</span>
        </label>
      }
    </section>
  } @else {
    <div class="sheet rows soft">
      <h2 class="row">2. Record the payment</h2>
      <h2 class="row">3. Hand over the receipt</h2>
    </div>
  }

  @if (chosen(); as invoice) {
    @let method = form.value().method;
    <form class="sheet" [appForm]="form" [action]="'Record ' + (invoice.total | money: invoice.currency)">
      @if (invoice.confirming) {
        <app-notice tone="warn" heading="A card payment is being confirmed"
          >If you take money now, one of the two will have to be refunded.</app-notice
        >
      }
      <div class="segments" role="group" aria-label="Paid by">
        @for (choice of methods; track choice) {
          <button
            type="button"
            class="button"
            [attr.aria-pressed]="choice === method"
            (click)="form.patch({ method: choice })"
          >
            {{ labels[choice] }}
          </button>
        }
      </div>
      <app-field name="reference" optional [label]="method === 'cheque' ? 'Cheque number' : 'Reference'" />
    </form>
  }
}
