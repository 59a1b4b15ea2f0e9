import { Refusal } from '#models/base/refusal';
import { DAY, HOUR, MINUTE } from '../../../config/lifetimes';
import { recordStripeEvent } from '../../../data/fees/card-intents';
import { hasCardPayments } from '../../../data/fees/payments';
import { intentsBeingRefunded } from '../../../data/fees/refunds';
import type { CardEvent } from '../../../providers/fees/stripe/shapes';
import type { SystemContext } from '../../engine/context';
import { enqueue, type Job } from '../../engine/jobs';
import { addSeconds } from '../../engine/time';
import { transact } from '../../engine/transaction';
import { copyRefundsAndDisputes } from './refunds-and-disputes';
import { applyIntent } from './outcomes';
import { stripeOf } from './stripe';

/** As long as Stripe keeps its events. */
const EVENT_MEMORY = 30 * DAY;

export const copyRefundsAndDisputesJob: Job<string> = {
  // Queued jobs are stored under their kind, so this one and the next keep the names that 1.0.0 gave them.
  kind: 'fees.copy-aftermath',
  run: copyRefundsAndDisputes,
  // It keeps trying for a month, since its event is never acted on again.
  retryAfter: (attempt) => (attempt < 720 ? Math.min(attempt * MINUTE, HOUR) : undefined),
};

function applyEvent(context: SystemContext, { ref, intent, changedIntentRef }: CardEvent): Promise<void> {
  return transact(context, async (tx) => {
    if (!(await recordStripeEvent(tx.db, ref, tx.now))) return;
    if (intent) await applyIntent(tx, intent);
    if (changedIntentRef) await enqueue(tx, copyRefundsAndDisputesJob, [changedIntentRef]);
  });
}

export async function receiveWebhook(context: SystemContext, body: Buffer, signature: string): Promise<void> {
  const { runtime } = context;
  const event = runtime.settings.stripe && (await stripeOf(runtime).verifiedEvent(body, signature));
  if (!event) throw new Refusal(400, 'bad_signature', 'This event does not carry a fresh signature from Stripe.');
  if (event.intent ?? event.changedIntentRef) await applyEvent(context, event);
}

/** Finds refunds and disputes whose webhook was lost. */
export const sweepRefundsAndDisputes: Job = {
  kind: 'fees.sweep-aftermath',
  everySeconds: HOUR,
  async run(context) {
    const { runtime, db, now } = context;
    if (!runtime.settings.stripe || !(await hasCardPayments(db))) return;
    const events = await stripeOf(runtime).refundAndDisputeEventsSince(addSeconds(now, -EVENT_MEMORY));
    for (const event of events) await applyEvent(context, event);
    for (const intentRef of await intentsBeingRefunded(db)) await copyRefundsAndDisputes(context, intentRef);
  },
};
