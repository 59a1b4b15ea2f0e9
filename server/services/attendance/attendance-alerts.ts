import { isFlagged, standingOf, THRESHOLD_PERCENT, type Standing, type Tally } from '#models/attendance/attendance';
import { flaggedTallies, recountAttendance, type TallyRow } from '../../data/attendance/attendance-tallies';
import { lockRow } from '../../data/query/locks';
import type { SystemTx } from '../engine/context';
import { notify } from '../engine/notify';

interface Course {
  courseId: string;
  code: string;
}

/** One early absence is not worth an alert. */
const CLASSES_BEFORE_ALERT = 4;

function deservesAlert({ attended, held }: Pick<Standing, 'attended' | 'held'>): boolean {
  return held >= CLASSES_BEFORE_ALERT && isFlagged(attended, held);
}

async function talliesToAlert({ db }: SystemTx, courses: Course[]): Promise<TallyRow[]> {
  const flagged = await flaggedTallies(db, { courseIds: courses.map(({ courseId }) => courseId) });
  return flagged.filter((tally) => deservesAlert(standingOf(tally)));
}

function alert(tx: SystemTx, { courseId, code }: Course, tallies: TallyRow[]): Promise<void> {
  return notify(tx, {
    to: { userIds: tallies.filter((tally) => tally.courseId === courseId).map(({ studentId }) => studentId) },
    topic: 'classes',
    title: `Check your attendance in ${code}`,
    body: `It has fallen below ${THRESHOLD_PERCENT}%. See how many classes would bring it back.`,
    link: `/attendance/${courseId}`,
  });
}

/** Call it once marks have been added to the tallies. Even a present mark can bring an alert, as the fourth class. */
export async function alertNewlyFlagged(
  tx: SystemTx,
  courses: Course[],
  addedTo: (tally: TallyRow) => Tally | undefined,
): Promise<void> {
  const crossed = (await talliesToAlert(tx, courses)).filter((tally) => {
    const added = addedTo(tally);
    if (!added) return false;
    const [now, step] = [standingOf(tally), standingOf(added)];
    return !deservesAlert({ attended: now.attended - step.attended, held: now.held - step.held });
  });
  for (const course of courses) await alert(tx, course, crossed);
}

/** Call it in the same transaction after cancelling or restoring any of the course's classes. */
export async function recountCourse(tx: SystemTx, course: Course): Promise<void> {
  await lockRow(tx.db, 'courses', course.courseId);
  const alerted = new Set((await talliesToAlert(tx, [course])).map(({ studentId }) => studentId));
  await recountAttendance(tx.db, course.courseId);
  const crossed = (await talliesToAlert(tx, [course])).filter(({ studentId }) => !alerted.has(studentId));
  await alert(tx, course, crossed);
}
