import { Refusal } from '#models/base/refusal';
import { LIVE } from '#models/fees/card-intent';
import type { Invoice } from '#models/fees/invoice';
import { DAY, HOUR, MINUTE } from '../../../config/lifetimes';
import {
  deleteUnansweredIntent,
  intentsDue,
  liveIntentsOf,
  postponeCheck,
  type IntentRow,
} from '../../../data/fees/card-intents';
import { wasRefused } from '../../../providers/fees/stripe/client';
import type { Intent } from '../../../providers/fees/stripe/shapes';
import type { SystemContext } from '../../engine/context';
import type { Job, JobContext } from '../../engine/jobs';
import { addSeconds, secondsBetween } from '../../engine/time';
import { transact } from '../../engine/transaction';
import { CHECK_CARDS_NOW } from '../ledger';
import { applyIntent, closeIntent } from './outcomes';
import { stripeOf } from './stripe';

export const CHECK_SECONDS = 10;
/** The time that a payer has to pass the bank's check, before "Confirming payment" ends. A later success still counts. */
const PATIENCE = 2 * MINUTE;
const ABANDONED_AFTER = DAY;
const MOST_AT_ONCE = 200;

/** Stripe's present word on an intent. One that Stripe does not know, as after a change of keys, is closed. */
export async function askStripe(
  context: SystemContext,
  row: IntentRow,
  how: 'intent' | 'cancelIntent',
): Promise<Intent | undefined> {
  try {
    return row.processorRef ? await stripeOf(context.runtime)[how](row.processorRef) : undefined;
  } catch (error) {
    if (!wasRefused(error)) throw error;
    await transact(context, (tx) => closeIntent(tx, row));
    return undefined;
  }
}

/**
 * Records what the server has asked Stripe for itself. It is not the act of whoever happened to prompt the question.
 * `watching` says that the payer is waiting for the answer, and so needs no notice of a failure.
 */
export function recordAnswer(context: SystemContext, intent: Intent, watching = false): Promise<void> {
  return transact({ ...context, user: null }, (tx) => applyIntent(tx, intent, watching));
}

/** If the card was quicker, the invoice is paid and the void is refused. If Stripe is away, the check cancels it later. */
export async function cancelBeforeVoiding(context: SystemContext, { id, studentId }: Invoice): Promise<void> {
  const row = (await liveIntentsOf(context.db, studentId)).find(({ invoiceIds }) => invoiceIds.includes(id));
  if (!row) return;
  try {
    const intent = await askStripe(context, row, 'cancelIntent');
    if (intent) await recordAnswer(context, intent);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

async function check(context: SystemContext, row: IntentRow): Promise<void> {
  const { db, now } = context;
  const idle = secondsBetween(row.usedAt, now);
  if (!row.processorRef && idle > PATIENCE) return deleteUnansweredIntent(db, row.id);

  const isLive = LIVE.includes(row.status);
  const intent = await askStripe(context, row, isLive && idle < ABANDONED_AFTER ? 'intent' : 'cancelIntent');
  const isStillPaying = intent?.status === 'waiting' && idle < PATIENCE;
  if (intent && !isStillPaying) await recordAnswer(context, intent);
  const wait = isLive ? Math.min(Math.max(CHECK_SECONDS, idle / 4), HOUR) : MINUTE;
  await postponeCheck(db, row, addSeconds(now, wait));
}

async function checkDueIntents(context: JobContext): Promise<void> {
  if (!context.runtime.settings.stripe) return;
  for (const row of await intentsDue(context.db, context.now, MOST_AT_ONCE)) {
    if (!context.stopping.aborted) await check(context, row);
  }
}

/** Settles payments whose webhook was lost, and cancels intents that must no longer be paid. */
export const checkCards: Job = { kind: 'fees.check-cards', everySeconds: CHECK_SECONDS, run: checkDueIntents };

export const checkCardsNow: Job = { kind: CHECK_CARDS_NOW, run: checkDueIntents, retryAfter: () => undefined };
