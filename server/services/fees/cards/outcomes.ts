import { formatMoney } from '#models/base/money';
import { fold } from '#models/base/search';
import { canBecome, type IntentStatus } from '#models/fees/card-intent';
import { lockAccount } from '../../../data/fees/accounts';
import { findIntent, updateIntent, type IntentRow } from '../../../data/fees/card-intents';
import { takeNumber } from '../../../data/fees/fee-numbers';
import { findPayment, insertPayment, type PaymentRow, updatePayment } from '../../../data/fees/payments';
import { fromStripeAmount } from '../../../providers/fees/stripe/amounts';
import type { Intent } from '../../../providers/fees/stripe/shapes';
import { audit } from '../../engine/audit';
import type { SystemTx } from '../../engine/context';
import { changeAccount, tellAccounts } from '../ledger';
import { auditOfReceipt } from '../receiving';
import { money, notifyBursary, notifyStudent } from '../records';

const NOT_COMPLETED = 'The payment was not completed, and nothing was charged.';

type Attempt = { status: 'pending'; failure: null } | { status: 'failed'; failure: string };
const PENDING: Attempt = { status: 'pending', failure: null };

/** An intent has one payment, however often its card is tried. */
async function recordAttempt(tx: SystemTx, row: IntentRow, attempt: Attempt): Promise<PaymentRow> {
  const { studentId, amount, processorRef, invoiceIds } = row;
  const payment = await findPayment(tx.db, 'processorRef', processorRef ?? '');
  if (payment?.status === attempt.status && payment.failure === attempt.failure) return payment;
  tellAccounts(tx, [studentId]);
  const charge = { studentId, invoiceId: invoiceIds[0], amount, processorRef, createdAt: tx.now };
  if (!payment) return insertPayment(tx.db, { ...charge, method: 'card', ...attempt });
  await updatePayment(tx.db, payment.id, attempt);
  return payment;
}

/** Locks the intent's account, and moves the intent on. Gives it as it was, or nothing if it cannot take that status. */
async function advance(
  tx: SystemTx,
  { id, studentId }: IntentRow,
  status: IntentStatus,
): Promise<IntentRow | undefined> {
  await lockAccount(tx.db, studentId);
  const row = await findIntent(tx.db, 'id', id);
  if (!row || !canBecome(row.status, status)) return undefined;
  await updateIntent(
    tx.db,
    id,
    status === 'succeeded' || status === 'cancelled' ? { status, checkAt: null } : { status },
  );
  return row;
}

export async function awaitCard(tx: SystemTx, known: IntentRow, status: 'sent' | 'processing'): Promise<void> {
  const row = await advance(tx, known, status);
  if (row) await recordAttempt(tx, row, PENDING);
}

/** A card that was said to be on its way has not paid. Unless the payer is `watching`, they have to be told. */
async function fail(tx: SystemTx, row: IntentRow, failure: string | undefined, watching: boolean): Promise<void> {
  const wasAwaited = (await findPayment(tx.db, 'processorRef', row.processorRef ?? ''))?.status === 'pending';
  if (!wasAwaited && !failure) return;
  await recordAttempt(tx, row, { status: 'failed', failure: failure ?? NOT_COMPLETED });
  if (!wasAwaited || watching) return;
  const words = { title: 'Your card payment did not go through', body: failure ?? NOT_COMPLETED };
  await notifyStudent(tx, row.studentId, words, row.invoiceIds[0]);
}

/** Ends an intent that brought no money. */
export async function closeIntent(tx: SystemTx, known: IntentRow, failure?: string): Promise<void> {
  const row = await advance(tx, known, 'cancelled');
  if (row) await fail(tx, row, failure, false);
}

async function receiveCard(tx: SystemTx, row: IntentRow, intent: Intent): Promise<void> {
  const { studentId, invoiceIds } = row;
  const { id } = await recordAttempt(tx, row, PENDING);
  const amount = fromStripeAmount(intent.amountReceived, intent.currency);
  const receiptNumber = await takeNumber(tx.db, 'receipt');
  const mode = intent.live ? 'live' : 'test';
  const dates = { receivedAt: tx.now, receivedOn: tx.today, recordedOn: tx.today };
  await updatePayment(tx.db, id, {
    status: 'succeeded',
    amount,
    receiptNumber,
    mode,
    ...dates,
    search: fold(receiptNumber, intent.ref),
  });
  const { held } = await changeAccount(tx, studentId, { paymentIds: [id] }, (account) => {
    account.receive(id, invoiceIds, '');
    return account.fund(id);
  });
  const payment = { id, studentId, method: 'card', mode, amount, receiptNumber } as const;
  await audit(tx, auditOfReceipt(tx, payment));

  if (amount !== row.amount) {
    const body = `Stripe took ${money(tx, amount)} where ${money(tx, row.amount)} was asked. It is recorded as ${receiptNumber}.`;
    await notifyBursary(tx, studentId, { title: 'A card payment was for another amount', body });
  }
  if (held > 0) {
    const body = `${money(tx, held)} of ${receiptNumber} came by card for an invoice that needed no paying.`;
    await notifyBursary(tx, studentId, { title: 'A payment is to be refunded', body });
    await notifyStudent(tx, studentId, { title: 'You are owed a refund', body });
  } else {
    const body = `${money(tx, amount)} was received. Your receipt is ${receiptNumber}.`;
    await notifyStudent(tx, studentId, { title: intent.live ? 'Payment received' : 'Test payment received', body });
  }
}

/** The books are kept in one currency, and no rate can be guessed. So it is recorded as what it is, and counts for nothing. */
async function refuseCurrency(tx: SystemTx, row: IntentRow, intent: Intent): Promise<void> {
  const taken = formatMoney(fromStripeAmount(intent.amountReceived, intent.currency), intent.currency);
  await closeIntent(
    tx,
    row,
    `Stripe took ${taken}, which is not in ${tx.institution.currency}. The fees office has been told.`,
  );
  await notifyBursary(tx, row.studentId, {
    title: 'A card payment came in another currency',
    body: `Stripe took ${taken} with ${intent.ref}. Refund it there, or record what it is worth as a transfer.`,
    onceKey: `mismatch:${intent.ref}`,
  });
}

/** Brings the books into line with Stripe's word on an intent. That word may be old or repeated: success always stands. */
export async function applyIntent(tx: SystemTx, intent: Intent, watching = false): Promise<void> {
  const known = await findIntent(tx.db, 'processorRef', intent.ref);
  if (!known) return;
  if (intent.status === 'cancelled') return closeIntent(tx, known);
  if (intent.status === 'processing') return awaitCard(tx, known, 'processing');
  if (intent.status === 'succeeded' && intent.currency !== tx.institution.currency)
    return refuseCurrency(tx, known, intent);

  const row = await advance(tx, known, intent.status === 'succeeded' ? 'succeeded' : 'open');
  if (!row) return;
  await (intent.status === 'succeeded' ? receiveCard(tx, row, intent) : fail(tx, row, intent.failure, watching));
}
