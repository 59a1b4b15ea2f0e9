import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../storage/database';

export interface Holding {
  /** Its name in the export. */
  section: string;
  /** Only these columns, where the rest could tell of other people. */
  only?: string[];
  except?: string[];
  /** A further condition on the person's rows. */
  where?: (personId: string) => RawBuilder<unknown>;
  /** Tables whose rows are the person's through one of these rows, by the column that refers to it. */
  children?: Record<`${string}.${string}`, Holding>;
}

/** The marks are keyed by session, so the person's tallies say where to look. */
const inOwnSessions = (personId: string): RawBuilder<unknown> => sql`"sessionId" in (select id from sessions
  where "courseId" in (select "courseId" from "attendanceTallies" where "studentId" = ${personId}))`;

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
  'signOnLinks.userId': { section: 'singleSignOn', except: ['ticketUntil'] },
  'calendarFeeds.userId': { section: 'calendarFeed' },
  'oneRosterUsers.userId': { section: 'oneRosterIds' },
  'courseFaculty.userId': { section: 'coursesTaught' },
  'enrolments.studentId': { section: 'enrolments' },
  'attendance.studentId': { section: 'attendance', where: inOwnSessions },
  'pastAttendance.studentId': { section: 'replacedAttendance', where: inOwnSessions },
  'attendanceTallies.studentId': { section: 'attendanceTotals' },
  'extensions.studentId': { section: 'extensions' },
  'submissions.studentId': { section: 'submissions' },
  'files.uploadedBy': { section: 'uploads', except: ['name'] },
  'examForms.studentId': { section: 'examForms', children: { 'formPapers.formId': { section: 'examFormPapers' } } },
  'marks.studentId': { section: 'marks', where: () => sql`"paperId" in (select "paperId" from "publishedPapers")` },
  'reEvaluations.studentId': { section: 'reEvaluations' },
  'documents.studentId': { section: 'issuedDocuments' },
  'invoices.studentId': {
    section: 'invoices',
    where: () => sql`"issuedOn" is not null`,
    children: {
      'payments.invoiceId': { section: 'payments', children: { 'refunds.paymentId': { section: 'refunds' } } },
    },
  },
  'leaveRequests.userId': { section: 'leave' },
  'payslips.userId': { section: 'payslips', where: () => sql`"releasedAt" is not null` },
  'applicants.userId': { section: 'applications', except: ['notes'] },
  'developmentEntries.userId': { section: 'professionalDevelopment' },
  'announcements.authorId': { section: 'announcementsWritten' },
  // The text of a notice to staff can name a student.
  'inbox.userId': { section: 'notifications' },
  'auditLog.personId': { section: 'changesToTheirRecords', only: ['at', 'action', 'summary'] },
  'auditLog.actorId': { section: 'actionsTaken', only: ['at', 'action'] },
  'attendance.markedBy': ABOUT_ANOTHER,
  'pastAttendance.markedBy': ABOUT_ANOTHER,
  'examForms.decidedBy': ABOUT_ANOTHER,
  'leaveRequests.decidedBy': ABOUT_ANOTHER,
  'payments.recordedBy': ABOUT_ANOTHER,
  'refunds.recordedBy': ABOUT_ANOTHER,
  'passwordLinks.userId': CREDENTIAL,
  'recoveryCodes.userId': CREDENTIAL,
  'receipts.userId': 'Copies of answers, kept so that a repeated request is not carried out twice.',
};

/** Never exported from any table: credentials, search text, and which other person acted. */
const PRIVATE_COLUMN = /[hH]ash|[tT]oken|[sS]ecret|[kK]ey$|^search$|By$/;

export type HeldRow = Record<string, unknown>;

export async function readHoldings(db: Db, personId: string): Promise<Record<string, HeldRow[]>> {
  const sections: Record<string, HeldRow[]> = {};

  async function read(place: string, holding: Holding, owners: RawBuilder<unknown>): Promise<void> {
    const [table = '', column = ''] = place.split('.');
    const { section, only, except = [], where, children = {} } = holding;
    const own = sql`from ${sql.table(table)} where ${sql.id(column)} in (${owners}) and ${where?.(personId) ?? sql`true`}`;
    const columns = only ? sql.join(only.map((name) => sql.id(name))) : sql`*`;
    const { rows } = await sql<HeldRow>`select ${columns} ${own} order by 1`.execute(db);
    const hidden = [...except, 'userId', 'studentId', 'authorId'];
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
