import * as z from 'zod/mini';
import { readsAsExcused } from './absence';
import { figuresOf, tallyOf, type Status } from './attendance';
import { date, id } from '../base/fields';
import { classSession } from '../timetable/timetable';
import { isStudyingOn } from '../people/student';

export const classTime = z.pick(classSession, {
  id: true,
  start: true,
  end: true,
  day: true,
  room: true,
  cancelled: true,
  groupId: true,
  groupName: true,
});
export type ClassTime = z.output<typeof classTime>;

/** A course's whole attendance, small enough to keep on a phone so that any of its registers opens offline. */
export const book = z.object({
  courseId: id,
  code: z.string(),
  title: z.string(),
  /** For a head who does not teach the course, and so has none of its registers. */
  isReadOnly: z.optional(z.boolean()),
  students: z.array(
    z.object({
      id,
      name: z.string(),
      studentNo: z.nullable(z.string()),
      active: z.boolean(),
      from: z.nullable(date),
      to: z.nullable(date),
      studyChanges: z.nullish(z.string()),
      /** Approved absences, each as its two dates run together, with commas between. */
      excusedDates: z.nullish(z.string()),
      /** Spells in groups, each as the group's id and its two instants with spaces between, and commas between them. */
      spells: z.nullish(z.string()),
    }),
  ),
  /** `marks` has a letter for each student in order (P, L, A, or - if unmarked), and is empty if nobody is marked. */
  sessions: z.array(z.extend(classTime, { marks: z.string() })),
});
export type Book = z.output<typeof book>;
export type BookStudent = Book['students'][number];
export type BookSession = Book['sessions'][number];

export const UNMARKED = '-';
const BY_LETTER: Record<string, Status> = { P: 'present', L: 'late', A: 'absent' };

export function statusIn({ marks }: BookSession, studentIndex: number): Status | null {
  return BY_LETTER[marks.charAt(studentIndex)] ?? null;
}

export function coversDay({ from, to }: Pick<BookStudent, 'from' | 'to'>, day: string): boolean {
  return (from === null || from <= day) && (to === null || to >= day);
}

type Meeting = Pick<ClassTime, 'day' | 'end' | 'groupId'>;

function isInGroupAt({ spells }: Pick<BookStudent, 'spells'>, { groupId, end }: Meeting): boolean {
  if (!groupId) return true;
  return (spells?.split(',') ?? []).some((spell) => {
    const [id, since = '', until] = spell.split(' ');
    return id === groupId && since <= end && (!until || until > end);
  });
}

/** Whoever has a mark stays on that register, whatever has become of their enrolment or their group. */
export function isOnRegister(
  student: Pick<BookStudent, 'active' | 'from' | 'to' | 'studyChanges' | 'spells'>,
  meeting: Meeting,
  status: Status | null,
): boolean {
  if (status !== null) return true;
  const { day } = meeting;
  return (
    student.active &&
    coversDay(student, day) &&
    isStudyingOn(student.studyChanges, day) &&
    isInGroupAt(student, meeting)
  );
}

export function isExcusedOn(
  student: Pick<BookStudent, 'excusedDates'> | undefined,
  day: string,
  status: Status | null,
): boolean {
  const spans = student?.excusedDates?.split(',') ?? [];
  return readsAsExcused(
    status,
    spans.some((span) => span.slice(0, 10) <= day && day <= span.slice(10)),
  );
}

export function standingIn(
  { sessions, students }: Book,
  studentIndex: number,
  threshold: number,
): ReturnType<typeof figuresOf> {
  const held = sessions.filter(({ cancelled }) => !cancelled);
  const tally = tallyOf(held.map((session) => statusIn(session, studentIndex)));
  const excused = held.filter(
    (session) =>
      statusIn(session, studentIndex) === 'absent' && isExcusedOn(students[studentIndex], session.day, 'absent'),
  ).length;
  return figuresOf({ ...tally, absent: tally.absent - excused, excused }, threshold);
}

/** The classes that count: not cancelled, and with at least one mark. */
export function takenIn({ sessions }: Book): BookSession[] {
  return sessions.filter(({ marks, cancelled }) => marks && !cancelled);
}

/** The book of one class: nobody who is not on its register, and no other class's marks. */
export function bookOfClass(whole: Book, sessionId: string): Book {
  const session = whole.sessions.find(({ id }) => id === sessionId);
  if (!session) return { ...whole, students: [], sessions: [] };
  const listed = [...whole.students.entries()].filter(([index, student]) =>
    isOnRegister(student, session, statusIn(session, index)),
  );
  const marks = listed.map(([index]) => session.marks.charAt(index)).join('');
  const students = listed.map(([, student]) => ({
    ...student,
    from: null,
    to: null,
    studyChanges: null,
    spells: null,
    excusedDates: isExcusedOn(student, session.day, null) ? session.day.repeat(2) : null,
  }));
  return { ...whole, students, sessions: [{ ...session, groupId: null, marks }] };
}
