import { afterAll, expect, onTestFinished } from 'vitest';
import { addDays } from '#models/base/days';
import { sumOf } from '#models/base/sum';
import { accountsApi } from '#models/fees/accounts.api';
import { paymentsApi } from '#models/fees/payments.api';
import { invoicesApi } from '#models/fees/invoices.api';
import { cardsApi } from '#models/fees/cards.api';
import { startCampus, useCampus, type Campus, type CampusOptions } from '../../campus.testing';
import { TEST_CARDS } from '../../providers/stand-ins/stripe/account';
import { signed, startStripeStandIn, type StripeStandIn } from '../../providers/stand-ins/stripe/server';
import type { Person } from '../stage/stage';

const today = (campus: Campus) => campus.clock.now().slice(0, 10);

export async function bill(campus: Campus, student: Person, amount = 50_000, dueDate = addDays(today(campus), 300)) {
  const items = [{ label: 'Tuition', amount }];
  const { id } = await campus.admin.call(invoicesApi.create, { studentId: student.id, items, dueDate });
  return campus.admin.call(invoicesApi.issue, { id });
}

/** Moves the clock on, and runs the jobs that are then due. */
export async function wait(campus: Campus, seconds: number) {
  campus.later(seconds);
  await campus.runJobs();
}

function cardTools(campus: Campus, stripe: StripeStandIn) {
  const deliver = async (event, signing = {}) => {
    const { body, headers } = signed(event, signing);
    return (await campus.app.inject({ method: 'POST', url: '/api/webhooks/stripe', headers, payload: body }))
      .statusCode;
  };
  const deliverLast = () => deliver(stripe.account.events.at(-1));

  /** A student with an issued invoice. */
  async function debtor(amount?: number, dueDate?: string) {
    const student = await campus.person('student');
    const { id } = await bill(campus, student, amount, dueDate);
    const open = async (confirming = false) => (await student.call(cardsApi.intent, { id, confirming })).client_secret!;
    const read = () => campus.admin.call(invoicesApi.read, { id });
    /** The server hears nothing of the outcome until an event is delivered. */
    const pay = async (card: keyof typeof TEST_CARDS = 'succeeds') =>
      stripe.account.confirm(await open(true), TEST_CARDS[card].number);
    return { student, id, open, read, pay };
  }
  return { campus, stripe, deliver, deliverLast, debtor };
}

export async function startCardCampus(options: CampusOptions = {}) {
  const stripe = await startStripeStandIn();
  onTestFinished(stripe.close);
  return cardTools(await startCampus({ ...options, environment: stripe.environment }), stripe);
}

export function useCardCampus() {
  let started: StripeStandIn;
  const campus = useCampus(async () => ({ environment: (started = await startStripeStandIn()).environment }));
  afterAll(() => started.close());
  return () => cardTools(campus, started);
}

/** A student's account, after checking that its entries add up to what is owed less credit. */
export async function accountOf(campus: Pick<Campus, 'admin' | 'db'>, id: string) {
  const account = await campus.admin.call(accountsApi.read, { id, limit: 500 });
  expect(sumOf(account.entries, ({ amount }) => amount)).toBe(account.owed - account.credit);
  expect(account.toPay).toBe(Math.max(0, account.owed - account.credit + account.toRefund));
  expect(Math.min(account.owed, account.credit, account.toRefund)).toBeGreaterThanOrEqual(0);
  return account;
}

export function take(campus: Campus, { id }: Person, amount: number, more = {}) {
  return campus.admin.call(paymentsApi.take, { id, amount, method: 'cash', ...more });
}
