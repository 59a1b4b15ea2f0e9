import * as z from 'zod/mini';

/** What an administrator may hold. Outside their duties they are only a member of staff. */
export const DUTIES = ['records', 'exams', 'fees', 'desk', 'hr', 'system'] as const;
export type Duty = (typeof DUTIES)[number];

export const duties = z
  .array(z.enum(DUTIES))
  .check(z.overwrite((held) => DUTIES.filter((duty) => held.includes(duty))));

export const DUTY_DETAILS: Record<Duty, { label: string; covers: string }> = {
  records: { label: 'Records', covers: 'Students, programmes, courses, timetable, attendance and certificates' },
  exams: { label: 'Exams', covers: 'Exams, seating, marks, results and transcripts' },
  fees: { label: 'Fees', covers: 'The cash desk, billing, refunds, bank statements and fee reports' },
  desk: { label: 'Cash desk', covers: 'Taking money and giving receipts' },
  hr: { label: 'HR', covers: 'Faculty, leave, payroll and recruitment' },
  system: { label: 'System', covers: 'Administrators and their duties, settings, security and status' },
};

/** The duties whose holders may do the work of this one. */
export function dutiesCovering(duty: Duty): Duty[] {
  return duty === 'desk' ? ['desk', 'fees'] : [duty];
}

export function describeDuties(held: readonly Duty[]): string {
  return held.map((duty) => DUTY_DETAILS[duty].label).join(', ') || 'No duties';
}
