import { DUTY_DETAILS } from '#models/access/duties';
import { ROLES, type Role } from '#models/access/roles';
import { KEEPER_OF, keepsAccountsOf } from '#models/access/who';
import { forbidden, found } from '#models/base/refusal';
import type { User } from '#models/people/user';
import { findUser, idsWithRole } from '../../data/people/users';
import { lockRow } from '../../data/query/locks';
import type { Context, Tx } from '../engine/context';

/** So that no duty can take over an account that belongs to another. */
export function checkKeeps({ user }: Context, role: Role): void {
  if (!keepsAccountsOf(user, role))
    throw forbidden(`Such accounts are kept by those who hold the ${DUTY_DETAILS[KEEPER_OF[role]].label} duty.`);
}

export async function checkKeepsAll(context: Context, userIds: readonly string[]): Promise<void> {
  for (const role of ROLES.filter((each) => !keepsAccountsOf(context.user, each))) {
    if ((await idsWithRole(context.db, userIds, [role])).length > 0) checkKeeps(context, role);
  }
}

/** A person whose account the caller looks after. */
export async function keptPerson(context: Context, id: string): Promise<User> {
  const person = found(await findUser(context.db, 'id', id), 'person');
  checkKeeps(context, person.role);
  return person;
}

/** The same for a write. The lock keeps them from becoming an administrator between the check and the change. */
export async function lockKeptPerson(tx: Tx, id: string): Promise<User> {
  await lockRow(tx.db, 'users', id);
  return keptPerson(tx, id);
}
