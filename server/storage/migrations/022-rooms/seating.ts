import { sql } from 'kysely';
import type { Db } from '../../database';
import { createTable } from '../../schema';

const examId = { references: 'exams', onDelete: 'cascade' } as const;
const paperId = { references: 'papers', onDelete: 'cascade' } as const;
const hallId = { references: 'halls', onDelete: 'cascade' } as const;
const personId = { references: 'users', onDelete: 'cascade' } as const;

export async function addSeating(db: Db): Promise<void> {
  await createTable(db, 'seatings', { examId, candidatesEach: 'integer' }, { primaryKey: ['examId'] });
  await createTable(
    db,
    'seatingRooms',
    { examId, roomId: { references: 'rooms', onDelete: 'cascade' } },
    { primaryKey: ['examId', 'roomId'], index: [['roomId']] },
  );
  await createTable(
    db,
    'seatingExemptions',
    { examId, userId: personId },
    { primaryKey: ['examId', 'userId'], index: [['userId']] },
  );
  await createTable(
    db,
    'examArrangements',
    { studentId: personId, extraPercent: 'integer', need: 'text' },
    { primaryKey: ['studentId'] },
  );
  await createTable(
    db,
    'halls',
    { id: 'key', examId, roomId: { references: 'rooms' }, start: 'text', end: 'text' },
    { unique: [['examId', 'start', 'roomId']], index: [['start'], ['roomId']] },
  );
  await createTable(
    db,
    'seats',
    {
      paperId,
      studentId: { references: 'users' },
      hallId,
      seat: 'integer',
      end: 'text',
      need: 'text',
      status: 'text?',
      filled: 'flag',
      markedMs: 'integer?',
    },
    { primaryKey: ['paperId', 'studentId'], unique: [['hallId', 'seat']], index: [['studentId']] },
  );
  await createTable(
    db,
    'invigilators',
    { hallId, userId: { references: 'users' } },
    { primaryKey: ['hallId', 'userId'], index: [['userId']] },
  );
  await createTable(
    db,
    'examPrints',
    {
      id: 'key',
      examId,
      kind: 'text',
      skipped: 'integer',
      total: 'integer',
      done: 'integer',
      failed: 'flag',
      fileId: { references: 'files', optional: true },
    },
    { index: [['examId'], ['fileId']] },
  );
  await addLatePapers(db);
}

/** When a paper was added is not stored, so one that no form names is taken to have come after them all. */
async function addLatePapers(db: Db): Promise<void> {
  await createTable(db, 'latePapers', { paperId, addedAt: 'text' }, { primaryKey: ['paperId'] });
  await sql`insert into "latePapers" ("paperId", "addedAt")
    select papers.id, forms.latest from papers
    join exams on exams.id = papers."examId"
    join (select "examId", max("submittedAt") as latest from "examForms" group by "examId") as forms
      on forms."examId" = papers."examId"
    where exams.status = 'scheduled' and papers.id not in (select "paperId" from "formPapers")`.execute(db);
}
