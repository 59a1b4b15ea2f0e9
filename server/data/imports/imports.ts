import type { Insertable, Kysely, Selectable } from 'kysely';
import { idsOf } from '#models/base/ids';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { fromNewRow, inChunks } from '../query/bulk';
import { studyChanges } from '../people/statuses';

type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
export type NewRow<Table extends keyof Tables> = Insertable<Tables[Table]>;

export type StoredPerson = Omit<Row<'users'>, 'search' | 'duties' | 'passwordHash' | 'temporaryUntil' | 'createdAt'>;

export function allPeople(db: Db): Promise<(StoredPerson & { studyChanges: string | null })[]> {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'name', 'role', 'departmentId', 'cohortId', 'studentNo', 'active'])
    .select(studyChanges('users.id').as('studyChanges'))
    .execute();
}

/** The tables that an import reads whole: they are small beside the people and the enrolments. */
type Listed =
  | 'subjects'
  | 'formerSubjectCodes'
  | 'departments'
  | 'cohorts'
  | 'terms'
  | 'courses'
  | 'courseFaculty'
  | 'oneRosterUsers'
  | 'oneRosterClasses';

export async function allRows<Table extends Listed>(db: Db, table: Table): Promise<Row<Table>[]> {
  return (await db.selectFrom<Listed>(table).selectAll().execute()) as Row<Table>[];
}

export function enrolmentsIn(db: Db, courseIds: string[]): Promise<Row<'enrolments'>[]> {
  return db.selectFrom('enrolments').selectAll().where('courseId', 'in', courseIds).execute();
}

type Keyed = 'subjects' | 'departments' | 'cohorts' | 'terms' | 'courses' | 'users';

/** Takes one chunk, and gives the new ids in the order of the rows. */
export async function insertRecords<Table extends Keyed>(
  db: Db,
  table: Table,
  rows: NewRow<Table>[],
): Promise<string[]> {
  const inserted = await db.insertInto(table).values(rows).returning('id').execute();
  // Neither engine promises the order of returned rows, but both number new rows in the order given.
  return idsOf(inserted).sort((a, b) => Number(a) - Number(b));
}

/** Each row's person exists, so the insert always becomes an update: one statement for many different values. */
export function updatePeople(db: Db, rows: NewRow<'users'>[]): Promise<void> {
  return upsert(db, 'users', rows, ['id'], ['name', 'search', 'studentNo', 'departmentId', 'cohortId']);
}

export function updateCourses(db: Db, rows: NewRow<'courses'>[]): Promise<void> {
  return upsert(db, 'courses', rows, ['id'], ['title', 'subjectId', 'credits', 'seats', 'search']);
}

export function saveEnrolments(db: Db, rows: Row<'enrolments'>[]): Promise<void> {
  return upsert(db, 'enrolments', rows, ['courseId', 'studentId'], ['to']);
}

export function addTeachingPosts(db: Db, rows: Row<'courseFaculty'>[]): Promise<void> {
  return upsert(db, 'courseFaculty', rows, ['courseId', 'userId'], ['userId']);
}

export async function removeTeachingPosts(db: Db, rows: Row<'courseFaculty'>[]): Promise<void> {
  await inChunks(rows, (chunk) =>
    db
      .deleteFrom('courseFaculty')
      .where((eb) =>
        eb(
          eb.refTuple('courseId', 'userId'),
          'in',
          chunk.map((row) => eb.tuple(row.courseId, row.userId)),
        ),
      )
      .execute(),
  );
}

export async function saveOneRosterIds(
  db: Db,
  users: Row<'oneRosterUsers'>[],
  classes: Row<'oneRosterClasses'>[],
): Promise<void> {
  await upsert(db, 'oneRosterUsers', users, ['source'], ['userId']);
  await upsert(db, 'oneRosterClasses', classes, ['source'], ['courseId']);
}

function upsert<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: NewRow<Table>[],
  key: (keyof Tables[Table] & string)[],
  changed: (keyof Tables[Table] & string)[],
): Promise<void> {
  const untyped = db as unknown as Kysely<Record<string, Record<string, unknown>>>;

  return inChunks(rows, (chunk) =>
    untyped
      .insertInto<string>(table)
      .values(chunk)
      .onConflict((conflict) => conflict.columns(key).doUpdateSet(fromNewRow<string>(changed)))
      .execute(),
  );
}
