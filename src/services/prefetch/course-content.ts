import { coursesApi, coursesOpenTo } from '#models/courses/courses.api';
import { materialsApi } from '#models/coursework/materials.api';
import { threadsApi } from '#models/coursework/threads.api';
import type { Prefetch } from './step';

const LATEST_THREADS = 5;

/** The pages and the latest questions of the courses that are running. */
export const courseContentPrefetch: Prefetch[] = [
  {
    who: ['student', 'teacher'],
    unless: ['records'],
    async run(save, user, { today }) {
      const { items } = await save(coursesApi.list, coursesOpenTo(user) ?? {});
      const saveCourse = async ({ id }: { id: string }): Promise<unknown> => {
        const [{ readings }, threads] = await Promise.all([
          save(coursesApi.read, { id }),
          save(threadsApi.list, { id }),
        ]);
        return Promise.all([
          ...readings.filter(({ url }) => !url).map((page) => save(materialsApi.read, { id: page.id })),
          ...threads.items.slice(0, LATEST_THREADS).map((thread) => save(threadsApi.read, { id: thread.id })),
        ]);
      };
      await Promise.all(items.filter(({ termEnd }) => termEnd >= today).map(saveCourse));
    },
  },
];
