import type { IssuedDocument } from '#models/documents/document';
import { describeDuration, paperLabel } from '#models/exams/exam';
import { found, invalid } from '#models/base/refusal';
import type { Subject } from '../../data/documents/documents';
import { findForm } from '../../data/exams/exam-forms';
import { findExam } from '../../data/exams/exams';
import { ownPapersOf } from '../../data/exams/papers';
import { findUser } from '../../data/people/users';
import type { Context } from '../engine/context';
import { documentPdf, factsAbout, issueDocument, type Drafter } from '../documents/issue';
import type { Download } from '../engine/handlers';
import { describeInstant, wallClockIn } from '../engine/time';
import { asMember } from '../../data/query/scopes';
import { coursesSatIn } from '../../data/fees/holds';
import { checkNoHold } from '../fees/holds/holds';

const NOT_KNOWN = 'To be announced';

export const draftHallTicket: Drafter = async ({ db, today, institution }, { studentId, examId }) => {
  const exam = examId && (await findExam(db, examId));
  if (!exam || exam.status === 'draft') return undefined;
  const form = await findForm(db, today, exam.id, studentId);
  const student = await findUser(db, 'id', studentId);
  if (!student?.active || form?.status !== 'accepted' || form.paperIds.length === 0) return undefined;

  const own = await ownPapersOf(asMember({ db, today }, student), exam.id);
  const papers = own.filter(({ id }) => form.paperIds.includes(id));
  const lines = papers.map((paper) => [
    paperLabel(paper),
    paper.date ? wallClockIn(institution.timeZone, paper.date) : '',
    paper.durationMinutes,
    paper.room,
  ]);
  const rows = papers.map((paper) => [
    paperLabel(paper) + (paper.retake ? ', retake' : ''),
    paper.date ? describeInstant(institution.timeZone, paper.date) : NOT_KNOWN,
    describeDuration(paper.durationMinutes),
    paper.room || NOT_KNOWN,
  ]);
  const facts = [
    { label: 'Candidate', value: student.name },
    ...(student.studentNo ? [{ label: 'Student number', value: student.studentNo }] : []),
    { label: 'Exam', value: `${exam.name}, ${exam.termName}` },
  ];
  const columns = ['Paper', 'Starts', 'Length', 'Room'].map((heading) => ({ heading }));
  return { facts: factsAbout(student, lines), statement: { facts, tables: [{ columns, rows }], totals: [] } };
};

export async function hallTicket(context: Context, input: { id: string; studentId?: string }): Promise<IssuedDocument> {
  const { user, reach } = context;
  if (reach === 'campus' && !input.studentId) throw invalid({ studentId: 'Choose a student.' });
  const subject: Subject = { kind: 'hall-ticket', studentId: input.studentId ?? user.id, examId: input.id };
  const allowed = reach === 'campus' || subject.studentId === user.id;
  const draft = found(allowed ? await draftHallTicket(context, subject) : null, 'hall ticket');
  const { paperIds = [] } = (await findForm(context.db, context.today, input.id, subject.studentId)) ?? {};
  await checkNoHold(context, subject.studentId, {
    on: 'hall-ticket',
    courseIds: await coursesSatIn(context.db, paperIds),
  });
  return issueDocument(context, subject, draft);
}

export async function hallTicketPdf(context: Context, input: { id: string; studentId?: string }): Promise<Download> {
  return documentPdf(context, await hallTicket(context, input), 'Hall ticket.pdf', {
    closing: [
      { kind: 'note', text: 'Bring this ticket, printed or on your phone, and proof of who you are to every paper.' },
      { kind: 'signatures', labels: ['Candidate', 'Invigilator'] },
    ],
  });
}
