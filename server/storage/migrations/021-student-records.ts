import type { Db } from '../database';
import { addColumns, createTable } from '../schema';

const studentId = { references: 'users', onDelete: 'cascade' } as const;
const courseId = { references: 'courses', onDelete: 'cascade' } as const;
const optional = (references: string): { references: string; optional: true } => ({ references, optional: true });

async function addProgrammes(db: Db): Promise<void> {
  await createTable(db, 'programmes', { id: 'key', name: 'text', search: 'text' }, { unique: [['search']] });
  await createTable(
    db,
    'programmeVersions',
    {
      id: 'key',
      programmeId: { references: 'programmes', onDelete: 'cascade' },
      inForceFrom: 'text',
      credits: 'real',
      minimumGpa: 'real',
      baskets: 'text',
    },
    { index: [['programmeId']] },
  );
  await createTable(
    db,
    'programmeSubjects',
    {
      versionId: { references: 'programmeVersions', onDelete: 'cascade' },
      basket: 'integer',
      subjectId: { references: 'subjects' },
    },
    { primaryKey: ['versionId', 'basket', 'subjectId'], index: [['subjectId']] },
  );
  await createTable(
    db,
    'studyExceptions',
    {
      id: 'key',
      studentId,
      subjectId: optional('subjects'),
      basket: 'text?',
      substituteId: optional('subjects'),
      reason: 'text',
      createdAt: 'text',
    },
    { index: [['studentId']] },
  );
  await createTable(
    db,
    'degrees',
    {
      id: 'key',
      studentId: { references: 'users' },
      versionId: { references: 'programmeVersions' },
      programmeName: 'text',
      conferredOn: 'text',
      credits: 'real',
      gpa: 'real?',
    },
    { index: [['studentId']] },
  );
}

async function addRecords(db: Db): Promise<void> {
  await createTable(
    db,
    'studentRecords',
    {
      studentId,
      versionId: optional('programmeVersions'),
      photoFileId: optional('files'),
      phone: 'text?',
      birthDate: 'text?',
      address: 'text?',
      guardianName: 'text?',
      guardianPhone: 'text?',
      guardianEmail: 'text?',
      fields: 'text?',
      search: 'text?',
      erasedAt: 'text?',
    },
    { primaryKey: ['studentId'], index: [['versionId'], ['photoFileId']] },
  );
  await createTable(
    db,
    'studentFields',
    { id: 'key', name: 'text', search: 'text', kind: 'text', choices: 'text' },
    { unique: [['search']] },
  );
  await createTable(
    db,
    'studentStatuses',
    { studentId, from: 'text', status: 'text', reason: 'text?' },
    { primaryKey: ['studentId', 'from'] },
  );
  await createTable(
    db,
    'pastPlacements',
    {
      courseId,
      studentId,
      cohortId: optional('cohorts'),
      departmentId: optional('departments'),
      programmeId: optional('programmes'),
    },
    { primaryKey: ['courseId', 'studentId'], index: [['studentId']] },
  );
  await createTable(
    db,
    'studentNumbering',
    { id: 'integer', prefix: 'text', digits: 'integer', last: 'text?' },
    { primaryKey: ['id'] },
  );
  await createTable(
    db,
    'guardianLinks',
    {
      id: 'key',
      studentId,
      tokenHash: 'text',
      label: 'text',
      parts: 'text',
      createdAt: 'text',
      lastDay: 'text',
      openedAt: 'text?',
    },
    { unique: [['tokenHash']], index: [['studentId']] },
  );
}

async function addRegistration(db: Db): Promise<void> {
  await addColumns(db, 'courses', { seats: 'integer?' });
  await createTable(
    db,
    'registrationWindows',
    { termId: { references: 'terms', onDelete: 'cascade' }, opens: 'text', closes: 'text', creditLimit: 'real?' },
    { primaryKey: ['termId'] },
  );
  await createTable(
    db,
    'waitingPlaces',
    { id: 'key', courseId, studentId, joinedAt: 'text' },
    { unique: [['courseId', 'studentId']], index: [['studentId']] },
  );
}

async function addCertificates(db: Db): Promise<void> {
  await createTable(
    db,
    'certificateRequests',
    {
      id: 'key',
      studentId,
      kind: 'text',
      purpose: 'text?',
      requestedAt: 'text',
      status: 'text',
      answer: 'text?',
      documentId: optional('documents'),
    },
    { index: [['studentId'], ['status'], ['documentId']] },
  );
}

export async function addStudentRecords(db: Db): Promise<void> {
  await addProgrammes(db);
  await addRecords(db);
  await addRegistration(db);
  await addCertificates(db);
}
