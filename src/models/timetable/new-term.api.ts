import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { id, ids } from '../base/fields';

export const newTermApi = {
  copyCourses: {
    method: 'POST',
    path: '/terms/:id/copied-courses',
    summary:
      "Copy courses into this term with their content, groups and weekly classes, and none of their students' records",
    who: ['records'],
    offline: 'online',
    tags: ['courses', 'terms', 'timetable', 'materials', 'assignments'],
    status: 201,
    input: z.object({
      id,
      courseIds: ids(5000).check(z.minLength(1, 'Choose at least one course.')),
      keepFaculty: z._default(z.boolean(), true),
    }),
    reply: z.object({ copied: z.number(), alreadyThere: z.array(z.string()) }),
  },
} satisfies Api;
