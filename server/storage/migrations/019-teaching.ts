import type { Db } from '../database';
import { addColumns, createTable } from '../schema';

const courseId = { references: 'courses', onDelete: 'cascade' } as const;
const assignmentId = { references: 'assignments', onDelete: 'cascade' } as const;
const studentId = { references: 'users', onDelete: 'cascade' } as const;
const teacherId = { references: 'users', optional: true, onDelete: 'set null' } as const;
const groupId = { references: 'courseGroups', optional: true } as const;
const unitId = { references: 'units', optional: true, onDelete: 'set null' } as const;

export async function addTeaching(db: Db): Promise<void> {
  await addGroups(db);
  await addUnits(db);
  await widenAssignments(db);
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
    { groupId: { references: 'courseGroups', onDelete: 'cascade' }, studentId, since: 'text', until: 'text?' },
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
}

async function widenAssignments(db: Db): Promise<void> {
  await addColumns(db, 'assignments', { groupId, unitId, practice: 'flag', gradesHeld: 'flag' });
  await createTable(
    db,
    'excusedWork',
    { assignmentId, studentId, reason: 'text?' },
    { primaryKey: ['assignmentId', 'studentId'] },
  );
}
