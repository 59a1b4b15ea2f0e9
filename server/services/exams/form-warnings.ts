import type { Exam, FormWarnings } from '#models/exam';
import type { SystemContext } from '../context';

export const NO_WARNINGS: FormWarnings = { lowAttendance: [], overdueFees: 0 };

/** The warnings of those among these students who have any. */
export function warningsFor(
  _context: SystemContext,
  _exam: Exam,
  _studentIds: string[],
): Promise<Map<string, FormWarnings>> {
  return Promise.resolve(new Map<string, FormWarnings>());
}
