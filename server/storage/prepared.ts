import { isDeepStrictEqual } from 'node:util';
import type { Compilable, CompiledQuery } from 'kysely';
import { engineOf, type Db, type Engine } from './database';
import { isStrict } from './strict';

const MARK = '\0';

/**
 * A query that is built and compiled once, for paths that run on every request: building costs more than running.
 * `build` receives placeholders, so it may pass its values on but must not branch on them or compute with them.
 * The first call, and in tests every call, is also built from its real values, and throws if that is another query.
 * PostgreSQL also plans it only once, so it must be right on one plan whatever its values.
 * For a list, write `where('id', 'in', values.ids)` as usual.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const templates: Partial<Record<Engine, CompiledQuery<Row>>> = {};

  return async (db, values) => {
    const engine = engineOf(db);
    const known = templates[engine];
    const template = known ?? build(db, placeholdersFor(values)).compile();
    const parameters = template.parameters.map((parameter) => {
      const mark: unknown = Array.isArray(parameter) ? parameter[0] : parameter;
      return typeof mark === 'string' && mark.startsWith(MARK) ? values[mark.slice(1) as keyof Values] : parameter;
    });
    const query = { ...template, parameters, hasFixedPlan: true };
    if (!known || isStrict()) {
      checkSame(query, build(db, values).compile());
      templates[engine] = template;
    }
    return (await db.executeQuery<Row>(query)).rows;
  };
}

function placeholdersFor<Values extends object>(values: Values): Values {
  const marks = Object.entries(values).map(([name, value]) => [
    name,
    Array.isArray(value) ? [MARK + name] : MARK + name,
  ]);
  return Object.fromEntries(marks) as Values;
}

function checkSame(filledIn: CompiledQuery, fresh: CompiledQuery): void {
  if (filledIn.sql === fresh.sql && isDeepStrictEqual(filledIn.parameters, fresh.parameters)) return;
  throw new TypeError(
    `A prepared query branches on its values, computes with them, or was given other fields than at first: ${fresh.sql}`,
  );
}
