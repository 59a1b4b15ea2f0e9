import { isDeepStrictEqual } from 'node:util';
import { auditKindOf } from '#models/operations/audit';
import { fold } from '#models/base/search';
import { appendToAuditLog } from '../../data/operations/audit';
import type { SystemTx } from './context';

export interface AuditEntry {
  /** The kind of record and what happened to it, such as `invoice.void`. */
  action: `${string}.${string}`;
  recordId?: string;
  /** The person whom it concerns. */
  personId?: string;
  /** One line for an administrator to read, such as "Voided invoice INV-000012". */
  summary: string;
  /** Values before and after, or a reason. Never a password or a token. */
  details?: object;
}

export function audit(tx: Pick<SystemTx, 'db' | 'now' | 'user'>, entries: AuditEntry | AuditEntry[]): Promise<void> {
  const rows = [entries].flat().map(({ action, recordId = null, personId = null, summary, details }) => ({
    at: tx.now,
    actorId: tx.user?.id ?? null,
    kind: auditKindOf(action),
    action,
    recordId,
    personId,
    summary,
    search: fold(summary),
    details: details ? JSON.stringify(details) : null,
  }));
  return appendToAuditLog(tx.db, rows);
}

/** The `details` of an edit: each given field that differs, with its value before and after. */
export function changedFields<Given extends object>(
  before: { [Field in keyof Given]: unknown },
  given: Given,
): Record<string, { from: unknown; to: unknown }> {
  const changes = Object.entries(given).map(
    ([field, to]) => [field, { from: before[field as keyof Given], to }] as const,
  );
  return Object.fromEntries(changes.filter(([, { from, to }]) => to !== undefined && !isDeepStrictEqual(from, to)));
}
