import { codeKey } from '#models/courses/course';
import type { Counts } from '#models/imports/import-report';
import { fold } from '#models/base/search';
import { quoted, withoutLeadingZeros } from '#models/sheets/cells';
import type { Place, Sheet, SheetRow } from '#models/sheets/sheet';
import { inChunks } from '../../data/query/bulk';
import { enrolmentsIn } from '../../data/imports/imports';
import type { Db } from '../../storage/database';
import type { ENROLMENT_COLUMNS } from './columns';
import { archivedMessage } from './courses';
import { type Course, type Enrolment, noCounts, type Person, type Roster } from './roster';
import { covers } from '#models/base/days';
import { isStudyingOn } from '#models/people/student';

type Key = keyof typeof ENROLMENT_COLUMNS;

export interface ListedEnrolment extends Enrolment {
  at: Place;
  /** The source system has removed it, so it ends if it exists and is otherwise passed over. */
  removed?: boolean;
}

/** The enrolments that a file lists, each once. */
export class EnrolmentList {
  private readonly byCourse = new Map<Course, Map<Person, ListedEnrolment>>();

  get(course: Course, student: Person): ListedEnrolment | undefined {
    return this.byCourse.get(course)?.get(student);
  }

  set(listed: ListedEnrolment): void {
    const students = this.byCourse.get(listed.course) ?? new Map<Person, ListedEnrolment>();
    this.byCourse.set(listed.course, students.set(listed.student, listed));
  }

  all(): ListedEnrolment[] {
    return [...this.byCourse.values()].flatMap((students) => [...students.values()]);
  }

  /** Compares the list with what is stored, and puts the differences into the roster. */
  async plan(
    db: Db,
    roster: Roster,
    sheet: Pick<Sheet<never>, 'reject' | 'remark' | 'change' | 'add'>,
  ): Promise<Counts> {
    const courseIds = [...this.byCourse.keys()].flatMap(({ id }) => id ?? []);
    const lastDays = new Map<string, string | null>();
    const seated = new Map<string | undefined, number>();
    const takesASeat = (to: string | null): boolean => to === null || to >= roster.today;
    await inChunks(courseIds, async (ids) => {
      for (const { courseId, studentId, to } of await enrolmentsIn(db, ids)) {
        lastDays.set(`${courseId} ${studentId}`, to);
        if (takesASeat(to)) seated.set(courseId, (seated.get(courseId) ?? 0) + 1);
      }
    });

    const counts = noCounts();
    const place = (listed: ListedEnrolment): void => {
      const { at, course, student, to } = listed;
      const storedTo = lastDays.get(`${course.id} ${student.id}`);
      if (storedTo === undefined) {
        if (listed.removed) return;
        if (course.archived) return sheet.reject(at, undefined, archivedMessage(course));
        if (!student.active && to === null)
          return sheet.reject(at, undefined, `${student.email} is deactivated. Reactivate them first.`);
        const { start, end } = course.term;
        if (!isStudyingOn(student.studyChanges, covers({ from: start, to: end }, roster.today) ? roster.today : start))
          return sheet.reject(at, undefined, `${student.email} is not studying then. Change their status first.`);
        if (takesASeat(to)) {
          const taken = seated.get(course.id) ?? 0;
          if (taken >= (course.seats ?? Infinity))
            return sheet.reject(at, undefined, `${course.code} has no seat left. Give it more seats first.`);
          seated.set(course.id, taken + 1);
        }
        sheet.add(at, `${student.name} · ${course.code}`);
        counts.created++;
      } else if (to !== null && (storedTo === null || (listed.removed && to < storedTo))) {
        sheet.change(at, `${student.email} leaves ${course.code} after ${to}`);
        roster.withdrawals.push(listed);
        counts.updated++;
      } else {
        if (to === null && storedTo !== null)
          sheet.remark(at, 'Withdrawn students stay so until you enrol them again on the course’s page');
        counts.unchanged++;
        return;
      }
      roster.enrolments.push(listed);
    };
    await inChunks(this.all(), async (chunk) => chunk.forEach(place));
    return counts;
  }
}

export async function planEnrolments(db: Db, roster: Roster, sheet: Sheet<Key>): Promise<Counts> {
  const list = new EnrolmentList();
  let unpadded: Map<string, string> | undefined;
  const unknownStudent = (given: string): string => {
    unpadded ??= new Map(Array.from(roster.byStudentNo.keys(), (number) => [withoutLeadingZeros(number), number]));
    const padded = unpadded.get(given);
    if (padded)
      return `No student has the number ${quoted(given)}. If it is ${quoted(padded)}, format the column as text.`;
    return `No student has the ${given.includes('@') ? 'address' : 'number'} ${quoted(given)}. Import the people first.`;
  };

  /** Who the row is about, or else its problem. A number and an address that are both given must agree. */
  const studentIn = (row: SheetRow<Key>): Person | string => {
    const { student: given, email } = row.cells;
    if (!given && !email) return 'This row has no student.';
    const named = roster.holderOf(given) ?? roster.people.get(given.toLowerCase());
    const addressed = roster.people.get(email.toLowerCase());
    if (named && addressed && named !== addressed)
      return `${quoted(given)} is ${named.name}, but ${email} is ${addressed.name}. Correct one of them.`;
    if (named && email && !addressed) sheet.remark(row, 'Where an address is unknown, the student number decides');
    return named ?? (given && addressed?.studentNo ? undefined : addressed) ?? unknownStudent(given || email);
  };

  const place = (row: SheetRow<Key>): void => {
    const { courseCode, term: termName } = row.cells;
    const student = studentIn(row);
    if (typeof student === 'string') return sheet.reject(row, row.cells.student ? 'student' : 'email', student);
    if (student.role !== 'student') return sheet.reject(row, 'student', `${student.email} is not a student.`);
    const term = roster.terms.get(termName.toLowerCase()) ?? roster.terms.get(fold(termName));
    if (!term) return sheet.reject(row, 'term', `There is no term ${quoted(termName)}. Import the courses first.`);
    const course = term.courses.get(codeKey(courseCode));
    if (!course) return sheet.reject(row, 'courseCode', `There is no course ${quoted(courseCode)} in ${term.name}.`);
    if (list.get(course, student)) return sheet.remark(row, 'An enrolment that is listed twice counts once');
    list.set({ at: row, course, student, from: null, to: null });
  };
  await inChunks(sheet.rows, async (rows) => rows.forEach(place));
  return list.plan(db, roster, sheet);
}
