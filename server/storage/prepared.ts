import type { Compilable, CompiledQuery } from 'kysely';
import { engineOf, type Db, type Engine } from './database';

const MARK = '\0';

/**
 * A query that is built and compiled once, for paths that run on every request: building costs more than running.
 * `build` receives placeholders, so it may pass its values on but must not branch on them or compute with them.
 * For a list, write `where('id', 'in', values.ids)` as usual.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const templates: Partial<Record<Engine, CompiledQuery<Row>>> = {};

  return async (db, values) => {
    const template = (templates[engineOf(db)] ??= build(db, placeholdersFor(values)).compile());
    const parameters = template.parameters.map((parameter) => {
      const mark: unknown = Array.isArray(parameter) ? parameter[0] : parameter;
      return typeof mark === 'string' && mark.startsWith(MARK) ? values[mark.slice(1) as keyof Values] : parameter;
    });
    return (await db.executeQuery<Row>({ ...template, parameters })).rows;
  };
}

function placeholdersFor<Values extends object>(values: Values): Values {
  const marks = Object.entries(values).map(([name, value]) => [
    name,
    Array.isArray(value) ? [MARK + name] : MARK + name,
  ]);
  return Object.fromEntries(marks) as Values;
}
