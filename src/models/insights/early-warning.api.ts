import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { RISK_LEVELS } from './early-warning';
import { id, instant, nothing, pageOf, paging, paragraph } from '../base/fields';

const count = z.number();

export const warning = z.object({
  studentId: id,
  name: z.string(),
  studentNo: z.nullable(z.string()),
  courseId: id,
  code: z.string(),
  level: z.enum(RISK_LEVELS),
  risk: z.number(),
  reasons: z.array(z.string()),
  messagedAt: z.nullable(instant),
});
export type Warning = z.output<typeof warning>;

export const earlyWarningApi = {
  list: {
    method: 'GET',
    path: '/early-warning',
    summary: "Students at risk in the caller's current courses, the highest first; without a level, high and medium",
    who: ['teacher', 'head', 'records'],
    // A judgement of a person is not left on a device. Nor does it refresh with every mark: a ranking should hold still.
    offline: 'online',
    tags: ['courses'],
    input: z.object({ ...paging, courseId: z.optional(id), level: z.optional(z.enum(RISK_LEVELS)) }),
    reply: z.extend(pageOf(warning), {
      levels: z.object({ high: count, medium: count, low: count, too_early: count }),
    }),
  },
  message: {
    method: 'POST',
    path: '/courses/:id/messages',
    summary: 'Send one student of the course a private message, to which they can reply',
    who: ['teacher', 'head', 'records'],
    offline: 'queue',
    tags: ['threads'],
    status: 201,
    input: z.object({ id, studentId: id, body: paragraph(1000).check(z.minLength(1)) }),
    reply: nothing,
  },
} satisfies Api;
