import type { ExamForm, FormStatus } from '#models/exams/exam';
import type { ListedForm } from '#models/exams/exam-forms.api';
import type { Page, Paging } from '#models/base/fields';
import type { Db } from '../../storage/database';
import { chosenPapers } from './candidates';
import { matches, paged } from '../query/paging';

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
export function formsWaiting(db: Db): Promise<{ examId: string; examName: string; count: number }[]> {
  return db
    .selectFrom('examForms')
    .innerJoin('exams', 'exams.id', 'examForms.examId')
    .select((eb) => ['examId', 'exams.name as examName', eb.fn.countAll<number>().as('count')])
    .where('examForms.status', '=', 'submitted')
    .where('exams.status', '<>', 'published')
    .groupBy(['examId', 'exams.name'])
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

/** Puts all of these papers on every form that has one of them. */
export async function completeForms(db: Db, paperIds: string[]): Promise<void> {
  const entries = db
    .selectFrom(['formPapers', 'papers'])
    .select(['formId', 'papers.id'])
    .distinct()
    .where('paperId', 'in', paperIds)
    .where('papers.id', 'in', paperIds);
  await db
    .insertInto('formPapers')
    .columns(['formId', 'paperId'])
    .expression(entries)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteForms(db: Db, examId: string): Promise<void> {
  await db.deleteFrom('examForms').where('examId', '=', examId).execute();
}
