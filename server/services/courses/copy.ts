import { addDays, daysBetween, mondayOf } from '#models/base/days';
import { mapById } from '#models/base/ids';
import { fold } from '#models/base/search';
import { copyOf, copyRows, type Copies } from '../../data/courses/copy';
import { groupsOfCourses, teachersOf } from '../../data/courses/groups';
import { applyGroupDueTimes } from '../../data/coursework/due-times';
import { copyPlans } from '../../data/results/plans';
import type { Tx } from '../engine/context';
import { instantAt, wallClockIn } from '../engine/time';

export interface CourseCopy {
  courses: Copies;
  groups: Copies;
  assignments: Copies;
  /** The course of each original assignment. */
  courseOf: ReadonlyMap<string, string>;
  /** When each original assignment was set, if that was before it fell due. */
  setAt: ReadonlyMap<string, string>;
  /** The same weekday and time, in the same week of the new term. Takes the original course's id. */
  shift(courseId: string, instant: string): string;
  /** That person, if they teach the copy of this course. */
  teacherFor(courseId: string, teacherId: string | null): string | null;
}

/** What else belongs to a course or to its assignments, and comes with them. */
const COPIERS: ((tx: Tx, copy: CourseCopy) => Promise<unknown>)[] = [
  ({ db }, { assignments }) => copyRows(db, 'assignmentFiles', ['assignmentId', assignments]),
  ({ db }, copy) =>
    copyRows(db, 'quizzes', ['assignmentId', copy.assignments], ({ assignmentId, opensAt }) => {
      // One that opened when it was set, in week 8, must not be open from the first day.
      const opened = opensAt ?? copy.setAt.get(assignmentId);
      return { opensAt: opened ? copy.shift(copy.courseOf.get(assignmentId) ?? '', opened) : null };
    }),
  ({ db }, { assignments }) => copyRows(db, 'quizQuestions', ['assignmentId', assignments]),
  ({ db }, { courses, assignments }) => copyPlans(db, courses, assignments),
];

/** A group that the new course already has, by its name, stands in for the original's. */
async function copyGroups({ db }: Tx, courses: Copies, teacherFor: CourseCopy['teacherFor']): Promise<Copies> {
  const existing = await groupsOfCourses(db, [...courses.values()]);
  const reused: Copies = new Map();
  const made = await copyRows(db, 'courseGroups', ['courseId', courses], ({ id, courseId, name, teacherId }) => {
    const namesake = existing.find(
      (group) => group.courseId === courses.get(courseId) && fold(group.name) === fold(name),
    );
    if (!namesake) return { teacherId: teacherFor(courseId, teacherId) };
    reused.set(id, namesake.id);
    return undefined;
  });
  return new Map([...reused, ...made]);
}

/** Copies what the lecturers made, and nothing of any student. Files are shared, not copied. */
export async function copyContent(
  tx: Tx,
  originals: { id: string; termStart: string }[],
  courses: Copies,
  termStart: string,
): Promise<CourseCopy> {
  const { db, now: createdAt } = tx;
  const { timeZone } = tx.institution;
  const byId = mapById(originals);
  const shift: CourseCopy['shift'] = (courseId, instant) => {
    const days = daysBetween(mondayOf(byId.get(courseId)?.termStart ?? termStart), mondayOf(termStart));
    const [date = '', time] = wallClockIn(timeZone, instant).split('T');
    return instantAt(timeZone, addDays(date, days), time);
  };
  const teachers = new Set(
    (await teachersOf(db, [...courses.values()])).map(({ courseId, userId }) => `${courseId} ${userId}`),
  );
  const teacherFor: CourseCopy['teacherFor'] = (courseId, teacherId) =>
    teachers.has(`${courses.get(courseId)} ${teacherId}`) ? teacherId : null;

  const groups = await copyGroups(tx, courses, teacherFor);
  const units = await copyRows(db, 'units', ['courseId', courses], ({ courseId, appearsAt }) => ({
    appearsAt: appearsAt && shift(courseId, appearsAt),
  }));
  const materials = await copyRows(db, 'materials', ['courseId', courses], ({ courseId, unitId, appearsAt }) => ({
    unitId: copyOf(units, unitId),
    appearsAt: appearsAt && shift(courseId, appearsAt),
    createdAt,
  }));
  await copyRows(db, 'materialPictures', ['materialId', materials]);

  const courseOf = new Map<string, string>();
  const setAt = new Map<string, string>();
  const assignments = await copyRows(
    db,
    'assignments',
    ['courseId', courses],
    ({ id, courseId, unitId, groupId, dueAt, createdAt: set }) => {
      courseOf.set(id, courseId);
      if (set < dueAt) setAt.set(id, set);
      return {
        unitId: copyOf(units, unitId),
        groupId: copyOf(groups, groupId),
        dueAt: shift(courseId, dueAt),
        createdAt,
      };
    },
  );
  const timed = new Set<string>();
  await copyRows(db, 'groupDueTimes', ['assignmentId', assignments], ({ assignmentId, groupId, dueAt }) => {
    const courseId = courseOf.get(assignmentId) ?? '';
    timed.add(courses.get(courseId) ?? '');
    return { groupId: groups.get(groupId), dueAt: shift(courseId, dueAt) };
  });
  for (const courseId of timed) await applyGroupDueTimes(db, courseId);

  const copy = { courses, groups, assignments, courseOf, setAt, shift, teacherFor };
  for (const copier of COPIERS) await copier(tx, copy);
  return copy;
}
