import { formWindow, type Exam, type Paper } from '#models/exam';
import { candidateCounts } from '../../data/candidates';
import { ownPapersOf } from '../../data/papers';
import { enrolledSitters, formSitters, studentsWithForms, type Sitters } from '../../data/sitters';
import type { Context, SystemContext } from '../context';
import { passedCourses } from '../results/passed-courses';

const idsOf = (papers: Paper[]): string[] => papers.map(({ id }) => id);

/** Tells whether a student of a paper's course may sit it: a retake is not for those who have passed. */
async function entitlement(
  { db }: SystemContext,
  papers: Paper[],
  onlyStudentId?: string,
): Promise<(paper: Paper, studentId: string) => boolean> {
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

/** Everyone who may sit each paper. */
export async function entitledSitters(context: SystemContext, papers: Paper[]): Promise<Sitters> {
  const enrolled = await enrolledSitters(context.db, context.today, idsOf(papers));
  const maySit = await entitlement(context, papers);
  return new Map(papers.map((paper) => [paper.id, (enrolled.get(paper.id) ?? []).filter((id) => maySit(paper, id))]));
}

/**
 * Who is expected at each paper: those whose form names it and, while forms may still come or there are none,
 * those without a form who may sit it.
 */
export async function expectedSitters(context: SystemContext, exam: Exam, papers: Paper[]): Promise<Sitters> {
  const withForms = await studentsWithForms(context.db, exam.id);
  const sitters = await formSitters(context.db, context.today, idsOf(papers));
  if (withForms.size > 0 && formWindow(exam, context.now) === 'closed') return sitters;
  for (const [paperId, entitled] of await entitledSitters(context, papers)) {
    sitters.set(paperId, [...(sitters.get(paperId) ?? []), ...entitled.filter((id) => !withForms.has(id))]);
  }
  return sitters;
}

export async function withCandidateCounts(
  { db, today }: SystemContext,
  papers: Paper[],
): Promise<(Paper & { candidateCount: number })[]> {
  const counts = await candidateCounts(db, today, idsOf(papers));
  return papers.map((paper) => ({ ...paper, candidateCount: counts.get(paper.id) ?? 0 }));
}

export function everyoneIn(sitters: Sitters): string[] {
  const everyone = new Set<string>();
  for (const students of sitters.values()) for (const id of students) everyone.add(id);
  return [...everyone];
}
