import { recordOf, type AcademicRecord } from '#models/results/academic-record';
import type { Statement } from '#models/documents/document';
import { describeGpa, GRADE_TABLE, GRADES } from '#models/results/grades';
import { conflict, found, invalid } from '#models/base/refusal';
import type { resultsApi } from '#models/results/results.api';
import type { User } from '#models/people/user';
import type { Subject } from '../../data/documents/documents';
import { publishedResults } from '../../data/results/results';
import { findUser } from '../../data/people/users';
import type { Context } from '../engine/context';
import { documentPdf, issueDocument, type Drafter } from '../documents/issue';
import type { Handler } from '../engine/handlers';

type Term = AcademicRecord['terms'][number];

const COLUMNS = [
  { heading: 'Course' },
  { heading: 'Exam' },
  ...['Credits', 'Mark', 'Grade', 'Points'].map((heading) => ({ heading, figures: true })),
];

const GRADING =
  `${GRADES.map((grade) => `${grade}: from ${GRADE_TABLE[grade].from}%, ${GRADE_TABLE[grade].point} points`).join('; ')}. ` +
  'AB is absent and WH is withheld. A GPA is the mean of the points, weighted by credits. ' +
  'Each course counts once in the cumulative GPA, by the latest attempt that was sat.';

function tableOf({ name, attempts, gpa, creditsEarned }: Term): Statement['tables'][number] {
  const rows = attempts.map(({ courseCode, courseTitle, examName, retake, counts, ...result }) => [
    `${courseCode} ${courseTitle}`,
    [examName, retake && !/retake/i.test(examName) && 'retake', !counts && 'not counted'].filter(Boolean).join(', '),
    String(result.credits),
    result.code ?? `${result.percent}%`,
    result.grade ?? '–',
    String(result.gradePoint ?? '–'),
  ]);
  const totals = [
    { label: 'Credits earned', value: String(creditsEarned) },
    { label: 'Term GPA', value: describeGpa(gpa) },
  ];
  return { heading: name, columns: COLUMNS, rows, totals };
}

/** It holds for a student who has left, too: a graduate's account is deactivated, and their transcript stands. */
export const draftTranscript: Drafter = async ({ db }, { studentId }) => {
  const student = await findUser(db, 'id', studentId);
  const { terms, cumulativeGpa, creditsEarned, creditsAttempted } = recordOf(await publishedResults(db, studentId));
  if (!student || terms.length === 0) return undefined;
  return {
    facts: [
      { label: 'Student', value: student.name },
      ...(student.studentNo ? [{ label: 'Student number', value: student.studentNo }] : []),
    ],
    tables: terms.map(tableOf),
    totals: [
      { label: 'Credits earned', value: `${creditsEarned} of ${creditsAttempted}` },
      { label: 'Cumulative GPA', value: describeGpa(cumulativeGpa) },
    ],
  };
};

async function whoseRecord({ db, user }: Context, studentId: string | undefined): Promise<User> {
  if (user.role === 'student') return found((studentId ?? user.id) === user.id ? user : null, 'record');
  if (!studentId) throw invalid({ studentId: 'Choose a student.' });
  const person = await findUser(db, 'id', studentId);
  // A graduate who has joined the staff keeps their record.
  const hasRecord = person && (person.role === 'student' || (await publishedResults(db, person.id)).length > 0);
  return found(hasRecord ? person : null, 'record');
}

export const transcript: Handler<typeof resultsApi.transcript> = async (context, { studentId }) => {
  const { id, name, studentNo } = await whoseRecord(context, studentId);
  return { ...recordOf(await publishedResults(context.db, id)), studentId: id, studentName: name, studentNo };
};

export const transcriptPdf: Handler<typeof resultsApi.transcriptPdf> = async (context, { studentId }) => {
  const student = await whoseRecord(context, studentId);
  const subject: Subject = { kind: 'transcript', studentId: student.id, examId: null };
  const statement = await draftTranscript(context, subject);
  if (!statement) throw conflict('no_results', 'A transcript needs at least one published result.');
  return documentPdf(context, await issueDocument(context, subject, statement), `Transcript, ${student.name}.pdf`, [
    { kind: 'note', heading: 'Grading', text: GRADING },
  ]);
};
