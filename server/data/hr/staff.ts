import { sql, type AliasedRawBuilder } from 'kysely';
import { STAFF, type Role } from '#models/access/roles';
import type { Db } from '../../storage/database';

export interface StaffMember {
  userId: string;
  userName: string;
  email: string;
  role: Role;
  active: boolean;
  departmentId: string | null;
  departmentName: string | null;
}

/** Selects the name of the department whose id is in `column`. */
export function departmentName(column: string): AliasedRawBuilder<string | null, 'departmentName'> {
  return sql<string | null>`(select name from departments where departments.id = ${sql.ref(column)})`.as(
    'departmentName',
  );
}

/** All faculty and administrators, deactivated ones too, by name. */
export function listStaff(db: Db): Promise<StaffMember[]> {
  return db
    .selectFrom('users')
    .select([
      'id as userId',
      'name as userName',
      'email',
      'role',
      'active',
      'departmentId',
      departmentName('users.departmentId'),
    ])
    .where('role', 'in', STAFF)
    .orderBy('search')
    .execute();
}
