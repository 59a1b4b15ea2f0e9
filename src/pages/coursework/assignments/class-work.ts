import { computed, inject, type Signal } from '@angular/core';
import type { StudentWork } from '#models/coursework/assignment';
import { assignmentsApi, submissionsApi } from '#models/coursework/assignments.api';
import type { Page } from '#models/base/fields';
import { Outbox } from '../../../data/outbox';
import { query, type Query } from '../../../data/query';

export interface ShownWork extends StudentWork {
  /** A grade or an extension is waiting in the outbox. */
  unsent: boolean;
}

/** An assignment's class list, with the grades and extensions that are still in the outbox laid over it. */
export function classWork(id: Signal<string>): { query: Query<Page<StudentWork>>; rows: Signal<ShownWork[]> } {
  const outbox = inject(Outbox);
  const grades = outbox.pending(submissionsApi.grade);
  const extensions = outbox.pending(assignmentsApi.extend);
  const students = query(assignmentsApi.students, () => ({ id: id() }));

  const rows = computed(() => {
    const gradeOf = new Map(grades().map((entry) => [entry.input.id, entry]));
    const extensionOf = new Map(
      extensions()
        .filter(({ input }) => input.id === id())
        .map((entry) => [entry.input.studentId, entry]),
    );
    return (students.data()?.items ?? []).map((student): ShownWork => {
      const { submission, studentId } = student;
      const [grade, extension] = [submission && gradeOf.get(submission.id), extensionOf.get(studentId)];
      return {
        ...student,
        ...(extension && { dueAt: extension.input.dueAt, extended: true }),
        ...(submission && grade && { submission: { ...submission, status: 'graded', marks: grade.input.marks } }),
        unsent: grade?.state === 'queued' || extension?.state === 'queued',
      };
    });
  });
  return { query: students, rows };
}

export function needsGrading({ submission }: StudentWork): boolean {
  return submission?.status === 'submitted';
}
