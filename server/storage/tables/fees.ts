import type { Generated } from 'kysely';
import type { Settlement } from '#models/fees/allocation';
import type { BankLineStatus, Doubt } from '#models/fees/bank/bank';
import type { IntentStatus } from '#models/fees/card-intent';
import type { EntryKind } from '#models/fees/entry';
import type { HoldCause, HoldTarget } from '#models/fees/holds/holds';
import type { InvoiceKind, InvoiceState, Series } from '#models/fees/invoice';
import type { Payment, PaymentMethod, Refund } from '#models/fees/payment';

export interface FeesTables {
  /** Rows, not sequences: a rolled-back transaction gives its numbers back. */
  feeCounters: { series: Series; last: number; prefix: Generated<string> };
  /** One row. The rules are JSON, and null while they are off. */
  feeSettings: { instructions: string; lateFee: string | null; holds: string | null };
  feeHeads: { id: Generated<string>; name: string; search: string; code: string | null };
  feeRuns: {
    id: Generated<string>;
    /** At most one of these two is set. With neither, the run bills every student. */
    cohortId: string | null;
    departmentId: string | null;
    termId: string | null;
    name: string;
    search: string;
    /** JSON: the lines, due dates and discounts. */
    terms: string;
    createdAt: string;
    voidedAt: string | null;
  };
  /** Never edited. `state`, `credited`, `outstanding`, `unspent` and the settlements all follow from these. */
  accountEntries: {
    id: Generated<string>;
    studentId: string;
    cohortId: string | null;
    day: string;
    kind: EntryKind;
    amount: number;
    /** JSON. */
    heads: string;
    number: string | null;
    description: string;
    method: PaymentMethod | null;
    invoiceId: string | null;
    paymentId: string | null;
    refundId: string | null;
    undoesId: string | null;
    recordedBy: string | null;
  };
  invoices: {
    id: Generated<string>;
    kind: Generated<InvoiceKind>;
    studentId: string;
    /** The student's cohort when billed, so that past reports stay as they were. */
    cohortId: string | null;
    runId: string | null;
    instalment: number | null;
    number: string | null;
    title: string;
    search: string;
    /** JSON. */
    items: string;
    total: number;
    credited: Generated<number>;
    outstanding: Generated<number>;
    /** JSON: what is due, by head. */
    heads: Generated<string>;
    currency: string;
    dueDate: string;
    state: InvoiceState;
    issuedOn: string | null;
    paidAt: string | null;
    /** The last reminder sent for this due date. */
    reminded: 'before' | 'after' | null;
    lateForId: string | null;
    graceEnd: string | null;
    createdAt: string;
  };
  /** A row whose amount has fallen to zero stays, so that a bounced cheque still shows on its invoice. */
  settlements: Settlement;
  payments: Omit<Payment, 'id'> & {
    id: Generated<string>;
    recordedOn: string | null;
    recordedBy: string | null;
    search: string | null;
    /** JSON: the state of each dispute, by Stripe's id for it. */
    disputes: string | null;
  };
  refunds: Omit<Refund, 'id'> & {
    id: Generated<string>;
    /** How much of it came off the "To refund" list, and goes back there if it is reversed. */
    madeGood: number;
    /** Stored before Stripe is called, so that a repeat cannot refund twice. */
    requestKey: string | null;
    processorRef: string | null;
    recordedBy: string | null;
  };
  cardIntents: {
    id: Generated<string>;
    studentId: string;
    status: IntentStatus;
    amount: number;
    requestKey: string;
    /** Null until Stripe has answered. */
    processorRef: string | null;
    usedAt: string;
    /** When to ask Stripe next. Null once it has succeeded or been cancelled there. */
    checkAt: string | null;
  };
  /** An intent with no rows here is for a sum on account. */
  cardIntentInvoices: { invoiceId: string; intentId: string };
  stripeEvents: { processorRef: string; receivedAt: string };
  standingItems: {
    id: Generated<string>;
    kind: 'charge' | 'concession';
    label: string;
    search: string;
    studentId: string | null;
    fieldId: string | null;
    fieldValue: string | null;
    amount: number | null;
    percent: number | null;
    /** JSON. */
    headIds: string;
    until: string | null;
  };
  /** What a run used up of an item that applies once a term. `item` is its `standingKey`. */
  standingUses: { runId: string; studentId: string; item: string; amount: number };
  bankLines: {
    id: Generated<string>;
    date: string;
    amount: number;
    payer: string;
    text: string;
    search: string;
    /** The bank's own id for it, where the file has one. */
    bankRef: string | null;
    status: BankLineStatus;
    doubt: Doubt | null;
    /** JSON: the ids of the students whom it may be from. */
    suggested: string;
    paymentId: string | null;
    fileName: string;
  };
  holdExceptions: {
    id: Generated<string>;
    studentId: string;
    cause: HoldCause;
    /** Null for all of them. */
    target: HoldTarget | null;
    until: string;
    reason: string;
    grantedBy: string;
  };
}
