import * as z from 'zod/mini';
import { id, instant, paragraph, text } from '../base/fields';
import type { Recipients } from './recipients';
import { ROLES, type Role } from '../access/roles';
import { can, type Standing } from '../access/who';

export const ROLE_AUDIENCES: Record<Role, string> = {
  student: 'All students',
  faculty: 'All faculty',
  admin: 'Administrators',
};

export const audienceFields = {
  type: z.enum(['all', 'role', 'course']),
  /** The role's name, or the course's id. */
  value: z.nullish(z.string()),
};

export const namesItsAudience = z.refine<Audience>((given) => recipientsOf(given) !== undefined, {
  path: ['value'],
  error: 'Choose who should see this.',
});

export const audience = z.object(audienceFields).check(namesItsAudience);
export interface Audience {
  type: 'all' | 'role' | 'course';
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
  pinned: z.boolean(),
  createdAt: instant,
  editedAt: z.nullable(instant),
});
export type Announcement = z.output<typeof announcement>;

/** Undefined when the audience names no role or course. */
export function recipientsOf({ type, value }: Audience): Recipients | undefined {
  if (type === 'all') return { roles: ROLES };
  if (type === 'course') return value && id.safeParse(value).success ? { courseId: value } : undefined;
  const role = ROLES.find((name) => name === value);
  return role && { roles: [role] };
}

export function mayEdit(caller: Standing, { authorId }: Pick<Announcement, 'authorId'>): boolean {
  return can(caller, ['office']) || (can(caller, ['staff']) && caller.id === authorId);
}
