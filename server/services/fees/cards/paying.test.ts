import { afterEach, expect, test } from 'vitest';
import { invoicesApi } from '#models/fees/invoices.api';
import { cardsApi, payLinkApi } from '#models/fees/cards.api';
import { paymentsApi, waysToPayApi } from '#models/fees/payments.api';
import { readSettings } from '../../../config/settings';
import { TEST_CARDS } from '../../../providers/stand-ins/stripe/account';
import { startCardCampus, useCardCampus, wait } from '../fees.testing';

const tools = useCardCampus();
afterEach(() => void (tools().stripe.outage = undefined));

test('a success that arrives three times, with a failure after it, makes one payment and one receipt', async () => {
  const { stripe, debtor, deliver } = tools();
  const { pay, read } = await debtor();
  await pay('declined');
  await pay();
  expect(await read()).toMatchObject({ status: 'issued', confirming: true });
  const [failure, success] = stripe.account.events.slice(-2);
  expect(await Promise.all([deliver(success), deliver(success), deliver({ ...success, id: 'evt_again' })])).toEqual([
    200, 200, 200,
  ]);
  await deliver(failure);
  expect(await read()).toMatchObject({
    status: 'paid',
    payments: [{ status: 'succeeded', receiptNumber: 'RCT-000001', failure: null }],
  });
});

test('a decline keeps Stripe’s message and leaves the invoice issued', async () => {
  const { debtor, deliverLast } = tools();
  const { pay, read } = await debtor();
  await pay('noFunds');
  await deliverLast();
  expect(await read()).toMatchObject({
    status: 'issued',
    confirming: false,
    payments: [{ status: 'failed', failure: 'Your card has insufficient funds.' }],
  });
});

test('forged, stale and unknown events pay nothing', async () => {
  const { stripe, debtor, deliver } = tools();
  const { pay, read } = await debtor();
  await pay();
  const event = stripe.account.events.at(-1)!;
  const altered = (id: string, change: object) => ({
    ...event,
    id,
    data: { object: { ...event.data.object, ...change } },
  });
  expect(await deliver(event, { secret: 'whsec_other' })).toBe(400);
  expect(await deliver(event, { secondsAgo: 310 })).toBe(400);
  expect(await deliver(altered('evt_stray', { id: 'pi_other' }))).toBe(200);
  expect((await read()).status).toBe('issued');
  await deliver(event);
  expect((await read()).status).toBe('paid');
});

test('with its webhook withheld, an overdue invoice is settled once by the server’s own check', async () => {
  const { campus, debtor, deliverLast } = tools();
  const { pay, read } = await debtor(900, '2020-01-01');
  await pay();
  expect(await read()).toMatchObject({ status: 'overdue', confirming: true });
  await wait(campus, 11);
  expect((await read()).status).toBe('paid');
  await deliverLast();
  expect((await read()).payments).toHaveLength(1);
});

test('the client’s word pays nothing, and an abandoned attempt stops confirming and is cancelled', async () => {
  const { campus, stripe, debtor } = tools();
  const { pay, open, read, student, id } = await debtor();
  await open(true);
  expect(await student.call(cardsApi.check, { id })).toMatchObject({ status: 'issued', confirming: false });
  const intent = await pay('challenged');
  await wait(campus, 30);
  expect((await read()).confirming).toBe(true);
  await wait(campus, 120);
  expect(await read()).toMatchObject({ status: 'issued', confirming: false });
  await wait(campus, 86_400);
  expect(intent.status).toBe('canceled');
  expect(stripe.account.intent(await open()).id).not.toBe(intent.id);
});

test('two tabs get one intent; cash recorded while the card succeeds leaves a surplus to refund', async () => {
  const { campus, stripe, debtor, deliverLast } = tools();
  const { open, read, id } = await debtor();
  const [first, second] = await Promise.all([open(), open()]);
  expect(first).toBe(second);
  stripe.account.confirm(first, TEST_CARDS.succeeds.number);
  await campus.admin.call(paymentsApi.record, { id, method: 'cash' });
  await deliverLast();
  expect(await read()).toMatchObject({
    status: 'paid',
    payments: [
      { method: 'cash', held: 0 },
      { method: 'card', held: 50_000 },
    ],
  });
  expect((await campus.admin.call(paymentsApi.list, { only: 'to-refund' })).items).toMatchObject([
    { invoiceId: id, method: 'card' },
  ]);
});

test('cash or a void cancels the live intent, and a void that the card beat is refused', async () => {
  const { campus, stripe, debtor } = tools();
  const [cash, voided, beaten] = [await debtor(), await debtor(), await debtor()];
  const secrets = [await cash.open(), await voided.open()];
  await campus.admin.call(paymentsApi.record, { id: cash.id, method: 'cash' });
  await campus.admin.call(invoicesApi.void, { id: voided.id });
  await campus.runJobs();
  expect(secrets.map((secret) => stripe.account.intent(secret).status)).toEqual(['canceled', 'canceled']);
  await beaten.pay();
  expect((await campus.admin.send(invoicesApi.void, { id: beaten.id })).status).toBe(409);
  expect((await beaten.read()).status).toBe('paid');
});

test('an unreachable Stripe is its own error, and too small an amount is explained', async () => {
  const { stripe, debtor } = tools();
  const { student, id, read, open } = await debtor();
  stripe.outage = { when: 'before' };
  expect(await student.send(cardsApi.intent, { id })).toMatchObject({
    status: 502,
    body: { code: 'stripe_unreachable' },
  });
  expect(await read()).toMatchObject({ status: 'issued', payments: [] });
  stripe.outage = undefined;
  expect(await open()).toMatch(/_secret_/);
  await expect((await debtor(10)).open()).rejects.toMatchObject({
    status: 422,
    message: expect.stringContaining('50 cents'),
  });
});

test('a pay link pays one invoice, names nobody, is no sign-in, and expires', async () => {
  const { campus, stripe, debtor } = tools();
  const [{ student, id }, other] = [await debtor(), await debtor()];
  const token = (await student.call(cardsApi.link, { id })).url!.split('#token=')[1];
  expect(JSON.stringify(await campus.visitor.call(payLinkApi.read, { token }))).not.toContain(student.user.name);
  expect((await campus.visitor.send(payLinkApi.read, { token: token.replace(/^\d+/, other.id) })).status).toBe(404);
  expect((await campus.withToken(token).send(invoicesApi.read, { id })).status).toBe(401);
  stripe.account.confirm(
    (await campus.visitor.call(payLinkApi.intent, { token })).client_secret!,
    TEST_CARDS.succeeds.number,
  );
  expect((await campus.visitor.call(payLinkApi.check, { token })).status).toBe('paid');
  await wait(campus, 20 * 60);
  expect((await campus.visitor.send(payLinkApi.read, { token })).status).toBe(404);
});

test.each([
  ['USD', 123_456, 123_456],
  ['INR', 123_456, 123_456],
  ['JPY', 1234, 1234],
  ['HUF', 123_400, 123_400],
  ['ISK', 1234, 123_400],
  ['MGA', 123_400, 1234],
])('%s: %i minor units are charged as %i', async (currency, total, charged) => {
  const { debtor, deliverLast } = await startCardCampus({ institution: { currency } });
  const { pay, read } = await debtor(total);
  expect(await pay()).toMatchObject({ amount: charged, currency: currency.toLowerCase() });
  await deliverLast();
  expect(await read()).toMatchObject({ status: 'paid', payments: [{ amount: total }] });
});

test('a normal start has no stand-in card sheet, and refuses unsafe settings', async () => {
  const { campus, stripe } = tools();
  expect((await campus.admin.call(waysToPayApi.read, {})).card).toEqual({
    publishableKey: 'pk_test_standin',
    live: false,
  });
  expect(() => readSettings({ ...stripe.environment, STRIPE_SECRET_KEY: 'sk_live_x' })).toThrow('live key');
  expect(() => readSettings({ ...stripe.environment, STRIPE_PUBLISHABLE_KEY: 'sk_test_x' })).toThrow('pk_');
  expect(() => readSettings({ ...stripe.environment, STRIPE_WEBHOOK_SECRET: '' })).toThrow('STRIPE_WEBHOOK_SECRET');
});
