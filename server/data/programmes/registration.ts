import { sql, type RawBuilder } from 'kysely';
import type { Page, Paging } from '#models/base/fields';
import type { RegistrationWindow } from '#models/programmes/registration-rules';
import type { OfferedCourse } from '#models/programmes/registration.api';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import { inGroup } from '../courses/group-scopes';
import { isStudying } from '../people/statuses';
import { matches, paged } from '../query/paging';
import { stillEnrolled } from '../query/scopes';
import { seatsTaken } from './seats';

const WAITING = sql<number>`(select count(*) from "waitingPlaces" where "waitingPlaces"."courseId" = courses.id)`;
const CREDITS = sql<number>`coalesce(courses.credits, 0)`;

function positionOf(studentId: string): RawBuilder<number> {
  return sql`(select count(*) from "waitingPlaces" as ahead where ahead."courseId" = courses.id and ahead.id <=
    (select own.id from "waitingPlaces" as own where own."courseId" = courses.id and own."studentId" = ${studentId}))`;
}

export function findWindow(db: Db, termId: string): Promise<RegistrationWindow | undefined> {
  return db
    .selectFrom('registrationWindows')
    .select(['opens', 'closes', 'creditLimit'])
    .where('termId', '=', termId)
    .executeTakeFirst();
}

export async function saveWindow(db: Db, termId: string, window: RegistrationWindow): Promise<void> {
  await db
    .insertInto('registrationWindows')
    .values({ termId, ...window })
    .onConflict((conflict) => conflict.column('termId').doUpdateSet(window))
    .execute();
}

/** Those whose registration has not closed, or whose waiting lists still move as the term has not begun. */
export const termsOnOffer = prepared((db, { now, today }: { now: string; today: string }) =>
  db
    .selectFrom('registrationWindows')
    .innerJoin('terms', 'terms.id', 'termId')
    .select(['id', 'name', 'start', 'end', 'opens', 'closes', 'creditLimit'])
    .where((eb) => eb.or([eb('closes', '>=', now), eb('start', '>', today)]))
    .orderBy('start'),
);

const selectOffer = prepared((db, { id, today }: { id: string; today: string }) =>
  db
    .selectFrom('courses')
    .innerJoin('terms', 'terms.id', 'courses.termId')
    .leftJoin('registrationWindows', 'registrationWindows.termId', 'terms.id')
    .select([
      'courses.id',
      'subjectId',
      'code',
      'title',
      'seats',
      'archived',
      'courses.termId',
      'start',
      'end',
      'opens',
      'closes',
      'creditLimit',
    ])
    .select([CREDITS.as('credits'), seatsTaken(today).as('taken'), WAITING.as('waiting')])
    .where('courses.id', '=', id),
);

export type OfferRow = Awaited<ReturnType<typeof selectOffer>>[number];

/** A course with its term's window and how full it is. */
export async function findOffer(db: Db, id: string, today: string): Promise<OfferRow | undefined> {
  return (await selectOffer(db, { id, today }))[0];
}

export const offeredSubjects = prepared((db, { termId }: { termId: string }) =>
  db
    .selectFrom('courses')
    .select(['id', 'subjectId'])
    .where('termId', '=', termId)
    .where('seats', 'is not', null)
    .where('archived', '=', false),
);

export const offersAmong = prepared(
  (db, { ids, studentId, today }: { ids: string[]; studentId: string; today: string }) =>
    db
      .selectFrom('courses')
      .select(['id', 'subjectId', 'code', 'title', CREDITS.as('credits'), sql<number>`seats`.as('seats')])
      .select([seatsTaken(today).as('taken'), WAITING.as('waiting'), positionOf(studentId).as('position')])
      .where('id', 'in', ids)
      .orderBy('codeKey'),
);

export function listOffered(db: Db, termId: string, today: string, paging: Paging): Promise<Page<OfferedCourse>> {
  const courses = db
    .selectFrom('courses')
    .select([
      'id',
      'code',
      'title',
      sql<number>`seats`.as('seats'),
      seatsTaken(today).as('taken'),
      WAITING.as('waiting'),
    ])
    .where('termId', '=', termId)
    .where('seats', 'is not', null)
    .where('archived', '=', false)
    .where(matches(paging.q, 'search'))
    .orderBy('codeKey');
  return paged(courses, paging);
}

export const coursesInTerm = prepared(
  (db, { studentId, termId, today }: { studentId: string; termId: string; today: string }) =>
    db
      .selectFrom('enrolments')
      .innerJoin('courses', 'courses.id', 'enrolments.courseId')
      .select(['courses.id', 'subjectId', 'code', 'title', CREDITS.as('credits')])
      .where('studentId', '=', studentId)
      // Written so, it is a filter: SQLite would otherwise start from all of the term's courses.
      .where(sql`"termId" + 0`, '=', sql`cast(${termId} as bigint)`)
      .where(stillEnrolled(today)),
);

/** A group's classes count only once the student is in that group. */
export const weeklyClassesOf = prepared(
  (db, { ids, studentId, today }: { ids: string[]; studentId: string; today: string }) =>
    db
      .selectFrom('patterns')
      .select(['courseId', 'weekday', 'startTime', 'endTime', 'from', 'to'])
      .where('courseId', 'in', ids)
      .where('to', '>=', today)
      .where(inGroup('patterns.groupId', studentId)),
);

export const singleClassesOf = prepared(
  (db, { ids, studentId, now }: { ids: string[]; studentId: string; now: string }) =>
    db
      .selectFrom('sessions')
      .select(['courseId', 'start', 'end'])
      .where('courseId', 'in', ids)
      .where('patternId', 'is', null)
      .where('cancelled', '=', false)
      .where('end', '>', now)
      .where(inGroup('sessions.groupId', studentId)),
);

export const prerequisitesAmong = prepared((db, { subjectIds }: { subjectIds: string[] }) =>
  db
    .selectFrom('subjectPrerequisites')
    .innerJoin('subjects', 'subjects.id', 'prerequisiteId')
    .select(['subjectId', 'id', 'code'])
    .where('subjectId', 'in', subjectIds)
    .orderBy('codeKey'),
);

interface Place {
  courseId: string;
  studentId: string;
}

/** Someone who comes back keeps their first day, so that leaving for a day excuses no work. */
export const takeSeat = prepared((db, { courseId, studentId, from }: Place & { from: string | null }) =>
  db
    .insertInto('enrolments')
    .values({ courseId, studentId, from, to: null })
    .onConflict((conflict) => conflict.columns(['courseId', 'studentId']).doUpdateSet({ to: null })),
);

export async function deleteEnrolment(db: Db, place: Place): Promise<void> {
  await db
    .deleteFrom('enrolments')
    .where((eb) => eb.and(place))
    .execute();
}

export const joinList = prepared((db, { courseId, studentId, joinedAt }: Place & { joinedAt: string }) =>
  db
    .insertInto('waitingPlaces')
    .values({ courseId, studentId, joinedAt })
    .onConflict((conflict) => conflict.doNothing()),
);

export const positionOn = prepared((db, { courseId, studentId }: Place) =>
  db.selectFrom('courses').select(positionOf(studentId).as('position')).where('id', '=', courseId),
);

export function listsJoinedBy(db: Db, studentId: string): Promise<{ courseId: string }[]> {
  return db.selectFrom('waitingPlaces').select('courseId').where('studentId', '=', studentId).execute();
}

/** Gives those who were on it. */
export async function leaveLists(
  db: Db,
  of: { courseId: string; studentId?: string } | { studentIds: string[] },
): Promise<string[]> {
  const places = db
    .deleteFrom('waitingPlaces')
    .where((eb) => ('studentIds' in of ? eb('studentId', 'in', of.studentIds) : eb.and(of)));
  return (await places.returning('studentId').execute()).map(({ studentId }) => studentId);
}

export function waitingFor(
  db: Db,
  courseId: string,
): Promise<{ studentId: string; name: string; studentNo: string | null; active: boolean; joinedAt: string }[]> {
  return db
    .selectFrom('waitingPlaces')
    .innerJoin('users', 'users.id', 'studentId')
    .select(['studentId', 'name', 'studentNo', 'active', 'joinedAt'])
    .where('courseId', '=', courseId)
    .orderBy('waitingPlaces.id')
    .execute();
}

export async function coursesWithLists(db: Db, among?: string[]): Promise<string[]> {
  const lists = db.selectFrom('waitingPlaces').select('courseId').distinct();
  return (await (among ? lists.where('courseId', 'in', among) : lists).execute()).map(({ courseId }) => courseId);
}

export async function studyingIds(db: Db, today: string): Promise<string[]> {
  const students = db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'student')
    .where(isStudying('users.id', today));
  return (await students.execute()).map(({ id }) => id);
}

export interface Requirement extends Place {
  name: string;
  studentNo: string | null;
  courseCode: string;
  termStart: string;
  termId: string;
  prerequisiteId: string;
  prerequisiteCode: string;
}

/** One row for each prerequisite of each present enrolment: in a term, or of these students in terms that have not ended. */
export function prerequisitesInForce(
  db: Db,
  today: string,
  of: { termId: string; q?: string } | { prerequisiteIds: string[] },
): Promise<Requirement[]> {
  const all = db
    .selectFrom('subjectPrerequisites')
    .innerJoin('subjects', 'subjects.id', 'prerequisiteId')
    .innerJoin('courses', 'courses.subjectId', 'subjectPrerequisites.subjectId')
    .innerJoin('terms', 'terms.id', 'courses.termId')
    .innerJoin('enrolments', 'enrolments.courseId', 'courses.id')
    .innerJoin('users', 'users.id', 'enrolments.studentId')
    .select(['courseId', 'studentId', 'users.name', 'studentNo', 'termId', 'prerequisiteId'])
    .select(['courses.code as courseCode', 'subjects.code as prerequisiteCode', 'terms.start as termStart'])
    .where(stillEnrolled(today))
    .orderBy('users.search')
    .orderBy('courses.codeKey');
  if ('termId' in of)
    return all
      .where('termId', '=', of.termId)
      .where(matches(of.q, 'users.search', 'courses.search'))
      .execute();
  return all.where('terms.end', '>=', today).where('prerequisiteId', 'in', of.prerequisiteIds).execute();
}
