import { examFormsApi } from '#models/exams/exam-forms.api';
import { examsApi } from '#models/exams/exams.api';
import { examWith } from '../../services/exams/exams.testing';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /exams': 'student faculty admin',
    'GET /exams/:id': 'student faculty admin',
    'GET /exam-schedule': 'student faculty',
    'GET /exams/:id/clashes': 'admin',
    'POST /exams': 'admin',
    'PUT /exams/:id': 'admin',
    'DELETE /exams/:id': 'admin',
    'POST /exams/:id/status': 'admin',
    'GET /exams/:id/papers': 'admin',
    'GET /exams/:id/other-exams': 'admin',
    'POST /exams/:id/papers': 'admin',
    'POST /exams/:id/term-papers': 'admin',
    'PUT /papers/:id': 'admin',
    'DELETE /papers/:id': 'admin',
    'POST /exams/:id/forms': 'student',
    'GET /exams/:id/warnings': 'student',
    'GET /exams/:id/forms': 'admin',
    'POST /exams/:id/form-decisions': 'admin',
    'POST /exams/:id/accept-clear': 'admin',
    'POST /exams/:id/register-enrolled': 'admin',
    'GET /exams/:id/ticket': 'student admin',
    'GET /exams/:id/ticket/pdf': 'student admin',
    'GET /verify/:token': 'anyone',
    'GET /documents': 'admin',
    'POST /documents/:id/revoke': 'admin',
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
