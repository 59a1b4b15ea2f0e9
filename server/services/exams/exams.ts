import { addDays } from '#models/base/days';
import { nextStatus, takesForms, type Exam, type ExamKind } from '#models/exams/exam';
import { type ExamDetail, examsApi } from '#models/exams/exams.api';
import { idsOf } from '#models/base/ids';
import { counted } from '#models/base/plural';
import { conflict, found, invalid } from '#models/base/refusal';
import { ROLES } from '#models/access/roles';
import { countForms, deleteForms, findForm, formsWaiting } from '../../data/exams/exam-forms';
import { papersBetween } from '../../data/exams/exam-schedule';
import {
  deleteExam,
  findExam,
  findOwnExam,
  insertExam,
  listExams,
  paperSpans,
  setExamStatus,
  updateExam,
} from '../../data/exams/exams';
import { lockRow } from '../../data/query/locks';
import { wholeList } from '../../data/query/paging';
import { ownPapersOf, papersOf, teacherIds } from '../../data/exams/papers';
import { findTerm } from '../../data/courses/terms';
import { viewing } from '../../data/query/scopes';
import { audit } from '../engine/audit';
import type { Context, SystemTx, Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { notify, withdrawNotices } from '../engine/notify';
import { publishExam } from '../results/publishing';
import { describeInstant, instantAt } from '../engine/time';
import { tell } from '../engine/transaction';
import { enterEveryone, noteDaysSat } from './entering';
import { findAllClashes } from './clashes';
import { everyoneIn, expectedSitters, ownSittings, papersOpenTo, peopleAt, withCandidateCounts } from './sitters';
import { mergeEdit } from '../engine/merge-edit';
import { followExamStatus } from './seating/absentees';

const NO_PAPERS = { paperCount: 0, firstPaper: null, lastPaper: null };
const DAYS_AHEAD = 730;

/** The exam, held until the transaction ends, for a change that publication rules out. */
export async function lockUnpublishedExam({ db }: SystemTx, id: string): Promise<Exam> {
  await lockRow(db, 'exams', id);
  const exam = found(await findExam(db, id), 'exam');
  if (exam.status === 'published') throw conflict('published', 'This exam has been published, so it cannot change.');
  return exam;
}

async function announceSchedule(tx: Tx, exam: Exam): Promise<void> {
  const papers = await papersOf(tx.db, exam.id);
  const notice = { topic: 'exams', title: `Exams scheduled: ${exam.name}`, link: `/exams/${exam.id}` } as const;
  const [opens, closes] = [exam.formOpen, exam.formClose].map((at) => describeInstant(tx.institution.timeZone, at));
  const body = takesForms(exam) ? `Exam forms are taken from ${opens} until ${closes}.` : 'No exam form is needed.';
  if (!takesForms(exam)) await enterEveryone(tx, exam, papers);
  await notify(tx, { ...notice, body, to: { userIds: everyoneIn(await expectedSitters(tx, exam, papers)) } });
  await notify(tx, {
    ...notice,
    to: {
      userIds: await teacherIds(tx.db, papers),
    },
  });
}

async function openMarking(tx: Tx, exam: Exam): Promise<void> {
  const papers = await papersOf(tx.db, exam.id);
  const undated = papers.filter(({ date }) => !date).length;
  if (undated > 0)
    throw conflict(
      'undated_papers',
      `Give every paper a time first. ${counted(undated, 'paper has', 'papers have')} none.`,
    );
  await noteDaysSat(tx, papers);
  if (exam.kind === 'interim') await enterEveryone(tx, exam, papers);
  const userIds = await teacherIds(tx.db, papers);
  await notify(tx, { to: { userIds }, topic: 'exams', title: `Marks can be entered for ${exam.name}`, link: '/marks' });
}

/** An interim exam that is given no window takes no forms: see `takesForms`. */
function windowOf(
  { now }: Tx,
  kind: ExamKind,
  formOpen?: string | null,
  formClose?: string | null,
): Pick<Exam, 'formOpen' | 'formClose'> {
  if (formOpen && formClose) return { formOpen, formClose };
  if (kind === 'interim' && !formOpen && !formClose) return { formOpen: now, formClose: now };
  throw invalid({ [formOpen ? 'formClose' : 'formOpen']: 'This is required.' });
}

async function staffDetail(context: Context, exam: Exam): Promise<ExamDetail> {
  const papers = await ownPapersOf(context, exam.id);
  if (context.reach !== 'campus') return { ...exam, form: null, papers: await withCandidateCounts(context, papers) };
  const formCounts = { submitted: 0, accepted: 0, rejected: 0 };
  for (const { status, count } of await countForms(context.db, [exam.id])) formCounts[status] = count;
  return { ...exam, form: null, papers, formCounts };
}

export const examsHandlers: Handlers<typeof examsApi> = {
  async list(request, filter) {
    const { db, user } = request;
    const context = filter.withDepartment ? viewing(request, ['head', 'exams']) : request;
    const sittings = user.role === 'student' ? await ownSittings(context) : undefined;
    const paperIds = sittings?.map(({ id }) => id);
    const { items, total } = await listExams(context, filter, paperIds);
    const spans = await paperSpans(context, idsOf(items), paperIds);
    const waiting = context.reach === 'campus' ? await formsWaiting(db) : [];
    const summaries = items.map((exam) => ({
      ...exam,
      ...(spans.get(exam.id) ?? NO_PAPERS),
      formStatus: sittings?.find(({ examId }) => examId === exam.id)?.formStatus ?? null,
      formsWaiting: waiting.find(({ examId }) => examId === exam.id)?.count ?? 0,
    }));
    return { items: summaries, total };
  },

  async read(context, { id }) {
    const exam = found(await findOwnExam(context, id), 'exam');
    if (context.user.role !== 'student') return staffDetail(context, exam);
    const form = (await findForm(context.db, context.today, id, context.user.id)) ?? null;
    return { ...exam, form, papers: await papersOpenTo(context, id, form?.paperIds) };
  },

  async schedule(context, { from = context.today, to = addDays(from, DAYS_AHEAD) }) {
    const { timeZone } = context.institution;
    const items = await papersBetween(context, instantAt(timeZone, from), instantAt(timeZone, addDays(to, 1)));
    return wholeList(items);
  },

  async clashes(context, { id }) {
    return findAllClashes(context, found(await findExam(context.db, id), 'exam'), await papersOf(context.db, id));
  },

  async create(tx, { name, termId, kind = 'final', formOpen, formClose }) {
    if (!(await findTerm(tx.db, termId))) throw invalid({ termId: 'Choose a term from the list.' });
    const details = { name, termId, kind, ...windowOf(tx, kind, formOpen, formClose) };
    return found(await findExam(tx.db, await insertExam(tx.db, details)), 'exam');
  },

  async update(tx, edit) {
    const exam = await lockUnpublishedExam(tx, edit.id);
    const current = takesForms(exam) ? exam : { ...exam, formOpen: null, formClose: null };
    const { id, name, kind = exam.kind, formOpen, formClose } = mergeEdit(tx, examsApi.update, edit, current);
    const details = { name, kind, ...windowOf(tx, kind, formOpen, formClose) };
    if (kind !== exam.kind) {
      if (kind === 'interim' && (await papersOf(tx.db, id)).some(({ retake }) => retake))
        throw invalid({ kind: 'This exam has resit papers, which belong in a final.' });
      await audit(tx, { action: 'exam.kind', recordId: id, summary: `Changed the kind of ${name} to ${kind}` });
    }
    await updateExam(tx.db, id, details);
    if (exam.status !== 'draft') tell(tx, { roles: ROLES });
    return { ...exam, ...details };
  },

  async remove(tx, { id }) {
    const exam = await lockUnpublishedExam(tx, id);
    if (takesForms(exam) && (await countForms(tx.db, [id])).length > 0)
      throw conflict('has_forms', 'This exam has forms, so it cannot be deleted.');
    const concerned = exam.status === 'scheduled' ? await peopleAt(tx, exam, await papersOf(tx.db, id)) : [];
    await notify(tx, {
      to: { userIds: concerned },
      topic: 'exams',
      title: `${exam.name} has been cancelled`,
      link: '/exams',
    });
    await deleteForms(tx.db, id);
    await deleteExam(tx.db, id);
    await audit(tx, { action: 'exam.delete', recordId: id, summary: `Deleted ${exam.name}` });
    if (exam.status !== 'draft') await withdrawNotices(tx, `/exams/${id}`, { roles: ROLES });
    return {};
  },

  async setStatus(tx, { id, status }) {
    const exam = await lockUnpublishedExam(tx, id);
    const next = nextStatus(exam.status);
    if (status !== next) throw conflict('wrong_status', `This exam is ${exam.status}, so its next status is ${next}.`);
    if (status === 'published') await publishExam(tx, exam);
    else {
      await setExamStatus(tx.db, id, status, tx.now);
      await (status === 'scheduled' ? announceSchedule : openMarking)(tx, { ...exam, status });
    }
    await followExamStatus(tx, { ...exam, status });
    await audit(tx, { action: `exam.${status}`, recordId: id, summary: `Moved ${exam.name} to ${status}` });
    tell(tx, { roles: ROLES }, ['exams']);
    return found(await findExam(tx.db, id), 'exam');
  },
};
