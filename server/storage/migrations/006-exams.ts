import type { Db } from '../database';
import { createTable } from '../schema';

export async function createExamsTables(db: Db): Promise<void> {
  await createTable(
    db,
    'exams',
    {
      id: 'key',
      termId: { references: 'terms' },
      name: 'text',
      search: 'text',
      formOpen: 'text',
      formClose: 'text',
      status: 'text',
      publishedAt: 'text?',
    },
    { index: [['termId'], ['status']] },
  );
  await createTable(
    db,
    'papers',
    {
      id: 'key',
      examId: { references: 'exams', onDelete: 'cascade' },
      courseId: { references: 'courses' },
      name: 'text',
      date: 'text?',
      durationMinutes: 'integer',
      room: 'text',
      maxMarks: 'integer',
      weight: 'integer?',
      retake: 'flag',
    },
    { index: [['examId', 'courseId'], ['courseId'], ['date']] },
  );
  await createTable(
    db,
    'examForms',
    {
      id: 'key',
      examId: { references: 'exams' },
      studentId: { references: 'users' },
      status: 'text',
      reason: 'text',
      submittedAt: 'text',
      decidedAt: 'text?',
      decidedBy: { references: 'users', optional: true },
    },
    { unique: [['examId', 'studentId']], index: [['studentId'], ['status', 'examId']] },
  );
  await createTable(
    db,
    'formPapers',
    {
      formId: { references: 'examForms', onDelete: 'cascade' },
      paperId: { references: 'papers', onDelete: 'cascade' },
    },
    { primaryKey: ['formId', 'paperId'], index: [['paperId']] },
  );
  await createTable(
    db,
    'documents',
    {
      id: 'key',
      token: 'text',
      kind: 'text',
      studentId: { references: 'users' },
      examId: { references: 'exams', optional: true },
      statement: 'text',
      issuedAt: 'text',
      revokedAt: 'text?',
    },
    { unique: [['token']], index: [['studentId', 'kind']] },
  );
}
