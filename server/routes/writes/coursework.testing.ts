import type { ConsequencesTable, QueueTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'POST /files': 'silent',
  'POST /uploads/:sha256/parts': 'silent',
  'POST /uploads/:sha256': 'silent',
  'POST /courses/:id/materials': 'silent',
  'PATCH /materials/:id': 'silent',
  'DELETE /materials/:id': 'audited',
  'POST /courses/:id/assignments': 'tells student',
  'PATCH /assignments/:id': 'audited, tells student',
  'DELETE /assignments/:id': 'audited',
  'PUT /assignments/:id/students/:studentId/extension': 'audited, tells student',
  'DELETE /assignments/:id/students/:studentId/extension': 'audited, tells student',
  'POST /assignments/:id/submissions': 'silent',
  'PUT /submissions/:id/grade': 'audited, tells student',
  'DELETE /submissions/:id/grade': 'audited, tells student',
};

export const queue: QueueTable = {
  'POST /courses/:id/materials': ['faculty /courses/:id', 'read'],
  'PATCH /materials/:id': ['faculty /courses/:id', 'read'],
  'DELETE /materials/:id': ['faculty /courses/:id', 'retry'],
  'POST /courses/:id/assignments': ['faculty /assignments', 'read'],
  'PATCH /assignments/:id': ['faculty /assignments/:id', 'read'],
  'DELETE /assignments/:id': ['faculty /assignments', 'retry'],
  'PUT /assignments/:id/students/:studentId/extension': ['faculty /assignments/:id', 'read'],
  'DELETE /assignments/:id/students/:studentId/extension': ['faculty /assignments/:id', 'retry'],
  'POST /assignments/:id/submissions': ['student /assignments/:id', 'read'],
  'PUT /submissions/:id/grade': ['faculty /assignments/:id', 'read'],
  'DELETE /submissions/:id/grade': ['faculty /assignments/:id', 'retry'],
};
