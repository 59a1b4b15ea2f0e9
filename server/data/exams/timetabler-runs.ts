import type { ExamPlan } from '#models/exams/exam-plan';
import type { Run } from '#models/exams/timetabler.api';
import type { Db } from '../../storage/database';

/** Each paper's slot, by its id. */
export type Placements = Record<string, number>;
export type StoredRun = Run & { examId: string; placements: Placements | null };
export type RunChanges = Partial<Omit<StoredRun, 'id' | 'examId' | 'plan'>>;

const parsed = <Value>(json: string | null): Value | null => (json === null ? null : (JSON.parse(json) as Value));
const asJson = (value: object | null | undefined): string | null | undefined => value && JSON.stringify(value);

export async function findRun(db: Db, by: { examId?: string; id?: string }): Promise<StoredRun | undefined> {
  const row = await db
    .selectFrom('timetablerRuns')
    .selectAll()
    .where((eb) => eb.and(by))
    .executeTakeFirst();
  return (
    row && {
      ...row,
      plan: JSON.parse(row.plan) as ExamPlan,
      placements: parsed(row.placements),
      crowding: parsed(row.crowding),
      blockage: parsed(row.blockage),
    }
  );
}

export async function replaceRun(db: Db, examId: string, plan: ExamPlan): Promise<string> {
  await db.deleteFrom('timetablerRuns').where('examId', '=', examId).execute();
  const row = { examId, plan: JSON.stringify(plan), state: 'searching' as const, progress: 0 };
  return (await db.insertInto('timetablerRuns').values(row).returning('id').executeTakeFirstOrThrow()).id;
}

/** False if the run has been replaced, or has left the state in which the caller found it. */
export async function updateRun(
  db: Db,
  { id, state }: Pick<Run, 'id' | 'state'>,
  changes: RunChanges,
): Promise<boolean> {
  const { placements, crowding, blockage } = changes;
  const row = await db
    .updateTable('timetablerRuns')
    .set({ ...changes, placements: asJson(placements), crowding: asJson(crowding), blockage: asJson(blockage) })
    .where((eb) => eb.and({ id, state }))
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}
