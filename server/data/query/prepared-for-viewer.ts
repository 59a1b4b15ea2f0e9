import type { Compilable } from 'kysely';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Viewer } from './scopes';

/** `prepared`, for a scoped query. Scopes differ by role and reach, so it is compiled once for each pair. */
export function preparedForViewer<Values extends object, Row>(
  build: (viewer: Viewer, values: Values) => Compilable<Row>,
): (viewer: Viewer, values: Values) => Promise<Row[]> {
  type All = Values & { viewerId: string; today: string };
  const queries = new Map<string, (db: Db, all: All) => Promise<Row[]>>();
  return ({ db, user: { id, role }, reach, today }, values) => {
    const kind = `${role} ${reach}`;
    let query = queries.get(kind);
    if (!query) {
      query = prepared((db, all: All) => build({ db, reach, today: all.today, user: { id: all.viewerId, role } }, all));
      queries.set(kind, query);
    }
    return query(db, { ...values, viewerId: id, today });
  };
}
