import type { Invoice } from '#models/fees/invoice';
import { Refusal } from '#models/base/refusal';
import { MINUTE } from '../../config/lifetimes';
import { findInvoice, findPayer } from '../../data/fees/invoices';
import { sameSecret } from '../../providers/accounts/tokens';
import type { SystemContext } from '../engine/context';
import { addSeconds } from '../engine/time';

const LINK_LIFETIME = 20 * MINUTE;

function tokenFor({ runtime }: SystemContext, invoiceId: string, expiresMs: string): string {
  const claim = `${invoiceId}.${expiresMs}`;
  return `${claim}.${runtime.signer.mac('pay-link', claim)}`;
}

export function payLinkFor(context: SystemContext, invoiceId: string): string {
  const expiresMs = String(Date.parse(addSeconds(context.now, LINK_LIFETIME)));
  return `${context.runtime.settings.publicUrl}/pay#token=${tokenFor(context, invoiceId, expiresMs)}`;
}

export async function invoiceOfLink(context: SystemContext, token: string): Promise<Invoice> {
  const [invoiceId = '', expiresMs = ''] = token.split('.');
  const isGood =
    sameSecret(token, tokenFor(context, invoiceId, expiresMs)) && Number(expiresMs) > Date.parse(context.now);
  const invoice = isGood ? await findInvoice(context, invoiceId) : undefined;
  if (invoice && (await findPayer(context.db, invoice.studentId))?.active) return invoice;
  throw new Refusal(404, 'link_expired', 'This link has expired. Go back to the app and choose Pay again.');
}
