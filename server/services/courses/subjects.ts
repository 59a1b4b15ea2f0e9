import { groupBy } from '#models/base/group-by';
import { conflict, found, invalid } from '#models/base/refusal';
import { counted } from '#models/base/plural';
import { codeKey, type Course } from '#models/courses/course';
import { subjectsApi } from '#models/courses/subjects.api';
import {
  deleteSubject,
  fillUnknownCredits,
  findSubject,
  findSubjectCoded,
  insertSubject,
  listSubjects,
  prerequisitesOf,
  setPrerequisites,
  subjectsWithIds,
  updateSubject,
  type SubjectRow,
} from '../../data/courses/subjects';
import { findGroup } from '../../data/people/groups';
import { lockName } from '../../data/query/locks';
import { audit, changedFields } from '../engine/audit';
import type { Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { mergeEdit } from '../engine/merge-edit';

type Described = Pick<Course, 'code' | 'title' | 'credits'>;

/** Codes and prerequisites are rules over the whole catalogue. */
export function lockCatalogue({ db }: Tx): Promise<void> {
  return lockName(db, 'subjects');
}

/** The subject of this code, which is made from the course if there is none. */
export async function subjectIdFor(tx: Tx, code: string, { title, credits }: Described): Promise<string> {
  await lockCatalogue(tx);
  const known = await findSubjectCoded(tx.db, code);
  return known?.id ?? insertSubject(tx.db, { code, title, credits, departmentId: null });
}

/** A subject that only mirrors its one course follows that course's corrections. Stored results keep their own copy. */
export async function subjectIdAfterEdit(tx: Tx, before: Course, after: Described, named?: string): Promise<string> {
  if (named && codeKey(named) !== codeKey(before.subjectCode)) return subjectIdFor(tx, named, after);
  await lockCatalogue(tx);
  const subject = found(await findSubject(tx.db, before.subjectId), 'subject');
  if (subject.courseCount > 1 || codeKey(subject.code) !== codeKey(before.code)) return subject.id;
  const holder = await findSubjectCoded(tx.db, after.code);
  if (holder && holder.id !== subject.id) return holder.id;
  await updateSubject(tx.db, {
    ...subject,
    code: after.code,
    title: subject.title === before.title ? after.title : subject.title,
    credits: subject.credits === before.credits ? after.credits : subject.credits,
  });
  return subject.id;
}

async function checkDetails({ db }: Tx, { code, departmentId }: Omit<SubjectRow, 'id'>, ownId?: string): Promise<void> {
  const other = await findSubjectCoded(db, code);
  if (other && other.id !== ownId) throw invalid({ code: `${other.title} already has this code.` }, 'duplicate');
  if (departmentId && !(await findGroup(db, 'departments', departmentId)))
    throw invalid({ departmentId: 'Choose a department from the list.' });
}

/** Whether the subject is, through any chain, a prerequisite of itself. */
export async function requiresItself({ db }: Tx, subjectId: string): Promise<boolean> {
  const needs = groupBy(await prerequisitesOf(db), (each) => each.subjectId);
  const neededBy = (id: string): string[] => needs.get(id)?.map(({ prerequisiteId }) => prerequisiteId) ?? [];
  const reached = new Set(neededBy(subjectId));
  for (const id of reached) for (const next of neededBy(id)) reached.add(next);
  return reached.has(subjectId);
}

async function requirePrerequisites(tx: Tx, id: string, prerequisiteIds: string[]): Promise<void> {
  if ((await subjectsWithIds(tx.db, prerequisiteIds)).length < prerequisiteIds.length)
    throw invalid({ prerequisiteIds: 'Choose subjects from the list.' });
  await setPrerequisites(tx.db, id, prerequisiteIds);
  if (await requiresItself(tx, id))
    throw invalid({
      prerequisiteIds: 'This would make the subject a prerequisite of itself, so nobody could take it.',
    });
}

export const subjectsHandlers: Handlers<typeof subjectsApi> = {
  list: ({ db }, filter) => listSubjects(db, filter),
  read: async ({ db }, { id }) => found(await findSubject(db, id), 'subject'),

  async create(tx, { prerequisiteIds = [], departmentId = null, ...details }) {
    await lockCatalogue(tx);
    const subject = { ...details, departmentId };
    await checkDetails(tx, subject);
    const id = await insertSubject(tx.db, subject);
    await requirePrerequisites(tx, id, prerequisiteIds);
    await audit(tx, { action: 'subject.create', recordId: id, summary: `Added the subject ${subject.code}` });
    return found(await findSubject(tx.db, id), 'subject');
  },

  async update(tx, edit) {
    await lockCatalogue(tx);
    const before = found(await findSubject(tx.db, edit.id), 'subject');
    const { id, ...changes } = mergeEdit(tx, subjectsApi.update, edit, before);
    const subject = { ...before, ...changes };
    await checkDetails(tx, subject, id);
    await updateSubject(tx.db, subject);
    if (changes.prerequisiteIds) await requirePrerequisites(tx, id, changes.prerequisiteIds);
    await fillUnknownCredits(tx.db);
    const details = changedFields(before, changes);
    await audit(tx, { action: 'subject.update', recordId: id, summary: `Edited the subject ${subject.code}`, details });
    return found(await findSubject(tx.db, id), 'subject');
  },

  async remove(tx, { id }) {
    await lockCatalogue(tx);
    const { code, courseCount } = found(await findSubject(tx.db, id), 'subject');
    if (courseCount > 0)
      throw conflict(
        'has_history',
        `${code} has ${counted(courseCount, 'course')}. Merge it into another subject instead.`,
      );
    await deleteSubject(tx.db, id);
    await audit(tx, { action: 'subject.delete', recordId: id, summary: `Deleted the subject ${code}` });
    return {};
  },
};
