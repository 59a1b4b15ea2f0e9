import { addDays } from '#models/base/days';
import { groupBy } from '#models/base/group-by';
import { idsOf } from '#models/base/ids';
import { found, invalid, type Refusal } from '#models/base/refusal';
import { neededFor } from '#models/programmes/degree-audit';
import { barOfWindow, type Bar } from '#models/programmes/registration-rules';
import type { registrationApi, TermOnOffer } from '#models/programmes/registration.api';
import { endPlaces } from '../../../data/people/statuses';
import { curriculaOf, followersAmong } from '../../../data/programmes/programmes';
import {
  coursesInTerm,
  deleteEnrolment,
  findOffer,
  joinList,
  leaveLists,
  listsJoinedBy,
  offeredSubjects,
  offersAmong,
  positionOn,
  prerequisitesAmong,
  termsOnOffer,
  type OfferRow,
} from '../../../data/programmes/registration';
import { lockCourses } from '../../../data/query/locks';
import { wholeList } from '../../../data/query/paging';
import { audit } from '../../engine/audit';
import type { Context, Tx } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { tell } from '../../engine/transaction';
import { studiesOf } from '../histories';
import { registrantFor, verdictOn } from './registrant';
import { fillSeats, freeSeats, lockRegistrant, moveList, seat } from './waiting-lists';
import { keepTodaysSitters } from '../../exams/entering';

function refusalFor([first, ...others]: [Bar, ...Bar[]]): Refusal {
  return invalid({ id: [first, ...others].map(({ message }) => message).join(' ') }, first.code);
}

async function lockedCourse({ db, today }: Tx, id: string): Promise<OfferRow> {
  await lockCourses(db, [id]);
  return found(await findOffer(db, id, today), 'course');
}

function checkIsOpen({ now }: Tx, { seats, archived, opens, closes }: OfferRow): void {
  if (seats === null || archived || !opens || !closes)
    throw invalid({ id: 'This course is not open for registration. Ask the records office.' }, 'not_offered');
  const bar = barOfWindow({ opens, closes, creditLimit: null }, now);
  if (bar) throw refusalFor([bar]);
}

export async function termsOpenTo(context: Context, all = false): Promise<TermOnOffer[]> {
  const {
    db,
    now,
    today,
    user: { id: studentId },
  } = context;
  const terms = await termsOnOffer(db, { now, today });
  if (terms.length === 0) return [];
  const studies = (await studiesOf(context, [studentId]))(studentId);
  const [curriculum] = (
    await curriculaOf(
      db,
      (await followersAmong(db, [studentId])).flatMap(({ versionId }) => versionId ?? []),
    )
  ).values();
  const listed = new Set(
    idsOf([...(curriculum?.required ?? []), ...(curriculum?.baskets.flatMap(({ subjects }) => subjects) ?? [])]),
  );
  const joined = new Set(
    [...studies.underWay, ...(await listsJoinedBy(db, studentId))].map(({ courseId }) => courseId),
  );

  const open: TermOnOffer[] = [];
  for (const { id: termId, name, start, end, ...window } of terms) {
    const offered = await offeredSubjects(db, { termId });
    const ids = idsOf(
      offered.filter(({ id, subjectId }) => all || listed.size === 0 || listed.has(subjectId) || joined.has(id)),
    );
    const { student, slotsIn } = await registrantFor(
      context,
      studentId,
      { termId, start, end },
      { studies, alsoIds: ids },
    );
    const courses = await offersAmong(db, { ids, studentId, today });
    const prerequisites = groupBy(
      await prerequisitesAmong(db, { subjectIds: courses.map(({ subjectId }) => subjectId) }),
      ({ subjectId }) => subjectId,
    );
    const offers = courses.map((course) => {
      // What is under way is taken as passed, so that nothing is called needed twice.
      const hoped = studies.underWay
        .filter(({ courseId }) => courseId !== course.id)
        .map(({ subjectId, credits }) => ({ id: subjectId, credits }));
      const attainment = { ...studies, passed: [...hoped, ...studies.passed] };
      const need =
        curriculum && listed.has(course.subjectId)
          ? neededFor(curriculum, attainment, { id: course.subjectId, credits: course.credits })
          : undefined;
      return {
        ...course,
        slots: slotsIn(course.id),
        prerequisites: prerequisites.get(course.subjectId) ?? [],
        need: need ?? null,
        position: course.position || null,
      };
    });
    open.push({ id: termId, name, window, student, offers, others: offered.length - ids.length });
  }
  return open;
}

export const registrationHandlers: Handlers<typeof registrationApi> = {
  offers: async (context, { all }) => wholeList(await termsOpenTo(context, all)),

  async register(tx, { id }) {
    const course = await lockedCourse(tx, id);
    checkIsOpen(tx, course);
    // A seat that came free unnoticed belongs to those who were waiting.
    const free = freeSeats(course) - (await moveList(tx, course));
    const place = { courseId: id, studentId: tx.user.id };
    await lockRegistrant(tx, tx.user.id);
    const {
      bars: [bar, ...bars],
      provisionalOn,
      isEnrolled,
    } = await verdictOn(tx, tx.user.id, course);
    if (bar && !isEnrolled) throw refusalFor([bar, ...bars]);
    if (!isEnrolled && free <= 0) {
      await joinList(tx.db, { ...place, joinedAt: tx.now });
      return { status: 'waiting', position: (await positionOn(tx.db, place))[0]?.position ?? null, provisionalOn };
    }
    if (!isEnrolled) await seat(tx, course, tx.user.id, `Registered for ${course.code}`);
    return { status: 'enrolled', position: null, provisionalOn };
  },

  async drop(tx, { id }) {
    const { db, today, user } = tx;
    const course = await lockedCourse(tx, id);
    const place = { courseId: id, studentId: user.id };
    await leaveLists(db, place);
    if (!idsOf(await coursesInTerm(db, { studentId: user.id, termId: course.termId, today })).includes(id)) return {};
    checkIsOpen(tx, course);
    await (today < course.start ? deleteEnrolment(db, place) : endPlaces(db, id, [user.id], addDays(today, -1)));
    await keepTodaysSitters(tx, id, [user.id]);
    await audit(tx, {
      action: 'enrolment.withdraw',
      recordId: id,
      personId: user.id,
      summary: `Dropped ${course.code}`,
    });
    tell(tx, { courseId: id, only: 'faculty' });
    await fillSeats(tx, [id]);
    return {};
  },
};
