import { courseResultsApi } from '#models/results/course-results.api';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { gradebookApi } from '#models/results/gradebook.api';
import { plansApi } from '#models/results/plans.api';
import { marksApi } from '#models/results/marks.api';
import { resultsApi, revisionsApi } from '#models/results/results.api';
import { markedExam, publishedExam } from '../../services/results/results.testing';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /papers': 'faculty head exams',
    'GET /papers/:id/marks': 'faculty head exams',
    'PUT /papers/:id/marks': 'faculty head exams',
    'GET /papers/:id/sheet': 'faculty head exams',
    'POST /papers/:id/sheet': 'faculty head exams',
    'GET /exams/:id/readiness': 'exams',
    'GET /exams/:id/candidates': 'exams',
    'GET /exams/:id/preview/:studentId': 'exams',
    'GET /results': 'student faculty head exams',
    'GET /reports/results': 'head exams',
    'GET /transcript': 'student exams',
    'GET /transcript/pdf': 'student exams',
    'GET /exams/:id/outlook': 'exams',
    'GET /exams/:id/cases': 'exams',
    'GET /courses/:id/outlook': 'exams',
    'GET /courses/:id/cases': 'exams',
    'POST /courses/:id/publish': 'exams',
    'POST /exams/:id/paper-roles': 'exams',
    'POST /subjects/:id/distinct': 'exams',
    'PUT /papers/:id/moderation': 'exams',
    'PUT /papers/:id/excusals/:studentId': 'exams',
    'GET /exams/:id/board': 'head exams',
    'GET /courses/:id/working': 'student faculty head exams',
    'GET /result-reviews': 'exams',
    'POST /result-reviews/keep': 'exams',
    'GET /papers/:id/revision': 'exams',
    'GET /courses/:id/revision': 'exams',
    'POST /courses/:id/revisions': 'exams',
    'GET /exams/:id/kind': 'exams',
    'POST /exams/:id/kind': 'exams',
    'POST /courses/:id/students/:studentId/fail': 'exams',
    'GET /gradebooks': 'faculty head exams',
    'GET /courses/:id/gradebook': 'faculty head exams',
    'GET /courses/:id/gradebook/sheet': 'faculty head exams',
    'POST /courses/:id/gradebook/sheet': 'faculty head exams',
    'PUT /assignments/:id/marks': 'faculty head records',
    'POST /courses/:id/sign-off': 'faculty head',
    'GET /standings': 'student',
    'GET /courses/:id/plan': 'faculty head exams',
    'PUT /courses/:id/plan': 'faculty head exams',
    'DELETE /courses/:id/plan': 'faculty head exams',
    'GET /plans': 'faculty head exams',
    'POST /plans': 'exams',
    'PUT /plans/:id': 'exams',
    'DELETE /plans/:id': 'exams',
    'POST /plans/:id/courses': 'exams',
    'GET /grade-scales': 'faculty head exams',
    'PUT /grade-scales': 'exams',
    'GET /subjects/:id/merge': 'records exams',
    'POST /subjects/:id/merge': 'records exams',
    'GET /letterhead': 'records exams system',
    'PUT /letterhead': 'records exams system',
    'GET /re-evaluations': 'exams',
    'POST /papers/:id/re-evaluation': 'student',
    'DELETE /papers/:id/re-evaluation': 'student',
    'POST /re-evaluations/:id/uphold': 'exams',
    'POST /papers/:id/revisions': 'exams',
  },
  unowned: ['GET /exams/:id/board'],
  async strangers(campus) {
    const [student, candidate] = await campus.people('student', 2);
    const lecturer = await campus.person('faculty');
    const course = await campus.course({ students: [candidate] });
    const [published] = (await publishedExam(campus, [candidate], [{ courseId: course.id, marks: [50] }])).paperIds;
    await candidate.call(revisionsApi.request, { id: published, reason: 'Page 4 was not marked.' });
    const [id] = (await markedExam(campus, [], [{ courseId: course.id }])).paperIds;
    const work = await campus.admin.call(assignmentsApi.create, {
      id: course.id,
      title: 'Essay',
      brief: '',
      dueAt: campus.clock.now(),
      maxMarks: 10,
    });
    return [
      ...[gradebookApi.read, gradebookApi.export, gradebookApi.signOff, plansApi.read, plansApi.remove].map((route) => [
        lecturer,
        route,
        { id: course.id },
      ]),
      [lecturer, plansApi.set, { id: course.id, components: [{ name: 'Final', weight: 100, source: 'final' }] }],
      [
        lecturer,
        gradebookApi.import,
        { id: course.id },
        new File([`student,Essay\n${candidate.user.studentNo},1`], 'marks.csv'),
      ],
      [lecturer, gradebookApi.saveWork, { id: work.id, marks: [{ studentId: candidate.id, marks: 1, was: null }] }],
      [lecturer, marksApi.grid, { id }],
      [lecturer, marksApi.save, { id, marks: [{ studentId: candidate.id, marks: 1, was: null }] }],
      [lecturer, marksApi.sheet, { id }],
      [lecturer, marksApi.import, { id }, new File([`student,marks\n${candidate.user.studentNo},1`], 'marks.csv')],
      [student, revisionsApi.request, { id: published, reason: 'Please look again.' }],
      [student, revisionsApi.withdraw, { id: published }],
      [student, courseResultsApi.working, { id: course.id }],
      [student, courseResultsApi.working, { id: course.id, studentId: candidate.id }],
      [lecturer, courseResultsApi.working, { id: course.id, studentId: candidate.id }],
      [student, resultsApi.transcript, { studentId: candidate.id }],
      [student, resultsApi.transcriptPdf, { studentId: candidate.id }],
    ];
  },
};
