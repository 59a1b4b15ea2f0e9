import { counted } from '#models/base/plural';
import { invalid } from '#models/base/refusal';
import { clearSeatedFromLists, overfullAmong } from '../../data/programmes/seats';
import type { SystemTx } from '../engine/context';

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
