import type { ConsequencesTable, QueueTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'POST /courses/:id/questions': 'silent',
  'PUT /courses/:id/questions/:questionId': 'silent',
  'POST /courses/:id/questions/removal': 'audited',
  'POST /courses/:id/questions/import': 'audited',
  'POST /courses/:id/quizzes': 'tells student',
  'PUT /quizzes/:id': 'audited, tells student',
  'PUT /quizzes/:id/questions/:questionId': 'audited, tells student',
  'PUT /quizzes/:id/students/:studentId/allowance': 'audited, tells student',
  'POST /quizzes/:id/practice': 'silent',
  'POST /quizzes/:id/attempts': 'silent',
  'PUT /quiz-attempts/:id/answers/:position': 'tells faculty admin?',
  'POST /quiz-attempts/:id/finish': 'silent',
  'PUT /quiz-attempts/:id/marks/:position': 'audited, tells student',
  'PUT /quizzes/:id/late-answers': 'audited, tells student',
};

export const queue: QueueTable = {
  'POST /courses/:id/questions': ['faculty /courses/:id/bank', 'read'],
  'PUT /courses/:id/questions/:questionId': ['faculty /courses/:id/bank', 'read'],
  'POST /courses/:id/questions/removal': ['faculty /courses/:id/bank', 'retry'],
  'POST /courses/:id/quizzes': ['faculty /assignments', 'read'],
  'PUT /quizzes/:id': ['faculty /quizzes/:id', 'read'],
  'PUT /quizzes/:id/questions/:questionId': ['faculty /quizzes/:id', 'read'],
  'PUT /quizzes/:id/students/:studentId/allowance': ['faculty /quizzes/:id', 'read'],
  'POST /quizzes/:id/practice': ['student /quizzes/:id', 'read'],
  // It has no tags, so that typing refreshes nothing. The attempt counts its own unsent answers.
  'PUT /quiz-attempts/:id/answers/:position': [null, 'read'],
  'POST /quiz-attempts/:id/finish': ['student /quizzes/:id', 'retry'],
  'PUT /quiz-attempts/:id/marks/:position': ['faculty /quiz-attempts/:id', 'read'],
  'PUT /quizzes/:id/late-answers': ['faculty /quizzes/:id', 'read'],
};
