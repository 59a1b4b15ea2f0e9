import { FORM_STATUSES, formWindow, type Exam, type Paper } from '#models/exams/exam';
import { idsOf } from '#models/base/ids';
import { candidateCounts } from '../../data/exams/candidates';
import { papersAndForms } from '../../data/exams/exam-schedule';
import { ownPapersOf, teacherIds } from '../../data/exams/papers';
import { enrolledSitters, formSitters, studentsWithForms, type Sitters } from '../../data/exams/sitters';
import type { Context, SystemContext } from '../engine/context';
import { passedCourses } from '../results/passed-courses';
import { formsBeforePapers } from '../../data/exams/late-papers';

type Sitting = Pick<Paper, 'courseId' | 'retake'>;

/** Tells whether a student of a paper's course may sit it: a retake is not for those who have passed. */
async function entitlement(
  { db }: SystemContext,
  papers: Sitting[],
  onlyStudentId?: string,
): Promise<(paper: Sitting, studentId: string) => boolean> {
  const courseIds = papers.filter(({ retake }) => retake).map(({ courseId }) => courseId);
  const passes = courseIds.length > 0 ? await passedCourses(db, courseIds, onlyStudentId) : [];
  const passed = new Set(passes.map(({ courseId, studentId }) => `${courseId} ${studentId}`));
  return ({ retake, courseId }, studentId) => !retake || !passed.has(`${courseId} ${studentId}`);
}

/** The papers that the caller may put on a form. One that is on it already stays, even once it has been passed. */
export async function papersOpenTo(context: Context, examId: string, chosenIds: string[] = []): Promise<Paper[]> {
  const papers = await ownPapersOf(context, examId);
  const maySit = await entitlement(context, papers, context.user.id);
  return papers.filter((paper) => chosenIds.includes(paper.id) || maySit(paper, context.user.id));
}

/** Over all exams: the papers on the caller's forms and, in exams for which they have none, those that they may sit. */
export async function ownSittings(context: Context): Promise<Awaited<ReturnType<typeof papersAndForms>>> {
  const { db, user, today } = context;
  const papers = await papersAndForms(db, { userId: user.id, today });
  const maySit = await entitlement(
    context,
    papers.filter(({ formStatus }) => !formStatus),
    user.id,
  );
  return papers.filter((paper) => (paper.formStatus ? paper.formId : maySit(paper, user.id)));
}

/** Everyone who may sit each paper. */
export async function entitledSitters(context: SystemContext, papers: Paper[]): Promise<Sitters> {
  const enrolled = await enrolledSitters(context.db, context.today, idsOf(papers));
  const maySit = await entitlement(context, papers);
  return new Map(papers.map((paper) => [paper.id, (enrolled.get(paper.id) ?? []).filter((id) => maySit(paper, id))]));
}

/**
 * Who is expected at each paper: those whose form names it and, while forms may still come or there are none,
 * those without a form who may sit it. So are those who sent their form before the paper was added.
 */
export async function expectedSitters(context: SystemContext, exam: Exam, papers: Paper[]): Promise<Sitters> {
  const withForms = await studentsWithForms(context.db, exam.id);
  const isClosed = formWindow(exam, context.now) === 'closed';
  // A rejected form can be sent again until the window closes.
  const statuses = FORM_STATUSES.filter((status) => !isClosed || status !== 'rejected');
  const sitters = await formSitters(context.db, context.today, idsOf(papers), statuses);
  const unasked = await formsBeforePapers(context.db, idsOf(papers), statuses);
  const awaitsForms = withForms.size === 0 || !isClosed;
  for (const [paperId, entitled] of await entitledSitters(
    context,
    papers.filter(({ id }) => awaitsForms || unasked.has(id)),
  )) {
    const likely = entitled.filter((id) => (withForms.has(id) ? unasked.get(paperId)?.has(id) : awaitsForms));
    sitters.set(paperId, [...(sitters.get(paperId) ?? []), ...likely]);
  }
  return sitters;
}

/** The students who are expected at these papers, and their lecturers. */
export async function peopleAt(context: SystemContext, exam: Exam, papers: Paper[]): Promise<string[]> {
  return [...everyoneIn(await expectedSitters(context, exam, papers)), ...(await teacherIds(context.db, papers))];
}

export async function withCandidateCounts(
  { db, today }: SystemContext,
  papers: Paper[],
): Promise<(Paper & { candidateCount: number })[]> {
  const counts = await candidateCounts(db, today, idsOf(papers));
  return papers.map((paper) => ({ ...paper, candidateCount: counts.get(paper.id) ?? 0 }));
}

export function papersByStudent<Sat extends { id: string }>(papers: Sat[], sitters: Sitters): Map<string, Sat[]> {
  const byStudent = new Map<string, Sat[]>();
  for (const paper of papers) {
    for (const studentId of sitters.get(paper.id) ?? []) {
      const own = byStudent.get(studentId);
      if (own) own.push(paper);
      else byStudent.set(studentId, [paper]);
    }
  }
  return byStudent;
}

export function everyoneIn(sitters: Sitters): string[] {
  const everyone = new Set<string>();
  for (const students of sitters.values()) for (const id of students) everyone.add(id);
  return [...everyone];
}
