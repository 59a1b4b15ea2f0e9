import type { Reply } from '#models/base/contract';
import { addDays, covers } from '#models/base/days';
import { groupBy } from '#models/base/group-by';
import { idsOf, mapById } from '#models/base/ids';
import { byStart, extentOf, overlaps } from '#models/base/intervals';
import { invalid } from '#models/base/refusal';
import { bestSubstitutes, MOST_COVERED, type CoverChoice, type Tie } from '#models/hr/cover';
import type { LeaveRequest } from '#models/hr/leave-request';
import type { leaveApi } from '#models/hr/leave.api';
import { RECENT_DAYS } from '#models/timetable/timetable';
import { lockCoursesOf } from '../../../data/attendance/attendance-marks';
import {
  countCoveredSince,
  deleteCover,
  insertCover,
  listCovers,
  refreshSubstitutes,
  teachersOfSubjects,
  type Cover,
  type CoveredClass,
} from '../../../data/hr/covers';
import { listStaff } from '../../../data/hr/staff';
import { listSessionsWithMarks, updateSession } from '../../../data/timetable/classes';
import { listHolidays } from '../../../data/timetable/holidays';
import { classesTakenDuring } from '../../../data/timetable/taught-classes';
import { recountCourse } from '../../attendance/attendance-alerts';
import type { Context, SystemContext, SystemTx } from '../../engine/context';
import { describeInstant } from '../../engine/time';
import { commitmentsDuring, leaveInterval, whyNotFree } from '../../timetable/commitments';
import { announceCover, type CoverChange } from './cover-notices';

const COLLEAGUES_OFFERED = 12;
/** Leave is often entered a day or two late, and its substitute still needs the register. */
const DAYS_BACK = 7;

type Affected = CoveredClass & { cover?: Cover };

/** The classes that the person was to take, and those that this leave has already arranged. */
async function classesAffected(context: SystemContext, request: LeaveRequest): Promise<Affected[]> {
  const own = await classesTakenDuring(context.db, leaveInterval(context, request), [request.userId]);
  const arranged = (await listCovers(context.db, { leaveIds: [request.id] })).map((cover) => ({ ...cover, cover }));
  return [...mapById<Affected>([...own, ...arranged]).values()].sort(byStart);
}

export async function coverOptions(context: Context, request: LeaveRequest): Promise<Reply<typeof leaveApi.cover>> {
  const { db, today } = context;
  const all = (await classesAffected(context, request)).filter(({ day }) => day >= addDays(today, -DAYS_BACK));
  const classes = all.slice(0, MOST_COVERED);
  const time = extentOf(classes);
  if (!time) return { items: [], total: 0 };

  const staff = await listStaff(db);
  const departmentId = staff.find(({ userId }) => userId === request.userId)?.departmentId;
  const faculty = staff.filter(({ userId, role, active }) => active && role === 'faculty' && userId !== request.userId);
  const commitments = await commitmentsDuring(context, time);
  const covered = await countCoveredSince(db, addDays(today, -RECENT_DAYS));
  const courseIds = classes.map(({ courseId }) => courseId);
  const teachers = groupBy(await teachersOfSubjects(db, courseIds), (row) => `${row.courseId} ${row.userId}`);
  const tieOf = (person: (typeof staff)[number], courseId: string): Tie => {
    const taught = teachers.get(`${courseId} ${person.userId}`);
    if (taught) return taught.some(({ taughtId }) => taughtId === courseId) ? 'course' : 'subject';
    return departmentId && person.departmentId === departmentId ? 'department' : 'none';
  };

  const items = classes.map(({ cover, ...session }) => {
    const colleagues = faculty.map((person) => ({
      id: person.userId,
      name: person.userName,
      tie: tieOf(person, session.courseId),
      covered: covered.get(person.userId) ?? 0,
      busy: commitments.get(person.userId)?.filter(({ kind, id }) => kind !== 'class' || id !== session.id) ?? [],
    }));
    const substitute = staff.find(({ userId }) => userId === cover?.substituteId);
    return {
      ...session,
      cancel: !!cover && !cover.substituteId,
      substitute: substitute ? { id: substitute.userId, name: substitute.userName } : null,
      colleagues: bestSubstitutes(session, colleagues).slice(0, COLLEAGUES_OFFERED),
    };
  });
  return { items, total: all.length };
}

/** A class stays off if something else has since taken it off, such as a holiday. */
async function putBack({ db }: SystemTx, sessionId: string): Promise<boolean> {
  const session = (await listSessionsWithMarks(db, { ids: [sessionId] }))[0]?.session;
  if (!session?.cancelled || session.displacement) return false;
  const isHoliday = !!session.patternId && (await listHolidays(db)).some((holiday) => covers(holiday, session.day));
  await updateSession(db, sessionId, isHoliday ? { displacement: 'holiday' } : { cancelled: false });
  return !isHoliday;
}

async function undo(tx: SystemTx, cover: Cover): Promise<CoverChange> {
  const former = await deleteCover(tx.db, cover);
  const isBackOn = former.includes(null) && (await putBack(tx, cover.id));
  return {
    session: cover,
    relievedIds: former.filter((id) => id !== null),
    outcome: isBackOn ? 'back-on' : 'as-usual',
  };
}

async function finish(tx: SystemTx, changes: CoverChange[]): Promise<void> {
  const sessions = changes.map(({ session }) => session);
  await refreshSubstitutes(tx.db, idsOf(sessions));
  for (const [course] of groupBy(sessions, ({ courseId }) => courseId).values()) await recountCourse(tx, course);
  await announceCover(tx, changes);
}

/** Gives each class its substitute, or cancels it. Needs `lockRooms`, so that nobody is given two things at once. */
export async function arrangeCover(tx: SystemTx, request: LeaveRequest, choices: CoverChoice[]): Promise<void> {
  if (choices.length === 0) return;
  const { db } = tx;
  const wanted = new Map(choices.map((choice) => [choice.sessionId, choice]));
  await lockCoursesOf(db, [...wanted.keys()]);
  const affected = mapById(await classesAffected(tx, request));
  const staff = new Map((await listStaff(db)).map((person) => [person.userId, person]));
  const substituteIds = choices.flatMap(({ substituteId }) => substituteId ?? []);
  const commitments = await commitmentsDuring(
    tx,
    extentOf([...affected.values()]) ?? leaveInterval(tx, request),
    substituteIds,
  );

  const changes: CoverChange[] = [];
  for (const { sessionId, substituteId, cancel } of wanted.values()) {
    const session = affected.get(sessionId);
    if (!session)
      throw invalid({ cover: 'One of these classes is no longer in this leave. Open the request again.' }, 'stale');
    const { cover } = session;
    const isSame = cover ? cover.substituteId === substituteId && cancel === !substituteId : !substituteId && !cancel;
    if (isSame) continue;
    const substitute = substituteId ? staff.get(substituteId) : undefined;
    if (substituteId) {
      if (!substitute?.active || substitute.role !== 'faculty' || substituteId === request.userId)
        throw invalid({ cover: 'Choose a colleague from the list.' });
      const busy = commitments.get(substituteId)?.filter(({ kind, id }) => kind !== 'class' || id !== sessionId) ?? [];
      const problem = whyNotFree(substitute.userName, busy, session);
      const when = describeInstant(tx.institution.timeZone, session.start);
      if (problem) throw invalid({ cover: `${session.code}, ${when}: ${problem}` }, 'not_free');
      commitments.set(substituteId, [
        ...(commitments.get(substituteId) ?? []),
        { ...session, kind: 'class', userId: substituteId },
      ]);
    }

    const change: CoverChange = cover ? await undo(tx, cover) : { session, relievedIds: [], outcome: 'as-usual' };
    if (substitute || cancel) await insertCover(db, { leaveId: request.id, sessionId, substituteId });
    if (cancel) await updateSession(db, sessionId, { cancelled: true });
    changes.push({ ...change, substitute, outcome: cancel ? 'cancelled' : change.outcome });
  }
  await finish(tx, changes);
}

async function undoAll(tx: SystemTx, stale: Cover[]): Promise<void> {
  if (stale.length === 0) return;
  await lockCoursesOf(tx.db, idsOf(stale));
  const changes: CoverChange[] = [];
  for (const cover of stale) changes.push(await undo(tx, cover));
  await finish(tx, changes);
}

export async function undoCover(tx: SystemTx, leaveId: string): Promise<void> {
  await undoAll(tx, await listCovers(tx.db, { leaveIds: [leaveId] }));
}

/** Undoes what was arranged for classes that are no longer in their leave, since the one has moved or the other shrunk. */
export async function followCover(tx: SystemTx, of: Parameters<typeof listCovers>[1]): Promise<void> {
  const all = await listCovers(tx.db, of);
  await undoAll(
    tx,
    all.filter((cover) => !overlaps(cover, leaveInterval(tx, cover))),
  );
}
