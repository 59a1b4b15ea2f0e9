import { marksApi } from '#models/results/marks.api';
import { resultsApi } from '#models/results/results.api';
import type { Prefetch } from './step';

export const resultsPrefetch: Prefetch[] = [
  {
    who: ['student'],
    run: (save) => Promise.all([save(resultsApi.list, {}), save(resultsApi.transcript, {})]),
  },
  {
    who: ['teacher'],
    unless: ['exams'],
    async run(save) {
      const { items } = await save(marksApi.papers, {});
      const beingMarked = items.filter(({ status }) => status === 'evaluating');
      await Promise.all(beingMarked.map(({ paperId }) => save(marksApi.grid, { id: paperId })));
    },
  },
];
