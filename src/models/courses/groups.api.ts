import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { asOpened, byId, id, ids, nothing, pageOf } from '../base/fields';
import { applying, importReport } from '../imports/import-report';
import { MOST_PEOPLE } from '../people/user';
import { courseGroup, MOST_GROUPS } from './groups';

const { kind, name } = courseGroup.shape;
const details = z.partial(z.object({ name, teacherId: z.nullable(id) }));

const groupedStudent = z.object({
  studentId: id,
  name: z.string(),
  studentNo: z.nullable(z.string()),
  groupIds: z.array(id),
});
export type GroupedStudent = z.output<typeof groupedStudent>;

const write = {
  who: ['teacher', 'records'],
  offline: 'queue',
  tags: ['courses', 'timetable', 'attendance', 'assignments'],
} as const;

export const courseGroupsApi = {
  list: {
    method: 'GET',
    path: '/courses/:id/groups',
    summary: "A course's groups, and its whole roster with each student's groups",
    // Those who read the gradebook narrow it by group.
    who: ['teacher', 'head', 'records', 'exams'],
    offline: 'cache',
    tags: ['courses'],
    input: byId,
    reply: z.extend(pageOf(courseGroup), { students: z.array(groupedStudent) }),
  },
  arrange: {
    ...write,
    method: 'POST',
    path: '/courses/:id/groups',
    summary:
      'Put students in groups of one kind, making those that are new. Students who are not named stay as they are',
    input: z.object({
      id,
      kind,
      groups: z.array(z.object({ name, studentIds: ids(MOST_PEOPLE) })).check(z.maxLength(MOST_GROUPS)),
      /** Those who are to be in no group of this kind. */
      ungroupedIds: z.optional(ids(MOST_PEOPLE)),
      /** To mend a mistake: earlier classes and work follow the new group too. Otherwise a move counts from now. */
      fromTheStart: z.optional(z.boolean()),
    }),
    reply: z.extend(pageOf(courseGroup), { moved: z.number() }),
  },
  import: {
    ...write,
    method: 'POST',
    path: '/courses/:id/groups/import',
    summary: 'The same from a sheet of students and their groups',
    offline: 'online',
    upload: true,
    input: z.object({ id, kind, ...applying }),
    reply: importReport,
  },
  update: {
    ...write,
    method: 'PATCH',
    path: '/course-groups/:id',
    summary: 'Rename a group, or name its teacher, who takes over its coming classes',
    input: z.extend(details, { id, ...asOpened(details.shape) }),
    reply: courseGroup,
  },
  remove: {
    ...write,
    method: 'DELETE',
    path: '/course-groups/:id',
    summary: 'Delete a group that has no classes, assignments or due times',
    input: byId,
    reply: nothing,
  },
} satisfies Api;
