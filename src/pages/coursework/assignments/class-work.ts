import { computed, inject, type Signal } from '@angular/core';
import type { StudentWork } from '#models/coursework/assignment';
import { assignmentsApi, submissionsApi } from '#models/coursework/assignments.api';
import type { Page } from '#models/base/fields';
import { Outbox } from '../../../data/outbox';
import { query, type Query } from '../../../data/query';
import { urlParam } from '../../shared/lists/url-params';

export interface ShownWork extends StudentWork {
  /** A grade, an extension or an excusal is waiting in the outbox. */
  unsent: boolean;
}

/** An assignment's class list, or that of the group in `?group=`, with the changes that are still in the outbox laid over it. */
export function classWork(id: Signal<string>): { query: Query<Page<StudentWork>>; rows: Signal<ShownWork[]> } {
  const groupId = urlParam('group');
  const outbox = inject(Outbox);
  const grades = outbox.pending(submissionsApi.grade);
  const extensions = outbox.pending(assignmentsApi.extend);
  const endedExtensions = outbox.pending(assignmentsApi.removeExtension);
  const assignment = query(assignmentsApi.read, () => ({ id: id() }));
  const directGrades = outbox.pending(submissionsApi.gradeStudent);
  const excusals = outbox.pending(assignmentsApi.excuse);
  const students = query(assignmentsApi.students, () => ({ id: id() }));

  const rows = computed(() => {
    const gradeOf = new Map(grades().map((entry) => [entry.input.id, entry]));
    const byStudent = <Each extends { input: { id: string; studentId: string } }>(entries: Each[]): Map<string, Each> =>
      new Map(entries.filter(({ input }) => input.id === id()).map((entry) => [entry.input.studentId, entry]));
    const [extensionOf, excusalOf, directGradeOf] = [
      byStudent(extensions()),
      byStudent(excusals()),
      byStudent(directGrades()),
    ];
    const endingOf = byStudent(endedExtensions());
    const shown = (students.data()?.items ?? []).filter(
      ({ groupIds }) => !groupId() || groupIds.includes(groupId() ?? ''),
    );
    return shown.map((student): ShownWork => {
      const { submission, studentId } = student;
      const grade = (submission && gradeOf.get(submission.id)) ?? directGradeOf.get(studentId);
      const [extension, excusal] = [extensionOf.get(studentId), excusalOf.get(studentId)];
      const ending = endingOf.get(studentId);
      const isEnded = ending && ending.order > (extension?.order ?? 0);
      const work = submission ?? { id: '', version: 1, submittedAt: student.dueAt, late: false, direct: true };
      return {
        ...student,
        ...(extension && { dueAt: extension.input.dueAt, extended: true }),
        ...(isEnded && { dueAt: assignment.data()?.dueAt ?? student.dueAt, extended: false }),
        ...(excusal && { excused: true }),
        ...(grade && { submission: { ...work, status: 'graded', marks: grade.input.marks } }),
        unsent: [grade, extension, ending, excusal].some((entry) => entry?.state === 'queued'),
      };
    });
  });
  return { query: students, rows };
}

export function needsGrading({ submission, excused }: StudentWork): boolean {
  return submission?.status === 'submitted' && !excused;
}

export function isMissing({ submission, excused }: StudentWork): boolean {
  return !submission && !excused;
}
