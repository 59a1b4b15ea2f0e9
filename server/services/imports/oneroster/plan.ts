import type { Counts } from '#models/imports/import-report';
import type { RosterReport } from '#models/imports/imports.api';
import { sumOf } from '#models/base/sum';
import { inChunks } from '../../../data/query/bulk';
import { allRows } from '../../../data/imports/imports';
import type { Context } from '../../engine/context';
import { byId, type Course, type Person, type Roster } from '../roster';
import { ClassPlanner } from './classes';
import { planEnrollments } from './enrollments';
import type { OneRosterSet } from './read';
import { planUsers } from './users';

/** The people and courses of earlier sets, by `sourcedId`. */
async function knownSources(
  { db }: Context,
  roster: Roster,
): Promise<{ people: Map<string, Person>; courses: Map<string, Course> }> {
  const [peopleById, coursesById] = [byId(roster.people.values()), byId(roster.courses())];
  const known = { people: new Map<string, Person>(), courses: new Map<string, Course>() };
  for (const { source, userId } of await allRows(db, 'oneRosterUsers')) {
    const person = peopleById.get(userId);
    if (person) known.people.set(source, person);
  }
  for (const { source, courseId } of await allRows(db, 'oneRosterClasses')) {
    const course = coursesById.get(courseId);
    if (course) known.courses.set(source, course);
  }
  return known;
}

/** `term` is where to put the classes that name an unknown one. */
export async function planOneRoster(
  context: Context,
  roster: Roster,
  set: OneRosterSet,
  term: string | undefined,
): Promise<Counts & Pick<RosterReport, 'parts' | 'termChoices'>> {
  const known = await knownSources(context, roster);
  const { students, faculty } = await planUsers(roster, set.sheets, known.people);
  const classes = new ClassPlanner(roster, set, known.courses, term);
  await inChunks(set.sheets.classes.rows, async (rows) => rows.forEach((row) => classes.place(row)));
  const { enrolments, posts } = await planEnrollments(
    context,
    roster,
    set.sheets.enrollments,
    known,
    classes.listedTerms,
  );

  const parts = [
    { name: 'Students', ...students },
    { name: 'Faculty', ...faculty },
    { name: 'Courses', ...classes.counts },
    { name: 'Enrolments', ...enrolments },
    { name: 'Teaching posts', ...posts },
  ];
  const sum = (outcome: keyof Counts): number => sumOf(parts, (part) => part[outcome]);
  return {
    created: sum('created'),
    updated: sum('updated'),
    unchanged: sum('unchanged'),
    parts,
    termChoices: classes.termChoices,
  };
}
