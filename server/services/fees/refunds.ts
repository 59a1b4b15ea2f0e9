import { formatMoney } from '#models/money';
import { heldOf, METHOD_LABELS, type Method, type Payment } from '#models/payment';
import type { refundsApi } from '#models/payments.api';
import { conflict, found, invalid, Refusal } from '#models/refusal';
import { MINUTE } from '../../config/lifetimes';
import { findPayment } from '../../data/payments';
import { insertRefund, listRefunds, refundsOf, type RefundRow } from '../../data/refunds';
import { toStripeAmount } from '../../providers/stripe/amounts';
import { randomToken } from '../../providers/tokens';
import type { Tx } from '../context';
import type { Handlers } from '../handlers';
import { enqueue } from '../jobs';
import { commit } from '../transaction';
import { copyAftermath, sendRefund } from './card-aftermath';
import { copyAftermathJob } from './card-events';
import { auditInvoice, lockPayment, notifyAbout, recountRefunds } from './ledger';

interface Request {
  id: string;
  amount: number;
  method: Method;
  reason: string;
}

function checkRefund(payment: Payment, { amount, method }: Request, currency: string): void {
  const held = heldOf(payment);
  if (payment.dispute === 'open') throw conflict('disputed', 'This payment is disputed. Wait for the outcome.');
  if (held === 0) throw conflict('nothing_to_refund', 'Nothing is left of this payment to refund.');
  if (amount > held) throw invalid({ amount: `Refund at most ${formatMoney(held, currency)}.` });
  if (method !== 'card') return;
  if (payment.method !== 'card') throw invalid({ method: 'Only a card payment can be refunded to a card.' });
  if (!toStripeAmount(amount, currency)) throw invalid({ amount: `A card takes only whole ${currency}.` });
}

async function recordRefund(tx: Tx, request: Request): Promise<RefundRow> {
  const { id: paymentId, amount, method, reason } = request;
  const { invoice, payment } = await lockPayment(tx, paymentId);
  checkRefund(payment, request, invoice.currency);
  const intentRef = method === 'card' ? payment.processorRef : null;
  const progress = intentRef
    ? ({ status: 'pending', requestKey: randomToken() } as const)
    : ({ status: 'succeeded' } as const);
  const refund = await insertRefund(tx.db, {
    paymentId,
    amount,
    method,
    reason,
    refundedOn: tx.today,
    recordedBy: tx.user.id,
    ...progress,
  });
  await recountRefunds(tx, payment);
  if (intentRef) await enqueue(tx, copyAftermathJob, [intentRef], { delaySeconds: MINUTE });

  const what = `${formatMoney(amount, invoice.currency)} by ${METHOD_LABELS[method].toLowerCase()}`;
  await auditInvoice(tx, invoice, {
    action: 'refund.create',
    summary: `Refunded ${what} of receipt ${payment.receiptNumber}`,
    details: { reason },
  });
  await notifyAbout(tx, invoice, 'student', { title: 'A refund was made', body: `${what}, for ${invoice.title}.` });
  return refund;
}

export const refundsHandlers: Handlers<typeof refundsApi> = {
  list: listRefunds,

  create: {
    async staged(context, request) {
      const { processorRef } = found(await findPayment(context.db, 'id', request.id), 'payment');
      const intentRef = request.method === 'card' ? processorRef : null;
      // Refunds made in Stripe's dashboard count towards the cap. If Stripe is away, this fails with nothing stored.
      if (intentRef) await copyAftermath(context, intentRef);
      const refund = await commit(context, (tx) => recordRefund(tx, request));
      if (!intentRef) return refund;

      // From here it is on the books. A failure would invite a second refund, so the job finishes it instead.
      await sendRefund(context, intentRef, refund).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
      });
      return (await refundsOf(context.db, request.id)).find(({ id }) => id === refund.id) ?? refund;
    },
  },
};
