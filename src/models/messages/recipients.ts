import type { Duty } from '../access/duties';
import type { Role } from '../access/roles';

/**
 * Who is told of something. A course stands for its teaching staff and current students, or for one of the two.
 * `groupId` narrows its students to those now in that group.
 */
export type Recipients =
  | { roles: readonly Role[] }
  | { duty: Duty }
  | { cohortId: string }
  | { departmentId: string }
  | { userIds: readonly string[] }
  | { courseId: string; only?: 'student' | 'faculty'; groupId?: string | null };
