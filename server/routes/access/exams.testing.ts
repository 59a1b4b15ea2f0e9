import { examFormsApi } from '#models/exams/exam-forms.api';
import { examsApi } from '#models/exams/exams.api';
import { examWith } from '../../services/exams/exams.testing';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /exams': 'student faculty head exams',
    'GET /exams/:id': 'student faculty head exams',
    'GET /exam-schedule': 'student faculty head',
    'GET /exams/:id/clashes': 'exams',
    'POST /exams': 'exams',
    'PUT /exams/:id': 'exams',
    'DELETE /exams/:id': 'exams',
    'POST /exams/:id/status': 'exams',
    'GET /exams/:id/papers': 'exams',
    'GET /courses/:id/papers': 'exams',
    'GET /papers/:id/rescaling': 'exams',
    'POST /exams/:id/papers': 'exams',
    'POST /exams/:id/term-papers': 'exams',
    'PUT /papers/:id': 'exams',
    'DELETE /papers/:id': 'exams',
    'POST /exams/:id/forms': 'student',
    'GET /exams/:id/warnings': 'student',
    'GET /exams/:id/forms': 'exams',
    'POST /exams/:id/form-decisions': 'exams',
    'POST /exams/:id/accept-clear': 'exams',
    'POST /exams/:id/register-enrolled': 'exams',
    'GET /exams/:id/ticket': 'student exams',
    'GET /exams/:id/ticket/pdf': 'student exams',
    'GET /verify/:token': 'anyone',
    'GET /documents': 'exams',
    'POST /documents/:id/revoke': 'exams',
  },
  async strangers(campus) {
    const [student, lecturer, candidate] = [
      await campus.person('student'),
      await campus.person('faculty'),
      await campus.person('student'),
    ];
    const course = await campus.course({ students: [candidate] });
    const { id, paperIds } = await examWith(campus, [{ courseId: course.id }]);
    await campus.admin.call(examFormsApi.registerEnrolled, { id });
    return [
      [student, examsApi.read, { id }],
      [lecturer, examsApi.read, { id }],
      [student, examFormsApi.submit, { id, paperIds }],
      [student, examFormsApi.warnings, { id }],
      [student, examFormsApi.ticket, { id, studentId: candidate.id }],
      [student, examFormsApi.ticketPdf, { id, studentId: candidate.id }],
    ];
  },
};
