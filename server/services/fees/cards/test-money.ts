import { idsOf } from '#models/base/ids';
import { sumOf } from '#models/base/sum';
import type { TestMoney, testMoneyApi } from '#models/fees/cards.api';
import { lockAllAccounts } from '../../../data/fees/accounts';
import {
  countInvoicesSettledBy,
  type PaymentRow,
  paymentsOfUnknownMode,
  standingTestPayments,
  updatePayment,
} from '../../../data/fees/payments';
import { refundsOf } from '../../../data/fees/refunds';
import { DAY } from '../../../config/lifetimes';
import { audit } from '../../engine/audit';
import type { SystemContext } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import type { Job } from '../../engine/jobs';
import { notify } from '../../engine/notify';
import { transact } from '../../engine/transaction';
import { takeBack } from '../receiving';
import { money } from '../records';
import { undoRefund } from '../refund-entries';
import { isLive, stripeOf } from './stripe';

const REASON = 'It was made with a test card, so no money moved.';
const MOST_AT_ONCE = 500;

async function summed({ db, runtime }: SystemContext, payments: PaymentRow[]): Promise<TestMoney> {
  return {
    live: isLive(runtime.settings),
    payments: payments.length,
    students: new Set(payments.map(({ studentId }) => studentId)).size,
    amount: sumOf(payments, ({ amount, reversed }) => amount - reversed),
    invoices: await countInvoicesSettledBy(db, idsOf(payments)),
  };
}

export const testMoneyHandlers: Handlers<typeof testMoneyApi> = {
  read: async (context) => summed(context, await standingTestPayments(context.db)),

  async reverse(tx) {
    await lockAllAccounts(tx.db);
    const payments = await standingTestPayments(tx.db);
    const done = await summed(tx, payments);
    for (const payment of payments) {
      // A refund to a test card was no money either. One by hand was, and so is owed back.
      for (const refund of await refundsOf(tx.db, payment.id)) {
        if (refund.method === 'card' && refund.status !== 'failed')
          await undoRefund(tx, payment.studentId, refund, 'mistaken', REASON);
      }
      const amount = payment.amount - payment.reversed;
      if (amount > 0) await takeBack(tx, payment, { amount, reversal: 'test', reason: REASON });
      else await updatePayment(tx.db, payment.id, { reversal: 'test' });
    }
    const summary = `Reversed ${money(tx, done.amount)} of payments by test card`;
    if (payments.length > 0) await audit(tx, { action: 'payment.go-live', summary, details: done });
    return done;
  },
};

/** Asks Stripe which of the card payments that 1.0.0 stored were tests. */
export const learnCardModes: Job = {
  kind: 'fees.learn-card-modes',
  everySeconds: 300,
  async run({ db, runtime, stopping }) {
    if (!runtime.settings.stripe) return;
    for (const { id, processorRef } of await paymentsOfUnknownMode(db, MOST_AT_ONCE)) {
      if (!stopping.aborted) await updatePayment(db, id, { mode: await stripeOf(runtime).modeOf(processorRef ?? '') });
    }
  },
};

/** Once the keys are live, until it has been done. */
export const askToReverseTestMoney: Job = {
  kind: 'fees.ask-about-test-money',
  everySeconds: DAY,
  async run(context) {
    if (!isLive(context.runtime.settings) || (await standingTestPayments(context.db)).length === 0) return;
    const words = {
      title: 'Test payments still count as money',
      body: 'The card keys are live now. Reverse the payments that were made with test cards.',
    };
    await transact(context, (tx) =>
      notify(tx, { ...words, to: { duty: 'fees' }, topic: 'fees', link: '/fees', onceKey: `test-money:${tx.today}` }),
    );
  },
};
