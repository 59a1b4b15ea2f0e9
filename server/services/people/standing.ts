import { type Duty, describeDuties } from '#models/access/duties';
import type { Role } from '#models/access/roles';
import { isAdministrator, rolesAtStake } from '#models/access/who';
import { LIMITS } from '#models/base/limits';
import { conflict, invalid, NEEDS_CONFIRMING } from '#models/base/refusal';
import type { Person } from '#models/people/people.api';
import { forgetChosenTiles } from '../../data/accounts/preferences';
import { listCourses } from '../../data/courses/courses';
import { emptyInbox } from '../../data/messages/inbox';
import { recipientIds } from '../../data/messages/recipients';
import { endHeadships } from '../../data/people/duties';
import { lockName } from '../../data/query/locks';
import { asMember } from '../../data/query/scopes';
import type { Tx } from '../engine/context';
import { notify } from '../engine/notify';
import { checkKeeps } from './keepers';

/** What decides a person's access. */
export interface Post {
  role: Role;
  duties: readonly Duty[];
  active: boolean;
}

const holdsSystem = ({ duties, active }: Post): boolean => active && duties.includes('system');

export async function keepASystemHolder(tx: Tx, leaving: Person, field: string): Promise<void> {
  if (!holdsSystem(leaving)) return;
  await lockName(tx.db, 'administrators');
  const others = (await recipientIds(tx.db, { duty: 'system' }, tx.today)).filter((id) => id !== leaving.id);
  if (others.length === 0) {
    const message = 'This is the last active administrator with the System duty. Give it to another first.';
    throw invalid({ [field]: message }, 'last_admin');
  }
}

async function checkHasNoCourses(tx: Tx, person: Person): Promise<void> {
  const { items } = await listCourses(asMember(tx, person), { archived: false, limit: LIMITS.pageRows, offset: 0 });
  const running = items.find(({ termEnd }) => termEnd >= tx.today);
  if (running)
    throw invalid({ role: `Take ${person.name} off ${running.code} and their other current courses first.` });
}

export async function checkChangeOfPost(tx: Tx, before: Person, after: Post, isConfirmed: boolean): Promise<void> {
  for (const role of rolesAtStake(before.role, after.role)) checkKeeps(tx, role);
  if (!holdsSystem(after))
    await keepASystemHolder(tx, before, !after.active ? 'active' : after.role !== before.role ? 'role' : 'duties');
  if (before.id === tx.user.id && !after.duties.includes('system') && !isConfirmed)
    throw conflict(NEEDS_CONFIRMING, 'You would lose the System duty, and only a colleague could give it back.');
  if ((after.role === 'student') !== (before.role === 'student')) await checkHasNoCourses(tx, before);
}

/** Tells the person, and the other holders of `system`. */
export async function tellOfDuties(tx: Tx, { id, name, role, duties }: Person): Promise<void> {
  const body = describeDuties(duties);
  const others = (await recipientIds(tx.db, { duty: 'system' }, tx.today)).filter(
    (one) => ![id, tx.user.id].includes(one),
  );
  const notice = { topic: 'hr', body } as const;
  await notify(tx, {
    ...notice,
    to: { userIds: others },
    title: `${tx.user.name} changed the duties of ${name}`,
    link: `/people/${id}`,
  });
  if (id !== tx.user.id && isAdministrator(role))
    await notify(tx, { ...notice, to: { userIds: [id] }, title: 'Your duties have changed', link: '/settings' });
}

export async function followChangeOfPost(tx: Tx, before: Person, after: Person): Promise<void> {
  const lost = before.duties.some((duty) => !after.duties.includes(duty));
  const dutiesChanged = lost || before.duties.length !== after.duties.length;
  // The notices of a duty name other people's leave, payments and applications.
  if (lost) await emptyInbox(tx.db, before.id);
  if (after.role !== before.role) await forgetChosenTiles(tx.db, before.id);
  if (after.role !== before.role) await endHeadships(tx.db, before.id);
  if (dutiesChanged) await tellOfDuties(tx, after);
}
