import type { Generated } from 'kysely';
import type { InvoiceState, Series } from '#models/fees/invoice';
import type { Payment, Refund } from '#models/fees/payment';

export interface FeesTables {
  /** Rows, not sequences: a rolled-back transaction gives its numbers back. */
  feeCounters: { series: Series; last: number };
  /** One row. */
  feeSettings: { instructions: string };
  feeRuns: {
    id: Generated<string>;
    /** At most one of these two is set. With neither, the run bills every student. */
    cohortId: string | null;
    departmentId: string | null;
    name: string;
    search: string;
    /** JSON: the lines, due dates and discounts. */
    terms: string;
    createdAt: string;
    voidedAt: string | null;
  };
  invoices: {
    id: Generated<string>;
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
    currency: string;
    dueDate: string;
    state: InvoiceState;
    issuedOn: string | null;
    paidAt: string | null;
    /** The last reminder sent for this due date. */
    reminded: 'before' | 'after' | null;
    createdAt: string;
  };
  payments: Omit<Payment, 'id'> & {
    id: Generated<string>;
    receivedOn: string | null;
    recordedBy: string | null;
    search: string | null;
  };
  refunds: Omit<Refund, 'id'> & {
    id: Generated<string>;
    /** How much of it took the place of a failed card refund, and is owed again if this one is reversed. */
    madeGood: number;
    /** Stored before Stripe is called, so that a repeat cannot refund twice. */
    requestKey: string | null;
    processorRef: string | null;
    recordedBy: string | null;
  };
  cardIntents: {
    id: Generated<string>;
    invoiceId: string;
    /** 1 while it may be paid, and null after, so that a unique index allows one live intent for an invoice. */
    live: 1 | null;
    requestKey: string;
    /** Null until Stripe has answered. */
    processorRef: string | null;
    usedAt: string;
    /** When to ask Stripe next. Null once it has succeeded or been cancelled there. */
    checkAt: string | null;
  };
  stripeEvents: { processorRef: string; receivedAt: string };
}
