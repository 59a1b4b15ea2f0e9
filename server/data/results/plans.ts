import type { Page, Paging } from '#models/base/fields';
import { fold } from '#models/base/search';
import type { Plan } from '#models/results/rule/plan';
import { workKey, type Component } from '#models/results/rule/scheme';
import type { Db } from '../../storage/database';
import { fromNewRow, inChunks } from '../query/bulk';
import { matches, paged } from '../query/paging';

export type CoursePlan = Plan & { fromOffice: boolean };

export async function plansOf(db: Db, courseIds: string[]): Promise<Map<string, CoursePlan>> {
  const rows = await db.selectFrom('coursePlans').selectAll().where('courseId', 'in', courseIds).execute();
  return new Map(
    rows.map(({ courseId, components, placements, fromOffice }) => [
      courseId,
      {
        components: JSON.parse(components) as Component[],
        placements: JSON.parse(placements) as Plan['placements'],
        fromOffice,
      },
    ]),
  );
}

export function savePlans(db: Db, plans: Map<string, CoursePlan>): Promise<void> {
  const rows = Array.from(plans, ([courseId, { components, placements, fromOffice }]) => ({
    courseId,
    components: JSON.stringify(components),
    placements: JSON.stringify(placements),
    fromOffice,
  }));
  return inChunks(rows, (chunk) =>
    db
      .insertInto('coursePlans')
      .values(chunk)
      .onConflict((conflict) =>
        conflict.column('courseId').doUpdateSet(fromNewRow(['components', 'placements', 'fromOffice'])),
      )
      .execute(),
  );
}

export async function deletePlan(db: Db, courseId: string): Promise<void> {
  await db.deleteFrom('coursePlans').where('courseId', '=', courseId).execute();
}

/** Both maps have each copy's id by its original's. A course that has a plan keeps it. */
export async function copyPlans(db: Db, courses: Map<string, string>, assignments: Map<string, string>): Promise<void> {
  const plans = await plansOf(db, [...courses].flat());
  const keys = new Map(Array.from(assignments, ([original, copy]) => [workKey(original), workKey(copy)]));
  const copies = new Map<string, CoursePlan>();
  for (const [original, copy] of courses) {
    const plan = plans.get(original);
    if (!plan || plans.has(copy)) continue;
    const placed = Object.entries(plan.placements).flatMap(([key, name]) =>
      keys.has(key) ? [[keys.get(key), name]] : [],
    );
    copies.set(copy, { ...plan, placements: Object.fromEntries(placed) as Plan['placements'] });
  }
  await savePlans(db, copies);
}

export interface SavedPlan {
  id: string;
  name: string;
  components: Component[];
}

export async function listSavedPlans(
  db: Db,
  paging: Paging,
  by: { id?: string; name?: string } = {},
): Promise<Page<SavedPlan>> {
  const plans = db
    .selectFrom('savedPlans')
    .select(['id', 'name', 'components'])
    .where((eb) => eb.and({ id: by.id, search: by.name && fold(by.name) }))
    .where(matches(paging.q, 'search'))
    .orderBy('search');
  const { items, total } = await paged(plans, paging);
  return { items: items.map((plan) => ({ ...plan, components: JSON.parse(plan.components) as Component[] })), total };
}

export async function findSavedPlan(db: Db, by: { id: string } | { name: string }): Promise<SavedPlan | undefined> {
  return (await listSavedPlans(db, { limit: 2, offset: 0 }, by)).items[0];
}

/** Gives its id. */
export async function storeSavedPlan(
  db: Db,
  { id, name, components }: Omit<SavedPlan, 'id'> & { id?: string },
): Promise<string> {
  const row = { name, search: fold(name), components: JSON.stringify(components) };
  const write = id
    ? db.updateTable('savedPlans').set(row).where('id', '=', id).returning('id')
    : db.insertInto('savedPlans').values(row).returning('id');
  return (await write.executeTakeFirstOrThrow()).id;
}

export async function deleteSavedPlan(db: Db, id: string): Promise<void> {
  await db.deleteFrom('savedPlans').where('id', '=', id).execute();
}
