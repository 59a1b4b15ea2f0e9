import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { byId, id, ids, nothing, pageOf, paging, text } from '../base/fields';
import { components } from './rule/plan';
import { component, SOURCES } from './rule/scheme';

const placements = z.record(z.string().check(z.regex(/^[ap]\d{1,15}$/)), text(60));

const plan = z.object({
  courseId: id,
  courseCode: z.string(),
  /** None while it has no plan. */
  components: z.array(component),
  placements,
  pieces: z.array(z.object({ key: z.string(), title: z.string(), source: z.enum(SOURCES) })),
  /** Whether the caller may change its components, and whether it has published results. */
  mayEdit: z.boolean(),
  isPublished: z.boolean(),
});
export type CoursePlanView = z.output<typeof plan>;

const savedPlan = z.object({ id, name: text(80), components: z.array(component) });
const saved = { name: savedPlan.shape.name, components };

const ofCourse = {
  path: '/courses/:id/plan',
  who: ['teacher', 'exams'],
  offline: 'online',
  tags: ['results'],
  reply: plan,
} as const;
const office = { who: ['exams'], offline: 'online', tags: ['results'] } as const;

export const plansApi = {
  read: {
    ...ofCourse,
    method: 'GET',
    summary: "A course's assessment plan",
    offline: 'cache',
    tags: ['results', 'assignments', 'exams'],
    input: byId,
  },
  set: {
    ...ofCourse,
    method: 'PUT',
    summary: "Set a course's plan. Where two components share a source, `placements` names each piece's",
    input: z.object({ id, components, placements: z.optional(placements) }),
  },
  remove: { ...ofCourse, method: 'DELETE', summary: 'Go back to combining the papers alone', input: byId },
  give: {
    ...office,
    method: 'POST',
    path: '/plans/:id/courses',
    summary: 'Give a saved plan to many courses. Those with published results are left as they are',
    input: z.object({ id, courseIds: ids(5000).check(z.minLength(1, 'Choose at least one course.')) }),
    reply: z.object({ given: z.number(), leftPublished: z.number() }),
  },
  saved: {
    method: 'GET',
    path: '/plans',
    summary: 'The plans that the college keeps to reuse',
    who: ['teacher', 'exams'],
    offline: 'cache',
    tags: ['results'],
    input: z.object(paging),
    reply: pageOf(savedPlan),
  },
  create: {
    ...office,
    method: 'POST',
    path: '/plans',
    summary: 'Keep a plan to reuse',
    status: 201,
    input: z.object(saved),
    reply: savedPlan,
  },
  update: {
    ...office,
    method: 'PUT',
    path: '/plans/:id',
    summary: 'Edit a saved plan. Courses that were given it keep their own copy',
    input: z.object({ id, ...saved }),
    reply: savedPlan,
  },
  discard: {
    ...office,
    method: 'DELETE',
    path: '/plans/:id',
    summary: 'Delete a saved plan',
    input: byId,
    reply: nothing,
  },
} satisfies Api;
