import type { Parsed } from '#models/base/contract';
import { groupBy } from '#models/base/group-by';
import { idsOf } from '#models/base/ids';
import { conflict, found, invalid } from '#models/base/refusal';
import { fold } from '#models/base/search';
import { MOST_GROUPS } from '#models/courses/groups';
import { courseGroupsApi } from '#models/courses/groups.api';
import { findOwnCourse, type CourseRow } from '../../data/courses/courses';
import {
  beginSpells,
  deleteGroup,
  endSpells,
  findOwnGroup,
  groupIdsByStudent,
  groupsOf,
  groupsWithPastWork,
  handOverClasses,
  insertGroup,
  isGroupInUse,
  studentsEverIn,
  studentsToGroup,
  teachersOf,
  updateGroup,
  type GroupRow,
} from '../../data/courses/groups';
import { applyGroupDueTimes } from '../../data/coursework/due-times';
import { lockRow } from '../../data/query/locks';
import { wholeList } from '../../data/query/paging';
import { followAbsencesOf } from '../attendance/absences/consequences';
import { audit } from '../engine/audit';
import type { Context, Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { mergeEdit } from '../engine/merge-edit';
import { notify } from '../engine/notify';
import { tell } from '../engine/transaction';

export type Arrangement = Omit<Parsed<typeof courseGroupsApi.arrange>, 'id'>;

/** Gives the groups, having checked that each is of this course. */
export async function checkGroups(
  { db }: Context,
  courseId: string,
  groupIds: string[],
  field: string,
): Promise<GroupRow[]> {
  if (groupIds.length === 0) return [];
  const named = (await groupsOf(db, courseId)).filter(({ id }) => groupIds.includes(id));
  if (named.length < new Set(groupIds).size)
    throw invalid({ [field]: 'That group is no longer in this course. Choose another.' });
  return named;
}

export async function checkTeacher(
  { db }: Context,
  courseId: string,
  teacherId: string | null | undefined,
): Promise<void> {
  if (teacherId && !(await teachersOf(db, [courseId])).some(({ userId }) => userId === teacherId))
    throw invalid({ teacherId: "Choose one of the course's lecturers." });
}

/** Gives every group of that kind, after making those that are new. */
async function ensureGroups({ db }: Tx, courseId: string, { kind: typed, groups }: Arrangement): Promise<GroupRow[]> {
  const existing = await groupsOf(db, courseId);
  const kind = existing.find((group) => fold(group.kind) === fold(typed))?.kind ?? typed;
  const byName = new Map(existing.map((group) => [fold(group.name), group]));
  for (const { name } of groups) {
    const namesake = byName.get(fold(name));
    if (namesake && namesake.kind !== kind)
      throw invalid({ groups: `${namesake.name} is already the name of another kind of group.` }, 'duplicate');
    if (namesake) continue;
    if (byName.size >= MOST_GROUPS) throw invalid({ groups: `A course has at most ${MOST_GROUPS} groups.` });
    const group = { courseId, kind, name, teacherId: null };
    byName.set(fold(name), { ...group, id: await insertGroup(db, group), teacherName: null });
  }
  return [...byName.values()].filter((group) => group.kind === kind);
}

/** Gives how many students changed group. Lock the course first. */
export async function arrangeGroups(
  tx: Tx,
  { id: courseId, code }: CourseRow,
  arrangement: Arrangement,
): Promise<number> {
  const { db, now } = tx;
  const { groups: wanted, ungroupedIds = [], fromTheStart } = arrangement;
  const groups = await ensureGroups(tx, courseId, arrangement);
  const groupIds = idsOf(groups);
  const places = [
    ...wanted.flatMap(({ name, studentIds }) => {
      const group = groups.find((each) => fold(each.name) === fold(name));
      return studentIds.map((studentId) => ({ studentId, group }));
    }),
    ...ungroupedIds.map((studentId) => ({ studentId, group: undefined })),
  ];
  if (new Set(places.map(({ studentId }) => studentId)).size < places.length)
    throw invalid({ groups: 'A student can be in only one group of each kind.' });
  // Someone who has left since the screen was opened fails nobody else.
  const enrolled = new Set((await studentsToGroup(tx, courseId)).map(({ studentId }) => studentId));
  const present = places.filter(({ studentId }) => enrolled.has(studentId));
  const current = await groupIdsByStudent(db, courseId);
  const moves = present.filter(
    ({ studentId, group }) => current.get(studentId)?.find((id) => groupIds.includes(id)) !== group?.id,
  );

  // A first placing reaches back to the start, unless that would hand the student work that is already overdue.
  const [placedBefore, withPastWork] = [
    await studentsEverIn(db, groupIds),
    await groupsWithPastWork(db, groupIds, now),
  ];
  const rewritten = fromTheStart ? present : moves;
  await endSpells(
    db,
    groupIds,
    rewritten.map(({ studentId }) => studentId),
    fromTheStart ? '' : now,
  );
  await beginSpells(
    db,
    rewritten.flatMap(({ studentId, group }) => {
      if (!group) return [];
      const isFromNow = !fromTheStart && (placedBefore.has(studentId) || withPastWork.has(group.id));
      return [{ groupId: group.id, studentId, since: isFromNow ? now : '' }];
    }),
  );
  await applyGroupDueTimes(db, courseId);
  await followAbsencesOf(
    tx,
    courseId,
    rewritten.map(({ studentId }) => studentId),
  );

  await audit(
    tx,
    rewritten.map(({ studentId, group }) => ({
      action: 'enrolment.group' as const,
      recordId: courseId,
      personId: studentId,
      summary: group ? `Put in ${group.name} of ${code}` : `Taken out of their group in ${code}`,
      details: { fromTheStart: !!fromTheStart },
    })),
  );
  for (const [group, moved] of groupBy(moves, (move) => move.group))
    await notify(tx, {
      to: { userIds: moved.map(({ studentId }) => studentId) },
      topic: 'classes',
      title: group ? `You are now in ${group.name} of ${code}` : `You have been taken out of your group in ${code}`,
      body: 'Your timetable and due times follow your group.',
      link: `/courses/${courseId}`,
    });
  tell(tx, { courseId });
  return moves.length;
}

export const courseGroupsHandlers: Handlers<Omit<typeof courseGroupsApi, 'import'>> = {
  async list(context, { id }) {
    found(await findOwnCourse(context, id), 'course');
    const groups = await groupIdsByStudent(context.db, id);
    const students = (await studentsToGroup(context, id)).map((student) => ({
      ...student,
      groupIds: groups.get(student.studentId) ?? [],
    }));
    return { ...wholeList(await groupsOf(context.db, id)), students };
  },

  async arrange(tx, { id, ...arrangement }) {
    await lockRow(tx.db, 'courses', id);
    const moved = await arrangeGroups(tx, found(await findOwnCourse(tx, id), 'course'), arrangement);
    return { ...wholeList(await groupsOf(tx.db, id)), moved };
  },

  async update(tx, edit) {
    const { courseId } = found(await findOwnGroup(tx, edit.id), 'group');
    await lockRow(tx.db, 'courses', courseId);
    const before = found(await findOwnGroup(tx, edit.id), 'group');
    const group = { ...before, ...mergeEdit(tx, courseGroupsApi.update, edit, before) };
    if ((await groupsOf(tx.db, courseId)).some(({ id, name }) => id !== group.id && fold(name) === fold(group.name)))
      throw invalid({ name: 'Another group of this course has that name.' }, 'duplicate');
    await updateGroup(tx.db, group);
    if (group.teacherId !== before.teacherId) {
      await checkTeacher(tx, courseId, group.teacherId);
      await handOverClasses(tx.db, group, before.teacherId, tx.now);
      const { code } = found(await findOwnCourse(tx, courseId), 'course');
      const to = { userIds: group.teacherId ? [group.teacherId] : [] };
      await notify(tx, {
        to,
        topic: 'classes',
        title: `You now teach ${group.name} of ${code}`,
        link: `/courses/${courseId}`,
      });
    }
    tell(tx, { courseId });
    return found(await findOwnGroup(tx, group.id), 'group');
  },

  async remove(tx, { id }) {
    const { courseId, name } = found(await findOwnGroup(tx, id), 'group');
    await lockRow(tx.db, 'courses', courseId);
    if (await isGroupInUse(tx.db, id))
      throw conflict(
        'has_history',
        `${name} has classes, assignments or due times of its own, so it cannot be deleted.`,
      );
    await deleteGroup(tx.db, id);
    await audit(tx, { action: 'course.group', recordId: courseId, summary: `Deleted the group ${name}` });
    tell(tx, { courseId });
    return {};
  },
};
