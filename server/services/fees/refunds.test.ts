import { afterEach, expect, test } from 'vitest';
import { refundsApi } from '#models/payments.api';
import { useCardCampus, wait } from './fees.testing';

const tools = useCardCampus();
afterEach(() => void (tools().stripe.outage = undefined));

async function paidByCard() {
  const { campus, stripe, debtor, deliverLast } = tools();
  const { id: invoiceId, pay, read } = await debtor(1000);
  const intent = await pay();
  await deliverLast();
  const { id } = (await read()).payments[0];
  return {
    intent,
    read,
    refund: (amount: number) =>
      campus.admin.send(refundsApi.create, { id, amount, method: 'card', reason: 'Withdrew' }),
    refunds: async () => (await campus.admin.call(refundsApi.list, { invoiceId })).items,
    atStripe: () => stripe.account.refunds.filter(({ payment_intent }) => payment_intent === intent.id),
  };
}

test('card refunds go through Stripe, count those made in its dashboard, and leave the invoice paid', async () => {
  const { intent, refund, read, atStripe } = await paidByCard();
  tools().stripe.account.refund(intent.id, 300);
  expect((await refund(701)).status).toBe(422);
  expect(await refund(700)).toMatchObject({ status: 201, body: { status: 'succeeded' } });
  expect(atStripe().map(({ amount }) => amount)).toEqual([300, 700]);
  expect(await read()).toMatchObject({ status: 'paid', payments: [{ status: 'refunded', refunded: 1000 }] });
});

test.each(['before', 'after'] as const)('a refund cut off %s Stripe acts is made exactly once', async (when) => {
  const { campus, stripe } = tools();
  const { refund, refunds, atStripe } = await paidByCard();
  stripe.outage = { when, of: /POST/ };
  expect(await refund(400)).toMatchObject({ status: 201, body: { status: 'pending' } });
  stripe.outage = undefined;
  await wait(campus, 61);
  expect(await refunds()).toMatchObject([{ status: 'succeeded', amount: 400 }]);
  expect(atStripe()).toHaveLength(1);
});

test('a refund that fails later is owed again', async () => {
  const { campus, stripe, deliverLast } = tools();
  const { refund, read, atStripe } = await paidByCard();
  await refund(1000);
  stripe.account.failRefund(atStripe()[0]);
  await deliverLast();
  await campus.runJobs();
  expect((await read()).payments).toMatchObject([{ status: 'succeeded', refunded: 0 }]);
});

test.each([
  ['won', 'paid'],
  ['lost', 'issued'],
] as const)('a dispute that is %s leaves the invoice %s, even with its last webhook lost', async (outcome, status) => {
  const { campus, stripe, deliverLast } = tools();
  const { intent, refund, read } = await paidByCard();
  const dispute = stripe.account.dispute(intent.id);
  await deliverLast();
  await campus.runJobs();
  expect((await read()).payments).toMatchObject([{ dispute: 'open' }]);
  expect((await refund(1)).status).toBe(409);
  stripe.account.closeDispute(dispute, outcome);
  await wait(campus, 3601);
  expect(await read()).toMatchObject({ status, payments: [{ dispute: outcome }] });
});
