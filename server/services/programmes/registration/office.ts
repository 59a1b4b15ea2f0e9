import { idsOf } from '#models/base/ids';
import { found, invalid } from '#models/base/refusal';
import { auditDegree } from '#models/programmes/degree-audit';
import type { registrationOfficeApi } from '#models/programmes/registration.api';
import { listTermCourses, type TermCourse } from '../../../data/courses/term-courses';
import { findTerm } from '../../../data/courses/terms';
import { findGroup } from '../../../data/people/groups';
import { listLearners } from '../../../data/programmes/learners';
import { curriculaOf } from '../../../data/programmes/programmes';
import {
  findOffer,
  findWindow,
  listOffered,
  prerequisitesAmong,
  prerequisitesInForce,
  saveWindow,
  studyingIds,
  waitingFor,
} from '../../../data/programmes/registration';
import { lockCourses } from '../../../data/query/locks';
import { pageFrom, wholeList } from '../../../data/query/paging';
import { admit } from '../../courses/enrolments';
import { audit } from '../../engine/audit';
import type { Context } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { notify } from '../../engine/notify';
import { reporting } from '../../engine/reporting';
import { describeInstant } from '../../engine/time';
import { tell } from '../../engine/transaction';
import { readinessOf, studiesOf } from '../histories';
import { unmetAmong } from './prerequisites';
import { verdictOn } from './registrant';
import { freeSeats } from './waiting-lists';

type RequiredCourse = TermCourse & { studentIds: string[]; unready: number };

/** For each of a term's courses, the cohort's students who still require its subject and are not taking it. */
async function requiredCourses(context: Context, cohortId: string, termId: string): Promise<RequiredCourse[]> {
  const { db, today } = context;
  found(await findGroup(db, 'cohorts', cohortId), 'cohort');
  const { start } = found(await findTerm(db, termId), 'term');
  const students = (await listLearners(db, start > today ? start : today, { cohortId })).filter(
    ({ status, active }) => active && status === 'studying',
  );
  const curricula = await curriculaOf(db, [...new Set(students.flatMap(({ versionId }) => versionId ?? []))]);
  const studiesFor = await studiesOf(context, idsOf(students));
  const wanting = students.flatMap(({ id, versionId }) => {
    const [curriculum, studies] = [curricula.get(versionId ?? ''), studiesFor(id)];
    if (!curriculum) return [];
    const { passedIds, awaitedIds } = readinessOf(studies, start);
    const lacking = auditDegree(curriculum, studies).missing.flatMap(({ subjectId }) => subjectId ?? []);
    return {
      id,
      ready: new Set([...passedIds, ...awaitedIds]),
      lacking: lacking.filter((subjectId) => !studies.underWay.some((course) => course.subjectId === subjectId)),
    };
  });
  const wanted = new Set(wanting.flatMap(({ lacking }) => lacking));
  const prerequisites = await prerequisitesAmong(db, { subjectIds: [...wanted] });
  return (await listTermCourses(db, { termId }))
    .filter(({ archived, subjectId }) => !archived && wanted.has(subjectId))
    .map((course) => {
      const before = prerequisites.filter(({ subjectId }) => subjectId === course.subjectId);
      const all = wanting.filter(({ lacking }) => lacking.includes(course.subjectId));
      const studentIds = idsOf(all.filter(({ ready }) => before.every(({ id }) => ready.has(id))));
      return { ...course, studentIds, unready: all.length - studentIds.length };
    });
}

export const registrationOfficeHandlers: Handlers<typeof registrationOfficeApi> = {
  async term({ db, today }, { id, ...paging }) {
    found(await findTerm(db, id), 'term');
    return { ...(await listOffered(db, id, today, paging)), window: (await findWindow(db, id)) ?? null };
  },

  async setWindow(tx, { id, opens, closes, creditLimit = null }) {
    const { name } = found(await findTerm(tx.db, id), 'term');
    const [before, window] = [await findWindow(tx.db, id), { opens, closes, creditLimit }];
    await saveWindow(tx.db, id, window);
    await audit(tx, {
      action: 'registration.window',
      recordId: id,
      summary: `Set registration for ${name}`,
      details: { from: before, to: window },
    });
    tell(tx, { roles: ['student'] });
    if (closes < tx.now || (before?.opens === opens && before.closes === closes)) return {};
    const when = (instant: string): string => describeInstant(tx.institution.timeZone, instant);
    const title =
      opens > tx.now
        ? `Registration for ${name} opens on ${when(opens)}`
        : `Registration for ${name} is open until ${when(closes)}`;
    await notify(tx, {
      to: { userIds: await studyingIds(tx.db, tx.today) },
      topic: 'classes',
      title,
      link: '/registration',
    });
    return {};
  },

  async waitingList({ db, today }, { id }) {
    found(await findOffer(db, id, today), 'course');
    return wholeList(await waitingFor(db, id));
  },

  async check(context, { id, studentId }) {
    const { db, today } = context;
    const course = found(await findOffer(db, id, today), 'course');
    found((await listLearners(db, today, { ids: [studentId] }))[0], 'student');
    // What is owed is the bursar's to know.
    const reasons = (await verdictOn(context, studentId, course)).bars.map(({ code, message }) =>
      code === 'on_hold' ? 'Their registration is on hold.' : message,
    );
    return { reasons: [...new Set(reasons), ...(freeSeats(course) > 0 ? [] : ['Every seat is taken.'])] };
  },

  async unmet(context, { id, ...paging }) {
    const reader = await reporting(context);
    return pageFrom(
      await unmetAmong(reader, await prerequisitesInForce(reader.db, reader.today, { termId: id, q: paging.q })),
      paging,
    );
  },

  async previewRequired(context, { id, termId }) {
    return wholeList(
      (await requiredCourses(context, id, termId)).map((course) => ({ ...course, joining: course.studentIds.length })),
    );
  },

  async enrolRequired(tx, { id, termId, courseIds }) {
    await lockCourses(tx.db, courseIds);
    const courses = (await requiredCourses(tx, id, termId)).filter(
      (course) => courseIds.includes(course.id) && course.studentIds.length > 0,
    );
    const twice = courses.find(
      (course, index) => courses.findIndex(({ subjectId }) => subjectId === course.subjectId) < index,
    );
    if (twice)
      throw invalid({ courseIds: `${twice.code} is the same subject as another of these. Choose one of them.` });
    let enrolled = 0;
    for (const course of courses) enrolled += (await admit(tx, [course], { studentIds: course.studentIds })).enrolled;
    return { enrolled };
  },
};
