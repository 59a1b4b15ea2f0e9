import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { useCampus } from '../../campus.testing';
import { prepared } from '../prepared';

describe.runIf(process.env['TEST_DATABASE_URL'])('on PostgreSQL', () => {
  const campus = useCampus();

  test('a bulk write leaves the planner knowing of its rows', async () => {
    await campus.db.transaction().execute(async (db) => {
      for (const from of [0, 1500])
        await sql`insert into cohorts (name, search) select n, n from generate_series(${from + 1}::int, ${from + 1500}::int) as n`.execute(
          db,
        );
    });
    const { rows } =
      await sql`select n_distinct from pg_stats where schemaname = current_schema() and tablename = 'cohorts' and attname = 'name'`.execute(
        campus.db,
      );
    expect(rows).toEqual([{ n_distinct: -1 }]);
  });

  test('reads asked for at once share a connection, and fail one by one', async () => {
    const backend = () => sql`select pg_backend_pid() as pid`.execute(campus.db);
    const [first, failed, last] = await Promise.allSettled([
      backend(),
      sql`select 1 / 0`.execute(campus.db),
      backend(),
    ]);
    expect([first.status, failed.status]).toEqual(['fulfilled', 'rejected']);
    expect(last).toEqual(first);
  });

  test('only a prepared query is held to one plan, also after a rollback', async () => {
    const modeQuery = (db, { name }: { name: string }) => db.selectNoFrom(sql`current_setting(${name})`.as('mode'));
    const [fixed, setting] = [prepared(modeQuery), { name: 'plan_cache_mode' }];
    for (let turn = 0; turn < 3; turn++) {
      const undone = campus.db.transaction().execute(async (db) => {
        expect(await fixed(db, setting)).toEqual([{ mode: 'force_generic_plan' }]);
        expect(await modeQuery(db, setting).execute()).toEqual([{ mode: 'auto' }]);
        await fixed(db, setting);
        throw new Error('Undo');
      });
      await expect(undone).rejects.toThrow('Undo');
    }
  });
});
