import { screenOf, type Assignment } from '#models/coursework/assignment';
import { groupBy } from '#models/base/group-by';
import type { Recipients } from '#models/messages/recipients';
import { DAY, MINUTE } from '../../config/lifetimes';
import { isAwaited, workAppearedBetween } from '../../data/coursework/awaited-work';
import { inChunks } from '../../data/query/bulk';
import { classWork, deadlinesBetween, unsubmittedOf } from '../../data/insights/student-work';
import type { SystemTx } from '../engine/context';
import type { Job } from '../engine/jobs';
import { notify } from '../engine/notify';
import { addSeconds, describeInstant } from '../engine/time';
import { transact } from '../engine/transaction';

/** Other requests get a turn after so many. */
const DEADLINES_AT_A_TIME = 10;

type Subject = Pick<Assignment, 'id' | 'isQuiz' | 'title' | 'courseCode' | 'dueAt'>;

/** A notice such as "New assignment: Essay (CS101)". Its body gives the due time unless another is given. */
export async function notifyOf(
  tx: SystemTx,
  subject: Subject,
  news: string,
  to: Recipients,
  more: { body?: string; onceKey?: string } = {},
): Promise<void> {
  // Students hear nothing of work that they cannot open yet.
  if ('userIds' in to && (await isAwaited(tx.db, tx.now, subject.id))) return;
  return notify(tx, {
    to,
    topic: 'assignments',
    title: `${news}: ${subject.title} (${subject.courseCode})`,
    body: `Due ${describeInstant(tx.institution.timeZone, subject.dueAt)}.`,
    link: screenOf(subject),
    ...more,
  });
}

export function newsOf({ isQuiz }: Subject): string {
  return isQuiz ? 'New quiz' : 'New assignment';
}

/** Each student's own due time, for those of whom it is asked. */
export async function dueTimes(tx: SystemTx, id: string): Promise<Map<string, string>> {
  const asked = (await classWork(tx, id)).filter(({ withdrawn, excused }) => !withdrawn && !excused);
  return new Map(asked.map(({ studentId, dueAt }) => [studentId, dueAt]));
}

/** Once, for work that was hidden with its unit. */
export async function announceAppeared(tx: SystemTx, work: Subject): Promise<void> {
  const to = { userIds: [...(await dueTimes(tx, work.id)).keys()] };
  await notifyOf(tx, work, newsOf(work), to, {
    body: 'Open it to see when it is due.',
    onceKey: `assignment-new:${work.id}`,
  });
}

/** Announces work that has appeared; and once for each deadline, a day ahead, reminds those who have submitted nothing. */
export const remindOfDeadlines: Job = {
  kind: 'assignments.remind',
  everySeconds: 15 * MINUTE,
  async run(context) {
    const pastDay = { from: addSeconds(context.now, -DAY), to: context.now };
    for (const work of await workAppearedBetween(context.db, pastDay))
      await transact(context, (tx) => announceAppeared(tx, work));

    const day = { from: context.now, to: addSeconds(context.now, DAY) };
    const remind = async (assignmentIds: string[]): Promise<void> => {
      const reminders = groupBy(
        await unsubmittedOf(context, assignmentIds, day),
        ({ id, dueAt, extended, studentId }) => `assignment-due:${id}:${dueAt}:${extended ? studentId : 'class'}`,
      );
      await transact(context, async (tx) => {
        for (const [onceKey, group] of reminders)
          await notifyOf(tx, group[0], 'Due soon', { userIds: group.map(({ studentId }) => studentId) }, { onceKey });
      });
    };
    await inChunks(await deadlinesBetween(context.db, day), remind, DEADLINES_AT_A_TIME);
  },
};
