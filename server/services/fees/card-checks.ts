import { Refusal } from '#models/base/refusal';
import { DAY, HOUR, MINUTE } from '../../config/lifetimes';
import {
  deleteUnansweredIntent,
  findLiveIntent,
  intentsDue,
  postponeCheck,
  type IntentRow,
} from '../../data/fees/card-intents';
import { wasRefused } from '../../providers/fees/stripe/client';
import type { Intent } from '../../providers/fees/stripe/shapes';
import type { SystemContext } from '../engine/context';
import type { Job, JobContext } from '../engine/jobs';
import { addSeconds, secondsBetween } from '../engine/time';
import { transact } from '../engine/transaction';
import { applyIntent, closeIntent } from './card-outcomes';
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

/** Records what the server has asked Stripe for itself. It is not the act of whoever happened to prompt the question. */
export function recordAnswer(context: SystemContext, row: IntentRow, intent: Intent): Promise<void> {
  return transact({ ...context, user: null }, async (tx) => {
    await applyIntent(tx, intent);
    // Even one for the wrong amount has nothing more to tell.
    if (intent.status === 'succeeded') await closeIntent(tx, row);
  });
}

/** If the card was quicker, the invoice is paid and the void is refused. If Stripe is away, the check cancels it later. */
export async function cancelBeforeVoiding(context: SystemContext, invoiceId: string): Promise<void> {
  const row = await findLiveIntent(context.db, invoiceId);
  if (!row) return;
  try {
    const intent = await askStripe(context, row, 'cancelIntent');
    if (intent) await recordAnswer(context, row, intent);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

async function check(context: SystemContext, row: IntentRow): Promise<void> {
  const { db, now } = context;
  const idle = secondsBetween(row.usedAt, now);
  if (!row.processorRef && idle > PATIENCE) return deleteUnansweredIntent(db, row.id);

  const intent = await askStripe(context, row, row.live && idle < ABANDONED_AFTER ? 'intent' : 'cancelIntent');
  const isStillPaying = intent?.status === 'waiting' && idle < PATIENCE;
  if (intent && !isStillPaying) await recordAnswer(context, row, intent);
  const wait = row.live ? Math.min(Math.max(CHECK_SECONDS, idle / 4), HOUR) : MINUTE;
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

export const checkCardsNow: Job = { kind: 'fees.check-cards-now', run: checkDueIntents, retryAfter: () => undefined };
