import { groupBy } from '#models/base/group-by';
import { counted } from '#models/base/plural';
import { found, invalid, type Refusal } from '#models/base/refusal';
import { sumOf } from '#models/base/sum';
import type { Candidate } from '#models/exams/seating/floor';
import { DEFAULT_CANDIDATES_EACH, invigilatorsWanted } from '#models/exams/seating/invigilation';
import { arrangementsApi, type seatingApi } from '#models/exams/seating/seating.api';
import { findExam } from '../../../data/exams/exams';
import { papersOf } from '../../../data/exams/papers';
import { hallsOf } from '../../../data/exams/seating/halls';
import { dutiesIn } from '../../../data/exams/seating/invigilators';
import {
  allArrangements,
  findSeating,
  listArrangements,
  saveArrangement,
  saveSeating,
} from '../../../data/exams/seating/seatings';
import { countNeighbours, countUnseated, listSeats } from '../../../data/exams/seating/seats';
import { listStaff } from '../../../data/hr/staff';
import { findUser } from '../../../data/people/users';
import { lockName } from '../../../data/query/locks';
import { allRooms } from '../../../data/timetable/rooms';
import { audit, changedFields } from '../../engine/audit';
import type { Tx } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { mergeEdit } from '../../engine/merge-edit';
import { reporting } from '../../engine/reporting';
import { describeInstant } from '../../engine/time';
import { lockRooms } from '../../timetable/rooms/room-rules';
import { lockUnpublishedExam } from '../exams';
import { followSeatingOf, storePlan } from './follow';
import { moveSeat } from './move-seat';
import { planSeating } from './place';
import { restaffHalls } from './staffing';
import { takesForms } from '#models/exams/exam';
import { enterEveryone } from '../entering';

/** Names the time that is shortest of seats. */
function shortage({ institution }: Tx, unplaced: Candidate[]): Refusal {
  const times = [...groupBy(unplaced, ({ start }) => start)].sort(([, a], [, b]) => b.length - a.length);
  const [start = '', worst = []] = times[0] ?? [];
  const apart = worst.filter(({ need }) => need !== 'any').length;
  const sentences = [
    `These rooms are ${counted(worst.length, 'seat')} short on ${describeInstant(institution.timeZone, start)}.`,
    apart > 0 ? `${counted(apart, 'candidate needs', 'candidates need')} a separate room then.` : '',
    times.length > 1 ? `They are short at ${counted(times.length - 1, 'other time')} too.` : '',
    'Choose more rooms, or move a paper or a class.',
  ];
  return invalid({ roomIds: sentences.filter(Boolean).join(' ') }, 'does_not_fit');
}

export const seatingHandlers: Handlers<typeof seatingApi> = {
  move: moveSeat,

  async list(context, filter) {
    found(await findExam(context.db, filter.id), 'exam');
    return listSeats((await reporting(context)).db, filter);
  },

  async summary(context, { id }) {
    found(await findExam(context.db, id), 'exam');
    const { db, today, now } = await reporting(context);
    const choices = (await findSeating(db, id)) ?? {
      roomIds: [],
      exemptIds: [],
      candidatesEach: DEFAULT_CANDIDATES_EACH,
    };
    const [halls, duties] = [await hallsOf(db, id), await dutiesIn(db, { examId: id })];
    const [byHall, byPerson] = [groupBy(duties, ({ hallId }) => hallId), groupBy(duties, ({ userId }) => userId)];
    const loads = (await listStaff(db))
      .filter(({ userId, role, active }) => active && role === 'faculty' && !choices.exemptIds.includes(userId))
      .map(({ userId }) => byPerson.get(userId)?.length ?? 0);
    const short = halls.filter(
      (hall) =>
        hall.end > now &&
        (byHall.get(hall.id)?.length ?? 0) < invigilatorsWanted(hall.candidates, choices.candidatesEach),
    );
    return {
      ...choices,
      ...(await countNeighbours(db, id)),
      seated: sumOf(halls, ({ candidates }) => candidates),
      unseated: await countUnseated(db, today, id),
      undatedPapers: (await papersOf(db, id)).filter(({ date }) => !date).length,
      shortHalls: short.length,
      fewestDuties: loads.length > 0 ? Math.min(...loads) : 0,
      mostDuties: Math.max(0, ...loads),
    };
  },

  async seat(tx, { id, roomIds, afresh, ...given }) {
    const exam = await lockUnpublishedExam(tx, id);
    await lockRooms(tx);
    const rooms = (await allRooms(tx.db)).filter((room) => roomIds.includes(room.id));
    if (rooms.length < roomIds.length) throw invalid({ roomIds: 'Choose rooms from the list.' });
    const unmeasured = rooms.find(({ examSeats }) => examSeats === null);
    if (unmeasured) throw invalid({ roomIds: `Give ${unmeasured.name} its number of seats first.` });
    const staffIds = new Set((await listStaff(tx.db)).map(({ userId }) => userId));
    if (given.exemptIds?.some((each) => !staffIds.has(each)))
      throw invalid({ exemptIds: 'Choose staff from the list.' });

    // An exam without forms has nobody to accept a student who has joined a course since it was scheduled.
    if (!takesForms(exam)) await enterEveryone(tx, exam, await papersOf(tx.db, id));
    const plan = await planSeating(tx, id, rooms, afresh);
    if (plan.unplaced.length > 0) throw shortage(tx, plan.unplaced);
    const before = await findSeating(tx.db, id);
    const candidatesEach = given.candidatesEach ?? before?.candidatesEach ?? DEFAULT_CANDIDATES_EACH;
    const exemptIds = given.exemptIds ?? before?.exemptIds ?? [];
    await saveSeating(tx.db, id, { roomIds, candidatesEach, exemptIds });
    await storePlan(tx, exam, plan);
    const relieve = (userId: string): boolean =>
      afresh || (exemptIds.includes(userId) && !before?.exemptIds.includes(userId));
    await restaffHalls(tx, exam, { topUp: 'all', relieve });
    const summary = `Gave ${counted(plan.placed.length, 'seat')} for ${exam.name}`;
    await audit(tx, { action: 'exam.seat', recordId: id, summary, details: { afresh, rooms: rooms.length } });
    return { placed: plan.placed.length };
  },
};

export const arrangementsHandlers: Handlers<typeof arrangementsApi> = {
  list: ({ db }, paging) => listArrangements(db, paging),

  async save(tx, edit) {
    await lockName(tx.db, 'exam arrangements');
    const person = await findUser(tx.db, 'id', edit.studentId);
    const { id, name } = found(person?.role === 'student' ? person : undefined, 'student');
    const before = (await allArrangements(tx.db)).get(id) ?? { studentId: id, extraPercent: 0, need: 'any' };
    const after = mergeEdit(tx, arrangementsApi.save, edit, before);
    await saveArrangement(tx.db, after);
    await followSeatingOf(tx, id);
    const summary = `Changed the exam arrangements of ${name}`;
    await audit(tx, { action: 'exam.arrangement', personId: id, summary, details: changedFields(before, after) });
    return {};
  },
};
