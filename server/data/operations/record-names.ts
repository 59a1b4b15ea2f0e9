import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../storage/database';

const course = sql`courses.code || ' ' || courses.title`;

/** For each kind of id, a query that gives `id` and a `name` that a person would know the record by. */
const NAMES = {
  person: sql`select id, name from users`,
  course: sql`select id, ${course} as name from courses`,
  subject: sql`select id, code || ' ' || title as name from subjects`,
  prerequisite: sql`select id, code || ' ' || title as name from subjects`,
  substitute: sql`select id, code || ' ' || title as name from subjects`,
  programme: sql`select id, name from programmes`,
  version: sql`select version.id, name || ', as from ' || "inForceFrom" as name
    from "programmeVersions" as version join programmes on programmes.id = "programmeId"`,
  term: sql`select id, name from terms`,
  cohort: sql`select id, name from cohorts`,
  department: sql`select id, name from departments`,
  file: sql`select id, name from files`,
  exam: sql`select id, name from exams`,
  opening: sql`select id, title as name from openings`,
  invoice: sql`select id, coalesce(number, title) as name from invoices`,
  head: sql`select id, name from "feeHeads"`,
  field: sql`select id, name from "studentFields"`,
  session: sql`select sessions.id, ${course} || ', ' || day as name from sessions join courses on courses.id = "courseId"`,
  assignment: sql`select assignments.id, courses.code || ', ' || assignments.title as name
    from assignments join courses on courses.id = "courseId"`,
  paper: sql`select papers.id, rtrim(exams.name || ', ' || ${course} || ' ' || papers.name) as name
    from papers join courses on courses.id = "courseId" join exams on exams.id = "examId"`,
} satisfies Record<string, RawBuilder<unknown>>;

type RecordKind = keyof typeof NAMES;

/** The name of the record that a field such as `courseId` or `facultyIds` refers to. */
export type NameOf = (field: string, id: string) => string | undefined;

function kindOf(field: string): RecordKind | undefined {
  const stem = /^(\w+)Ids?$/.exec(field)?.[1] ?? '';
  if (['student', 'faculty', 'user', 'author'].includes(stem)) return 'person';
  return Object.hasOwn(NAMES, stem) ? (stem as RecordKind) : undefined;
}

/** One query for each kind of record among them. */
export async function namesFor(db: Db, references: Iterable<[field: string, id: string]>): Promise<NameOf> {
  const wanted = new Map<RecordKind, Set<string>>();
  for (const [field, id] of references) {
    const kind = kindOf(field);
    if (kind && /^\d{1,15}$/.test(id)) wanted.set(kind, (wanted.get(kind) ?? new Set<string>()).add(id));
  }
  const names = new Map<string, string>();
  for (const [kind, ids] of wanted) {
    const source = sql<{ id: string; name: string }>`(${NAMES[kind]})`.as('named');
    const rows = await db
      .selectFrom(source)
      .select(['id', 'name'])
      .where('id', 'in', [...ids])
      .execute();
    for (const { id, name } of rows) names.set(`${kind} ${id}`, name);
  }
  return (field, id) => names.get(`${kindOf(field)} ${id}`);
}
