import { found, invalid, throwIf } from '#models/base/refusal';
import type { Heads } from '#models/fees/heads';
import type { creditNotesApi } from '#models/fees/invoices.api';
import { dueOf } from '#models/fees/settlement';
import { barToCancellingNote } from '#models/fees/taking-back';
import { findPayer, lockAccount } from '../../../data/fees/accounts';
import { findNote, notesOfInvoice, type StoredNote } from '../../../data/fees/entries';
import { findInvoice } from '../../../data/fees/invoices';
import { findRefund } from '../../../data/fees/refunds';
import { audit } from '../../engine/audit';
import type { Context } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { creditNotePdf } from '../documents';
import { changeAccount } from '../ledger';
import { lockInvoice, money, notifyStudent } from '../records';

async function readNote({ db, user, reach }: Context, id: string): Promise<StoredNote> {
  const note = await findNote(db, id);
  return found(reach === 'campus' || note?.studentId === user.id ? note : undefined, 'credit note');
}

export const creditNotesHandlers: Handlers<typeof creditNotesApi> = {
  async create(tx, { id, amount, reason, headId }) {
    const invoice = await lockInvoice(tx, id, 'credit');
    const most = headId ? ((JSON.parse(invoice.heads) as Heads)[headId] ?? 0) : dueOf(invoice);
    if (amount > most) {
      const left = money(tx, most);
      throw invalid({
        amount: headId
          ? `Only ${left} of this invoice is left under that head.`
          : `Only ${left} of this invoice is left to credit.`,
      });
    }
    const { studentId, number, title } = invoice;
    await changeAccount(tx, studentId, { invoiceIds: [id] }, (account) => account.credit(id, amount, reason, headId));
    const note = found((await notesOfInvoice(tx.db, id)).at(-1), 'credit note');
    const summary = `Credited ${money(tx, amount)} of ${number}, by ${note.number}`;
    await audit(tx, { action: 'invoice.credit', recordId: id, personId: studentId, summary, details: { reason } });
    const body = `${title} was lowered by ${money(tx, amount)}: ${reason}`;
    await notifyStudent(tx, studentId, { title: 'An invoice was lowered', body }, id);
    return note;
  },

  async cancel(tx, { id, reason }) {
    await lockAccount(tx.db, (await readNote(tx, id)).studentId);
    const note = await readNote(tx, id);
    const refund = note.refundId ? await findRefund(tx.db, note.refundId) : undefined;
    throwIf(barToCancellingNote(note, !!refund && refund.status !== 'failed'));
    const invoice = await lockInvoice(tx, note.invoiceId ?? '', 'credit');
    const { studentId, number, amount } = note;
    await changeAccount(tx, studentId, { invoiceIds: [invoice.id] }, (account) => account.cancelNote(note, reason));
    const summary = `Cancelled ${number}, of ${money(tx, amount)} on ${invoice.number}`;
    await audit(tx, {
      action: 'invoice.uncredit',
      recordId: invoice.id,
      personId: studentId,
      summary,
      details: { reason },
    });
    const body = `${invoice.title} is no longer lowered by ${money(tx, amount)}: ${reason}`;
    await notifyStudent(tx, studentId, { title: 'A credit note was cancelled', body }, invoice.id);
    return readNote(tx, id);
  },

  async pdf(context, { id }) {
    const note = await readNote(context, id);
    const student = found(await findPayer(context.db, note.studentId), 'student');
    return creditNotePdf(
      context,
      note,
      student,
      note.invoiceId ? await findInvoice(context, note.invoiceId) : undefined,
    );
  },
};
