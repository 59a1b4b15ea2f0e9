import { text } from '#models/base/fields';
import { groupBy } from '#models/base/group-by';
import type { Counts } from '#models/imports/import-report';
import { type Role, ROLE_LABELS, ROLES } from '#models/access/roles';
import { fold } from '#models/base/search';
import { quoted, withoutLeadingZeros } from '#models/sheets/cells';
import type { Place, Sheet } from '#models/sheets/sheet';
import { isAdministrator, KEEPER_OF, keepsAccountsOf } from '#models/access/who';
import { DUTY_DETAILS } from '#models/access/duties';
import { inChunks } from '../../data/query/bulk';
import type { PEOPLE_COLUMNS } from './columns';
import { noCounts, type Outcome, type Person, type Roster } from './roster';
import { describeChange } from './describe-change';
import type { RecordPlanner } from './student-records';

export interface PersonRow {
  email: string;
  name: string;
  role: Role;
  /** Blank ones leave what is stored. */
  studentNo: string;
  department?: string;
  cohort?: string;
  /** The source system has disabled the account. */
  disabled?: boolean;
}

type PeopleSheet = Pick<Sheet<'email' | 'role' | 'studentNo'>, 'reject' | 'remark' | 'change' | 'add'>;

const NAME = text();
const NAMES_SAMPLED = 200;

/** Colleges give out a leaver's address again, and whoever gets it must not inherit their results, fees or pay. */
function isSuccessorOf(leaver: Person, { name, studentNo, disabled }: PersonRow): boolean {
  return !leaver.active && !disabled && studentNo !== leaver.studentNo && fold(name) !== fold(leaver.name);
}

/** Whether nothing but the address tells a row from a stored namesake. */
function mayBe(other: Person, { role, studentNo, department }: PersonRow): boolean {
  const isElsewhere = !!department && !!other.department && fold(department) !== fold(other.department.name);
  return other.active && other.role === role && !(studentNo && other.studentNo) && !isElsewhere;
}

/** Takes the people of one file into the roster. The e-mail address says who a row is about. */
export class PeoplePlanner {
  private readonly rowOf = new Map<string, number>();

  constructor(
    private readonly roster: Roster,
    private readonly sheet: PeopleSheet,
    /** Stored people whom the file does not list, by folded name. A new address may be a correction of theirs. */
    private readonly unlisted = new Map<string, Person[]>(),
  ) {}

  place(at: Place, row: PersonRow): Outcome | undefined {
    const person = this.roster.people.get(row.email);
    const fault = this.faultIn(row, person);
    if (fault) return void this.sheet.reject(at, ...fault);
    this.rowOf.set(row.email, at.row);

    const isStudent = row.role === 'student';
    if (!isStudent && (row.studentNo || row.cohort)) this.sheet.remark(at, 'Faculty get no student number or cohort');
    const fields = {
      name: row.name,
      studentNo: (isStudent && row.studentNo) || (person?.studentNo ?? null),
      department: row.department ? this.roster.group('departments', row.department) : person?.department,
      cohort: isStudent && row.cohort ? this.roster.group('cohorts', row.cohort) : person?.cohort,
    };
    if (!person) {
      this.roster.addPerson({ email: row.email, role: row.role, active: !row.disabled, ...fields });
      this.sheet.add(at, [row.name, row.email, fields.studentNo, ROLE_LABELS[row.role]].filter(Boolean).join(' · '));
      if (row.disabled) this.sheet.remark(at, 'Disabled accounts are imported as deactivated');
      return 'created';
    }

    const changes = [
      describeChange('name', person.name.normalize('NFC'), fields.name),
      describeChange('student number', person.studentNo, fields.studentNo),
      describeChange('department', person.department?.name, fields.department?.name),
      describeChange('cohort', person.cohort?.name, fields.cohort?.name),
      row.disabled && person.active ? 'deactivated' : '',
    ].filter(Boolean);
    if (!row.disabled && !person.active) this.sheet.remark(at, 'Deactivated people stay so until you reactivate them');
    if (changes.length === 0) return 'unchanged';

    if (row.disabled && person.active) this.roster.deactivated.push(person);
    this.roster.addPerson(Object.assign(person, fields, { active: person.active && !row.disabled }));
    this.roster.changedPeople.set(person, `${person.email}: ${changes.join('; ')}`);
    this.sheet.change(at, `${person.email}: ${changes.join('; ')}`);
    return 'updated';
  }

  private faultIn(
    row: PersonRow,
    person: Person | undefined,
  ): ['email' | 'role' | 'studentNo' | undefined, string] | undefined {
    const { email, name, role, studentNo } = row;
    if (isAdministrator(role) || isAdministrator(person?.role)) {
      return ['role', `An import never creates or changes an administrator. Manage ${email} under People.`];
    }
    if (!keepsAccountsOf(this.roster.importer, role))
      return ['role', `Only someone with the ${DUTY_DETAILS[KEEPER_OF[role]].label} duty can import ${email}.`];
    if (this.rowOf.has(email)) return ['email', `${email} is already in row ${this.rowOf.get(email)}.`];
    if (person && person.role !== role) {
      const current = ROLE_LABELS[person.role].toLowerCase();
      return ['role', `${email} has the role ${current}, and an import never changes a role. Change it under People.`];
    }
    const nameFault = name ? NAME.safeParse(name).error?.issues[0]?.message : 'The name is missing.';
    if (nameFault) return [undefined, name ? `The name ${quoted(name)}: ${nameFault}` : nameFault];
    if (person && isSuccessorOf(person, row)) {
      const cure =
        'If this is someone new, change the old account’s address under People first; if not, reactivate it.';
      return ['email', `${email} belongs to ${person.name}, who is deactivated. ${cure}`];
    }
    const namesake = person ? undefined : this.unlisted.get(fold(name))?.find((other) => mayBe(other, row));
    if (namesake) {
      const cure = 'If they are one person, make the addresses agree; if not, add this one under People.';
      return ['email', `${namesake.name} is already here as ${namesake.email}. ${cure}`];
    }
    if (role !== 'student' || !studentNo || studentNo === person?.studentNo) return undefined;

    const holder = this.roster.holderOf(studentNo);
    if (holder && holder !== person)
      return ['studentNo', `The student number ${quoted(studentNo)} belongs to ${holder.email}.`];
    if (person?.studentNo && withoutLeadingZeros(person.studentNo) === studentNo) {
      return [
        'studentNo',
        `${quoted(studentNo)} has lost the leading zeros of ${quoted(person.studentNo)}. Format the column as text.`,
      ];
    }
    return undefined;
  }
}

/** As whole words, so that Julia does not hold Li. Scripts without capitals may join names with no space. */
function holdsName(whole: string, part: string): boolean {
  const words = (name: string): string =>
    fold(name)
      .replace(/\p{Lo}/gu, ' $& ')
      .replace(/[^\p{L}\p{N}]+/gu, ' ')
      .trim();
  return words(whole) !== words(part) && ` ${words(whole)} `.includes(` ${words(part)} `);
}

type NameCells = Record<'name' | 'givenName' | 'familyName', string>;

function looksLikeSurname({ name, givenName }: NameCells): boolean {
  return givenName !== '' && givenName !== name && !name.includes(' ') && !holdsName(name, givenName);
}

/** One row cannot tell "van der Berg" beside Anna from "Robert Ray" beside Bob, but the rest of its column can. */
function isColumnOfSurnames(rows: { cells: NameCells }[]): boolean {
  const sample = rows.slice(0, NAMES_SAMPLED).filter(({ cells }) => cells.name && cells.givenName);
  const surnames = sample.filter(({ cells }) => looksLikeSurname(cells)).length;
  return surnames > 1 && surnames > sample.filter(({ cells }) => holdsName(cells.name, cells.givenName)).length;
}

/** Beside a column for one part of the name, a column headed "Name" may hold the other part or the whole. */
function fullName(cells: NameCells, amongSurnames: boolean): string {
  const { name, givenName, familyName } = cells;
  if (familyName) return holdsName(name, familyName) ? name : `${givenName || name} ${familyName}`.trim();
  const isSurname = amongSurnames ? !holdsName(name, givenName) : looksLikeSurname(cells);
  return isSurname ? `${givenName} ${name}`.trim() : name;
}

export async function planPeople(
  roster: Roster,
  sheet: Sheet<keyof typeof PEOPLE_COLUMNS>,
  records: RecordPlanner,
): Promise<Counts> {
  const counts = noCounts();
  const listed = new Set(sheet.rows.map(({ cells }) => cells.email));
  const unlisted = [...roster.people.values()].filter(({ email }) => !listed.has(email));
  const planner = new PeoplePlanner(
    roster,
    sheet,
    groupBy(unlisted, ({ name }) => fold(name)),
  );
  const amongSurnames = isColumnOfSurnames(sheet.rows);
  await inChunks(sheet.rows, async (rows) => {
    for (const row of rows) {
      const role = ROLES.find((known) => known === row.cells.role);
      if (!role) sheet.reject(row, 'role', `${quoted(row.cells.role)} is not a role. Write student or faculty.`);
      const record = role === 'student' ? records.read(row) : undefined;
      if (!role || (role === 'student' && !record)) continue;
      const outcome = planner.place(row, { ...row.cells, name: fullName(row.cells, amongSurnames), role });
      const person = roster.people.get(row.cells.email);
      if (!outcome || !person) continue;
      const isEdited = record && records.place(row, person, record);
      counts[isEdited && outcome === 'unchanged' ? 'updated' : outcome]++;
    }
  });
  return counts;
}
