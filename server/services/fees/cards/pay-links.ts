import type { Reply } from '#models/base/contract';
import { counted } from '#models/base/plural';
import { found, Refusal } from '#models/base/refusal';
import { sumOf } from '#models/base/sum';
import { CONFIRMING } from '#models/fees/card-intent';
import type { payLinkApi } from '#models/fees/cards.api';
import { allows, type Invoice } from '#models/fees/invoice';
import { toPayFor } from '#models/fees/settlement';
import { MINUTE } from '../../../config/lifetimes';
import { findPayer } from '../../../data/fees/accounts';
import { intentsUsedSince } from '../../../data/fees/card-intents';
import { findInvoice } from '../../../data/fees/invoices';
import { findPayment, paymentsOf } from '../../../data/fees/payments';
import { sameSecret } from '../../../providers/accounts/tokens';
import type { SystemContext } from '../../engine/context';
import { addSeconds } from '../../engine/time';

const LINK_LIFETIME = 20 * MINUTE;
const ON_ACCOUNT = 'sum';

/** What a card is to pay: some invoices, in the order of their ids, or else a sum on account. */
export interface Purpose {
  studentId: string;
  invoiceIds: string[];
  amount?: number;
}

function tokenFor({ runtime }: SystemContext, subject: string, expiresMs: string): string {
  const claim = `${subject}.${expiresMs}`;
  return `${claim}.${runtime.signer.mac('pay-link', claim)}`;
}

function urlFor(context: SystemContext, subject: string): string {
  const expiresMs = String(Date.parse(addSeconds(context.now, LINK_LIFETIME)));
  return `${context.runtime.settings.publicUrl}/pay#token=${tokenFor(context, subject, expiresMs)}`;
}

export function payLinkFor(context: SystemContext, invoiceId: string): string {
  return urlFor(context, invoiceId);
}

export function linkFor(context: SystemContext, { studentId, invoiceIds, amount }: Purpose): string {
  return urlFor(context, (amount ? [ON_ACCOUNT, studentId, amount] : invoiceIds).join('_'));
}

/** `since` is when the link was made. */
export async function purposeOfLink(context: SystemContext, token: string): Promise<Purpose & { since: string }> {
  const [subject = '', expiresMs = ''] = token.split('.');
  if (sameSecret(token, tokenFor(context, subject, expiresMs)) && Number(expiresMs) > Date.parse(context.now)) {
    const parts = subject.split('_');
    const [first = '', payerId, amount] = parts;
    const studentId = first === ON_ACCOUNT ? payerId : (await findInvoice(context, first))?.studentId;
    const since = addSeconds(new Date(Number(expiresMs)).toISOString(), -LINK_LIFETIME);
    if (studentId && (await findPayer(context.db, studentId))?.active)
      return {
        studentId,
        since,
        ...(first === ON_ACCOUNT ? { invoiceIds: [], amount: Number(amount) } : { invoiceIds: parts }),
      };
  }
  throw new Refusal(404, 'link_expired', 'This link has expired. Go back to the app and choose Pay again.');
}

type Described = Omit<Reply<typeof payLinkApi.read>, 'card'>;

/** What is being paid and how that stands, without naming anyone. */
export async function describePurpose(
  context: SystemContext,
  { studentId, invoiceIds, amount, since = context.now }: Purpose & { since?: string },
): Promise<Described> {
  const { db, institution } = context;
  const { currency } = institution;
  if (amount) {
    const intents = await intentsUsedSince(db, studentId, since);
    const intent = intents.find((row) => row.amount === amount && row.invoiceIds.length === 0);
    const attempt = intent?.processorRef ? await findPayment(db, 'processorRef', intent.processorRef) : undefined;
    return {
      ...{ number: null, title: 'A sum on account', total: amount, toPay: amount, currency },
      status: intent?.status === 'succeeded' ? 'paid' : 'issued',
      confirming: !!intent && CONFIRMING.includes(intent.status),
      failure: attempt && !attempt.receiptNumber ? attempt.failure : null,
    };
  }
  const invoices: Invoice[] = [];
  for (const id of invoiceIds) invoices.push(found(await findInvoice(context, id), 'invoice'));
  const unpaid = invoices.filter(({ status }) => allows(status, 'pay'));
  const first = found(unpaid[0] ?? invoices[0], 'invoice');
  const last = (await paymentsOf(db, first.id)).at(-1);
  return {
    ...(invoices.length > 1 ? { ...first, number: null, title: counted(invoices.length, 'invoice') } : first),
    total: sumOf(invoices, ({ total }) => total),
    toPay: toPayFor(unpaid),
    failure: last && !last.receiptNumber ? last.failure : null,
  };
}
