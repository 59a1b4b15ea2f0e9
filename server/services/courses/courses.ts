import type { Term } from '#models/courses/course';
import { coursesApi } from '#models/courses/courses.api';
import { found, invalid, forbidden } from '#models/base/refusal';
import { STAFF } from '#models/access/roles';
import { can, mayAppoint, SELF_APPOINTMENT } from '#models/access/who';
import { courseContents } from '../../data/courses/course-contents';
import {
  deleteCourse,
  findCourse,
  findCourseCoded,
  findOwnCourse,
  insertCourse,
  listCourses,
  setCourseFaculty,
  updateCourse,
  type CourseRow,
} from '../../data/courses/courses';
import { enrolledStudentIds } from '../../data/courses/enrolments';
import { dropFormerTeachers } from '../../data/courses/groups';
import { fillUnknownCredits } from '../../data/courses/subjects';
import { lockRow } from '../../data/query/locks';
import { asMember } from '../../data/query/scopes';
import { findTerm } from '../../data/courses/terms';
import { findUser, idsWithRole } from '../../data/people/users';
import { audit, changedFields } from '../engine/audit';
import type { Tx } from '../engine/context';
import { enrolStudents } from './enrolments';
import { subjectIdAfterEdit, subjectIdFor } from './subjects';
import type { Handlers } from '../engine/handlers';
import { mergeEdit } from '../engine/merge-edit';
import { tell } from '../engine/transaction';
import { followTerm } from '../timetable/weekly-classes';
import { fillSeats } from '../programmes/registration/waiting-lists';

async function checkPlaceInTerm(
  { db }: Tx,
  { termId, code }: Pick<CourseRow, 'termId' | 'code'>,
  ownId?: string,
): Promise<Term> {
  const term = await findTerm(db, termId);
  if (!term) throw invalid({ termId: 'Choose a term from the list.' });
  const other = await findCourseCoded(db, termId, code);
  if (other && other.id !== ownId)
    throw invalid({ code: `${other.title} already has this code in ${term.name}.` }, 'duplicate');
  return term;
}

async function assignFaculty(tx: Tx, courseId: string, facultyIds: string[]): Promise<void> {
  const staff = await idsWithRole(tx.db, facultyIds, STAFF);
  if (staff.length < facultyIds.length) throw invalid({ facultyIds: 'Only staff can teach a course.' });
  const before = await findCourse(tx, courseId);
  if (staff.some((id) => !mayAppoint(tx.user, id) && !before?.facultyIds.includes(id)))
    throw invalid({ facultyIds: SELF_APPOINTMENT });
  await setCourseFaculty(tx.db, courseId, staff);
  await dropFormerTeachers(tx.db, courseId, tx.now);
}

export const coursesHandlers: Handlers<typeof coursesApi> = {
  async list(context, { personId, ...filter }) {
    if (!personId || context.reach !== 'campus') return listCourses(context, filter);
    if (personId !== context.user.id && !can(context.user, ['records', 'exams', 'hr'])) throw forbidden();
    const person = found(await findUser(context.db, 'id', personId), 'person');
    return listCourses(asMember(context, person), filter);
  },

  async read(context, { id }) {
    const course = found(await findCourse(context, id), 'course');
    const studentIds = context.user.role === 'student' ? undefined : await enrolledStudentIds(context, id);
    return { ...course, studentIds, ...(await courseContents(context, id)) };
  },

  summary: async (context, { id }) => found(await findCourse(context, id), 'course'),

  async create(tx, { facultyIds = [], studentIds = [], subjectCode, ...course }) {
    await checkPlaceInTerm(tx, course);
    const subjectId = await subjectIdFor(tx, subjectCode ?? course.code, course);
    const id = await insertCourse(tx.db, { seats: null, ...course, subjectId, archived: false });
    await fillUnknownCredits(tx.db);
    await assignFaculty(tx, id, facultyIds);
    await enrolStudents(tx, [id], { studentIds });
    await audit(tx, {
      action: 'course.create',
      recordId: id,
      summary: `Added ${course.code}`,
      details: { facultyIds },
    });
    tell(tx, { courseId: id });
    return { ...found(await findCourse(tx, id), 'course'), studentIds };
  },

  async update(tx, edit) {
    await lockRow(tx.db, 'courses', edit.id);
    const before = found(await findCourse(tx, edit.id), 'course');
    const { id, facultyIds, subjectCode, ...changes } = mergeEdit(tx, coursesApi.update, edit, before);
    const course = { ...found(await findOwnCourse(tx, id), 'course'), ...changes };
    // Those who are taken off the course must be told as well.
    tell(tx, { userIds: before.facultyIds });
    const term = await checkPlaceInTerm(tx, course, id);
    await updateCourse(tx.db, { ...course, subjectId: await subjectIdAfterEdit(tx, before, course, subjectCode) });
    await fillUnknownCredits(tx.db);
    if (term.id !== before.termId) await followTerm(tx, [id], { start: before.termStart, end: before.termEnd }, term);
    if (facultyIds) await assignFaculty(tx, id, facultyIds);
    if (changes.seats !== undefined) await fillSeats(tx, [id]);
    await audit(tx, {
      action: 'course.update',
      recordId: id,
      summary: `Edited ${course.code}`,
      details: changedFields(before, { ...changes, facultyIds, subjectCode }),
    });
    tell(tx, { courseId: id });
    return found(await findCourse(tx, id), 'course');
  },

  async remove(tx, { id }) {
    const { code, facultyIds } = found(await findCourse(tx, id), 'course');
    tell(tx, { userIds: [...facultyIds, ...(await enrolledStudentIds(tx, id))] });
    await deleteCourse(tx.db, id);
    await audit(tx, { action: 'course.delete', recordId: id, summary: `Deleted ${code}` });
    return {};
  },
};
