import { assignmentsApi } from '#models/coursework/assignments.api';
import { attemptsApi } from '#models/coursework/quizzes/attempts.api';
import { quizzesApi } from '#models/coursework/quizzes/quizzes.api';
import type { Prefetch } from './step';

/** Practice quizzes whole; of the others that are still open, the rules and an attempt that is under way. */
export const quizzesPrefetch: Prefetch[] = [
  {
    who: ['student'],
    async run(save, _, { now }) {
      const { items } = await save(assignmentsApi.list, {});
      const saveQuiz = async ({ id, practice }: (typeof items)[number]): Promise<unknown> => {
        const [{ own }] = await Promise.all([save(quizzesApi.read, { id }), save(assignmentsApi.read, { id })]);
        const open = own?.attempts.find(({ finishedAt }) => !finishedAt);
        return practice ? save(quizzesApi.practice, { id }) : open && save(attemptsApi.read, { id: open.id });
      };
      await Promise.all(
        items.filter(({ isQuiz, practice, dueAt }) => isQuiz && (practice || dueAt > now)).map(saveQuiz),
      );
    },
  },
];
