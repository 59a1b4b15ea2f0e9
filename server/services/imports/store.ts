import { fold } from '#models/base/search';
import { groupBy } from '#models/base/group-by';
import { inChunks } from '../../data/query/bulk';
import { withCourseKeys } from '../../data/courses/courses';
import { fillUnknownCredits, followTitles } from '../../data/courses/subjects';
import {
  addTeachingPosts,
  insertRecords,
  type NewRow,
  removeTeachingPosts,
  saveEnrolments,
  saveOneRosterIds,
  updateCourses,
  updatePeople,
} from '../../data/imports/imports';
import { setUsersActive, userSearchText } from '../../data/people/users';
import { audit, type AuditEntry } from '../engine/audit';
import type { Tx } from '../engine/context';
import type { Course, Person, Post, Roster } from './roster';
import { keepPlacements } from '../../data/people/placements';
import { saveRecords } from '../../data/people/students';
import { takeNumbers } from '../people/students/numbers';
import { endLinksOf } from '../accounts/password-links';
import { followAbsencesOf } from '../attendance/absences/consequences';

interface Draft {
  id?: string;
}

export function unsaved<Item extends Draft>(items: Iterable<Item>): Item[] {
  return [...items].filter(({ id }) => id === undefined);
}

function idOf({ id }: Draft): string {
  if (id === undefined) throw new Error('A record was referred to before it was stored.');
  return id;
}

function personRow(
  { email, name, role, studentNo, active, department, cohort }: Person,
  createdAt: string,
): NewRow<'users'> {
  const groups = { departmentId: department?.id ?? null, cohortId: cohort?.id ?? null };
  return {
    email,
    name,
    role,
    studentNo,
    active,
    ...groups,
    search: userSearchText({ name, studentNo, email }),
    createdAt,
  };
}

function courseRow({ term, subject, code, title, credits, seats = null, archived }: Course): NewRow<'courses'> {
  return withCourseKeys({ termId: idOf(term), subjectId: idOf(subject), code, title, credits, seats, archived });
}

const postRow = ({ course, teacher }: Post): NewRow<'courseFaculty'> => ({
  courseId: idOf(course),
  userId: idOf(teacher),
});

/** Writes what the import changes, each kind of record after those that it refers to. */
export async function storeRoster(tx: Tx, roster: Roster): Promise<void> {
  const { db, now } = tx;
  const insert = async <Table extends Parameters<typeof insertRecords>[1], Item extends Draft>(
    table: Table,
    items: Iterable<Item>,
    toRow: (item: Item) => NewRow<Table>,
  ): Promise<void> => {
    await inChunks(unsaved(items), async (fresh) => {
      const ids = await insertRecords(db, table, fresh.map(toRow));
      fresh.forEach((item, index) => (item.id = ids[index]));
    });
  };

  for (const table of ['departments', 'cohorts'] as const) {
    await insert(table, roster[table].values(), ({ name }) => ({ name, search: fold(name) }));
  }
  await insert('terms', roster.terms.values(), ({ name, start, end }) => ({ name, start, end, search: fold(name) }));
  const unnumbered = unsaved(roster.people.values()).filter(({ role, studentNo }) => role === 'student' && !studentNo);
  const numbers = await takeNumbers(tx, unnumbered.length, roster.byStudentNo.keys());
  unnumbered.forEach((student, index) => (student.studentNo = numbers[index] ?? null));
  const edited = [...roster.records.keys()].filter(({ id }) => id);
  await keepPlacements(db, [...roster.changedPeople.keys(), ...edited].map(idOf), tx.today);
  await insert('users', roster.people.values(), (person) => personRow(person, now));
  await insert('subjects', roster.subjects.values(), withCourseKeys);
  await insert('courses', roster.courses(), courseRow);

  await updatePeople(
    db,
    Array.from(roster.changedPeople.keys(), (person) => ({ id: idOf(person), ...personRow(person, now) })),
  );
  await saveRecords(
    db,
    Array.from(roster.records, ([student, record]) => ({
      photoFileId: null,
      erasedAt: null,
      ...record,
      studentId: idOf(student),
    })),
  );
  await followTitles(
    db,
    Array.from(roster.changedCourses.keys(), (course) => ({ id: idOf(course), title: course.title })),
  );
  await updateCourses(
    db,
    Array.from(roster.changedCourses.keys(), (course) => ({ id: idOf(course), ...courseRow(course) })),
  );
  await fillUnknownCredits(db);
  await setUsersActive(db, roster.deactivated.map(idOf), false);
  await endLinksOf(tx, roster.deactivated.map(idOf));
  await removeTeachingPosts(db, roster.endedPosts.map(postRow));
  await addTeachingPosts(db, roster.newPosts.map(postRow));
  await saveEnrolments(
    db,
    roster.enrolments.map(({ course, student, from, to }) => ({
      courseId: idOf(course),
      studentId: idOf(student),
      from,
      to,
    })),
  );
  for (const [courseId, joined] of groupBy(roster.enrolments, ({ course }) => idOf(course)))
    await followAbsencesOf(
      tx,
      courseId,
      joined.map(({ student }) => idOf(student)),
    );
  await saveOneRosterIds(
    db,
    Array.from(roster.userSources, ([source, person]) => ({ source, userId: idOf(person) })),
    Array.from(roster.classSources, ([source, course]) => ({ source, courseId: idOf(course) })),
  );

  await audit(tx, auditEntries(roster, edited));
}

/** One for each record that was overwritten or ended. New records are covered by the entry for the whole import. */
function auditEntries(
  { changedPeople, changedCourses, withdrawals, endedPosts }: Roster,
  edited: Person[],
): AuditEntry[] {
  const entry = (
    action: AuditEntry['action'],
    record: Draft,
    person: Draft | undefined,
    summary: string,
  ): AuditEntry => ({
    action,
    recordId: record.id,
    personId: person?.id,
    summary: `By import, ${summary}`,
  });
  return [
    ...Array.from(changedPeople, ([person, change]) => entry('user.update', person, person, change)),
    // The log can never be erased, so a student's details stay out of it.
    ...edited.map((student) => entry('student.update', student, student, `edited the record of ${student.name}`)),
    ...Array.from(changedCourses, ([course, change]) => entry('course.update', course, undefined, change)),
    ...withdrawals.map(({ course, student, to }) =>
      entry('enrolment.withdraw', course, student, `withdrawn from ${course.code} after ${to}`),
    ),
    ...endedPosts.map(({ course, teacher }) =>
      entry('course.update', course, teacher, `${teacher.name} no longer teaches ${course.code}`),
    ),
  ];
}
