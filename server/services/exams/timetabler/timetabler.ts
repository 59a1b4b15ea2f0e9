import { isBeingPlanned, type Exam } from '#models/exams/exam';
import { counted } from '#models/base/plural';
import { conflict, found, invalid } from '#models/base/refusal';
import { ROLES } from '#models/access/roles';
import type { timetablerApi } from '#models/exams/timetabler.api';
import { findExam } from '../../../data/exams/exams';
import { findPaper, setPaperDates } from '../../../data/exams/papers';
import { findRun, replaceRun, updateRun } from '../../../data/exams/timetabler-runs';
import { audit } from '../../engine/audit';
import type { SystemContext, Tx } from '../../engine/context';
import { lockUnpublishedExam } from '../exams';
import { announcePapers } from '../papers';
import type { Handlers } from '../../engine/handlers';
import { enqueue } from '../../engine/jobs';
import { tell } from '../../engine/transaction';
import { checkPlan } from './check-plan';
import { checkAgreed, planPreview, proposedPapers, type Proposal } from './preview';
import { timetableSearch } from './search-job';
import { busyElsewhere, readSituation } from './situation';
import { followSeating } from '../seating/follow';
import { usualRoomIds } from './room-seats';

async function lockPlannedExam(tx: Tx, id: string): Promise<Exam> {
  const exam = await lockUnpublishedExam(tx, id);
  if (!isBeingPlanned(exam)) throw conflict('marking_started', 'Marking has started, so the timetable is final.');
  return exam;
}

async function findProposal({ db }: SystemContext, examId: string, id: string): Promise<Proposal> {
  const { placements, ...run } = found(await findRun(db, { examId, id }), 'timetable');
  if (!placements || run.state === 'searching')
    throw conflict('no_timetable', 'This search has not ended with a timetable.');
  return { ...run, placements };
}

export const timetablerHandlers: Handlers<typeof timetablerApi> = {
  async progress({ db }, { id }) {
    found(await findExam(db, id), 'exam');
    return { run: (await findRun(db, { examId: id })) ?? null };
  },

  async preview(context, { id, runId }) {
    const exam = found(await findExam(context.db, id), 'exam');
    const run = await findProposal(context, id, runId);
    return planPreview(context, exam, run, await readSituation(context, exam, run.plan));
  },

  async options(context, { id, runId, paperId }) {
    const exam = found(await findExam(context.db, id), 'exam');
    const run = await findProposal(context, id, runId);
    const { papers, sitters, slots } = await readSituation(context, exam, run.plan);
    const { durationMinutes } = found(
      papers.find((paper) => paper.id === paperId),
      'paper',
    );
    const busy = await busyElsewhere(context, id, slots, durationMinutes);
    for (const [otherId, students] of sitters) {
      const then = otherId === paperId ? undefined : busy[run.placements[otherId] ?? -1];
      for (const studentId of students) then?.add(studentId);
    }
    const own = sitters.get(paperId) ?? [];
    return { clashing: busy.map((then) => own.filter((studentId) => then.has(studentId)).length) };
  },

  async start(tx, { id, ...given }) {
    const plan = { ...given, roomIds: given.roomIds ?? (await usualRoomIds(tx, id)) };
    checkPlan(await readSituation(tx, await lockPlannedExam(tx, id), plan), plan, tx.now);
    const runId = await replaceRun(tx.db, id, plan);
    await enqueue(tx, timetableSearch, [{ runId }]);
    return { id: runId, plan, state: 'searching', progress: 0, crowding: null, blockage: null };
  },

  async stop({ db }, { id, runId }) {
    const run = found(await findRun(db, { examId: id, id: runId }), 'search');
    if (run.state === 'searching') await updateRun(db, run, { state: run.placements ? 'found' : 'stopped' });
    return {};
  },

  async move(tx, { id, runId, paperId, slot }) {
    await lockPlannedExam(tx, id);
    const run = await findProposal(tx, id, runId);
    const paper = await findPaper(tx.db, paperId);
    found(paper?.examId === id ? paper : null, 'paper');
    if (slot >= run.plan.days.length * run.plan.sittings.length) throw invalid({ slot: 'Choose one of the slots.' });
    const state = run.state === 'applied' ? 'found' : run.state;
    await updateRun(tx.db, run, { state, placements: { ...run.placements, [paperId]: slot } });
    return {};
  },

  async apply(tx, { id, runId, ...agreed }) {
    const exam = await lockPlannedExam(tx, id);
    const run = await findProposal(tx, id, runId);
    const situation = await readSituation(tx, exam, run.plan);
    const preview = await planPreview(tx, exam, run, situation);
    checkAgreed(preview, agreed, tx.now);

    const moved = proposedPapers(situation, run).filter((_, place) => preview.papers[place]?.moves);
    for (const { start } of situation.slots) {
      const paperIds = moved.filter(({ date }) => date === start).map((paper) => paper.id);
      if (paperIds.length > 0) await setPaperDates(tx.db, paperIds, start);
    }
    await updateRun(tx.db, run, { state: 'applied' });
    await followSeating(tx, exam);
    const summary = `Applied a timetable that moved ${counted(moved.length, 'paper')} of ${exam.name}`;
    await audit(tx, {
      action: 'exam.timetable',
      recordId: id,
      summary,
      details: { clashingStudents: preview.clashes.studentCount },
    });
    await announcePapers(
      tx,
      exam,
      moved,
      `Your timetable for ${exam.name} has changed`,
      'Check the time of each paper. Printed hall tickets must be printed again.',
    );
    if (exam.status !== 'draft') tell(tx, { roles: ROLES }, ['exams']);
    return { moved: moved.length };
  },
};
