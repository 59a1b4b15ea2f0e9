import { afterEach, expect, test } from 'vitest';
import { paymentsApi, refundsApi } from '#models/fees/payments.api';
import { accountOf, useCardCampus, wait } from './fees.testing';

const tools = useCardCampus();
afterEach(() => void (tools().stripe.outage = undefined));

async function paidByCard() {
  const { campus, stripe, debtor, deliverLast } = tools();
  const { pay, read, student } = await debtor(1000);
  const intent = await pay();
  await deliverLast();
  const { id } = (await read()).payments[0];
  return {
    id,
    intent,
    student,
    read,
    async owed() {
      const { items } = await campus.admin.call(paymentsApi.list, { only: 'to-refund' });
      return items.filter((payment) => payment.id === id).map(({ held }) => held);
    },
    refund: (amount: number) =>
      campus.admin.send(refundsApi.create, { id, amount, method: 'card', reason: 'Withdrew' }),
    refunds: async () => (await campus.admin.call(refundsApi.list, { studentId: student.id })).items,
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

async function failAtStripe(refund) {
  const { campus, stripe, deliverLast } = tools();
  stripe.account.failRefund(refund);
  await deliverLast();
  await campus.runJobs();
}

test('a card refund that fails stays on the list to refund until other refunds cover it', async () => {
  const { admin } = tools().campus;
  const { id, refund, read, atStripe, owed } = await paidByCard();
  const byHand = (amount) => admin.call(refundsApi.create, { id, amount, method: 'cash', reason: 'Agreed' });
  await refund(300);
  await byHand(200);
  expect(await owed()).toEqual([]);
  await failAtStripe(atStripe()[0]);
  expect((await read()).payments).toMatchObject([{ status: 'succeeded', refunded: 200 }]);
  expect(await owed()).toEqual([300]);

  await refund(300);
  expect(await owed()).toEqual([]);
  await failAtStripe(atStripe()[1]);
  expect(await owed()).toEqual([300]);
  await byHand(100);
  expect(await owed()).toEqual([200]);
  const mistake = await byHand(500);
  expect(await owed()).toEqual([]);
  await admin.call(refundsApi.reverse, { id: mistake.id, reason: 'Wrong student' });
  expect(await owed()).toEqual([200]);

  await admin.call(paymentsApi.release, { id });
  await wait(tools().campus, 3601);
  expect(await owed()).toEqual([]);
  expect((await admin.send(paymentsApi.release, { id })).status).toBe(409);
  expect(await read()).toMatchObject({ status: 'paid', payments: [{ refunded: 300 }] });
});

test('a refund that fails in Stripe’s dashboard is owed, unless it was made again there', async () => {
  const { campus, stripe } = tools();
  const [forgotten, repeated] = [await paidByCard(), await paidByCard()];
  for (const { intent, atStripe } of [forgotten, repeated]) {
    stripe.account.refund(intent.id, 400);
    stripe.account.failRefund(atStripe()[0]);
  }
  stripe.account.refund(repeated.intent.id, 400);
  await wait(campus, 3601);
  expect([await forgotten.owed(), await repeated.owed()]).toEqual([[400], []]);
});

test('a refund by hand is reversed once, and a card refund never', async () => {
  const { campus } = tools();
  const { id, refund, read, refunds, student } = await paidByCard();
  const reverse = (refundId) => campus.admin.send(refundsApi.reverse, { id: refundId, reason: 'Wrong student' });
  const mistake = await campus.admin.call(refundsApi.create, { id, amount: 1000, method: 'cash', reason: 'Left' });
  const both = await Promise.all([reverse(mistake.id), reverse(mistake.id)]);
  expect(both.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await read()).payments).toMatchObject([{ status: 'succeeded', refunded: 0, held: 0 }]);
  expect(await read()).toMatchObject({ status: 'paid', credited: 0 });
  expect(await refunds()).toMatchObject([{ status: 'failed', failure: 'Wrong student' }]);
  expect(await campus.noticesOf(student)).toContain('A refund was reversed');
  expect((await reverse((await refund(1000)).body.id)).status).toBe(409);
});

test('an inquiry does not block a refund, and a slow refund is finished by its event', async () => {
  const { campus, stripe, deliverLast } = tools();
  const { intent, refund, refunds, read, atStripe } = await paidByCard();
  stripe.account.dispute(intent.id, 'warning_needs_response');
  stripe.account.isSlow = true;
  const answer = await refund(1000);
  stripe.account.isSlow = false;
  expect(answer).toMatchObject({ status: 201, body: { status: 'pending' } });
  expect((await read()).payments).toMatchObject([{ dispute: 'inquiry' }]);
  stripe.account.finishRefund(atStripe()[0]);
  await deliverLast();
  await campus.runJobs();
  expect(await refunds()).toMatchObject([{ status: 'succeeded' }]);
});

test('a dispute that is won after it was lost returns the money, and a part refund is then owed no more', async () => {
  const { campus, stripe } = tools();
  const { intent, refund, student } = await paidByCard();
  await refund(300);
  const dispute = stripe.account.dispute(intent.id);
  stripe.account.closeDispute(dispute, 'lost');
  await wait(campus, 3601);
  expect(await accountOf(campus, student.id)).toMatchObject({ owed: 1000, credit: 0 });
  stripe.account.closeDispute(dispute, 'won');
  await wait(campus, 3601);
  expect(await accountOf(campus, student.id)).toMatchObject({ owed: 0, credit: 0 });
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

test('more refunds than fit one page of Stripe’s are all copied', async () => {
  const { campus, stripe } = tools();
  const { intent, read } = await paidByCard();
  for (let count = 0; count < 101; count++) stripe.account.refund(intent.id, 1);
  await tools().deliverLast();
  await campus.runJobs();
  expect(await read()).toMatchObject({ credited: 101, payments: [{ refunded: 101 }] });
});
