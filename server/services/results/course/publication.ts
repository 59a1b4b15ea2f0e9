import { counted } from '#models/base/plural';
import { conflict } from '#models/base/refusal';
import { sittingTitle } from '#models/exams/exam';
import type { CourseOutlook, Namesakes } from '#models/results/course-results.api';
import { isPass } from '#models/results/grades';
import type { Scheme } from '#models/results/rule/scheme';
import { inChunks } from '../../../data/query/bulk';
import { readCourseMarks, type CourseMarks, type CoursePaper, type Wanted } from '../../../data/results/course-marks';
import type { SystemContext } from '../../engine/context';
import { changesBetween, type Change } from './changes';
import type { Moment } from './layout';
import { allAttempts, resitAttempts, type WorkedOut } from './work-out';

/** Few enough that other requests wait only some milliseconds for each turn. */
export const COURSES_AT_A_TIME = 25;

/** What publishing would do in one course. */
export interface Publication extends Pick<CourseOutlook, 'effect' | 'waitsFor' | 'obstacles' | 'question'> {
  course: CourseMarks;
  changes: Change[];
  scheme?: Scheme;
}

function questionAbout({ stored, papers }: CourseMarks, own: readonly CoursePaper[]): string | null {
  const [first] = own;
  if (!first || first.kind !== 'final' || own.every(({ furtherPart }) => furtherPart)) return null;
  const leftOut = stored.filter((result) => isPass(result) && own.some(({ marks }) => !marks.has(result.studentId)));
  const count = new Set(leftOut.map(({ studentId }) => studentId)).size;
  if (count > 0)
    return `It leaves out ${counted(count, 'student')} who had passed, and who would lose that pass if it is a further part.`;
  const earlier = papers.find(({ status, kind, retake }) => status === 'published' && kind === 'final' && !retake);
  return first.upgraded && earlier
    ? `It was set up before the upgrade, when it would have replaced ${sittingTitle(earlier)}.`
    : null;
}

/** Of publishing this exam or, with none, the course itself. */
export function publicationOf(course: CourseMarks, examId: string | null, moment: Moment): Publication {
  const inPlay = course.papers.filter((paper) => paper.status === 'published' || paper.examId === examId);
  const here = inPlay.filter(({ status }) => status !== 'published');
  const [own, resits] = [
    here.filter(({ retake }) => !retake),
    here.filter(({ retake, marks }) => retake && marks.size > 0),
  ];
  const pending = course.papers.find((paper) => !paper.retake && !inPlay.includes(paper));
  const hasResults = course.stored.some(({ sheet }) => !sheet.resit);
  const hasFinal = inPlay.some(({ kind, retake }) => kind === 'final' && !retake);
  const isDue = examId === null || (hasResults ? own.length > 0 : hasFinal);
  const outcome = (effect: Publication['effect'], changes: Change[], worked?: WorkedOut): Publication => ({
    course,
    effect,
    changes,
    waitsFor: effect === 'waits' && pending ? sittingTitle(pending) : null,
    obstacles: worked?.obstacles ?? [],
    question: questionAbout(course, own),
    scheme: worked?.scheme,
  });

  if (isDue && !pending) {
    const worked = allAttempts(course, inPlay, true, moment);
    return outcome(hasResults ? 'revises' : 'results', changesBetween(course.stored, worked.results), worked);
  }
  if (resits.length === 0) return outcome(isDue ? 'waits' : 'marks', []);
  if (!hasResults && (course.plan || course.papers.some(({ retake }) => !retake)))
    return outcome('resit', [], {
      results: [],
      obstacles: ['It has no results yet for this resit to build on. Publish those first.'],
    });
  const worked = resitAttempts(course, course.stored, resits, moment);
  return outcome('resit', changesBetween([], worked.results), worked);
}

export async function planPublication(
  context: SystemContext,
  courseIds: string[],
  examId: string | null,
  wanted: Wanted = {},
): Promise<Publication[]> {
  const publications: Publication[] = [];
  const plan = async (chunk: string[]): Promise<void> => {
    for (const course of await readCourseMarks(context, chunk, wanted))
      publications.push(publicationOf(course, examId, context));
  };
  await inChunks(courseIds, plan, COURSES_AT_A_TIME);
  return publications.sort((a, b) => a.course.code.localeCompare(b.course.code));
}

export function checkMayPublish(publications: readonly Publication[], [namesakes]: readonly Namesakes[]): void {
  const blocked = publications.find(({ obstacles }) => obstacles.length > 0);
  if (blocked) throw conflict('not_ready', `${blocked.course.code} is not ready. ${blocked.obstacles.join(' ')}`);
  const asked = publications.find(({ question }) => question);
  if (asked)
    throw conflict(
      'part_or_resit',
      `Say whether the paper in ${asked.course.code} is a further part or a resit. ${asked.question}`,
    );
  if (namesakes) {
    const { one, other, title } = namesakes;
    throw conflict(
      'same_title',
      `A student would hold results in ${one.code} and ${other.code}, which are both called ${title}. Merge the two subjects, or say that they differ.`,
    );
  }
}
