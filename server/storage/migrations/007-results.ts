import type { Db } from '../database';
import { createTable } from '../schema';

export async function createResultsTables(db: Db): Promise<void> {
  await createTable(
    db,
    'marks',
    {
      paperId: { references: 'papers' },
      studentId: { references: 'users' },
      hundredths: 'integer?',
      code: 'text?',
      revisedFrom: 'text?',
      revisionReason: 'text?',
    },
    { primaryKey: ['paperId', 'studentId'], index: [['studentId']] },
  );
  await createTable(
    db,
    'publishedPapers',
    { paperId: { references: 'papers' }, credits: 'real', classAverage: 'integer?' },
    { primaryKey: ['paperId'] },
  );
  await createTable(
    db,
    'reEvaluations',
    {
      id: 'key',
      paperId: { references: 'papers' },
      studentId: { references: 'users' },
      reason: 'text',
      requestedAt: 'text',
      status: 'text',
      answer: 'text?',
    },
    { unique: [['studentId', 'paperId']], index: [['status'], ['paperId']] },
  );
}
