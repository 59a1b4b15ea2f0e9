import { counted } from '#models/base/plural';
import { invalid } from '#models/base/refusal';
import { clearSeatedFromLists, overfullAmong } from '../../data/programmes/seats';
import { lockRow } from '../../data/query/locks';
import type { SystemTx } from '../engine/context';

/** In one order, so that two transactions cannot each wait for the other. */
export async function lockCourses({ db }: SystemTx, courseIds: Iterable<string>): Promise<void> {
  for (const id of [...courseIds].sort()) await lockRow(db, 'courses', id);
}

/** Call it after the office has enrolled anyone, with the courses locked. Only a reason lets it fill more than the seats. */
export async function settleSeats({ db, today }: SystemTx, courseIds: string[], reason?: string | null): Promise<void> {
  const [overfull] = reason ? [] : await overfullAmong(db, courseIds, today);
  if (overfull) {
    const { code, seats, taken } = overfull;
    const message = `${code} has ${counted(seats ?? 0, 'seat')}, and this would fill ${taken}. Add seats, or admit them with a reason under Registration.`;
    throw invalid({ reason: message }, 'full');
  }
  await clearSeatedFromLists(db, courseIds, today);
}
