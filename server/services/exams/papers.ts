import {
  areSatTogether,
  MOST_PAPERS,
  paperLabel,
  sittingTitle,
  takesForms,
  type Exam,
  type Paper,
} from '#models/exams/exam';
import { papersApi } from '#models/exams/exams.api';
import { idsOf } from '#models/base/ids';
import { counted } from '#models/base/plural';
import { found, invalid } from '#models/base/refusal';
import { ROLES } from '#models/access/roles';
import { fold } from '#models/base/search';
import { findOwnCourse } from '../../data/courses/courses';
import { completeForms } from '../../data/exams/exam-forms';
import { findExam } from '../../data/exams/exams';
import { ordinaryPapersOf } from '../../data/results/course-marks';
import {
  deletePaper,
  findPaper,
  insertPapers,
  listPapers,
  liveCourseIds,
  papersOf,
  teacherIds,
  updatePaper,
  type PaperDetails,
} from '../../data/exams/papers';
import { wholeList } from '../../data/query/paging';
import { audit } from '../engine/audit';
import type { Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { notify } from '../engine/notify';
import { describeInstant } from '../engine/time';
import { tell } from '../engine/transaction';
import { enterEveryone, noteDaysSat } from './entering';
import { changeMaximum, checkResit, isResitByDefault, previewRescaling } from './paper-rules';
import { lockUnpublishedExam } from './exams';
import { entitledSitters, everyoneIn, peopleAt, withCandidateCounts } from './sitters';
import { mergeEdit } from '../engine/merge-edit';
import { noteLatePapers } from '../../data/exams/late-papers';
import { followSeating } from './seating/follow';

function checkRoomFor(papers: number): void {
  if (papers > MOST_PAPERS) throw invalid({ courseId: `An exam has at most ${counted(MOST_PAPERS, 'paper')}.` });
}

function checkHasTime(exam: Exam, { date }: Pick<PaperDetails, 'date'>): void {
  if (exam.status === 'evaluating' && !date) throw invalid({ date: 'Marking has started, so a paper needs its time.' });
}

/** A course's papers must differ in name or in time, or nobody could tell them apart. */
function checkIsDistinct(paper: PaperDetails & { courseId: string }, others: Paper[]): void {
  const twin = others.find(
    ({ courseId, name, date }) => courseId === paper.courseId && fold(name) === fold(paper.name) && date === paper.date,
  );
  if (twin)
    throw invalid({ name: `${paperLabel(twin)} is in this exam already. Give this paper its own name.` }, 'duplicate');
}

/** Otherwise a student would be graded on only a part of the course. */
function keepTogether({ db }: Tx, paper: Paper, others: Paper[]): Promise<void> {
  return completeForms(db, idsOf([paper, ...others.filter((other) => areSatTogether(other, paper))]));
}

export async function lockPaper(tx: Tx, id: string): Promise<{ exam: Exam; paper: Paper }> {
  const exam = await lockUnpublishedExam(tx, found(await findPaper(tx.db, id), 'paper').examId);
  return { exam, paper: found(await findPaper(tx.db, id), 'paper') };
}

/** Tells the students and lecturers of these papers, once the exam is on their schedule and until it has been sat. */
export async function announcePapers(
  tx: Tx,
  exam: Exam,
  papers: Paper[],
  title: string,
  body?: string,
  link = `/exams/${exam.id}`,
): Promise<void> {
  if (exam.status !== 'scheduled' || papers.length === 0) return;
  await notify(tx, { to: { userIds: await peopleAt(tx, exam, papers) }, topic: 'exams', title, body, link });
}

/** Tells all who may sit them, since a student who has sent a form may now need to change it. */
async function announceAdded(tx: Tx, exam: Exam, papers: Paper[], title: string, body?: string): Promise<void> {
  if (exam.status !== 'scheduled') return;
  const userIds = [...everyoneIn(await entitledSitters(tx, papers)), ...(await teacherIds(tx.db, papers))];
  await notify(tx, { to: { userIds }, topic: 'exams', title, body, link: `/exams/${exam.id}` });
}

/** Does for papers that come late what the exam's earlier steps did for the others. */
async function catchUp(tx: Tx, exam: Exam, papers: Paper[]): Promise<void> {
  const isMarking = exam.status === 'evaluating';
  if (isMarking) await noteDaysSat(tx, papers);
  if (isMarking ? exam.kind === 'interim' : exam.status === 'scheduled' && !takesForms(exam))
    await enterEveryone(tx, exam, papers);
  else await noteLatePapers(tx.db, exam.id, idsOf(papers), tx.now);
  await followSeating(tx, exam);
}

function whenAndWhere({ institution }: Tx, { date, room }: Paper): string {
  return [date ? describeInstant(institution.timeZone, date) : 'Time to be announced', room].filter(Boolean).join(', ');
}

export const papersHandlers: Handlers<typeof papersApi> = {
  async list(context, { id, ...paging }) {
    found(await findExam(context.db, id), 'exam');
    const { items, total } = await listPapers(context.db, id, paging);
    return { items: await withCandidateCounts(context, items), total };
  },

  ofCourse: async ({ db }, { id }) =>
    wholeList((await ordinaryPapersOf(db, id)).map((paper) => ({ ...paper, title: sittingTitle(paper) }))),

  rescaling: previewRescaling,

  async create(tx, { id: examId, replacesIds = [], ...given }) {
    const exam = await lockUnpublishedExam(tx, examId);
    const course = await findOwnCourse(tx, given.courseId);
    if (!course) throw invalid({ courseId: 'Choose a course from the list.' });
    const retake = given.retake ?? (await isResitByDefault(tx, exam, course));
    const details = { ...given, retake, replacesIds: retake ? replacesIds : [] };
    await checkResit(tx, exam, details);
    const others = await papersOf(tx.db, examId);
    checkRoomFor(others.length + 1);
    checkHasTime(exam, details);
    checkIsDistinct(details, others);
    const [id = ''] = await insertPapers(tx.db, [{ ...details, examId }]);
    const paper = found(await findPaper(tx.db, id), 'paper');
    await keepTogether(tx, paper, others);
    await catchUp(tx, exam, [paper]);
    await announceAdded(
      tx,
      exam,
      [paper],
      `${paperLabel(paper)} has been added to ${exam.name}`,
      whenAndWhere(tx, paper),
    );
    tell(tx, { courseId: paper.courseId });
    return paper;
  },

  async createForTerm(tx, { id: examId, ...sitting }) {
    const exam = await lockUnpublishedExam(tx, examId);
    const blank = { ...sitting, examId, name: '', date: null, room: '', weight: null, retake: false, replacesIds: [] };
    checkHasTime(exam, blank);
    const others = await papersOf(tx.db, examId);
    const covered = new Set(others.map(({ courseId }) => courseId));
    const courseIds = (await liveCourseIds(tx.db, exam.termId)).filter((id) => !covered.has(id));
    checkRoomFor(others.length + courseIds.length);
    const added = new Set(
      await insertPapers(
        tx.db,
        courseIds.map((courseId) => ({ ...blank, courseId })),
      ),
    );
    const papers = (await papersOf(tx.db, examId)).filter(({ id }) => added.has(id));
    await catchUp(tx, exam, papers);
    await announceAdded(tx, exam, papers, `Papers have been added to ${exam.name}`);
    if (exam.status !== 'draft') tell(tx, { roles: ROLES });
    return { added: added.size };
  },

  async update(tx, edit) {
    const { exam, paper: before } = await lockPaper(tx, edit.id);
    const {
      id,
      existingMarks,
      retake = before.retake,
      replacesIds = before.replacesIds,
      ...merged
    } = mergeEdit(tx, papersApi.update, edit, before);
    const details = { ...merged, retake, replacesIds: retake ? replacesIds : [] };
    const paper = { ...before, ...details };
    checkHasTime(exam, paper);
    const others = (await papersOf(tx.db, exam.id)).filter((other) => other.id !== id);
    checkIsDistinct(paper, others);
    await checkResit(tx, exam, paper);
    await changeMaximum(tx, before, paper.maxMarks, existingMarks);
    await updatePaper(tx.db, id, details);
    if (exam.status === 'evaluating') await noteDaysSat(tx, [paper]);
    if (paper.retake !== before.retake) await keepTogether(tx, paper, others);
    await audit(tx, {
      action: 'paper.update',
      recordId: id,
      summary: `Edited ${paperLabel(paper)}`,
      details: { before, after: details, existingMarks },
    });
    if ((['date', 'durationMinutes', 'retake'] as const).some((field) => paper[field] !== before[field]))
      await followSeating(tx, exam);
    if ((['date', 'room', 'durationMinutes'] as const).some((field) => paper[field] !== before[field])) {
      await announcePapers(tx, exam, [paper], `${paperLabel(paper)} has a new time or room`, whenAndWhere(tx, paper));
    }
    tell(tx, { courseId: paper.courseId });
    return paper;
  },

  async remove(tx, { id }) {
    const { exam, paper } = await lockPaper(tx, id);
    // It may have been their only paper, and then the exam is no longer theirs to open.
    await announcePapers(tx, exam, [paper], `${paperLabel(paper)} has been removed from ${exam.name}`, '', '/exams');
    await deletePaper(tx.db, id);
    await followSeating(tx, exam);
    await audit(tx, {
      action: 'paper.delete',
      recordId: id,
      summary: `Deleted ${paperLabel(paper)} from ${exam.name}`,
    });
    tell(tx, { courseId: paper.courseId });
    return {};
  },
};
