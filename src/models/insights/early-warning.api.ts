import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { RISK_LEVELS } from './early-warning';
import { id, instant, nothing, pageOf, paging, paragraph } from '../base/fields';
import { officeList } from '../sheets/office-list';

const count = z.number();

const inCourse = z.object({ courseId: id, code: z.string(), level: z.enum(RISK_LEVELS), reasons: z.array(z.string()) });

/** One student. Its own course, level and reasons are those of the course in which they are most at risk. */
export const warning = z.extend(inCourse, {
  studentId: id,
  name: z.string(),
  studentNo: z.nullable(z.string()),
  risk: z.number(),
  /** That course, then any others in which they are at risk. */
  courses: z.array(inCourse),
  messagedAt: z.nullable(instant),
  /** What staff sent them about the courses in view, the latest first. The text is null once it has been removed. */
  messages: z.array(z.object({ at: instant, senderName: z.string(), code: z.string(), body: z.nullable(z.string()) })),
});
export type Warning = z.output<typeof warning>;

export const earlyWarningApi = {
  list: officeList(
    {
      method: 'GET',
      path: '/early-warning',
      summary:
        "Students at risk in the caller's current courses, each once, the highest first; without a level, high and medium",
      who: ['teacher', 'head', 'records'],
      // A judgement of a person is not left on a device. Nor does it refresh with every mark: a ranking should hold still.
      offline: 'online',
      tags: ['courses'],
      input: z.object({ ...paging, courseId: z.optional(id), level: z.optional(z.enum(RISK_LEVELS)) }),
      reply: z.extend(pageOf(warning), {
        levels: z.object({ high: count, medium: count, low: count, too_early: count }),
      }),
    },
    'Early warning',
    {
      name: 'Student',
      studentNo: 'Number',
      courses: {
        heading: 'Why',
        value: ({ courses }) => courses.map(({ code, reasons }) => `${code}: ${reasons.join('; ')}`).join('. '),
      },
      messagedAt: { heading: 'Contacted', kind: 'instant' },
      risk: { heading: 'Risk', value: ({ risk }) => Math.round(100 * risk) / 100 },
    },
  ),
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
