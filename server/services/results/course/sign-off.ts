import { createHash } from 'node:crypto';
import type { SignOffState } from '#models/results/course-results.api';
import type { CourseMarks } from '../../../data/results/course-marks';
import type { SignOff } from '../../../data/results/sign-offs';

/** Of what the lecturer answers for: the plan, the coursework that it counts, and the marks of ordinary papers. */
export function digestOfGradebook({ plan, work, papers }: CourseMarks): string {
  const lines = [JSON.stringify([plan?.components, plan?.placements])];
  for (const { id, maxMarks, records } of plan ? work : [])
    for (const { studentId, marks, isExcused } of records.values())
      if (marks !== null || isExcused) lines.push(`a${id} ${studentId} ${isExcused ? 'EX' : marks} ${maxMarks}`);
  for (const { id, maxMarks, marks } of papers.filter(({ retake }) => !retake))
    for (const [studentId, mark] of marks) if (mark !== null) lines.push(`p${id} ${studentId} ${mark} ${maxMarks}`);
  return createHash('sha256').update(lines.sort().join('\n')).digest('base64url');
}

export function signOffState(course: CourseMarks, signOff: SignOff | undefined): SignOffState {
  if (!signOff) return 'none';
  const isSettled =
    course.stored.length > 0 && course.papers.every(({ retake, status }) => retake || status === 'published');
  return isSettled || signOff.digest === digestOfGradebook(course) ? 'signed' : 'changed';
}
