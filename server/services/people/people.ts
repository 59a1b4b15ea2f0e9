import type { Parsed } from '#models/base/contract';
import { studentNoKey } from '#models/people/user';
import { counted, listedFew } from '#models/base/plural';
import { idsOf } from '#models/base/ids';
import { peopleApi, type Person } from '#models/people/people.api';
import { conflict, found, invalid } from '#models/base/refusal';
import { ADMIN, ROLE_LABELS } from '#models/access/roles';
import { isAdministrator } from '#models/access/who';
import { hasActed } from '../../data/operations/audit';
import { deletePasswordLinksOf } from '../../data/accounts/credentials';
import { findGroup } from '../../data/people/groups';
import { lockName, lockRow } from '../../data/query/locks';
import { deleteSignInsOf } from '../../data/accounts/sign-ins';
import {
  deleteUser,
  findUser,
  holdersOfStudentNo,
  idsWithRole,
  insertUser,
  listPeople,
  setUsersActive,
  updateUser,
  type NewUser,
} from '../../data/people/users';
import { audit, changedFields } from '../engine/audit';
import type { Tx, Context } from '../engine/context';
import { checkDepartment } from './groups';
import type { Handlers } from '../engine/handlers';
import { accessOf, invite, slipsPdf } from '../accounts/invitations';
import { mergeEdit } from '../engine/merge-edit';
import { resetPassword, temporaryPassword } from '../accounts/passwords';
import { commit, tell } from '../engine/transaction';
import { checkKeeps, checkKeepsAll, keptPerson, lockKeptPerson } from './keepers';
import { tellOfCredentials } from '../accounts/credential-notices';
import { checkChangeOfPost, followChangeOfPost, keepASystemHolder, tellOfDuties } from './standing';
import { keepPlacements } from '../../data/people/placements';
import { putOnProgramme } from '../programmes/programmes';
import { takeNumbers } from './students/numbers';
import { endLinksOf } from '../accounts/password-links';
import { codesTaughtBy } from '../../data/courses/term-courses';

type Changes = Omit<Parsed<typeof peopleApi.update>, 'id' | 'opened' | 'confirmed'>;

async function readPerson(context: Context, id: string): Promise<Person> {
  return found((await listPeople(context.db, { id, limit: 2, offset: 0 }, accessOf(context))).items[0], 'person');
}

async function checkDetails({ db }: Tx, details: NewUser, before?: Person): Promise<void> {
  const { email, studentNo } = details;
  const isNewNumber = studentNo && studentNo !== before?.studentNo;
  if (isNewNumber) await lockName(db, `student number ${studentNoKey(studentNo)}`);
  const holders = {
    email: [await findUser(db, 'email', email)],
    studentNo: isNewNumber ? await holdersOfStudentNo(db, studentNo) : [],
  };
  for (const field of ['email', 'studentNo'] as const) {
    const holder = holders[field].find((other) => other && other.id !== before?.id);
    if (holder) throw invalid({ [field]: `${holder.name} already has ${holder[field]}.` }, 'duplicate');
  }
  if (details.duties?.length && !isAdministrator(details.role))
    throw invalid({ duties: 'Only an administrator holds duties.' });
  await checkDepartment(db, details.departmentId);
  if (!details.cohortId) return;
  if (details.role !== 'student') throw invalid({ cohortId: 'Only a student can be in a cohort.' });
  if (!(await findGroup(db, 'cohorts', details.cohortId))) throw invalid({ cohortId: 'That cohort no longer exists.' });
}

export async function addPerson(
  tx: Tx,
  { programmeId, ...details }: NewUser & Pick<Changes, 'programmeId'>,
): Promise<Person> {
  checkKeeps(tx, details.role);
  await checkDetails(tx, details);
  const [studentNo] = details.role === 'student' && !details.studentNo ? await takeNumbers(tx, 1) : [details.studentNo];
  const { id, name, role } = await insertUser(tx.db, { ...details, studentNo }, tx.now);
  if (programmeId) await putOnProgramme(tx, [id], programmeId);
  await audit(tx, {
    action: 'user.create',
    recordId: id,
    personId: id,
    summary: `Added ${name} (${ROLE_LABELS[role]})`,
    details: details.duties?.length ? { duties: details.duties } : undefined,
  });
  const person = await readPerson(tx, id);
  if (person.duties.length > 0) await tellOfDuties(tx, person);
  return person;
}

/** Their posts would go with them, and leave the courses with nobody to teach them. */
async function checkTeachesNothing(tx: Tx, person: Person): Promise<void> {
  const codes = await codesTaughtBy(tx.db, person.id);
  if (codes.length === 0) return;
  const courses = `${counted(codes.length, 'course')}: ${listedFew(codes)}`;
  throw conflict(
    'has_history',
    `${person.name} teaches ${courses}. Give those to someone else first, or deactivate the account.`,
  );
}

async function setManyActive(tx: Tx, userIds: string[], active: boolean): Promise<number> {
  const verb = active ? 'Reactivate' : 'Deactivate';
  if ((await idsWithRole(tx.db, userIds, ADMIN)).length > 0)
    throw invalid({ userIds: `${verb} administrators one at a time, from their own page.` });
  await checkKeepsAll(tx, userIds);
  const people = await setUsersActive(tx.db, userIds, active);
  if (active) await deleteSignInsOf(tx.db, idsOf(people));
  await endLinksOf(tx, idsOf(people));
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

  async update(tx, { confirmed = false, ...edit }) {
    await lockRow(tx.db, 'users', edit.id);
    const before = await readPerson(tx, edit.id);
    const { id, programmeId, ...given } = mergeEdit(tx, peopleApi.update, edit, before);
    const changes: Changes = {
      ...(given.role && given.role !== 'student' && { cohortId: null }),
      ...(given.role && !isAdministrator(given.role) && { duties: [] }),
      ...given,
    };
    await checkChangeOfPost(tx, before, { ...before, ...changes }, confirmed);
    await checkDetails(tx, { ...before, ...changes }, before);
    const details = changedFields(before, changes);
    if ('cohortId' in details || 'departmentId' in details) await keepPlacements(tx.db, [id], tx.today);
    await updateUser(tx.db, before, changes);
    if (programmeId !== undefined && programmeId !== before.programmeId) await putOnProgramme(tx, [id], programmeId);
    // Sign-ins are kept while the account is inactive, so that its devices can be told why they are refused.
    if (changes.active && !before.active) await deleteSignInsOf(tx.db, [id]);
    if (changes.active !== undefined && changes.active !== before.active) await endLinksOf(tx, [id]);
    await followChangeOfPost(tx, before, { ...before, ...changes });
    if (changes.email && changes.email !== before.email) {
      await deletePasswordLinksOf(tx.db, [id]);
      await tellOfCredentials(tx, id, 'Your e-mail address was changed', before.email);
    }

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
    await lockKeptPerson(tx, id);
    const person = await readPerson(tx, id);
    if (person.passwordState === 'chosen' || (await hasActed(tx.db, id)))
      throw conflict('has_history', `${person.name} has used this account. Deactivate it instead.`);
    await checkTeachesNothing(tx, person);
    await keepASystemHolder(tx, person, 'id');
    await deleteUser(tx.db, id);
    await audit(tx, { action: 'user.delete', recordId: id, personId: id, summary: `Deleted ${person.name}` });
    return {};
  },

  issueTemporaryPassword: {
    async staged(context, { id }) {
      await keptPerson(context, id);
      const password = await temporaryPassword(context);
      return commit(context, async (tx) => {
        const { name } = await lockKeptPerson(tx, id);
        await resetPassword(tx, id, password.stored);
        await tellOfCredentials(tx, id, 'You were given a temporary password');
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
