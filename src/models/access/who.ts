import { dutiesCovering, type Duty, DUTIES } from './duties';
import { isStaff, type Caller, type Role } from './roles';

/**
 * One way of being let in. It also decides which rows are seen:
 * - `student`, `teacher` (faculty, or an administrator who teaches) and `staff` (either role) reach their own;
 * - `head`, of a department, reaches that department's as well;
 * - a duty, and `office` (any administrator), reach the whole campus.
 */
export type Party = 'student' | 'teacher' | 'staff' | 'head' | 'office' | Duty;
export type Who = readonly Party[];
export type Reach = 'own' | 'department' | 'campus';

export const EVERYONE = ['student', 'staff'] as const;

/** All that the rules of access know of a person. */
export interface Standing extends Caller {
  duties: readonly Duty[];
  teaches: boolean;
  isHead: boolean;
}

export function isAdministrator(role: Role | null | undefined): role is 'admin' {
  return role === 'admin';
}

function belongsTo({ role, duties, teaches, isHead }: Standing, party: Party): boolean {
  switch (party) {
    case 'student':
      return role === 'student';
    case 'teacher':
      return teaches;
    case 'staff':
      return isStaff(role);
    case 'head':
      return isHead;
    case 'office':
      return isAdministrator(role);
    default:
      return dutiesCovering(party).some((duty) => duties.includes(duty));
  }
}

const NARROW: Partial<Record<Party, Reach>> = { student: 'own', teacher: 'own', staff: 'own', head: 'department' };
const WIDEST_FIRST: Reach[] = ['campus', 'department', 'own'];

/** The widest reach that `who` gives this person, or nothing if it does not let them in. */
export function reachOf(person: Standing, who: Who): Reach | undefined {
  return WIDEST_FIRST.find((reach) =>
    who.some((party) => (NARROW[party] ?? 'campus') === reach && belongsTo(person, party)),
  );
}

/** The one rule of access: the server's gate, the menu, tiles, search, prefetch and buttons all ask it. */
export function can(person: Standing | null | undefined, who: Who): boolean {
  return !!person && who.some((party) => belongsTo(person, party));
}

/** Whose duty it is to keep the accounts and sign-ins of each role. */
export const KEEPER_OF: Record<Role, Duty> = { student: 'records', faculty: 'hr', admin: 'system' };
export const ACCOUNT_KEEPERS = ['records', 'hr', 'system'] as const;

export function keepsAccountsOf(person: Standing | null | undefined, role: Role): boolean {
  return can(person, [KEEPER_OF[role]]);
}

/** Making or unmaking an administrator is for `system` alone. Any other change needs the keepers of both roles. */
export function rolesAtStake(from: Role, to: Role): Role[] {
  return isAdministrator(from) || isAdministrator(to) ? ['admin'] : [from, to];
}

export function mayChangeRole(person: Standing | null, from: Role, to: Role): boolean {
  return rolesAtStake(from, to).every((role) => keepsAccountsOf(person, role));
}

/** Teaching a course lets someone set its marks, so a clerk cannot give that to themselves. */
export function mayAppoint(clerk: Standing, teacherId: string | undefined): boolean {
  return teacherId !== clerk.id || can(clerk, ['exams', 'system']);
}

export const SELF_APPOINTMENT = 'Ask a colleague to add you to the teaching staff, since that lets you enter marks.';

/** The most that someone of this role holds without heading a department, as each did before there were duties. */
export function fullStandingOf(role: Role): Omit<Standing, 'id' | 'duties'> & { duties: Duty[] } {
  return { role, duties: isAdministrator(role) ? [...DUTIES] : [], teaches: role === 'faculty', isHead: false };
}
