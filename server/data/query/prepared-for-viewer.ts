import type { Compilable } from 'kysely';
import type { Role } from '#models/access/roles';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Viewer } from './scopes';

/** `prepared`, for a scoped query. Scopes differ by role, so it is compiled once for each. */
export function preparedForViewer<Values extends object, Row>(
  build: (viewer: Viewer, values: Values) => Compilable<Row>,
): (viewer: Viewer, values: Values) => Promise<Row[]> {
  type All = Values & { viewerId: string; today: string };
  const forRole = (role: Role): ((db: Db, all: All) => Promise<Row[]>) =>
    prepared((db, all: All) => build({ db, today: all.today, user: { id: all.viewerId, role } }, all));
  const queries = { student: forRole('student'), faculty: forRole('faculty'), admin: forRole('admin') };
  return ({ db, user, today }, values) => queries[user.role](db, { ...values, viewerId: user.id, today });
}
