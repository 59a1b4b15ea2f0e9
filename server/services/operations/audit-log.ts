import { describeDetails, referencesIn } from '#models/operations/audit-details';
import { addDays } from '#models/base/days';
import { formatMoney } from '#models/base/money';
import type { auditApi } from '#models/operations/operations.api';
import { found } from '#models/base/refusal';
import { findAuditEntry, listAuditLog } from '../../data/operations/audit';
import { namesFor } from '../../data/operations/record-names';
import type { Handlers } from '../engine/handlers';
import { reporting } from '../engine/reporting';
import { describeDate, describeInstant, instantAt } from '../engine/time';

export const auditHandlers: Handlers<typeof auditApi> = {
  async list(context, { from, to, ...filter }) {
    const { timeZone } = context.institution;
    const days = { since: from && instantAt(timeZone, from), before: to && instantAt(timeZone, addDays(to, 1)) };
    return listAuditLog((await reporting(context)).db, context.user, { ...filter, ...days });
  },

  async read({ db, user, institution: { timeZone, currency } }, { id }) {
    const entry = found(await findAuditEntry(db, user, id), 'entry');
    const details: unknown = JSON.parse(entry.details ?? '{}');
    const nameOf = await namesFor(db, referencesIn(details));
    const words = {
      nameOf,
      date: describeDate,
      instant: (instant: string) => describeInstant(timeZone, instant),
      money: (amount: number) => formatMoney(amount, currency),
    };
    return { ...entry, details: describeDetails(details, words) };
  },
};
