import { sumOf } from '../base/sum';
import { Allocation, type Debt, freeOf, type Fund, type Settlement } from './allocation';
import type { NewEntry } from './entry';
import { addHeads, BUILT_IN_HEADS, type Heads, shareOf } from './heads';
import type { Method } from './payment';
import { dueOf, earliestFirst } from './settlement';

/** A credit note that stands. One that 1.0.0's refund of a bounced payment made is on no invoice. */
export interface StandingNote {
  id: string;
  number: string;
  invoiceId: string | null;
  amount: number;
  heads: Heads;
}

export interface RefundMade {
  id: string;
  paymentId: string;
  amount: number;
  method: Method;
}

/** Everything that can happen to one student's money. Each step writes its entries, and then settles what it can. */
export class Account extends Allocation {
  readonly entries: NewEntry[] = [];
  /** Money that was refunded and then taken back too. It is owed, on an invoice that is no new charge. */
  shortfall = 0;
  /** Invoices whose late fee may no longer be deserved. */
  private readonly cleared = new Set<string>();

  /** Card money for an invoice that needs none was paid twice, and is held to be refunded. */
  receive(paymentId: string, chosenIds: readonly string[], description: string): void {
    const fund = this.fund(paymentId);
    const chosen = this.unpaid.filter(({ id }) => chosenIds.includes(id));
    if (fund.method === 'card' && chosen.length < chosenIds.length)
      fund.held = Math.max(0, fund.amount - sumOf(chosen, (debt) => this.outstandingOf(debt)));
    fund.unspent = fund.amount;
    if (chosen.length === 0) this.replaceLateMoney(fund);
    this.conclude(this.enter('payment', fund, -fund.amount, description), chosenIds, fund);
  }

  credit(invoiceId: string, amount: number, reason: string, headId?: string | null): void {
    const debt = this.debt(invoiceId);
    this.note(debt, amount, reason, { heads: headId ? { [headId]: amount } : undefined });
    this.conclude();
  }

  cancelNote(note: StandingNote, reason: string): void {
    this.undoNote(note, reason);
    this.conclude(undefined, note.invoiceId ? [note.invoiceId] : []);
  }

  /** Voids those that may be voided, and credits the others in full, so that money paid for them counts again. */
  cancel(invoiceIds: readonly string[], today: string, reason: string): void {
    for (const debt of invoiceIds.map((id) => this.debt(id))) {
      const { id: invoiceId, number, heads, state, dueDate } = debt;
      if (state === 'issued' && dueDate >= today) {
        this.entries.push({ kind: 'void', amount: -dueOf(debt), heads, number, invoiceId, description: reason });
        debt.state = 'void';
        this.cleared.add(invoiceId);
      } else if (state !== 'void' && dueOf(debt) > 0) this.note(debt, dueOf(debt), reason);
    }
    this.conclude();
  }

  /** Pays out credit, whichever payment it is of, and beyond that makes a note. Gives what came of held credit. */
  refund({ id: refundId, paymentId, amount, method }: RefundMade, reason: string): number {
    const fund = this.fund(paymentId);
    const heldBefore = sumOf(this.funds, ({ held }) => held);
    const lacking = (): number => Math.max(0, amount - fund.unspent);
    for (const other of this.funds.filter((each) => each !== fund).sort((a, b) => b.held - a.held)) {
      for (const settlement of this.settlementsOf('paymentId', paymentId)) {
        const part = Math.min(lacking(), other.unspent, settlement.amount);
        this.exchange(settlement, other, part);
        other.held = Math.max(0, other.held - part);
      }
    }
    for (const { invoiceId, amount: paid } of this.settlementsOf('paymentId', paymentId)) {
      if (lacking() > 0) this.note(this.debt(invoiceId), Math.min(lacking(), paid), reason, { fund, refundId });
    }
    // Stripe's dashboard may refund what a dispute has already taken back.
    const short = lacking();
    this.spend(fund, amount - short);
    this.fallShort(short);
    fund.refunded += amount;
    const fromHeld = heldBefore - sumOf(this.funds, ({ held }) => held);
    this.conclude(this.enter('refund', fund, amount, reason, { method, refundId }));
    return fromHeld;
  }

  /** The money never left. `held` of it is still to be refunded, and `notes` are those that fall with it. */
  undoRefund(refund: RefundMade, reason: string, held: number, notes: readonly StandingNote[]): void {
    const { id: refundId, paymentId, amount, method } = refund;
    const fund = this.fund(paymentId);
    const entry = this.enter('refund-undone', fund, -amount, reason, { method, refundId });
    const returned = amount - sumOf(notes, (note) => (note.invoiceId ? 0 : note.amount));
    fund.refunded -= amount;
    fund.unspent += returned;
    if (fund.reversed === 0) fund.held += Math.min(held, returned);
    for (const note of notes) this.undoNote(note, reason);
    this.conclude(
      entry,
      notes.flatMap(({ invoiceId }) => invoiceId ?? []),
    );
  }

  /** Takes money back, reopening what it had settled. What was already refunded of it joins `shortfall`. */
  reverse(paymentId: string, amount: number, reason: string): void {
    const fund = this.fund(paymentId);
    const reopened: string[] = [];
    for (const { invoiceId } of this.settlementsOf('paymentId', paymentId)) {
      if (fund.unspent >= amount) break;
      this.reopen(this.debt(invoiceId));
      reopened.push(invoiceId);
    }
    this.fallShort(Math.max(0, amount - fund.unspent));
    this.spend(fund, Math.min(amount, fund.unspent));
    fund.reversed += amount;
    this.conclude(this.enter('reversal', fund, amount, reason), reopened);
  }

  /** A dispute that was lost has been won after all. */
  undoReversal(paymentId: string, amount: number, reason: string, chosenIds: readonly string[]): void {
    const fund = this.fund(paymentId);
    fund.reversed -= amount;
    fund.unspent += amount;
    this.conclude(this.enter('reversal-undone', fund, -amount, reason), chosenIds);
  }

  /** What was held to be refunded becomes ordinary credit. */
  release(paymentId: string): void {
    this.fund(paymentId).held = 0;
    this.conclude();
  }

  /** Settles what the credit can: after a new invoice, a later due date, or the student's own choice. */
  useCredit(chosenIds: readonly string[] = []): void {
    this.conclude(undefined, chosenIds);
  }

  private fallShort(amount: number): void {
    this.shortfall += amount;
    this.moved = addHeads(this.moved, { [BUILT_IN_HEADS.repayments]: -amount });
  }

  private enter(
    kind: NewEntry['kind'],
    fund: Fund,
    amount: number,
    description: string,
    more: Partial<NewEntry> = {},
  ): NewEntry {
    const { id: paymentId, receiptNumber: number, method } = fund;
    const entry = { kind, amount, heads: {}, description, number, method, paymentId, ...more };
    this.entries.push(entry);
    return entry;
  }

  private note(
    debt: Debt,
    amount: number,
    description: string,
    { heads = shareOf(debt.heads, amount), fund, refundId }: { heads?: Heads; fund?: Fund; refundId?: string } = {},
  ): void {
    this.lower(debt, amount, heads, fund);
    this.entries.push({ kind: 'credit-note', amount: -amount, heads, description, invoiceId: debt.id, refundId });
    if (dueOf(debt) === 0) this.cleared.add(debt.id);
  }

  private undoNote({ id: undoesId, number, invoiceId, amount, heads }: StandingNote, description: string): void {
    if (invoiceId) {
      const debt = this.debt(invoiceId);
      if (debt.state === 'void') return;
      this.reopen(debt);
      debt.credited -= amount;
      debt.heads = addHeads(debt.heads, heads);
    } else this.moved = addHeads(this.moved, heads);
    this.entries.push({ kind: 'credit-note-undone', amount, heads, number, description, invoiceId, undoesId });
  }

  /** The late fees that stand, each with what paid its invoice too late. */
  private lateFees(): { fee: Debt; invoice: Debt; late: Settlement[] }[] {
    return this.debts.flatMap((fee) => {
      const { lateForId, graceEnd } = fee;
      if (!lateForId || !graceEnd || fee.state === 'void' || dueOf(fee) === 0) return [];
      const paid = this.settlementsOf('invoiceId', lateForId);
      const late = paid.filter(({ paymentId }) => this.fund(paymentId).receivedOn > graceEnd);
      return [{ fee, invoice: this.debt(lateForId), late }];
    });
  }

  /** Money that turns out to have come in time takes the place of what paid the invoice after it. */
  private replaceLateMoney(fund: Fund): void {
    const [next] = this.unpaid;
    for (const { fee, invoice, late } of this.lateFees()) {
      const wasItsTurn = fund.receivedOn <= (fee.graceEnd ?? '') && (!next || earliestFirst(invoice, next) < 0);
      if (!wasItsTurn || late.length === 0 || sumOf(late, ({ amount }) => amount) > freeOf(fund)) continue;
      for (const settlement of late) this.exchange(settlement, fund, settlement.amount);
      this.cleared.add(invoice.id);
    }
  }

  private conclude(money?: NewEntry, chosenIds: readonly string[] = [], chooser?: Fund): void {
    for (;;) {
      for (const { id } of this.settle(chosenIds, chooser)) this.cleared.add(id);
      const undeserved = this.lateFees().find(
        ({ invoice, late }) => this.cleared.has(invoice.id) && invoice.state !== 'issued' && late.length === 0,
      );
      if (!undeserved) break;
      this.note(undeserved.fee, dueOf(undeserved.fee), `Nothing was paid late for ${undeserved.invoice.number}`);
    }
    const heads = this.takeMoved();
    if (money) money.heads = heads;
    else if (Object.keys(heads).length > 0)
      this.entries.push({ kind: 'settlement', amount: 0, heads, description: '' });
  }
}
