import { sql } from 'kysely';
import type { Db } from '../database';
import { addColumns, createTable } from '../schema';

const courseId = { references: 'courses', onDelete: 'cascade' } as const;
const assignmentId = { references: 'assignments', onDelete: 'cascade' } as const;
const studentId = { references: 'users', onDelete: 'cascade' } as const;
const teacherId = { references: 'users', optional: true, onDelete: 'set null' } as const;
const groupId = { references: 'courseGroups', optional: true } as const;
const ofGroup = { references: 'courseGroups', onDelete: 'cascade' } as const;
const unitId = { references: 'units', optional: true, onDelete: 'set null' } as const;
const fileId = { references: 'files' } as const;

export async function addTeaching(db: Db): Promise<void> {
  for (const step of [addGroups, addUnits, widenAssignments, widenSubmissions, addThreads]) await step(db);
  await addColumns(db, 'files', { sha256: 'text?', partOffset: 'integer?' });
}

async function addGroups(db: Db): Promise<void> {
  await createTable(
    db,
    'courseGroups',
    { id: 'key', courseId, kind: 'text', name: 'text', teacherId },
    { index: [['courseId']] },
  );
  await createTable(
    db,
    'groupMembers',
    { groupId: ofGroup, studentId, since: 'text', until: 'text?' },
    { primaryKey: ['groupId', 'studentId', 'since'], index: [['studentId']] },
  );
  await addColumns(db, 'patterns', { groupId, teacherId });
  await addColumns(db, 'sessions', { groupId, teacherId }, { index: [['teacherId', 'day']] });
}

async function addUnits(db: Db): Promise<void> {
  await createTable(
    db,
    'units',
    { id: 'key', courseId, title: 'text', position: 'integer', appearsAt: 'text?' },
    { index: [['courseId']] },
  );
  await sql`alter table materials alter column "fileId" drop not null`.execute(db);
  await addColumns(db, 'materials', { unitId, position: 'integer?', appearsAt: 'text?', url: 'text?', body: 'text?' });
  await createTable(
    db,
    'materialPictures',
    { materialId: { references: 'materials', onDelete: 'cascade' }, fileId },
    { primaryKey: ['materialId', 'fileId'], index: [['fileId']] },
  );
}

/** A brief stored before this stays plain text, since its asterisks were never meant as Markdown. */
async function widenAssignments(db: Db): Promise<void> {
  await addColumns(db, 'assignments', {
    groupId,
    unitId,
    isQuiz: 'flag',
    practice: 'flag',
    gradesHeld: 'flag',
    formatted: 'flag',
    rubric: 'text?',
  });
  await createTable(
    db,
    'assignmentFiles',
    { assignmentId, position: 'integer', fileId },
    { primaryKey: ['assignmentId', 'position'], index: [['fileId']] },
  );
  await createTable(
    db,
    'excusedWork',
    { assignmentId, studentId, reason: 'text?' },
    { primaryKey: ['assignmentId', 'studentId'] },
  );
  await createTable(
    db,
    'groupDueTimes',
    { assignmentId, groupId: ofGroup, dueAt: 'text' },
    { primaryKey: ['assignmentId', 'groupId'] },
  );
  await addColumns(db, 'extensions', { ownDueAt: 'text?', groupDueAt: 'text?' });
  await sql`update extensions set "ownDueAt" = "dueAt"`.execute(db);
}

async function widenSubmissions(db: Db): Promise<void> {
  await createTable(
    db,
    'submissionFiles',
    { submissionId: { references: 'submissions', onDelete: 'cascade' }, position: 'integer', fileId },
    { primaryKey: ['submissionId', 'position'], index: [['fileId']] },
  );
  await sql`insert into "submissionFiles" ("submissionId", position, "fileId")
    select id, 0, "fileId" from submissions where "fileId" is not null`.execute(db);
  await sql`drop index "submissions_fileId"`.execute(db);
  await sql`alter table submissions drop column "fileId"`.execute(db);
  await addColumns(
    db,
    'submissions',
    { direct: 'flag', receivedAt: 'text?', rubric: 'text?', feedbackFileId: { ...fileId, optional: true } },
    { index: [['feedbackFileId']] },
  );
}

async function addThreads(db: Db): Promise<void> {
  const authorId = { references: 'users' } as const;
  await createTable(
    db,
    'threads',
    {
      id: 'key',
      courseId: { references: 'courses' },
      assignmentId: { references: 'assignments', optional: true },
      authorId,
      studentId: { references: 'users', optional: true },
      title: 'text',
      search: 'text',
      createdAt: 'text',
      lastPostAt: 'text',
    },
    { index: [['courseId', 'lastPostAt'], ['assignmentId']] },
  );
  await createTable(
    db,
    'posts',
    {
      id: 'key',
      threadId: { references: 'threads', onDelete: 'cascade' },
      authorId,
      isAnswer: 'flag',
      createdAt: 'text',
      body: 'text',
    },
    { index: [['threadId']] },
  );
}
