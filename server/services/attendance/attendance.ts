import { STATUS_LABELS, thresholdOf } from '#models/attendance/attendance';
import { bookOfClass, isExcusedOn, standingIn, statusIn, takenIn, type Book } from '#models/attendance/attendance-book';
import type { attendanceApi, attendanceBookApi } from '#models/attendance/attendance.api';
import { found } from '#models/base/refusal';
import { readBook, registerRows, taughtClasses } from '../../data/attendance/attendance-book';
import { attendanceByCourse, listBelowThreshold } from '../../data/attendance/attendance-figures';
import { findTaughtClasses, markHistory, type ClassRow } from '../../data/attendance/attendance-marks';
import { ownMarks, remainingClasses, studentStanding } from '../../data/attendance/attendance-student';
import { findOwnCourse } from '../../data/courses/courses';
import { wholeList } from '../../data/query/paging';
import { asMember } from '../../data/query/scopes';
import { writeCsv } from '../../providers/sheets/write-csv';
import { syncAttendance } from './attendance-sync';
import type { Context } from '../engine/context';
import { csvDownload, type Handlers } from '../engine/handlers';
import { wallClockIn } from '../engine/time';
import type { Institution } from '#models/people/institution';

export async function taughtClass(context: Context, id: string): Promise<ClassRow> {
  return found((await findTaughtClasses(context, [id]))[0], 'class');
}

async function ownBook(context: Context, id: string): Promise<Book> {
  return readBook(context.db, found(await findOwnCourse(context, id), 'course'));
}

function bookAsCsv(book: Book, institution: Institution): string {
  const taken = takenIn(book);
  const hasExcused = book.students.some(({ excusedDates }) => excusedDates);
  const times = taken.map(({ start }) => wallClockIn(institution.timeZone, start).replace('T', ' '));
  const rows = book.students.map((student, index) => {
    const { attended, held, percent, excused, rawPercent } = standingIn(book, index, thresholdOf(institution));
    const marks = taken.map((session) => {
      const status = statusIn(session, index);
      return isExcusedOn(student, session.day, status) ? 'Excused' : status && STATUS_LABELS[status];
    });
    return [
      student.studentNo,
      student.name,
      attended,
      held,
      percent?.toFixed(1),
      ...marks,
      ...(hasExcused ? [excused, rawPercent?.toFixed(1)] : []),
    ];
  });
  return writeCsv(
    [
      'Student number',
      'Name',
      'Attended',
      'Held',
      'Percent',
      ...times,
      ...(hasExcused ? ['Excused', 'Raw percent'] : []),
    ],
    rows,
  );
}

export const attendanceBookHandlers: Handlers<typeof attendanceBookApi> = {
  sync: syncAttendance,
  classes: async (context) => wholeList(await taughtClasses(context)),

  async book(context, { id }) {
    const book = await ownBook(context, id);
    const onlyOversees = context.reach === 'department' && !(await findOwnCourse(asMember(context, context.user), id));
    return onlyOversees ? { ...book, isReadOnly: true } : book;
  },

  async classBook(context, { id }) {
    const { courseId, code, title } = await taughtClass(context, id);
    return bookOfClass(await readBook(context.db, { id: courseId, code, title }), id);
  },

  async read(context, { id }) {
    const session = await taughtClass(context, id);
    const rows = (await registerRows(context.db, session)).map(({ studentId, name, studentNo, status, ...mark }) => {
      const markedAt = status && mark.markedMs !== null ? new Date(mark.markedMs).toISOString() : null;
      return {
        studentId,
        name,
        studentNo,
        status,
        excused: isExcusedOn(mark, session.day, status),
        markedBy: status && mark.markedBy,
        markedAt,
      };
    });
    return { ...wholeList(rows), courseId: session.courseId, substituteId: session.substituteId };
  },

  async history(context, { id, studentId }) {
    await taughtClass(context, id);
    const marks = await markHistory(context.db, id, studentId);
    return wholeList(marks.map((mark) => ({ ...mark, markedAt: new Date(mark.markedMs).toISOString() })));
  },

  async export(context, { id }) {
    const book = await ownBook(context, id);
    return csvDownload(`${book.code} attendance`, bookAsCsv(book, context.institution));
  },
};

export const attendanceHandlers: Handlers<typeof attendanceApi> = {
  courses: attendanceByCourse,
  below: listBelowThreshold,

  async summary(context) {
    const { db, user, now } = context;
    const { courses, overall } = await studentStanding(context, user.id);
    const courseIds = courses.filter(({ current }) => current).map(({ courseId }) => courseId);
    const left = await remainingClasses(db, { studentId: user.id, courseIds, now });
    const remaining = new Map(left.map((course) => [course.courseId, course.remaining]));
    const items = courses.map((course) => ({ ...course, remaining: remaining.get(course.courseId) ?? 0 }));
    return { ...wholeList(items), overall };
  },

  async own(context, { id }) {
    found(await findOwnCourse(context, id), 'course');
    const marks = await ownMarks(context.db, { studentId: context.user.id, courseId: id });
    return wholeList(marks.map((mark) => ({ ...mark, excused: isExcusedOn(mark, mark.day, mark.status) })));
  },
};
