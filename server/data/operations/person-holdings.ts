import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Db } from '../../storage/database';
import { can, type Standing } from '#models/access/who';
import type { Duty } from '#models/access/duties';
import { auditReadBy } from './audit';
import { CAUSE_KEEPERS, HOLD_CAUSES } from '#models/fees/holds/holds';

export interface Holding {
  /** Its name in the export. */
  section: string;
  /** Exported only by someone who holds this duty. Without one, by whoever keeps the person's account. */
  duty?: Duty;
  /** Only these columns, where the rest could tell of other people. */
  only?: string[];
  except?: string[];
  /** A further condition on the person's rows. */
  where?: (personId: string, reader: Standing) => Expression<unknown>;
  /** Columns that are left empty in the rows where the person may not see them yet. */
  veil?: { columns: string[]; when: Expression<unknown> };
  /** Tables whose rows are the person's through one of these rows, by the column that refers to it. */
  children?: Record<`${string}.${string}`, Holding>;
}

/** The marks are keyed by session, so the person's tallies say where to look. */
const inOwnSessions = (personId: string): RawBuilder<unknown> => sql`"sessionId" in (select id from sessions
  where "courseId" in (select "courseId" from "attendanceTallies" where "studentId" = ${personId}))`;

const GRADES_HELD = sql`(select "gradesHeld" from assignments where assignments.id = "assignmentId")`;

const ABOUT_ANOTHER = 'Their part in a record about someone else; it is listed under actionsTaken.';
const CREDENTIAL = 'A credential.';

/**
 * Every column that holds a person's id, with what the export takes from its table or why it takes nothing. A test
 * compares this with the database, so a new table fails until it is listed.
 */
export const PERSON_HOLDINGS: Record<`${string}.${string}`, Holding | string> = {
  'users.id': { section: 'account' },
  'preferences.userId': { section: 'preferences' },
  'signIns.userId': { section: 'signIns', except: ['generation'] },
  'devices.userId': { section: 'pushDevices' },
  'twoSteps.userId': { section: 'twoStepCodes', only: ['since'] },
  'passkeys.userId': { section: 'devicesThatCanSignIn', only: ['name', 'createdAt', 'usedAt'] },
  'signOnLinks.userId': { section: 'singleSignOn', except: ['ticketUntil'] },
  'calendarFeeds.userId': { section: 'calendarFeed' },
  'oneRosterUsers.userId': { section: 'oneRosterIds' },
  'departmentHeads.userId': { section: 'departmentsHeaded' },
  'courseFaculty.userId': { section: 'coursesTaught' },
  'studentRecords.studentId': { section: 'studentRecord', duty: 'records' },
  'studentStatuses.studentId': { section: 'statuses', duty: 'records' },
  'pastPlacements.studentId': { section: 'earlierCohorts', duty: 'records' },
  'studyExceptions.studentId': { section: 'waiversAndSubstitutions', duty: 'records' },
  'degrees.studentId': { section: 'degrees', duty: 'records' },
  'waitingPlaces.studentId': { section: 'waitingLists', duty: 'records' },
  'certificateRequests.studentId': { section: 'certificateRequests', duty: 'records' },
  'guardianLinks.studentId': { section: 'guardianLinks', duty: 'records' },
  'enrolments.studentId': { section: 'enrolments', duty: 'records' },
  'groupMembers.studentId': { section: 'groups', duty: 'records' },
  'courseGroups.teacherId': { section: 'groupsTaught' },
  'patterns.teacherId': { section: 'weeklyClassesTaught' },
  'sessions.teacherId': { section: 'classesTaught', except: ['note'] },
  'attendance.studentId': { section: 'attendance', duty: 'records', where: inOwnSessions },
  'pastAttendance.studentId': { section: 'replacedAttendance', duty: 'records', where: inOwnSessions },
  'attendanceTallies.studentId': { section: 'attendanceTotals', duty: 'records' },
  'absences.studentId': { section: 'excusedAbsences', duty: 'records' },
  'absences.decidedBy': ABOUT_ANOTHER,
  'extensions.studentId': { section: 'extensions', duty: 'records' },
  'excusedWork.studentId': { section: 'excusedWork', duty: 'records' },
  'submissions.studentId': {
    section: 'submissions',
    duty: 'records',
    where: () => sql`not (direct and ${GRADES_HELD})`,
    veil: { columns: ['marks', 'quizMarks', 'gradedAt', 'feedback', 'feedbackFileId', 'rubric'], when: GRADES_HELD },
    children: { 'submissionFiles.submissionId': { section: 'submittedFiles' } },
  },
  'quizAllowances.studentId': { section: 'quizAllowances', duty: 'records' },
  'quizAttempts.studentId': {
    section: 'quizAttempts',
    duty: 'records',
    // The shuffle would tell which choice was written first.
    except: ['slots'],
    veil: { columns: ['marks', 'handMarks'], when: GRADES_HELD },
    children: { 'quizAnswers.attemptId': { section: 'quizAnswers' } },
  },
  'threads.authorId': { section: 'questionsAsked', duty: 'records', only: ['courseId', 'title', 'createdAt'] },
  'threads.studentId': { section: 'privateThreads', duty: 'records', only: ['courseId', 'title', 'createdAt'] },
  'posts.authorId': { section: 'posts', duty: 'records', only: ['createdAt', 'body'] },
  'storageAllowances.userId': { section: 'storageAllowance' },
  'files.uploadedBy': { section: 'uploads', except: ['name'] },
  'examForms.studentId': {
    section: 'examForms',
    duty: 'exams',
    children: { 'formPapers.formId': { section: 'examFormPapers' } },
  },
  'marks.studentId': {
    section: 'marks',
    duty: 'exams',
    where: () => sql`"paperId" in (select "paperId" from "publishedPapers")`,
  },
  'seats.studentId': { section: 'examSeats', duty: 'exams' },
  'examArrangements.studentId': { section: 'examArrangements', duty: 'exams' },
  'invigilators.userId': { section: 'invigilation', duty: 'exams' },
  'seatingExemptions.userId': { section: 'invigilationExemptions', duty: 'exams' },
  'covers.substituteId': { section: 'classesCovered', only: ['sessionId'] },
  'sessions.substituteId': 'A copy of what classesCovered holds.',
  'courseResults.studentId': { section: 'courseResults', duty: 'exams' },
  'signOffs.signedBy': { section: 'gradebooksSignedOff', except: ['digest'] },
  'reEvaluations.studentId': { section: 'reEvaluations', duty: 'exams' },
  'documents.studentId': { section: 'issuedDocuments', duty: 'exams' },
  'invoices.studentId': {
    section: 'invoices',
    duty: 'fees',
    where: () => sql`"issuedOn" is not null`,
  },
  'payments.studentId': {
    section: 'payments',
    duty: 'fees',
    children: {
      'refunds.paymentId': { section: 'refunds' },
      'settlements.paymentId': { section: 'settlements' },
      'bankLines.paymentId': { section: 'bankStatementLines', only: ['date', 'amount', 'payer', 'text'] },
    },
  },
  'accountEntries.studentId': { section: 'accountEntries', duty: 'fees' },
  'cardIntents.studentId': { section: 'cardAttempts', duty: 'fees', only: ['amount', 'status', 'usedAt'] },
  'standingItems.studentId': { section: 'standingChargesAndConcessions', duty: 'fees' },
  'standingUses.studentId': { section: 'standingItemsBilled', duty: 'fees' },
  'holdExceptions.studentId': {
    section: 'holdExceptions',
    where: (_, reader) =>
      sql`cause in (${sql.join(['', ...HOLD_CAUSES.filter((cause) => can(reader, CAUSE_KEEPERS[cause]))])})`,
  },
  'leaveRequests.userId': { section: 'leave', duty: 'hr' },
  'payslips.userId': { section: 'payslips', duty: 'hr', where: () => sql`"releasedAt" is not null` },
  'applicants.userId': { section: 'applications', duty: 'hr', except: ['notes'] },
  'developmentEntries.userId': { section: 'professionalDevelopment', duty: 'hr' },
  'announcements.authorId': { section: 'announcementsWritten' },
  // The text of a notice to staff can name a student.
  'inbox.userId': { section: 'notifications' },
  'auditLog.personId': {
    section: 'changesToTheirRecords',
    only: ['at', 'action', 'summary'],
    where: (_, reader) => auditReadBy(reader),
  },
  'auditLog.actorId': { section: 'actionsTaken', only: ['at', 'action'], where: (_, reader) => auditReadBy(reader) },
  'attendance.markedBy': ABOUT_ANOTHER,
  'pastAttendance.markedBy': ABOUT_ANOTHER,
  'examForms.decidedBy': ABOUT_ANOTHER,
  'leaveRequests.decidedBy': ABOUT_ANOTHER,
  'payments.recordedBy': ABOUT_ANOTHER,
  'refunds.recordedBy': ABOUT_ANOTHER,
  'accountEntries.recordedBy': ABOUT_ANOTHER,
  'holdExceptions.grantedBy': ABOUT_ANOTHER,
  'passwordLinks.userId': CREDENTIAL,
  'recoveryCodes.userId': CREDENTIAL,
  'receipts.userId': 'Copies of answers, kept so that a repeated request is not carried out twice.',
};

/** Never exported from any table: credentials, search text, and which other person acted. */
const PRIVATE_COLUMN = /[hH]ash|[tT]oken|[sS]ecret|[kK]ey$|^search$|By$/;

export type HeldRow = Record<string, unknown>;

export async function readHoldings(db: Db, personId: string, reader: Standing): Promise<Record<string, HeldRow[]>> {
  const sections: Record<string, HeldRow[]> = {};

  async function read(place: string, holding: Holding, owners: RawBuilder<unknown>): Promise<void> {
    const [table = '', column = ''] = place.split('.');
    if (holding.duty && !can(reader, [holding.duty])) return;
    const { section, only, except = [], where, veil, children = {} } = holding;
    const own = sql`from ${sql.table(table)} where ${sql.id(column)} in (${owners}) and ${where?.(personId, reader) ?? sql`true`}`;
    const columns = only ? sql.join(only.map((name) => sql.id(name))) : sql`*`;
    const isVeiled = sql`case when ${veil?.when ?? sql`false`} then 1 else 0 end as veiled`;
    const { rows } = await sql<HeldRow>`select ${columns}, ${isVeiled} ${own} order by 1`.execute(db);
    for (const row of rows) if (row['veiled']) for (const name of veil?.columns ?? []) row[name] = null;
    const hidden = [...except, 'veiled', 'userId', 'studentId', 'authorId'];
    const shown = Object.keys(rows[0] ?? {}).filter((name) => !PRIVATE_COLUMN.test(name) && !hidden.includes(name));
    sections[section] = rows.map((row) => Object.fromEntries(shown.map((name) => [name, row[name]])));
    for (const [childPlace, child] of Object.entries<Holding>(children))
      await read(childPlace, child, sql`select id ${own}`);
  }

  for (const [place, holding] of Object.entries(PERSON_HOLDINGS)) {
    if (typeof holding !== 'string') await read(place, holding, sql`${personId}`);
  }
  return sections;
}

export function filesToExport(db: Db, ids: string[]): Promise<{ id: string; name: string; storageKey: string }[]> {
  return db.selectFrom('files').select(['id', 'name', 'storageKey']).where('id', 'in', ids).orderBy('id').execute();
}
