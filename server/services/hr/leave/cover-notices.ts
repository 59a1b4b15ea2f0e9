import { groupBy } from '#models/base/group-by';
import { counted } from '#models/base/plural';
import type { Recipients } from '#models/messages/recipients';
import type { CoveredClass } from '../../../data/hr/covers';
import type { SystemTx } from '../../engine/context';
import { notify } from '../../engine/notify';
import { describeInstant } from '../../engine/time';
import { tell } from '../../engine/transaction';

export interface CoverChange {
  session: CoveredClass;
  outcome: 'cancelled' | 'back-on' | 'as-usual';
  substitute?: { userId: string; userName: string };
  /** Those who were to cover it, and no longer are. */
  relievedIds: string[];
}

const LINES_LISTED = 10;
const TAGS = ['timetable', 'attendance'] as const;

interface Line {
  session: CoveredClass;
  text: string;
}

/** One notice, however many classes it is about. Nobody needs to hear of one that is over, but a substitute. */
async function send(tx: SystemTx, to: Recipients, lines: Line[], manyTitle: string): Promise<void> {
  tell(tx, to, TAGS);
  const [first] = lines;
  if (!first) return;
  const more = lines.length > LINES_LISTED ? [`And ${lines.length - LINES_LISTED} more.`] : [];
  const body = [...lines.slice(0, LINES_LISTED).map(({ text }) => `${text}.`), ...more].join(' ');
  const words = lines.length === 1 ? { title: first.text } : { title: manyTitle, body };
  await notify(tx, { to, topic: 'classes', link: `/timetable?day=${first.session.day}`, ...words });
}

/** Tells students and substitutes what becomes of their classes, and never why. */
export async function announceCover(tx: SystemTx, changes: CoverChange[]): Promise<void> {
  const nameOf = ({ code, start }: CoveredClass): string =>
    `${code} on ${describeInstant(tx.institution.timeZone, start)}`;
  const isComing = ({ session }: { session: CoveredClass }): boolean => session.end > tx.now;
  const forStudents = ({ session, outcome, substitute }: CoverChange): string => {
    if (substitute) return `${nameOf(session)} will be taken by ${substitute.userName}`;
    if (outcome === 'as-usual') return `${nameOf(session)} no longer has a substitute`;
    return outcome === 'cancelled' ? `${nameOf(session)} is cancelled` : `${nameOf(session)} is back on`;
  };

  for (const own of groupBy(changes, ({ session }) => `${session.courseId} ${session.groupId}`).values()) {
    const { courseId, groupId, code } = own[0].session;
    const lines = own.filter(isComing).map((change) => ({ session: change.session, text: forStudents(change) }));
    tell(tx, { courseId }, TAGS);
    await send(
      tx,
      { courseId, groupId, only: 'student' },
      lines,
      `${counted(lines.length, 'class')} of ${code} have changed`,
    );
  }

  const duties = changes.flatMap(({ session, substitute, relievedIds }) => [
    ...relievedIds
      .filter((userId) => userId !== substitute?.userId)
      .map((userId) => ({ userId, session, isGiven: false, text: `You are no longer covering ${nameOf(session)}` })),
    ...(substitute ? [{ ...substitute, session, isGiven: true, text: `You are covering ${nameOf(session)}` }] : []),
  ]);
  for (const [userId, own] of groupBy(duties, (duty) => duty.userId)) {
    const lines = own.filter((duty) => duty.isGiven || isComing(duty));
    await send(tx, { userIds: [userId] }, lines, 'The classes that you cover have changed');
  }
  tell(tx, 'overseers', TAGS);
}
