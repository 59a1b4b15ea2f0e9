import { sql } from 'kysely';
import { engineOf, type Db } from '../../database';
import { createTable } from '../../schema';

/** 1.0.0 took courses of one code for the same, so each code becomes a subject, as its latest course describes it. */
export async function deriveSubjects(db: Db): Promise<void> {
  await createTable(
    db,
    'subjects',
    {
      id: 'key',
      code: 'text',
      codeKey: 'text',
      title: 'text',
      credits: 'real?',
      departmentId: { references: 'departments', optional: true, onDelete: 'set null' },
      search: 'text',
    },
    { unique: [['codeKey']], index: [['departmentId']] },
  );
  const subject = { references: 'subjects', onDelete: 'cascade' } as const;
  await createTable(
    db,
    'subjectPrerequisites',
    { subjectId: subject, prerequisiteId: subject },
    { primaryKey: ['subjectId', 'prerequisiteId'], index: [['prerequisiteId']] },
  );
  await createTable(db, 'formerSubjectCodes', { codeKey: 'text', subjectId: subject }, { primaryKey: ['codeKey'] });

  await sql`
    insert into subjects (code, "codeKey", title, credits, search)
    select code, "codeKey", title, credits, search from (
      select courses.*, row_number() over (partition by "codeKey" order by terms.start desc, courses.id desc) as place
      from courses join terms on terms.id = courses."termId"
    ) as ranked where place = 1 order by "codeKey"`.execute(db);

  const integer = sql.raw(engineOf(db) === 'sqlite' ? 'INTEGER' : 'bigint');
  await sql`alter table courses add column "subjectId" ${integer} references subjects (id)`.execute(db);
  await sql`update courses set "subjectId" = (select id from subjects where subjects."codeKey" = courses."codeKey")`.execute(
    db,
  );
  await sql`alter table courses alter column "subjectId" set not null`.execute(db);
  await sql`alter table courses alter column credits drop not null`.execute(db);
  await sql`create index "courses_subjectId" on courses ("subjectId")`.execute(db);
}
