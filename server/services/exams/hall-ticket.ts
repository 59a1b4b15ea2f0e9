import type { IssuedDocument } from '#models/documents/document';
import { describeDuration, paperLabel, type Paper } from '#models/exams/exam';
import { found, invalid } from '#models/base/refusal';
import type { Subject } from '../../data/documents/documents';
import { findForm } from '../../data/exams/exam-forms';
import { findExam } from '../../data/exams/exams';
import { ownPapersOf } from '../../data/exams/papers';
import { findUser } from '../../data/people/users';
import type { Context, SystemContext } from '../engine/context';
import { documentPdf, factsAbout, issueDocument, layOutDocument, type Drafter, type Finish } from '../documents/issue';
import type { Download } from '../engine/handlers';
import { describeInstant, secondsBetween, wallClockIn } from '../engine/time';
import { asMember } from '../../data/query/scopes';
import { coursesSatIn } from '../../data/fees/holds';
import { checkNoHold, holdsOf } from '../fees/holds/holds';
import { seatsOfStudent } from '../../data/exams/seating/seats';
import type { PdfDocument } from '../../providers/pdf/document';
import { passOf } from './seating/passes';

const NOT_KNOWN = 'To be announced';
const FINISH: Finish = {
  closing: [
    { kind: 'note', text: 'Bring this ticket, printed or on your phone, and proof of who you are to every paper.' },
    { kind: 'signatures', labels: ['Candidate', 'Invigilator'] },
  ],
};

export const draftHallTicket: Drafter = async (context, { studentId, examId }) => {
  const { db, today, institution } = context;
  const exam = examId && (await findExam(db, examId));
  if (!exam || exam.status === 'draft') return undefined;
  const form = await findForm(db, today, exam.id, studentId);
  const student = await findUser(db, 'id', studentId);
  if (!student?.active || form?.status !== 'accepted' || form.paperIds.length === 0) return undefined;

  const own = await ownPapersOf(asMember({ db, today }, student), exam.id);
  const papers = own.filter(({ id }) => form.paperIds.includes(id));
  const seats = new Map((await seatsOfStudent(db, { studentId })).map((seat) => [seat.paperId, seat]));
  const isSeated = papers.some(({ id }) => seats.has(id));
  const minutesAt = ({ id, durationMinutes }: Paper): number => {
    const seat = seats.get(id);
    return seat ? secondsBetween(seat.start, seat.end) / 60 : durationMinutes;
  };
  const lines = papers.map((paper) => [
    paperLabel(paper),
    paper.date ? wallClockIn(institution.timeZone, paper.date) : '',
    minutesAt(paper),
    paper.room,
    ...(isSeated ? [seats.get(paper.id)?.seat ?? null] : []),
  ]);
  const rows = papers.map((paper) => [
    paperLabel(paper) + (paper.retake ? ', retake' : ''),
    paper.date ? describeInstant(institution.timeZone, paper.date) : NOT_KNOWN,
    describeDuration(minutesAt(paper)),
    paper.room || NOT_KNOWN,
    ...(isSeated ? [String(seats.get(paper.id)?.seat ?? '')] : []),
  ]);
  const facts = [
    { label: 'Candidate', value: student.name },
    ...(student.studentNo ? [{ label: 'Student number', value: student.studentNo }] : []),
    { label: 'Exam', value: `${exam.name}, ${exam.termName}` },
  ];
  const columns = ['Paper', 'Starts', 'Length', 'Room', ...(isSeated ? ['Seat'] : [])].map((heading) => ({ heading }));
  return {
    facts: factsAbout(student, lines),
    statement: { facts, tables: [{ columns, rows }], totals: [] },
    linkStart: passOf(context, exam.id, studentId),
  };
};

async function holdScope(
  { db, today }: SystemContext,
  examId: string,
  studentId: string,
): Promise<{ on: 'hall-ticket'; courseIds: string[] }> {
  const { paperIds = [] } = (await findForm(db, today, examId, studentId)) ?? {};
  return { on: 'hall-ticket', courseIds: await coursesSatIn(db, paperIds) };
}

export async function hallTicket(context: Context, input: { id: string; studentId?: string }): Promise<IssuedDocument> {
  const { user, reach } = context;
  if (reach === 'campus' && !input.studentId) throw invalid({ studentId: 'Choose a student.' });
  const subject: Subject = { kind: 'hall-ticket', studentId: input.studentId ?? user.id, examId: input.id };
  const allowed = reach === 'campus' || subject.studentId === user.id;
  const draft = found(allowed ? await draftHallTicket(context, subject) : null, 'hall ticket');
  await checkNoHold(context, subject.studentId, await holdScope(context, input.id, subject.studentId));
  return issueDocument(context, subject, draft);
}

export async function hallTicketPdf(context: Context, input: { id: string; studentId?: string }): Promise<Download> {
  return documentPdf(context, await hallTicket(context, input), 'Hall ticket.pdf', FINISH);
}

/** For a batch. Undefined for a student who has no ticket, or whose ticket is on hold. */
export async function hallTicketPage(
  context: SystemContext,
  examId: string,
  studentId: string,
): Promise<PdfDocument | undefined> {
  const subject: Subject = { kind: 'hall-ticket', studentId, examId };
  const draft = await draftHallTicket(context, subject);
  if ((await holdsOf(context, studentId, await holdScope(context, examId, studentId))).length > 0) return undefined;
  return draft && layOutDocument(context, await issueDocument(context, subject, draft), FINISH);
}
