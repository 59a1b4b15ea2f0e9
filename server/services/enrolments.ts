import type { enrolmentsApi } from '#models/courses.api';
import { addDays } from '#models/days';
import { found, invalid } from '#models/refusal';
import { STUDENT } from '#models/roles';
import { findOwnCourse } from '../data/courses';
import { cohortNewcomerIds, enrol, listEnrolments, searchOwnStudents, withdraw } from '../data/enrolments';
import { idsWithRole } from '../data/users';
import { audit } from './audit';
import type { Tx } from './context';
import type { Handlers } from './handlers';
import { tell } from './transaction';

export async function enrolStudents(
  tx: Tx,
  courseId: string,
  studentIds: string[],
  from: string | null,
): Promise<string[]> {
  const students = await idsWithRole(tx.db, studentIds, STUDENT);
  if (students.length < studentIds.length) throw invalid({ studentIds: 'Only students can be enrolled.' });
  return enrol(tx.db, courseId, students, from);
}

export const enrolmentsHandlers: Handlers<typeof enrolmentsApi> = {
  async list(context, { id, ...filter }) {
    found(await findOwnCourse(context, id), 'course');
    return listEnrolments(context, id, filter);
  },

  search: searchOwnStudents,

  async add(tx, { id, studentIds = [], cohortId, from }) {
    const { code } = found(await findOwnCourse(tx, id), 'course');
    if (!cohortId && studentIds.length === 0) throw invalid({ studentIds: 'Choose students or a cohort.' });
    const cohort = cohortId ? await cohortNewcomerIds(tx.db, cohortId, id) : [];
    const added = await enrolStudents(tx, id, [...new Set([...studentIds, ...cohort])], from ?? null);
    await audit(
      tx,
      added.map((personId) => ({
        action: 'enrolment.add' as const,
        recordId: id,
        personId,
        summary: `Enrolled in ${code}`,
      })),
    );
    tell(tx, { courseId: id, only: 'faculty' });
    tell(tx, { userIds: added });
    return { enrolled: added.length };
  },

  async withdraw(tx, { id, studentIds, to }) {
    const { code } = found(await findOwnCourse(tx, id), 'course');
    const lastDay = to ?? addDays(tx.today, -1);
    const gone = await withdraw(tx, id, studentIds, lastDay);
    const entry = {
      action: 'enrolment.withdraw',
      recordId: id,
      summary: `Withdrawn from ${code}`,
      details: { lastDay },
    } as const;
    await audit(
      tx,
      gone.map((personId) => ({ ...entry, personId })),
    );
    tell(tx, { courseId: id, only: 'faculty' });
    tell(tx, { userIds: gone });
    return { withdrawn: gone.length };
  },
};
