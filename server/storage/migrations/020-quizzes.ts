import type { Db } from '../database';
import { addColumns, createTable } from '../schema';

const assignmentId = { references: 'assignments', onDelete: 'cascade' } as const;

export async function addQuizzes(db: Db): Promise<void> {
  await createTable(
    db,
    'bankQuestions',
    {
      id: 'key',
      subjectId: { references: 'subjects' },
      category: 'text',
      name: 'text',
      kind: 'text',
      marks: 'integer',
      search: 'text',
      content: 'text',
    },
    { index: [['subjectId', 'category']] },
  );
  await createTable(
    db,
    'quizzes',
    {
      assignmentId,
      opensAt: 'text?',
      minutes: 'integer?',
      attempts: 'integer',
      counts: 'text',
      showAnswers: 'text',
      shuffleQuestions: 'flag',
      shuffleChoices: 'flag',
      revision: 'text',
    },
    { primaryKey: ['assignmentId'] },
  );
  await createTable(
    db,
    'quizQuestions',
    {
      id: 'key',
      assignmentId,
      bankId: { references: 'bankQuestions', optional: true, onDelete: 'set null' },
      part: 'integer',
      draw: 'integer',
      marks: 'integer',
      content: 'text',
    },
    { index: [['assignmentId'], ['bankId']] },
  );
  await createTable(
    db,
    'quizAllowances',
    {
      assignmentId,
      studentId: { references: 'users', onDelete: 'cascade' },
      extraMinutes: 'integer',
      extraAttempts: 'integer',
    },
    { primaryKey: ['assignmentId', 'studentId'] },
  );
  await createTable(
    db,
    'quizAttempts',
    {
      id: 'key',
      assignmentId: { references: 'assignments' },
      studentId: { references: 'users' },
      number: 'integer',
      startedAt: 'text',
      finishedAt: 'text?',
      marks: 'integer?',
      handMarks: 'text?',
      slots: 'text',
    },
    { unique: [['assignmentId', 'studentId', 'number']], index: [['studentId'], ['finishedAt']] },
  );
  await createTable(
    db,
    'quizAnswers',
    {
      attemptId: { references: 'quizAttempts', onDelete: 'cascade' },
      late: 'flag',
      position: 'integer',
      declined: 'flag',
      givenAt: 'text',
      receivedAt: 'text',
      response: 'text',
    },
    { primaryKey: ['attemptId', 'late', 'position'] },
  );
  await addColumns(db, 'submissions', { quizMarks: 'integer?' });
}
