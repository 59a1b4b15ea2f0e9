import * as z from 'zod/mini';
import { attendanceApi } from './attendance.api';
import type { Api } from '../base/contract';
import { id, paging } from '../base/fields';

const { reply: courses, tags } = attendanceApi.courses;

export const attendanceReportApi = {
  read: {
    method: 'GET',
    path: '/reports/attendance',
    summary: 'Attendance by course, the lowest first; without a term, in the current ones',
    who: ['head', 'records'],
    offline: 'cache',
    tags,
    download: 'text/csv',
    input: z.object({ ...paging, termId: z.optional(id), format: z._default(z.enum(['json', 'csv']), 'json') }),
    reply: z.extend(courses, {
      percent: z.nullable(z.number()),
      rawPercent: z.nullable(z.number()),
      held: z.number(),
      excused: z.number(),
      coursesBelow: z.number(),
    }),
  },
} satisfies Api;
