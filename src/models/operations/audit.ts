/** The headings that the audit log is filtered by, each with the records whose actions it holds. */
const KINDS = {
  people: { label: 'People and imports', records: ['user', 'import', 'group'] },
  security: { label: 'Sign-in and passwords', records: ['password', 'sign-in', 'sign-on', 'two-step'] },
  courses: { label: 'Courses and timetable', records: ['course', 'enrolment', 'term', 'session', 'timetable'] },
  attendance: { label: 'Attendance', records: ['attendance'] },
  coursework: { label: 'Coursework', records: ['assignment', 'submission', 'material'] },
  exams: { label: 'Exams', records: ['exam', 'exam-form', 'paper', 'document'] },
  marks: { label: 'Marks', records: ['marks'] },
  fees: { label: 'Fees', records: ['invoice', 'payment', 'refund', 'feeRun', 'fees'] },
  pay: { label: 'Pay', records: ['payslip', 'payroll'] },
  staff: { label: 'Leave and staff', records: ['leave', 'opening', 'applicant', 'development'] },
  announcements: { label: 'Announcements', records: ['announcement'] },
  server: { label: 'Institution and server', records: ['institution', 'backup', 'job'] },
  other: { label: 'Other', records: [] as string[] },
};

export type AuditKind = keyof typeof KINDS;

export const AUDIT_KINDS = Object.keys(KINDS) as [AuditKind, ...AuditKind[]];

export function auditKindLabel(kind: AuditKind): string {
  return KINDS[kind].label;
}

export function auditKindOf(action: string): AuditKind {
  const record = action.slice(0, action.indexOf('.'));
  return AUDIT_KINDS.find((kind) => KINDS[kind].records.includes(record)) ?? 'other';
}
