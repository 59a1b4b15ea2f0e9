import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { byId, id, nothing, pageOf, paging, text } from '../base/fields';
import { someStudents } from '../people/students.api';
import { curriculum, programmeRules } from './programme';
import { officeList } from '../sheets/office-list';

const name = text(120);

const listedProgramme = z.object({ id, name, credits: z.number(), minimumGpa: z.number(), studentCount: z.number() });

/** Its rules are those of the version in force. */
const programme = z.extend(listedProgramme, {
  subjectIds: z.array(id),
  baskets: z.array(z.object({ name: z.string(), credits: z.number(), subjectIds: z.array(id) })),
  /** The latest first. */
  versions: z.array(z.extend(curriculum, { studentCount: z.number() })),
});
export type Programme = z.output<typeof programme>;

const read = { method: 'GET', who: ['office'], offline: 'cache', tags: ['programmes', 'people'] } as const;
const write = { who: ['records'], offline: 'online', tags: ['programmes', 'people'] } as const;

export const programmesApi = {
  list: officeList(
    {
      ...read,
      path: '/programmes',
      summary: 'Programmes, by name',
      input: z.object(paging),
      reply: pageOf(listedProgramme),
    },
    'Programmes',
    { name: 'Name', credits: 'Credits', minimumGpa: 'Lowest GPA', studentCount: 'Students' },
  ),
  read: { ...read, path: '/programmes/:id', summary: 'A programme with its versions', input: byId, reply: programme },
  create: {
    ...write,
    method: 'POST',
    path: '/programmes',
    summary: 'Add a programme',
    status: 201,
    input: z.extend(programmeRules, { name }),
    reply: programme,
  },
  update: {
    ...write,
    method: 'PUT',
    path: '/programmes/:id',
    summary:
      'Edit a programme. New rules make a new version, unless `correction` applies them to those who follow the latest',
    input: z.extend(programmeRules, { id, name, correction: z._default(z.boolean(), false) }),
    reply: programme,
  },
  remove: {
    ...write,
    method: 'DELETE',
    path: '/programmes/:id',
    summary: 'Delete a programme that nobody follows',
    input: byId,
    reply: nothing,
  },
  addStudents: {
    ...write,
    method: 'POST',
    path: '/programmes/:id/students',
    summary: 'Put students on a programme. Those already on it keep their version, unless `versionId` names one',
    input: z.object({ id, studentIds: someStudents, versionId: z.nullish(id) }),
    reply: z.object({ moved: z.number() }),
  },
} satisfies Api;
