import { groupBy } from '#models/base/group-by';
import { mapById } from '#models/base/ids';
import { extentOf, overlaps } from '#models/base/intervals';
import { found } from '#models/base/refusal';
import type { Exam } from '#models/exams/exam';
import { assignInvigilators, invigilatorsWanted, type Duty } from '#models/exams/seating/invigilation';
import { findExam } from '../../../data/exams/exams';
import { hallsOf, tidyHalls } from '../../../data/exams/seating/halls';
import { deleteDuties, dutiesIn, insertDuties } from '../../../data/exams/seating/invigilators';
import { findSeating } from '../../../data/exams/seating/seatings';
import { listStaff } from '../../../data/hr/staff';
import type { SystemTx } from '../../engine/context';
import { notify } from '../../engine/notify';
import { tell } from '../../engine/transaction';
import { commitmentsDuring } from '../../timetable/commitments';

export interface Restaffing {
  /** The halls that are filled up to their number. One that loses an invigilator always is. */
  topUp?: ReadonlySet<string> | 'all';
  /** Takes these people off their coming halls, though they are free. */
  relieve?: (userId: string) => boolean;
}

const dutyKey = ({ hallId, userId }: Duty): string => `${hallId} ${userId}`;

export async function announceDuties(tx: SystemTx, exam: Exam, before: Duty[], after: Duty[]): Promise<void> {
  if (exam.status === 'draft') return;
  const [was, is] = [new Set(before.map(dutyKey)), new Set(after.map(dutyKey))];
  const changed = [...before, ...after].filter((duty) => was.has(dutyKey(duty)) !== is.has(dutyKey(duty)));
  const [had, told] = [before, changed].map((duties) => new Set(duties.map(({ userId }) => userId)));
  for (const [isChange, userIds] of groupBy(told ?? [], (id) => had?.has(id))) {
    const title = isChange ? `Your invigilation for ${exam.name} has changed` : `You are invigilating in ${exam.name}`;
    await notify(tx, { to: { userIds }, topic: 'exams', title, link: '/invigilation' });
  }
  tell(tx, { userIds: [...new Set([...before, ...after].map(({ userId }) => userId))] }, ['seating']);
}

/** After seats have changed: closes empty halls, takes off whoever is no longer free, and assigns invigilators evenly. */
export async function restaffHalls(tx: SystemTx, exam: Exam, { topUp, relieve }: Restaffing): Promise<void> {
  const { db, now } = tx;
  const before = await dutiesIn(db, { examId: exam.id });
  await tidyHalls(db, exam.id);
  const halls = mapById(await hallsOf(db, exam.id));
  const time = extentOf([...halls.values()].filter(({ end }) => end > now));
  const staying = before.filter(({ hallId }) => halls.has(hallId));
  if (!time) return announceDuties(tx, exam, before, staying);

  const { candidatesEach = 0, exemptIds = [] } = (await findSeating(db, exam.id)) ?? {};
  const staff = (await listStaff(db)).filter(({ active }) => active);
  const activeIds = new Set(staff.map(({ userId }) => userId));
  const commitments = await commitmentsDuring(tx, time);
  const gone = new Set<string>();
  for (const duty of staying) {
    const { userId, hallId } = duty;
    const hall = found(halls.get(hallId), 'hall');
    const isWantedElsewhere = commitments
      .get(userId)
      ?.some(
        (other) =>
          overlaps(other, hall) &&
          (other.kind !== 'hall' || (other.id !== hallId && !gone.has(dutyKey({ userId, hallId: other.id })))),
      );
    if (hall.start > now && (isWantedElsewhere || !activeIds.has(userId) || relieve?.(userId))) gone.add(dutyKey(duty));
  }
  const dropped = staying.filter((duty) => gone.has(dutyKey(duty)));
  const kept = staying.filter((duty) => !gone.has(dutyKey(duty)));

  const keptIn = groupBy(kept, ({ hallId }) => hallId);
  const isOpen = (id: string): boolean =>
    topUp === 'all' || !!topUp?.has(id) || dropped.some(({ hallId }) => hallId === id);
  const added = assignInvigilators(
    Array.from(halls.values(), ({ id, start, end, candidates }) => ({
      id,
      start,
      end,
      wanted: end > now && isOpen(id) ? invigilatorsWanted(candidates, candidatesEach) : 0,
      invigilatorIds: keptIn.get(id)?.map(({ userId }) => userId) ?? [],
    })),
    staff
      .filter(({ userId, role }) => role === 'faculty' && !exemptIds.includes(userId))
      .map(({ userId }) => ({
        id: userId,
        busy: commitments.get(userId)?.filter(({ kind, id }) => kind !== 'hall' || !halls.has(id)) ?? [],
      })),
  );
  await deleteDuties(db, dropped);
  await insertDuties(db, added);
  await announceDuties(tx, exam, before, [...kept, ...added]);

  const lost = dropped.filter(({ hallId }) => !added.some((duty) => duty.hallId === hallId));
  if (lost.length === 0 || relieve) return;
  const title = `A hall of ${exam.name} has lost an invigilator`;
  await notify(tx, { to: { duty: 'exams' }, topic: 'exams', title, link: `/halls/${lost[0]?.hallId}` });
}

/** For when someone can no longer be there, as on leave: their halls in these exams pass to colleagues. Needs `lockRooms`. */
export async function handOnDuties(tx: SystemTx, duties: readonly { examId: string }[]): Promise<void> {
  if (duties.length === 0) return;
  for (const id of new Set(duties.map(({ examId }) => examId)))
    await restaffHalls(tx, found(await findExam(tx.db, id), 'exam'), {});
  tell(tx, 'overseers', ['seating']);
}
