import { formatMoney } from '#models/base/money';
import { methodLabel, refundableOf, type Method, type Payment } from '#models/fees/payment';
import type { refundsApi } from '#models/fees/payments.api';
import { barToRefunding, barToReversingRefund } from '#models/fees/taking-back';
import { found, invalid, Refusal, throwIf } from '#models/base/refusal';
import { MINUTE } from '../../config/lifetimes';
import { findPayment } from '../../data/fees/payments';
import { findRefund, listRefunds, refundsOf, type RefundRow } from '../../data/fees/refunds';
import { toStripeAmount } from '../../providers/fees/stripe/amounts';
import { randomToken } from '../../providers/accounts/tokens';
import { audit } from '../engine/audit';
import type { Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { enqueue } from '../engine/jobs';
import { commit } from '../engine/transaction';
import { copyRefundsAndDisputes, sendRefund } from './cards/refunds-and-disputes';
import { copyRefundsAndDisputesJob } from './cards/events';
import { lockPayment, money, notifyStudent } from './records';
import { enterRefund, undoRefund } from './refund-entries';

interface Request {
  id: string;
  amount: number;
  method: Method;
  reason: string;
}

function checkRefund(payment: Payment, { amount, method }: Request, currency: string): void {
  throwIf(barToRefunding(payment));
  const most = refundableOf(payment);
  if (amount > most) throw invalid({ amount: `Refund at most ${formatMoney(most, currency)}.` });
  if (method !== 'card') return;
  if (payment.method !== 'card') throw invalid({ method: 'Only a card payment can be refunded to a card.' });
  if (!toStripeAmount(amount, currency)) throw invalid({ amount: `A card takes only whole ${currency}.` });
}

async function recordRefund(tx: Tx, request: Request): Promise<RefundRow> {
  const { id: paymentId, amount, method, reason } = request;
  const payment = await lockPayment(tx, paymentId);
  checkRefund(payment, request, tx.institution.currency);
  const intentRef = method === 'card' ? payment.processorRef : null;
  const progress = intentRef
    ? ({ status: 'pending', requestKey: randomToken() } as const)
    : ({ status: 'succeeded' } as const);
  const refund = await enterRefund(tx, payment.studentId, {
    paymentId,
    amount,
    method,
    reason,
    recordedBy: tx.user.id,
    ...progress,
  });
  if (intentRef) await enqueue(tx, copyRefundsAndDisputesJob, [intentRef], { delaySeconds: MINUTE });

  const what = `${money(tx, amount)} (${methodLabel({ method, mode: payment.mode })})`;
  const summary = `Refunded ${what} of ${payment.receiptNumber ?? 'credit'}`;
  await audit(tx, {
    action: 'refund.create',
    recordId: paymentId,
    personId: payment.studentId,
    summary,
    details: { reason },
  });
  await notifyStudent(tx, payment.studentId, { title: 'A refund was made', body: `${what}: ${reason}` });
  return refund;
}

export const refundsHandlers: Handlers<typeof refundsApi> = {
  list: listRefunds,

  create: {
    async staged(context, request) {
      const { processorRef } = found(await findPayment(context.db, 'id', request.id), 'payment');
      const intentRef = request.method === 'card' ? processorRef : null;
      // Refunds made in Stripe's dashboard count towards the cap. If Stripe is away, this fails with nothing stored.
      if (intentRef) await copyRefundsAndDisputes(context, intentRef);
      const refund = await commit(context, (tx) => recordRefund(tx, request));
      if (!intentRef) return refund;

      // From here it is on the books. A failure would invite a second refund, so the job finishes it instead.
      await sendRefund(context, intentRef, refund).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
      });
      return (await refundsOf(context.db, request.id)).find(({ id }) => id === refund.id) ?? refund;
    },
  },

  async reverse(tx, { id, reason }) {
    const read = async (): Promise<RefundRow> => found(await findRefund(tx.db, id), 'refund');
    const { id: paymentId, studentId, receiptNumber } = await lockPayment(tx, (await read()).paymentId);
    const refund = await read();
    throwIf(barToReversingRefund(refund));
    await undoRefund(tx, studentId, refund, 'mistaken', reason);
    const summary = `Reversed a refund of ${money(tx, refund.amount)} of ${receiptNumber ?? 'credit'}`;
    await audit(tx, {
      action: 'refund.reverse',
      recordId: paymentId,
      personId: studentId,
      summary,
      details: { reason },
    });
    const body = `A refund of ${money(tx, refund.amount)} was recorded by mistake: ${reason}`;
    await notifyStudent(tx, studentId, { title: 'A refund was reversed', body });
    return {};
  },
};
