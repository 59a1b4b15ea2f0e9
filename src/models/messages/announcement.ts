import * as z from 'zod/mini';
import { id, instant, paragraph, text } from '../base/fields';
import type { Recipients } from './recipients';
import { ROLES, type Role } from '../access/roles';
import { can, type Standing } from '../access/who';
import { storedFile } from '../files/files.api';

export const ROLE_AUDIENCES: Record<Role, string> = {
  student: 'All students',
  faculty: 'All faculty',
  admin: 'Administrators',
};

const AUDIENCE_TYPES = ['all', 'role', 'course', 'cohort', 'department'] as const;

export const audienceFields = {
  type: z.enum(AUDIENCE_TYPES),
  /** The role's name, or the id of the course, cohort or department. */
  value: z.nullish(z.string()),
};

export const namesItsAudience = z.refine<Audience>((given) => recipientsOf(given) !== undefined, {
  path: ['value'],
  error: 'Choose who should see this.',
});

export const audience = z.object(audienceFields).check(namesItsAudience);
export interface Audience {
  type: (typeof AUDIENCE_TYPES)[number];
  value?: string | null;
}

export const announcement = z.object({
  id,
  authorId: id,
  authorName: z.string(),
  title: text(),
  body: paragraph(20_000).check(z.minLength(1)),
  audience,
  audienceName: z.string(),
  attachment: z.nullable(storedFile),
  pinned: z.boolean(),
  createdAt: instant,
  editedAt: z.nullable(instant),
});
export type Announcement = z.output<typeof announcement>;

/** Undefined when the audience names nobody. */
export function recipientsOf({ type, value }: Audience): Recipients | undefined {
  if (type === 'all') return { roles: ROLES };
  if (type === 'role') {
    const role = ROLES.find((name) => name === value);
    return role && { roles: [role] };
  }
  if (!value || !id.safeParse(value).success) return undefined;
  return { course: { courseId: value }, cohort: { cohortId: value }, department: { departmentId: value } }[type];
}

export function mayEdit(caller: Standing, { authorId }: Pick<Announcement, 'authorId'>): boolean {
  return can(caller, ['office']) || (can(caller, ['staff']) && caller.id === authorId);
}
