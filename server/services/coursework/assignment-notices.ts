import { screenOf, type Assignment } from '#models/coursework/assignment';
import { groupBy } from '#models/base/group-by';
import type { Recipients } from '#models/messages/recipients';
import { DAY, MINUTE } from '../../config/lifetimes';
import { inChunks } from '../../data/query/bulk';
import { deadlinesBetween, unsubmittedOf } from '../../data/insights/student-work';
import type { SystemTx } from '../engine/context';
import type { Job } from '../engine/jobs';
import { notify } from '../engine/notify';
import { addSeconds, describeInstant } from '../engine/time';
import { transact } from '../engine/transaction';

/** Other requests get a turn after so many. */
const DEADLINES_AT_A_TIME = 10;

type Subject = Pick<Assignment, 'id' | 'isQuiz' | 'title' | 'courseCode' | 'dueAt'>;

/** A notice such as "New assignment: Essay (CS101)". Its body gives the due time unless another is given. */
export function notifyOf(
  tx: SystemTx,
  subject: Subject,
  news: string,
  to: Recipients,
  more: { body?: string; onceKey?: string } = {},
): Promise<void> {
  return notify(tx, {
    to,
    topic: 'assignments',
    title: `${news}: ${subject.title} (${subject.courseCode})`,
    body: `Due ${describeInstant(tx.institution.timeZone, subject.dueAt)}.`,
    link: screenOf(subject),
    ...more,
  });
}

/** Once for each deadline, a day ahead, to those who have submitted nothing. */
export const remindOfDeadlines: Job = {
  kind: 'assignments.remind',
  everySeconds: 15 * MINUTE,
  async run(context) {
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
