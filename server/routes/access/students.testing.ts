import { studentsApi } from '#models/people/students.api';
import type { AccessTable } from '../access.testing';
import { certificatesApi } from '#models/documents/certificates.api';
import { guardianApi, trackApi } from '#models/insights/track.api';

export const access: AccessTable = {
  routes: {
    'GET /students': 'records',
    'GET /students/:id/record': 'student records',
    'PATCH /students/:id/record': 'records',
    'PUT /contact': 'student',
    'PUT /students/:id/photo': 'records',
    'POST /student-photos': 'records',
    'POST /student-statuses/preview': 'records',
    'POST /student-statuses': 'records',
    'GET /student-fields': 'student records fees',
    'POST /student-fields': 'records',
    'PUT /student-fields/:id': 'records',
    'DELETE /student-fields/:id': 'records',
    'GET /student-numbering': 'records',
    'PUT /student-numbering': 'records',
    'GET /students/:id/merge': 'records',
    'POST /students/:id/merge': 'records',
    'POST /students/:id/erase': 'records',
    'GET /students/:id/track': 'student records exams fees desk',
    'GET /guardian-links': 'student',
    'POST /guardian-links': 'student',
    'DELETE /guardian-links/:id': 'student',
    'POST /guardian/view': 'anyone',
    'POST /guardian/pay': 'anyone',
    'GET /campus/logo': 'anyone',
    'GET /certificates': 'student records',
    'GET /certificates/:id': 'student records',
    'GET /certificates/:id/pdf': 'student records',
    'POST /certificates': 'student',
    'POST /certificates/approvals': 'records',
    'POST /certificates/refusals': 'records',
    'POST /certificates/issues': 'records',
    'POST /id-cards': 'records',
  },
  async strangers(campus) {
    const [student, other] = await campus.people('student', 2);
    const certificate = await other.call(certificatesApi.request, { kind: 'enrolment' });
    await campus.admin.call(certificatesApi.approve, { ids: [certificate.id] });
    const link = await other.call(guardianApi.create, { label: 'Mum', parts: ['fees'] });
    return [
      [student, studentsApi.read, { id: other.id }],
      [student, trackApi.read, { id: other.id }],
      [student, guardianApi.revoke, { id: link.id }],
      [student, certificatesApi.read, { id: certificate.id }],
      [student, certificatesApi.pdf, { id: certificate.id }],
    ];
  },
};
