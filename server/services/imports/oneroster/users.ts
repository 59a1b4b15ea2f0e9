import { email as emailRule } from '#models/base/fields';
import type { Counts } from '#models/imports/import-report';
import type { Role } from '#models/access/roles';
import { foldWord, quoted } from '#models/sheets/cells';
import { inChunks } from '../../../data/query/bulk';
import { PeoplePlanner } from '../people';
import { noCounts, type Person, type Roster } from '../roster';
import type { OneRosterSheets } from './read';

type UserRow = OneRosterSheets['users']['rows'][number];

/** Null for roles that have no account here, such as guardians and aides. */
export function roleOf(oneRosterRole: string): Role | null {
  const role = foldWord(oneRosterRole);
  if (role === 'student') return 'student';
  if (role === 'teacher') return 'faculty';
  return role.endsWith('administrator') ? 'admin' : null;
}

/** Version 1.2 moved roles to a file of their own, where someone may have several. Studying and teaching count first. */
function rolesByUser({ roles }: OneRosterSheets): Map<string, string> {
  const rank = ({ role, roleType }: (typeof roles.rows)[number]['cells']): number =>
    (['student', 'faculty'].includes(roleOf(role) ?? '') ? 2 : 0) + (foldWord(roleType) === 'primary' ? 1 : 0);
  const current = roles.rows.map(({ cells }) => cells).filter(({ status }) => status !== 'tobedeleted');
  return new Map(current.sort((a, b) => rank(a) - rank(b)).map(({ userSourcedId, role }) => [userSourcedId, role]));
}

/** `known` has the people of earlier sets by `sourcedId`. It gains those of this set, and loses those refused. */
export async function planUsers(
  roster: Roster,
  sheets: OneRosterSheets,
  known: Map<string, Person>,
): Promise<{ students: Counts; faculty: Counts }> {
  const { users: sheet } = sheets;
  const counts = { students: noCounts(), faculty: noCounts() };
  const planner = new PeoplePlanner(roster, sheet);
  const listedRoles = rolesByUser(sheets);
  const rowOf = new Map<string, number>();

  const place = (row: UserRow, before: Person | undefined): Person | undefined => {
    const { cells } = row;
    const removed = cells.status === 'tobedeleted';
    const givenRole = cells.role || listedRoles.get(cells.sourcedId);
    const role = givenRole ? roleOf(givenRole) : before?.role;
    if (role === null)
      return void sheet.remark(row, 'Only students and teachers are imported, not guardians or other staff');

    // A row that removes someone may give nothing but their id.
    const address = cells.email || (cells.username.includes('@') ? cells.username : before?.email);
    const email = emailRule.safeParse(address).data;
    const person = email ? roster.people.get(email) : undefined;
    if (removed && !person && !before) return void sheet.remark(row, 'People marked for deletion are not created');
    if (!role) return void sheet.reject(row, 'role', 'This person has no role, here or in roles.csv.');
    if (!email) {
      const fault = address ? `${quoted(address)} is not an e-mail address.` : 'The e-mail address is missing.';
      return void sheet.reject(row, 'email', `${fault} People sign in with theirs.`);
    }
    if (before && !person) {
      const cure = `If they are one person, change the address to ${email} under People first.`;
      return void sheet.reject(row, 'email', `An earlier set gave this id to ${before.email}. ${cure}`);
    }
    const name = `${cells.givenName} ${cells.familyName}`.trim() || (person?.name ?? '');
    const studentNo = role === 'student' ? cells.studentNo : '';
    const outcome = planner.place(row, {
      email,
      name,
      role,
      studentNo,
      disabled: removed || cells.enabledUser === 'false',
    });
    if (!outcome) return undefined;
    counts[role === 'student' ? 'students' : 'faculty'][outcome]++;
    return roster.people.get(email);
  };

  await inChunks(sheet.rows, async (rows) => {
    for (const row of rows) {
      const { sourcedId } = row.cells;
      if (rowOf.has(sourcedId)) {
        sheet.reject(row, 'sourcedId', `${quoted(sourcedId)} is already in row ${rowOf.get(sourcedId)}.`);
        continue;
      }
      rowOf.set(sourcedId, row.row);
      const before = known.get(sourcedId);
      const person = place(row, before);
      if (!person) known.delete(sourcedId);
      else if (person !== before) for (const sources of [known, roster.userSources]) sources.set(sourcedId, person);
    }
  });
  return counts;
}
