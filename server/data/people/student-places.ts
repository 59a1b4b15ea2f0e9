import { sql, type RawBuilder } from 'kysely';

/** When both entries have a row for the same thing. In the conditions, the rows are named `kept` and `other`. */
export interface Twins {
  /** The other columns of the unique key. */
  key: string[];
  /** What the preview calls such rows. Without it they are not worth a word. */
  noun?: string;
  /** The other entry's row is the one that stands. By default the kept entry's does. */
  prefer?: RawBuilder<unknown>;
  /** Nobody could tell which is right, so the merge is refused. */
  irreconcilable?: RawBuilder<unknown>;
  /** What the audit log keeps of the row that gives way. */
  logged?: string[];
}

export interface StudentPlace {
  /** A merge moves the rows to the kept entry, unless it drops them or leaves them. */
  merge?: 'drop' | 'leave' | Twins;
  /** Erasing keeps the rows, unless it deletes them or gives these columns these values. */
  erase?: 'delete' | Record<string, string | null>;
}

const KEPT: StudentPlace = {};
const CREDENTIAL: StudentPlace = { merge: 'drop', erase: 'delete' };
const oneFor = (...key: string[]): Twins => ({ key });
const attended = (row: string): RawBuilder<unknown> =>
  sql`case ${sql.ref(`${row}.status`)} when 'present' then 3 when 'late' then 2 when 'absent' then 1 else 0 end`;
export const ERASED = 'Erased';

/**
 * What merging and erasing do with every column of `PERSON_HOLDINGS` that can hold a student. A test compares this with
 * that list and with the database's unique keys, so a new table fails until it is here or in `STAFF_PLACES`.
 * Attendance comes before the enrolments by which it is found.
 */
export const STUDENT_PLACES: Record<`${string}.${string}`, StudentPlace> = {
  'users.id': { merge: 'leave' },
  'auditLog.personId': { merge: 'leave' },
  'auditLog.actorId': { merge: 'leave' },
  'signIns.userId': CREDENTIAL,
  'devices.userId': CREDENTIAL,
  'twoSteps.userId': CREDENTIAL,
  'recoveryCodes.userId': CREDENTIAL,
  'passkeys.userId': CREDENTIAL,
  'passwordLinks.userId': CREDENTIAL,
  'calendarFeeds.userId': CREDENTIAL,
  'guardianLinks.studentId': CREDENTIAL,
  'receipts.userId': CREDENTIAL,
  'signOnLinks.userId': { merge: oneFor('issuer'), erase: 'delete' },
  'oneRosterUsers.userId': KEPT,
  'preferences.userId': { merge: oneFor(), erase: 'delete' },
  'storageAllowances.userId': { merge: oneFor(), erase: 'delete' },
  'inbox.userId': { merge: oneFor('noticeId'), erase: 'delete' },
  'files.uploadedBy': KEPT,

  'studentRecords.studentId': {
    merge: oneFor(),
    erase: {
      photoFileId: null,
      phone: null,
      birthDate: null,
      address: null,
      guardianName: null,
      guardianPhone: null,
      guardianEmail: null,
      fields: null,
      search: null,
    },
  },
  // An entry is often marked as having left only to get it out of the way, which must not befall the student.
  'studentStatuses.studentId': { merge: 'drop', erase: { reason: null } },
  'pastPlacements.studentId': { merge: oneFor('courseId') },
  'studyExceptions.studentId': { erase: { reason: ERASED } },
  'degrees.studentId': KEPT,
  'waitingPlaces.studentId': { merge: { key: ['courseId'], prefer: sql`other.id < kept.id` }, erase: 'delete' },
  'certificateRequests.studentId': { erase: { purpose: null, answer: null } },
  'documents.studentId': KEPT,

  'attendance.studentId': {
    merge: {
      key: ['sessionId'],
      noun: 'attendance mark',
      prefer: sql`${attended('other')} > ${attended('kept')}`,
      logged: ['status'],
    },
  },
  'pastAttendance.studentId': KEPT,
  'attendance.markedBy': KEPT,
  'pastAttendance.markedBy': KEPT,
  'attendanceTallies.studentId': { merge: oneFor('courseId') },
  'absences.studentId': { erase: { reason: ERASED, note: '', fileId: null } },
  'enrolments.studentId': { merge: { key: ['courseId'], noun: 'course', logged: ['from', 'to'] } },
  'groupMembers.studentId': { merge: { key: ['groupId', 'since'], prefer: sql`other.until is null` } },

  'extensions.studentId': { merge: { key: ['assignmentId'], prefer: sql`other."dueAt" > kept."dueAt"` } },
  'excusedWork.studentId': { merge: oneFor('assignmentId'), erase: { reason: null } },
  'submissions.studentId': {
    merge: oneFor('assignmentId', 'version'),
    erase: { text: null, feedback: null, feedbackFileId: null },
  },
  'quizAllowances.studentId': { merge: oneFor('assignmentId') },
  // Its marks are in the submission.
  'quizAttempts.studentId': { merge: oneFor('assignmentId', 'number'), erase: 'delete' },
  'threads.authorId': { erase: { title: ERASED, search: '' } },
  'threads.studentId': { erase: 'delete' },
  'posts.authorId': { erase: { body: ERASED } },

  'examForms.studentId': {
    merge: {
      key: ['examId'],
      noun: 'exam form',
      prefer: sql`other.status = 'accepted' and kept.status <> 'accepted'`,
      logged: ['status'],
    },
    erase: { reason: '' },
  },
  'marks.studentId': {
    merge: {
      key: ['paperId'],
      noun: 'exam mark',
      prefer: sql`kept.hundredths is null and other.hundredths is not null`,
      irreconcilable: sql`kept.hundredths <> other.hundredths or (coalesce(kept.code, '') = 'WH') <> (coalesce(other.code, '') = 'WH')`,
      logged: ['hundredths', 'code'],
    },
    erase: { revisionReason: null },
  },
  'courseResults.studentId': {
    merge: {
      key: ['sheetId'],
      noun: 'result',
      prefer: sql`kept.outcome <> 'graded' and other.outcome = 'graded'`,
      irreconcilable: sql`kept.outcome = 'graded' and other.outcome = 'graded' and kept.percent <> other.percent`,
      logged: ['outcome', 'percent', 'grade'],
    },
    erase: { note: null, revisionReason: null },
  },
  'reEvaluations.studentId': {
    merge: { key: ['paperId'], noun: 'request for re-evaluation', logged: ['status'] },
    erase: { reason: ERASED, answer: null },
  },
  'seats.studentId': { merge: oneFor('paperId'), erase: { need: '' } },
  'examArrangements.studentId': { merge: oneFor(), erase: 'delete' },

  'invoices.studentId': { merge: oneFor('runId', 'instalment') },
  'payments.studentId': KEPT,
  'accountEntries.studentId': KEPT,
  'cardIntents.studentId': KEPT,
  'standingItems.studentId': KEPT,
  'standingUses.studentId': { merge: oneFor('runId', 'item') },
  'holdExceptions.studentId': { erase: 'delete' },
};

/** Only staff are ever named in these. A student who once was staff keeps such rows, and a merge moves them. */
export const STAFF_PLACES = [
  ...[
    'departmentHeads.userId',
    'courseFaculty.userId',
    'courseGroups.teacherId',
    'patterns.teacherId',
    'sessions.teacherId',
    'sessions.substituteId',
  ],
  ...[
    'covers.substituteId',
    'invigilators.userId',
    'seatingExemptions.userId',
    'signOffs.signedBy',
    'announcements.authorId',
  ],
  ...['leaveRequests.userId', 'payslips.userId', 'applicants.userId', 'developmentEntries.userId'],
  ...['examForms.decidedBy', 'leaveRequests.decidedBy', 'absences.decidedBy', 'holdExceptions.grantedBy'],
  ...['payments.recordedBy', 'refunds.recordedBy', 'accountEntries.recordedBy'],
];
