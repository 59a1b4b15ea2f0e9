import { expect, test } from 'vitest';
import { accountCardsApi, cardsApi, payLinkApi, testMoneyApi } from '#models/fees/cards.api';
import { creditNotesApi } from '#models/fees/invoices.api';
import { paymentsApi, refundsApi } from '#models/fees/payments.api';
import { TEST_CARDS } from '../../../providers/stand-ins/stripe/account';
import { accountOf, bill, startCardCampus, take, useCardCampus, wait } from '../fees.testing';

const tools = useCardCampus();
const GOOD = TEST_CARDS.succeeds.number;

test('one card payment pays several invoices after credit, and cancels the intent of any one of them', async () => {
  const { campus, stripe, debtor } = tools();
  const { student, id, open } = await debtor(1000);
  const second = await bill(campus, student, 2000);
  await take(campus, student, 300);
  const alone = await open();
  const { client_secret, amount } = await student.call(accountCardsApi.intent, {
    id: student.id,
    invoiceIds: [second.id, id],
  });
  expect([amount, stripe.account.intent(alone).status]).toEqual([2700, 'canceled']);
  stripe.account.confirm(client_secret, GOOD);
  await student.call(accountCardsApi.check, { id: student.id });
  expect(await accountOf(campus, student.id)).toMatchObject({
    owed: 0,
    credit: 0,
    entries: [{ test: true }, {}, {}, {}],
  });
});

test('a link pays a sum on account, once', async () => {
  const { campus, stripe, debtor } = tools();
  const { student } = await debtor(1000);
  const token = (await student.call(accountCardsApi.link, { id: student.id, amount: 400 })).url.split('#token=')[1];
  stripe.account.confirm((await campus.visitor.call(payLinkApi.intent, { token })).client_secret, GOOD);
  expect((await campus.visitor.call(payLinkApi.check, { token })).status).toBe('paid');
  expect((await campus.visitor.send(payLinkApi.intent, { token })).status).toBe(409);
  expect(await accountOf(campus, student.id)).toMatchObject({ credit: 400, toPay: 600 });
});

test('two invoices paid by card at once count the credit once between them', async () => {
  const { campus, stripe, debtor, deliver } = tools();
  const { student, open } = await debtor(1000);
  const { id } = await bill(campus, student, 800, '2099-01-01');
  await take(campus, student, 250);
  const secrets = [await open(), (await student.call(cardsApi.intent, { id })).client_secret];
  expect(secrets.map((secret) => stripe.account.intent(secret).amount)).toEqual([750, 800]);
  for (const secret of secrets.reverse()) stripe.account.confirm(secret, GOOD);
  for (const event of stripe.account.events.slice(-2)) await deliver(event);
  expect(await accountOf(campus, student.id)).toMatchObject({ owed: 0, credit: 0 });
});

test('whatever Stripe took is recorded, and a credit note ends an intent for the old amount', async () => {
  const { campus, stripe, debtor, deliver } = tools();
  const { student, id, pay, open } = await debtor(1000);
  await pay();
  const event = stripe.account.events.at(-1);
  await deliver({ ...event, data: { object: { ...event.data.object, amount_received: 700 } } });
  expect(await accountOf(campus, student.id)).toMatchObject({ credit: 700, toPay: 300 });
  const stale = await open();
  await campus.admin.call(creditNotesApi.create, { id, amount: 100, reason: 'Waiver' });
  await campus.runJobs();
  expect([stripe.account.intent(stale).status, stripe.account.intent(await open()).amount]).toEqual(['canceled', 200]);
});

test('a card that never reached Stripe ends in a notice; one that is processing is waited for', async () => {
  const { campus, stripe, debtor } = tools();
  const [dropped, slow] = [await debtor(), await debtor()];
  await dropped.open(true);
  stripe.account.isSlow = true;
  const intent = await slow.pay();
  stripe.account.isSlow = false;
  await wait(campus, 130);
  expect(await campus.noticesOf(dropped.student)).toContain('Your card payment did not go through');
  expect([(await dropped.read()).confirming, (await slow.read()).confirming]).toEqual([false, true]);
  stripe.account.finish(intent.id);
  await wait(campus, 60);
  expect((await slow.read()).status).toBe('paid');
});

test('after a 429 the same intent is asked for again', async () => {
  const { stripe, debtor } = tools();
  const { open } = await debtor();
  const before = stripe.account.intents.length;
  stripe.rateLimited = 1;
  await expect(open()).rejects.toMatchObject({ status: 502 });
  await open();
  expect(stripe.account.intents).toHaveLength(before + 1);
});

test('on going live, test money and its card refunds are reversed in one step, and real money stays', async () => {
  const { campus, stripe, debtor, deliverLast } = await startCardCampus();
  const [tester, payer] = [await debtor(1000), await debtor(2000)];
  await tester.pay();
  await deliverLast();
  const [{ id }] = (await campus.admin.call(paymentsApi.list, {})).items;
  await campus.admin.call(refundsApi.create, { id, amount: 400, method: 'card', reason: 'Trying it' });
  stripe.account.livemode = true;
  await payer.pay();
  await deliverLast();
  // As a payment that 1.0.0 stored.
  await campus.db.updateTable('payments').set({ mode: 'unknown' }).execute();
  await wait(campus, 301);
  campus.runtime.settings.stripe.publishableKey = 'pk_live_standin';
  await wait(campus, 86_401);
  expect(await campus.noticesOf(campus.admin)).toContain('Test payments still count as money');
  expect(await campus.admin.call(testMoneyApi.read, {})).toEqual({
    live: true,
    payments: 1,
    students: 1,
    amount: 1000,
    invoices: 1,
  });
  await campus.admin.call(testMoneyApi.reverse, {});
  await wait(campus, 3601);
  expect([await accountOf(campus, tester.student.id), await accountOf(campus, payer.student.id)]).toMatchObject([
    { owed: 1000, credit: 0 },
    { owed: 0 },
  ]);
  expect((await campus.admin.call(testMoneyApi.read, {})).payments).toBe(0);
});
