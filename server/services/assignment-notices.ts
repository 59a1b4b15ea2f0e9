import type { Assignment } from '#models/assignment';
import { groupBy } from '#models/group-by';
import type { Recipients } from '#models/recipients';
import { DAY, MINUTE } from '../config/lifetimes';
import { unsubmittedBetween } from '../data/student-work';
import type { SystemTx } from './context';
import type { Job } from './jobs';
import { notify } from './notify';
import { addSeconds, describeInstant } from './time';
import { transact } from './transaction';

type Subject = Pick<Assignment, 'id' | 'title' | 'courseCode' | 'dueAt'>;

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
    link: `/assignments/${subject.id}`,
    ...more,
  });
}

/** Once for each deadline, a day ahead, to those who have submitted nothing. */
export const remindOfDeadlines: Job = {
  kind: 'assignments.remind',
  everySeconds: 15 * MINUTE,
  async run(context) {
    const reminders = groupBy(
      await unsubmittedBetween(context, context.now, addSeconds(context.now, DAY)),
      ({ id, dueAt, extended, studentId }) => `assignment-due:${id}:${dueAt}:${extended ? studentId : 'class'}`,
    );
    if (reminders.size === 0) return;
    await transact(context, async (tx) => {
      for (const [onceKey, group] of reminders)
        await notifyOf(tx, group[0], 'Due soon', { userIds: group.map(({ studentId }) => studentId) }, { onceKey });
    });
  },
};
