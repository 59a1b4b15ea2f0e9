import { deadlineOf } from '#models/coursework/assignment';
import { standingOf, thresholdOf } from '#models/attendance/attendance';
import {
  earlyWarnings,
  LAPSE_CLASSES,
  RISK_LEVELS,
  type RiskLevel,
  type StudentRecord,
} from '#models/insights/early-warning';
import type { earlyWarningApi, Warning } from '#models/insights/early-warning.api';
import { groupBy } from '#models/base/group-by';
import { idsOf } from '#models/base/ids';
import { found, notFound } from '#models/base/refusal';
import { matchesWords, searchWords } from '#models/base/search';
import { inChunks } from '../../data/query/bulk';
import { courseRecords, currentCourses, messagesTo, type CourseRecords } from '../../data/courses/course-records';
import { findOwnCourse } from '../../data/courses/courses';
import { enrolledStudentIds } from '../../data/courses/enrolments';
import { audit } from '../engine/audit';
import type { Context } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { writeToStudent } from '../coursework/threads';
import { reporting } from '../engine/reporting';
import { instantAt } from '../engine/time';

/** Judged together before other requests get a turn. */
const COURSES_AT_A_TIME = 25;

type Judged = Omit<Warning, 'courses' | 'messagedAt' | 'messages'> & { search: string };

const AT_RISK: readonly RiskLevel[] = ['high', 'medium'];

function worstFirst(a: Judged, b: Judged): number {
  const byName = a.search < b.search ? -1 : Number(a.search > b.search);
  return RISK_LEVELS.indexOf(a.level) - RISK_LEVELS.indexOf(b.level) || b.risk - a.risk || byName;
}

function judge(
  { now, institution }: Context,
  courses: { id: string; code: string }[],
  records: CourseRecords,
): Judged[] {
  const byPair = <Row extends { assignmentId: string; studentId: string }>(rows: Row[]): Map<string, Row> =>
    new Map(rows.map((row) => [`${row.assignmentId} ${row.studentId}`, row]));
  const [submissions, extensions] = [byPair(records.submissions), byPair(records.extensions)];
  const unasked = byPair(records.unasked);
  const rosters = groupBy(records.students, ({ courseId }) => courseId);
  const tasks = groupBy(records.assignments, ({ courseId }) => courseId);

  const recordOf = ({
    courseId,
    studentId,
    from,
    lastAbsences,
    ...tally
  }: CourseRecords['students'][number]): StudentRecord => ({
    studentId,
    joinedAt: from ? Date.parse(instantAt(institution.timeZone, from)) : undefined,
    attendance: { ...standingOf(tally, thresholdOf(institution)), lapsed: lastAbsences === LAPSE_CLASSES },
    coursework: (tasks.get(courseId) ?? []).flatMap(({ id, maxMarks, gradesHeld, ...task }) => {
      const pair = `${id} ${studentId}`;
      const work = submissions.get(pair);
      // A warning is put to the student, so it must not rest on a grade that is held.
      if (unasked.has(pair) || (gradesHeld && work?.direct)) return [];
      const dueAt = Date.parse(deadlineOf(task.dueAt, extensions.get(pair)?.dueAt ?? null).dueAt);
      // Marks for which nothing was handed in mean work done on paper, unless they are a zero.
      const onPaperAt = work?.marks ? dueAt : null;
      return {
        taskId: id,
        dueAt,
        submittedAt: work && !work.direct ? Date.parse(work.submittedAt) : onPaperAt,
        markShare: typeof work?.marks === 'number' && !gradesHeld ? work.marks / maxMarks : null,
      };
    }),
  });

  return courses.flatMap(({ id: courseId, code }) => {
    const roster = new Map(rosters.get(courseId)?.map((student) => [student.studentId, student]));
    return earlyWarnings([...roster.values()].map(recordOf), Date.parse(now)).map((warning) => {
      const { name, studentNo, search } = found(roster.get(warning.studentId), 'student');
      return { name, studentNo, search, courseId, code, ...warning };
    });
  });
}

export const earlyWarningHandlers: Handlers<typeof earlyWarningApi> = {
  async list(request, { courseId, level, q, limit, offset }) {
    const context = courseId ? request : await reporting(request);
    const courses = courseId
      ? [found(await findOwnCourse(context, courseId), 'course')]
      : await currentCourses(context);
    const byStudent = new Map<string, [Judged, ...Judged[]]>();
    const judgeSome = async (some: typeof courses): Promise<void> => {
      for (const warning of judge(context, some, await courseRecords(context, idsOf(some)))) {
        const [worst = warning, ...others] = [warning, ...(byStudent.get(warning.studentId) ?? [])].sort(worstFirst);
        byStudent.set(warning.studentId, [worst, ...others.filter((other) => AT_RISK.includes(other.level))]);
      }
    };
    await inChunks(courses, judgeSome, COURSES_AT_A_TIME);

    const levels = { high: 0, medium: 0, low: 0, too_early: 0 };
    for (const [worst] of byStudent.values()) levels[worst.level]++;
    const [words, wanted] = [searchWords(q), level ? [level] : AT_RISK];
    const listed = [...byStudent.values()]
      .filter(([worst]) => wanted.includes(worst.level) && matchesWords(worst.search, words))
      .sort(([a], [b]) => worstFirst(a, b));
    const page = listed.slice(offset, offset + limit);
    const studentIds = page.map(([{ studentId }]) => studentId);
    const sent = groupBy(await messagesTo(context.db, studentIds, idsOf(courses)), ({ studentId }) => studentId);
    const items = page.map((inCourses) => {
      const messages = sent.get(inCourses[0].studentId) ?? [];
      return { ...inCourses[0], courses: inCourses, messages, messagedAt: messages[0]?.at ?? null };
    });
    return { items, total: listed.length, levels };
  },

  async message(tx, { id, studentId, body }) {
    const { code } = found(await findOwnCourse(tx, id), 'course');
    if (!(await enrolledStudentIds(tx, id)).includes(studentId)) throw notFound('student');
    await audit(tx, {
      action: 'course.message',
      recordId: id,
      personId: studentId,
      summary: `Sent a private message about ${code}`,
    });
    await writeToStudent(tx, { id, code }, studentId, body);
    return {};
  },
};
