import { sql } from 'kysely';
import type { Db } from '../../database';
import { addColumns, createTable } from '../../schema';

export async function createResultTables(db: Db): Promise<void> {
  await addColumns(db, 'exams', { kind: 'text?', upgraded: 'flag' });
  await sql`update exams set kind = 'final', upgraded = (status <> 'published')`.execute(db);
  await addColumns(db, 'papers', {
    replaces: 'text?',
    furtherPart: 'flag',
    addedMarks: 'integer?',
    liftWithin: 'integer?',
    satOn: 'text?',
  });
  await addColumns(db, 'marks', { rawHundredths: 'integer?' });
  await addColumns(db, 'publishedPapers', {
    courseCode: 'text?',
    courseKey: 'text?',
    courseTitle: 'text?',
    scale: 'text?',
  });
  await sql`alter table "publishedPapers" alter column credits drop not null`.execute(db);
  await addColumns(db, 'documents', { facts: 'text?', serial: 'text?' });

  await createTable(
    db,
    'resultSheets',
    {
      id: 'key',
      subjectId: { references: 'subjects' },
      courseId: { references: 'courses', optional: true },
      termId: { references: 'terms', optional: true },
      examId: { references: 'exams', optional: true },
      date: 'text',
      credits: 'real',
      resit: 'flag',
      carriedOver: 'flag',
      examName: 'text?',
      subjectCode: 'text',
      courseCode: 'text',
      courseTitle: 'text',
      paperCount: 'integer',
      source: 'text?',
      publishedAt: 'text',
      scheme: 'text?',
    },
    { index: [['courseId'], ['subjectId'], ['termId']] },
  );
  await createTable(
    db,
    'courseResults',
    {
      studentId: { references: 'users' },
      sheetId: { references: 'resultSheets' },
      outcome: 'text',
      reason: 'text?',
      percent: 'integer?',
      grade: 'text?',
      gradePoint: 'integer?',
      hadLeft: 'flag',
      entries: 'text',
      note: 'text?',
      revisedFrom: 'text?',
      revisionReason: 'text?',
    },
    { primaryKey: ['studentId', 'sheetId'], index: [['sheetId']] },
  );

  const course = { references: 'courses', onDelete: 'cascade' } as const;
  const subject = { references: 'subjects', onDelete: 'cascade' } as const;
  await createTable(db, 'resultReviews', { courseId: course }, { primaryKey: ['courseId'] });
  await createTable(
    db,
    'distinctSubjects',
    { subjectId: subject, otherId: subject },
    { primaryKey: ['subjectId', 'otherId'] },
  );
  await createTable(
    db,
    'coursePlans',
    { courseId: course, components: 'text', placements: 'text', fromOffice: 'flag' },
    { primaryKey: ['courseId'] },
  );
  await createTable(
    db,
    'savedPlans',
    { id: 'key', name: 'text', search: 'text', components: 'text' },
    { unique: [['search']] },
  );
  await createTable(
    db,
    'signOffs',
    { courseId: course, signedBy: { references: 'users' }, signedAt: 'text', digest: 'text' },
    { primaryKey: ['courseId'] },
  );
  await createTable(db, 'gradeScales', { id: 'key', termId: { references: 'terms', optional: true }, bands: 'text' });
  await createTable(
    db,
    'letterhead',
    { id: 'integer', address: 'text', signatoryName: 'text', signatoryTitle: 'text', crest: 'text?' },
    { primaryKey: ['id'] },
  );
}
