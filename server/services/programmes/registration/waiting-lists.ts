import { MINUTE } from '../../../config/lifetimes';
import {
  coursesWithLists,
  findOffer,
  leaveLists,
  takeSeat,
  waitingFor,
  type OfferRow,
} from '../../../data/programmes/registration';
import { lockCourses, lockName } from '../../../data/query/locks';
import { audit } from '../../engine/audit';
import type { SystemContext, SystemTx } from '../../engine/context';
import type { Job } from '../../engine/jobs';
import { notify } from '../../engine/notify';
import { tell, transact } from '../../engine/transaction';
import { isRunning, verdictOn } from './registrant';
import { followAbsencesOf } from '../../attendance/absences/consequences';

const CHANGES = ['registration', 'courses', 'timetable', 'attendance'] as const;

/** Keeps two requests of one student from passing the credit limit or a clash together. Lock the course first. */
export function lockRegistrant({ db }: SystemTx, studentId: string): Promise<void> {
  return lockName(db, `registration ${studentId}`);
}

export async function seat(tx: SystemTx, course: OfferRow, studentId: string, summary: string): Promise<void> {
  const place = { courseId: course.id, studentId };
  await takeSeat(tx.db, { ...place, from: isRunning(course, tx.today) ? tx.today : null });
  await followAbsencesOf(tx, course.id, [studentId]);
  if (course.waiting > 0) await leaveLists(tx.db, place);
  await audit(tx, { action: 'enrolment.add', recordId: course.id, personId: studentId, summary });
  tell(tx, { courseId: course.id, only: 'faculty' }, CHANGES);
}

/** A list moves until registration has closed and the term has begun: nobody is put into a course in its tenth week. */
function isLive({ closes, start, archived }: OfferRow, { now, today }: SystemContext): boolean {
  return !archived && closes !== null && (now <= closes || today < start);
}

export function freeSeats({ seats, taken }: OfferRow): number {
  return (seats ?? Infinity) - taken;
}

/** Gives how many were seated. Someone who does not qualify just now keeps their place. */
export async function moveList(tx: SystemTx, course: OfferRow): Promise<number> {
  if (course.waiting === 0 || freeSeats(course) <= 0 || !isLive(course, tx)) return 0;
  // One list at a time, or two could each hold a student whom the other wants.
  await lockName(tx.db, 'waiting lists');
  const waiting = await waitingFor(tx.db, course.id);
  const seated: string[] = [];
  for (const { studentId, active } of waiting) {
    if (seated.length >= freeSeats(course)) break;
    await lockRegistrant(tx, studentId);
    const { bars, isEnrolled } = await verdictOn(tx, studentId, course);
    if (isEnrolled) await leaveLists(tx.db, { courseId: course.id, studentId });
    if (isEnrolled || !active || bars.length > 0) continue;
    await seat(tx, course, studentId, `Enrolled in ${course.code} from its waiting list`);
    seated.push(studentId);
  }
  await notify(tx, {
    to: { userIds: seated },
    topic: 'classes',
    title: `A seat came free, and you are now in ${course.code}`,
    link: `/courses/${course.id}`,
  });
  if (seated.length > 0) tell(tx, { userIds: waiting.map(({ studentId }) => studentId) }, CHANGES);
  return seated.length;
}

/** Call it wherever seats may have come free. */
export async function fillSeats(tx: SystemTx, courseIds: string[]): Promise<void> {
  await lockCourses(tx.db, courseIds);
  for (const id of await coursesWithLists(tx.db, courseIds)) {
    const course = await findOffer(tx.db, id, tx.today);
    if (course) await moveList(tx, course);
  }
}

/** For what frees a seat or lifts a bar by itself, such as a last day that passes; and it ends the lists that are over. */
export const tendWaitingLists: Job = {
  kind: 'registration.lists',
  everySeconds: 10 * MINUTE,
  async run(context) {
    for (const id of await coursesWithLists(context.db)) {
      const course = await findOffer(context.db, id, context.today);
      if (!course || (isLive(course, context) && freeSeats(course) <= 0)) continue;
      await transact(context, async (tx) => {
        if (isLive(course, tx)) return fillSeats(tx, [id]);
        const to = { userIds: await leaveLists(tx.db, { courseId: id }) };
        await notify(tx, {
          to,
          topic: 'classes',
          title: `The waiting list of ${course.code} has closed without a seat for you`,
          link: '/registration',
        });
      });
    }
  },
};
