import type { Counts } from '#models/imports/import-report';
import { ROLE_LABELS } from '#models/access/roles';
import { quoted } from '#models/sheets/cells';
import { inChunks } from '../../../data/query/bulk';
import type { Context } from '../../engine/context';
import { addDays } from '#models/base/days';
import { isAdministrator } from '#models/access/who';
import { archivedMessage } from '../courses';
import { EnrolmentList, type ListedEnrolment } from '../enrolments';
import { type Course, noCounts, type Person, type Roster } from '../roster';
import type { Session } from './classes';
import type { OneRosterSheets } from './read';
import { roleOf } from './users';

type EnrollmentSheet = OneRosterSheets['enrollments'];

/** One person in one class, who may be listed once for each of its terms. */
function merged(earlier: ListedEnrolment | undefined, later: ListedEnrolment): ListedEnrolment {
  if (!earlier || earlier.removed) return later;
  if (later.removed) return earlier;
  const from = earlier.from && later.from && (earlier.from < later.from ? earlier.from : later.from);
  const to = earlier.to && later.to && (earlier.to > later.to ? earlier.to : later.to);
  return { ...earlier, from, to };
}

function planPosts(roster: Roster, sheet: EnrollmentSheet, posts: EnrolmentList): Counts {
  const counts = noCounts();
  for (const { at, course, student: teacher, removed } of posts.all()) {
    const teaches = course.faculty.has(teacher);
    if (removed && teaches) {
      roster.endedPosts.push({ course, teacher });
      sheet.change(at, `${teacher.email} no longer teaches ${course.code}`);
      counts.updated++;
    } else if (teaches) counts.unchanged++;
    else if (removed) continue;
    else if (course.archived) sheet.reject(at, undefined, archivedMessage(course));
    else {
      roster.addPost(course, teacher);
      counts.created++;
    }
  }
  return counts;
}

export async function planEnrollments(
  { db, today }: Context,
  roster: Roster,
  sheet: EnrollmentSheet,
  known: { people: Map<string, Person>; courses: Map<string, Course> },
  listedTerms: Map<Course, Session>,
): Promise<{ enrolments: Counts; posts: Counts }> {
  const lists = { student: new EnrolmentList(), faculty: new EnrolmentList() };
  const yesterday = addDays(today, -1);

  const place = (row: EnrollmentSheet['rows'][number]): void => {
    const { classSourcedId, userSourcedId, beginDate, endDate, status } = row.cells;
    const [course, person] = [known.courses.get(classSourcedId), known.people.get(userSourcedId)];
    const removed = status === 'tobedeleted';
    if (removed && !(course && person)) return;
    if (!course)
      return sheet.reject(row, 'classSourcedId', `The class ${quoted(classSourcedId)} has not been imported.`);
    const role = row.cells.role ? roleOf(row.cells.role) : person?.role;
    if (!person && (role === null || isAdministrator(role)))
      return sheet.remark(row, 'Only students and teachers join a course');
    if (!person)
      return sheet.reject(row, 'userSourcedId', `The person ${quoted(userSourcedId)} has not been imported.`);
    if (role !== person.role || isAdministrator(role)) {
      const own = ROLE_LABELS[person.role].toLowerCase();
      return sheet.reject(
        row,
        'role',
        `${person.email} has the role ${own}, but this row says ${quoted(row.cells.role)}.`,
      );
    }
    if (endDate && endDate < beginDate)
      return sheet.reject(row, 'endDate', `It would end on ${endDate}, before it begins.`);

    // Dates that merely span the term, as it is here or in the set, are not a late start or a withdrawal.
    const terms = [course.term, listedTerms.get(course) ?? course.term];
    const from = terms.every(({ start }) => beginDate > start) ? beginDate : null;
    // OneRoster's end date is the first day out, where ours is the last day in.
    const lastDay = endDate && terms.every(({ end }) => endDate < end) ? addDays(endDate, -1) : null;
    const to = removed && !(lastDay && lastDay < today) ? yesterday : lastDay;
    lists[role].set(merged(lists[role].get(course, person), { at: row, course, student: person, from, to, removed }));
  };
  await inChunks(sheet.rows, async (rows) => rows.forEach(place));
  return { enrolments: await lists.student.plan(db, roster, sheet), posts: planPosts(roster, sheet, lists.faculty) };
}
