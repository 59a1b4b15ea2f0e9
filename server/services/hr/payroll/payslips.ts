import { idsOf } from '#models/base/ids';
import { payslipsApi } from '#models/hr/payroll.api';
import {
  isSamePay,
  payErrors,
  payOf,
  sumPay,
  type GivenPay,
  type Pay,
  type Payslip,
  type PayTotals,
} from '#models/hr/payslip';
import { counted } from '#models/base/plural';
import { conflict, found, invalid } from '#models/base/refusal';
import { isStaff } from '#models/access/roles';
import {
  deletePayslips,
  findPayslip,
  listPayslips,
  releasedEarlierInYear,
  releasePayslips,
  saveDrafts,
  updatePayslip,
} from '../../../data/hr/payslips';
import { findUser } from '../../../data/people/users';
import { payslipDocument } from '../../../providers/hr/payslip-pdf';
import { PDF_TYPE } from '../../../providers/pdf/renderer';
import { audit } from '../../engine/audit';
import type { Context } from '../../engine/context';
import { Download, type Handlers } from '../../engine/handlers';
import { notify } from '../../engine/notify';
import { describeMonth } from '../../engine/time';
import { amountsOf, draftsOf, lockPayroll, titleOf } from './changes';
import { mergeEdit } from '../../engine/merge-edit';

function checkedPay(given: GivenPay): Pay {
  const errors = payErrors(given);
  if (errors) throw invalid(errors);
  return payOf(given);
}

async function withYearToDate(context: Context, id: string): Promise<Payslip & { yearToDate: PayTotals }> {
  const slip = found(await findPayslip(context, id), 'payslip');
  return { ...slip, yearToDate: sumPay([slip, ...(await releasedEarlierInYear(context.db, slip))]) };
}

export const payslipsHandlers: Handlers<typeof payslipsApi> = {
  list: listPayslips,

  read: (context, { id }) => withYearToDate(context, id),

  async pdf(context, { id }) {
    const slip = await withYearToDate(context, id);
    const bytes = await context.runtime.pdf.render(
      payslipDocument(context.institution, slip, describeMonth(slip.month)),
    );
    return new Download(`Payslip ${slip.month}, ${slip.userName}.pdf`, PDF_TYPE, bytes);
  },

  async create(tx, { userId, month, ...given }) {
    const pay = checkedPay(given);
    const person = await findUser(tx.db, 'id', userId);
    if (!person || !isStaff(person.role)) throw invalid({ userId: 'Choose a member of staff.' });
    await lockPayroll(tx);
    const stored = async (): Promise<Payslip | undefined> =>
      (await listPayslips(tx, { userId, month, limit: 2, offset: 0 })).items[0];
    if (await stored())
      throw invalid({ userId: `${person.name} already has a payslip for ${describeMonth(month)}.` }, 'duplicate');
    await saveDrafts(tx.db, month, tx.institution.currency, [{ userId, ...pay }]);
    const slip = found(await stored(), 'payslip');
    await audit(tx, {
      action: 'payslip.create',
      recordId: slip.id,
      personId: userId,
      summary: `Made the ${titleOf(slip)}`,
      details: { to: pay },
    });
    return slip;
  },

  async update(tx, edit) {
    await lockPayroll(tx);
    const before = found(await findPayslip(tx, edit.id), 'payslip');
    const { id, reason, ...given } = mergeEdit(tx, payslipsApi.update, edit, before);
    const pay = checkedPay(given);
    const entry = {
      recordId: id,
      personId: before.userId,
      details: { from: amountsOf(before), to: pay, reason: reason || undefined },
    };
    if (!before.releasedAt) {
      await updatePayslip(tx.db, id, pay);
      await audit(tx, { ...entry, action: 'payslip.update', summary: `Edited the ${titleOf(before)}` });
      return { ...before, ...pay };
    }

    if (!reason) throw invalid({ reason: 'This payslip has been released. Say why it is being corrected.' });
    if (isSamePay(before, pay)) throw invalid({ earningLines: 'A correction must change an amount or a line.' });
    const revision = { revision: before.revision + 1, revisionReason: reason };
    await updatePayslip(tx.db, id, pay, revision);
    await audit(tx, { ...entry, action: 'payslip.revise', summary: `Corrected the ${titleOf(before)}` });
    await notify(tx, {
      to: { userIds: [before.userId] },
      topic: 'hr',
      title: `Your payslip for ${describeMonth(before.month)} was corrected`,
      link: `/payslips?slip=${id}`,
    });
    return { ...before, ...pay, ...revision };
  },

  async remove(tx, { id }) {
    await lockPayroll(tx);
    const slip = found(await findPayslip(tx, id), 'payslip');
    if (slip.releasedAt) throw conflict('released', 'A released payslip cannot be deleted. Correct it instead.');
    await deletePayslips(tx.db, [id]);
    await audit(tx, {
      action: 'payslip.delete',
      recordId: id,
      personId: slip.userId,
      summary: `Deleted the ${titleOf(slip)}`,
      details: { from: amountsOf(slip) },
    });
    return {};
  },

  async release(tx, { month, reviewed }) {
    await lockPayroll(tx);
    const drafts = await draftsOf(tx, month);
    const [count, totals] = [drafts.length, sumPay(drafts)];
    if (reviewed && (reviewed.count !== count || reviewed.net !== totals.net))
      throw conflict('changed', 'The payslips have changed since you reviewed them. Check the totals again.');
    if (count === 0) return { count };

    await releasePayslips(tx.db, idsOf(drafts), tx.now);
    const period = describeMonth(month);
    await audit(tx, {
      action: 'payroll.release',
      summary: `Released ${counted(count, 'payslip')} for ${period}`,
      details: totals,
    });
    const userIds = drafts.map(({ userId }) => userId);
    await notify(tx, { to: { userIds }, topic: 'hr', title: `Your payslip for ${period} is ready`, link: '/payslips' });
    return { count };
  },
};
