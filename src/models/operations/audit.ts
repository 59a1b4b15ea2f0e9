import { can, type Standing, type Who } from '../access/who';

/** The headings that the audit log is filtered by, each with who reads it and the records whose actions it holds. */
const KINDS = {
  people: { label: 'People and imports', who: ['system'], records: ['user', 'import', 'group'] },
  security: {
    label: 'Sign-in and passwords',
    who: ['system'],
    records: ['password', 'sign-in', 'sign-on', 'two-step'],
  },
  students: {
    label: 'Student records and degrees',
    who: ['records'],
    records: ['student', 'programme', 'registration', 'degree', 'certificate'],
  },
  courses: {
    label: 'Courses and timetable',
    who: ['records'],
    records: ['subject', 'course', 'enrolment', 'term', 'session', 'timetable', 'room'],
  },
  attendance: { label: 'Attendance', who: ['records'], records: ['attendance', 'absence'] },
  coursework: { label: 'Coursework', who: ['records'], records: ['assignment', 'submission', 'material', 'storage'] },
  exams: { label: 'Exams', who: ['exams'], records: ['exam', 'exam-form', 'paper', 'document'] },
  marks: { label: 'Marks', who: ['exams'], records: ['marks', 'result', 'plan', 'gradebook', 'grade-scale'] },
  fees: { label: 'Fees', who: ['fees'], records: ['invoice', 'payment', 'refund', 'feeRun', 'fees'] },
  pay: { label: 'Pay', who: ['hr'], records: ['payslip', 'payroll'] },
  staff: { label: 'Leave and staff', who: ['hr'], records: ['leave', 'opening', 'applicant', 'development'] },
  announcements: { label: 'Announcements', who: ['office'], records: ['announcement'] },
  server: { label: 'Institution and server', who: ['system'], records: ['institution', 'backup', 'job'] },
  other: { label: 'Other', who: ['system'], records: [] as string[] },
} satisfies Record<string, { label: string; who: Who; records: string[] }>;

export type AuditKind = keyof typeof KINDS;

export const AUDIT_KINDS = Object.keys(KINDS) as [AuditKind, ...AuditKind[]];

export function auditKindLabel(kind: AuditKind): string {
  return KINDS[kind].label;
}

export function auditKindOf(action: string): AuditKind {
  const record = action.slice(0, action.indexOf('.'));
  return AUDIT_KINDS.find((kind) => KINDS[kind].records.includes(record)) ?? 'other';
}

/** Entries of these kinds are also read by whoever keeps the account of the person that they concern. */
export const ACCOUNT_KINDS: readonly AuditKind[] = ['people', 'security'];

export function auditKindsReadBy(person: Standing | null): AuditKind[] {
  return AUDIT_KINDS.filter((kind) => can(person, KINDS[kind].who));
}
