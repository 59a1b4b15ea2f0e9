import { codeKey, course as courseShape } from '#models/courses/course';
import { groupBy } from '#models/base/group-by';
import { invalid } from '#models/base/refusal';
import { fold } from '#models/base/search';
import { quoted } from '#models/sheets/cells';
import { describeChange } from '../describe-change';
import { type Course, noCounts, type Roster, type Subject, type Term } from '../roster';
import type { OneRosterSet, OneRosterSheets } from './read';

type ClassRow = OneRosterSheets['classes']['rows'][number];
export type Session = Omit<Term, 'courses'>;

/** Leaves room in a code for the number of a section. */
const LONGEST_SECTION_STEM = 33;

const asCode = (text: string | undefined): string | undefined => courseShape.shape.code.safeParse(text).data;

/** OneRoster's courses, by `sourcedId`. One without a code goes by its title, unless another shares that. */
function subjectsIn({ rows }: OneRosterSheets['courses']): Map<string, Subject> {
  const namesakes = groupBy(rows, ({ cells }) => codeKey(cells.title));
  const subjects = new Map<string, Subject>();
  for (const { sourcedId, courseCode, title } of rows.map(({ cells }) => cells)) {
    const ownTitle = namesakes.get(codeKey(title))?.length === 1 ? title : '';
    const code = [courseCode, ownTitle, sourcedId].map(asCode).find(Boolean);
    if (code)
      subjects.set(sourcedId, { code, title: courseShape.shape.title.safeParse(title).data ?? '', credits: null });
  }
  return subjects;
}

/** Makes a course of each class. `known` has the courses of earlier sets by `sourcedId`, and is kept up to date. */
export class ClassPlanner {
  readonly counts = noCounts();
  /** Each class's term as the set dates it, which the term here may outlast. */
  readonly listedTerms = new Map<Course, Session>();
  /** Set once a class names an unknown term. */
  termChoices: string[] | undefined;

  private readonly sheet: OneRosterSheets['classes'];
  private readonly sessions = new Map<string, Session>();
  private readonly courseCodes: Map<string, string>;
  private readonly subjects: Map<string, Subject>;
  /** Courses that stand for some class, and so cannot be taken over by another class with the same code. */
  private readonly claimed = new Set<Course | undefined>();
  private readonly rowOf = new Map<string, number>();
  private readonly fallback: Session | undefined;

  constructor(
    private readonly roster: Roster,
    { sheets, classesAreDelta }: OneRosterSet,
    private readonly known: Map<string, Course>,
    chosenTerm: string | undefined,
  ) {
    this.sheet = sheets.classes;
    this.courseCodes = new Map(sheets.courses.rows.map(({ cells }) => [cells.sourcedId, cells.courseCode]));
    this.subjects = subjectsIn(sheets.courses);
    this.readSessions(sheets.academicSessions);
    const sources = classesAreDelta ? known.keys() : this.sheet.rows.map(({ cells }) => cells.sourcedId);
    for (const source of sources) this.claimed.add(known.get(source));

    this.fallback = this.candidates().find(({ name }) => fold(name) === fold(chosenTerm));
    if (chosenTerm && !this.fallback)
      throw invalid({ term: `There is no term ${quoted(chosenTerm)}, here or in the set.` });
  }

  place(row: ClassRow): void {
    const { sourcedId, status, title } = row.cells;
    const earlierRow = this.rowOf.get(sourcedId);
    if (earlierRow) return this.sheet.reject(row, 'sourcedId', `${quoted(sourcedId)} is already in row ${earlierRow}.`);
    this.rowOf.set(sourcedId, row.row);
    if (status === 'tobedeleted') {
      return this.sheet.remark(
        row,
        'Classes marked for deletion are left as they are. Archive a course on its own page',
      );
    }
    if (!title) return this.sheet.reject(row, 'title', 'The title is missing.');

    const session = this.firstSession(row);
    const before = this.known.get(sourcedId);
    // Some systems use a class's id again in a later term.
    const sameTerm =
      before && (!session || fold(session.name) === fold(before.term.name) || session.start <= before.term.end);
    const course = sameTerm ? before : this.courseFor(row, session ?? this.fallback);
    if (!course) return void this.known.delete(sourcedId);
    this.claimed.add(course);
    if (session) this.listedTerms.set(course, session);
    if (course !== before) for (const sources of [this.known, this.roster.classSources]) sources.set(sourcedId, course);

    const change = course.archived ? '' : describeChange('title', course.title, title);
    this.counts[!course.id ? 'created' : change ? 'updated' : 'unchanged']++;
    if (!change) return;
    course.title = title;
    this.roster.changedCourses.set(course, `${course.code}: ${change}`);
    this.sheet.change(row, `${course.code}: ${change}`);
  }

  private readSessions(sheet: OneRosterSheets['academicSessions']): void {
    const byName = new Map<string, Session>(this.roster.terms);
    for (const row of sheet.rows) {
      const { sourcedId, title, startDate: start, endDate: end } = row.cells;
      if (end < start) {
        sheet.reject(row, 'endDate', `${quoted(title)} would end on ${end}, before it starts on ${start}.`);
        continue;
      }
      // Every year has its "Fall", and last year's is another term.
      const namesake = byName.get(fold(title));
      const apart = namesake && (namesake.end < start || end < namesake.start);
      const session = { name: apart ? `${title} (${start.slice(0, 7)})` : title, start, end };
      if (!namesake) byName.set(fold(title), session);
      this.sessions.set(sourcedId, session);
    }
  }

  private candidates(): Session[] {
    return [...this.roster.terms.values(), ...this.sessions.values()];
  }

  private firstSession({ cells }: ClassRow): Session | undefined {
    const listed = cells.termSourcedIds.split(',').flatMap((source) => this.sessions.get(source.trim()) ?? []);
    return listed.sort((a, b) => a.start.localeCompare(b.start))[0];
  }

  private courseFor(row: ClassRow, session: Session | undefined): Course | undefined {
    const { roster, sheet } = this;
    const { sourcedId, title, classCode, courseSourcedId, termSourcedIds } = row.cells;
    if (!session) {
      this.termChoices ??= [...new Map(this.candidates().map(({ name }) => [fold(name), name])).values()];
      const fault = termSourcedIds ? `names an unknown term, ${quoted(termSourcedIds)}` : 'names no term';
      return void sheet.reject(row, 'termSourcedIds', `${quoted(title)} ${fault}. Choose a term to put it in.`);
    }
    const codes = [classCode, this.courseCodes.get(courseSourcedId), title, sourcedId];
    const base = codes.map(asCode).find(Boolean);
    if (!base) return void sheet.reject(row, 'classCode', 'This class has no code that is short enough for a course.');

    const term = roster.terms.get(fold(session.name)) ?? roster.addTerm(session);
    const holderOf = (code: string): Course | undefined => term.courses.get(codeKey(code));
    let code = base;
    for (let section = 2; holderOf(code) && this.claimed.has(holderOf(code)); section++)
      code = `${base.slice(0, LONGEST_SECTION_STEM)}-${section}`;
    if (code !== base) sheet.remark(row, 'Classes that share a code are numbered, as in MATH1-2');
    const existing = holderOf(code);
    if (existing) return existing;
    const listed = this.subjects.get(courseSourcedId);
    const subject = roster.subject({ code: listed?.code ?? base, title: listed?.title || title, credits: null });
    if (subject.credits === null)
      sheet.remark(row, 'OneRoster has no credits. Enter them under Subjects: no result is published without them');
    return roster.addCourse({ term, subject, code, title, credits: subject.credits, archived: false });
  }
}
