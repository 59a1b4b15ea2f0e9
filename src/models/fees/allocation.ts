import { sumOf } from '../base/sum';
import { addHeads, type Heads } from './heads';
import type { InvoiceState } from './invoice';
import type { PaymentMethod } from './payment';
import { dueOf, earliestFirst, type Owing, settledBy } from './settlement';

/** An issued invoice, as far as money changes it. */
export interface Debt extends Owing {
  number: string | null;
  title: string;
  state: InvoiceState;
  /** What is due, by head. */
  heads: Heads;
  /** Of a late fee: its invoice, and the last day on which money for that was in time. */
  lateForId: string | null;
  graceEnd: string | null;
}

/** A payment that was received, and what has become of it. */
export interface Fund {
  id: string;
  receiptNumber: string | null;
  method: PaymentMethod;
  receivedOn: string;
  amount: number;
  refunded: number;
  reversed: number;
  /** What pays no invoice. A student's credit is the sum of these. */
  unspent: number;
  /** Of `unspent`, what waits to be refunded, and settles nothing meanwhile. */
  held: number;
}

export interface Settlement {
  invoiceId: string;
  paymentId: string;
  amount: number;
}

export const freeOf = ({ unspent, held }: Fund): number => unspent - held;

/**
 * Which of one student's payments pays which invoice. A paid invoice's settlements add up to what is due on it, and an
 * unpaid one has none. It needs every unpaid invoice and unspent payment, and of the others only those to be changed.
 */
export class Allocation {
  /** The oldest money first. */
  readonly funds: Fund[];
  protected moved: Heads = {};

  constructor(
    readonly debts: Debt[],
    funds: Fund[],
    readonly settlements: Settlement[],
  ) {
    this.funds = funds.toSorted((a, b) => a.receivedOn.localeCompare(b.receivedOn) || Number(a.id) - Number(b.id));
  }

  debt(id: string): Debt {
    return required(this.debts.find((debt) => debt.id === id));
  }

  fund(id: string): Fund {
    return required(this.funds.find((fund) => fund.id === id));
  }

  /** The earliest due first. */
  get unpaid(): Debt[] {
    return this.debts.filter(({ state }) => state === 'issued').sort(earliestFirst);
  }

  get freeCredit(): number {
    return sumOf(this.funds, freeOf);
  }

  /** Credit waits at the first unpaid invoice, which it cannot cover. So these add up to what is left to pay. */
  outstandingOf(debt: Debt): number {
    if (debt.state !== 'issued') return 0;
    return dueOf(debt) - (debt === this.unpaid[0] ? this.freeCredit : 0);
  }

  /** The latest first, which is the order in which they are undone. */
  settlementsOf(by: 'invoiceId' | 'paymentId', id: string): Settlement[] {
    return this.settlements
      .filter((settlement) => settlement[by] === id && settlement.amount > 0)
      .sort((a, b) => earliestFirst(this.debt(b.invoiceId), this.debt(a.invoiceId)) || +b.paymentId - +a.paymentId);
  }

  /** Gives the invoices that it paid. A later invoice is paid by the payment that chose it, before any older credit. */
  settle(chosenIds: readonly string[], chooser?: Fund): Debt[] {
    const [first] = this.unpaid;
    const settled = settledBy(this.freeCredit, this.unpaid, chosenIds);
    for (const debt of settled) {
      let left = dueOf(debt);
      const funds = chooser && debt !== first && chosenIds.includes(debt.id) ? [chooser, ...this.funds] : this.funds;
      for (const fund of funds) left -= this.shift(debt, fund, Math.min(left, freeOf(fund)));
      debt.state = 'paid';
      this.moved = addHeads(this.moved, debt.heads);
    }
    return settled;
  }

  /** All that paid it becomes credit again. */
  reopen(debt: Debt): void {
    if (debt.state !== 'paid') return;
    for (const { paymentId, amount } of this.settlementsOf('invoiceId', debt.id))
      this.shift(debt, this.fund(paymentId), -amount);
    debt.state = 'issued';
    this.moved = addHeads(this.moved, debt.heads, -1);
  }

  /** On a paid invoice this frees money: that of `fund` if one is given, and otherwise the latest. */
  lower(debt: Debt, amount: number, heads: Heads, fund?: Fund): void {
    debt.credited += amount;
    debt.heads = addHeads(debt.heads, heads, -1);
    if (debt.state !== 'paid') return;
    let left = amount;
    for (const { paymentId, amount: paid } of this.settlementsOf('invoiceId', debt.id)) {
      if (!fund || fund.id === paymentId) left += this.shift(debt, this.fund(paymentId), -Math.min(left, paid));
    }
    this.moved = addHeads(this.moved, heads, -1);
  }

  /** One payment's credit takes another's place on an invoice. */
  exchange({ invoiceId, paymentId }: Settlement, taker: Fund, amount: number): void {
    this.shift(this.debt(invoiceId), this.fund(paymentId), -amount);
    this.shift(this.debt(invoiceId), taker, amount);
  }

  /** Money leaves a payment's credit, what was held first. */
  spend(fund: Fund, amount: number): void {
    fund.unspent -= amount;
    fund.held = Math.max(0, fund.held - amount);
  }

  /** What has been paid of each head, or taken back, since this was last asked. */
  takeMoved(): Heads {
    const { moved } = this;
    this.moved = {};
    return moved;
  }

  private shift({ id: invoiceId }: Debt, fund: Fund, amount: number): number {
    if (amount === 0) return 0;
    const known = this.settlements.find((each) => each.invoiceId === invoiceId && each.paymentId === fund.id);
    if (known) known.amount += amount;
    else this.settlements.push({ invoiceId, paymentId: fund.id, amount });
    fund.unspent -= amount;
    return amount;
  }
}

function required<Found>(found: Found | undefined): Found {
  if (!found) throw new Error('The account was opened without a record that this change needs');
  return found;
}
