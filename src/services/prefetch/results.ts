import { gradebookApi } from '#models/results/gradebook.api';
import { marksApi } from '#models/results/marks.api';
import { resultsApi } from '#models/results/results.api';
import type { Prefetch } from './step';

/** A head of department reaches many more than they teach. */
const MOST_GRADEBOOKS = 8;

export const resultsPrefetch: Prefetch[] = [
  {
    who: ['student'],
    run: (save) => Promise.all([save(resultsApi.list, {}), save(resultsApi.transcript, {})]),
  },
  { who: ['student'], run: (save) => save(gradebookApi.standings, {}) },
  {
    who: ['teacher'],
    unless: ['exams'],
    async run(save) {
      const { items } = await save(gradebookApi.list, {});
      const open = items
        .filter(({ isPublished, weights }) => !isPublished && weights.length > 0)
        .slice(0, MOST_GRADEBOOKS);
      await Promise.all(open.map(({ courseId }) => save(gradebookApi.read, { id: courseId })));
    },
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
