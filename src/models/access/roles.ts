export const ROLES = ['student', 'faculty', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const STAFF = ['faculty', 'admin'] as const;
export const ADMIN = ['admin'] as const;
export const STUDENT = ['student'] as const;

export function isStaff(role: Role): boolean {
  return STAFF.some((staff) => staff === role);
}

export const ROLE_LABELS: Record<Role, string> = { student: 'Student', faculty: 'Faculty', admin: 'Administrator' };

/** The signed-in person, as far as access rules need to know them. */
export interface Caller {
  id: string;
  role: Role;
}
