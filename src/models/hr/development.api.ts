import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { asOpened, byId, date, id, nothing, pageOf, paging, text } from '../base/fields';
import { storedFile } from '../files/files.api';
import { officeList } from '../sheets/office-list';

const hours = z.number().check(
  z.gt(0),
  z.lte(2000),
  z.refine((value) => Number(value.toFixed(2)) === value, 'Use at most two decimals.'),
);
const year = z.int().check(z.gte(1900), z.lte(2199));
const details = z.object({ title: text(), hours, date, fileId: z.nullish(id) });

const entry = z.object({
  id,
  userId: id,
  userName: z.string(),
  title: z.string(),
  hours: z.number(),
  date,
  certificate: z.nullable(storedFile),
  certificateUrl: z.nullable(z.string()),
});
export type DevelopmentEntry = z.output<typeof entry>;

const tally = { entries: z.number(), hours: z.number() };
const departmentTally = z.object({
  departmentId: z.nullable(id),
  name: z.string(),
  /** Active staff, and any others who logged an entry in the year. */
  staff: z.number(),
  participants: z.number(),
  ...tally,
});
export type DepartmentTally = z.output<typeof departmentTally>;

const read = { method: 'GET', who: ['staff'], offline: 'cache', tags: ['development'] } as const;
const write = { who: ['staff'], offline: 'queue', tags: ['development'] } as const;

export const developmentApi = {
  list: officeList(
    {
      ...read,
      path: '/development',
      who: ['staff', 'hr'],
      summary: "The caller's development entries, the latest first; for an administrator everyone's, unless `mine`",
      input: z.object({
        ...paging,
        year: z.optional(year),
        departmentId: z.optional(id),
        mine: z.optional(z.boolean()),
      }),
      reply: pageOf(entry),
    },
    'Professional development',
    { userName: 'Name', title: 'Activity', date: { heading: 'Date', kind: 'date' }, hours: 'Hours' },
  ),
  years: {
    ...read,
    path: '/development-years',
    summary: "The caller's totals for each year, the latest first",
    input: nothing,
    reply: pageOf(z.object({ year, ...tally })),
  },
  summary: {
    ...read,
    who: ['hr'],
    tags: ['development', 'people'],
    path: '/development-summary',
    summary: "A year's totals by department; as CSV, by department or by person",
    download: 'text/csv',
    input: z.object({ year, format: z.optional(z.literal('csv')), by: z.optional(z.enum(['department', 'person'])) }),
    reply: z.extend(pageOf(departmentTally), { all: departmentTally }),
  },
  create: {
    ...write,
    method: 'POST',
    path: '/development',
    summary: 'Log a development entry',
    status: 201,
    input: details,
    reply: entry,
  },
  update: {
    ...write,
    method: 'PUT',
    path: '/development/:id',
    summary: 'Edit your own entry',
    input: z.extend(details, { id, ...asOpened(details.shape) }),
    reply: entry,
  },
  remove: {
    ...write,
    method: 'DELETE',
    path: '/development/:id',
    summary: 'Delete your own entry',
    input: byId,
    reply: nothing,
  },
} satisfies Api;
