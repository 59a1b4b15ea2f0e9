import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { date, id, ids, pageOf, paging, text } from '../base/fields';
import { someStudents } from '../people/students.api';
import { MOST_PEOPLE } from '../people/user';
import { officeList } from '../sheets/office-list';
import { promotionRule } from './promotion';

const named = { id, name: z.string(), studentNo: z.nullable(z.string()) };

const graduand = z.object({
  ...named,
  programmeName: z.string(),
  eligible: z.boolean(),
  creditsEarned: z.number(),
  creditsRemaining: z.number(),
  isUnsettled: z.optional(z.boolean()),
  gpa: z.nullable(z.number()),
  /** The first few of `missingCount`. */
  reasons: z.array(z.string()),
  missingCount: z.number(),
});
export type Graduand = z.output<typeof graduand>;

const promotee = z.object({
  ...named,
  /** Empty for someone who moves on. */
  reasons: z.array(z.string()),
  /** Courses of terms that have begun, and have no result yet. */
  awaited: z.number(),
});
export type PromotionRow = z.output<typeof promotee>;

const read = { method: 'GET', who: ['records'], offline: 'online', tags: ['programmes', 'people', 'results'] } as const;
const write = { method: 'POST', who: ['records'], offline: 'online' } as const;

export const advancementApi = {
  graduands: officeList(
    {
      ...read,
      path: '/graduation',
      summary: 'Who can graduate: the audit of everyone who is on a programme and has not gone, the nearest first',
      input: z.object({
        ...paging,
        programmeId: z.optional(id),
        cohortId: z.optional(id),
        eligible: z.optional(z.boolean()),
      }),
      reply: z.extend(pageOf(graduand), { eligibleCount: z.number() }),
    },
    'Graduation',
    {
      name: 'Name',
      studentNo: 'Number',
      programmeName: 'Programme',
      eligible: 'Can graduate',
      creditsEarned: 'Credits earned',
      creditsRemaining: 'Credits remaining',
      gpa: 'GPA',
      missingCount: 'Requirements unmet',
      reasons: { heading: 'What is missing', value: ({ reasons }) => reasons.join(' ') },
    },
  ),
  graduate: {
    ...write,
    path: '/graduations',
    summary: 'Confer degrees. It is refused whole while anyone has a requirement unmet',
    tags: ['programmes', 'people', 'registration', 'courses', 'documents'],
    input: z.object({ studentIds: someStudents, on: z.optional(date) }),
    reply: z.object({ graduated: z.number() }),
  },
  previewPromotion: officeList(
    {
      ...read,
      path: '/cohorts/:id/promotion',
      summary: 'Who would move on from a cohort, and who would be held back and why',
      input: z.extend(promotionRule, { id, ...paging, toId: z.optional(id), held: z.optional(z.boolean()) }),
      reply: z.extend(pageOf(promotee), {
        moving: z.number(),
        held: z.number(),
        awaiting: z.number(),
        alreadyThere: z.number(),
      }),
    },
    'Promotion',
    {
      name: 'Name',
      studentNo: 'Number',
      meetsRule: { heading: 'Meets the rule', value: ({ reasons }) => reasons.length === 0 },
      reasons: { heading: 'Why', value: ({ reasons }) => reasons.join(' ') },
      awaited: 'Results to come',
    },
  ),
  promote: {
    ...write,
    path: '/cohorts/:id/promotion',
    summary: 'Move those who meet the rule into another cohort. Their past figures stay with this one',
    tags: ['programmes', 'people'],
    input: z.extend(promotionRule, {
      id,
      toId: id,
      /** As the preview gave it. The promotion is refused if it has changed since. */
      moving: z.int(),
      /** Held back by the rule and moved all the same, or the reverse. Either needs a reason. */
      exceptIds: z._default(ids(MOST_PEOPLE), []),
      reason: z.nullish(text(500)),
      /** Needed to join students who are in that cohort already. */
      confirmed: z.optional(z.boolean()),
    }),
    reply: z.object({ moved: z.number(), held: z.number() }),
  },
} satisfies Api;
