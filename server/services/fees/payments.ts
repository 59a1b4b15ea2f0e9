import { STUDENT } from '#models/access/roles';
import { found, invalid, throwIf } from '#models/base/refusal';
import type { Receipt } from '#models/fees/payment';
import { type paymentsApi, waysToPayApi } from '#models/fees/payments.api';
import { barToReleasing, barToReversingPayment } from '#models/fees/taking-back';
import { lockAccount } from '../../data/fees/accounts';
import { balanceOf } from '../../data/fees/balances';
import { reopenLineOf } from '../../data/fees/bank-lines';
import { dayTotals } from '../../data/fees/day-totals';
import { paymentInstructions, setPaymentInstructions } from '../../data/fees/fee-settings';
import { findListedPayment, listPayments, settledByPayment } from '../../data/fees/payments';
import { lockName } from '../../data/query/locks';
import { audit } from '../engine/audit';
import type { Context, Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { mergeEdit } from '../engine/merge-edit';
import { reporting } from '../engine/reporting';
import { tell } from '../engine/transaction';
import { chosenInvoices } from './accounts';
import { cardSetup } from './cards/stripe';
import { receiptPdf } from './documents';
import { changeAccount } from './ledger';
import { type Money, receiveMoney, takeBack } from './receiving';
import { isDeskOnly, lockInvoice, lockPayment, money, notifyStudent, payerInReach } from './records';

export async function receiptOf(context: Context, id: string): Promise<Receipt> {
  const payment = found(await findListedPayment(context, id), 'payment');
  const { balance } = await balanceOf(context.db, payment.studentId, context.today);
  return { ...payment, balance, settles: await settledByPayment(context.db, id) };
}

async function takeAtDesk(tx: Tx, sum: Money): Promise<Receipt> {
  const [taken] = await receiveMoney(tx, [sum]);
  const receipt = await receiptOf(tx, found(taken, 'payment').id);
  const body = `${money(tx, sum.amount)} was received. Your receipt is ${receipt.receiptNumber}.`;
  await notifyStudent(tx, sum.studentId, { title: 'Payment received', body });
  return receipt;
}

export const paymentsHandlers: Handlers<typeof paymentsApi> = {
  async list(context, filters) {
    const cashierId = isDeskOnly(context) && !filters.studentId ? context.user.id : undefined;
    return listPayments(await reporting(context), { ...filters, cashierId });
  },

  dayTotals: async (context, { day }) => ({
    items: await dayTotals(context.db, day, isDeskOnly(context) ? context.user.id : undefined),
  }),

  async take(tx, { id: studentId, amount, method, reference, receivedOn, invoiceIds = [] }) {
    await payerInReach(tx, studentId);
    if (receivedOn && receivedOn > tx.today) throw invalid({ receivedOn: 'Choose today or an earlier date.' });
    await lockAccount(tx.db, studentId);
    await chosenInvoices(tx, studentId, invoiceIds);
    const dated = { reference: reference || null, receivedOn: receivedOn ?? tx.today };
    return takeAtDesk(tx, { studentId, amount, method, invoiceIds, ...dated });
  },

  async record(tx, { id, method, reference }) {
    const { studentId, outstanding: amount } = await lockInvoice(tx, id, 'pay');
    return takeAtDesk(tx, {
      studentId,
      amount,
      method,
      invoiceIds: [id],
      reference: reference || null,
      receivedOn: tx.today,
    });
  },

  async reverse(tx, { id, reason, kind }) {
    const payment = await lockPayment(tx, id);
    throwIf(barToReversingPayment(payment, kind));
    await takeBack(tx, payment, { amount: payment.amount, reversal: kind, reason });
    if (kind === 'mistaken') await reopenLineOf(tx.db, id);
    return {};
  },

  async release(tx, { id }) {
    const payment = await lockPayment(tx, id);
    throwIf(barToReleasing(payment));
    const { studentId, receiptNumber, held } = payment;
    await changeAccount(tx, studentId, { paymentIds: [id] }, (account) => account.release(id));
    const summary = `Kept ${money(tx, held)} of ${receiptNumber} as credit`;
    await audit(tx, { action: 'payment.release', recordId: id, personId: studentId, summary });
    const body = `${money(tx, held)} of ${receiptNumber} will not be refunded. It counts towards your fees.`;
    await notifyStudent(tx, studentId, { title: 'You have credit on your account', body });
    return {};
  },

  receipt: async (context, { id }) => receiptPdf(context, await receiptOf(context, id)),
};

export const waysToPayHandlers: Handlers<typeof waysToPayApi> = {
  read: async (context) => ({ instructions: await paymentInstructions(context.db), card: cardSetup(context) }),

  async update(tx, edit) {
    await lockName(tx.db, 'payment instructions');
    const from = await paymentInstructions(tx.db);
    const { instructions } = mergeEdit(tx, waysToPayApi.update, edit, { instructions: from });
    const details = { from, to: instructions };
    await setPaymentInstructions(tx.db, instructions);
    await audit(tx, { action: 'fees.instructions', summary: 'Changed the payment instructions', details });
    tell(tx, { roles: STUDENT });
    return { instructions };
  },
};
