import { counted } from '#models/base/plural';
import type { Exam } from '#models/exams/exam';
import { lockRow } from '../../../data/query/locks';
import { findExam } from '../../../data/exams/exams';
import { openHalls } from '../../../data/exams/seating/halls';
import { forgetPrints } from '../../../data/exams/seating/prints';
import { findSeating, seatedExamsOf } from '../../../data/exams/seating/seatings';
import { deleteSeats, insertSeats, seatKey, type StoredSeat } from '../../../data/exams/seating/seats';
import { allRooms } from '../../../data/timetable/rooms';
import type { SystemTx } from '../../engine/context';
import { notify } from '../../engine/notify';
import { tell } from '../../engine/transaction';
import { lockRooms } from '../../timetable/rooms/room-rules';
import { planSeating, type SeatingPlan } from './place';
import { restaffHalls } from './staffing';

/** Tells those whose coming seats are new or different, and drops the batches that show the old ones. */
export async function announceSeats(tx: SystemTx, exam: Exam, now: StoredSeat[], before: StoredSeat[]): Promise<void> {
  await forgetPrints(tx.db, [exam.id]);
  if (exam.status === 'draft') return;
  tell(tx, { userIds: [...new Set([...now, ...before].map(({ studentId }) => studentId))] }, ['exams']);
  const former = new Map(before.map((seat) => [seatKey(seat), seat]));
  const coming = now.filter((seat) => {
    const was = former.get(seatKey(seat));
    return seat.end > tx.now && (was?.hallId !== seat.hallId || was.seat !== seat.seat);
  });
  const moved = new Set(coming.filter((seat) => former.has(seatKey(seat))).map(({ studentId }) => studentId));
  const fresh = new Set(coming.map(({ studentId }) => studentId).filter((id) => !moved.has(id)));
  const notice = { topic: 'exams', link: `/exams/${exam.id}/ticket` } as const;
  const body = 'It is on your hall ticket. A ticket that was printed before must be printed again.';
  await notify(tx, { ...notice, body, to: { userIds: [...fresh] }, title: `You have a seat for ${exam.name}` });
  await notify(tx, { ...notice, body, to: { userIds: [...moved] }, title: `Your seat for ${exam.name} has changed` });
}

/** Gives the halls that gained a candidate. */
export async function storePlan(tx: SystemTx, exam: Exam, { placed, released }: SeatingPlan): Promise<Set<string>> {
  if (placed.length + released.length === 0) return new Set();
  await deleteSeats(tx.db, released);
  const hallOf = await openHalls(tx.db, exam.id, placed);
  const seats = placed.map((seat) => ({ ...seat, hallId: hallOf(seat) }));
  await insertSeats(tx.db, seats);
  await announceSeats(tx, exam, seats, released);
  return new Set(seats.map(({ hallId }) => hallId));
}

/**
 * Call it, with the exam locked, after any change to who sits what or when. If the exam has been seated, latecomers and
 * moved papers get seats, and nobody else moves.
 */
export async function followSeating(tx: SystemTx, exam: Exam): Promise<void> {
  const choices = await findSeating(tx.db, exam.id);
  if (!choices) return forgetPrints(tx.db, [exam.id]);
  await lockRooms(tx);
  const rooms = (await allRooms(tx.db)).filter(({ id }) => choices.roomIds.includes(id));
  const plan = await planSeating(tx, exam.id, rooms, false);
  await restaffHalls(tx, exam, { topUp: await storePlan(tx, exam, plan) });
  tell(tx, 'overseers', ['seating']);
  if (plan.unplaced.length === 0) return;
  await notify(tx, {
    to: { duty: 'exams' },
    topic: 'exams',
    title: `${exam.name} is short of ${counted(plan.unplaced.length, 'seat')}`,
    body: 'Add a room. Nobody who has a seat will be moved.',
    link: `/exams/${exam.id}/seating`,
    onceKey: `unseated ${exam.id} ${tx.today} ${plan.unplaced.length}`,
  });
}

/** The same, for every exam of one student. */
export async function followSeatingOf(tx: SystemTx, studentId: string): Promise<void> {
  const examIds = await seatedExamsOf(tx.db, studentId);
  for (const id of examIds) await lockRow(tx.db, 'exams', id);
  for (const id of examIds) {
    const exam = await findExam(tx.db, id);
    if (exam && exam.status !== 'published') await followSeating(tx, exam);
  }
}
