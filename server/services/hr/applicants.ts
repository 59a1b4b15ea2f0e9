import { STAGE_LABELS, type Applicant } from '#models/hr/recruitment';
import { applicantsApi } from '#models/hr/recruitment.api';
import { conflict, found, invalid, NEEDS_CONFIRMING } from '#models/base/refusal';
import { isStaff } from '#models/access/roles';
import { lockRow } from '../../data/query/locks';
import { wholeList } from '../../data/query/paging';
import {
  deleteApplicant,
  findApplicants,
  findOpening,
  insertApplicant,
  updateApplicant,
} from '../../data/hr/recruitment';
import { findUser } from '../../data/people/users';
import { audit } from '../engine/audit';
import type { Tx } from '../engine/context';
import { ownUpload } from '../files/files';
import type { Handlers } from '../engine/handlers';
import { notify } from '../engine/notify';
import { lockOpening, checkImpartial, isPartyTo } from './openings';
import { temporaryPassword } from '../accounts/passwords';
import { addPerson } from '../people/people';
import { commit } from '../engine/transaction';
import { mergeEdit } from '../engine/merge-edit';

async function lockApplicant(tx: Tx, id: string): Promise<Applicant> {
  await lockRow(tx.db, 'applicants', id);
  const [applicant] = await findApplicants(tx.db, { id });
  return found(applicant && !(await isPartyTo(tx, applicant.openingId)) ? applicant : undefined, 'applicant');
}

/** Gives the account of the member of staff who has this address, if one does. */
async function checkAddress(tx: Tx, openingId: string, email: string, confirmed = false): Promise<string | null> {
  if (email === tx.user.email) throw invalid({ email: 'That is your own address. Use Apply instead.' });
  const [holder] = await findApplicants(tx.db, { openingId, email });
  if (holder) throw invalid({ email: `${holder.name} has already applied with this address.` }, 'duplicate');
  const user = await findUser(tx.db, 'email', email);
  if (!user || !isStaff(user.role)) return null;
  if (confirmed) return user.id;
  throw conflict(
    NEEDS_CONFIRMING,
    `${email} is the address of ${user.name}, on the staff. This would be their application: they could open its CV and follow its stage.`,
  );
}

export const applicantsHandlers: Handlers<typeof applicantsApi> = {
  async list(context, { id }) {
    found(await findOpening(context, id), 'opening');
    return wholeList((await isPartyTo(context, id)) ? [] : await findApplicants(context.db, { openingId: id }));
  },

  async create(tx, { id: openingId, confirmed, ...details }) {
    await lockOpening(tx, openingId);
    await checkImpartial(tx, openingId);
    const userId = await checkAddress(tx, openingId, details.email, confirmed);
    if (details.fileId) await ownUpload(tx, details.fileId);
    const row = { ...details, openingId, userId, statement: '', createdAt: tx.now };
    return lockApplicant(tx, await insertApplicant(tx.db, { ...row, stage: 'applied' }));
  },

  async update(tx, edit) {
    const before = await lockApplicant(tx, edit.id);
    const current = { ...before, fileId: before.cv?.id };
    const { id, notesWere, confirmed, ...changes } = mergeEdit(tx, applicantsApi.update, edit, current);
    const { email = before.email, notes = before.notes, fileId } = changes;
    if (notesWere !== undefined && notesWere !== before.notes && notes !== before.notes)
      throw conflict('changed', 'Someone else has changed these notes. Copy your text, then open the applicant again.');
    if (email !== before.email && !before.correctable)
      throw invalid({ email: 'This applicant has an account. Change the address under People.' });
    const userId = email === before.email ? undefined : await checkAddress(tx, before.openingId, email, confirmed);
    if (fileId && fileId !== before.cv?.id) await ownUpload(tx, fileId);
    await updateApplicant(tx.db, id, { ...changes, notes, userId });
    return lockApplicant(tx, id);
  },

  async move(tx, { id, stage }) {
    const before = await lockApplicant(tx, id);
    if (stage === before.stage) return before;
    const { title } = found(await findOpening(tx, before.openingId), 'opening');
    await updateApplicant(tx.db, id, { stage });
    const summary = `Moved ${before.name} from ${STAGE_LABELS[before.stage]} to ${STAGE_LABELS[stage]} for ${title}`;
    await audit(tx, { action: 'applicant.move', recordId: id, personId: before.userId ?? undefined, summary });
    await notify(tx, {
      to: { userIds: before.userId ? [before.userId] : [] },
      topic: 'hr',
      title: 'There is news of your application',
      body: `${title}: ${STAGE_LABELS[stage]}.`,
      link: `/openings/${before.openingId}`,
    });
    return { ...before, stage };
  },

  async remove(tx, { id }) {
    const { name, correctable } = await lockApplicant(tx, id);
    if (!correctable) throw conflict('has_account', 'The application of a member of staff stays. Reject it instead.');
    await deleteApplicant(tx.db, id);
    await audit(tx, { action: 'applicant.delete', recordId: id, summary: `Deleted the applicant ${name}` });
    return {};
  },

  createAccount: {
    async staged(context, { id, ...details }) {
      const password = await temporaryPassword(context);
      return commit(context, async (tx) => {
        const { name, stage, userId } = await lockApplicant(tx, id);
        if (userId) throw conflict('has_account', `${name} already has an account.`);
        if (stage !== 'hired') throw conflict('not_hired', 'Move the applicant to Hired first.');
        const person = await addPerson(tx, { ...details, name, ...password.stored });
        await updateApplicant(tx.db, id, { userId: person.id });
        return { ...person, temporaryPassword: password.plain };
      });
    },
  },
};
