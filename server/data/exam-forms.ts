import { sql } from 'kysely';
import type { ExamForm, FormStatus } from '#models/exam';
import type { ListedForm } from '#models/exam-forms.api';
import type { Page, Paging } from '#models/fields';
import type { Db } from '../storage/database';
import { prepared } from '../storage/prepared';
import { inChunks } from './bulk';
import { chosenPapers } from './candidates';
import { integerAt, jsonRows } from './json-rows';
import { matches, paged } from './paging';
import type { Viewer } from './scopes';

const FORM_COLUMNS = ['examForms.id', 'examId', 'studentId', 'status', 'reason', 'submittedAt'] as const;

interface Decision {
  status: FormStatus;
  reason: string;
  decidedAt: string | null;
  decidedBy: string | null;
}

async function withPapers<Form extends { id: string }>(
  db: Db,
  today: string,
  forms: Form[],
): Promise<(Form & Pick<ListedForm, 'paperIds' | 'courseCodes'>)[]> {
  const chosen = new Map(
    forms.map((form) => [form.id, { ...form, paperIds: [] as string[], courseCodes: [] as string[] }]),
  );
  const rows = await chosenPapers(db, today)
    .innerJoin('courses', 'courses.id', 'papers.courseId')
    .select(['formId', 'paperId', 'code'])
    .where('formId', 'in', [...chosen.keys()])
    .orderBy('codeKey')
    .orderBy('paperId')
    .execute();
  for (const { formId, paperId, code } of rows) {
    const form = chosen.get(formId);
    form?.paperIds.push(paperId);
    if (form?.courseCodes.at(-1) !== code) form?.courseCodes.push(code);
  }
  return [...chosen.values()];
}

export async function findForm(
  db: Db,
  today: string,
  examId: string,
  studentId: string,
): Promise<ExamForm | undefined> {
  const forms = await db
    .selectFrom('examForms')
    .select(FORM_COLUMNS)
    .where((eb) => eb.and({ examId, studentId }))
    .execute();
  return forms.length > 0 ? (await withPapers(db, today, forms))[0] : undefined;
}

export async function listForms(
  db: Db,
  today: string,
  examId: string,
  { status, studentIds, ...paging }: Paging & { status?: FormStatus; studentIds?: string[] },
): Promise<Page<Omit<ListedForm, 'warnings'>>> {
  const forms = db
    .selectFrom('examForms')
    .innerJoin('users', 'users.id', 'examForms.studentId')
    .select([...FORM_COLUMNS, 'name', 'studentNo'])
    .where((eb) => eb.and({ examId, status }))
    .$if(studentIds !== undefined, (query) => query.where('studentId', 'in', studentIds ?? []))
    .where(matches(paging.q, 'search'))
    .orderBy('search')
    .orderBy('studentId');
  const { items, total } = await paged(forms, paging);
  return { items: await withPapers(db, today, items), total };
}

export function countForms(
  db: Db,
  examIds: string[],
): Promise<{ examId: string; status: FormStatus; count: number }[]> {
  return db
    .selectFrom('examForms')
    .select((eb) => ['examId', 'status', eb.fn.countAll<number>().as('count')])
    .where('examId', 'in', examIds)
    .groupBy(['examId', 'status'])
    .execute();
}

/** Forms that an administrator can still decide, by exam. */
export function formsWaiting(db: Db): Promise<{ examId: string; count: number }[]> {
  return db
    .selectFrom('examForms')
    .innerJoin('exams', 'exams.id', 'examForms.examId')
    .select((eb) => ['examId', eb.fn.countAll<number>().as('count')])
    .where('examForms.status', '=', 'submitted')
    .where('exams.status', '<>', 'published')
    .groupBy('examId')
    .orderBy('examId')
    .execute();
}

/** A new form, or a changed one, which waits for a decision again. */
export async function saveForm(db: Db, form: Omit<ExamForm, 'id' | 'status' | 'reason'>): Promise<ExamForm> {
  const { examId, studentId, submittedAt, paperIds } = form;
  const waiting = { status: 'submitted' as const, reason: '', submittedAt, decidedAt: null, decidedBy: null };
  const { id } = await db
    .insertInto('examForms')
    .values({ examId, studentId, ...waiting })
    .onConflict((conflict) => conflict.columns(['examId', 'studentId']).doUpdateSet(waiting))
    .returning('id')
    .executeTakeFirstOrThrow();
  await db.deleteFrom('formPapers').where('formId', '=', id).execute();
  await db
    .insertInto('formPapers')
    .values(paperIds.map((paperId) => ({ formId: id, paperId })))
    .execute();
  return { ...form, ...waiting, id };
}

export function formsAmong(db: Db, examId: string, ids: string[]): Promise<Pick<ExamForm, 'studentId' | 'status'>[]> {
  return db
    .selectFrom('examForms')
    .select(['studentId', 'status'])
    .where('examId', '=', examId)
    .where('id', 'in', ids)
    .execute();
}

export async function decideForms(db: Db, examId: string, studentIds: string[], decision: Decision): Promise<void> {
  await db
    .updateTable('examForms')
    .set(decision)
    .where('examId', '=', examId)
    .where('studentId', 'in', studentIds)
    .execute();
}

const acceptForms = prepared(
  (db, { json, examId, now, adminId }: { json: string; examId: string; now: string; adminId: string }) => {
    const decision = { status: 'accepted' as const, reason: '', decidedAt: now, decidedBy: adminId };
    const row = [
      integerAt(0),
      sql`cast(${examId} as bigint)`,
      sql`'accepted'`,
      sql`''`,
      sql`${now}`,
      sql`${now}`,
      sql`cast(${adminId} as bigint)`,
    ];
    return db
      .insertInto('examForms')
      .columns(['studentId', 'examId', 'status', 'reason', 'submittedAt', 'decidedAt', 'decidedBy'])
      .expression(sql`select ${sql.join(row)} from ${jsonRows(db, json)} where true`)
      .onConflict((conflict) =>
        conflict.columns(['examId', 'studentId']).doUpdateSet(decision).where('examForms.status', '=', 'submitted'),
      )
      .returning('id');
  },
);

const addPapers = prepared((db, { json }: { json: string }) =>
  db
    .insertInto('formPapers')
    .columns(['formId', 'paperId'])
    .expression(sql`select ${integerAt(0)}, ${integerAt(1)} from ${jsonRows(db, json)} where true`)
    .onConflict((conflict) => conflict.doNothing())
    .returning('formId'),
);

/** Gives each of these students an accepted form that has these papers. Answers whose form changed. */
export async function registerStudents(
  { db, user, now }: Pick<Viewer, 'db' | 'user'> & { now: string },
  examId: string,
  papersOf: Map<string, { id: string }[]>,
): Promise<string[]> {
  const changed = new Set<string>();
  await inChunks([...papersOf.keys()], async (chunk) => {
    const json = JSON.stringify(chunk.map((id) => [id]));
    for (const { id } of await acceptForms(db, { json, examId, now, adminId: user.id })) changed.add(id);
  });
  const forms = await db.selectFrom('examForms').select(['id', 'studentId']).where('examId', '=', examId).execute();
  await inChunks(forms, async (chunk) => {
    const entries = chunk.flatMap((form) => (papersOf.get(form.studentId) ?? []).map((paper) => [form.id, paper.id]));
    for (const { formId } of await addPapers(db, { json: JSON.stringify(entries) })) changed.add(formId);
  });
  return forms.filter(({ id }) => changed.has(id)).map(({ studentId }) => studentId);
}
