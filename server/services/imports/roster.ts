import { codeKey } from '#models/courses/course';
import type { Counts } from '#models/imports/import-report';
import type { Role } from '#models/access/roles';
import { studentNoKey } from '#models/people/user';
import { fold } from '#models/base/search';
import type { Standing } from '#models/access/who';
import { allPeople, allRows } from '../../data/imports/imports';
import type { Db } from '../../storage/database';
import type { RecordRow } from '../../data/people/students';

/** A department or a cohort. Like every record here, it has no id until it is stored. */
export interface Group {
  id?: string;
  name: string;
}

export interface Person {
  id?: string;
  email: string;
  name: string;
  role: Role;
  studentNo: string | null;
  department: Group | undefined;
  cohort: Group | undefined;
  active: boolean;
  studyChanges?: string | null;
}

export type RecordDraft = Omit<RecordRow, 'studentId' | 'photoFileId' | 'erasedAt'>;

export interface Term extends Group {
  start: string;
  end: string;
  /** By `codeKey`. */
  courses: Map<string, Course>;
}

export interface Subject {
  id?: string;
  code: string;
  title: string;
  credits: number | null;
}

export interface Course {
  id?: string;
  term: Term;
  subject: Subject;
  code: string;
  title: string;
  credits: number | null;
  seats?: number | null;
  archived: boolean;
  faculty: Set<Person>;
}

export interface Enrolment {
  course: Course;
  student: Person;
  from: string | null;
  to: string | null;
}

export interface Post {
  course: Course;
  teacher: Person;
}

export type Outcome = keyof Counts;

export const noCounts = (): Counts => ({ created: 0, updated: 0, unchanged: 0 });

export function byId<Item extends { id?: string }>(items: Iterable<Item>): Map<string | null | undefined, Item> {
  return new Map(Array.from(items, (item) => [item.id, item]));
}

/**
 * The campus's people and courses in memory, with what an import would change. A preview and a real import work it out
 * in the same way, and only the second stores it.
 */
export class Roster {
  /** By e-mail address. */
  readonly people = new Map<string, Person>();
  readonly byStudentNo = new Map<string, Person>();
  private readonly byStudentNoKey = new Map<string, Person>();
  /** These three by folded name. */
  readonly departments = new Map<string, Group>();
  readonly cohorts = new Map<string, Group>();
  readonly terms = new Map<string, Term>();
  /** By `codeKey`, former codes too. */
  readonly subjects = new Map<string, Subject>();

  /** Stored records that the import changes, each with a line on how. */
  readonly changedPeople = new Map<Person, string>();
  readonly changedCourses = new Map<Course, string>();
  /** New and changed ones. */
  readonly records = new Map<Person, RecordDraft>();
  readonly deactivated: Person[] = [];
  readonly newPosts: Post[] = [];
  readonly endedPosts: Post[] = [];
  /** New and changed ones. */
  readonly enrolments: Enrolment[] = [];
  /** Those of `enrolments` that were stored before, and now end. */
  readonly withdrawals: Enrolment[] = [];
  /** New and changed ones, by OneRoster's `sourcedId`. */
  readonly userSources = new Map<string, Person>();
  readonly classSources = new Map<string, Course>();

  constructor(
    readonly importer: Standing,
    readonly today: string,
  ) {}

  static async load(db: Db, importer: Standing, today: string): Promise<Roster> {
    const roster = new Roster(importer, today);
    for (const table of ['departments', 'cohorts'] as const) {
      for (const { id, name } of await allRows(db, table)) roster[table].set(fold(name), { id, name });
    }
    const [departments, cohorts] = [byId(roster.departments.values()), byId(roster.cohorts.values())];
    for (const { id, email, name, role, studentNo, active, studyChanges, departmentId, cohortId } of await allPeople(
      db,
    )) {
      const [department, cohort] = [departments.get(departmentId), cohorts.get(cohortId)];
      roster.addPerson({ id, email, name, role, studentNo, active, studyChanges, department, cohort });
    }
    for (const term of await allRows(db, 'terms')) roster.addTerm(term);
    const terms = byId(roster.terms.values());
    for (const subject of await allRows(db, 'subjects')) roster.subjects.set(subject.codeKey, subject);
    const subjects = byId(roster.subjects.values());
    for (const former of await allRows(db, 'formerSubjectCodes')) {
      const subject = subjects.get(former.subjectId);
      if (subject) roster.subjects.set(former.codeKey, subject);
    }
    for (const { termId, subjectId, ...course } of await allRows(db, 'courses')) {
      const [term, subject] = [terms.get(termId), subjects.get(subjectId)];
      if (term && subject) roster.addCourse({ ...course, term, subject });
    }
    const [people, courses] = [byId(roster.people.values()), byId(roster.courses())];
    for (const { courseId, userId } of await allRows(db, 'courseFaculty')) {
      const teacher = people.get(userId);
      if (teacher) courses.get(courseId)?.faculty.add(teacher);
    }
    return roster;
  }

  courses(): Course[] {
    return [...this.terms.values()].flatMap((term) => [...term.courses.values()]);
  }

  addPerson(person: Person): Person {
    this.people.set(person.email, person);
    if (!person.studentNo) return person;
    this.byStudentNo.set(person.studentNo, person);
    this.byStudentNoKey.set(studentNoKey(person.studentNo), person);
    return person;
  }

  /** In any letter case. The exact spelling comes first, for two numbers that 1.0.0 kept apart. */
  holderOf(studentNo: string): Person | undefined {
    return this.byStudentNo.get(studentNo) ?? this.byStudentNoKey.get(studentNoKey(studentNo));
  }

  addTerm(fields: Omit<Term, 'courses'>): Term {
    const term = { ...fields, courses: new Map<string, Course>() };
    this.terms.set(fold(term.name), term);
    return term;
  }

  addCourse(fields: Omit<Course, 'faculty'>): Course {
    const course = { ...fields, faculty: new Set<Person>() };
    course.term.courses.set(codeKey(course.code), course);
    return course;
  }

  /** The subject of that code, made as described if there is none. */
  subject(described: Subject): Subject {
    const subject = this.subjects.get(codeKey(described.code)) ?? described;
    this.subjects.set(codeKey(described.code), subject);
    return subject;
  }

  addPost(course: Course, teacher: Person): void {
    course.faculty.add(teacher);
    this.newPosts.push({ course, teacher });
  }

  /** The department or cohort of that name, made if there is none. */
  group(table: 'departments' | 'cohorts', name: string): Group {
    const group = this[table].get(fold(name)) ?? this[table].get(fold(name.replace(/\.$/, ''))) ?? { name };
    if (!group.id) this[table].set(fold(group.name), group);
    return group;
  }
}
