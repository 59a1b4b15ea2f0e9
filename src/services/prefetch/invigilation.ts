import { addDays } from '#models/base/days';
import { hallsApi } from '#models/exams/seating/halls.api';
import type { Prefetch } from './step';

export const invigilationPrefetch: Prefetch[] = [
  {
    who: ['staff'],
    async run(save, _user, { today }) {
      const coming = (await save(hallsApi.own, {})).items.filter(({ end }) => end >= addDays(today, -2));
      await Promise.all(coming.map(({ id }) => save(hallsApi.read, { id })));
    },
  },
];
