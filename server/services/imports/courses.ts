import { codeKey, course as courseRule, credits as creditsRule } from '#models/courses/course';
import type { Counts } from '#models/imports/import-report';
import { isStaff } from '#models/access/roles';
import { fold } from '#models/base/search';
import { quoted } from '#models/sheets/cells';
import type { Sheet, SheetRow } from '#models/sheets/sheet';
import { mayAppoint, SELF_APPOINTMENT } from '#models/access/who';
import { inChunks } from '../../data/query/bulk';
import type { COURSE_COLUMNS } from './columns';
import { describeChange } from './describe-change';
import { type Course, noCounts, type Outcome, type Person, type Roster, type Term } from './roster';

type Key = keyof typeof COURSE_COLUMNS;
type Row = SheetRow<Key>;

class CoursePlanner {
  /** For each course in the file, its first row and the greatest effect of its rows. */
  readonly placed = new Map<Course, { row: number; outcome: Outcome }>();
  /** For each term, the first row that gives both of its dates: other rows need not repeat them. */
  private readonly datedRows = new Map<string, Row>();

  constructor(
    private readonly roster: Roster,
    private readonly sheet: Sheet<Key>,
  ) {
    for (const row of sheet.rows.toReversed()) {
      const { term, termStart, termEnd } = row.cells;
      if (termStart && termStart <= termEnd) this.datedRows.set(fold(term), row);
    }
  }

  place(row: Row): void {
    const { roster, sheet } = this;
    const { code, title } = row.cells;
    const credits = Number(row.cells.credits);
    const creditsFault = creditsRule.safeParse(credits).error?.issues[0]?.message;
    if (creditsFault) return sheet.reject(row, 'credits', `${quoted(row.cells.credits)}: ${creditsFault}`);

    const seats = row.cells.seats ? Number(row.cells.seats) : undefined;
    const seatsFault = seats !== undefined && courseRule.shape.seats.safeParse(seats).error?.issues[0]?.message;
    if (seatsFault) return sheet.reject(row, 'seats', `${quoted(row.cells.seats)}: ${seatsFault}`);

    const known = roster.terms.get(fold(row.cells.term))?.courses.get(codeKey(code));
    const earlier = known && this.placed.get(known);
    // A course may take one row for each of its teachers.
    if (earlier && (known.title !== title || known.credits !== credits)) {
      return sheet.reject(
        row,
        'code',
        `${code} is already in row ${earlier.row}, with another title or other credits.`,
      );
    }
    const teachers = this.teachersOf(row);
    const term = teachers && this.termOf(row);
    if (!term) return;

    const named = row.cells.subject;
    const subject = known && !named ? known.subject : roster.subject({ code: named || code, title, credits });
    // A column headed "Subject" often holds a field of study, and would make its courses attempts at one another.
    if (named && subject !== known?.subject && fold(subject.title) !== fold(title))
      sheet.remark(row, `${code} ${title} will count as an attempt at the subject ${subject.code} ${subject.title}`);
    const course = known ?? roster.addCourse({ term, subject, code, title, credits, archived: false });
    const joining = teachers.filter((teacher) => !course.faculty.has(teacher));
    const changes = [
      describeChange('title', course.title, title),
      describeChange('credits', String(course.credits ?? ''), String(credits)),
      describeChange('seats', course.seats?.toString(), seats?.toString()),
      describeChange('subject', course.subject.code, subject.code),
      ...joining.map(({ email }) => `also taught by ${email}`),
    ].filter(Boolean);
    if (course.archived && changes.length > 0) return sheet.reject(row, 'code', archivedMessage(course));

    Object.assign(course, { title, credits, subject, seats: seats ?? course.seats });
    if (!known) sheet.add(row, `${code} ${title} · ${term.name}`);
    for (const teacher of joining) roster.addPost(course, teacher);
    if (course.id && changes.length > 0) {
      const before = roster.changedCourses.get(course);
      roster.changedCourses.set(course, `${before ? `${before};` : `${course.code}:`} ${changes.join('; ')}`);
      sheet.change(row, `${course.code}: ${changes.join('; ')}`);
    }
    const outcome = !course.id ? 'created' : roster.changedCourses.has(course) ? 'updated' : 'unchanged';
    this.placed.set(course, { row: earlier?.row ?? row.row, outcome });
  }

  private teachersOf(row: Row): Person[] | undefined {
    const { faculty } = row.cells;
    // Takes the addresses out of "a@x.edu; b@x.edu" and of "Ann Lee <a@x.edu>" alike.
    const named = faculty.toLowerCase().replace(/[^<>;]*<([^<>]*)>/g, ' $1 ');
    const addresses = named.split(/[\s,;|/]+/).filter((word) => word && word !== 'and' && word !== '&');
    const teachers: Person[] = [];
    for (const address of new Set(addresses)) {
      const teacher = this.roster.people.get(address);
      const unknown = address.includes('@')
        ? `Nobody has the address ${quoted(address)}. Import the people first.`
        : `${quoted(faculty)} is not a list of e-mail addresses. Name each teacher by their address.`;
      if (!teacher) return void this.sheet.reject(row, 'faculty', unknown);
      if (!isStaff(teacher.role))
        return void this.sheet.reject(row, 'faculty', `${address} is a student, and only staff can teach.`);
      if (!mayAppoint(this.roster.importer, teacher.id))
        return void this.sheet.reject(row, 'faculty', SELF_APPOINTMENT);
      teachers.push(teacher);
    }
    return teachers;
  }

  private termOf(row: Row): Term | undefined {
    const { term: name, termStart, termEnd } = row.cells;
    if (termEnd && termEnd < termStart) {
      return void this.sheet.reject(
        row,
        'termEnd',
        `The term would end on ${termEnd}, before it starts on ${termStart}.`,
      );
    }
    const dated = this.datedRows.get(fold(name))?.cells;
    const term =
      this.roster.terms.get(fold(name)) ??
      (dated && this.roster.addTerm({ name: dated.term, start: dated.termStart, end: dated.termEnd }));
    if (!term) {
      const cure = 'Add it under Terms, or give its dates in the columns termStart and termEnd.';
      return void this.sheet.reject(row, 'term', `There is no term ${quoted(name)}. ${cure}`);
    }
    if ((termStart && termStart !== term.start) || (termEnd && termEnd !== term.end)) {
      this.sheet.remark(
        row,
        `${quoted(term.name)} keeps its dates, ${term.start} to ${term.end}, though the file gives others`,
      );
    }
    return term;
  }
}

export function archivedMessage({ code }: Pick<Course, 'code'>): string {
  return `${code} is archived. Restore it on its own page first.`;
}

export async function planCourses(roster: Roster, sheet: Sheet<Key>): Promise<Counts> {
  const planner = new CoursePlanner(roster, sheet);
  await inChunks(sheet.rows, async (rows) => rows.forEach((row) => planner.place(row)));
  const counts = noCounts();
  for (const { outcome } of planner.placed.values()) counts[outcome]++;
  return counts;
}
