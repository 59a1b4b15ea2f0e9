import { assignmentsApi } from '#models/coursework/assignments.api';
import { coursesApi } from '#models/courses/courses.api';
import { quizzesPrefetch } from './quizzes';
import type { Prefetch } from './step';

export const assignmentsPrefetch: Prefetch[] = [
  ...quizzesPrefetch,
  {
    who: ['student', 'teacher'],
    unless: ['office'],
    async run(save, { role }, { now, today }, { keepTrue }) {
      const [assignments, courses] = await Promise.all([save(assignmentsApi.list, {}), save(coursesApi.list, {})]);
      const running = courses.items.filter(({ termEnd }) => termEnd >= today);
      const live = assignments.items.filter(({ submission, counts, dueAt }) =>
        counts ? counts.toGrade > 0 || dueAt > now : submission?.status !== 'graded',
      );
      const finished = assignments.items.filter((assignment) => !live.includes(assignment));
      await Promise.all([
        save(assignmentsApi.list, { status: role === 'student' ? 'due' : 'submitted' }),
        ...running.map(({ id }) => save(assignmentsApi.list, { courseId: id })),
        ...live.map(({ id }) => save(assignmentsApi.read, { id })),
        ...live.filter(({ counts }) => counts).map(({ id }) => save(assignmentsApi.students, { id })),
        ...finished.map(({ id }) => keepTrue(assignmentsApi.read, { id })),
        ...finished.filter(({ counts }) => counts).map(({ id }) => keepTrue(assignmentsApi.students, { id })),
      ]);
    },
  },
];
