import type { Parsed } from '#models/base/contract';
import { idsOf } from '#models/base/ids';
import { peopleApi, type Person } from '#models/people/people.api';
import { LIMITS } from '#models/base/limits';
import { conflict, found, invalid } from '#models/base/refusal';
import { ADMIN, ROLE_LABELS } from '#models/access/roles';
import { hasActed } from '../../data/operations/audit';
import { listCourses } from '../../data/courses/courses';
import { deletePasswordLinksOf } from '../../data/accounts/credentials';
import { findGroup } from '../../data/people/groups';
import { emptyInbox } from '../../data/messages/inbox';
import { lockName, lockRow } from '../../data/query/locks';
import { forgetChosenTiles } from '../../data/accounts/preferences';
import { recipientIds } from '../../data/messages/recipients';
import { asMember } from '../../data/query/scopes';
import { deleteSignInsOf } from '../../data/accounts/sign-ins';
import {
  deleteUser,
  findUser,
  idsWithRole,
  insertUser,
  listPeople,
  setUsersActive,
  updateUser,
  type NewUser,
} from '../../data/people/users';
import { audit, changedFields } from '../engine/audit';
import type { SystemContext, Tx } from '../engine/context';
import { checkDepartment } from './groups';
import type { Handlers } from '../engine/handlers';
import { accessOf, invite, slipsPdf } from '../accounts/invitations';
import { mergeEdit } from '../engine/merge-edit';
import { resetPassword, temporaryPassword } from '../accounts/passwords';
import { commit, tell } from '../engine/transaction';

type Changes = Omit<Parsed<typeof peopleApi.update>, 'id' | 'opened'>;

async function readPerson(context: SystemContext, id: string): Promise<Person> {
  return found((await listPeople(context.db, { id, limit: 2, offset: 0 }, accessOf(context))).items[0], 'person');
}

async function checkDetails({ db }: Tx, details: NewUser, ownId?: string): Promise<void> {
  for (const field of ['email', 'studentNo'] as const) {
    const value = details[field];
    const holder = value && (await findUser(db, field, value));
    if (holder && holder.id !== ownId) throw invalid({ [field]: `${holder.name} already has ${value}.` }, 'duplicate');
  }
  await checkDepartment(db, details.departmentId);
  if (!details.cohortId) return;
  if (details.role !== 'student') throw invalid({ cohortId: 'Only a student can be in a cohort.' });
  if (!(await findGroup(db, 'cohorts', details.cohortId))) throw invalid({ cohortId: 'That cohort no longer exists.' });
}

export async function addPerson(tx: Tx, details: NewUser): Promise<Person> {
  await checkDetails(tx, details);
  const { id, name, role } = await insertUser(tx.db, details, tx.now);
  await audit(tx, {
    action: 'user.create',
    recordId: id,
    personId: id,
    summary: `Added ${name} (${ROLE_LABELS[role]})`,
  });
  return readPerson(tx, id);
}

async function keepAnAdministrator(tx: Tx, leaving: Person, field: string): Promise<void> {
  if (leaving.role !== 'admin' || !leaving.active) return;
  await lockName(tx.db, 'administrators');
  const others = (await recipientIds(tx.db, { roles: ADMIN }, tx.today)).filter((id) => id !== leaving.id);
  if (others.length === 0)
    throw invalid({ [field]: 'This is the last active administrator. Add another first.' }, 'last_admin');
}

async function checkChangeOfStanding(tx: Tx, before: Person, { role = before.role, active }: Changes): Promise<void> {
  if (active === false || role !== before.role)
    await keepAnAdministrator(tx, before, active === false ? 'active' : 'role');
  if ((role === 'student') === (before.role === 'student')) return;
  const { items } = await listCourses(
    { ...tx, user: asMember(before) },
    { archived: false, limit: LIMITS.pageRows, offset: 0 },
  );
  const running = items.find(({ termEnd }) => termEnd >= tx.today);
  if (running)
    throw invalid({ role: `Take ${before.name} off ${running.code} and their other current courses first.` });
}

async function setManyActive(tx: Tx, userIds: string[], active: boolean): Promise<number> {
  const verb = active ? 'Reactivate' : 'Deactivate';
  if ((await idsWithRole(tx.db, userIds, ADMIN)).length > 0)
    throw invalid({ userIds: `${verb} administrators one at a time, from their own page.` });
  const people = await setUsersActive(tx.db, userIds, active);
  if (active) await deleteSignInsOf(tx.db, idsOf(people));
  const entry = { action: 'user.update', details: { active: { from: !active, to: active } } } as const;
  await audit(
    tx,
    people.map(({ id, name }) => ({ ...entry, recordId: id, personId: id, summary: `${verb}d ${name}` })),
  );
  tell(tx, { userIds: idsOf(people) });
  return people.length;
}

export const peopleHandlers: Handlers<typeof peopleApi> = {
  list: (context, filter) => listPeople(context.db, filter, accessOf(context)),
  invite,
  slips: { staged: slipsPdf },
  read: (context, { id }) => readPerson(context, id),

  create: {
    async staged(context, { invite: isInvited, ...details }) {
      const password = isInvited ? undefined : await temporaryPassword(context);
      return commit(context, async (tx) => ({
        ...(await addPerson(tx, { ...details, ...password?.stored })),
        temporaryPassword: password?.plain,
      }));
    },
  },

  async update(tx, edit) {
    await lockRow(tx.db, 'users', edit.id);
    const before = await readPerson(tx, edit.id);
    const { id, ...given } = mergeEdit(tx, peopleApi.update, edit, before);
    const changes: Changes = given.role && given.role !== 'student' ? { cohortId: null, ...given } : given;
    await checkDetails(tx, { ...before, ...changes }, id);
    await checkChangeOfStanding(tx, before, changes);
    await updateUser(tx.db, before, changes);
    // Sign-ins are kept while the account is inactive, so that its devices can be told why they are refused.
    if (changes.active && !before.active) await deleteSignInsOf(tx.db, [id]);
    // An administrator's notices name other people's leave, payments and applications.
    if (before.role === 'admin' && changes.role && changes.role !== 'admin') await emptyInbox(tx.db, id);
    if (changes.role && changes.role !== before.role) await forgetChosenTiles(tx.db, id);
    if (changes.email && changes.email !== before.email) await deletePasswordLinksOf(tx.db, id);

    const details = changedFields(before, changes);
    const verb = 'active' in details ? (changes.active ? 'Reactivated' : 'Deactivated') : 'Edited';
    if (Object.keys(details).length > 0)
      await audit(tx, {
        action: 'user.update',
        recordId: id,
        personId: id,
        summary: `${verb} ${before.name}`,
        details,
      });
    tell(tx, { userIds: [id] });
    return readPerson(tx, id);
  },

  deactivate: async (tx, { userIds }) => ({ deactivated: await setManyActive(tx, userIds, false) }),

  reactivate: async (tx, { userIds }) => ({ reactivated: await setManyActive(tx, userIds, true) }),

  async remove(tx, { id }) {
    const person = await readPerson(tx, id);
    if (person.passwordState === 'chosen' || (await hasActed(tx.db, id)))
      throw conflict('has_history', `${person.name} has used this account. Deactivate it instead.`);
    await keepAnAdministrator(tx, person, 'id');
    await deleteUser(tx.db, id);
    await audit(tx, { action: 'user.delete', recordId: id, personId: id, summary: `Deleted ${person.name}` });
    return {};
  },

  issueTemporaryPassword: {
    async staged(context, { id }) {
      const { name } = found(await findUser(context.db, 'id', id), 'person');
      const password = await temporaryPassword(context);
      return commit(context, async (tx) => {
        await resetPassword(tx, id, password.stored);
        await audit(tx, {
          action: 'password.temporary',
          personId: id,
          summary: `Issued a temporary password to ${name}`,
        });
        return { temporaryPassword: password.plain };
      });
    },
  },
};
