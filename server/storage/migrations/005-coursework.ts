import type { Db } from '../database';
import { createTable } from '../schema';

export async function createCourseworkTables(db: Db): Promise<void> {
  await createTable(
    db,
    'files',
    {
      id: 'key',
      name: 'text',
      mimeType: 'text',
      sizeBytes: 'integer',
      storageKey: 'text',
      uploadedBy: { references: 'users' },
      createdAt: 'text',
    },
    { index: [['uploadedBy', 'createdAt']] },
  );
  await createTable(
    db,
    'materials',
    {
      id: 'key',
      courseId: { references: 'courses' },
      title: 'text',
      fileId: { references: 'files' },
      createdAt: 'text',
    },
    { index: [['courseId'], ['fileId']] },
  );
  await createTable(
    db,
    'assignments',
    {
      id: 'key',
      courseId: { references: 'courses' },
      title: 'text',
      brief: 'text',
      dueAt: 'text',
      maxMarks: 'integer',
      search: 'text',
      createdAt: 'text',
    },
    { index: [['courseId', 'dueAt'], ['dueAt']] },
  );
  await createTable(
    db,
    'extensions',
    {
      assignmentId: { references: 'assignments', onDelete: 'cascade' },
      studentId: { references: 'users', onDelete: 'cascade' },
      dueAt: 'text',
    },
    { primaryKey: ['assignmentId', 'studentId'], index: [['dueAt']] },
  );
  await createTable(
    db,
    'submissions',
    {
      id: 'key',
      assignmentId: { references: 'assignments' },
      studentId: { references: 'users' },
      version: 'integer',
      newest: 'flag',
      fileId: { references: 'files', optional: true },
      submittedAt: 'text',
      deviceTime: 'text?',
      marks: 'integer?',
      gradedAt: 'text?',
      feedback: 'text?',
      text: 'text?',
    },
    {
      unique: [['assignmentId', 'studentId', 'version']],
      index: [['assignmentId', 'newest', 'marks'], ['studentId'], ['fileId']],
    },
  );
}
