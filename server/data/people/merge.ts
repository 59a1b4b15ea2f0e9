import { sql, type RawBuilder } from 'kysely';
import { groupBy } from '#models/base/group-by';
import type { Db } from '../../storage/database';
import { PERSON_HOLDINGS } from '../operations/person-holdings';
import { STAFF_PLACES, STUDENT_PLACES, type StudentPlace, type Twins } from './student-places';

export interface Pair {
  keptId: string;
  otherId: string;
}

interface Place extends Pick<StudentPlace, 'merge'> {
  name: string;
  table: RawBuilder<unknown>;
  column: string;
  /** Whether the row under that alias is the other entry's. */
  isOthers(alias: string): RawBuilder<unknown>;
}

function placesFor({ otherId }: Pair): Place[] {
  // Attendance is keyed by class, so looking in their courses saves reading all of it.
  const ownClasses = sql`select id from sessions where "courseId" in (select "courseId" from enrolments where "studentId" = ${otherId})`;
  return [...Object.entries(STUDENT_PLACES), ...STAFF_PLACES.map((name): [string, StudentPlace] => [name, {}])].flatMap(
    ([name, { merge }]) => {
      const [table = '', column = ''] = name.split('.');
      const narrowed = (alias: string): RawBuilder<unknown> =>
        /^(attendance|pastAttendance)$/.test(table) ? sql`${sql.id(alias, 'sessionId')} in (${ownClasses})` : sql`true`;
      const isOthers = (alias: string): RawBuilder<unknown> =>
        sql`${sql.id(alias, column)} = ${otherId} and ${narrowed(alias)}`;
      return merge === 'leave' ? [] : { name, table: sql.table(table), column, merge, isOthers };
    },
  );
}

function areTwins({ keptId }: Pair, { column, isOthers }: Place, { key }: Twins): RawBuilder<unknown> {
  const alike = key.map((name) => sql`${sql.id('kept', name)} = ${sql.id('other', name)}`);
  return sql.join([isOthers('other'), sql`${sql.id('kept', column)} = ${keptId}`, ...alike], sql` and `);
}

async function count(db: Db, from: RawBuilder<unknown>): Promise<number> {
  return (await sql<{ count: number }>`select count(*) as count from ${from}`.execute(db)).rows[0]?.count ?? 0;
}

export interface Survey {
  /** By the section of the personal export that they are in. */
  moving: { section: string; count: number }[];
  twins: { noun: string; count: number; irreconcilable: number }[];
  billedTwice: number;
}

export async function surveyMerge(db: Db, pair: Pair): Promise<Survey> {
  const survey: Survey = { moving: [], twins: [], billedTwice: 0 };
  for (const place of placesFor(pair)) {
    const { name, table, merge } = place;
    const holding = PERSON_HOLDINGS[name as keyof typeof PERSON_HOLDINGS];
    if (merge === 'drop' || typeof holding !== 'object') continue;
    const moving = await count(db, sql`${table} as other where ${place.isOthers('other')}`);
    if (moving === 0) continue;
    survey.moving.push({ section: holding.section, count: moving });
    if (typeof merge !== 'object') continue;
    const both = sql`${table} as other, ${table} as kept where ${areTwins(pair, place, merge)}`;
    const twins = await count(db, both);
    if (name === 'invoices.studentId') survey.billedTwice = twins;
    if (merge.noun && twins > 0)
      survey.twins.push({
        noun: merge.noun,
        count: twins,
        irreconcilable: await count(db, sql`${both} and (${merge.irreconcilable ?? sql`false`})`),
      });
  }
  return survey;
}

/** Every version of both is kept. A graded one, or else the latest, becomes the one that counts. */
async function interleaveSubmissions(db: Db, { keptId, otherId }: Pair): Promise<void> {
  const all = await db
    .selectFrom('submissions')
    .select(['id', 'assignmentId', 'studentId', 'newest', 'marks', 'version'])
    .where('studentId', 'in', [keptId, otherId])
    .orderBy('submittedAt')
    .execute();
  for (const versions of groupBy(all, ({ assignmentId }) => assignmentId).values()) {
    if (new Set(versions.map(({ studentId }) => studentId)).size === 1) continue;
    const weight = ({ newest, marks }: (typeof all)[number]): number => (newest ? 1 + Number(marks !== null) : 0);
    const ordered = [...versions.sort((a, b) => weight(a) - weight(b)).entries()];
    // Through numbers that are not in use, since the key is checked row by row.
    for (const sign of [-1, 1])
      for (const [index, { id }] of ordered)
        await db
          .updateTable('submissions')
          .set({ version: sign * (index + 1), newest: index === ordered.length - 1 })
          .where('id', '=', id)
          .execute();
  }
}

/** What has to be joined, and not merely chosen between, before rows can move. */
async function joinTwins(db: Db, pair: Pair, now: string): Promise<void> {
  const { keptId, otherId } = pair;
  await interleaveSubmissions(db, pair);
  const widest = (column: string, sign: string): RawBuilder<unknown> => sql`(select case
    when other.${sql.id(column)} is null or other.${sql.id(column)} ${sql.raw(sign)} enrolments.${sql.id(column)} then other.${sql.id(column)}
    else enrolments.${sql.id(column)} end from enrolments as other where other."studentId" = ${otherId} and other."courseId" = enrolments."courseId")`;
  await sql`update enrolments set "from" = ${widest('from', '<')}, "to" = ${widest('to', '>')}
    where "studentId" = ${keptId} and "courseId" in (select "courseId" from enrolments where "studentId" = ${otherId})`.execute(
    db,
  );
  await sql`insert into "formPapers" ("formId", "paperId")
    select twin.id, chosen."paperId" from "examForms" as own join "formPapers" as chosen on chosen."formId" = own.id
      join "examForms" as twin on twin."examId" = own."examId" and twin.id <> own.id
    where own."studentId" in (${keptId}, ${otherId}) and twin."studentId" in (${keptId}, ${otherId}) and own.status <> 'rejected'
    on conflict do nothing`.execute(db);
  // A student is in one group of each kind.
  await sql`update "groupMembers" set until = ${now} where "studentId" = ${otherId} and until is null and "groupId" in (
    select sibling.id from "groupMembers" as spell join "courseGroups" as own on own.id = spell."groupId"
      join "courseGroups" as sibling on sibling."courseId" = own."courseId" and sibling.kind = own.kind
    where spell."studentId" = ${keptId} and spell.until is null)`.execute(db);
  await sql`update "quizAttempts" set number = -number where "studentId" = ${otherId}`.execute(db);
  await sql`update "quizAttempts" set number = -number + (select coalesce(max(kept.number), 0) from "quizAttempts" as kept
    where kept."studentId" = ${keptId} and kept."assignmentId" = "quizAttempts"."assignmentId") where "studentId" = ${otherId}`.execute(
    db,
  );
  // Money is never dropped: an invoice that one run gave to both stays, outside that run's instalments.
  await sql`update invoices set instalment = null where "studentId" = ${otherId}
    and exists (select 1 from invoices as kept where kept."studentId" = ${keptId} and kept."runId" = invoices."runId")`.execute(
    db,
  );
}

/** Leaves nothing under the other entry. Gives what the audit log keeps of the rows that gave way, by table. */
export async function moveEverything(db: Db, pair: Pair, now: string): Promise<Record<string, object[]>> {
  await joinTwins(db, pair, now);
  const setAside: Record<string, object[]> = {};
  for (const place of placesFor(pair)) {
    const { name, table, column, merge, isOthers } = place;
    if (merge === 'drop') await sql`delete from ${table} as other where ${isOthers('other')}`.execute(db);
    if (typeof merge === 'object') {
      const [twins, { key, prefer = sql`false`, logged }] = [areTwins(pair, place, merge), merge];
      const returning = logged ? sql`returning ${sql.join([...key, ...logged].map((each) => sql.id(each)))}` : sql``;
      const beaten = await sql<object>`delete from ${table} as kept where ${sql.id('kept', column)} = ${pair.keptId}
        and exists (select 1 from ${table} as other where ${twins} and (${prefer})) ${returning}`.execute(db);
      const surplus = await sql<object>`delete from ${table} as other where ${isOthers('other')}
        and exists (select 1 from ${table} as kept where ${twins}) ${returning}`.execute(db);
      if (beaten.rows.length + surplus.rows.length > 0) setAside[name] = [...beaten.rows, ...surplus.rows];
    }
    await sql`update ${table} as other set ${sql.id(column)} = ${pair.keptId} where ${isOthers('other')}`.execute(db);
  }
  return setAside;
}
