import type { Status } from '#models/attendance/attendance';
import type { Source } from '#models/attendance/attendance-marks';
import { CODE_DIGITS, CODE_SECONDS, type checkInApi } from '#models/attendance/check-in.api';
import type { Reply } from '#models/base/contract';
import { conflict, invalid, type Refusal } from '#models/base/refusal';
import { HOUR } from '../../config/lifetimes';
import { registerRows } from '../../data/attendance/attendance-book';
import { lockCoursesOf, standingMarks, type ClassRow } from '../../data/attendance/attendance-marks';
import { checkInsOpenTo, deleteCheckIn, findCheckIn, saveCheckIn, type CheckIn } from '../../data/attendance/check-ins';
import { randomToken } from '../../providers/accounts/tokens';
import { taughtClass } from './attendance';
import { applyChanges } from './attendance-changes';
import type { Context, Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { throttled } from '../engine/throttle';
import { addSeconds } from '../engine/time';
import { commit, tell } from '../engine/transaction';

/** A check-in that nobody closes lapses, and marks nobody absent. */
const OPEN_SECONDS = 4 * HOUR;

function codeOf({ runtime, now }: Context, secret: string, turnsAgo = 0): string {
  const turn = Math.floor(Date.parse(now) / 1000 / CODE_SECONDS) - turnsAgo;
  const bytes = Buffer.from(runtime.signer.mac('check-in', `${secret} ${turn}`), 'base64url');
  return String(bytes.readUIntBE(0, 6) % 10 ** CODE_DIGITS).padStart(CODE_DIGITS, '0');
}

function display(context: Context, checkIn: CheckIn | undefined): Reply<typeof checkInApi.show> {
  if (!checkIn) return { open: null };
  const code = codeOf(context, checkIn.secret);
  const link = `${context.runtime.settings.publicUrl}/check-in?code=${code}`;
  const secondsLeft = CODE_SECONDS - ((Date.parse(context.now) / 1000) % CODE_SECONDS);
  return { open: { code, link, secondsLeft, marksAs: checkIn.marksAs } };
}

/** Marks those of the students who have no mark, and gives the status of each of the others. */
async function fillGaps(
  tx: Tx,
  session: ClassRow,
  studentIds: string[],
  status: Status,
  source: Source,
): Promise<Status[]> {
  const marks = await standingMarks(tx.db, { sessionIds: [session.id], studentIds });
  const standing = new Map(marks.map((mark) => [mark.studentId, mark]));
  const nowMs = Date.parse(tx.now);
  const mark = { sessionId: session.id, status, source, markedBy: tx.user.id, markedMs: nowMs, deviceMs: nowMs };
  const changes = studentIds
    .map((studentId) => ({ session, before: standing.get(studentId), after: { ...mark, studentId } }))
    .filter(({ before }) => !before?.status);
  await applyChanges(tx, changes);
  return marks.flatMap((kept) => kept.status ?? []);
}

function wrongCode(): Refusal {
  const code = 'That code is wrong or has changed, or the class is not one of yours. Try the code on show now.';
  return invalid({ code }, 'wrong_code');
}

export const checkInHandlers: Handlers<typeof checkInApi> = {
  async show(context, { id }) {
    const { cancelled } = await taughtClass(context, id);
    return display(context, cancelled ? undefined : await findCheckIn(context.db, id, context.now));
  },

  async open(tx, { id, marksAs }) {
    await lockCoursesOf(tx.db, [id]);
    const { courseId, cancelled } = await taughtClass(tx, id);
    if (cancelled) throw conflict('cancelled', 'This class was cancelled.');
    const secret = (await findCheckIn(tx.db, id, tx.now))?.secret ?? randomToken();
    const checkIn = { sessionId: id, secret, marksAs, expiresAt: addSeconds(tx.now, OPEN_SECONDS) };
    await saveCheckIn(tx.db, checkIn);
    tell(tx, { courseId, only: 'faculty' });
    return display(tx, checkIn);
  },

  async close(tx, { id, markAbsent }) {
    await lockCoursesOf(tx.db, [id]);
    const session = await taughtClass(tx, id);
    if (!(await findCheckIn(tx.db, id, tx.now))) throw conflict('not_open', 'This check-in has already closed.');
    await deleteCheckIn(tx.db, id);
    tell(tx, { courseId: session.courseId, only: 'faculty' });
    const register = markAbsent && !session.cancelled ? await registerRows(tx.db, session) : [];
    const rest = register.filter(({ status }) => !status).map(({ studentId }) => studentId);
    await fillGaps(tx, session, rest, 'absent', 'closing');
    return { markedAbsent: rest.length };
  },

  enter: {
    async staged(context, { code }) {
      const student = { studentId: context.user.id, now: context.now };
      const matching = async ({
        db,
      }: Context): Promise<Awaited<ReturnType<typeof checkInsOpenTo>>[number] | undefined> =>
        (await checkInsOpenTo(db, student)).find(({ secret }) =>
          [0, 1].some((turnsAgo) => codeOf(context, secret, turnsAgo) === code),
        );
      const guessed = await throttled(context, `check-in ${context.user.id}`, () => matching(context));
      if (!guessed) throw wrongCode();

      return commit(context, async (tx) => {
        await lockCoursesOf(tx.db, [guessed.id]);
        // It may have closed, or the class been cancelled, while this waited for its turn.
        const session = await matching(tx);
        if (session?.id !== guessed.id) throw wrongCode();
        const [kept] = await fillGaps(tx, session, [tx.user.id], session.marksAs, 'check-in');
        return { ...session, status: kept ?? session.marksAs, alreadyMarked: kept !== undefined };
      });
    },
  },
};
