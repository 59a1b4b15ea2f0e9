/**
 * A word is planted in every row of these columns, and only the listed duties may ever read it in someone else's record.
 * Written by hand from what each duty covers. A column's entry may be followed by a condition on its rows.
 */
export const SECRETS: Record<string, { readers: string; columns: string[] }> = {
  record: {
    readers: 'records',
    columns: ['studentRecords.phone', 'studentRecords.address', 'studentRecords.guardianName'],
  },
  coursework: { readers: 'records', columns: ['submissions.text', 'submissions.feedback'] },
  handins: { readers: 'records', columns: ['files.name id in (select "fileId" from "submissionFiles")'] },
  marks: { readers: 'exams', columns: ['reEvaluations.reason', 'marks.revisionReason'] },
  invoices: { readers: 'fees desk', columns: ['invoices.title', 'invoices.items', 'accountEntries.description'] },
  billing: { readers: 'fees', columns: ['feeRuns.name', 'standingItems.label', 'bankLines.payer'] },
  absences: { readers: 'records', columns: ['absences.reason', 'absences.note'] },
  sicknotes: { readers: 'records', columns: ['files.name id in (select "fileId" from absences)'] },
  leave: { readers: 'hr', columns: ['leaveRequests.reason', 'leaveRequests.note', 'leaveRequests.giveBackReason'] },
  pay: { readers: 'hr', columns: ['payslips.earningLines'] },
  applicants: { readers: 'hr', columns: ['applicants.notes', 'applicants.statement'] },
  cvs: { readers: 'hr', columns: ['files.name id in (select "fileId" from applicants)'] },
  development: { readers: 'hr', columns: ['developmentEntries.title'] },
};

/** The same for an entry of each kind in the audit log. */
export const AUDIT_READERS = {
  students: 'records',
  courses: 'records',
  attendance: 'records',
  coursework: 'records',
  exams: 'exams',
  marks: 'exams',
  fees: 'fees',
  pay: 'hr',
  staff: 'hr',
  server: 'system',
  other: 'system',
};
