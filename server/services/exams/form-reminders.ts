import { HOUR } from '../../config/lifetimes';
import { examsTakingForms } from '../../data/exams/exams';
import { papersOf } from '../../data/exams/papers';
import { studentsWithForms } from '../../data/exams/sitters';
import type { Job } from '../engine/jobs';
import { notify } from '../engine/notify';
import { describeInstant, secondsBetween } from '../engine/time';
import { transact } from '../engine/transaction';
import { entitledSitters, everyoneIn } from './sitters';

const JUST_OPENED_SECONDS = 12 * HOUR;
const LAST_CALL_SECONDS = 48 * HOUR;

/** Tells those without a form once as the window opens, and once as it is about to close. A new time tells them again. */
export const formReminders: Job = {
  kind: 'exam-form-reminders',
  everySeconds: HOUR,
  async run(context) {
    for (const exam of await examsTakingForms(context.db, context.now)) {
      const isLastCall = secondsBetween(context.now, exam.formClose) <= LAST_CALL_SECONDS;
      if (!isLastCall && secondsBetween(exam.formOpen, context.now) > JUST_OPENED_SECONDS) continue;
      const sent = await studentsWithForms(context.db, exam.id);
      const entitled = everyoneIn(await entitledSitters(context, await papersOf(context.db, exam.id)));
      await transact(context, (tx) =>
        notify(tx, {
          to: { userIds: entitled.filter((id) => !sent.has(id)) },
          topic: 'exams',
          title: `Send your form for ${exam.name}`,
          body: `Forms close on ${describeInstant(context.institution.timeZone, exam.formClose)}.`,
          link: `/exams/${exam.id}/form`,
          onceKey: `exam-form:${exam.id}:${isLastCall ? exam.formClose : exam.formOpen}`,
        }),
      );
    }
  },
};
