import { examFormsApi } from '#models/exams/exam-forms.api';
import { examsApi } from '#models/exams/exams.api';
import type { Prefetch } from './step';

export const examsPrefetch: Prefetch[] = [
  { who: ['exams'], run: (save) => save(examsApi.list, {}) },
  {
    who: ['student', 'teacher'],
    unless: ['exams'],
    async run(save, _user, _when, { forget }) {
      const [{ items }] = await Promise.all([save(examsApi.list, {}), save(examsApi.schedule, {})]);
      const unfinished = items.filter(({ status }) => status !== 'published');
      const admitted = unfinished.filter(({ formStatus }) => formStatus === 'accepted');
      await Promise.all([
        ...unfinished.map(({ id }) => save(examsApi.read, { id })),
        ...items
          .filter(({ formStatus }) => formStatus !== 'accepted')
          .map(({ id }) => forget(examFormsApi.ticket, { id })),
        ...admitted.map(({ id }) => save(examFormsApi.ticket, { id })),
      ]);
    },
  },
];
