import { conflict, found, invalid } from '#models/base/refusal';
import type { Statement } from '#models/documents/document';
import type { User } from '#models/people/user';
import { recordOf, type AcademicRecord, type ListedAttempt } from '#models/results/academic-record';
import { describeGpa } from '#models/results/grades';
import type { resultsApi } from '#models/results/results.api';
import { OUTCOME_CODES } from '#models/results/rule/outcome';
import { highestPointOf, type Scale } from '#models/results/scale';
import type { Subject } from '../../data/documents/documents';
import { findUser } from '../../data/people/users';
import { attemptsOfStudent, scalesOfSheets } from '../../data/results/attempts';
import { listScales } from '../../data/results/scales';
import type { Db } from '../../storage/database';
import { documentPdf, factsAbout, issueDocument, type Drafter } from '../documents/issue';
import type { Context } from '../engine/context';
import type { Handler } from '../engine/handlers';
import { describeDate } from '../engine/time';
import { checkNoHold } from '../fees/holds/holds';

type Term = AcademicRecord['terms'][number];

const COLUMNS = [
  { heading: 'Course' },
  { heading: 'Note' },
  ...['Credits', 'Mark', 'Grade', 'Points'].map((heading) => ({ heading, figures: true })),
];

const HOW_IT_COUNTS =
  'AB: absent. I: incomplete. W: withdrawn. WH: withheld. TR: transfer credit. A GPA is the mean of the points, ' +
  'weighted by credits. A subject counts once, by the latest attempt that was sat, or a better pass on revision; ' +
  'rows marked “not counted” are in no GPA.';

const courseOf = ({ subjectCode, courseTitle }: ListedAttempt): string => `${subjectCode} ${courseTitle}`;

function noteOn({ resit, retake, counts, carriedOver, examName, reason, source }: ListedAttempt): string {
  const kind = resit ? 'resit' : retake && 'repeat';
  // 1.0.0 gave a course a row for each of its exams, and only the exam's name tells those apart.
  const exam = carriedOver && !counts && !resit && examName;
  const remark = { 'below-minimum': 'below a minimum', 'made-f': 'not completed' }[reason as string];
  return [source, exam, kind, remark, !counts && 'not counted'].filter(Boolean).join(', ');
}

function tableOf({ name, start, end, attempts, gpa, creditsEarned }: Term): Statement['tables'][number] {
  const rows = attempts.map((attempt) => [
    courseOf(attempt),
    noteOn(attempt),
    String(attempt.credits),
    attempt.outcome === 'graded'
      ? `${attempt.percent}%`
      : OUTCOME_CODES[attempt.reason === 'made-f' ? 'incomplete' : attempt.outcome],
    attempt.grade ?? '–',
    String(attempt.gradePoint ?? '–'),
  ]);
  const earned = { label: 'Credits earned', value: String(creditsEarned) };
  if (!start || !end) return { heading: name, columns: COLUMNS, rows, totals: [earned] };
  const heading = `${name}, ${describeDate(start)} to ${describeDate(end)}`;
  return { heading, columns: COLUMNS, rows, totals: [earned, { label: 'Term GPA', value: describeGpa(gpa) }] };
}

/** It holds for a student who has left, too: a graduate's account is deactivated, and their transcript stands. */
export const draftTranscript: Drafter = async ({ db }, { studentId }) => {
  const student = await findUser(db, 'id', studentId);
  const { terms, cumulativeGpa, creditsEarned, creditsAttempted } = recordOf(await attemptsOfStudent(db, studentId));
  if (!student || terms.length === 0) return undefined;
  const lines = terms
    .flatMap(({ attempts }) => attempts)
    .map((each) => [
      courseOf(each),
      each.credits,
      each.outcome === 'graded' ? each.percent : each.outcome,
      each.grade,
      each.gradePoint,
      each.counts,
    ]);
  const statement = {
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
  return { facts: factsAbout(student, lines), statement };
};

function describeScale(scale: Scale): string {
  return `${scale.map(({ grade, from, point }) => `${grade} from ${from}% (${point})`).join(', ')}.`;
}

/** Each scale that the record uses. Where there are several, each names its terms. */
async function gradingNote(db: Db, studentId: string): Promise<string> {
  const attempts = await attemptsOfStudent(db, studentId);
  const scales = await scalesOfSheets(
    db,
    attempts.map(({ sheetId }) => sheetId),
  );
  const terms = new Map<string, Set<string | null>>();
  for (const { sheetId, termName } of attempts) {
    const scale = scales.get(sheetId);
    if (scale)
      terms.set(describeScale(scale), (terms.get(describeScale(scale)) ?? new Set<string | null>()).add(termName));
  }
  const lines = Array.from(
    terms,
    ([text, names]) => `Grades and points${terms.size > 1 ? ` in ${[...names].join(', ')}` : ''}: ${text}`,
  );
  return [...lines, HOW_IT_COUNTS].join(' ');
}

async function whoseRecord({ db, user }: Context, studentId: string | undefined): Promise<User> {
  if (user.role === 'student') return found((studentId ?? user.id) === user.id ? user : null, 'record');
  if (!studentId) throw invalid({ studentId: 'Choose a student.' });
  const person = await findUser(db, 'id', studentId);
  // A graduate who has joined the staff keeps their record.
  const hasRecord = person && (person.role === 'student' || (await attemptsOfStudent(db, person.id)).length > 0);
  return found(hasRecord ? person : null, 'record');
}

export const transcript: Handler<typeof resultsApi.transcript> = async (context, { studentId }) => {
  const { id, name, studentNo } = await whoseRecord(context, studentId);
  const highestPoint = highestPointOf((await listScales(context.db))[0]?.bands ?? []);
  return {
    ...recordOf(await attemptsOfStudent(context.db, id)),
    studentId: id,
    studentName: name,
    studentNo,
    highestPoint,
  };
};

export const transcriptPdf: Handler<typeof resultsApi.transcriptPdf> = async (context, { studentId }) => {
  const student = await whoseRecord(context, studentId);
  const subject: Subject = { kind: 'transcript', studentId: student.id, examId: null };
  const draft = await draftTranscript(context, subject);
  if (!draft) throw conflict('no_results', 'A transcript needs at least one published result.');
  await checkNoHold(context, student.id, { on: 'transcript' });
  return documentPdf(context, await issueDocument(context, subject, draft), `Transcript, ${student.name}.pdf`, {
    note: await gradingNote(context.db, student.id),
    signed: true,
    compact: true,
  });
};
