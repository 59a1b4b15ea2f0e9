import { invalid } from '#models/base/refusal';
import type { gradebookApi } from '#models/results/gradebook.api';
import type { MarkChange, MarkOutcome } from '#models/results/marks.api';
import { classWork } from '../../../data/insights/student-work';
import { wholeList } from '../../../data/query/paging';
import { listGradebooks, publicationOfCourses } from '../../../data/results/gradebooks';
import { plansOf } from '../../../data/results/plans';
import { saveSignOff } from '../../../data/results/sign-offs';
import { gradeWork, lockAssignment } from '../../coursework/grading';
import { audit } from '../../engine/audit';
import type { Tx } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { notify } from '../../engine/notify';
import { tell } from '../../engine/transaction';
import { digestOfGradebook } from '../course/sign-off';
import { checkRange, conflictOver } from '../marks';
import { ownCourseMarks, readGradebook } from './gradebook';
import { exportGradebook, importGradebook } from './sheet';
import { standingsOf } from './standing';

async function saveWorkMarks(tx: Tx, id: string, changes: MarkChange[]): Promise<MarkOutcome[]> {
  const assignment = await lockAssignment(tx, id);
  if (assignment.isQuiz) throw invalid({ marks: 'A quiz is marked from its answers. Open it to change a mark.' });
  checkRange(changes, assignment.maxMarks);
  const students = new Set((await classWork(tx, id)).map(({ studentId }) => studentId));
  const outcomes: MarkOutcome[] = [];
  for (const change of changes) {
    const { studentId, marks } = change;
    let outcome: MarkOutcome = { studentId, outcome: 'saved' };
    if (typeof marks === 'string') outcome = { studentId, outcome: 'refused', message: 'Coursework takes a number.' };
    else if (!students.has(studentId))
      outcome = { studentId, outcome: 'refused', message: `${assignment.title} is not set for this student.` };
    else
      await gradeWork(tx, assignment, studentId, (before) => {
        outcome = conflictOver(change, before.marks) ?? outcome;
        return outcome.outcome === 'saved' && marks !== before.marks ? { marks } : {};
      });
    outcomes.push(outcome);
  }
  return outcomes;
}

export const gradebookHandlers: Handlers<typeof gradebookApi> = {
  async list(context, filter) {
    const { items, total } = await listGradebooks(context, filter);
    const ids = items.map(({ courseId }) => courseId);
    const [plans, { published }] = [await plansOf(context.db, ids), await publicationOfCourses(context.db, ids)];
    const listed = items.map((item) => ({
      ...item,
      weights: plans.get(item.courseId)?.components ?? [],
      isPublished: published.has(item.courseId),
    }));
    return { items: listed, total };
  },

  read: (context, { id }) => readGradebook(context, id),
  export: exportGradebook,
  import: importGradebook,
  saveWork: async (tx, { id, marks }) => ({ results: await saveWorkMarks(tx, id, marks) }),

  async signOff(tx, { id }) {
    const course = await ownCourseMarks(tx, id);
    await saveSignOff(tx.db, {
      courseId: id,
      signedBy: tx.user.id,
      signedAt: tx.now,
      digest: digestOfGradebook(course),
    });
    await audit(tx, {
      action: 'gradebook.sign-off',
      recordId: id,
      summary: `Signed off the gradebook of ${course.code}`,
    });
    // With a final to come, the office sees it on that exam's page.
    if (course.papers.every(({ retake, status }) => retake || status === 'published'))
      await notify(tx, {
        to: { duty: 'exams' },
        topic: 'exams',
        title: `${course.code} has been signed off`,
        link: `/courses/${id}/gradebook`,
      });
    tell(tx, { courseId: id, only: 'faculty' });
    return {};
  },

  standings: async (context) => wholeList(await standingsOf(context, context.user.id)),
};
