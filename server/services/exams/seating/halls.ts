import { addDays, daysBetween, MINUTE_MS } from '#models/base/days';
import { groupBy } from '#models/base/group-by';
import { idsOf, mapById } from '#models/base/ids';
import { found, invalid } from '#models/base/refusal';
import { paperLabel } from '#models/exams/exam';
import { hallsApi, type HallDetail } from '#models/exams/seating/halls.api';
import { invigilatorsWanted } from '#models/exams/seating/invigilation';
import { LONGEST_SPAN_DAYS, RECENT_DAYS } from '#models/timetable/timetable';
import { findExam } from '../../../data/exams/exams';
import { papersOf } from '../../../data/exams/papers';
import {
  findHall,
  hallsStarting,
  hallsWatchedBy,
  listHalls,
  papersIn,
  type HallRow,
} from '../../../data/exams/seating/halls';
import { deleteDuties, dutiesIn, insertDuties, type NamedDuty } from '../../../data/exams/seating/invigilators';
import { forgetPrints } from '../../../data/exams/seating/prints';
import { findSeating } from '../../../data/exams/seating/seatings';
import { rosterOf } from '../../../data/exams/seating/seats';
import { listStaff } from '../../../data/hr/staff';
import { wholeList } from '../../../data/query/paging';
import { PDF_TYPE } from '../../../providers/pdf/renderer';
import { audit } from '../../engine/audit';
import type { Context, SystemContext } from '../../engine/context';
import { Download, type Handlers } from '../../engine/handlers';
import { mergeEdit } from '../../engine/merge-edit';
import { instantAt } from '../../engine/time';
import { commitmentsDuring, whyNotFree } from '../../timetable/commitments';
import { lockRooms } from '../../timetable/rooms/room-rules';
import { lockUnpublishedExam } from '../exams';
import { markHall } from './hall-attendance';
import { doorList, signatureSheet } from './hall-sheets';
import { passOf } from './passes';
import { announceDuties } from './staffing';

const named = (duties: NamedDuty[] = []): HallDetail['invigilators'] =>
  duties.map(({ userId, name }) => ({ id: userId, name }));

/** Gives a function that reads any hall of the exam. */
export async function hallReader(
  context: SystemContext,
  examId: string,
): Promise<(hall: HallRow) => Promise<HallDetail>> {
  const { db, today } = context;
  const papers = mapById(await papersOf(db, examId));
  return async (hall) => {
    const roster = (await rosterOf(db, today, hall.id)).filter(({ isCandidate, status }) => isCandidate || status);
    const seats = roster.map((row) => {
      const minutes = (Date.parse(row.end) - Date.parse(hall.start)) / MINUTE_MS;
      const extraMinutes = Math.max(0, minutes - (papers.get(row.paperId)?.durationMinutes ?? minutes));
      return { ...row, extraMinutes, pass: passOf(context, examId, row.studentId) };
    });
    const sat = [...new Set(seats.map(({ paperId }) => paperId))].flatMap((id) => papers.get(id) ?? []);
    return {
      ...hall,
      seats,
      candidates: seats.length,
      isPublished: hall.examStatus === 'published',
      invigilators: named(await dutiesIn(db, { hallIds: [hall.id] })),
      papers: sat.map((paper) => ({ id: paper.id, code: paper.courseCode, label: paperLabel(paper) })),
    };
  };
}

async function readHall(context: Context, id: string): Promise<HallDetail> {
  const hall = found(await findHall(context, id), 'hall');
  return (await hallReader(context, hall.examId))(hall);
}

/** Active staff, each with the reason why they cannot have the hall, if there is one. */
async function staffFor(context: Context, hall: HallRow): Promise<{ id: string; name: string; obstacle?: string }[]> {
  const commitments = await commitmentsDuring(context, hall);
  return (await listStaff(context.db))
    .filter(({ active }) => active)
    .map(({ userId, userName }) => {
      const others = commitments.get(userId)?.filter(({ kind, id }) => kind !== 'hall' || id !== hall.id) ?? [];
      return { id: userId, name: userName, obstacle: whyNotFree(userName, others, hall) };
    });
}

export const hallsHandlers: Handlers<typeof hallsApi> = {
  mark: markHall,
  read: (context, { id }) => readHall(context, id),

  async list({ db }, { id, ...paging }) {
    found(await findExam(db, id), 'exam');
    const { items, total } = await listHalls(db, id, paging);
    const codes = groupBy(await papersIn(db, idsOf(items)), ({ hallId }) => hallId);
    const duties = groupBy(await dutiesIn(db, { hallIds: idsOf(items) }), ({ hallId }) => hallId);
    const candidatesEach = (await findSeating(db, id))?.candidatesEach ?? 0;
    const halls = items.map((hall) => ({
      ...hall,
      codes: codes.get(hall.id)?.map(({ code }) => code) ?? [],
      invigilators: named(duties.get(hall.id)),
      wanted: invigilatorsWanted(hall.candidates, candidatesEach),
    }));
    return { items: halls, total };
  },

  own: async ({ db, user, today }) =>
    wholeList(await hallsWatchedBy(db, { userId: user.id, from: addDays(today, -RECENT_DAYS) })),

  async between({ db, institution: { timeZone } }, { from, to, personId }) {
    if (daysBetween(from, to) > LONGEST_SPAN_DAYS) throw invalid({ to: `Ask for at most ${LONGEST_SPAN_DAYS} days.` });
    const time = { start: instantAt(timeZone, from), end: instantAt(timeZone, addDays(to, 1)) };
    return wholeList(await hallsStarting(db, time, personId));
  },

  async sheets(context, { id }) {
    const hall = await readHall(context, id);
    const bytes = await context.runtime.pdf.renderAll([doorList(context, hall), signatureSheet(context, hall)]);
    return new Download(`${hall.room} sheets.pdf`, PDF_TYPE, bytes);
  },

  async freeStaff(context, { id }) {
    const hall = found(await findHall(context, id), 'hall');
    const duties = groupBy(await dutiesIn(context.db, { examId: hall.examId }), ({ userId }) => userId);
    const items = (await staffFor(context, hall))
      .filter((person) => !person.obstacle || duties.get(person.id)?.some(({ hallId }) => hallId === id))
      .map((person) => ({ ...person, duties: duties.get(person.id)?.length ?? 0 }));
    return wholeList(items.sort((a, b) => a.duties - b.duties));
  },

  async setInvigilators(tx, edit) {
    const exam = await lockUnpublishedExam(tx, found(await findHall(tx, edit.id), 'hall').examId);
    await lockRooms(tx);
    const hall = found(await findHall(tx, edit.id), 'hall');
    const before = await dutiesIn(tx.db, { hallIds: [hall.id] });
    const formerIds = before.map(({ userId }) => userId);
    const { userIds } = mergeEdit(tx, hallsApi.setInvigilators, edit, { userIds: formerIds });
    const added = userIds
      .filter((userId) => !formerIds.includes(userId))
      .map((userId) => ({ hallId: hall.id, userId }));
    const removed = before.filter(({ userId }) => !userIds.includes(userId));
    const staff = mapById(await staffFor(tx, hall));
    for (const { userId } of added) {
      const problem = staff.has(userId) ? staff.get(userId)?.obstacle : 'Choose staff from the list.';
      if (problem) throw invalid({ userIds: problem });
    }
    await deleteDuties(tx.db, removed);
    await insertDuties(tx.db, added);
    await forgetPrints(tx.db, [exam.id], 'signature-sheets');
    await announceDuties(tx, exam, removed, added);
    const summary = `Changed the invigilators of ${hall.room} in ${exam.name}`;
    await audit(tx, { action: 'exam.invigilators', recordId: exam.id, summary, details: { userIds } });
    return {};
  },
};
