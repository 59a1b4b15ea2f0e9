import type { Opening } from '#models/hr/recruitment';
import { openingsApi } from '#models/hr/recruitment.api';
import { conflict, found, invalid, forbidden } from '#models/base/refusal';
import { STAFF } from '#models/access/roles';
import { fold } from '#models/base/search';
import { lockRow } from '../../data/query/locks';
import {
  deleteOpening,
  findApplicants,
  findOpening,
  insertApplicant,
  insertOpening,
  listOpenings,
  updateOpening,
} from '../../data/hr/recruitment';
import type { Tx, Context } from '../engine/context';
import { ownUpload } from '../files/files';
import { checkDepartment } from '../people/groups';
import type { Handlers } from '../engine/handlers';
import { mergeEdit } from '../engine/merge-edit';
import { notify, withdrawNotices } from '../engine/notify';
import { describeDate } from '../engine/time';
import { tell } from '../engine/transaction';
import { recipientIds } from '../../data/messages/recipients';

export async function lockOpening(tx: Tx, id: string): Promise<Opening> {
  await lockRow(tx.db, 'openings', id);
  return found(await findOpening(tx, id), 'opening');
}

/** Those in HR who have not applied for this opening themselves. */
async function impartialRecruiters({ db, today }: Tx, openingId: string): Promise<string[]> {
  const parties = (await findApplicants(db, { openingId })).map(({ userId }) => userId);
  return (await recipientIds(db, { duty: 'hr' }, today)).filter((id) => !parties.includes(id));
}

/** Nobody judges a matter in which they are a party. To an applicant, their rivals do not exist. */
export async function isPartyTo({ db, user }: Context, openingId: string): Promise<boolean> {
  const applicants = await findApplicants(db, { openingId });
  return applicants.some(({ userId, email }) => userId === user.id || email === user.email);
}

export async function checkImpartial(context: Context, openingId: string): Promise<void> {
  if (await isPartyTo(context, openingId))
    throw forbidden('You have applied for this opening, so someone else must manage it.');
}

export const openingsHandlers: Handlers<typeof openingsApi> = {
  list: listOpenings,

  async read(context, { id }) {
    const opening = found(await findOpening(context, id), 'opening');
    const [own] = opening.ownStage ? await findApplicants(context.db, { openingId: id, userId: context.user.id }) : [];
    return { ...opening, application: own ?? null };
  },

  async create(tx, post) {
    if (post.closesAt < tx.today) throw invalid({ closesAt: 'Choose today or a later date.' });
    await checkDepartment(tx.db, post.departmentId);
    const id = await insertOpening(tx.db, { ...post, search: fold(post.title), closed: false });
    await notify(tx, {
      to: { roles: ['faculty'] },
      topic: 'hr',
      title: `New opening: ${post.title}`,
      body: `Applications close on ${describeDate(post.closesAt)}.`,
      link: `/openings/${id}`,
    });
    return found(await findOpening(tx, id), 'opening');
  },

  async update(tx, edit) {
    const before = await lockOpening(tx, edit.id);
    await checkImpartial(tx, edit.id);
    const { id, status, ...changes } = mergeEdit(tx, openingsApi.update, edit, before);
    const { title, closesAt } = { ...before, ...changes };
    if (status === 'open' && closesAt < tx.today)
      throw invalid({ closesAt: 'To reopen it, choose today or a later closing date.' });
    await checkDepartment(tx.db, changes.departmentId);
    await updateOpening(tx.db, id, { ...changes, search: fold(title), closed: status && status === 'closed' });
    tell(tx, { roles: STAFF });
    return found(await findOpening(tx, id), 'opening');
  },

  async remove(tx, { id }) {
    await checkImpartial(tx, id);
    if ((await lockOpening(tx, id)).applicantCount)
      throw conflict('has_applicants', 'This opening has applicants. Close it instead.');
    await deleteOpening(tx.db, id);
    await withdrawNotices(tx, `/openings/${id}`, { roles: STAFF });
    return {};
  },

  async apply(tx, { id: openingId, fileId, statement }) {
    const { id: userId, name, email } = tx.user;
    const opening = await lockOpening(tx, openingId);
    if (opening.status === 'closed') throw invalid({ id: 'This opening has closed.' }, 'closed');
    if (opening.ownStage ?? (await findApplicants(tx.db, { openingId, email })).length > 0)
      throw invalid({ id: 'You have already applied for this opening.' }, 'duplicate');
    const cv = await ownUpload(tx, fileId);
    const application = { openingId, statement, stage: 'applied', createdAt: tx.now } as const;
    const id = await insertApplicant(tx.db, { ...application, userId, name, email, fileId, notes: '' });
    await notify(tx, {
      to: { userIds: await impartialRecruiters(tx, openingId) },
      topic: 'hr',
      title: `New application for ${opening.title}`,
      body: `From ${name}.`,
      link: `/openings/${openingId}`,
    });
    return { ...application, id, cv };
  },
};
