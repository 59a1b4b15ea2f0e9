import { expect } from 'vitest';
import { sumOf } from '#models/base/sum';
import { accountsApi } from '#models/fees/accounts.api';
import { booksApi } from '#models/fees/books/books.api';
import { collectionApi, creditNotesApi, invoicesApi } from '#models/fees/invoices.api';
import { paymentsApi, refundsApi } from '#models/fees/payments.api';
import type { Part } from '../college.testing';

/** The model keeps only the sums of the account equation. Which money pays which invoice is the server's business. */
export const part: Part = async (college) => {
  const { admin } = college.campus;
  const accounts = (await college.campus.people('student', 2)).map((student) => ({
    student,
    balance: 0,
    invoiceIds: [] as string[],
    payments: [] as { id: string; amount: number }[],
    refunds: [] as { id: string; amount: number; noted: number }[],
  }));
  let cash = 0;
  const read = ({ student }) => admin.call(accountsApi.read, { id: student.id, limit: 500 });
  const reason = 'Simulated';

  return {
    commands: {
      async bill() {
        const account = college.pick(accounts);
        const [amount, dueDate] = [100 * college.between(0, 9), college.day(college.between(-3, 20))];
        const { id } = await admin.call(invoicesApi.create, {
          studentId: account.student.id,
          items: [{ label: 'Fees', amount }],
          dueDate,
        });
        if (await college.attempt(admin, invoicesApi.issue, { id })) account.balance += amount;
        account.invoiceIds.push(id);
      },
      async pay() {
        const account = college.pick(accounts);
        const invoiceIds = college.chance(0.3) ? account.invoiceIds.slice(-1) : [];
        const sum = {
          amount: 50 * college.between(1, 16),
          method: college.pick(['cash', 'cheque'] as const),
          invoiceIds,
        };
        const payment = await college.attempt(admin, paymentsApi.take, { id: account.student.id, ...sum });
        if (!payment) return;
        account.payments.push(payment);
        account.balance -= sum.amount;
        cash += sum.amount;
      },
      async lowerOrVoid() {
        const account = college.pick(accounts);
        const [id, amount] = [college.pick(account.invoiceIds.slice(-4)), 50 * college.between(1, 6)];
        if (!id) return;
        if (college.chance(0.7)) {
          if (await college.attempt(admin, creditNotesApi.create, { id, amount, reason })) account.balance -= amount;
          return;
        }
        const voided = await college.attempt(admin, invoicesApi.void, { id });
        if (voided) account.balance -= voided.total - voided.credited;
      },
      async refund() {
        const account = college.pick(accounts);
        const [payment, amount] = [college.pick(account.payments.slice(-3)), 50 * college.between(1, 6)];
        if (!payment) return;
        const { credit } = await read(account);
        const refund = await college.attempt(admin, refundsApi.create, {
          id: payment.id,
          amount,
          method: 'cash',
          reason,
        });
        if (!refund) return;
        const noted = Math.max(0, amount - credit);
        account.refunds.push({ ...refund, noted });
        account.balance += amount - noted;
        cash -= amount;
      },
      async takeBack() {
        const account = college.pick(accounts);
        const [payment, kind] = [
          college.pick(account.payments.slice(-3)),
          college.pick(['mistaken', 'bounced'] as const),
        ];
        if (!payment || !(await college.attempt(admin, paymentsApi.reverse, { id: payment.id, reason, kind }))) return;
        account.balance += payment.amount;
        cash -= payment.amount;
      },
      async undoRefund() {
        const account = college.pick(accounts);
        const refund = account.refunds.at(-1);
        // The notes of an invoice that has since been voided are out of the equation already.
        const voided = (await admin.call(invoicesApi.list, { studentId: account.student.id, status: 'void' })).items;
        if (!refund || (refund.noted > 0 && voided.some(({ credited }) => credited > 0))) return;
        if (!(await college.attempt(admin, refundsApi.reverse, { id: refund.id, reason }))) return;
        account.balance -= refund.amount - refund.noted;
        cash += refund.amount;
      },
    },
    invariants: {
      async 'the account equation holds, and no credit lies beside an invoice that it could pay'() {
        for (const account of college.sample(accounts)) {
          const { owed, credit, toPay, unpaid, entries } = await read(account);
          expect([owed - credit, sumOf(entries, ({ amount }) => amount)]).toEqual([account.balance, account.balance]);
          expect(Math.min(owed, credit)).toBeGreaterThanOrEqual(0);
          expect(toPay).toBe(Math.max(0, owed - credit));
          for (const { outstanding } of unpaid) expect(outstanding).toBeGreaterThan(0);
        }
      },
      async 'the day book, the report and the journal agree with the money'() {
        if (!college.thorough) return;
        const period = { from: '2000-01-01', to: college.day(1) };
        const { totals } = await admin.call(collectionApi.report, {});
        const [book, journal] = [
          await admin.call(booksApi.dayBook, period),
          await admin.call(booksApi.journal, period),
        ];
        expect([book.net, totals.collected - totals.refunded - totals.reversed]).toEqual([cash, cash]);
        expect(journal.debit).toBe(journal.credit);
        const credits = [];
        for (const account of accounts) credits.push((await read(account)).credit);
        expect(book.byHead.find(({ name }) => name === 'On account')?.amount ?? 0).toBe(sumOf(credits, (each) => each));
      },
    },
  };
};
