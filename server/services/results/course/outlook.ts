import type { Parsed } from '#models/base/contract';
import type { Page, Paging } from '#models/base/fields';
import { mapById } from '#models/base/ids';
import { found } from '#models/base/refusal';
import { searchFor } from '#models/base/search';
import { sumOf } from '#models/base/sum';
import { sittingTitle } from '#models/exams/exam';
import type { CourseOutlook, NamedCase, Outlook, outlookApi } from '#models/results/course-results.api';
import { isPass } from '#models/results/grades';
import { needsPlacing, weightsOf } from '#models/results/rule/plan';
import { findExam } from '../../../data/exams/exams';
import { namedStudents } from '../../../data/exams/sitters';
import { pageFrom } from '../../../data/query/paging';
import { coursesOfExam } from '../../../data/results/publishing';
import { signOffsOf, type SignOff } from '../../../data/results/sign-offs';
import type { StoredResult } from '../../../data/results/stored-results';
import type { Context } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { reporting } from '../../engine/reporting';
import { namesakesIn } from './namesakes';
import { planPublication, type Publication } from './publication';
import { directObstacle } from './publish';
import { signOffState } from './sign-off';

const CASES_NAMED_AT_ONCE = 5;

const resultsOf = ({ changes }: Publication): StoredResult[] => changes.flatMap(({ after }) => after ?? []);
const hasNoGrade = ({ grade }: StoredResult): boolean => grade === null;

/** The titles of what counts as 0 because it was not handed in or not sat. */
function zerosOf({ sheet, entries, outcome }: StoredResult): string[] {
  if (outcome !== 'graded' || sheet.resit) return [];
  return sheet.scheme.pieces
    .filter((_, index) => entries[index] === 'missing' || entries[index] === 'AB')
    .map(({ title }) => title);
}

function remarksOn({ course, scheme }: Publication, examId: string | null): string[] {
  const unsat = course.papers.filter((paper) => paper.examId === examId && paper.marks.size === 0);
  const unused =
    course.plan &&
    scheme?.pieces.filter(
      (piece) => piece.component === null && piece.source !== 'coursework' && !needsPlacing(scheme, piece),
    );
  return [
    ...unsat.map((paper) => `${sittingTitle(paper)} has no candidates.`),
    ...(unused ?? []).map(({ title }) => `${title} counts for nothing in its plan.`),
  ];
}

function courseOutlook(publication: Publication, examId: string | null, signOff: SignOff | undefined): CourseOutlook {
  const { course, scheme } = publication;
  const results = resultsOf(publication);
  return {
    ...publication,
    ...{ courseId: course.id, courseCode: course.code, courseTitle: course.title, credits: course.credits },
    weights: scheme ? weightsOf(scheme) : [],
    resultCount: results.length,
    passCount: results.filter(isPass).length,
    signOff: signOffState(course, signOff),
    remarks: remarksOn(publication, examId),
  };
}

async function casesIn(
  { db }: Context,
  publications: Publication[],
  { only, ...paging }: Omit<Parsed<typeof outlookApi.examCases>, 'id'>,
): Promise<Page<NamedCase>> {
  const cases = publications.flatMap((publication) => {
    const { id: courseId, code: courseCode, title: courseTitle } = publication.course;
    return resultsOf(publication).flatMap((result) => {
      const zeros = zerosOf(result);
      const isWanted = (only !== 'zeros' && hasNoGrade(result)) || (only !== 'no-grade' && zeros.length > 0);
      return isWanted ? { ...result, courseId, courseCode, courseTitle, zeros } : [];
    });
  });
  const students = mapById(await namedStudents(db, [...new Set(cases.map(({ studentId }) => studentId))]));
  const fits = searchFor(paging.q);
  const named = cases
    .map((each) => ({
      ...each,
      studentName: students.get(each.studentId)?.name ?? '',
      studentNo: students.get(each.studentId)?.studentNo ?? null,
    }))
    .filter(({ studentName, studentNo, courseCode, courseTitle }) =>
      fits(studentName, studentNo, courseCode, courseTitle),
    )
    .sort((a, b) => Math.sign(a.zeros.length) - Math.sign(b.zeros.length));
  return pageFrom(named, paging);
}

async function outlookOf(
  context: Context,
  publications: Publication[],
  examId: string | null,
  paging: Paging,
): Promise<Outlook> {
  const signOffs = await signOffsOf(
    context.db,
    publications.map(({ course }) => course.id),
  );
  const courses = publications.map((each) => courseOutlook(each, examId, signOffs.get(each.course.id)));
  const results = publications.flatMap(resultsOf);
  const urgency = ({ obstacles, question, remarks }: CourseOutlook): number =>
    obstacles.length > 0 || question ? 2 : Math.sign(remarks.length);
  const fits = searchFor(paging.q);
  const listed = courses
    .filter(({ courseCode, courseTitle }) => fits(courseCode, courseTitle))
    .sort((a, b) => urgency(b) - urgency(a));
  return {
    ...pageFrom(listed, paging),
    resultCount: results.length,
    studentCount: new Set(results.map(({ studentId }) => studentId)).size,
    obstacleCount: courses.filter(({ obstacles }) => obstacles.length > 0).length,
    questionCount: courses.filter(({ question }) => question).length,
    unsignedCount: courses.filter(
      ({ effect, signOff }) => (effect === 'results' || effect === 'revises') && signOff !== 'signed',
    ).length,
    noGradeCount: results.filter(hasNoGrade).length,
    zeroCount: sumOf(results, (result) => zerosOf(result).length),
    namesakes: await namesakesIn(context.db, publications),
    firstCases: (await casesIn(context, publications, { only: 'no-grade', limit: CASES_NAMED_AT_ONCE, offset: 0 }))
      .items,
  };
}

/** For a published exam: what it did, as far as that is stored. */
export async function examPublications(context: Context, examId: string): Promise<Publication[]> {
  const { status } = found(await findExam(context.db, examId), 'exam');
  const publications = await planPublication(context, await coursesOfExam(context.db, examId), examId);
  if (status !== 'published') return publications;
  return publications.map(({ course }) => {
    const made = course.stored.filter(({ sheet }) => sheet.examId === examId);
    const sheet = made[0]?.sheet;
    const effect = !sheet ? 'marks' : sheet.resit ? 'resit' : 'results';
    const changes = made.map((after) => ({ studentId: after.studentId, after }));
    return {
      course: { ...course, credits: sheet?.credits ?? course.credits },
      effect,
      changes,
      scheme: sheet?.scheme,
      waitsFor: null,
      obstacles: [],
      question: null,
    };
  });
}

async function coursePublications(context: Context, id: string): Promise<Publication[]> {
  const publication = found((await planPublication(context, [id], null))[0], 'course');
  const obstacle = directObstacle(publication);
  return [obstacle ? { ...publication, changes: [], obstacles: [obstacle] } : publication];
}

export const outlookReads: Handlers<Pick<typeof outlookApi, 'ofExam' | 'examCases' | 'ofCourse' | 'courseCases'>> = {
  async ofExam(request, { id, ...paging }) {
    const context = await reporting(request);
    return outlookOf(context, await examPublications(context, id), id, paging);
  },
  async examCases(request, { id, ...filter }) {
    const context = await reporting(request);
    return casesIn(context, await examPublications(context, id), filter);
  },
  ofCourse: async (context, { id, ...paging }) =>
    outlookOf(context, await coursePublications(context, id), null, paging),
  courseCases: async (context, { id, ...filter }) => casesIn(context, await coursePublications(context, id), filter),
};
