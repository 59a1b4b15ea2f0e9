import { importsApi, type ImportKind } from '#models/imports/imports.api';
import type { Campus } from '../../campus.testing';

/** Applies an import as the administrator, unless the input says otherwise. */
export function importFile(campus: Campus, kind: ImportKind, content: string | Uint8Array, input = {}) {
  const file = new File([content], `${kind}.file`);
  return campus.admin.call(importsApi.importRoster, { kind, apply: true, ...input }, { file });
}

export function everyone(campus: Campus) {
  return campus.db.selectFrom('users').selectAll().where('role', '!=', 'admin').orderBy('email').execute();
}

export function enrolments(campus: Campus) {
  return campus.db
    .selectFrom('enrolments')
    .innerJoin('users', 'users.id', 'studentId')
    .innerJoin('courses', 'courses.id', 'courseId')
    .select(['email', 'code', 'from', 'to'])
    .orderBy('email')
    .orderBy('code')
    .execute();
}
