import { addDays } from '#models/base/days';
import { idsOf } from '#models/base/ids';
import { conflict, found, invalid, Refusal } from '#models/base/refusal';
import {
  LONGEST_LINK_DAYS,
  MOST_GUARDIAN_LINKS,
  type guardianApi,
  type GuardianLink,
} from '#models/insights/track.api';
import { unpaidInvoices } from '../../data/fees/invoices';
import { deleteLink, insertLink, liveLinks, noteOpening } from '../../data/people/guardian-links';
import { lockRow } from '../../data/query/locks';
import { wholeList } from '../../data/query/paging';
import { digest, randomToken } from '../../providers/accounts/tokens';
import { audit } from '../engine/audit';
import type { SystemContext } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { secondsBetween } from '../engine/time';
import { tell, transact } from '../engine/transaction';
import { linkFor } from '../fees/cards/pay-links';
import { trackOf } from './track';

/** So that reloading the page, which needs no sign-in, cannot keep the database writing. */
const SECONDS_BETWEEN_NOTES = 60;

async function linkOf({ db, today }: SystemContext, token: string): Promise<GuardianLink & { studentId: string }> {
  const [link] = await liveLinks(db, today, { tokenHash: digest(token) });
  if (link) return link;
  throw new Refusal(404, 'link_expired', 'This link has run out, or the student has ended it. Ask them for a new one.');
}

export const guardianHandlers: Handlers<typeof guardianApi> = {
  list: async ({ db, today, user }) => wholeList(await liveLinks(db, today, { studentId: user.id })),

  async create(tx, { label, parts, lastDay: chosen }) {
    const {
      db,
      now,
      today,
      user: { id: studentId },
    } = tx;
    const latest = addDays(today, LONGEST_LINK_DAYS - 1);
    const lastDay = chosen ?? latest;
    if (lastDay < today || lastDay > latest) throw invalid({ lastDay: 'Choose a day within the coming year.' });
    await lockRow(db, 'users', studentId);
    if ((await liveLinks(db, today, { studentId })).length >= MOST_GUARDIAN_LINKS)
      throw invalid({ label: `You can have ${MOST_GUARDIAN_LINKS} links at once. End one first.` });
    const token = randomToken();
    const { id } = await insertLink(db, {
      studentId,
      tokenHash: digest(token),
      label,
      parts: parts.join(' '),
      createdAt: now,
      lastDay,
    });
    await audit(tx, {
      action: 'student.link',
      recordId: id,
      personId: studentId,
      summary: 'Made a guardian’s link',
      details: { parts, lastDay },
    });
    return {
      id,
      label,
      parts,
      lastDay,
      openedAt: null,
      link: `${tx.runtime.settings.publicUrl}/guardian#token=${token}`,
    };
  },

  async revoke(tx, { id }) {
    const { db, today, user } = tx;
    found(
      (await liveLinks(db, today, { studentId: user.id })).find((link) => link.id === id),
      'link',
    );
    await deleteLink(db, id);
    await audit(tx, { action: 'student.link', recordId: id, personId: user.id, summary: 'Ended a guardian’s link' });
    return {};
  },

  view: {
    async staged(context, { token }) {
      const { id, studentId, parts, lastDay, openedAt } = await linkOf(context, token);
      if (!openedAt || secondsBetween(openedAt, context.now) >= SECONDS_BETWEEN_NOTES) {
        await transact(context, (tx) => {
          tell(tx, { userIds: [studentId] }, ['security']);
          return noteOpening(tx.db, id, tx.now);
        });
      }
      return { ...(await trackOf(context, studentId, parts)), currency: context.institution.currency, lastDay };
    },
  },

  pay: {
    async staged(context, { token }) {
      const { studentId, parts } = await linkOf(context, token);
      const unpaid = parts.includes('fees') ? await unpaidInvoices(context.db, studentId, context.today) : [];
      const overdue = unpaid.filter(({ status }) => status === 'overdue');
      const first = overdue.length > 0 ? overdue : unpaid.filter(({ dueDate }) => dueDate === unpaid[0]?.dueDate);
      if (first.length === 0) throw conflict('nothing_to_pay', 'There is nothing to pay through this link.');
      return { url: linkFor(context, { studentId, invoiceIds: idsOf(first).sort((a, b) => Number(a) - Number(b)) }) };
    },
  },
};
