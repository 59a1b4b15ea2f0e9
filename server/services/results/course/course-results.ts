import type { Parsed } from '#models/base/contract';
import { idsOf } from '#models/base/ids';
import { counted } from '#models/base/plural';
import { conflict, found, invalid } from '#models/base/refusal';
import type { Exam, ExamKind } from '#models/exams/exam';
import type { courseResultsApi } from '#models/results/course-results.api';
import { readMark } from '#models/results/mark';
import { resultOf } from '#models/results/rule/course-result';
import { findOwnCourse, setCourseCredits } from '../../../data/courses/courses';
import { findExam, updateExam } from '../../../data/exams/exams';
import { setPaperFacts } from '../../../data/exams/papers';
import { namedStudents } from '../../../data/exams/sitters';
import { inChunks } from '../../../data/query/bulk';
import { lockRow } from '../../../data/query/locks';
import { wholeList } from '../../../data/query/paging';
import { attemptsOfStudent } from '../../../data/results/attempts';
import { readCourseMarks, type CourseMarks } from '../../../data/results/course-marks';
import { findTaughtPaper } from '../../../data/results/marked-papers';
import { coursesOfExam, renewPapers } from '../../../data/results/publishing';
import { closeReviews, listReviews } from '../../../data/results/revisions';
import { storedResults } from '../../../data/results/stored-results';
import { audit } from '../../engine/audit';
import type { Context } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { reporting } from '../../engine/reporting';
import { tell } from '../../engine/transaction';
import { isVisible, lockResults } from './changes';
import { COURSES_AT_A_TIME } from './publication';
import { applyRevision, previewOf, recalculated, reheaded, withMark, type Revision } from './revise';
import { MADE_F } from './work-out';

type CourseRevision = Parsed<typeof courseResultsApi.previewCourse>;

async function reviseCourse(context: Context, input: CourseRevision): Promise<Revision & { course: CourseMarks }> {
  const { id, studentId, recalculate, credits, resitPaperIds } = input;
  if (studentId && (typeof credits === 'number' || resitPaperIds.length > 0))
    throw invalid({ studentId: 'Credits and papers are revised for the whole course.' });
  const course = found((await readCourseMarks(context, [id]))[0], 'course');
  const last = course.stored.at(-1);
  if (!last) throw conflict('no_results', `${course.code} has no published results.`);
  const resits = course.papers.filter((paper) => resitPaperIds.includes(paper.id));
  if (resits.length < resitPaperIds.length) throw invalid({ resitPaperIds: 'Choose papers of this course.' });
  for (const paper of resits) paper.retake = true;

  if (!studentId) {
    course.credits = credits ?? course.credits;
    return { ...(recalculate || resits.length > 0 ? recalculated(course, context) : reheaded(course)), course };
  }
  // One student's result keeps the subject and credits that their classmates' have.
  const { subjectId, subjectCode, courseCode: code, courseTitle: subjectTitle, credits: published } = last.sheet;
  const students = course.students.filter((student) => student.studentId === studentId);
  const own = { ...course, subjectId, subjectCode, code, subjectTitle, credits: published, students };
  const { changes, obstacles } = recalculated(own, context);
  return { changes: changes.filter((change) => change.studentId === studentId), obstacles, course };
}

async function publishedExam({ db }: Context, id: string): Promise<Exam> {
  const exam = found(await findExam(db, id), 'exam');
  if (exam.status !== 'published')
    throw conflict('not_published', 'This exam is not published, so its kind can simply be edited.');
  return exam;
}

async function reviseKind(context: Context, exam: Exam, kind: ExamKind): Promise<Revision & { courseIds: string[] }> {
  if (kind === exam.kind) throw invalid({ kind: 'That is its kind already.' });
  const courseIds = await coursesOfExam(context.db, exam.id);
  const revisions: Revision[] = [];
  const revise = async (chunk: string[]): Promise<void> => {
    for (const course of await readCourseMarks(context, chunk)) {
      for (const paper of course.papers) if (paper.examId === exam.id) paper.kind = kind;
      const { changes, obstacles } = recalculated(course, context);
      revisions.push({ changes, obstacles: obstacles.map((obstacle) => `${course.code}: ${obstacle}`) });
    }
  };
  await inChunks(courseIds, revise, COURSES_AT_A_TIME);
  return {
    courseIds,
    changes: revisions.flatMap((each) => each.changes),
    obstacles: revisions.flatMap((each) => each.obstacles),
  };
}

export const courseResultsHandlers: Handlers<typeof courseResultsApi> = {
  async working(context, { id, studentId = context.user.id }) {
    const { db, user } = context;
    const isOwn = user.role === 'student';
    found(isOwn ? studentId === user.id || null : await findOwnCourse(context, id), 'course');
    const stored = (await storedResults(db, [id], studentId)).get(id) ?? [];
    const attempts = await attemptsOfStudent(db, studentId);
    const items = stored.flatMap(({ sheet, entries }) =>
      attempts
        .filter(({ sheetId }) => sheetId === sheet.id)
        .map((attempt) => ({ ...attempt, scheme: sheet.scheme, entries })),
    );
    if (isOwn && items.length === 0) found(await findOwnCourse(context, id), 'course');
    const [student] = isOwn || items.length === 0 ? [] : await namedStudents(db, [studentId]);
    return { ...wholeList(items), studentName: student?.name ?? null };
  },

  async reviews(request, paging) {
    const context = await reporting(request);
    const { items, total } = await listReviews(context.db, paging);
    const courses = await readCourseMarks(
      context,
      items.map(({ courseId }) => courseId),
    );
    const counts = new Map(
      courses.map((course) => [course.id, recalculated(course, context).changes.filter(isVisible).length]),
    );
    return { items: items.map((item) => ({ ...item, changeCount: counts.get(item.courseId) ?? 0 })), total };
  },

  async keep(tx, { courseIds, reason }) {
    const kept = await closeReviews(tx.db, courseIds);
    const summary = `Kept the results of ${counted(kept.length, 'course')} as they were published`;
    await audit(tx, { action: 'result.keep', summary, details: { courseIds: kept, reason } });
    return {};
  },

  async previewMark(context, { id, studentId, mark }) {
    const { courseId, maxMarks } = found(await findTaughtPaper(context, id), 'paper');
    const typed = readMark(mark, maxMarks);
    if (typed.problem !== undefined) throw invalid({ mark: typed.problem });
    const stored = (await storedResults(context.db, [courseId], studentId)).get(courseId) ?? [];
    return previewOf(context.db, withMark(typed.mark === null ? [] : stored, id, typed.mark));
  },

  previewCourse: async (context, input) => previewOf(context.db, await reviseCourse(context, input)),

  async reviseCourse(tx, { reason, seen, ...input }) {
    await lockResults(tx);
    const { id, studentId, credits, resitPaperIds, recalculate } = input;
    const { course, ...revision } = await reviseCourse(tx, input);
    const revised = await applyRevision(tx, revision, reason, seen);
    if (!studentId) {
      if (typeof credits === 'number') await setCourseCredits(tx.db, id, credits);
      await setPaperFacts(tx.db, resitPaperIds, { retake: true });
      await renewPapers(tx.db, course);
      if (recalculate) await closeReviews(tx.db, idsOf([course]));
    }
    const summary = `Revised ${counted(revised, 'result')} in ${course.code}`;
    await audit(tx, {
      action: 'result.revise-course',
      recordId: id,
      personId: studentId,
      summary,
      details: { reason, credits, paperIds: resitPaperIds },
    });
    tell(tx, { courseId: id });
    return { revised };
  },

  async previewKind(request, { id, kind }) {
    const context = await reporting(request);
    return previewOf(context.db, await reviseKind(context, await publishedExam(context, id), kind));
  },

  async reviseKind(tx, { id, kind, reason, seen }) {
    await lockRow(tx.db, 'exams', id);
    await lockResults(tx);
    const exam = await publishedExam(tx, id);
    const { courseIds, ...revision } = await reviseKind(tx, exam, kind);
    const revised = await applyRevision(tx, revision, reason, seen);
    const { name, formOpen, formClose } = exam;
    await updateExam(tx.db, id, { name, formOpen, formClose, kind });
    await closeReviews(tx.db, courseIds);
    await audit(tx, {
      action: 'exam.kind',
      recordId: id,
      summary: `Corrected the kind of ${name} to ${kind}`,
      details: { reason },
    });
    return { revised };
  },

  async failIncomplete(tx, { id, studentId, failed, reason }) {
    await lockResults(tx);
    const stored = (await storedResults(tx.db, [id], studentId)).get(id);
    const before = found(
      stored?.findLast(({ sheet }) => !sheet.resit),
      'result',
    );
    if (failed ? before.outcome !== 'incomplete' : before.reason !== 'made-f')
      throw conflict(
        'wrong_outcome',
        failed ? 'Only an incomplete result can be made F.' : 'The office did not make this result F.',
      );
    const verdict = failed ? MADE_F : resultOf(before.sheet.scheme, before.entries, before.hadLeft);
    await applyRevision(
      tx,
      { changes: [{ studentId, before, after: { ...before, ...verdict } }], obstacles: [] },
      reason,
    );
    return {};
  },
};
