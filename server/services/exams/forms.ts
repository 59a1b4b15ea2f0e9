import { areSatTogether, formWindow, isBeingPlanned, paperLabel, type Exam, type Paper } from '#models/exams/exam';
import type { examFormsApi } from '#models/exams/exam-forms.api';
import { counted } from '#models/base/plural';
import { conflict, found, invalid } from '#models/base/refusal';
import { decideForms, findForm, formsAmong, listForms, saveForm } from '../../data/exams/exam-forms';
import { findExam, findOwnExam } from '../../data/exams/exams';
import { shareRow } from '../../data/query/locks';
import { papersOf } from '../../data/exams/papers';
import { studentsWithForms } from '../../data/exams/sitters';
import { audit } from '../engine/audit';
import type { Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { notify } from '../engine/notify';
import { describeInstant } from '../engine/time';
import { tell } from '../engine/transaction';
import { lockUnpublishedExam } from './exams';
import { noWarnings, warningsFor } from './form-warnings';
import { hallTicket, hallTicketPdf } from './hall-ticket';
import { enterEveryone } from './entering';
import { papersOpenTo } from './sitters';
import { statusOf } from '../../data/people/statuses';
import { checkNoHold } from '../fees/holds/holds';
import { coursesSatIn } from '../../data/fees/holds';
import { followSeating } from './seating/follow';

type Verdict = 'accepted' | 'rejected';

function checkWindow({ now, institution }: Tx, exam: Exam): void {
  const window = formWindow(exam, now);
  if (window === 'open') return;
  const opens = `Forms open on ${describeInstant(institution.timeZone, exam.formOpen)}.`;
  throw invalid({ paperIds: window === 'closed' ? 'Forms for this exam have closed.' : opens }, 'form_closed');
}

function checkChoice(open: Paper[], paperIds: string[]): void {
  const chosen = open.filter(({ id }) => paperIds.includes(id));
  if (chosen.length < paperIds.length) throw invalid({ paperIds: 'Choose only papers that you may sit.' });
  const missing = open.find((paper) => !chosen.includes(paper) && chosen.some((other) => areSatTogether(paper, other)));
  if (missing) throw invalid({ paperIds: `Choose ${paperLabel(missing)} too: a course's papers make one grade.` });
}

async function announce(tx: Tx, exam: Exam, userIds: string[], status: Verdict, body = ''): Promise<void> {
  if (exam.status === 'draft') return;
  const [title, screen] =
    status === 'accepted'
      ? [`Your hall ticket for ${exam.name} is ready`, 'ticket']
      : [`Your form for ${exam.name} was not accepted`, 'form'];
  await notify(tx, { to: { userIds }, topic: 'exams', title, body, link: `/exams/${exam.id}/${screen}` });
  tell(tx, { roles: ['faculty'] });
}

async function decide(
  tx: Tx,
  exam: Exam,
  studentIds: string[],
  status: Verdict,
  reason = '',
): Promise<{ decided: number }> {
  await decideForms(tx.db, exam.id, studentIds, { status, reason, decidedAt: tx.now, decidedBy: tx.user.id });
  const summary = `${status === 'accepted' ? 'Accepted' : 'Rejected'} the form for ${exam.name}`;
  const entry = {
    action: `exam-form.${status}`,
    recordId: exam.id,
    summary,
    details: reason ? { reason } : undefined,
  } as const;
  await audit(
    tx,
    studentIds.map((personId) => ({ ...entry, personId })),
  );
  await announce(tx, exam, studentIds, status, reason);
  await followSeating(tx, exam);
  return { decided: studentIds.length };
}

export const examFormsHandlers: Handlers<typeof examFormsApi> = {
  async submit(tx, { id, paperIds }) {
    await shareRow(tx.db, 'exams', id);
    checkWindow(tx, found(await findOwnExam(tx, id), 'exam'));
    if ((await statusOf(tx.db, tx.user.id, tx.today)) !== 'studying')
      throw invalid(
        { paperIds: 'Only a student who is studying can enter for an exam. Ask the records office.' },
        'not_studying',
      );
    const before = await findForm(tx.db, tx.today, id, tx.user.id);
    checkChoice(await papersOpenTo(tx, id, before?.paperIds), paperIds);
    await checkNoHold(tx, tx.user.id, { on: 'exam-form', courseIds: await coursesSatIn(tx.db, paperIds) });
    const unchanged =
      before?.paperIds.length === paperIds.length && before.paperIds.every((paperId) => paperIds.includes(paperId));
    if (unchanged && before.status !== 'rejected') return before;
    return saveForm(tx.db, { examId: id, studentId: tx.user.id, paperIds, submittedAt: tx.now });
  },

  async warnings(context, { id }) {
    const exam = found(await findOwnExam(context, id), 'exam');
    return (await warningsFor(context, exam, [context.user.id])).get(context.user.id) ?? noWarnings();
  },

  async list(context, { id, warned, ...filter }) {
    const { db, today } = context;
    const exam = found(await findExam(db, id), 'exam');
    const everyone = warned
      ? await warningsFor(context, exam, [...(await studentsWithForms(db, id, filter.status))])
      : undefined;
    const { items, total } = await listForms(db, today, id, {
      ...filter,
      studentIds: everyone && [...everyone.keys()],
    });
    const warnings =
      everyone ??
      (await warningsFor(
        context,
        exam,
        items.map(({ studentId }) => studentId),
      ));
    return { items: items.map((form) => ({ ...form, warnings: warnings.get(form.studentId) ?? noWarnings() })), total };
  },

  async decide(tx, { id, formIds, status, reason }) {
    const exam = await lockUnpublishedExam(tx, id);
    const forms = await formsAmong(tx.db, id, formIds);
    if (forms.length < formIds.length) throw invalid({ formIds: 'Choose forms of this exam.' });
    const changing = forms.filter((form) => form.status !== status);
    if (!isBeingPlanned(exam) && changing.some((form) => form.status === 'accepted')) {
      throw conflict('marking_started', 'Marking has started, so an accepted form stays. Withhold the marks instead.');
    }
    return decide(
      tx,
      exam,
      changing.map(({ studentId }) => studentId),
      status,
      reason,
    );
  },

  async acceptClear(tx, { id }) {
    const exam = await lockUnpublishedExam(tx, id);
    const waiting = [...(await studentsWithForms(tx.db, id, 'submitted'))];
    const warned = await warningsFor(tx, exam, waiting);
    return decide(
      tx,
      exam,
      waiting.filter((studentId) => !warned.has(studentId)),
      'accepted',
    );
  },

  async registerEnrolled(tx, { id }) {
    const exam = await lockUnpublishedExam(tx, id);
    const { changed, ...left } = await enterEveryone(tx, exam, await papersOf(tx.db, id));
    await audit(tx, {
      action: 'exam.register',
      recordId: id,
      summary: `Registered ${counted(changed.length, 'student')} for ${exam.name}`,
    });
    await announce(tx, exam, changed, 'accepted');
    await followSeating(tx, exam);
    return { registered: changed.length, ...left };
  },

  ticket: hallTicket,
  ticketPdf: hallTicketPdf,
};
