import fc from 'fast-check';
import { expect, test } from 'vitest';
import { documentNumber } from '#models/fees/invoice';
import { collectionApi, invoicesApi } from '#models/fees/invoices.api';
import { sumAmounts } from '#models/base/money';
import { cardsApi } from '#models/fees/cards.api';
import { paymentsApi, refundsApi } from '#models/fees/payments.api';
import { InvalidRequest, TEST_CARDS } from '../../providers/stand-ins/stripe/account';
import { accountOf, useCardCampus, wait } from './fees.testing';

const tools = useCardCampus();
const TOTAL = 1000;
const ACTS = [
  'open',
  'pay',
  'pay',
  'decline',
  'cash',
  'void',
  'bounce',
  'refund',
  'refund',
  'unrefund',
  'dashboardRefund',
  'loseDispute',
  'deliver',
  'deliver',
  'deliver',
  'check',
  'outage',
] as const;
/** The acts of one step run at the same time. An event is picked at random, so events are shuffled, repeated and dropped. */
const steps = fc.array(fc.array(fc.tuple(fc.constantFrom(...ACTS), fc.nat(999)), { minLength: 1, maxLength: 2 }), {
  minLength: 6,
  maxLength: 12,
});

async function playOut(script) {
  const { campus, stripe, debtor, deliver } = tools();
  const { account } = stripe;
  const { student, id, read, open } = await debtor(TOTAL);
  const firstEvent = account.events.length;
  const secrets = [await open()];
  const charged = () =>
    [...new Set(secrets)].map((secret) => account.intent(secret)).filter(({ status }) => status === 'succeeded');
  const undisputed = () =>
    charged().find((intent) => !account.disputes.some(({ payment_intent }) => payment_intent === intent.id));
  const somePayment = async (n: number) => (await read()).payments.at(-(n % 2));
  let deskMoney = 0;

  const acts = {
    async open(n) {
      const { body } = await student.send(cardsApi.intent, { id, confirming: n % 2 === 0 });
      if (body.client_secret) secrets.push(body.client_secret);
    },
    pay: () => account.confirm(secrets.at(-1)!, TEST_CARDS.succeeds.number),
    decline: () => account.confirm(secrets.at(-1)!, TEST_CARDS.declined.number),
    async cash() {
      const { status, body } = await campus.admin.send(paymentsApi.record, { id, method: 'cheque' });
      if (status === 201) deskMoney += body.amount;
    },
    void: () => campus.admin.send(invoicesApi.void, { id }),
    async bounce(n) {
      const payment = await somePayment(n);
      const { status } = await campus.admin.send(paymentsApi.reverse, {
        id: payment?.id,
        reason: 'Bounced',
        kind: 'bounced',
      });
      if (status === 200) deskMoney -= payment.amount;
    },
    async refund(n) {
      const payment = await somePayment(n);
      const request = { id: payment?.id, amount: n + 1, method: payment?.method, reason: 'Agreed' };
      const { status } = await campus.admin.send(refundsApi.create, request);
      if (status === 201 && request.method !== 'card') deskMoney -= request.amount;
    },
    async unrefund() {
      const [latest] = (await campus.admin.call(refundsApi.list, { studentId: student.id })).items;
      const { status } = await campus.admin.send(refundsApi.reverse, { id: latest?.id, reason: 'A mistake' });
      if (status === 200) deskMoney += latest.amount;
    },
    dashboardRefund: (n) => undisputed() && account.refund(undisputed()!.id, n + 1),
    loseDispute: () => undisputed() && account.closeDispute(account.dispute(undisputed()!.id), 'lost'),
    async deliver(n) {
      const events = account.events.slice(firstEvent);
      if (events.length > 0) expect(await deliver(events[n % events.length])).toBe(200);
    },
    check: () => wait(campus, 15),
    outage: (n) => (stripe.outage = n % 3 ? undefined : { when: n % 2 ? 'before' : 'after', of: /POST/ }),
  };
  for (const step of script) {
    const run = async ([act, n]) => acts[act](n);
    for (const outcome of await Promise.allSettled(step.map(run))) {
      if (outcome.status === 'rejected' && !(outcome.reason instanceof InvalidRequest)) throw outcome.reason;
      expect(outcome.value?.status).not.toBe(500);
    }
    const { payments } = await read();
    await accountOf(campus, student.id);
    expect(payments.filter((payment) => payment.method === 'card' && payment.receiptNumber).length).toBeLessThanOrEqual(
      charged().length,
    );
  }
  stripe.outage = undefined;
  await wait(campus, 3601);
  return { invoice: await read(), deskMoney, charged: charged() };
}

test('whatever becomes of the webhooks, the books end equal to the money', { timeout: 60_000 }, async () => {
  const { campus, stripe } = tools();
  const { refunds, disputes } = stripe.account;
  const seen = new Set<string>();
  let money = 0;
  const property = fc.asyncProperty(steps, async (script) => {
    const { invoice, deskMoney, charged } = await playOut(script);
    const takenBack = [...refunds, ...disputes].filter(({ payment_intent }) =>
      charged.some(({ id }) => id === payment_intent),
    );
    const actual =
      deskMoney + sumAmounts(charged.map(({ amount }) => amount)) - sumAmounts(takenBack.map(({ amount }) => amount));
    const received = invoice.payments.filter(({ receiptNumber }) => receiptNumber);
    expect(sumAmounts(received.map(({ amount, refunded, reversed }) => amount - refunded - reversed))).toBe(actual);
    expect(invoice.confirming).toBe(false);
    money += actual;
    seen.add(invoice.status);
    for (const payment of received)
      seen.add(payment.reversed ? 'reversed' : payment.held ? 'surplus' : payment.refunded ? 'refunded' : 'kept');
  });
  await fc.assert(property, { seed: 20_270_105, numRuns: 50, endOnFailure: true });

  expect([...seen].sort()).toEqual(['issued', 'kept', 'paid', 'refunded', 'reversed', 'surplus', 'void']);
  const { totals } = await campus.admin.call(collectionApi.report, {});
  expect(totals.collected - totals.refunded - totals.reversed).toBe(money);
  const receipts = (await campus.admin.call(paymentsApi.list, { limit: 500 })).items
    .map(({ receiptNumber }) => receiptNumber)
    .sort();
  expect(receipts).toEqual(receipts.map((_, index) => documentNumber('receipt', index + 1)));
});
