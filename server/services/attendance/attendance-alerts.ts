import { isFlagged, standingOf, thresholdOf, type Standing, type Tally } from '#models/attendance/attendance';
import { flaggedTallies, recountAttendance, type TallyRow } from '../../data/attendance/attendance-tallies';
import { lockRow } from '../../data/query/locks';
import type { SystemTx } from '../engine/context';
import { notify } from '../engine/notify';
import { groupBy } from '#models/base/group-by';

interface Course {
  courseId: string;
  code: string;
}

/** One early absence is not worth an alert. */
const CLASSES_BEFORE_ALERT = 4;

function deservesAlert({ attended, held }: Pick<Standing, 'attended' | 'held'>, threshold: number): boolean {
  return held >= CLASSES_BEFORE_ALERT && isFlagged(attended, held, threshold);
}

async function talliesToAlert({ db, institution }: SystemTx, courses: Course[]): Promise<TallyRow[]> {
  const threshold = thresholdOf(institution);
  const flagged = await flaggedTallies(
    db,
    courses.map(({ courseId }) => courseId),
    threshold,
  );
  return flagged.filter((tally) => deservesAlert(standingOf(tally, threshold), threshold));
}

function alert(tx: SystemTx, { courseId, code }: Course, tallies: TallyRow[]): Promise<void> {
  return notify(tx, {
    to: { userIds: tallies.filter((tally) => tally.courseId === courseId).map(({ studentId }) => studentId) },
    topic: 'classes',
    title: `Check your attendance in ${code}`,
    body: `It has fallen below ${thresholdOf(tx.institution)}%. See how many classes would bring it back.`,
    link: `/attendance/${courseId}`,
  });
}

/** Call it once marks have been added to the tallies. Even a present mark can bring an alert, as the fourth class. */
export async function alertNewlyFlagged(
  tx: SystemTx,
  courses: Course[],
  addedTo: (tally: TallyRow) => Tally | undefined,
): Promise<void> {
  const threshold = thresholdOf(tx.institution);
  const crossed = (await talliesToAlert(tx, courses)).filter((tally) => {
    const added = addedTo(tally);
    if (!added) return false;
    const [now, step] = [standingOf(tally, threshold), standingOf(added, threshold)];
    return !deservesAlert({ attended: now.attended - step.attended, held: now.held - step.held }, threshold);
  });
  for (const course of courses) await alert(tx, course, crossed);
}

/** Call it in the same transaction after cancelling, restoring or moving any of the course's classes. */
export async function recountCourse(tx: SystemTx, course: Course, studentIds?: string[]): Promise<void> {
  await lockRow(tx.db, 'courses', course.courseId);
  const alerted = new Set((await talliesToAlert(tx, [course])).map(({ studentId }) => studentId));
  await recountAttendance(tx.db, course.courseId, studentIds);
  const crossed = (await talliesToAlert(tx, [course])).filter(({ studentId }) => !alerted.has(studentId));
  await alert(tx, course, crossed);
}

/** The same, after an absence of these students was excused or is so no longer. */
export async function recountStudents(tx: SystemTx, enrolments: (Course & { studentId: string })[]): Promise<void> {
  for (const own of groupBy(enrolments, ({ courseId }) => courseId).values())
    await recountCourse(
      tx,
      own[0],
      own.map(({ studentId }) => studentId),
    );
}
